import { launchChromium, printHtmlToPdf } from '../node/printHtmlToPdf';
import type { DevPorts } from './devPorts';
import { startPrintServer } from './printServer';

/** Resolves with a function that stops the server and Chromium. */
export async function startBrowserPrinting(ports: DevPorts) {
  // The caller handles signals: Playwright's own handler would exit before the other children end.
  const browser = await launchChromium({ handleSIGINT: false });
  const server = await startPrintServer({
    port: ports.print,
    allowedOrigins: [`http://localhost:${ports.app}`, `http://127.0.0.1:${ports.app}`],
    printHtml: (html) => printHtmlToPdf(browser, html),
  }).catch(async (error: unknown) => {
    await browser.close();
    throw error;
  });
  return async () => {
    server.close().closeAllConnections();
    await browser.close();
  };
}
