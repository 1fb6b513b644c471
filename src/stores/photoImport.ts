import { PHOTO_OPTIONS } from '@/constants/limits';
import { getInspectionDirectory } from '@/domain/filePaths';
import { addPhoto } from '@/domain/photoEdits';
import type { Services } from '@/services/services';

import type { AppStores, PhotoTarget } from './loadAppStores';

type ImportServices = Pick<Services, 'files' | 'images' | 'createId'>;
type ImportStores = Pick<AppStores, 'inspections' | 'photoTarget'>;

async function importPhoto(
  { files, images, createId }: ImportServices,
  { inspections }: ImportStores,
  { inspectionId, itemId }: PhotoTarget,
  sourceUri: string,
): Promise<void> {
  const id = createId();
  const filePath = `${getInspectionDirectory(inspectionId)}/${id}.jpg`;
  const { uri, width, height } = await images.resizeImage(sourceUri, PHOTO_OPTIONS);
  await files.importFile(uri, filePath);
  await inspections.editInspection(inspectionId, (inspection) =>
    addPhoto(inspection, { id, itemId, filePath, width, height }),
  );
}

/**
 * Adds `target.uris` to the item, and resolves with those that failed. The stored target lists
 * what is left to do, so that an import cut short by termination resumes at the next launch.
 */
export async function importPhotos(
  services: ImportServices,
  stores: ImportStores,
  target: PhotoTarget,
): Promise<string[]> {
  const { photoTarget } = stores;
  const failedUris: string[] = [];
  // Another item may have opened the camera meanwhile, and its target must stay.
  const storeRemainingUris = (uris: string[]) => {
    if ((photoTarget.getState()?.itemId ?? target.itemId) !== target.itemId) return;
    photoTarget.setValue(uris.length > 0 ? { ...target, uris } : null);
  };
  for (const [index, uri] of target.uris.entries()) {
    storeRemainingUris(target.uris.slice(index));
    await importPhoto(services, stores, target, uri).catch(() => failedUris.push(uri));
  }
  storeRemainingUris([]);
  return failedUris;
}
