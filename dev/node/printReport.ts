import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import type { ReportInput } from '@/report/reportInput';
import { generateReport, type GeneratedReport } from '@/services/report/generateReport';

import { createNodeFileStore } from './nodeFileStore';
import { createChromiumPrinter } from './printHtmlToPdf';
import { writeSampleFiles, type StoredPhoto } from './sampleFiles';
import { createSharpImageProcessor } from './sharpImageProcessor';

/** Runs the app's `generateReport` in a temporary documents directory that holds `photos`. */
export async function printReport(
  browser: Browser,
  input: ReportInput,
  photos: StoredPhoto[],
): Promise<GeneratedReport & { pdf: Buffer }> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tankside-report-'));
  try {
    const services = {
      files: createNodeFileStore(directory),
      images: createSharpImageProcessor(directory),
      printer: createChromiumPrinter(browser, directory),
    };
    await writeSampleFiles(services.files, input.inspection, photos);
    const { signal } = new AbortController();
    const report = await generateReport(services, input, { signal, onProgress: () => {} });
    return { ...report, pdf: await readFile(path.join(directory, report.pdfPath)) };
  } finally {
    await rm(directory, { recursive: true });
  }
}
