// A phone cannot render the SVG filters of the sample drawings, so the dev entry bundles bitmaps.
import path from 'node:path';

import sharp from 'sharp';

import { SAMPLE_LOGO_SVG, SAMPLE_SCENES, SAMPLE_SIGNATURE_SVGS } from '../dev/sample/sampleImages';

const getOutputPath = (fileName: string) => path.resolve('dev/seed/images', fileName);

async function writeSampleImages(): Promise<void> {
  for (const [index, { svg }] of SAMPLE_SCENES.entries()) {
    await sharp(Buffer.from(svg))
      .jpeg({ quality: 45, mozjpeg: true })
      .toFile(getOutputPath(`photo-${index + 1}.jpg`));
  }
  for (const [name, svg] of Object.entries({ logo: SAMPLE_LOGO_SVG, ...SAMPLE_SIGNATURE_SVGS })) {
    await sharp(Buffer.from(svg)).toFile(getOutputPath(`${name}.png`));
  }
}

void writeSampleImages();
