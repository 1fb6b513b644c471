import type { Services } from '@/services/services';

import { addArchiverOutcomes } from './backupOutcomes';
import { addCameraOutcomes } from './cameraOutcomes';
import { addFileOutcomes, addKeyValueOutcomes } from './diskOutcomes';
import { addLocationOutcomes } from './locationOutcomes';
import { addFileReadOutcomes, addValueReadOutcomes } from './readOutcomes';
import { addMailOutcomes, addPrinterOutcomes, addSharingOutcomes } from './reportOutcomes';
import { addViewOutcomes } from './viewOutcomes';

/** Makes the phone's services and the browser's stand-ins alike obey the dev settings. */
export function addOutcomes(services: Services): Services {
  return {
    ...services,
    keyValueStore: addValueReadOutcomes(addKeyValueOutcomes(services.keyValueStore)),
    files: addFileReadOutcomes(addFileOutcomes(services.files)),
    camera: addCameraOutcomes(services.camera),
    location: addLocationOutcomes(services.location),
    printer: addPrinterOutcomes(services.printer),
    mailer: addMailOutcomes(services.mailer),
    archiver: addArchiverOutcomes(services.archiver),
    sharer: addSharingOutcomes(services.sharer),
    views: addViewOutcomes(services.views),
  };
}
