import { findNearestPack, listLatestPacks } from '@/domain/codePackVersions';

const packs = ['2027.9', '2027.10', '2027.2'].map((version) => ({ id: 'texas', version }));

test('2027.10 is later than 2027.9', () => {
  expect(listLatestPacks(packs)).toEqual([{ id: 'texas', version: '2027.10' }]);
});

test.each([
  ['2027.9', '2027.9'],
  ['2027.8', '2027.2'],
  ['2028.1', '2027.10'],
  ['2027.1', '2027.2'],
])('recorded version %s is displayed with %s', (recordedVersion, expectedVersion) => {
  expect(findNearestPack(packs, 'texas', recordedVersion).version).toBe(expectedVersion);
});

test('another jurisdiction’s pack is never substituted', () => {
  expect(findNearestPack(packs, 'massachusetts', '2027.9')).toBeUndefined();
});
