import type { DocumentPicker } from '@/services/documents/documentPicker';

import { chooseFiles } from './chooseFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    return file ? URL.createObjectURL(file) : null;
  },
};
