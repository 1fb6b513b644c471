import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Inspection } from '@/domain/inspection';
import { editRecord, listImagePaths } from '@/domain/inspectionEdits';
import { computeReportHash } from '@/domain/inspectionStatus';
import type { ResizeOptions } from '@/services/images/imageProcessor';
import { listMissingImagePaths } from '@/services/report/encodeReportImages';
import { generateReport } from '@/services/report/generateReport';

import { createNodeFileStore } from '../../dev/node/nodeFileStore';
import {
  addLidPhoto,
  addLidPhotos,
  answerLidItem,
  createFullInspection,
  createInput,
} from './reportInputs';

const PDF_TEXT = '%PDF-1.4';
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tankside-test-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Stores every image of `inspection`, and prints a fixed file. */
async function setUpReport(inspection: Inspection = answerLidItem()) {
  const files = createNodeFileStore(mkdtempSync(path.join(rootDirectory, 'documents-')));
  for (const imagePath of listImagePaths(inspection)) await files.writeText(imagePath, 'image');
  const encodeImage = jest.fn(async (_uri: string, _options: ResizeOptions) => 'AAAA');
  const printToPdf = jest.fn(async (_html: string) => {
    await files.writeText('cache/print.pdf', PDF_TEXT);
    return files.getUri('cache/print.pdf');
  });
  const services = {
    files,
    images: { encodeImage, resizeImage: jest.fn() },
    printer: { printToPdf },
  };
  const controller = new AbortController();
  const fractions: number[] = [];
  const runGeneration = (printedInspection = inspection) =>
    generateReport(services, createInput(printedInspection, { logoPath: null }), {
      signal: controller.signal,
      onProgress: (fraction) => fractions.push(fraction),
    });
  const listPdfs = () => files.listFiles('reports');
  return { files, encodeImage, printToPdf, controller, fractions, runGeneration, listPdfs };
}

describe('generateReport', () => {
  test("stores the PDF under the inspection's report directory, named for address and date", async () => {
    const { runGeneration } = await setUpReport();

    expect((await runGeneration()).pdfPath).toMatch(
      /^reports\/test\/.+\/Septic-Report-12-B-Pena-Rd-3-Austin-TX-2027-01-08\.pdf$/,
    );
  });

  test('describes what it printed', async () => {
    const inspection = answerLidItem();
    const { runGeneration, printToPdf } = await setUpReport(inspection);

    expect(await runGeneration()).toMatchObject({
      html: printToPdf.mock.calls[0][0],
      byteCount: PDF_TEXT.length,
      pageCount: 4,
      contentHash: computeReportHash(inspection),
    });
  });

  test('reports progress that rises to 1', async () => {
    const { runGeneration, fractions } = await setUpReport(addLidPhotos(answerLidItem(), 4));
    await runGeneration();

    expect(fractions.map((fraction) => Math.round(fraction * 10))).toEqual([2, 4, 6, 8, 8, 10]);
  });

  test('deletes the previous PDF', async () => {
    const { runGeneration, listPdfs } = await setUpReport();
    await runGeneration();
    const report = await runGeneration(
      editRecord(answerLidItem(), 'details', { address: '5 Elm St' }),
    );

    expect(await listPdfs()).toEqual([report.pdfPath]);
  });

  test('keeps the new PDF when it deletes a file directly in the report directory', async () => {
    const { runGeneration, files, listPdfs } = await setUpReport();
    await files.writeText('reports/test/stray.pdf', PDF_TEXT);
    const report = await runGeneration();

    expect(await listPdfs()).toEqual([report.pdfPath]);
  });

  test('keeps the previous PDF when printing fails', async () => {
    const { runGeneration, printToPdf, listPdfs } = await setUpReport();
    const previousReport = await runGeneration();
    printToPdf.mockRejectedValue(new Error('Print failed'));

    await expect(runGeneration()).rejects.toThrow('Print failed');
    expect(await listPdfs()).toEqual([previousReport.pdfPath]);
  });

  test('rejects an empty PDF', async () => {
    const { runGeneration, files, printToPdf } = await setUpReport();
    await files.writeText('cache/empty.pdf', '');
    printToPdf.mockResolvedValue(files.getUri('cache/empty.pdf'));

    await expect(runGeneration()).rejects.toThrow('empty file');
  });

  test('does not print after an abort during encoding', async () => {
    const { runGeneration, encodeImage, printToPdf, controller } = await setUpReport(
      addLidPhotos(answerLidItem(), 20),
    );
    encodeImage.mockImplementation(async () => {
      controller.abort();
      return 'AAAA';
    });

    await expect(runGeneration()).rejects.toMatchObject({ name: 'AbortError' });
    await new Promise(setImmediate);
    expect(printToPdf).not.toHaveBeenCalled();
  });

  test('rejects on abort without waiting for the printer', async () => {
    const { runGeneration, printToPdf, controller } = await setUpReport();
    printToPdf.mockImplementation(() => new Promise(() => controller.abort()));

    await expect(runGeneration()).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('prints the other photos when one cannot be decoded, and returns its path', async () => {
    const { runGeneration, encodeImage } = await setUpReport(addLidPhotos(answerLidItem(), 3));
    encodeImage.mockRejectedValueOnce(new Error('Could not decode the image'));

    const { html, failedImagePaths } = await runGeneration();

    expect(html.match(/data:image\/jpeg/g)).toHaveLength(2);
    expect(failedImagePaths).toEqual(['inspections/test/photo-1.jpg']);
  });

  test('prints a placeholder for a photo whose file is missing', async () => {
    const { runGeneration } = await setUpReport();

    expect((await runGeneration(addLidPhoto(answerLidItem()))).html).toContain(
      'Photo not available',
    );
  });
});

describe('print copies', () => {
  test('encodes at most four images at a time', async () => {
    const { runGeneration, encodeImage } = await setUpReport(addLidPhotos(answerLidItem(), 20));
    let activeCount = 0;
    let peakCount = 0;
    encodeImage.mockImplementation(async () => {
      activeCount += 1;
      peakCount = Math.max(peakCount, activeCount);
      await new Promise(setImmediate);
      activeCount -= 1;
      return 'AAAA';
    });
    await runGeneration();

    expect(peakCount).toBe(4);
  });

  test.each([
    [2, 1000],
    [60, 716],
    [300, 320],
  ])('encodes each of %i photos once at %i px', async (photoCount, expectedEdge) => {
    const { runGeneration, encodeImage } = await setUpReport(
      addLidPhotos(answerLidItem(), photoCount),
    );
    await runGeneration();

    expect(encodeImage.mock.calls.map(([, options]) => options.maxEdge)).toEqual(
      Array(photoCount).fill(expectedEdge),
    );
  });

  test('stays within the size limit when photos compress badly', async () => {
    const { runGeneration, encodeImage } = await setUpReport(addLidPhotos(answerLidItem(), 60));
    encodeImage.mockImplementation(async (_uri, { maxEdge }) => 'A'.repeat(maxEdge ** 2));

    expect((await runGeneration()).html.length * 0.75).toBeLessThan(7_000_000);
  });
});

describe('listMissingImagePaths', () => {
  test('lists the photos, signatures and logo that have no file', async () => {
    const { files } = await setUpReport();
    const { inspection, profile } = createInput(createFullInspection(2));
    await files.writeText('inspections/test/photo-1.jpg', 'image');

    expect(await listMissingImagePaths(files, inspection, profile)).toEqual([
      'inspections/test/photo-2.jpg',
      'inspections/test/inspector-signature.png',
      'inspections/test/client-signature.png',
      'profile/sample-logo.png',
    ]);
  });

  test('ignores a photo that is left out of the report', async () => {
    const { files } = await setUpReport();
    const inspection = addLidPhoto(answerLidItem(), { isInReport: false });
    const { profile } = createInput(inspection, { logoPath: null });

    expect(await listMissingImagePaths(files, inspection, profile)).toEqual([]);
  });
});
