import { z } from 'zod';

import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';

import { createOptionalNumberField, formatNumber } from './numberInput';
import { hasSolidsAboveLiquid, type TankReadings } from './solids';
import type { SystemValues } from './systemSummary';

const EARLIEST_INSTALL_YEAR = 1850;
const MAX_DEPTH_INCHES = 240;

const shortTextField = z
  .string()
  .trim()
  .max(MAX_SHORT_TEXT_LENGTH, `Use at most ${MAX_SHORT_TEXT_LENGTH} characters.`);
const layerField = createOptionalNumberField({
  maxDecimalPlaces: 2,
  min: 0,
  max: MAX_DEPTH_INCHES,
});

const readingFields = {
  liquidDepthInches: createOptionalNumberField({ maxDecimalPlaces: 2, max: MAX_DEPTH_INCHES }),
  sludgeInches: layerField,
  scumInches: layerField,
};

function checkSolidsFit(readings: TankReadings, context: z.RefinementCtx): void {
  if (!hasSolidsAboveLiquid(readings)) return;

  const { liquidDepthInches, sludgeInches, scumInches } = readings;
  const solidsInches = (sludgeInches ?? 0) + (scumInches ?? 0);
  context.addIssue({
    code: 'custom',
    path: [(sludgeInches ?? 0) >= (scumInches ?? 0) ? 'sludgeInches' : 'scumInches'],
    message:
      `Sludge and scum total ${formatNumber(solidsInches)} in, which is deeper than the ` +
      `${formatNumber(liquidDepthInches ?? 0)} in of liquid. Check the readings.`,
  });
}

export const tankReadingsSchema = z.object(readingFields).superRefine(checkSolidsFit);

export function createSystemFormSchema(currentYear: number) {
  return z
    .object({
      bedrooms: createOptionalNumberField({ maxDecimalPlaces: 0, min: 1, max: 50 }),
      occupants: createOptionalNumberField({ maxDecimalPlaces: 0, min: 0, max: 100 }),
      tankGallons: createOptionalNumberField({
        maxDecimalPlaces: 1,
        min: 100,
        max: 50_000,
        allowsThousands: true,
      }),
      tankMaterial: shortTextField,
      yearInstalled: createOptionalNumberField({
        maxDecimalPlaces: 0,
        min: EARLIEST_INSTALL_YEAR,
        max: currentYear,
      }),
      lastPumped: shortTextField,
      permitNumber: shortTextField,
      weather: shortTextField,
      ...readingFields,
    })
    .superRefine(checkSolidsFit);
}

export type SystemFormValues = z.input<ReturnType<typeof createSystemFormSchema>>;

export function convertToSystemFormValues(system: SystemValues): SystemFormValues {
  const toText = (value: number | null) => String(value ?? '');
  return {
    bedrooms: toText(system.bedrooms),
    occupants: toText(system.occupants),
    tankGallons: toText(system.tankGallons),
    tankMaterial: system.tankMaterial,
    yearInstalled: toText(system.yearInstalled),
    lastPumped: system.lastPumped,
    permitNumber: system.permitNumber,
    weather: system.weather,
    liquidDepthInches: toText(system.liquidDepthInches),
    sludgeInches: toText(system.sludgeInches),
    scumInches: toText(system.scumInches),
  };
}
