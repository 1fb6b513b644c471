import path from 'node:path';
import sharp from 'sharp';

import { brandColors } from '../src/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const IMAGE_SIZE_PX = 1024;

interface IconDefinition {
  fileName: string;
  /** At 1 the ring spans 67% of the image, as in `BrandMark`. */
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
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="-50 -50 100 100">
    <g transform="scale(${markScale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <circle r="29" stroke="${ringColor}" stroke-width="9"/>
      <path d="M-13 1l9 9 17-19" stroke="${brandColors.white}" stroke-width="8"/>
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
