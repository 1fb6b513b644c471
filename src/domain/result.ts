import { listApplicableItems } from './checklist';
import type { ChecklistItem, Inspection, ItemStatus } from './inspection';

export const OVERALL_RESULTS = ['pass', 'fail', 'incomplete'] as const;
export type OverallResult = (typeof OVERALL_RESULTS)[number];
export type StatusCounts = Record<ItemStatus, number>;

export const STATUS_LABELS: Record<ItemStatus | OverallResult, string> = {
  pass: 'Pass',
  concern: 'Concern',
  fail: 'Fail',
  na: 'N/A',
  unanswered: 'Not inspected',
  incomplete: 'Incomplete',
};

/** The item status whose colors and icon `status` takes. */
export function convertToItemStatus(status: ItemStatus | OverallResult): ItemStatus {
  return status === 'incomplete' ? 'unanswered' : status;
}

export function countStatuses(items: ChecklistItem[]): StatusCounts {
  const counts = { pass: 0, concern: 0, fail: 0, na: 0, unanswered: 0 };
  for (const item of items) counts[item.status] += 1;
  return counts;
}

export function countAnswered({ pass, concern, fail, na }: StatusCounts): number {
  return pass + concern + fail + na;
}

export function formatProgress(counts: StatusCounts): string {
  const answeredCount = countAnswered(counts);
  return `${answeredCount} of ${answeredCount + counts.unanswered} answered`;
}

/** The result that the items give, before any override. */
export function computeItemResult(inspection: Inspection): OverallResult {
  const counts = countStatuses(listApplicableItems(inspection));
  if (counts.fail > 0) return 'fail';
  return counts.unanswered > 0 ? 'incomplete' : 'pass';
}

export function computeOverallResult(inspection: Inspection): OverallResult {
  return inspection.verdict.override?.result ?? computeItemResult(inspection);
}
