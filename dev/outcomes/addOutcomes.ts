import type { Services } from '@/services/services';

import { addArchiverOutcomes } from './backupOutcomes';
import { addCameraOutcomes } from './cameraOutcomes';
import { addFileOutcomes, addKeyValueOutcomes } from './diskOutcomes';
import { addLocationOutcomes } from './locationOutcomes';
import { addMailOutcomes, addPrinterOutcomes, addSharingOutcomes } from './reportOutcomes';

/** Makes the phone's services and the browser's stand-ins alike obey the dev settings. */
export function addOutcomes(services: Services): Services {
  return {
    ...services,
    keyValueStore: addKeyValueOutcomes(services.keyValueStore),
    files: addFileOutcomes(services.files),
    camera: addCameraOutcomes(services.camera),
    location: addLocationOutcomes(services.location),
    printer: addPrinterOutcomes(services.printer),
    mailer: addMailOutcomes(services.mailer),
    archiver: addArchiverOutcomes(services.archiver),
    sharer: addSharingOutcomes(services.sharer),
  };
}
