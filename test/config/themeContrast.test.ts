import { brandColors, darkTheme, lightTheme } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const [darker, lighter] = hexColors.map(computeLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

const BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'inputBackground', 'primaryTint'];
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'link', 'danger'].flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ['text', 'border'],
  ['text', 'primaryTintStrong'],
  ['link', 'primaryTintStrong'],
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseLink', 'inverseSurface'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, statusColors }) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(statusColors))('%s badges and tiles are readable', (_status, tone) => {
    expect(computeContrast(tone.onSolid, tone.solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(computeContrast(tone.onTint, tone.tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['heroValue', 'heroText'])(
  '%s is readable on the lighter end of the hero card',
  (foreground) => {
    const contrast = computeContrast(brandColors[foreground], brandColors.heroEnd);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
