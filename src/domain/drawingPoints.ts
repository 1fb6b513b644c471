import type { Point } from './drawing';

/** Three decimals are under 2 px on a 1600 px photo, and keep a stored point to 14 bytes. */
const COORDINATE_SCALE = 1000;

/** A shorter drag counts as a tap. */
const MIN_DRAG_DISTANCE = 0.03;

export function clampPoint(point: Point): Point {
  const clampCoordinate = (value: number) =>
    Math.round(Math.min(Math.max(value, 0), 1) * COORDINATE_SCALE) / COORDINATE_SCALE;
  return [clampCoordinate(point[0]), clampCoordinate(point[1])];
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

export function isDrag(start: Point, end: Point): boolean {
  return measureDistance(start, end) >= MIN_DRAG_DISTANCE;
}

/** The ends of a stroke, or `null` when it never left its start, as in a tap. */
export function findDragEnds(stroke: Point[]): { start: Point; end: Point } | null {
  const start = stroke[0];
  const end = stroke.at(-1);
  return start && end && stroke.some((point) => isDrag(start, point)) ? { start, end } : null;
}

export function measureSegmentDistance(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return measureDistance(point, start);

  const projection = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = Math.min(Math.max(projection / squaredLength, 0), 1);
  return measureDistance(point, [start[0] + fraction * deltaX, start[1] + fraction * deltaY]);
}

/** Ramer-Douglas-Peucker: keeps the ends, and no removed point is beyond `tolerance`. */
export function simplifyPath(points: Point[], tolerance: number): Point[] {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end || points.length < 3) return points;

  const distances = points.map((point) => measureSegmentDistance(point, start, end));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) return [start, end];

  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyPath(points.slice(0, splitIndex + 1), tolerance).slice(0, -1),
    ...simplifyPath(points.slice(splitIndex), tolerance),
  ];
}
