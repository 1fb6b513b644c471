import { markup, type Markup } from '../markup';

/** Markup with a known height. Heights are whole CSS pixels, because WebKit rounds line boxes. */
export interface Box {
  height: number;
  content: Markup;
}

export interface Column {
  box: Box;
  width: number;
}

interface FrameOptions {
  top?: number;
  bottom?: number;
  sides?: number;
  className?: string;
}

export const EMPTY_BOX: Box = { height: 0, content: markup`` };

export function sumHeights(boxes: readonly { height: number }[]): number {
  return boxes.reduce((sum, box) => sum + box.height, 0);
}

/** Wraps `box` in padding. `className` may add a background or an inset rule, but no size. */
export function frameBox(
  box: Box,
  { top = 0, bottom = 0, sides = 0, className = '' }: FrameOptions,
): Box {
  const padding = `${top}px ${sides}px ${bottom}px`;
  return {
    height: top + box.height + bottom,
    content: markup`<div class="${className}" style="padding:${padding}">${box.content}</div>`,
  };
}

/** Empty boxes take no gap. */
export function stackBoxes(boxes: Box[], gap = 0): Box {
  const visibleBoxes = boxes.filter((box) => box.height > 0);
  if (visibleBoxes.length === 0) return EMPTY_BOX;
  const contents = visibleBoxes.map((box) => box.content);
  return {
    height: sumHeights(visibleBoxes) + gap * (visibleBoxes.length - 1),
    content: markup`<div class="stack" style="grid-gap:${gap}px">${contents}</div>`,
  };
}

export function arrangeColumns(
  columns: Column[],
  { gap = 0, align = 'start' }: { gap?: number; align?: 'start' | 'center' } = {},
): Box {
  const widths = columns.map((column) => `${column.width}px`).join(' ');
  const style = `grid-template-columns:${widths};grid-gap:${gap}px;align-items:${align}`;
  const cells = columns.map((column) => markup`<div>${column.box.content}</div>`);
  return {
    height: Math.max(0, ...columns.map((column) => column.box.height)),
    content: markup`<div class="columns" style="${style}">${cells}</div>`,
  };
}

export function computeColumnWidth(totalWidth: number, columnCount: number, gap: number): number {
  return (totalWidth - gap * (columnCount - 1)) / columnCount;
}

export function splitIntoChunks<T>(values: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_value, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
