import sharp from 'sharp';

import { PHOTO_OPTIONS } from '@/constants/limits';
import type { Inspection } from '@/domain/inspection';
import type { FileStore } from '@/services/files/fileStore';

import {
  SAMPLE_LOGO_SVG,
  SAMPLE_SCENES,
  SAMPLE_SIGNATURE_SVGS,
  type SampleScene,
} from '../sample/sampleImages';
import { SAMPLE_LOGO_PATH } from '../sample/sampleInspection';
import { createResizePipeline } from './sharpImageProcessor';

/** A JPEG as the app stores it. */
export interface StoredPhoto {
  base64: string;
  width: number;
  height: number;
}

export async function encodeStoredPhoto(image: sharp.Sharp): Promise<StoredPhoto> {
  const pipeline = createResizePipeline(image, PHOTO_OPTIONS);
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { base64: data.toString('base64'), width: info.width, height: info.height };
}

/** Adds sensor noise, so that the result compresses about as badly as a camera's photo. */
function rasterizeScene({ svg, width, height }: SampleScene): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 18 } as const;
  const create = { width, height, channels: 3, background: 'gray', noise } as const;
  return sharp(Buffer.from(svg))
    .composite([{ input: { create }, blend: 'overlay' }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Every photo differs from the others, since a PDF stores identical images once. */
export async function createSamplePhotos(photoCount: number): Promise<StoredPhoto[]> {
  const scenes = await Promise.all(SAMPLE_SCENES.slice(0, photoCount).map(rasterizeScene));
  return Promise.all(
    Array.from({ length: photoCount }, (_value, index) => {
      const brightness = 1 - (0.3 * index) / photoCount;
      return encodeStoredPhoto(sharp(scenes[index % scenes.length]).linear(brightness));
    }),
  );
}

async function writeSvgAsPng(files: FileStore, path: string, svg: string): Promise<void> {
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  await files.writeBase64(path, png.toString('base64'));
}

/** Writes the sample logo, the signatures, and `photos` in the order of the photo records. */
export async function writeSampleFiles(
  files: FileStore,
  inspection: Pick<Inspection, 'photos' | 'signatures'>,
  photos: StoredPhoto[],
): Promise<void> {
  await writeSvgAsPng(files, SAMPLE_LOGO_PATH, SAMPLE_LOGO_SVG);
  for (const { id, filePath } of inspection.signatures) {
    await writeSvgAsPng(files, filePath, SAMPLE_SIGNATURE_SVGS[id]);
  }
  for (const [index, { filePath }] of inspection.photos.entries()) {
    const photo = photos[index % photos.length];
    if (photo) await files.writeBase64(filePath, photo.base64);
  }
}
