import {
  getInsightCaveat,
  listSystemFacts,
  listSystemInsights,
  type SystemInsight,
} from '@/domain/systemSummary';

import { renderTankSvg, TANK_HEIGHT, TANK_WIDTH } from '../graphics/tankSvg';
import { arrangeColumns, stackBoxes, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createText } from '../layout/text';
import { createFactPanel } from '../parts/facts';
import { createDrawing } from '../parts/image';
import { BLOCK_GAP, createPanel, createSection, PANEL_PADDING } from '../parts/section';
import type { ReportInput } from '../reportInput';

const TANK_COLUMN_WIDTH = 330;
const COLUMN_GAP = 16;

function createInsights(insights: SystemInsight[], width: number): Box {
  const textWidth = width - 2 * PANEL_PADDING;
  const panels = insights.map(({ title, text, isWarning }) =>
    createPanel(
      stackBoxes([
        createText(title, 'strong', textWidth),
        createText(text, 'panelBody', textWidth),
      ]),
      isWarning ? 'tint-concern' : 'muted',
    ),
  );
  const caveat = createText(getInsightCaveat(insights), 'small', width);
  return stackBoxes([...panels, caveat], BLOCK_GAP);
}

function createTankAndInsights({ inspection: { system }, pack }: ReportInput): Box {
  const insights = listSystemInsights(system, pack);
  const tankSvg = renderTankSvg(system);
  if (!tankSvg) return createInsights(insights, CONTENT_WIDTH);

  const tank = createDrawing(
    tankSvg,
    { width: TANK_WIDTH, height: TANK_HEIGHT },
    TANK_COLUMN_WIDTH,
  );
  const insightWidth = CONTENT_WIDTH - TANK_COLUMN_WIDTH - COLUMN_GAP;
  const columns = [
    { box: tank, width: TANK_COLUMN_WIDTH },
    { box: createInsights(insights, insightWidth), width: insightWidth },
  ];
  return arrangeColumns(columns, { gap: COLUMN_GAP, align: 'center' });
}

export function createSystemSection(input: ReportInput): Block[] {
  const facts = listSystemFacts(input.inspection.system);
  if (facts.length === 0) return [];

  const box = stackBoxes([createFactPanel(facts, 4), createTankAndInsights(input)], BLOCK_GAP);
  return createSection('System details and readings', [box]);
}
