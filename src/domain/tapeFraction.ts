import type { ParsedNumber } from './numberInput';

const TAPE_DENOMINATORS = [2, 4, 8, 16];
const FRACTION_PATTERN = /^(?:(\d+)(?:\s+|\s*-\s*))?(\d+)\s*\/\s*(\d+)$/;
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]/g;

/** Rewrites `2⅞` as `2 7/8`. NFKD decomposes the glyph around U+2044, the fraction slash. */
function expandFractionGlyphs(text: string): string {
  return text
    .replace(FRACTION_GLYPH_PATTERN, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/\u2044/g, '/')
    .trim();
}

export function containsFraction(text: string): boolean {
  return expandFractionGlyphs(text).includes('/');
}

/** Parses `7/8`, `2 7/8`, `2-7/8` or `2⅞`. Every accepted value is exact as a double. */
export function parseTapeFraction(text: string): ParsedNumber {
  const match = FRACTION_PATTERN.exec(expandFractionGlyphs(text));
  if (!match) return { error: 'Write a fraction as 7/8, or with whole inches as 2 7/8.' };

  const wholeInches = Number(match[1] ?? 0);
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  if (!TAPE_DENOMINATORS.includes(denominator)) {
    return { error: 'Use halves, quarters, eighths or sixteenths.' };
  }
  // `27/8` is far more likely a mistyped `2 7/8` than 3.375.
  if (numerator >= denominator) {
    return { error: 'Put a space between the whole inches and the fraction, as in 2 7/8.' };
  }
  return { value: wholeInches + numerator / denominator };
}

/** Formats a multiple of 1/16 in lowest terms: `2 7/8`, `1/2`, `3`. */
export function formatTapeFraction(inches: number): string {
  const wholeInches = Math.floor(inches);
  const remainder = inches - wholeInches;
  if (remainder === 0) return String(wholeInches);

  const denominator = TAPE_DENOMINATORS.find((value) => Number.isInteger(remainder * value)) ?? 16;
  const fraction = `${Math.round(remainder * denominator)}/${denominator}`;
  return wholeInches === 0 ? fraction : `${wholeInches} ${fraction}`;
}

/** Keeps the whole inches of `text` and replaces its fraction or decimals with `fraction`. */
export function replaceFraction(text: string, fraction: string): string {
  const wholeDigits = /^\d+(?![\d/])/.exec(expandFractionGlyphs(text))?.[0];
  return Number(wholeDigits ?? 0) === 0 ? fraction : `${wholeDigits} ${fraction}`;
}
