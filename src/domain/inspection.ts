import { z } from 'zod';

import { codePackIdSchema, codePackVersionSchema } from './codePack';
import { annotationSchema, sketchElementSchema } from './drawing';
import { imagePathSchema } from './filePaths';
import {
  calendarDateSchema,
  identifierSchema,
  recordFields,
  timestampSchema,
  type SyncedRecord,
} from './record';
import { systemTypeSchema } from './systemType';

// Stored text has no length limit here. Forms enforce limits, so that a stored value always opens.

export const ANSWER_STATUSES = ['pass', 'concern', 'fail', 'na'] as const;
const itemStatusSchema = z.enum([...ANSWER_STATUSES, 'unanswered']);

const previousVisitSchema = z.object({
  date: calendarDateSchema,
  findings: z.array(
    z.object({ templateKey: z.string(), status: z.enum(['concern', 'fail']), note: z.string() }),
  ),
});

const detailsSchema = z.object({
  clientName: z.string(),
  clientEmail: z.string(),
  address: z.string(),
  date: calendarDateSchema,
  systemType: systemTypeSchema,
  /** The template of `systemType`, in order. It changes together with the type. */
  templateKeys: z.array(z.string()),
  codePackId: codePackIdSchema,
  codePackName: z.string(),
  codePackVersion: codePackVersionSchema,
  previousVisit: previousVisitSchema.nullable(),
  createdAt: timestampSchema,
  ...recordFields,
});

const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  /** `accuracyM` and `capturedAt` are null for typed coordinates. */
  accuracyM: z.number().nullable(),
  capturedAt: timestampSchema.nullable(),
});

const systemDetailsSchema = z.object({
  bedrooms: z.number().nullable(),
  occupants: z.number().nullable(),
  tankGallons: z.number().nullable(),
  tankMaterial: z.string(),
  yearInstalled: z.number().nullable(),
  lastPumped: z.string(),
  permitNumber: z.string(),
  weather: z.string(),
  liquidDepthInches: z.number().nullable(),
  sludgeInches: z.number().nullable(),
  scumInches: z.number().nullable(),
  ...recordFields,
});

const overrideSchema = z.object({ result: z.enum(['pass', 'fail']), reason: z.string() });

const itemSchema = z.object({
  id: z.string(),
  templateKey: z.string(),
  section: z.string(),
  label: z.string(),
  unit: z.string().nullable(),
  /** Set on an item that the inspector added, and null on a template item. */
  addedAt: timestampSchema.nullable(),
  status: itemStatusSchema,
  note: z.string(),
  value: z.number().nullable(),
  ...recordFields,
});

const photoSchema = z.object({
  id: identifierSchema,
  itemId: z.string(),
  filePath: imagePathSchema,
  width: z.number().positive(),
  height: z.number().positive(),
  takenAt: timestampSchema,
  caption: z.string(),
  annotations: z.array(annotationSchema),
  isInReport: z.boolean(),
  ...recordFields,
});

const percReadingSchema = z.object({
  id: identifierSchema,
  holeLabel: z.string(),
  minutes: z.number().positive(),
  inches: z.number().positive(),
  createdAt: timestampSchema,
  ...recordFields,
});

const signatureSchema = z.object({
  id: z.enum(['inspector', 'client']),
  filePath: imagePathSchema,
  signedAt: timestampSchema,
  findingsHash: z.string(),
  ...recordFields,
});

/** Each field is a record or a list of records, so edits to different fields never conflict. */
export const inspectionSchema = z.object({
  id: identifierSchema,
  deletedAt: z.null(),
  details: detailsSchema,
  gps: z.object({ position: positionSchema.nullable(), ...recordFields }),
  siteNotes: z.object({ text: z.string(), ...recordFields }),
  system: systemDetailsSchema,
  sketch: z.object({ elements: z.array(sketchElementSchema), ...recordFields }),
  perc: z.object({ isInReport: z.boolean(), ...recordFields }),
  verdict: z.object({ override: overrideSchema.nullable(), ...recordFields }),
  nextService: z.object({ date: calendarDateSchema.nullable(), ...recordFields }),
  /** The last report that was generated. */
  report: z.object({ contentHash: z.string().nullable(), ...recordFields }),
  /** The last report that was sent. */
  delivery: z.object({
    contentHash: z.string().nullable(),
    sentAt: timestampSchema.nullable(),
    ...recordFields,
  }),
  /** Its `updatedAt` is the time of the last restore from a backup, which undoes a deletion. */
  restoration: z.object(recordFields),
  items: z.array(itemSchema),
  photos: z.array(photoSchema),
  percReadings: z.array(percReadingSchema),
  signatures: z.array(signatureSchema),
});

/** What remains of a deleted inspection. It holds no client data. */
export const deletionMarkerSchema = z.object({ id: identifierSchema, deletedAt: timestampSchema });
export const storedInspectionSchema = z.union([inspectionSchema, deletionMarkerSchema]);

export type Inspection = z.infer<typeof inspectionSchema>;
export type DeletionMarker = z.infer<typeof deletionMarkerSchema>;
export type StoredInspection = Inspection | DeletionMarker;
export type InspectionDetails = z.infer<typeof detailsSchema>;
export type PreviousVisit = z.infer<typeof previousVisitSchema>;
export type Position = z.infer<typeof positionSchema>;
export type SystemDetails = z.infer<typeof systemDetailsSchema>;
export type ResultOverride = z.infer<typeof overrideSchema>;
export type ChecklistItem = z.infer<typeof itemSchema>;
export type ItemStatus = z.infer<typeof itemStatusSchema>;
export type AnswerStatus = (typeof ANSWER_STATUSES)[number];
export type Photo = z.infer<typeof photoSchema>;
export type PercReading = z.infer<typeof percReadingSchema>;
export type Signature = z.infer<typeof signatureSchema>;
export type Signer = Signature['id'];

export const SINGLE_RECORD_KEYS = [
  'details',
  'gps',
  'siteNotes',
  'system',
  'sketch',
  'perc',
  'verdict',
  'nextService',
  'report',
  'delivery',
  'restoration',
] as const;
export const RECORD_LIST_KEYS = ['items', 'photos', 'percReadings', 'signatures'] as const;
export type SingleRecordKey = (typeof SINGLE_RECORD_KEYS)[number];

export function listRecords(inspection: Inspection): SyncedRecord[] {
  return [
    ...SINGLE_RECORD_KEYS.map((key) => inspection[key]),
    ...RECORD_LIST_KEYS.flatMap((key): SyncedRecord[] => inspection[key]),
  ];
}
