import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import sharp from 'sharp';

import type { ImageProcessor, ResizeOptions } from '@/services/images/imageProcessor';

export function createResizePipeline(
  image: sharp.Sharp,
  { maxEdge, quality, format }: ResizeOptions,
) {
  const resized = image
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });
  return format === 'png' ? resized.png() : resized.jpeg({ quality: Math.round(quality * 100) });
}

export function createSharpImageProcessor(temporaryDirectory: string): ImageProcessor {
  return {
    async resizeImage(uri, options) {
      const outputPath = path.join(temporaryDirectory, `${randomUUID()}.${options.format}`);
      const { width, height } = await createResizePipeline(
        sharp(fileURLToPath(uri)),
        options,
      ).toFile(outputPath);
      return { uri: pathToFileURL(outputPath).href, width, height };
    },
    async encodeImage(uri, options) {
      return (await createResizePipeline(sharp(fileURLToPath(uri)), options).toBuffer()).toString(
        'base64',
      );
    },
  };
}
