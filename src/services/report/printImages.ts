import { listPrintedPhotos } from '@/domain/findings';
import type { Inspection } from '@/domain/inspection';
import type { Profile } from '@/domain/profile';
import { findPrintedSignature } from '@/domain/signatures';
import type { ImageProcessor, ResizeOptions } from '@/services/images/imageProcessor';

export interface PrintImage {
  path: string;
  options: ResizeOptions;
  maxByteCount: number;
}

/** Leaves 1 MB for fonts, text and drawings in 7 MB, which fits a 10 MB mail after encoding. */
const PHOTO_BYTE_BUDGET = 6_000_000;
const PHOTO_QUALITY = 0.6;
/** A detailed outdoor photo at `PHOTO_QUALITY`. */
const EXPECTED_BYTES_PER_PIXEL = 0.26;
const EXPECTED_ASPECT_RATIO = 4 / 3;
const MAX_PHOTO_EDGE = 1000;
const MIN_PHOTO_EDGE = 160;

const PRINTED_LOGO_OPTIONS: ResizeOptions = { maxEdge: 320, quality: 1, format: 'png' };
const PRINTED_SIGNATURE_OPTIONS: ResizeOptions = { maxEdge: 600, quality: 1, format: 'png' };

function computePhotoEdge(maxByteCount: number): number {
  const edge = Math.sqrt((maxByteCount / EXPECTED_BYTES_PER_PIXEL) * EXPECTED_ASPECT_RATIO);
  return Math.min(MAX_PHOTO_EDGE, Math.max(MIN_PHOTO_EDGE, Math.floor(edge)));
}

function listPhotoImages(inspection: Inspection): PrintImage[] {
  const photos = listPrintedPhotos(inspection);
  const maxByteCount = PHOTO_BYTE_BUDGET / photos.length;
  const options: ResizeOptions = {
    maxEdge: computePhotoEdge(maxByteCount),
    quality: PHOTO_QUALITY,
    format: 'jpeg',
  };
  return photos.map((photo) => ({ path: photo.filePath, options, maxByteCount }));
}

function listOptionalImage(path: string | null | undefined, options: ResizeOptions): PrintImage[] {
  return path ? [{ path, options, maxByteCount: Infinity }] : [];
}

/** Every image that the report prints, with the size of its embedded copy. */
export function listPrintImages(inspection: Inspection, profile: Profile): PrintImage[] {
  return [
    ...listPhotoImages(inspection),
    ...listOptionalImage(
      findPrintedSignature(inspection, 'inspector')?.filePath,
      PRINTED_SIGNATURE_OPTIONS,
    ),
    ...listOptionalImage(
      findPrintedSignature(inspection, 'client')?.filePath,
      PRINTED_SIGNATURE_OPTIONS,
    ),
    ...listOptionalImage(profile.logoPath, PRINTED_LOGO_OPTIONS),
  ];
}

/**
 * Resolves with a data URI. JPEG size varies with the subject and the platform's encoder, so a
 * copy above `maxByteCount` is encoded again at a smaller size.
 */
export async function encodePrintImage(
  images: ImageProcessor,
  uri: string,
  { options, maxByteCount }: Omit<PrintImage, 'path'>,
): Promise<string> {
  const base64 = await images.encodeImage(uri, options);
  const byteCount = base64.length * 0.75;
  if (byteCount <= maxByteCount || options.maxEdge <= MIN_PHOTO_EDGE) {
    return `data:image/${options.format};base64,${base64}`;
  }
  const scale = 0.95 * Math.sqrt(maxByteCount / byteCount);
  const maxEdge = Math.max(MIN_PHOTO_EDGE, Math.floor(options.maxEdge * scale));
  return encodePrintImage(images, uri, { options: { ...options, maxEdge }, maxByteCount });
}
