import { chromium } from '@playwright/test';

import { findChromium } from '../node/findChromium';
import { printHtmlToPdf } from '../node/printHtmlToPdf';
import { startPrintServer } from './printServer';

export function getPrintUrl(printPort: number): string {
  return `http://127.0.0.1:${printPort}/`;
}

/** Serves the app at `appPort`. Resolves with a function that stops the server and Chromium. */
export async function startBrowserPrinting(printPort: number, appPort: number) {
  // The caller handles signals: Playwright's own handler would exit before the other children end.
  const browser = await chromium.launch({ executablePath: findChromium(), handleSIGINT: false });
  const server = await startPrintServer({
    port: printPort,
    allowedOrigins: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
    printHtml: (html) => printHtmlToPdf(browser, html),
  });
  return async () => {
    server.close().closeAllConnections();
    await browser.close();
  };
}
