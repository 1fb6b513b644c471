import type { Archiver } from './archive/archiver';
import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { DocumentPicker } from './documents/documentPicker';
import type { FileStore } from './files/fileStore';
import type { Haptics } from './haptics/haptics';
import type { ImageProcessor } from './images/imageProcessor';
import type { KeyValueStore } from './keyValue/keyValueStore';
import type { Locator } from './location/locator';
import type { Mailer } from './mail/mailer';
import type { Network } from './network/network';
import type { Printer } from './print/printer';
import type { Registry } from './registry/registry';
import type { FileSharer } from './sharing/fileSharer';
import type { CloudSync } from './sync/syncStore';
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
  cloudSync: CloudSync;
  network: Network;
  archiver: Archiver;
  documents: DocumentPicker;
  /** Null when the build has no server address. */
  registry: Registry | null;
  views: DeviceViews;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
