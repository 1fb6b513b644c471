import type { Point, SketchElement } from '@/domain/drawing';
import { clampPoint, measureDistance, measureSegmentDistance } from '@/domain/drawingPoints';
import type { LineElement } from '@/domain/sketch';
import { layoutLabels } from '@/report/graphics/sketchLabels';
import { getSymbolBox, SKETCH_SIZE, type CenteredBox } from '@/report/graphics/sketchLayout';
import { toVector } from '@/report/graphics/svg';

/** In sketch units, about points on a phone. It makes the thinnest line a 48 pt target. */
const HIT_RADIUS = 26;

/** Added to the distance of a line, so a touch inside a symbol that it crosses takes the symbol. */
const LINE_DISTANCE_PENALTY = 4;

function toSketchUnits(point: Point): Point {
  const { x, y } = toVector(point, SKETCH_SIZE);
  return [x, y];
}

function measureBoxDistance([x, y]: Point, box: CenteredBox): number {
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
  const labels = layoutLabels(elements);
  const distances = elements.map((element) => {
    const label = labels.find((candidate) => candidate.element === element);
    const labelDistance = label ? measureBoxDistance(position, label.box) : Infinity;
    return Math.min(labelDistance, measureElementDistance(position, element));
  });

  const minDistance = Math.min(...distances);
  return minDistance <= HIT_RADIUS ? distances.lastIndexOf(minDistance) : null;
}

export function findLineHandle(line: LineElement, point: Point): 'start' | 'end' | null {
  const measureHandleDistance = (handle: 'start' | 'end') =>
    measureDistance(toSketchUnits(point), toSketchUnits(line[handle]));
  const handle = measureHandleDistance('start') < measureHandleDistance('end') ? 'start' : 'end';
  return measureHandleDistance(handle) <= HIT_RADIUS ? handle : null;
}

/** Moves a line's `tip` from inside a symbol to where the line from `tail` enters that symbol. */
export function trimToSymbolEdge(elements: SketchElement[], tail: Point, tip: Point): Point {
  const [from, to] = [toSketchUnits(tail), toSketchUnits(tip)];
  const box = elements
    .filter((element) => element.kind === 'symbol')
    .filter((element) => element.symbol !== 'propertyLine')
    .map(getSymbolBox)
    .find((candidate) => measureBoxDistance(to, candidate) === 0);
  if (!box || measureBoxDistance(from, box) === 0) return tip;

  const getEntryFraction = (axis: 0 | 1, center: number, extent: number) => {
    const gap = Math.abs(from[axis] - center) - extent / 2;
    return gap > 0 ? gap / Math.abs(to[axis] - from[axis]) : 0;
  };
  const fraction = Math.max(
    getEntryFraction(0, box.x, box.width),
    getEntryFraction(1, box.y, box.height),
  );
  return clampPoint([
    tail[0] + (tip[0] - tail[0]) * fraction,
    tail[1] + (tip[1] - tail[1]) * fraction,
  ]);
}
