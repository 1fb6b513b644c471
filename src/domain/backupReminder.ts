import { isFuture } from 'date-fns/isFuture';
import { subDays } from 'date-fns/subDays';

import type { InspectionSummary } from './inspectionSummary';

const BACKUP_REMINDER_DAYS = 30;

/** True when an inspection was created or last changed 30 days ago, and no backup followed. */
export function isBackupOverdue(
  summaries: Pick<InspectionSummary, 'createdAt' | 'updatedAt'>[],
  lastBackupAt: string | null,
): boolean {
  const cutoff = subDays(Date.now(), BACKUP_REMINDER_DAYS).toISOString();
  // A time in the future comes from a wrong clock, and would silence the reminder until then.
  const backedUpUntil = lastBackupAt !== null && !isFuture(lastBackupAt) ? lastBackupAt : '';
  const isOverdue = (timestamp: string) => timestamp > backedUpUntil && timestamp <= cutoff;
  return summaries.some(({ createdAt, updatedAt }) => isOverdue(createdAt) || isOverdue(updatedAt));
}
