import { measureText, type TextMetrics } from './measureText';

const WORD_PATTERN = /[^ ]+ *| +/g;
/** A flag, or a character with its accents, skin tone and joined emoji. */
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.){0,8}/gu;

/**
 * Keeps at most one empty line in a row, so that no run of line breaks fills a page. U+00A0 becomes
 * a space, because text pasted from a web page can have one between every two words.
 */
function splitParagraphs(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/(?!\n)[\p{Cc}\u00a0]/gu, ' ')
    .trim()
    .split('\n')
    .map((paragraph) => paragraph.trimEnd())
    .filter((paragraph, index, paragraphs) => paragraph !== '' || Boolean(paragraphs[index - 1]));
}

function wrapParagraph(paragraph: string, metrics: TextMetrics, maxWidth: number): string[] {
  const segments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
    measureText(word.trimEnd(), metrics) > maxWidth ? (word.match(GRAPHEME_PATTERN) ?? []) : word,
  );

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const visibleWidth = measureText(segment.trimEnd(), metrics);
    if (line !== '' && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment, metrics);
  }
  return [...lines, line];
}

/** Breaks at spaces, and inside a word only when the word alone is wider than `maxWidth`. */
export function wrapText(text: string, metrics: TextMetrics, maxWidth: number): string[] {
  return splitParagraphs(text).flatMap((paragraph) => wrapParagraph(paragraph, metrics, maxWidth));
}

/** Ends `line` with an ellipsis, removing as much of it as `maxWidth` requires. */
export function appendEllipsis(line: string, metrics: TextMetrics, maxWidth: number): string {
  const [shortenedLine = ''] = wrapParagraph(line, metrics, maxWidth - measureText('…', metrics));
  return `${shortenedLine}…`;
}
