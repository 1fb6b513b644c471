import { execFileSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { brandColors, fonts } from '@/constants/theme';

import { generateReport, getButton, openTab } from '../../e2e/support/jobSteps';
import { openApp } from '../../e2e/support/openApp';
import { downloadFile, readPdfPages } from '../../e2e/support/pdf';
import { waitForRendering } from '../../e2e/support/waitForRendering';
import { FINISHED_ADDRESS, openInspection } from '../../e2e/tours/tour';
import { composeGrid, createSvg } from './composeGrid';

const IMAGE_DIRECTORY = path.join(__dirname, '../../docs/images');
const MAX_FILE_BYTES = 400_000;
/** Selects the summary, a finding with photos, and the sketch. */
const REPORT_PAGE_TEXTS = ['What needs attention', 'Outlet pipe with no baffle', 'Not to scale'];
const STATUS_BAR_CSS = `body::after {
  content: '9:41'; position: fixed; top: 18px; left: 44px;
  font: 16px ${fonts.bold}; color: ${brandColors.navy};
}`;

interface PictureOptions {
  cell: { width: number; height: number };
  cornerRadius: number;
}

async function writePicture(fileName: string, images: Buffer[], options: PictureOptions) {
  const { cell, cornerRadius } = options;
  const mask = createSvg(cell, `<rect width="100%" height="100%" rx="${cornerRadius}"/>`);
  const roundedImages = await Promise.all(
    images.map((image) =>
      sharp(image)
        .resize(cell)
        .composite([{ input: mask, blend: 'dest-in' }])
        .png()
        .toBuffer(),
    ),
  );
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  const { size } = await composeGrid(roundedImages, { cell, columnCount: images.length, gap: 36 })
    .png({ palette: true, dither: 0.5 })
    .toFile(path.join(IMAGE_DIRECTORY, fileName));
  expect(size).toBeLessThan(MAX_FILE_BYTES);
}

test.beforeEach(({ page }) => openApp(page, { sampleData: 'count5' }));

test('app.png', async ({ page }) => {
  const screens: Buffer[] = [];
  async function captureScreen(): Promise<void> {
    await waitForRendering(page);
    screens.push(await page.screenshot());
  }

  await page.addStyleTag({ content: STATUS_BAR_CSS });
  await captureScreen();
  await openInspection(page, FINISHED_ADDRESS);
  await getButton(page, /^Options: Outlet baffle/).evaluate((button) => {
    button.style.scrollMarginTop = '16px';
    button.scrollIntoView();
  });
  await captureScreen();
  await openTab(page, 'Site');
  await page.getByRole('heading', { name: 'System details' }).evaluate((heading) => {
    heading.style.scrollMarginTop = '41px';
    heading.scrollIntoView();
  });
  await captureScreen();
  await openTab(page, 'Report');
  await captureScreen();
  await writePicture('app.png', screens, { cell: { width: 520, height: 1125 }, cornerRadius: 60 });
});

test('report.png', async ({ page }) => {
  await openInspection(page, FINISHED_ADDRESS);
  await openTab(page, 'Report');
  await generateReport(page);
  const pdf = await downloadFile(getButton(page, 'Save'));
  const pageTexts = readPdfPages(pdf.path);
  const pageNumbers = REPORT_PAGE_TEXTS.map(
    (text) => pageTexts.findIndex((pageText) => pageText.includes(text)) + 1,
  );
  const pages = pageNumbers.map(String).map((pageNumber) =>
    execFileSync('pdftoppm', ['-png', '-f', pageNumber, '-l', pageNumber, pdf.path], {
      maxBuffer: Infinity,
    }),
  );
  await writePicture('report.png', pages, { cell: { width: 680, height: 880 }, cornerRadius: 6 });
});
