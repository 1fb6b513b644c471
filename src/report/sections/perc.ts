import type { Inspection } from '@/domain/inspection';
import { formatNumber } from '@/domain/numberInput';
import {
  computeAverageMpi,
  computeReadingMpi,
  computeSlowestMpi,
  formatInches,
  formatMpi,
} from '@/domain/perc';
import { listPrintedPercReadings } from '@/domain/percReadings';

import { arrangeColumns, computeColumnWidth, frameBox, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createText } from '../layout/text';
import type { TextStyleName } from '../layout/textStyles';
import { createFactPanel } from '../parts/facts';
import { BLOCK_GAP, createRow, createSection, PANEL_PADDING } from '../parts/section';

const COLUMN_TITLES = ['Hole', 'Time (minutes)', 'Drop (inches)', 'Minutes per inch'];
const GAP = 16;
const COLUMN_WIDTH = computeColumnWidth(CONTENT_WIDTH - 2 * PANEL_PADDING, 4, GAP);

function createTableRow(cells: string[], styleName: TextStyleName): Box {
  const columns = cells.map((cell, index) => ({
    box: frameBox(createText(cell, styleName, COLUMN_WIDTH), {
      className: index > 0 ? 'align-right' : '',
    }),
    width: COLUMN_WIDTH,
  }));
  return createRow(frameBox(arrangeColumns(columns, { gap: GAP }), { sides: PANEL_PADDING }), 6);
}

export function createPercSection(inspection: Inspection): Block[] {
  const readings = listPrintedPercReadings(inspection);
  if (readings.length === 0) return [];

  const summary = createFactPanel(
    [
      { label: 'Average', value: `${formatMpi(computeAverageMpi(readings))} minutes per inch` },
      { label: 'Slowest', value: `${formatMpi(computeSlowestMpi(readings))} minutes per inch` },
      { label: 'Readings', value: String(readings.length) },
    ],
    3,
  );
  const tableHeader = createTableRow(COLUMN_TITLES, 'label');
  const rows = readings.map((reading) => {
    const cells = [
      reading.holeLabel,
      formatNumber(reading.minutes),
      formatInches(reading.inches),
      formatMpi(computeReadingMpi(reading)),
    ];
    return { ...createTableRow(cells, 'panelBody'), continuation: tableHeader };
  });
  return createSection('Percolation test', [
    { ...summary, keepsWithNext: true },
    { ...tableHeader, spaceBefore: BLOCK_GAP, keepsWithNext: true },
    ...rows,
  ]);
}
