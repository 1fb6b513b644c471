import type { Point, SketchElement, SketchSymbol } from './drawing';
import { clampPoint } from './drawingPoints';

export type SymbolElement = Extract<SketchElement, { kind: 'symbol' }>;
export type LineElement = Extract<SketchElement, { kind: 'line' }>;

export const MAX_SKETCH_ELEMENTS = 60;
export const MAX_SKETCH_LABEL_LENGTH = 24;

export const SKETCH_SYMBOL_NAMES: Record<SketchSymbol, string> = {
  house: 'House',
  tank: 'Tank',
  distributionBox: 'D-box',
  field: 'Drainfield',
  well: 'Well',
  propertyLine: 'Property line',
};

/** A typical lot, so that one tap on each symbol already gives a plausible sketch. */
const DEFAULT_CENTERS: Record<SketchSymbol, Point> = {
  house: [0.45, 0.17],
  tank: [0.45, 0.43],
  distributionBox: [0.45, 0.59],
  field: [0.5, 0.77],
  well: [0.82, 0.2],
  propertyLine: [0.06, 0.5],
};
const PROPERTY_LINE_CENTERS: Point[] = [
  DEFAULT_CENTERS.propertyLine,
  [0.94, 0.5],
  [0.5, 0.93],
  [0.5, 0.04],
];
const REPEATED_SYMBOL_OFFSET = 0.16;

/** A line whose slope against an axis is below this becomes parallel to that axis. */
const SNAP_SLOPE = 0.09;

function getDefaultCenter(symbol: SketchSymbol, existingCount: number): Point {
  const [x, y] = DEFAULT_CENTERS[symbol];
  if (symbol === 'propertyLine') return PROPERTY_LINE_CENTERS[existingCount] ?? [0.5, 0.5];
  return clampPoint([(x + existingCount * REPEATED_SYMBOL_OFFSET) % 1, y]);
}

export function createSymbol(symbol: SketchSymbol, elements: SketchElement[]): SketchElement {
  const existingCount = elements.filter(
    (element) => element.kind === 'symbol' && element.symbol === symbol,
  ).length;
  const center = getDefaultCenter(symbol, existingCount);
  return { kind: 'symbol', symbol, center, label: SKETCH_SYMBOL_NAMES[symbol] };
}

/** Returns `end`, moved onto the axis through `start` when the line is nearly parallel to it. */
export function snapToAxis(start: Point, end: Point): Point {
  const width = Math.abs(end[0] - start[0]);
  const height = Math.abs(end[1] - start[1]);
  const endX = width < height * SNAP_SLOPE ? start[0] : end[0];
  const endY = height < width * SNAP_SLOPE ? start[1] : end[1];
  return [endX, endY];
}

function limitOffset(offset: number, coordinates: number[]): number {
  return Math.min(Math.max(offset, -Math.min(...coordinates)), 1 - Math.max(...coordinates));
}

/** A line stops at the edge with its length and direction unchanged. */
export function moveElement(element: SketchElement, [offsetX, offsetY]: Point): SketchElement {
  if (element.kind === 'symbol') {
    const [x, y] = element.center;
    return { ...element, center: clampPoint([x + offsetX, y + offsetY]) };
  }

  const { start, end } = element;
  const limitedX = limitOffset(offsetX, [start[0], end[0]]);
  const limitedY = limitOffset(offsetY, [start[1], end[1]]);
  const movePoint = ([x, y]: Point) => clampPoint([x + limitedX, y + limitedY]);
  return { ...element, start: movePoint(start), end: movePoint(end) };
}

/** A bare number on a line is a distance in feet: `12,5` becomes `12.5 ft`. */
export function normalizeLabel(element: SketchElement, text: string): string {
  const label = text.trim().replace(/\s+/g, ' ');
  const isBareDistance = element.kind === 'line' && /^\d{1,4}([.,]\d{1,2})?$/.test(label);
  return isBareDistance ? `${label.replace(',', '.')} ft` : label;
}

export function describeElement(element: SketchElement): string {
  const name = element.kind === 'line' ? 'Line' : SKETCH_SYMBOL_NAMES[element.symbol];
  return element.label === '' || element.label === name ? name : `${name}: ${element.label}`;
}

export function describeSketch(elements: SketchElement[]): string {
  if (elements.length === 0) return 'The sketch is empty.';
  return `The sketch shows ${elements.map(describeElement).join(', ')}.`;
}
