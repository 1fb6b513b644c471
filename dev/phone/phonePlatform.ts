import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { deviceCamera } from '@/services/camera/deviceCamera';
import { deviceDocumentPicker } from '@/services/documents/deviceDocumentPicker';
import { deviceFileStore } from '@/services/files/deviceFileStore';
import { deviceHaptics } from '@/services/haptics/deviceHaptics';
import { deviceImageProcessor } from '@/services/images/deviceImageProcessor';
import { deviceKeyValueStore } from '@/services/keyValue/deviceKeyValueStore';
import { deviceLocator } from '@/services/location/deviceLocator';
import { deviceMailer } from '@/services/mail/deviceMailer';
import { devicePrinter } from '@/services/print/devicePrinter';
import { createRegistry } from '@/services/registry/createRegistry';
import { deviceFileSharer } from '@/services/sharing/deviceFileSharer';
import { DeviceDatePicker } from '@/services/views/DeviceDatePicker';
import { DeviceHtmlPreview } from '@/services/views/DeviceHtmlPreview';
import { DeviceSignaturePad } from '@/services/views/DeviceSignaturePad';

import { fakeBilling } from '../billing/fakeBilling';
import { createFflateArchiver } from '../archive/createFflateArchiver';
import { createDevCloudSync } from '../cloud/createDevCloudSync';
import { devNetwork } from '../cloud/devNetwork';
import type { DevPlatform } from '../devPlatform';
import { scopedCacheDocumentPicker, scopedCachePrinter } from './scopedCacheServices';

const isAndroid = Platform.OS === 'android';

/** `createDeviceServices` cannot serve here: it imports native modules that Expo Go lacks. */
export async function createPlatform(): Promise<DevPlatform> {
  return {
    services: {
      keyValueStore: deviceKeyValueStore,
      files: deviceFileStore,
      images: deviceImageProcessor,
      camera: deviceCamera,
      printer: isAndroid ? scopedCachePrinter : devicePrinter,
      mailer: deviceMailer,
      sharer: deviceFileSharer,
      location: deviceLocator,
      haptics: deviceHaptics,
      billing: fakeBilling,
      cloudSync: createDevCloudSync(deviceFileStore),
      network: devNetwork,
      archiver: createFflateArchiver(deviceFileStore),
      documents: isAndroid ? scopedCacheDocumentPicker : deviceDocumentPicker,
      registry: createRegistry(process.env.EXPO_PUBLIC_API_URL),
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
