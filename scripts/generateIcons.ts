import path from 'node:path';
import sharp from 'sharp';

import { BRAND_MARK } from '../src/constants/brandMark';
import { brandColors } from '../src/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const IMAGE_SIZE_PX = 1024;

interface IconDefinition {
  fileName: string;
  /** At 1 the ring spans 67% of the image. */
  markScale: number;
  ringColor?: string;
  backgroundColor?: string;
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', markScale: 1, backgroundColor: brandColors.navy },
  // A launcher shows the middle 72 dp of an adaptive icon's 108 dp.
  { fileName: 'adaptive-foreground.png', markScale: 72 / 108 },
  { fileName: 'adaptive-monochrome.png', markScale: 72 / 108, ringColor: brandColors.white },
  { fileName: 'splash.png', markScale: 1.2 },
];

function drawIcon({ markScale, ringColor = brandColors.orange }: IconDefinition): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="${BRAND_MARK.viewBox}">
    <g transform="scale(${markScale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <circle r="${BRAND_MARK.ringRadius}" stroke="${ringColor}" stroke-width="${BRAND_MARK.ringWidth}"/>
      <path d="${BRAND_MARK.checkPath}" stroke="${brandColors.white}" stroke-width="${BRAND_MARK.checkWidth}"/>
    </g>
  </svg>`;
}

async function writeIcon(icon: IconDefinition): Promise<void> {
  const image = sharp(Buffer.from(drawIcon(icon)));
  // The App Store rejects an icon that has an alpha channel.
  if (icon.backgroundColor) image.flatten({ background: icon.backgroundColor });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}

void Promise.all(ICONS.map(writeIcon));
