import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { deviceCamera } from '@/services/camera/deviceCamera';
import { deviceFileStore } from '@/services/files/deviceFileStore';
import { deviceHaptics } from '@/services/haptics/deviceHaptics';
import { deviceImageProcessor } from '@/services/images/deviceImageProcessor';
import { deviceKeyValueStore } from '@/services/keyValue/deviceKeyValueStore';
import { deviceLocator } from '@/services/location/deviceLocator';
import { deviceMailer } from '@/services/mail/deviceMailer';
import { devicePrinter } from '@/services/print/devicePrinter';
import { deviceFileSharer } from '@/services/sharing/deviceFileSharer';
import { DeviceDatePicker } from '@/services/views/DeviceDatePicker';
import { DeviceHtmlPreview } from '@/services/views/DeviceHtmlPreview';
import { DeviceSignaturePad } from '@/services/views/DeviceSignaturePad';

import { fakeBilling } from '../billing/fakeBilling';
import type { DevPlatform } from '../devPlatform';

/** `createDeviceServices` cannot serve here: it imports native modules that Expo Go lacks. */
export async function createPlatform(): Promise<DevPlatform> {
  return {
    services: {
      keyValueStore: deviceKeyValueStore,
      files: deviceFileStore,
      images: deviceImageProcessor,
      camera: deviceCamera,
      printer: devicePrinter,
      mailer: deviceMailer,
      sharer: deviceFileSharer,
      location: deviceLocator,
      haptics: deviceHaptics,
      billing: fakeBilling,
      views: {
        SignaturePad: DeviceSignaturePad,
        HtmlPreview: DeviceHtmlPreview,
        DatePicker: DeviceDatePicker,
      },
      createId: randomUUID,
      openSystemSettings: () => Linking.openSettings(),
    },
  };
}
