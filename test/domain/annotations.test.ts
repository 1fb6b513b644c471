import {
  createAnnotation,
  describeMarkupLimit,
  MAX_ANNOTATIONS_PER_PHOTO,
  MAX_FREEHAND_POINTS,
} from '@/domain/annotations';
import { clampPoint } from '@/domain/drawingPoints';

const ARROW = { kind: 'arrow', start: [0.123, 0.456], end: [0.789, 0.987] };
const LONG_STROKE = Array.from({ length: 3000 }, (_, index) =>
  clampPoint([0.5 + Math.sin(index / 7) * 0.45, 0.5 + Math.cos(index / 11) * 0.45]),
);

test('a point is rounded and kept inside the surface', () => {
  expect(clampPoint([0.123456, 1.4])).toEqual([0.123, 1]);
});

test.each(['arrow', 'circle', 'freehand'])('a tap draws no %s', (kind) => {
  expect(
    createAnnotation(kind, [
      [0.5, 0.5],
      [0.51, 0.5],
    ]),
  ).toBeNull();
});

test('a circle encloses a loop that ends where it began', () => {
  const loop = [
    [0.5, 0.2],
    [0.7, 0.4],
    [0.5, 0.6],
    [0.3, 0.4],
    [0.5, 0.2],
  ];
  expect(createAnnotation('circle', loop)).toEqual({
    kind: 'circle',
    start: [0.3, 0.2],
    end: [0.7, 0.6],
  });
});

test('a freehand stroke keeps its corners and drops the points between them', () => {
  const stroke = [
    [0.1, 0.1],
    [0.3, 0.1],
    [0.5, 0.1],
    [0.5, 0.3],
    [0.5, 0.5],
  ];
  expect(createAnnotation('freehand', stroke).points).toEqual([
    [0.1, 0.1],
    [0.5, 0.1],
    [0.5, 0.5],
  ]);
});

test('a long stroke is simplified to the point limit', () => {
  const pointCount = createAnnotation('freehand', LONG_STROKE).points.length;
  expect(pointCount).toBeLessThanOrEqual(MAX_FREEHAND_POINTS);
});

test('a photo with the most marks takes no more', () => {
  const photo = { annotations: Array(MAX_ANNOTATIONS_PER_PHOTO).fill(ARROW) };
  expect(describeMarkupLimit(photo, [photo])).toContain('up to 30 marks');
});

test.each([
  ['arrows', ARROW],
  ['freehand strokes', { kind: 'freehand', points: LONG_STROKE.slice(0, MAX_FREEHAND_POINTS) }],
])('an inspection filled with %s holds under 200 KB of markup', (_, annotation) => {
  const photos = [];
  while (describeMarkupLimit({ annotations: [] }, photos) === null) {
    photos.push({ annotations: [annotation] });
  }
  const annotations = photos.flatMap((photo) => photo.annotations);
  expect(JSON.stringify(annotations).length).toBeLessThan(200_000);
});
