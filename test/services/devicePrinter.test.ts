import { printToFileAsync } from 'expo-print';

import { devicePrinter } from '@/services/print/devicePrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 })),
}));

test('prints on US Letter without margins, whatever the system text size', async () => {
  const uri = await devicePrinter.printToPdf('<p>Report</p>');

  expect(uri).toBe('file:///cache/Print/a.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 612,
    height: 792,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});
