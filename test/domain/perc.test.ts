import * as fc from 'fast-check';

import {
  computeAverageMpi,
  computeReadingMpi,
  computeSlowestMpi,
  formatInches,
  formatMpi,
  parseInches,
  parseInchesInput,
  parseMinutes,
  parseMinutesInput,
} from '@/domain/perc';
import { replaceFraction } from '@/domain/tapeFraction';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

describe('parsing', () => {
  test.each([
    ['5.5', 5.5],
    ['5,5', 5.5],
    [' 27.25 ', 27.25],
    ['.5', 0.5],
    ['5.', 5],
  ])('reads %j as %d', (text, expected) => {
    expect([parseMinutes(text), parseInches(text)]).toEqual([expected, expected]);
  });

  test.each([
    ['0', 'Enter more than zero.'],
    ['-3', 'This cannot be negative.'],
    ['1.234', 'Use at most 2 decimal places.'],
    ['1,000', 'Leave out the thousands separator.'],
    ['1e3', 'Use digits only, with no letters or symbols.'],
    ['five', 'Use digits only, with no letters or symbols.'],
    ['.', 'Use digits only, with no letters or symbols.'],
  ])('refuses %j and names the cause', (text, error) => {
    expect([parseMinutesInput(text), parseInchesInput(text)]).toEqual([{ error }, { error }]);
  });

  test.each([
    ['7/8', 0.875],
    ['2 7/8', 2.875],
    ['2-7/8', 2.875],
    ['2⅞', 2.875],
    ['½', 0.5],
    ['1 15/16', 1.9375],
  ])('reads %j inches as %d', (text, expected) => {
    expect(parseInches(text)).toBe(expected);
  });

  test.each([
    ['1/3', /halves, quarters/],
    ['⅓', /halves, quarters/],
    ['1/0', /halves, quarters/],
    ['27/8', /space between/],
    ['0/8', /more than zero/],
    ['-7/8', /negative/],
    ['2.5 1/2', /Write a fraction/],
  ])('refuses the fraction %j and names the cause', (text, expected) => {
    expect(parseInchesInput(text).error).toMatch(expected);
  });

  test('minutes take no fraction', () => {
    expect(parseMinutes('7/8')).toBeNull();
  });

  test.each([
    ['', '7/8'],
    ['2', '2 7/8'],
    ['12 1/2', '12 7/8'],
    ['11/16', '7/8'],
    ['2,5', '2 7/8'],
    ['0.5', '7/8'],
  ])('the 7/8 key turns %j into %j', (text, expected) => {
    expect(replaceFraction(text, '7/8')).toBe(expected);
  });
});

describe('rates', () => {
  const readings = [
    { minutes: 30, inches: 6 },
    { minutes: 27.5, inches: 5 },
  ];

  test('rounds a tied average up', () => {
    expect(computeAverageMpi(readings)).toBe(5.3);
  });

  test('rounds a tie that floating point misses', () => {
    expect(computeAverageMpi([{ minutes: 1.65, inches: 3 }])).toBe(0.6);
  });

  test('averages the rates before rounding them', () => {
    const minutes = [1.04, 1.04, 1.14];
    expect(computeAverageMpi(minutes.map((value) => ({ minutes: value, inches: 1 })))).toBe(1.1);
  });

  test('keeps a tape fraction exact', () => {
    expect(computeReadingMpi({ minutes: 30, inches: 7 / 8 })).toBe(34.3);
  });

  test('the slowest reading has the most minutes per inch', () => {
    expect(computeSlowestMpi(readings)).toBe(5.5);
  });

  test('no readings show as a dash', () => {
    expect(formatMpi(computeAverageMpi([]))).toBe('—');
  });

  test.each([
    [2.875, '2 7/8'],
    [0.0625, '1/16'],
    [27.5, '27.5'],
    [6, '6'],
  ])('formats %d inches as %j', (inches, expected) => {
    expect(formatInches(inches)).toBe(expected);
  });
});

describe('properties', () => {
  // Small numerators make ties frequent.
  const numeratorArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 1, max: 16_000 }),
  );
  const ratioReadingArbitrary = fc.record({
    minuteHundredths: numeratorArbitrary,
    inchNumerator: numeratorArbitrary,
    inchDenominator: fc.constantFrom(100, 16),
  });

  test('the average is within half a tenth of the exact mean, with ties rounded up', () => {
    fc.assert(
      fc.property(fc.array(ratioReadingArbitrary, { minLength: 1, maxLength: 8 }), (ratios) => {
        const average = computeAverageMpi(
          ratios.map((ratio) => ({
            minutes: ratio.minuteHundredths / 100,
            inches: ratio.inchNumerator / ratio.inchDenominator,
          })),
        );

        // The exact mean is rateSum / meanDenominator, built from the generated integers.
        const product = ratios.reduce((total, ratio) => total * BigInt(ratio.inchNumerator), 1n);
        const rateSum = ratios
          .map(
            (ratio) =>
              BigInt(ratio.minuteHundredths * ratio.inchDenominator) *
              (product / BigInt(ratio.inchNumerator)),
          )
          .reduce((total, rate) => total + rate);
        const meanDenominator = 100n * product * BigInt(ratios.length);
        const twentieths = 2n * BigInt(formatMpi(average).replace('.', ''));

        expect(20n * rateSum).toBeGreaterThanOrEqual((twentieths - 1n) * meanDenominator);
        expect(20n * rateSum).toBeLessThan((twentieths + 1n) * meanDenominator);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('formatted inches parse back to the same value', () => {
    fc.assert(
      fc.property(ratioReadingArbitrary, ({ inchNumerator, inchDenominator }) => {
        const inches = inchNumerator / inchDenominator;
        expect(parseInches(formatInches(inches))).toBe(inches);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
