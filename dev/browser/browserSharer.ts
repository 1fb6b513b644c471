import type { FileSharer, SharedFile } from '@/services/sharing/fileSharer';

import { readUri } from './blobStore';

export async function downloadFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([await readUri(uri)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const browserSharer: FileSharer = {
  shareFile: downloadFile,
  async saveFile(file) {
    await downloadFile(file);
    return 'saved';
  },
};
