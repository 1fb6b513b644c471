import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { FileStore } from './files/fileStore';
import type { Haptics } from './haptics/haptics';
import type { ImageProcessor } from './images/imageProcessor';
import type { KeyValueStore } from './keyValue/keyValueStore';
import type { Locator } from './location/locator';
import type { Mailer } from './mail/mailer';
import type { Printer } from './print/printer';
import type { FileSharer } from './sharing/fileSharer';
import type { DeviceViews } from './views/deviceViews';

/** Everything that the app needs from outside JavaScript. An entry point hands it to `App`. */
export interface Services {
  keyValueStore: KeyValueStore;
  files: FileStore;
  images: ImageProcessor;
  camera: Camera;
  printer: Printer;
  mailer: Mailer;
  sharer: FileSharer;
  location: Locator;
  haptics: Haptics;
  billing: Billing;
  views: DeviceViews;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
