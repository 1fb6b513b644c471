import type { SymbolElement } from '@/domain/sketch';

import { SYMBOL_DRAWINGS } from './sketchSymbols';
import { toVector, type Size, type Vector } from './svg';

export const SKETCH_WIDTH = 360;
export const SKETCH_HEIGHT = 400;
export const SKETCH_SIZE: Size = { width: SKETCH_WIDTH, height: SKETCH_HEIGHT };

const MARGIN = 5;

/** `x` and `y` are the center. */
export type CenteredBox = Vector & Size;

/** Reserved for the "Not to scale" note. */
export const SCALE_NOTE_BOX: CenteredBox = { x: 312, y: 389, width: 88, height: 18 };

export function clampBox(box: CenteredBox): CenteredBox {
  const clampCenter = (center: number, extent: number, limit: number) =>
    Math.min(Math.max(center, MARGIN + extent / 2), limit - MARGIN - extent / 2);
  return {
    ...box,
    x: clampCenter(box.x, box.width, SKETCH_WIDTH),
    y: clampCenter(box.y, box.height, SKETCH_HEIGHT),
  };
}

/** A property line spans the sketch, parallel to the edge that it is nearest to. */
export function getSymbolBox({ symbol, center }: SymbolElement): CenteredBox {
  const { width, height } = SYMBOL_DRAWINGS[symbol];
  const position = toVector(center, SKETCH_SIZE);
  if (symbol !== 'propertyLine') return clampBox({ ...position, width, height });

  const isVertical = Math.abs(center[0] - 0.5) > Math.abs(center[1] - 0.5);
  return clampBox(
    isVertical
      ? { ...position, width: height, height: SKETCH_HEIGHT - 2 * MARGIN }
      : { ...position, width: SKETCH_WIDTH - 2 * MARGIN, height },
  );
}

export function measureOverlap(first: CenteredBox, second: CenteredBox): number {
  const width = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  const height = (first.height + second.height) / 2 - Math.abs(first.y - second.y);
  return (
    Math.max(0, Math.min(width, first.width, second.width)) *
    Math.max(0, Math.min(height, first.height, second.height))
  );
}
