import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

import { fonts } from '@/constants/theme';
import type { FontFace } from '@/report/layout/fonts';

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');
const OUTPUT_PATH = path.join(__dirname, '../src/report/layout/fonts.gen.json');

const CODE_POINT_RANGES = [
  [0x0020, 0x007e], // ASCII
  [0x00a0, 0x017f], // Latin-1 and Latin Extended-A
  [0x01a0, 0x01b0], // Vietnamese horned vowels
  [0x0218, 0x021b], // Romanian
  [0x0386, 0x03ce], // Greek
  [0x0400, 0x045f], // Cyrillic
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2010, 0x2026], // Dashes, quotes, bullet and ellipsis
  [0x202f, 0x2033], // Narrow space and primes
  [0x20ac, 0x20ac], // Euro sign
  [0x215b, 0x215e], // Eighths
  [0x2212, 0x2212], // Minus sign
  [0x2264, 0x2265], // Inequality signs
] as const;

async function createFontFace(fontName: string): Promise<FontFace> {
  const source = await readFile(path.join(FONT_DIRECTORY, `${fontName}.ttf`));
  const font = create(source) as Font;
  const codePoints = font.characterSet.filter(
    (codePoint) =>
      CODE_POINT_RANGES.some(([first, last]) => codePoint >= first && codePoint <= last) &&
      font.hasGlyphForCodePoint(codePoint),
  );
  const characters = String.fromCodePoint(...codePoints);
  const subset = await subsetFont(source, characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  return {
    characters,
    advanceWidths: codePoints.map((codePoint) =>
      Math.ceil((font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm) * 1000),
    ),
    woff2Base64: subset.toString('base64'),
  };
}

async function writeFontFaces(): Promise<void> {
  const fontFaces = {
    400: await createFontFace(fonts.regular),
    600: await createFontFace(fonts.semiBold),
    700: await createFontFace(fonts.bold),
  };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(fontFaces)}\n`);
}

void writeFontFaces();
