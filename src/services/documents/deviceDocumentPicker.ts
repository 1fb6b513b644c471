import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './documentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: mail apps and cloud drives give a zip file several different media types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
