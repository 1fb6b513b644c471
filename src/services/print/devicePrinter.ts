import { printToFileAsync, type FilePrintOptions } from 'expo-print';

import type { Printer } from './printer';

const POINTS_PER_INCH = 72;

export const PRINT_OPTIONS: FilePrintOptions = {
  width: 8.5 * POINTS_PER_INCH,
  height: 11 * POINTS_PER_INCH,
  // iOS only. Android takes its margins from the document's `@page` rule.
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  // Android only. The default follows the system text size, which would overflow the pages.
  textZoom: 100,
};

export const devicePrinter: Printer = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({ ...PRINT_OPTIONS, html });
    return uri;
  },
};
