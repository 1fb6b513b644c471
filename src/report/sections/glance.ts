import { listSections, type ChecklistSection } from '@/domain/checklist';
import type { Inspection } from '@/domain/inspection';
import { countStatuses, type StatusCounts } from '@/domain/result';

import { arrangeColumns, frameBox, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createText } from '../layout/text';
import { markup } from '../markup';
import { BADGE_WIDTH, createBadge, type BadgeStatus } from '../parts/badge';
import { createRow, createSection } from '../parts/section';

const TITLE_WIDTH = 200;
const GAP = 12;
const BAR_WIDTH = CONTENT_WIDTH - TITLE_WIDTH - BADGE_WIDTH - 2 * GAP;
const BAR_HEIGHT = 6;
const BAR_ORDER = ['pass', 'concern', 'fail', 'na', 'unanswered'] as const;

function getSectionStatus(counts: StatusCounts): BadgeStatus {
  if (counts.fail > 0) return 'fail';
  if (counts.concern > 0) return 'concern';
  if (counts.unanswered > 0) return counts.pass + counts.na > 0 ? 'incomplete' : 'unanswered';
  return counts.pass > 0 ? 'pass' : 'na';
}

function createBar(counts: StatusCounts): Box {
  const segments = BAR_ORDER.filter((status) => counts[status] > 0).map(
    (status) => markup`<div class="solid-${status}" style="flex-grow:${counts[status]}"></div>`,
  );
  return {
    height: BAR_HEIGHT,
    content: markup`<div class="bar" style="height:${BAR_HEIGHT}px">${segments}</div>`,
  };
}

function createGlanceRow({ title, items }: ChecklistSection): Box {
  const counts = countStatuses(items);
  const badge = frameBox(createBadge(getSectionStatus(counts)), { className: 'align-right' });
  const columns = [
    { box: createText(title, 'strong', TITLE_WIDTH), width: TITLE_WIDTH },
    { box: createBar(counts), width: BAR_WIDTH },
    { box: badge, width: BADGE_WIDTH },
  ];
  return createRow(arrangeColumns(columns, { gap: GAP, align: 'center' }), 5);
}

/** One row for each section. The table is only useful whole, so its rows share a page. */
export function createGlanceSection(inspection: Inspection): Block[] {
  const rows = listSections(inspection).map((section, index, sections) => ({
    ...createGlanceRow(section),
    keepsWithNext: index < sections.length - 1,
  }));
  return createSection('At a glance', rows);
}
