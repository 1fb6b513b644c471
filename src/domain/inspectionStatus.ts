import { computeFindingsHash } from './findings';
import { computeHash } from './hash';
import type { Inspection } from './inspection';
import { editRecord } from './inspectionEdits';
import { createTimestamp } from './record';
import { findSignature } from './signatures';

export const INSPECTION_STATUSES = ['draft', 'completed', 'sent'] as const;
export type InspectionStatus = (typeof INSPECTION_STATUSES)[number];

export const INSPECTION_STATUS_LABELS: Record<InspectionStatus, string> = {
  draft: 'Draft',
  completed: 'Completed',
  sent: 'Sent',
};

/** Identifies a generated report and its recipient. Its input is part of the data format. */
export function computeReportHash(inspection: Inspection): string {
  return computeHash([
    computeFindingsHash(inspection),
    inspection.details.clientEmail,
    inspection.nextService.date,
    findSignature(inspection, 'inspector')?.filePath,
    findSignature(inspection, 'client')?.filePath,
  ]);
}

export function getInspectionStatus(inspection: Inspection): InspectionStatus {
  if (inspection.report.contentHash === null) return 'draft';
  const contentHash = computeReportHash(inspection);
  if (contentHash === inspection.delivery.contentHash) return 'sent';
  return contentHash === inspection.report.contentHash ? 'completed' : 'draft';
}

/** `contentHash` is that of the content that was printed, which a later edit may have outdated. */
export function markReportGenerated(inspection: Inspection, contentHash: string): Inspection {
  if (contentHash === inspection.report.contentHash) return inspection;
  return editRecord(inspection, 'report', { contentHash });
}

/** `contentHash` defaults to that of the latest generated report. */
export function markReportSent(
  inspection: Inspection,
  contentHash = inspection.report.contentHash,
): Inspection {
  return editRecord(inspection, 'delivery', { contentHash, sentAt: createTimestamp() });
}
