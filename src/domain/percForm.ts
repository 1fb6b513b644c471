import { z } from 'zod';

import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';

import { createTextField } from './forms';
import type { PercReading } from './inspection';
import { createParsedField } from './numberInput';
import { formatInches, parseInchesInput, parseMinutesInput } from './perc';

export const percFormSchema = z.object({
  holeLabel: createTextField(MAX_SHORT_TEXT_LENGTH).min(1, 'Name the hole, such as Hole A.'),
  minutes: createParsedField(parseMinutesInput),
  inches: createParsedField(parseInchesInput),
});

export type PercFormValues = z.input<typeof percFormSchema>;

const HOLE_LABELS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `Hole ${letter}`);

/** Blank values, with the first hole label that `readings` does not use. */
export function createPercFormValues(readings: PercReading[]): PercFormValues {
  const usedLabels = new Set(readings.map(({ holeLabel }) => holeLabel));
  const holeLabel = HOLE_LABELS.find((label) => !usedLabels.has(label)) ?? '';
  return { holeLabel, minutes: '', inches: '' };
}

export function convertToPercFormValues(reading: PercReading): PercFormValues {
  const { holeLabel, minutes, inches } = reading;
  return { holeLabel, minutes: String(minutes), inches: formatInches(inches) };
}
