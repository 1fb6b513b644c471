import { getReportDirectory } from '@/domain/filePaths';
import { computeReportHash } from '@/domain/inspectionStatus';
import { createReportFileName } from '@/report/fileName';
import { renderReport } from '@/report/renderReport';
import type { ReportInput } from '@/report/reportInput';
import type { FileStore } from '@/services/files/fileStore';
import type { Services } from '@/services/services';

import { rejectOnAbort, scaleProgress, throwIfAborted, type TaskOptions } from '../tasks';
import { encodeReportImages, type EncodingServices } from './encodeReportImages';

type ReportServices = EncodingServices & Pick<Services, 'printer'>;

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

const PROGRESS_BEFORE_PRINTING = 0.8;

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
  const { dataUris, failedImagePaths } = await encodeReportImages(
    services,
    input,
    scaleProgress(options, 0, PROGRESS_BEFORE_PRINTING),
  );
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
