import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { codePackSchema } from '@/domain/codePack';
import { formatCount, formatFileSize } from '@/domain/text';

import texasPack from '../assets/code-packs/texas-2027.1.json';
import { launchChromium } from '../dev/node/printHtmlToPdf';
import { printReport } from '../dev/node/printReport';
import { createSamplePhotos, encodeStoredPhoto, type StoredPhoto } from '../dev/node/sampleFiles';
import { SAMPLE_SCENES } from '../dev/sample/sampleImages';
import { createSampleInspection, createSampleProfile } from '../dev/sample/sampleInspection';

const USAGE =
  'Usage: npm run report:sample -- --output-directory DIR [--photo-count N] ' +
  '[--photo-directory DIR] [--note-file FILE] [--company TEXT]';
const MAX_PHOTO_COUNT = 2000;
/** Excludes hidden files, such as the `._IMG_0001.jpg` that macOS writes beside a photo. */
const PHOTO_NAME_PATTERN = /^[^.].*\.(jpe?g|png|webp)$/i;

function parseOptions() {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      'output-directory': option,
      'photo-count': option,
      'photo-directory': option,
      'note-file': option,
      company: option,
    },
  });
  const { 'output-directory': outputDirectory, 'photo-count': countText } = values;
  if (!outputDirectory) throw new Error(`--output-directory is required.\n${USAGE}`);
  if (countText !== undefined && !(/^\d+$/.test(countText) && +countText <= MAX_PHOTO_COUNT)) {
    throw new Error(`--photo-count must be from 0 to ${MAX_PHOTO_COUNT}, not "${countText}".`);
  }
  return {
    outputDirectory,
    photoCount: countText === undefined ? undefined : Number(countText),
    photoDirectory: values['photo-directory'],
    noteFile: values['note-file'],
    company: values.company,
  };
}

function readPhoto(photoPath: string): Promise<StoredPhoto> {
  return encodeStoredPhoto(sharp(photoPath)).catch((error: Error) => {
    throw new Error(`Cannot decode ${photoPath}: ${error.message}`);
  });
}

/** Reads all the images in name order, or `photoCount` of them, repeating if there are fewer. */
async function readPhotos(directory: string, photoCount?: number): Promise<StoredPhoto[]> {
  const names = (await readdir(directory)).filter((name) => PHOTO_NAME_PATTERN.test(name));
  if (names.length === 0) throw new Error(`${directory} holds no JPEG, PNG or WebP file.`);
  const photos = await Promise.all(
    names
      .sort()
      .slice(0, photoCount)
      .map((name) => readPhoto(path.join(directory, name))),
  );
  return Array.from({ length: photoCount ?? photos.length }).flatMap(
    (_value, index) => photos[index % photos.length] ?? [],
  );
}

async function printSampleReport(): Promise<void> {
  const { outputDirectory, photoCount, photoDirectory, noteFile, company } = parseOptions();
  const failureNote = noteFile && (await readFile(noteFile, 'utf8'));
  const photos = photoDirectory
    ? await readPhotos(photoDirectory, photoCount)
    : await createSamplePhotos(photoCount ?? SAMPLE_SCENES.length);
  const pack = codePackSchema.parse(texasPack);
  const inspection = createSampleInspection({
    id: 'sample',
    pack,
    photoSizes: photos,
    failureNote,
  });
  const profile = { ...createSampleProfile(), ...(company && { company }) };

  const browser = await launchChromium();
  const report = await printReport(browser, { inspection, profile, pack }, photos).finally(() =>
    browser.close(),
  );

  const pdfPath = path.join(outputDirectory, 'report.pdf');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'report.html'), report.html);
  await writeFile(pdfPath, report.pdf);
  console.log(
    `${pdfPath}: ${formatCount(report.pageCount, 'page')}, ` +
      `${formatCount(photos.length, 'photo')}, ${formatFileSize(report.byteCount)}`,
  );
}

printSampleReport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
