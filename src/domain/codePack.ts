import { z } from 'zod';

import { findRuleViolations } from './codePackRules';
import { systemTypeSchema } from './systemType';

// Mirrors CodePack in server/openapi.yaml. Objects are strict, because a misspelled optional
// field such as tankFlowBands would otherwise be dropped and change a computed tank size.

export const CODE_PACK_FORMAT_VERSION = 1;

const MAX_NUMBER = 1_000_000;

export const codePackIdSchema = z.string().regex(/^[a-z][a-z0-9-]{0,39}$/);
export const codePackVersionSchema = z.string().regex(/^[1-9]\d{3}\.(0|[1-9]\d{0,3})$/);

const textSchema = z
  .string()
  .regex(/^[ \t\r\n]*[^ \t\r\n\0][^\0]*$/, 'must not be blank or contain a NUL character');
const shortTextSchema = textSchema.max(200);
const longTextSchema = textSchema.max(2000);
const nonNegativeNumberSchema = z.number().nonnegative().max(MAX_NUMBER);
const positiveNumberSchema = z.number().positive().max(MAX_NUMBER);
const positiveIntegerSchema = z.int().positive().max(MAX_NUMBER);

const templateItemSchema = z.strictObject({
  key: z.string().regex(/^[a-z][a-z0-9.-]{0,63}$/),
  section: shortTextSchema,
  label: shortTextSchema,
  unit: shortTextSchema.optional(),
  suggestedNotes: z.array(z.strictObject({ label: shortTextSchema, text: longTextSchema })).max(20),
});

const setbackSchema = z.strictObject({
  feature: shortTextSchema,
  component: z.enum(['tank', 'field', 'spray']),
  distanceFt: positiveNumberSchema,
  note: longTextSchema.optional(),
});

const tankTableRowSchema = z.strictObject({
  bedrooms: positiveIntegerSchema,
  minGallons: positiveNumberSchema,
});

/** Capacity is `baseGallons + gallonsPerGpd * flow`. Only the last band omits `maxFlowGpd`. */
const tankFlowBandSchema = z.strictObject({
  maxFlowGpd: positiveNumberSchema.optional(),
  baseGallons: nonNegativeNumberSchema,
  gallonsPerGpd: nonNegativeNumberSchema,
});

const pumpingRowSchema = z.strictObject({
  tankGallons: positiveIntegerSchema,
  occupants: positiveIntegerSchema,
  yearsInterval: positiveNumberSchema,
});

const tableSourceSchema = z.strictObject({
  source: longTextSchema,
  isVerified: z.boolean(),
  notes: z.array(longTextSchema).max(20).optional(),
});

const codePackFieldsSchema = z.strictObject({
  formatVersion: z.literal(CODE_PACK_FORMAT_VERSION),
  id: codePackIdSchema,
  name: shortTextSchema,
  version: codePackVersionSchema,
  changeSummary: longTextSchema,
  notice: longTextSchema.optional(),
  systemTemplates: z.record(systemTypeSchema, z.array(templateItemSchema).min(1).max(200)),
  serviceIntervalMonths: z.partialRecord(systemTypeSchema, positiveIntegerSchema).optional(),
  setbacks: z.array(setbackSchema).min(1).max(200),
  tankTable: z.array(tankTableRowSchema).min(1).max(50),
  baseFlowGpd: positiveNumberSchema.optional(),
  flowPerBedroomGpd: positiveNumberSchema,
  retentionDays: positiveNumberSchema,
  tankFlowBands: z.array(tankFlowBandSchema).min(1).max(50).optional(),
  catalogueSizes: z.array(positiveIntegerSchema).min(1).max(50),
  pumping: z.array(pumpingRowSchema).min(1).max(500),
  sources: z.strictObject({
    setbacks: tableSourceSchema,
    tankSizing: tableSourceSchema,
    catalogue: tableSourceSchema,
    pumping: tableSourceSchema,
  }),
});

export const codePackSchema = codePackFieldsSchema.superRefine(
  (pack, context) => {
    for (const violation of findRuleViolations(pack)) {
      context.addIssue({ code: 'custom', ...violation });
    }
  },
  // The duplicate checks are quadratic, so they run only on arrays that are within their bounds.
  { when: ({ issues }) => issues.length === 0 },
);

export type CodePack = z.infer<typeof codePackFieldsSchema>;
export type TemplateItem = z.infer<typeof templateItemSchema>;
export type Setback = z.infer<typeof setbackSchema>;
export type TankFlowBand = z.infer<typeof tankFlowBandSchema>;
export type TableSource = z.infer<typeof tableSourceSchema>;
