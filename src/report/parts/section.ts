import { frameBox, splitIntoChunks, stackBoxes, type Box } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createLines, createText, listLines } from '../layout/text';
import type { TextStyleName } from '../layout/textStyles';

const SPACE_BEFORE_HEADING = 22;
const HEADING_INDENT = 14;
const MAX_HEADING_LINES = 4;
/** Flowing text breaks across pages between groups of this many lines. */
export const LINES_PER_BLOCK = 3;

export const ROW_PADDING = 9;
export const PANEL_PADDING = 16;
export const BLOCK_GAP = 10;

function createHeading(title: string): Box {
  const text = createText(title, 'heading', CONTENT_WIDTH - 2 * HEADING_INDENT, MAX_HEADING_LINES);
  return frameBox(frameBox(text, { sides: HEADING_INDENT, className: 'accent' }), { bottom: 8 });
}

/** Heads `blocks` with `title`, and repeats it on each later page. Without blocks it is empty. */
export function createSection(title: string, blocks: Block[]): Block[] {
  if (blocks.length === 0) return [];
  const repeatedHeading = createHeading(`${title} (continued)`);
  return [
    { ...createHeading(title), spaceBefore: SPACE_BEFORE_HEADING, keepsWithNext: true },
    ...blocks.map((block) => ({
      ...block,
      continuation: block.continuation
        ? stackBoxes([repeatedHeading, block.continuation])
        : repeatedHeading,
    })),
  ];
}

/** Text of any length, across the page. */
export function createParagraphs(text: string, styleName: TextStyleName): Block[] {
  return splitIntoChunks(listLines(text, styleName, CONTENT_WIDTH), LINES_PER_BLOCK).map((lines) =>
    createLines(lines, styleName),
  );
}

export function createRow(box: Box, padding = ROW_PADDING): Box {
  return frameBox(box, { top: padding, bottom: padding + 1, className: 'rule' });
}

export function createPanel(box: Box, colorClassName = 'muted'): Box {
  const className = `panel ${colorClassName}`;
  return frameBox(box, { top: 13, bottom: 13, sides: PANEL_PADDING, className });
}
