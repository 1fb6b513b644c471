import { listApplicableItems } from '@/domain/checklist';
import type { ChecklistItem, Inspection } from '@/domain/inspection';

import { arrangeColumns, frameBox, stackBoxes, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createText } from '../layout/text';
import { createBadge } from '../parts/badge';
import { createRow, createSection } from '../parts/section';

const BADGE_WIDTH = 104;
const PAGE_REFERENCE_WIDTH = 72;
const TEXT_WIDTH = CONTENT_WIDTH - BADGE_WIDTH - PAGE_REFERENCE_WIDTH;
/** The item's own row, on the page referred to, has the whole note. */
const MAX_NOTE_LINES = 3;

function createFindingRow(item: ChecklistItem, pageNumber: number): Box {
  const text = stackBoxes([
    createText(item.label, 'strong', TEXT_WIDTH),
    createText(item.note.replace(/\s+/g, ' '), 'body', TEXT_WIDTH, MAX_NOTE_LINES),
  ]);
  const reference = createText(`Page ${pageNumber}`, 'body', PAGE_REFERENCE_WIDTH, 1);
  const columns = [
    { box: createBadge(item.status), width: BADGE_WIDTH },
    { box: frameBox(text, { top: 2 }), width: TEXT_WIDTH },
    { box: frameBox(reference, { top: 2, className: 'align-right' }), width: PAGE_REFERENCE_WIDTH },
  ];
  return createRow(arrangeColumns(columns), 7);
}

/** Every Fail, then every Concern. Its heights do not depend on `itemPages`. */
export function createAttentionSection(
  inspection: Inspection,
  itemPages: ReadonlyMap<string, number>,
): Block[] {
  const items = listApplicableItems(inspection);
  const rows = [
    ...items.filter((item) => item.status === 'fail'),
    ...items.filter((item) => item.status === 'concern'),
  ].map((item) => createFindingRow(item, itemPages.get(item.id) ?? 0));
  const emptyText = createText('No item was marked Fail or Concern.', 'body', CONTENT_WIDTH);
  return createSection('What needs attention', rows.length > 0 ? rows : [emptyText]);
}
