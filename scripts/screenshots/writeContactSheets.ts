import sharp from 'sharp';

import { composeGrid, createSvg } from './composeGrid';

const MAX_SHEET_SIZE = { width: 2700, height: 2100 };
/** Tablet frames are reduced to this, so that several fit on a sheet. */
const MAX_FRAME_SIZE = 850;
const CAPTION_HEIGHT = 24;
const GAP = 10;

export interface Frame {
  name: string;
  image: Buffer;
}

async function addCaption({ name, image }: Frame) {
  const caption = createSvg(
    { width: 320, height: CAPTION_HEIGHT },
    `<text x="6" y="18" font-family="sans-serif" font-size="16" fill="white">${name}</text>`,
  );
  return sharp(image)
    .resize(MAX_FRAME_SIZE, MAX_FRAME_SIZE, { fit: 'inside', withoutEnlargement: true })
    .extend({ top: CAPTION_HEIGHT, background: 'black' })
    .composite([{ input: caption, left: 0, top: 0 }])
    .toBuffer({ resolveWithObject: true });
}

/** Writes `<pathPrefix>-1.jpg` and so on. All frames have one size. */
export async function writeContactSheets(frames: Frame[], pathPrefix: string): Promise<void> {
  const tiles = await Promise.all(frames.map(addCaption));
  const cell = tiles[0]?.info;
  if (!cell) return;
  const columnCount = Math.floor(MAX_SHEET_SIZE.width / (cell.width + GAP));
  const tilesPerSheet = columnCount * Math.floor(MAX_SHEET_SIZE.height / (cell.height + GAP));
  for (let index = 0; index * tilesPerSheet < tiles.length; index++) {
    const sheetTiles = tiles.slice(index * tilesPerSheet, (index + 1) * tilesPerSheet);
    const images = sheetTiles.map(({ data }) => data);
    await composeGrid(images, { cell, columnCount, gap: GAP })
      .jpeg({ quality: 88 })
      .toFile(`${pathPrefix}-${index + 1}.jpg`);
  }
}
