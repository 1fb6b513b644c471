import type { SketchElement } from '@/domain/drawing';

import { measureText } from '../layout/measureText';
import { appendEllipsis } from '../layout/wrapText';
import {
  clampBox,
  getSymbolBox,
  measureOverlap,
  SCALE_NOTE_BOX,
  SKETCH_SIZE,
  SKETCH_WIDTH,
  type CenteredBox,
} from './sketchLayout';
import { toVector, type Size, type Vector } from './svg';

export const LABEL_STYLE = { fontSize: 13, weight: 600 } as const;

const LABEL_HEIGHT = 18;
const LABEL_PADDING = 4;
const LABEL_GAP = 3;
const MAX_TEXT_WIDTH = SKETCH_WIDTH - 30;
const LINE_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
const LINE_SAMPLE_SIZE = 10;

export interface SketchLabel {
  element: SketchElement;
  text: string;
  box: CenteredBox;
  isVertical: boolean;
}

function fitText(text: string): string {
  const isTooWide = measureText(text, LABEL_STYLE) > MAX_TEXT_WIDTH;
  return isTooWide ? appendEllipsis(text, LABEL_STYLE, MAX_TEXT_WIDTH) : text;
}

function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Below, above, right and left of `box`. */
function listAdjacentPositions(box: CenteredBox, size: Size): Vector[] {
  const offsetX = (box.width + size.width) / 2 + LABEL_GAP;
  const offsetY = (box.height + size.height) / 2 + LABEL_GAP;
  return [
    { x: box.x, y: box.y + offsetY },
    { x: box.x, y: box.y - offsetY },
    { x: box.x + offsetX, y: box.y },
    { x: box.x - offsetX, y: box.y },
  ];
}

/** In order of preference. */
function listCandidatePositions(element: SketchElement, size: Size): Vector[] {
  if (element.kind === 'line') {
    const start = toVector(element.start, SKETCH_SIZE);
    const end = toVector(element.end, SKETCH_SIZE);
    const middle = { ...interpolateVector(start, end, 0.5), width: 8, height: 8 };
    const positions = LINE_FRACTIONS.map((fraction) => interpolateVector(start, end, fraction));
    const isCoveredByLabel =
      Math.abs(end.x - start.x) < size.width + 24 && Math.abs(end.y - start.y) < size.height + 24;
    const adjacentPositions = listAdjacentPositions(middle, size);
    if (!isCoveredByLabel) return [...positions, ...adjacentPositions];

    const isSteep = Math.abs(end.y - start.y) > Math.abs(end.x - start.x);
    return isSteep ? adjacentPositions.slice(2) : adjacentPositions.slice(0, 2);
  }

  const box = getSymbolBox(element);
  if (element.symbol !== 'propertyLine') return listAdjacentPositions(box, size);

  const axis = box.height > box.width ? 'y' : 'x';
  const position = toVector(element.center, SKETCH_SIZE)[axis];
  return [0, -90, 90].map((offset) => ({ x: box.x, y: box.y, [axis]: position + offset }));
}

/** Boxes that cover an element. A line is covered by small boxes along it. */
function listCoveringBoxes(element: SketchElement): CenteredBox[] {
  if (element.kind === 'symbol') return [getSymbolBox(element)];

  const start = toVector(element.start, SKETCH_SIZE);
  const end = toVector(element.end, SKETCH_SIZE);
  const stepCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / LINE_SAMPLE_SIZE) || 1;
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...interpolateVector(start, end, index / stepCount),
    width: LINE_SAMPLE_SIZE / 2,
    height: LINE_SAMPLE_SIZE / 2,
  }));
}

function isVerticalPropertyLine(element: SketchElement): boolean {
  if (element.kind !== 'symbol' || element.symbol !== 'propertyLine') return false;
  const box = getSymbolBox(element);
  return box.height > box.width;
}

/** Gives each label the position inside the sketch where it covers the least. */
export function layoutLabels(elements: SketchElement[]): SketchLabel[] {
  const labels: SketchLabel[] = [];
  const coveringBoxes = elements.map(listCoveringBoxes);

  elements.forEach((element, index) => {
    if (element.label.trim() === '') return;

    const text = fitText(element.label);
    const length = measureText(text, LABEL_STYLE) + 2 * LABEL_PADDING;
    const isVertical = isVerticalPropertyLine(element);
    const size = isVertical
      ? { width: LABEL_HEIGHT, height: length }
      : { width: length, height: LABEL_HEIGHT };

    const isOnOwnElement = element.kind === 'line' || element.symbol === 'propertyLine';
    const obstacles = [
      SCALE_NOTE_BOX,
      ...labels.map((label) => label.box),
      ...coveringBoxes.filter((_, otherIndex) => !isOnOwnElement || otherIndex !== index).flat(),
    ];
    const { box } = listCandidatePositions(element, size)
      .map((position) => clampBox({ ...position, ...size }))
      .map((candidate) => ({
        box: candidate,
        overlap: obstacles.reduce((sum, obstacle) => sum + measureOverlap(candidate, obstacle), 0),
      }))
      .reduce((best, candidate) => (candidate.overlap < best.overlap ? candidate : best));

    labels.push({ element, text, box, isVertical });
  });
  return labels;
}
