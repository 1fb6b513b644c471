import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { scopedCacheDocumentPicker, scopedCachePrinter } from '../../dev/phone/scopedCacheServices';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ base64 }) => ({
    uri: 'file:///host/cache/Print/unreadable.pdf',
    base64: base64 ? btoa('%PDF') : undefined,
  }),
}));

const readFromCache = (uri: string) => new File(Paths.cache, Paths.basename(uri)).text();

test('the PDF is written to the scoped cache', async () => {
  const uri = await scopedCachePrinter.printToPdf('<p>Report</p>');

  expect(await readFromCache(uri)).toBe('%PDF');
});

test('a chosen document is copied to the scoped cache', async () => {
  const source = new File(Paths.document, 'backup.zip');
  source.write('zip');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [source] });

  const uri = await scopedCacheDocumentPicker.pickDocument();

  expect(await readFromCache(uri)).toBe('zip');
});

test('cancelling the document picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await scopedCacheDocumentPicker.pickDocument()).toBeNull();
});
