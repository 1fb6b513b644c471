import { createCustomTemplateKey, getItemId } from './checklistEdits';
import type { ChecklistItem, Inspection, StoredInspection } from './inspection';
import { getLatestTimestamp } from './inspectionEdits';
import { createTimestamp } from './record';

const REVIVAL_TEMPLATE_KEY = createCustomTemplateKey('revival');

/** How far the clock of a device that deleted the inspection may be ahead of this device's. */
const MAX_CLOCK_SKEW_MS = 2 * 60 * 60 * 1000;

/**
 * Makes a restored inspection later than any deletion marker, whether that is `localCopy` or has
 * not been pulled yet. A new timestamp on a record with content would let the backup's stale
 * content replace a newer edit. So the timestamp goes on an empty, deleted custom item, which
 * merges and syncs like any record and is never shown, counted or printed.
 */
export function reviveInspection(
  inspection: Inspection,
  localCopy: StoredInspection | null,
): Inspection {
  const timestamp = createTimestamp(
    [
      new Date(Date.now() + MAX_CLOCK_SKEW_MS).toISOString(),
      getLatestTimestamp(inspection),
      getLatestTimestamp(localCopy ?? inspection),
    ]
      .sort()
      .at(-1),
  );
  const revivalItem: ChecklistItem = {
    id: getItemId(inspection.id, REVIVAL_TEMPLATE_KEY),
    templateKey: REVIVAL_TEMPLATE_KEY,
    section: '',
    label: '',
    unit: null,
    addedAt: inspection.details.createdAt,
    status: 'unanswered',
    note: '',
    value: null,
    updatedAt: timestamp,
    deletedAt: timestamp,
  };
  const otherItems = inspection.items.filter(({ id }) => id !== revivalItem.id);
  return { ...inspection, items: [revivalItem, ...otherItems] };
}
