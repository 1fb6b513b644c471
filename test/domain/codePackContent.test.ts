import { readFileSync } from 'node:fs';

import { SYSTEM_TYPES } from '@/domain/systemType';

import { TEXAS_PACK } from '../../code-packs/jurisdictions/texas';
import { PACK_FILES } from '../../code-packs/packFiles';

describe.each(PACK_FILES)('$path', ({ path, pack }) => {
  const items = Object.values(pack.systemTemplates).flat();

  test('matches its source; run `npm run generate:packs` if not', () => {
    expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual(pack);
  });

  test.each(SYSTEM_TYPES)('has 25 to 45 items for a %s system', (systemType) => {
    expect(pack.systemTemplates[systemType].length).toBeGreaterThanOrEqual(25);
    expect(pack.systemTemplates[systemType].length).toBeLessThanOrEqual(45);
  });

  test('offers two to four notes for every item', () => {
    const invalidItems = items.filter(
      ({ suggestedNotes }) => suggestedNotes.length < 2 || suggestedNotes.length > 4,
    );
    expect(invalidItems).toEqual([]);
  });

  test('follows each finding with a recommendation sentence', () => {
    const notes = items.flatMap((item) => item.suggestedNotes);
    expect(notes.filter(({ text }) => !/^[A-Z].+\. [A-Z].+\.$/.test(text))).toEqual([]);
  });

  test('pairs each key with one label across all system types', () => {
    const pairCount = new Set(items.map(({ key, label }) => `${key} ${label}`)).size;
    expect(new Set(items.map(({ key }) => key)).size).toBe(pairCount);
    expect(new Set(items.map(({ label }) => label)).size).toBe(pairCount);
  });
});

test('Texas states its chlorine minimum on an item that takes a reading', () => {
  expect(TEXAS_PACK.systemTemplates.aerobic).toContainEqual(
    expect.objectContaining({
      key: 'spray.chlorine-residual',
      label: expect.stringContaining('0.1 mg/L'),
      unit: 'mg/L',
    }),
  );
});
