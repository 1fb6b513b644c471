import type { Annotation, Point } from './drawing';
import { findDragEnds, isDrag, simplifyPath } from './drawingPoints';
import type { Photo } from './inspection';

export type AnnotationKind = Annotation['kind'];

export const MAX_ANNOTATIONS_PER_PHOTO = 30;
export const MAX_FREEHAND_POINTS = 120;

/** About 14 bytes a point, so all markup takes under 200 KB of Android's 2 MB value limit. */
const MAX_POINTS_PER_INSPECTION = 12_000;

const INITIAL_TOLERANCE = 0.002;

function simplifyToPointLimit(points: Point[], tolerance = INITIAL_TOLERANCE): Point[] {
  const simplifiedPoints = simplifyPath(points, tolerance);
  if (simplifiedPoints.length <= MAX_FREEHAND_POINTS) return simplifiedPoints;
  return simplifyToPointLimit(simplifiedPoints, tolerance * 1.5);
}

/** Returns `null` when `stroke` is too short to be deliberate. */
export function createAnnotation(kind: AnnotationKind, stroke: Point[]): Annotation | null {
  const ends = findDragEnds(stroke);
  if (!ends) return null;

  if (kind === 'freehand') return { kind, points: simplifyToPointLimit(stroke) };
  if (kind === 'arrow') return isDrag(ends.start, ends.end) ? { kind, ...ends } : null;

  // The stroke's bounds serve both a diagonal drag and a loop drawn around the subject.
  const xValues = stroke.map(([x]) => x);
  const yValues = stroke.map(([, y]) => y);
  return {
    kind,
    start: [Math.min(...xValues), Math.min(...yValues)],
    end: [Math.max(...xValues), Math.max(...yValues)],
  };
}

function countPoints(annotation: Annotation): number {
  // An arrow or a circle with its keys takes as many bytes as four freehand points.
  return annotation.kind === 'freehand' ? annotation.points.length + 2 : 4;
}

/** Returns the user's reason why `photo` takes no more markup, or `null` when it does. */
export function describeMarkupLimit(photo: Photo, inspectionPhotos: Photo[]): string | null {
  if (photo.annotations.length >= MAX_ANNOTATIONS_PER_PHOTO) {
    return `A photo holds up to ${MAX_ANNOTATIONS_PER_PHOTO} marks. Undo one to draw another.`;
  }

  const pointCount = inspectionPhotos
    .flatMap(({ annotations }) => annotations)
    .reduce((sum, annotation) => sum + countPoints(annotation), 0);
  return pointCount >= MAX_POINTS_PER_INSPECTION
    ? 'This inspection has no room for more markup. Clear some from this or another photo.'
    : null;
}
