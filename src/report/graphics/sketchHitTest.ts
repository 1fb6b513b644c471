import type { Point, SketchElement } from '@/domain/drawing';
import { measureSegmentDistance } from '@/domain/drawingPoints';

import { layOutLabels } from './sketchLabels';
import { getSymbolBox, SKETCH_SIZE, type Box } from './sketchLayout';
import { toVector } from './svg';

/** In sketch units, about points on a phone. It makes the thinnest line a 48 pt target. */
const HIT_RADIUS = 26;

/** Added to the distance of a line, so a touch inside a symbol that it crosses takes the symbol. */
const LINE_DISTANCE_PENALTY = 4;

function toSketchUnits(point: Point): Point {
  const { x, y } = toVector(point, SKETCH_SIZE);
  return [x, y];
}

function measureBoxDistance([x, y]: Point, box: Box): number {
  return Math.hypot(
    Math.max(0, Math.abs(x - box.x) - box.width / 2),
    Math.max(0, Math.abs(y - box.y) - box.height / 2),
  );
}

function measureElementDistance(position: Point, element: SketchElement): number {
  if (element.kind === 'symbol') return measureBoxDistance(position, getSymbolBox(element));
  const [start, end] = [toSketchUnits(element.start), toSketchUnits(element.end)];
  return measureSegmentDistance(position, start, end) + LINE_DISTANCE_PENALTY;
}

/** The index of the element or label nearest to `point`, the topmost in a tie, or `null`. */
export function findElementIndex(elements: SketchElement[], point: Point): number | null {
  const position = toSketchUnits(point);
  const labels = layOutLabels(elements);
  const distances = elements.map((element) => {
    const label = labels.find((candidate) => candidate.element === element);
    const labelDistance = label ? measureBoxDistance(position, label.box) : Infinity;
    return Math.min(labelDistance, measureElementDistance(position, element));
  });

  const minDistance = Math.min(...distances);
  return minDistance <= HIT_RADIUS ? distances.lastIndexOf(minDistance) : null;
}
