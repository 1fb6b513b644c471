import { subDays } from 'date-fns/subDays';

import { isBackupOverdue } from '@/domain/backupReminder';

const getTimestamp = (ageDays) => subDays(Date.now(), ageDays).toISOString();

test.each([
  ['29-day-old work with no backup', { created: 29, updated: 29, backedUp: null }, false],
  ['31-day-old work with no backup', { created: 31, updated: 31, backedUp: null }, true],
  ['old work with no backup, edited today', { created: 31, updated: 0, backedUp: null }, true],
  ['an old backup with no work since', { created: 90, updated: 90, backedUp: 60 }, false],
  ['an old backup with an old edit since', { created: 90, updated: 31, backedUp: 60 }, true],
  ['old work and a backup in the future', { created: 31, updated: 31, backedUp: -9999 }, true],
  ['an old backup with only new work since', { created: 2, updated: 2, backedUp: 60 }, false],
])('%s', (_name, { created, updated, backedUp }, isOverdue) => {
  const summary = { createdAt: getTimestamp(created), updatedAt: getTimestamp(updated) };
  expect(isBackupOverdue([summary], backedUp && getTimestamp(backedUp))).toBe(isOverdue);
});
