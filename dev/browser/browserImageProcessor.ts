import type { ImageProcessor, ResizeOptions } from '@/services/images/imageProcessor';

import { encodeBase64 } from './base64';
import { readUri } from './blobStore';

async function renderImage(uri: string, { maxEdge, quality, format }: ResizeOptions) {
  const bitmap = await createImageBitmap(await readUri(uri));
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return { width, height, blob: await canvas.convertToBlob({ type: `image/${format}`, quality }) };
}

export const browserImageProcessor: ImageProcessor = {
  async resizeImage(uri, options) {
    const { blob, width, height } = await renderImage(uri, options);
    return { uri: URL.createObjectURL(blob), width, height };
  },
  encodeImage: async (uri, options) => encodeBase64((await renderImage(uri, options)).blob),
};
