import { markup } from '../markup';
import { EMPTY_BOX, type Box } from './box';
import { TEXT_STYLES, type TextStyleName } from './textStyles';
import { appendEllipsis, wrapText } from './wrapText';

/** Holds any single-line field at its form's length limit, and keeps a box shorter than a page. */
const DEFAULT_MAX_LINES = 20;

export function listLines(text: string, styleName: TextStyleName, width: number): string[] {
  return wrapText(text, TEXT_STYLES[styleName], width);
}

/** The style sheet turns wrapping off, so both engines print exactly these lines. */
export function createLines(lines: string[], styleName: TextStyleName): Box {
  if (lines.length === 0) return EMPTY_BOX;
  const { lineHeight, tagName = 'p' } = TEXT_STYLES[styleName];
  const height = lines.length * lineHeight;
  const attributes = markup`class="text ${styleName}" style="height:${height}px" dir="auto"`;
  return { height, content: markup`<${tagName} ${attributes}>${lines.join('\n')}</${tagName}>\n` };
}

/** Wraps `text` as one paragraph. Text beyond `maxLines` is replaced by an ellipsis. */
export function createText(
  text: string,
  styleName: TextStyleName,
  width: number,
  maxLines = DEFAULT_MAX_LINES,
): Box {
  const lines = listLines(text.replace(/\s+/g, ' '), styleName, width);
  if (lines.length <= maxLines) return createLines(lines, styleName);
  const lastLine = appendEllipsis(lines[maxLines - 1] ?? '', TEXT_STYLES[styleName], width);
  return createLines([...lines.slice(0, maxLines - 1), lastLine], styleName);
}
