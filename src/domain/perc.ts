import {
  checkNumberRange,
  isNegativeInput,
  parseNumberInput,
  type NumberRules,
  type ParsedNumber,
} from './numberInput';
import { containsFraction, formatTapeFraction, parseTapeFraction } from './tapeFraction';

interface PercMeasurement {
  minutes: number;
  inches: number;
}

const MINUTES_RULES: NumberRules = { maxDecimalPlaces: 2, max: 10_000 };
const INCHES_RULES: NumberRules = { maxDecimalPlaces: 2, max: 1_000 };

/** Hundredths and sixteenths are both whole numbers of ten-thousandths. */
const FIXED_POINT_SCALE = 10_000;

export function parseMinutesInput(text: string): ParsedNumber {
  return parseNumberInput(text, MINUTES_RULES);
}

export function parseInchesInput(text: string): ParsedNumber {
  if (!containsFraction(text) || isNegativeInput(text)) return parseNumberInput(text, INCHES_RULES);
  const parsed = parseTapeFraction(text);
  return parsed.error === undefined ? checkNumberRange(parsed.value, INCHES_RULES) : parsed;
}

export function parseMinutes(text: string): number | null {
  return parseMinutesInput(text).value ?? null;
}

export function parseInches(text: string): number | null {
  return parseInchesInput(text).value ?? null;
}

function convertToFixedPoint(value: number): bigint {
  return BigInt(Math.round(value * FIXED_POINT_SCALE));
}

/** Sums the rates as one exact fraction, because doubles misround ties such as 1.65 / 3. */
function computeRoundedMean(readings: readonly PercMeasurement[]): number {
  let numerator = 0n;
  let denominator = 1n;
  for (const reading of readings) {
    const inches = convertToFixedPoint(reading.inches);
    numerator = numerator * inches + convertToFixedPoint(reading.minutes) * denominator;
    denominator *= inches;
  }
  denominator *= BigInt(readings.length);

  const tenthsRoundedHalfUp = (20n * numerator + denominator) / (2n * denominator);
  return Number(tenthsRoundedHalfUp) / 10;
}

/** Minutes per inch of one reading, rounded half up to 1 decimal. */
export function computeReadingMpi(reading: PercMeasurement): number {
  return computeRoundedMean([reading]);
}

/** The mean of the unrounded rates, rounded half up to 1 decimal; `null` without readings. */
export function computeAverageMpi(readings: readonly PercMeasurement[]): number | null {
  return readings.length === 0 ? null : computeRoundedMean(readings);
}

export function computeSlowestMpi(readings: readonly PercMeasurement[]): number | null {
  return readings.length === 0 ? null : Math.max(...readings.map(computeReadingMpi));
}

export function formatMpi(mpi: number | null): string {
  return mpi === null ? '—' : mpi.toFixed(1);
}

/** A decimal when 2 places hold the value exactly (`27.5`), otherwise a fraction (`2 7/8`). */
export function formatInches(inches: number): string {
  return Number(inches.toFixed(2)) === inches ? String(inches) : formatTapeFraction(inches);
}
