import { differenceInDays } from 'date-fns/differenceInDays';

import { getInspectionDirectory, PROFILE_DIRECTORY } from '@/domain/filePaths';
import { listImagePaths } from '@/domain/inspectionEdits';
import { listProfileImagePaths } from '@/domain/profile';
import { getRecordKey, type SyncRecord } from '@/services/sync/syncRecord';
import type { CloudImage } from '@/services/sync/syncStore';

import { queueImageCleanup } from '../fileCleanup';
import { readLocalRecord } from './localRecords';
import type { SyncSession } from './syncSession';

/** An edit made offline on another device can undo a deletion, and then needs the images. */
export const UNUSED_IMAGE_RETENTION_DAYS = 30;

export interface DownloadResult {
  /** Images that a record refers to and that this device still lacks. */
  missingImageCount: number;
  /** True when the cloud lists one of them, so that trying again soon can succeed. */
  isDownloading: boolean;
}

function listRecordImagePaths(record: SyncRecord): string[] {
  if (record.kind === 'inspection') return listImagePaths(record.inspection);
  return record.kind === 'profile' ? listProfileImagePaths(record.profile) : [];
}

function getImageDirectory(record: SyncRecord): string | null {
  if (record.kind === 'inspection') return getInspectionDirectory(record.inspection.id);
  return record.kind === 'profile' ? PROFILE_DIRECTORY : null;
}

function trackUnusedImages(session: SyncSession, record: SyncRecord, images: CloudImage[]): void {
  const { unusedImages } = session.progress;
  const paths = listRecordImagePaths(record);
  const entry = { key: getRecordKey(record), unusedSince: new Date().toISOString() };
  for (const { path } of images.filter(({ deviceId }) => deviceId === session.deviceId)) {
    if (paths.includes(path)) unusedImages.delete(path);
    else if (!unusedImages.has(path)) unusedImages.set(path, entry);
  }
}

/** Sorts a record's images by where they are, and notes the cloud's unused ones on the way. */
async function locateImages(session: SyncSession, record: SyncRecord) {
  const directory = getImageDirectory(record);
  if (directory === null) return null;
  const cloudImages = await session.syncStore.listImages(directory);
  trackUnusedImages(session, record, cloudImages);
  const missingPaths: string[] = [];
  const unsentPaths: string[] = [];
  for (const path of listRecordImagePaths(record)) {
    if ((await session.files.getFileSize(path)) === null) missingPaths.push(path);
    else if (!cloudImages.some((image) => image.path === path)) unsentPaths.push(path);
  }
  return { directory, cloudImages, missingPaths, unsentPaths };
}

export async function uploadImages(session: SyncSession, record: SyncRecord): Promise<void> {
  const images = await locateImages(session, record);
  if (!images) return;
  // A restore can bring back a record without its images.
  if (images.missingPaths.length > 0) session.progress.imageQueue.add(getRecordKey(record));
  await session.syncStore.pushImages(images.directory, images.unsentPaths);
}

async function pullAnyCopy({ syncStore }: SyncSession, copies: CloudImage[]): Promise<boolean> {
  for (const copy of copies) {
    if (await syncStore.pullImage(copy)) return true;
  }
  return false;
}

/** Resolves with the number of cloud copies of each image that is still missing. */
async function downloadRecordImages(session: SyncSession, record: SyncRecord): Promise<number[]> {
  const { progress, stores, files } = session;
  const key = getRecordKey(record);
  const images = await locateImages(session, record);
  if (!images) return [];
  // The device that undid a deletion may lack an image that this one kept. A push uploads it.
  if (images.unsentPaths.length > 0) progress.syncedRevisions.delete(key);
  const copyCounts: number[] = [];
  for (const path of images.missingPaths) {
    const copies = images.cloudImages.filter((image) => image.path === path);
    if (!(await pullAnyCopy(session, copies))) copyCounts.push(copies.length);
  }
  // The user may have deleted an image while it was downloading.
  const current = images.missingPaths.length > 0 && (await readLocalRecord(session, key));
  if (current) {
    queueImageCleanup(stores.storage, files, images.missingPaths, listRecordImagePaths(current));
  }
  return copyCounts;
}

export async function downloadImages(session: SyncSession): Promise<DownloadResult> {
  const { imageQueue } = session.progress;
  const copyCounts: number[] = [];
  for (const key of Array.from(imageQueue)) {
    const record = await readLocalRecord(session, key);
    if (!record) continue;
    const recordCopyCounts = await downloadRecordImages(session, record);
    if (recordCopyCounts.length === 0) imageQueue.delete(key);
    copyCounts.push(...recordCopyCounts);
  }
  return {
    missingImageCount: copyCounts.length,
    isDownloading: copyCounts.some((count) => count > 0),
  };
}

export async function deleteExpiredImages(session: SyncSession): Promise<void> {
  const { unusedImages } = session.progress;
  for (const [path, { key, unusedSince }] of unusedImages) {
    // `unusedSince` is in the future when the clock was wrong at the time.
    if (Math.abs(differenceInDays(new Date(), unusedSince)) < UNUSED_IMAGE_RETENTION_DAYS) continue;
    const record = await readLocalRecord(session, key);
    if (!record) continue;
    if (!listRecordImagePaths(record).includes(path)) await session.syncStore.deleteImage(path);
    unusedImages.delete(path);
  }
}
