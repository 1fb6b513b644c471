import pMap from 'p-map';

import type { Inspection } from '@/domain/inspection';
import type { Profile } from '@/domain/profile';
import type { ReportImages, ReportInput } from '@/report/reportInput';
import type { FileStore } from '@/services/files/fileStore';
import type { Services } from '@/services/services';

import { throwIfAborted, type TaskOptions } from '../tasks';
import { encodePrintImage, listPrintImages, type PrintImage } from './printImages';

/** Data URIs by path and size. An image never changes, so an entry cannot go stale. */
export type PrintImageCache = Map<string, Promise<string>>;

export interface EncodingServices extends Pick<Services, 'files' | 'images'> {
  printImageCache?: PrintImageCache;
}

/** Each encoding holds a decoded photo of about 8 MB in native memory. */
const MAX_CONCURRENT_ENCODINGS = 4;

/** Lists the printed photos, signatures and logo whose file is not on this device. */
export async function listMissingImagePaths(
  files: FileStore,
  inspection: Inspection,
  profile: Profile,
): Promise<string[]> {
  const paths = listPrintImages(inspection, profile).map((image) => image.path);
  const sizes = await Promise.all(paths.map((path) => files.getFileSize(path)));
  return paths.filter((_path, index) => sizes[index] === null);
}

/** Makes the print-size copy of every available image that the cache does not hold yet. */
export async function encodeReportImages(
  { files, images, printImageCache = new Map() }: EncodingServices,
  { inspection, profile }: Pick<ReportInput, 'inspection' | 'profile'>,
  { signal, onProgress }: TaskOptions,
): Promise<{ dataUris: ReportImages; failedImagePaths: string[] }> {
  const missingPaths = await listMissingImagePaths(files, inspection, profile);
  const availableImages = listPrintImages(inspection, profile).filter(
    (image) => !missingPaths.includes(image.path),
  );

  const dataUris = new Map<string, string>();
  const failedImagePaths: string[] = [];

  async function encodeImage(image: PrintImage): Promise<void> {
    throwIfAborted(signal);
    const cacheKey = `${image.path} ${image.maxByteCount}`;
    const dataUri =
      printImageCache.get(cacheKey) ?? encodePrintImage(images, files.getUri(image.path), image);
    printImageCache.set(cacheKey, dataUri);
    try {
      dataUris.set(image.path, await dataUri);
    } catch {
      printImageCache.delete(cacheKey);
      failedImagePaths.push(image.path);
    }
    throwIfAborted(signal);
    onProgress((dataUris.size + failedImagePaths.length) / availableImages.length);
  }

  await pMap(availableImages, encodeImage, { concurrency: MAX_CONCURRENT_ENCODINGS });
  return { dataUris, failedImagePaths };
}
