import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { deviceArchiver } from './archive/deviceArchiver';
import { deviceBilling } from './billing/deviceBilling';
import { deviceCamera } from './camera/deviceCamera';
import { deviceDocumentPicker } from './documents/deviceDocumentPicker';
import { deviceFileStore } from './files/deviceFileStore';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceImageProcessor } from './images/deviceImageProcessor';
import { deviceKeyValueStore } from './keyValue/deviceKeyValueStore';
import { deviceLocator } from './location/deviceLocator';
import { deviceMailer } from './mail/deviceMailer';
import { deviceNetwork } from './network/deviceNetwork';
import { devicePrinter } from './print/devicePrinter';
import { createRegistry } from './registry/createRegistry';
import type { Services } from './services';
import { deviceFileSharer } from './sharing/deviceFileSharer';
import { deviceCloudSync } from './sync/deviceCloudSync';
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
    cloudSync: deviceCloudSync,
    network: deviceNetwork,
    archiver: deviceArchiver,
    documents: deviceDocumentPicker,
    registry: createRegistry(process.env.EXPO_PUBLIC_API_URL),
    views: {
      SignaturePad: DeviceSignaturePad,
      HtmlPreview: DeviceHtmlPreview,
      DatePicker: DeviceDatePicker,
    },
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
  };
}
