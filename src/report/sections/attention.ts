import { listApplicableItems } from '@/domain/checklist';
import type { ChecklistItem, Inspection } from '@/domain/inspection';

import { arrangeColumns, frameBox, stackBoxes, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createText } from '../layout/text';
import { BADGE_WIDTH, createBadge } from '../parts/badge';
import { createRow, createSection } from '../parts/section';

const PAGE_REFERENCE_WIDTH = 60;
const GAP = 9;
const TEXT_WIDTH = CONTENT_WIDTH - BADGE_WIDTH - PAGE_REFERENCE_WIDTH - 2 * GAP;
/** The item's own row, on the page referred to, has the whole note. */
const MAX_NOTE_LINES = 3;
/** Page 1 holds this many findings with `MAX_NOTE_LINES` each. More get one line each. */
const MAX_DETAILED_FINDINGS = 6;

function createFindingRow(item: ChecklistItem, pageNumber: number, maxNoteLines: number): Box {
  const text = stackBoxes([
    createText(item.label, 'strong', TEXT_WIDTH),
    createText(item.note, 'body', TEXT_WIDTH, maxNoteLines),
  ]);
  const reference = createText(`Page ${pageNumber}`, 'body', PAGE_REFERENCE_WIDTH, 1);
  const columns = [
    { box: createBadge(item.status), width: BADGE_WIDTH },
    { box: frameBox(text, { top: 2 }), width: TEXT_WIDTH },
    { box: frameBox(reference, { top: 2, className: 'align-right' }), width: PAGE_REFERENCE_WIDTH },
  ];
  return createRow(arrangeColumns(columns, { gap: GAP }), 7);
}

/** Every Fail, then every Concern. Its heights do not depend on `itemPages`. */
export function createAttentionSection(
  inspection: Inspection,
  itemPages: ReadonlyMap<string, number>,
): Block[] {
  const items = listApplicableItems(inspection);
  const findings = [
    ...items.filter((item) => item.status === 'fail'),
    ...items.filter((item) => item.status === 'concern'),
  ];
  const maxNoteLines = findings.length > MAX_DETAILED_FINDINGS ? 1 : MAX_NOTE_LINES;
  const rows = findings.map((item) =>
    createFindingRow(item, itemPages.get(item.id) ?? 0, maxNoteLines),
  );
  const emptyText = createText('No item was marked Fail or Concern.', 'body', CONTENT_WIDTH);
  return createSection('What needs attention', rows.length > 0 ? rows : [emptyText]);
}
