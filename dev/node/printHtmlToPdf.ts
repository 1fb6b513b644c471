import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, type Browser, type LaunchOptions } from '@playwright/test';

import type { Printer } from '@/services/print/printer';

import { findChromium } from './findChromium';

/** One browser serves any number of prints. The caller closes it. */
export function launchChromium(options?: LaunchOptions): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), ...options });
}

/** Prints as Android does: US Letter, no margins, no JavaScript and no network. */
export async function printHtmlToPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: 120_000 });
    return await page.pdf({ format: 'Letter' });
  } finally {
    await page.close();
  }
}

export function createChromiumPrinter(browser: Browser, temporaryDirectory: string): Printer {
  return {
    async printToPdf(html) {
      const pdfPath = path.join(temporaryDirectory, `${randomUUID()}.pdf`);
      await writeFile(pdfPath, await printHtmlToPdf(browser, html));
      return pathToFileURL(pdfPath).href;
    },
  };
}
