import { createSymbol, moveElement, normalizeLabel, snapToAxis } from '@/domain/sketch';

const LINE = { kind: 'line', start: [0.2, 0.5], end: [0.6, 0.5], label: '' };

test('a second symbol of one kind does not cover the first', () => {
  const tank = createSymbol('tank', []);
  expect(createSymbol('tank', [tank]).center).not.toEqual(tank.center);
});

test('a line moved past the edge keeps its length', () => {
  expect(moveElement(LINE, [0.9, 0])).toMatchObject({ start: [0.6, 0.5], end: [1, 0.5] });
});

test('a nearly horizontal line becomes horizontal', () => {
  expect(snapToAxis([0.2, 0.5], [0.8, 0.53])).toEqual([0.8, 0.5]);
});

test('a diagonal line keeps its end', () => {
  expect(snapToAxis([0.2, 0.5], [0.8, 0.7])).toEqual([0.8, 0.7]);
});

test.each([
  ['25', '25 ft'],
  [' 12,5 ', '12.5 ft'],
  ['12\' 6"', '12\' 6"'],
  ['Fence', 'Fence'],
])('a line labeled %j reads %j', (text, expected) => {
  expect(normalizeLabel(LINE, text)).toBe(expected);
});

test('a number on a symbol gets no unit', () => {
  expect(normalizeLabel(createSymbol('tank', []), '2')).toBe('2');
});
