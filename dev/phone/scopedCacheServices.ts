// On Android, Expo Go denies expo-file-system access to the cache directory that expo-print and
// expo-document-picker write to. These services put their files in the project's own cache instead.
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { DocumentPicker } from '@/services/documents/documentPicker';
import { PRINT_OPTIONS } from '@/services/print/devicePrinter';
import type { Printer } from '@/services/print/printer';

export const scopedCachePrinter: Printer = {
  async printToPdf(html) {
    const { base64 } = await printToFileAsync({ ...PRINT_OPTIONS, html, base64: true });
    if (!base64) throw new Error('printToFileAsync returned no base64');
    const file = new File(Paths.cache, `${randomUUID()}.pdf`);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};

export const scopedCacheDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const contentUri = assets?.[0]?.uri;
    if (!contentUri) return null;
    const copy = new File(Paths.cache, randomUUID());
    await new File(contentUri).copy(copy);
    return copy.uri;
  },
};
