import { z } from 'zod';

import { systemTypeSchema } from './systemType';

export const CODE_PACK_FORMAT_VERSION = 1;

export const codePackIdSchema = z.string().regex(/^[a-z][a-z0-9-]{0,39}$/);
export const codePackVersionSchema = z.string().regex(/^[1-9]\d{3}\.(0|[1-9]\d{0,3})$/);

const textSchema = z.string().min(1);
const positiveNumberSchema = z.number().positive();
const positiveIntegerSchema = z.int().positive();

const templateItemSchema = z.object({
  key: z.string().regex(/^[a-z][a-z0-9.-]{0,63}$/),
  section: textSchema,
  label: textSchema,
  unit: textSchema.optional(),
  suggestedNotes: z.array(z.object({ label: textSchema, text: textSchema })),
});

const setbackSchema = z.object({
  feature: textSchema,
  component: z.enum(['tank', 'field', 'spray']),
  distanceFt: positiveNumberSchema,
  note: textSchema.optional(),
});

/** Capacity is `baseGallons + gallonsPerGpd * flow`. Only the last band omits `maxFlowGpd`. */
const tankFlowBandSchema = z.object({
  maxFlowGpd: positiveNumberSchema.optional(),
  baseGallons: z.number().nonnegative(),
  gallonsPerGpd: z.number().nonnegative(),
});

const tableSourceSchema = z.object({
  source: textSchema,
  isVerified: z.boolean(),
  notes: z.array(textSchema).optional(),
});

export const codePackSchema = z.object({
  formatVersion: z.literal(CODE_PACK_FORMAT_VERSION),
  id: codePackIdSchema,
  name: textSchema,
  version: codePackVersionSchema,
  changeSummary: textSchema,
  notice: textSchema.optional(),
  systemTemplates: z.record(systemTypeSchema, z.array(templateItemSchema).min(1)),
  serviceIntervalMonths: z.partialRecord(systemTypeSchema, positiveIntegerSchema).optional(),
  setbacks: z.array(setbackSchema).min(1),
  tankTable: z
    .array(z.object({ bedrooms: positiveIntegerSchema, minGallons: positiveNumberSchema }))
    .min(1),
  baseFlowGpd: positiveNumberSchema.optional(),
  flowPerBedroomGpd: positiveNumberSchema,
  retentionDays: positiveNumberSchema,
  tankFlowBands: z.array(tankFlowBandSchema).min(1).optional(),
  catalogueSizes: z.array(positiveIntegerSchema).min(1),
  pumping: z
    .array(
      z.object({
        tankGallons: positiveIntegerSchema,
        occupants: positiveIntegerSchema,
        yearsInterval: positiveNumberSchema,
      }),
    )
    .min(1),
  sources: z.object({
    setbacks: tableSourceSchema,
    tankSizing: tableSourceSchema,
    catalogue: tableSourceSchema,
    pumping: tableSourceSchema,
  }),
});

export type CodePack = z.infer<typeof codePackSchema>;
export type TemplateItem = z.infer<typeof templateItemSchema>;
export type Setback = z.infer<typeof setbackSchema>;
export type TableSource = z.infer<typeof tableSourceSchema>;
