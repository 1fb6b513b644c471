import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { deviceBilling } from './billing/deviceBilling';
import { deviceCamera } from './camera/deviceCamera';
import { deviceFileStore } from './files/deviceFileStore';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceImageProcessor } from './images/deviceImageProcessor';
import { deviceKeyValueStore } from './keyValue/deviceKeyValueStore';
import { deviceLocator } from './location/deviceLocator';
import { deviceMailer } from './mail/deviceMailer';
import { devicePrinter } from './print/devicePrinter';
import type { Services } from './services';
import { deviceFileSharer } from './sharing/deviceFileSharer';
import { DeviceDatePicker } from './views/DeviceDatePicker';
import { DeviceHtmlPreview } from './views/DeviceHtmlPreview';
import { DeviceSignaturePad } from './views/DeviceSignaturePad';

export function createDeviceServices(): Services {
  return {
    keyValueStore: deviceKeyValueStore,
    files: deviceFileStore,
    images: deviceImageProcessor,
    camera: deviceCamera,
    printer: devicePrinter,
    mailer: deviceMailer,
    sharer: deviceFileSharer,
    location: deviceLocator,
    haptics: deviceHaptics,
    billing: deviceBilling,
    views: {
      SignaturePad: DeviceSignaturePad,
      HtmlPreview: DeviceHtmlPreview,
      DatePicker: DeviceDatePicker,
    },
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
  };
}
