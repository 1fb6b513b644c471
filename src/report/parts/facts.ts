import {
  arrangeColumns,
  computeColumnWidth,
  splitIntoChunks,
  stackBoxes,
  type Box,
} from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import { createText } from '../layout/text';
import { createPanel, PANEL_PADDING } from './section';

interface Fact {
  label: string;
  value: string;
}

const COLUMN_GAP = 16;
const ROW_GAP = 11;

/** A panel of labeled values in a grid. */
export function createFactPanel(facts: Fact[], columnCount: number): Box {
  const width = computeColumnWidth(CONTENT_WIDTH - 2 * PANEL_PADDING, columnCount, COLUMN_GAP);
  const columns = facts.map(({ label, value }) => ({
    box: stackBoxes([createText(label, 'label', width), createText(value, 'strong', width)], 1),
    width,
  }));
  const rows = splitIntoChunks(columns, columnCount).map((rowColumns) =>
    arrangeColumns(rowColumns, { gap: COLUMN_GAP }),
  );
  return createPanel(stackBoxes(rows, ROW_GAP));
}
