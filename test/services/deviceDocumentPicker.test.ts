import { getDocumentAsync } from 'expo-document-picker';

import { deviceDocumentPicker } from '@/services/documents/deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a chosen file gives the URI of its copy in the cache', async () => {
  const uri = 'file:///cache/DocumentPicker/copy.zip';
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });
  expect(await deviceDocumentPicker.pickDocument()).toBe(uri);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
});

test('cancelling gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});
