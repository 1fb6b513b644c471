import type { Printer } from '@/services/print/printer';

/** The address of `dev/host/printServer.ts`. */
const PRINT_URL = process.env.EXPO_PUBLIC_DEV_PRINT_URL ?? '';

export const browserPrinter: Printer = {
  async printToPdf(html) {
    const response = await fetch(PRINT_URL, { method: 'POST', body: html });
    if (!response.ok)
      throw new Error(`Print failed (${response.status}): ${await response.text()}`);
    return URL.createObjectURL(await response.blob());
  },
};
