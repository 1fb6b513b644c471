import { execFileSync } from 'node:child_process';

import type { Locator } from '@playwright/test';

/** Clicks a button that shares, saves or attaches a file, and resolves with the downloaded copy. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), path: await download.path() };
}

/** Returns each page's text, with every run of whitespace as one space. */
export function readPdfPages(pdfPath: string): string[] {
  const text = execFileSync('pdftotext', ['-raw', pdfPath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

export function readPdfText(pdfPath: string): string {
  return readPdfPages(pdfPath).join(' ');
}

/** Returns the encoding of each embedded image: `jpeg` for a photo and `image` for a PNG. */
export function listPdfImageEncodings(pdfPath: string): string[] {
  const table = execFileSync('pdfimages', ['-list', pdfPath], { encoding: 'utf8' });
  const rows = table.split('\n').map((line) => line.trim().split(/\s+/));
  return rows.filter((columns) => columns[2] === 'image').map((columns) => columns[8] ?? '');
}
