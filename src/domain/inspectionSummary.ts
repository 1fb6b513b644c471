import { z } from 'zod';

import { listApplicableItems } from './checklist';
import { computeHash } from './hash';
import { listRecords, type Inspection, type StoredInspection } from './inspection';
import { getLatestTimestamp } from './inspectionEdits';
import { getInspectionStatus, INSPECTION_STATUSES } from './inspectionStatus';
import { UNEDITED_RECORD } from './record';
import { computeOverallResult, countStatuses, OVERALL_RESULTS } from './result';
import { systemTypeSchema } from './systemType';
import { normalizeSearchText } from './text';

const summarySchema = z.object({
  id: z.string(),
  address: z.string(),
  clientName: z.string(),
  searchAddress: z.string(),
  searchClient: z.string(),
  systemType: systemTypeSchema,
  codePackName: z.string(),
  date: z.string(),
  nextServiceDate: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  status: z.enum(INSPECTION_STATUSES),
  result: z.enum(OVERALL_RESULTS),
  counts: z.object({
    pass: z.number(),
    concern: z.number(),
    fail: z.number(),
    na: z.number(),
    unanswered: z.number(),
  }),
});

export const indexEntrySchema = z.object({
  id: z.string(),
  /** Changes whenever any record of the inspection does. */
  revision: z.string(),
  /** Null for a deleted inspection. */
  summary: summarySchema.nullable(),
});

export type InspectionSummary = z.infer<typeof summarySchema>;
export type IndexEntry = z.infer<typeof indexEntrySchema>;

export function summarizeInspection(inspection: Inspection): InspectionSummary {
  const { address, clientName, systemType, codePackName, date, createdAt } = inspection.details;
  return {
    id: inspection.id,
    address,
    clientName,
    searchAddress: normalizeSearchText(address),
    searchClient: normalizeSearchText(clientName),
    systemType,
    codePackName,
    date,
    nextServiceDate: inspection.nextService.date,
    createdAt,
    // A restore is not work that the backup reminder should count.
    updatedAt: getLatestTimestamp({ ...inspection, restoration: UNEDITED_RECORD }),
    status: getInspectionStatus(inspection),
    result: computeOverallResult(inspection),
    counts: countStatuses(listApplicableItems(inspection)),
  };
}

export function computeRevision(inspection: StoredInspection): string {
  if (inspection.deletedAt !== null) return inspection.deletedAt;
  const timestamps = listRecords(inspection).map((record) => record.updatedAt);
  return computeHash(timestamps.sort());
}

export function createIndexEntry(inspection: StoredInspection): IndexEntry {
  return {
    id: inspection.id,
    revision: computeRevision(inspection),
    summary: inspection.deletedAt === null ? summarizeInspection(inspection) : null,
  };
}
