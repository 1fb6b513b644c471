import { PHOTO_OPTIONS } from '@/constants/limits';
import { getInspectionDirectory } from '@/domain/filePaths';
import { addPhoto } from '@/domain/photoEdits';
import type { Services } from '@/services/services';

import type { AppStores, PhotoTarget } from './loadAppStores';

type ImportServices = Pick<Services, 'files' | 'images' | 'createId'>;
type ImportStores = Pick<
  AppStores,
  'storage' | 'inspections' | 'photoTarget' | 'runningPhotoImports'
>;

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
  // The inspection may have been deleted, with its directory, before the file was written.
  if ((await inspections.readInspection(inspectionId))?.deletedAt !== null) {
    await files.deleteFile(filePath);
  }
}

/** The stored target lists what is left to do, so that the next launch can resume the import. */
function storeRemainingUris({ photoTarget }: ImportStores, target: PhotoTarget, uris: string[]) {
  // Another item may have opened the camera meanwhile, and its target must stay.
  if ((photoTarget.getState()?.itemId ?? target.itemId) !== target.itemId) return;
  photoTarget.setValue(uris.length > 0 ? { ...target, uris } : null);
}

/** Deletes the picker's full-size copies, which would otherwise stay in the cache. */
export function finishImport(
  { files }: ImportServices,
  stores: ImportStores,
  target: PhotoTarget,
  urisToRetry: string[] = [],
): void {
  storeRemainingUris(stores, target, urisToRetry);
  for (const uri of target.uris.filter((each) => !urisToRetry.includes(each))) {
    stores.storage.queueCleanup(() => files.deleteTemporaryFile(uri));
  }
}

async function importEachPhoto(
  services: ImportServices,
  stores: ImportStores,
  target: PhotoTarget,
): Promise<string[]> {
  const failedUris: string[] = [];
  for (const [index, uri] of target.uris.entries()) {
    storeRemainingUris(stores, target, [...failedUris, ...target.uris.slice(index)]);
    await importPhoto(services, stores, target, uri).catch(() => failedUris.push(uri));
  }
  finishImport(services, stores, target, failedUris);
  return failedUris;
}

/**
 * Adds `target.uris` to the item, and resolves with those that failed. They stay in the stored
 * target until a retry or `finishImport`.
 */
export function importPhotos(
  services: ImportServices,
  stores: ImportStores,
  target: PhotoTarget,
): Promise<string[]> {
  const photoImport = importEachPhoto(services, stores, target);
  stores.runningPhotoImports.add(photoImport);
  return photoImport.finally(() => stores.runningPhotoImports.delete(photoImport));
}
