import * as fc from 'fast-check';

import { measureText } from '@/report/layout/measureText';
import { appendEllipsis, wrapText } from '@/report/layout/wrapText';

const METRICS = { fontSize: 12, weight: 400 } as const;
const WIDTH = 150;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const anyText = fc.oneof(
  fc.lorem({ maxCount: 80 }),
  fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
);

describe('measureText', () => {
  test('measures a wide letter wider than a narrow one', () => {
    expect(measureText('W', METRICS)).toBeGreaterThan(3 * measureText('i', METRICS));
  });

  test.each(['池', 'س', '🚽'])(
    'allows at least an em for %s, which the font lacks',
    (character) => {
      expect(measureText(character, METRICS)).toBeGreaterThanOrEqual(METRICS.fontSize);
    },
  );

  test('gives a combining accent no width', () => {
    expect(measureText('x\u0301', METRICS)).toBe(measureText('x', METRICS));
  });
});

describe('wrapText', () => {
  test('breaks between words', () => {
    expect(wrapText('The outlet baffle has broken off.', METRICS, WIDTH)).toEqual([
      'The outlet baffle has',
      'broken off.',
    ]);
  });

  test('breaks between words that non-breaking spaces separate', () => {
    const text = 'The outlet baffle has broken off.'.replaceAll(' ', '\u00a0');

    expect(wrapText(text, METRICS, WIDTH)).toEqual(['The outlet baffle has', 'broken off.']);
  });

  test('breaks inside a word that is wider than a line', () => {
    expect(wrapText('W'.repeat(20), METRICS, WIDTH)).toEqual(['W'.repeat(12), 'W'.repeat(8)]);
  });

  test('keeps a joined emoji whole', () => {
    const lines = wrapText('👷🏽‍♀️'.repeat(10), METRICS, WIDTH);

    expect(lines.map((line) => line.replaceAll('👷🏽‍♀️', ''))).toEqual(lines.map(() => ''));
  });

  test('keeps typed line breaks of any platform', () => {
    expect(wrapText('a\r\nb\rc\nd', METRICS, WIDTH)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('reduces a run of empty lines to one', () => {
    expect(wrapText(`a${'\n '.repeat(500)}\nb`, METRICS, WIDTH)).toEqual(['a', '', 'b']);
  });

  test('replaces tabs and control characters with spaces', () => {
    expect(wrapText('a\tb\u0000c', METRICS, WIDTH)).toEqual(['a b c']);
  });

  test('returns no line for blank text', () => {
    expect(wrapText(' \n ', METRICS, WIDTH)).toEqual([]);
  });

  test('never returns a line wider than the limit', () => {
    fc.assert(
      fc.property(anyText, (text) =>
        wrapText(text, METRICS, WIDTH).every((line) => measureText(line, METRICS) <= WIDTH + 1e-6),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('loses nothing but white space', () => {
    const removeSpaces = (text: string) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(anyText, (text) => {
        const wrappedText = wrapText(text, METRICS, WIDTH).join('');
        expect(removeSpaces(wrappedText)).toBe(removeSpaces(text.normalize('NFC')));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('appendEllipsis', () => {
  test('shortens a full line to make room', () => {
    expect(appendEllipsis('W'.repeat(12), METRICS, WIDTH)).toBe(`${'W'.repeat(11)}…`);
  });
});
