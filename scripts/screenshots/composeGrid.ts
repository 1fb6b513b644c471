import sharp, { type Sharp } from 'sharp';

const BACKGROUND = '#cfd3dc';

interface GridOptions {
  cell: { width: number; height: number };
  columnCount: number;
  gap: number;
}

/** Lays out images of one size in rows, with `gap` pixels around each. */
export function composeGrid(images: Buffer[], { cell, columnCount, gap }: GridOptions): Sharp {
  const [pitchX, pitchY] = [cell.width + gap, cell.height + gap];
  const width = Math.min(columnCount, images.length) * pitchX + gap;
  const height = Math.ceil(images.length / columnCount) * pitchY + gap;
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND } }).composite(
    images.map((input, index) => ({
      input,
      left: gap + (index % columnCount) * pitchX,
      top: gap + Math.floor(index / columnCount) * pitchY,
    })),
  );
}

export function createSvg({ width, height }: GridOptions['cell'], content: string): Buffer {
  return Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`);
}
