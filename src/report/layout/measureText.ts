import { getAdvanceWidths, type FontWeight } from './fonts';

export interface TextMetrics {
  fontSize: number;
  weight: FontWeight;
  letterSpacing?: number;
  isUppercase?: boolean;
}

/** Covers positive kerning and the engines' rounding. */
const SAFETY_FACTOR = 1.015;

/** Widths in em, on the wide side, for characters that a system font draws. First match wins. */
const FALLBACK_WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[\u0590-\u05ff\u0e00-\u0e7f]/, 0.8], // Hebrew, Thai
  [/[\u0600-\u06ff\u0900-\u097f]/, 1], // Arabic, Devanagari
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1.02], // Chinese, Japanese, Korean
  [/[\u2e3a\u2e3b\ufdf0-\ufdff]/, 11], // Multi-em dashes, Arabic phrase ligatures
];
/** Emoji and the widest remaining scripts. */
const DEFAULT_FALLBACK_WIDTH = 1.6;

function getFallbackWidth(character: string): number {
  return (
    FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_FALLBACK_WIDTH
  );
}

/** An upper estimate of the width of `text` on one line, in CSS pixels. */
export function measureText(text: string, metrics: TextMetrics): number {
  const { fontSize, weight, letterSpacing = 0, isUppercase } = metrics;
  const advanceWidths = getAdvanceWidths(weight);
  let width = 0;
  for (const character of isUppercase ? text.toUpperCase() : text) {
    const advanceWidth = advanceWidths.get(character) ?? getFallbackWidth(character);
    width += advanceWidth * fontSize + letterSpacing;
  }
  return width * SAFETY_FACTOR;
}
