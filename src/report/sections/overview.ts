import { formatAddressLine, splitAddress } from '@/domain/address';
import { listApplicableItems } from '@/domain/checklist';
import { formatPosition } from '@/domain/coordinates';
import { formatLongDate } from '@/domain/dates';
import { ANSWER_STATUSES, type Inspection, type ItemStatus } from '@/domain/inspection';
import {
  computeItemResult,
  computeOverallResult,
  convertToItemStatus,
  countStatuses,
  STATUS_LABELS,
  type OverallResult,
} from '@/domain/result';
import { SYSTEM_TYPE_LABELS } from '@/domain/systemType';

import {
  arrangeColumns,
  computeColumnWidth,
  frameBox,
  splitIntoChunks,
  stackBoxes,
  type Box,
  type Column,
} from '../layout/box';
import { measureText } from '../layout/measureText';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createLines, createText, listLines } from '../layout/text';
import { TEXT_STYLES } from '../layout/textStyles';
import { createStatusIcon } from '../parts/badge';
import { createFactPanel } from '../parts/facts';
import { createPanel, PANEL_PADDING } from '../parts/section';
import type { ReportInput } from '../reportInput';

export const REPORT_TITLE = 'Septic system inspection report';
const RESULT_LABEL = 'Overall result';
const RESULT_ICON_SIZE = 28;
const RESULT_PADDING = 20;
const GAP = 14;
const TILE_GAP = 8;
const MAX_ADDRESS_LINES = 14;
const LINES_PER_OVERRIDE_PANEL = 24;

function createResultColumn(result: OverallResult): Column {
  const textWidth = Math.ceil(
    Math.max(
      measureText(RESULT_LABEL, TEXT_STYLES.panelLabel),
      measureText(STATUS_LABELS[result], TEXT_STYLES.result),
    ),
  );
  const text = stackBoxes([
    createLines([RESULT_LABEL], 'panelLabel'),
    createLines([STATUS_LABELS[result]], 'result'),
  ]);
  const row = arrangeColumns(
    [
      { box: createStatusIcon(result, RESULT_ICON_SIZE), width: RESULT_ICON_SIZE },
      { box: text, width: textWidth },
    ],
    { gap: GAP, align: 'center' },
  );
  const className = `panel solid-${convertToItemStatus(result)}`;
  return {
    box: frameBox(row, { top: 17, bottom: 15, sides: RESULT_PADDING, className }),
    width: RESULT_ICON_SIZE + GAP + textWidth + 2 * RESULT_PADDING,
  };
}

function createTitle(inspection: Inspection): Box {
  const resultColumn = createResultColumn(computeOverallResult(inspection));
  const width = CONTENT_WIDTH - resultColumn.width - GAP;
  const { street, locality } = splitAddress(inspection.details.address);
  const isLongStreet = listLines(street, 'title', width).length > 2;
  const address = stackBoxes(
    [
      createText(REPORT_TITLE, 'eyebrow', width),
      createText(street, isLongStreet ? 'longTitle' : 'title', width, MAX_ADDRESS_LINES),
      createText(formatAddressLine(locality), 'subtitle', width, MAX_ADDRESS_LINES),
    ],
    3,
  );
  return arrangeColumns([{ box: address, width }, resultColumn], { gap: GAP });
}

function createOverridePanels(inspection: Inspection): Box[] {
  const { override } = inspection.verdict;
  if (!override) return [];

  const width = CONTENT_WIDTH - 2 * PANEL_PADDING;
  const heading = createText(
    `The inspector set the result to ${STATUS_LABELS[override.result]}. ` +
      `The checklist items gave ${STATUS_LABELS[computeItemResult(inspection)]}.`,
    'strong',
    width,
  );
  const reasonLines = listLines(`Reason: ${override.reason}`, 'panelBody', width);
  return splitIntoChunks(reasonLines, LINES_PER_OVERRIDE_PANEL).map((lines) =>
    createPanel(stackBoxes([heading, createLines(lines, 'panelBody')], 2), 'highlight'),
  );
}

function createFacts({ inspection, profile }: ReportInput): Box {
  const { details, gps, nextService } = inspection;
  const facts = [
    { label: 'Client', value: details.clientName },
    { label: 'Inspected', value: formatLongDate(details.date) },
    { label: 'Inspector', value: profile.name },
    { label: 'System', value: SYSTEM_TYPE_LABELS[details.systemType] },
    { label: 'GPS position', value: gps.position ? formatPosition(gps.position) : 'Not recorded' },
    { label: 'Code pack', value: `${details.codePackName} ${details.codePackVersion}` },
  ];
  if (nextService.date) {
    facts.push({ label: 'Next service due', value: formatLongDate(nextService.date) });
  }
  return createFactPanel(facts, 3);
}

function createCountTiles(inspection: Inspection): Box {
  const counts = countStatuses(listApplicableItems(inspection));
  const statuses: readonly ItemStatus[] =
    counts.unanswered > 0 ? [...ANSWER_STATUSES, 'unanswered'] : ANSWER_STATUSES;
  const width = computeColumnWidth(CONTENT_WIDTH, statuses.length, TILE_GAP);
  const tiles = statuses.map((status) => {
    const text = stackBoxes([
      createLines([String(counts[status])], 'figure'),
      createLines([STATUS_LABELS[status]], 'strong'),
    ]);
    const className = `panel align-center tint-${status}`;
    return { box: frameBox(text, { top: 8, bottom: 8, className }), width };
  });
  return arrangeColumns(tiles, { gap: TILE_GAP });
}

export function createOverview(input: ReportInput): Block[] {
  const { inspection } = input;
  return [
    createTitle(inspection),
    ...createOverridePanels(inspection),
    createFacts(input),
    createCountTiles(inspection),
  ].map((box) => ({ ...box, spaceBefore: GAP }));
}
