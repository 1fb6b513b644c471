export const FONT_WEIGHTS = [400, 600, 700] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

/** A subset of Inter. `npm run generate:fonts` writes one for each weight. */
export interface FontFace {
  characters: string;
  /** In thousandths of an em, in the order of `characters`. */
  advanceWidths: number[];
  woff2Base64: string;
}

const advanceWidthsByWeight = new Map<FontWeight, Map<string, number>>();

/** `require` defers evaluating the font data from launch to the first report. */
export function loadFontFace(weight: FontWeight): FontFace {
  const fontFaces: Record<FontWeight, FontFace> = require('./fonts.gen.json');
  return fontFaces[weight];
}

/** Maps each character of the embedded font to its advance width in em. */
export function getAdvanceWidths(weight: FontWeight): Map<string, number> {
  const cachedWidths = advanceWidthsByWeight.get(weight);
  if (cachedWidths) return cachedWidths;

  const { characters, advanceWidths } = loadFontFace(weight);
  const widths = new Map(
    advanceWidths.map((width, index) => [characters.charAt(index), width / 1000]),
  );
  advanceWidthsByWeight.set(weight, widths);
  return widths;
}
