import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import type { ImageProcessor, ResizeOptions } from './imageProcessor';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function saveResizedCopy(
  uri: string,
  { maxEdge, quality, format }: ResizeOptions,
  base64: boolean,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded 12 MP photo takes 48 MB of native memory until every reference is released.
  const references: { release(): void }[] = [context];
  const renderImage = async () => {
    const image = await context.renderAsync();
    references.push(image);
    return image;
  };

  try {
    // Both platforms apply the EXIF orientation while loading, so this size is the upright one.
    let image = await renderImage();
    const scale = maxEdge / Math.max(image.width, image.height);
    if (scale < 1) {
      // Given one edge, iOS computes a fractional other edge and leaves a blank row of pixels.
      context.resize({
        width: Math.max(1, Math.round(image.width * scale)),
        height: Math.max(1, Math.round(image.height * scale)),
      });
      image = await renderImage();
    }
    return await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality, base64 });
  } finally {
    references.forEach((reference) => reference.release());
  }
}

export const deviceImageProcessor: ImageProcessor = {
  async resizeImage(sourceUri, options) {
    const { uri, width, height } = await saveResizedCopy(sourceUri, options, false);
    return { uri, width, height };
  },

  async encodeImage(sourceUri, options) {
    const { uri, base64 } = await saveResizedCopy(sourceUri, options, true);
    new File(uri).delete();
    if (!base64) throw new Error(`saveAsync returned no base64 for ${sourceUri}`);
    return base64;
  },
};
