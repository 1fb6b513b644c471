import { writeFile } from 'node:fs/promises';

import { expect, test, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';

import { renderReport } from '@/report/renderReport';
import type { ReportImages, ReportInput } from '@/report/reportInput';

import { printReport } from '../dev/node/printReport';
import { encodeStoredPhoto, type StoredPhoto } from '../dev/node/sampleFiles';
import { HARD_CASES, MARKUP_TEXT } from '../test/report/hardCases';
import {
  answerLidItem,
  createFullInspection,
  createImages,
  createInput,
  createNumberedText,
  LID_ITEM_LABEL,
} from '../test/report/reportInputs';
import { readPdfPages } from './support/pdf';

test.use({ viewport: { width: 1000, height: 1100 }, isMobile: false });

function createPlainPhoto({ width, height }: { width: number; height: number }) {
  return encodeStoredPhoto(sharp({ create: { width, height, channels: 3, background: 'olive' } }));
}

/** Coarse random color, which survives downscaling and so compresses worse than a real photo. */
async function createNoisePhotos(photoCount: number): Promise<StoredPhoto[]> {
  const noise = { type: 'gaussian', mean: 128, sigma: 70 } as const;
  const create = { width: 500, height: 400, channels: 3, background: 'gray', noise } as const;
  const source = await sharp({ create }).png().toBuffer();
  const size = { width: 1600, height: 1200 };
  return Promise.all(
    Array.from({ length: photoCount }, async (_value, index) => {
      const region = { left: index % 20, top: Math.floor(index / 20), width: 480, height: 360 };
      const jpeg = await sharp(source).extract(region).resize(size).jpeg().toBuffer();
      return { ...size, base64: jpeg.toString('base64') };
    }),
  );
}

/** Leaves report.html and report.pdf in the test's output directory. */
async function printAndRead(browser: Browser, input: ReportInput) {
  const photos = await Promise.all(input.inspection.photos.map(createPlainPhoto));
  const report = await printReport(browser, input, photos);
  const pdfPath = test.info().outputPath('report.pdf');
  await writeFile(test.info().outputPath('report.html'), report.html);
  await writeFile(pdfPath, report.pdf);
  return { ...report, pageTexts: readPdfPages(pdfPath) };
}

/** Describes each element whose rendered size disagrees with the size computed for it. */
async function listLayoutErrors(page: Page, input: ReportInput, images: ReportImages) {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(renderReport(input, images).html);
  return page.evaluate(async () => {
    await document.fonts.ready;
    const listProblems = (
      selector: string,
      problem: string,
      hasProblem: (node: Element) => boolean,
    ) =>
      [...document.querySelectorAll(selector)]
        .filter(hasProblem)
        .map((node) => `${problem}: ${node.textContent?.slice(0, 60)}`);
    const getBottom = (node: Element | null) => node?.getBoundingClientRect().bottom ?? 0;
    const getPaddingBottom = (node: Element) => parseFloat(getComputedStyle(node).paddingBottom);
    return [
      ...listProblems('.block, .block *:has(> .text, > .badge), .text', 'too wide', (node) => {
        return node.scrollWidth > node.clientWidth;
      }),
      ...listProblems('.block', 'wrong height', (node) => {
        return Math.abs(getBottom(node.lastElementChild) - getBottom(node)) > 0.5;
      }),
      ...listProblems('.page', 'page overflows', (node) => {
        return getBottom(node.querySelector('.blocks')) > getBottom(node) - getPaddingBottom(node);
      }),
    ];
  });
}

for (const [name, createCaseInput] of Object.entries(HARD_CASES)) {
  test.describe(`a report with ${name}`, () => {
    test('has no block that overflows', async ({ page }) => {
      const input = createCaseInput();

      expect(await listLayoutErrors(page, input, createImages(input))).toEqual([]);
    });

    test('prints the header on each of its pages and no other page', async ({ browser }) => {
      const { pageTexts, pageCount } = await printAndRead(browser, createCaseInput());

      expect(pageTexts).toHaveLength(pageCount);
      pageTexts.forEach((text, index) => {
        expect(text).toContain('License');
        expect(text).toContain(`Page ${index + 1} of ${pageCount}`);
      });
    });
  });
}

test('placeholders for missing images do not overflow', async ({ page }) => {
  expect(await listLayoutErrors(page, createInput(createFullInspection()), new Map())).toEqual([]);
});

test('a 5,000-character note prints whole and in order', async ({ browser }) => {
  const note = createNumberedText(5000);
  const { pageTexts } = await printAndRead(browser, createInput(answerLidItem({ note })));

  expect(pageTexts.join(' ').match(/word\d+/g)).toEqual(note.split(' '));
});

test('markup characters print as typed', async ({ browser }) => {
  const input = createInput(answerLidItem({ note: MARKUP_TEXT }));
  const { pageTexts } = await printAndRead(browser, input);

  expect(pageTexts.join(' ')).toContain(MARKUP_TEXT);
});

test('the summary names the page on which a failure prints', async ({ browser }) => {
  const { pageTexts } = await printAndRead(browser, createInput(answerLidItem({ status: 'fail' })));

  const pageNumber = pageTexts.findLastIndex((text) => text.includes(LID_ITEM_LABEL)) + 1;
  expect(pageTexts[0]).toContain(`${LID_ITEM_LABEL} Page ${pageNumber}`);
});

for (const photoCount of [60, 300]) {
  test(`${photoCount} noisy photos print in under 7 MB`, async ({ browser }) => {
    test.slow();
    const input = createInput(createFullInspection(photoCount));
    const report = await printReport(browser, input, await createNoisePhotos(photoCount));

    expect(report.html.match(/data:image\/jpeg/g)).toHaveLength(photoCount);
    expect(report.byteCount).toBeLessThan(7_000_000);
  });
}

test('the preview fits a phone and makes no request', async ({ page }) => {
  const input = createInput(createFullInspection());
  const { html } = renderReport(input, createImages(input));
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.setViewportSize({ width: 320, height: 640 });
  await page.setContent(html);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(320);
  expect(requestUrls).toEqual([]);
});
