import pMap from 'p-map';

import { getReportDirectory } from '@/domain/filePaths';
import type { Inspection } from '@/domain/inspection';
import { computeReportHash } from '@/domain/inspectionStatus';
import type { Profile } from '@/domain/profile';
import { createReportFileName } from '@/report/fileName';
import { renderReport } from '@/report/renderReport';
import type { ReportImages, ReportInput } from '@/report/reportInput';
import type { FileStore } from '@/services/files/fileStore';
import type { Services } from '@/services/services';

import { rejectOnAbort, throwIfAborted, type TaskOptions } from '../tasks';
import { encodePrintImage, listPrintImages, type PrintImage } from './printImages';

type ReportServices = Pick<Services, 'files' | 'images' | 'printer'>;

export interface GeneratedReport {
  /** The document that was printed, which is also the preview. */
  html: string;
  pdfPath: string;
  fileName: string;
  byteCount: number;
  pageCount: number;
  contentHash: string;
  /** The images that have a file which could not be encoded. They print as placeholders. */
  failedImagePaths: string[];
}

/** Each encoding holds a decoded photo of about 8 MB in native memory. */
const MAX_CONCURRENT_ENCODINGS = 4;
const PROGRESS_BEFORE_PRINTING = 0.8;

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

async function encodeImages(
  { files, images }: ReportServices,
  { inspection, profile }: ReportInput,
  { signal, onProgress }: TaskOptions,
): Promise<{ dataUris: ReportImages; failedImagePaths: string[] }> {
  const missingPaths = await listMissingImagePaths(files, inspection, profile);
  const availableImages = listPrintImages(inspection, profile).filter(
    (image) => !missingPaths.includes(image.path),
  );

  const dataUris = new Map<string, string>();
  const failedImagePaths: string[] = [];

  async function encodeImage(image: PrintImage): Promise<void> {
    try {
      dataUris.set(image.path, await encodePrintImage(images, files.getUri(image.path), image));
    } catch {
      failedImagePaths.push(image.path);
    }
    throwIfAborted(signal);
    const finishedCount = dataUris.size + failedImagePaths.length;
    onProgress((finishedCount / availableImages.length) * PROGRESS_BEFORE_PRINTING);
  }

  await pMap(availableImages, encodeImage, { concurrency: MAX_CONCURRENT_ENCODINGS });
  return { dataUris, failedImagePaths };
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

async function deleteOtherPdfs(files: FileStore, inspectionId: string, pdfPath: string) {
  const paths = await files.listFiles(getReportDirectory(inspectionId));
  for (const path of paths.filter((otherPath) => otherPath !== pdfPath)) {
    const directory = getParentDirectory(path);
    if (pdfPath.startsWith(`${directory}/`)) await files.deleteFile(path);
    else await files.deleteDirectory(directory);
  }
}

async function printReport(
  services: ReportServices,
  input: ReportInput,
  options: TaskOptions,
): Promise<GeneratedReport> {
  const { files, printer } = services;
  const { inspection } = input;
  const { signal, onProgress } = options;

  throwIfAborted(signal);
  const { dataUris, failedImagePaths } = await encodeImages(services, input, options);
  const { html, pageCount } = renderReport(input, dataUris);
  throwIfAborted(signal);
  onProgress(PROGRESS_BEFORE_PRINTING);
  const temporaryUri = await printer.printToPdf(html);

  // Overwriting a file is not atomic, so each PDF gets a directory of its own.
  const fileName = createReportFileName(inspection.details);
  const pdfPath = `${getReportDirectory(inspection.id)}/${Date.now()}/${fileName}`;
  await files.importFile(temporaryUri, pdfPath);
  const byteCount = await files.getFileSize(pdfPath);
  if (signal.aborted || !byteCount) await files.deleteDirectory(getParentDirectory(pdfPath));
  throwIfAborted(signal);
  if (!byteCount) throw new Error(`The printer produced an empty file for ${pdfPath}`);

  await deleteOtherPdfs(files, inspection.id, pdfPath);
  onProgress(1);
  const contentHash = computeReportHash(inspection);
  return { html, pdfPath, fileName, byteCount, pageCount, contentHash, failedImagePaths };
}

/** Replaces the inspection's PDF. On failure or abort it rejects and the previous PDF remains. */
export function generateReport(
  services: ReportServices,
  input: ReportInput,
  options: TaskOptions,
): Promise<GeneratedReport> {
  return rejectOnAbort(printReport(services, input, options), options.signal);
}
