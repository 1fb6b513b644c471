import {
  formatPosition,
  parseCoordinateInput,
  parseCoordinatePair,
  parseLatitude,
  parseLongitude,
} from '@/domain/coordinates';

test.each([
  ['-98.0867', -98.0867],
  [' −98,0867 ', -98.0867],
  ['98.0867° w', -98.0867],
  ['180', 180],
  ['0', 0],
  ['-0', 0],
])('reads the longitude %j as %d', (text, expected) => {
  expect(parseLongitude(text)).toBe(expected);
});

test('a latitude has a smaller range than a longitude', () => {
  expect([parseLatitude('95'), parseLongitude('95')]).toEqual([null, 95]);
});

test.each([
  ['', 'Enter the latitude.'],
  ['-90.000001', 'Latitude must be between -90 and 90.'],
  ['1e1', 'Use decimal degrees, such as 30.1902.'],
  ['30° 61′ 24″', 'Use decimal degrees, such as 30.1902.'],
  ['30 W', 'Latitude is N or S, not W.'],
  ['-30 S', 'Use a sign or S, not both.'],
])('refuses the latitude %j and names the cause', (text, error) => {
  expect(parseCoordinateInput(text, 'latitude')).toEqual({ error });
});

test.each([
  '30.1902, -98.0867',
  '30.1902,-98.0867',
  '30.1902 -98.0867',
  '30,1902, -98,0867',
  '30,1902; -98,0867',
  '(30.1902, -98.0867)',
  '30.1902° N, 98.0867° W',
])('reads the pasted pair %j', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ latitude: 30.1902, longitude: -98.0867 });
});

test.each([
  `30°11'24.0"N 98°05'12.0"W`,
  '30°11′24″ N  98°5′12″ W',
  '30° 11’ 24” n, 98° 5’ 12” w',
  "30°11.4'N 98°5.2'W",
])('reads the pair %j in degrees, minutes and seconds', (text) => {
  expect(formatPosition({ ...parseCoordinatePair(text), accuracyM: null })).toBe(
    '30.190000, -98.086667',
  );
});

test.each(['30,19', '30.1902', '95.1, -98.0867', '30.1, -98.1, 12'])('%j is not a pair', (text) => {
  expect(parseCoordinatePair(text)).toBeNull();
});

test('prints a fix to 6 decimals with its accuracy', () => {
  expect(formatPosition({ latitude: 30.1902, longitude: -98.0867, accuracyM: 4.2 })).toBe(
    '30.190200, -98.086700 (±4 m)',
  );
});

test('prints typed coordinates without an accuracy or a negative zero', () => {
  expect(formatPosition({ latitude: 0, longitude: -1e-9, accuracyM: null })).toBe(
    '0.000000, 0.000000',
  );
});
