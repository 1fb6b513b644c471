const NAVY = '#11224e';
const ORANGE = '#f87b1b';
const WHITE = '#ffffff';

/** Colors that are the same in both themes and in the report. */
export const brandColors = {
  navy: NAVY,
  orange: ORANGE,
  white: WHITE,
  heroStart: NAVY,
  heroEnd: '#1f3a7d',
  heroValue: '#ffa35c',
  heroText: '#d5dcf0',
  markup: '#ef2b2b',
  photoBackdrop: '#000000',
};

/** Diagrams are drawn on white in both themes, as they print. */
export const diagramColors = {
  background: WHITE,
  grid: '#e8ebf2',
  foreground: NAVY,
  mutedForeground: '#4b5563',
  dimension: '#9a4508',
  selection: ORANGE,
  building: '#e3e8f5',
  roofShade: '#bcc6e2',
  concrete: '#cbd0da',
  soil: '#f3ece0',
  grass: '#4d8b4a',
  field: '#e6f4e4',
  water: '#d3e9f7',
  waterLine: '#1d6fa5',
  scum: '#d9b36c',
  sludge: '#6b4a2f',
};

const lightColors = {
  primary: ORANGE,
  onPrimary: '#0b1736',
  primaryTint: '#fff4ec',
  primaryTintStrong: '#fee2cb',
  text: NAVY,
  textSecondary: '#4b5563',
  link: '#9a4508',
  danger: '#b91c1c',
  background: '#f2f2f7',
  surface: WHITE,
  surfaceMuted: '#f3f4f6',
  inputBackground: '#f9fafb',
  border: '#e5e7eb',
  inputBorder: '#c4c9d2',
  track: '#d9dce3',
  inverseSurface: NAVY,
  onInverseSurface: WHITE,
  inverseLink: brandColors.heroValue,
  scrim: 'rgba(11, 23, 54, 0.6)',
  shadow: 'rgba(17, 34, 78, 0.07)',
};

const darkColors: typeof lightColors = {
  primary: ORANGE,
  onPrimary: '#0b1736',
  primaryTint: '#33293a',
  primaryTintStrong: '#523629',
  text: '#f3f5fb',
  textSecondary: '#b4bdd3',
  link: '#ffb27a',
  danger: '#ff9d9d',
  background: '#070f26',
  surface: '#121e42',
  surfaceMuted: '#1f2d57',
  inputBackground: '#0c1634',
  border: '#283766',
  inputBorder: '#56658f',
  track: '#2d3b68',
  inverseSurface: '#e8ecf7',
  onInverseSurface: NAVY,
  inverseLink: '#8a3c05',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

/** `solid` with `onSolid` is for badges and buttons, `tint` with `onTint` for tiles and banners. */
const lightStatusColors = {
  pass: { solid: '#15803d', onSolid: WHITE, tint: '#dcfce7', onTint: '#14532d' },
  concern: { solid: '#fbbf24', onSolid: '#3b2300', tint: '#fef3c7', onTint: '#713f12' },
  fail: { solid: '#b91c1c', onSolid: WHITE, tint: '#fee2e2', onTint: '#991b1b' },
  na: { solid: '#565e6c', onSolid: WHITE, tint: '#f3f4f6', onTint: '#374151' },
  unanswered: { solid: '#e5e7eb', onSolid: '#374151', tint: '#f3f4f6', onTint: '#374151' },
};

const darkStatusColors: typeof lightStatusColors = {
  pass: { solid: '#15803d', onSolid: WHITE, tint: '#123a2c', onTint: '#a7f3c4' },
  concern: { solid: '#fbbf24', onSolid: '#3b2300', tint: '#40330f', onTint: '#fde68a' },
  fail: { solid: '#c92a2a', onSolid: WHITE, tint: '#4a1a26', onTint: '#fecaca' },
  na: { solid: '#667085', onSolid: WHITE, tint: '#1f2d57', onTint: '#d5dcf0' },
  unanswered: { solid: '#2d3b68', onSolid: '#e8ecf7', tint: '#1f2d57', onTint: '#d5dcf0' },
};

export const lightTheme = { isDark: false, colors: lightColors, statusColors: lightStatusColors };
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  statusColors: darkStatusColors,
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type Tone = 'info' | 'warning' | 'danger' | 'success';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { chip: 8, control: 12, card: 16, pill: 999 };
export const sizes = {
  touchTarget: 48,
  button: 56,
  statusButton: 60,
  contentWidth: 720,
  gridWidth: 960,
};

export const fonts = { regular: 'Inter-Regular', semiBold: 'Inter-SemiBold', bold: 'Inter-Bold' };

/** Text follows the system size up to this multiple. */
export const MAX_FONT_SCALE = 2;
/** Headers and footers do not scroll, so their text grows less, to leave room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.3;
export const FOOTER_MAX_FONT_SCALE = 1.5;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  headline: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17 },
};

export type TextVariant = keyof typeof typography;
