import { lightTheme } from '@/constants/theme';

import type { TextMetrics } from './measureText';

interface TextStyle extends TextMetrics {
  lineHeight: number;
  /** Inherited when omitted. */
  color?: string;
  tagName?: 'h1' | 'h2' | 'h3';
}

const { textSecondary, link } = lightTheme.colors;
const CAPITALS = { weight: 700, letterSpacing: 0.5, isUppercase: true } as const;

const textStyles = {
  title: { fontSize: 32, lineHeight: 38, weight: 700, letterSpacing: -0.6, tagName: 'h1' },
  longTitle: { fontSize: 20, lineHeight: 26, weight: 700, letterSpacing: -0.2, tagName: 'h1' },
  subtitle: { fontSize: 15, lineHeight: 21, weight: 400, color: textSecondary },
  heading: { fontSize: 17, lineHeight: 22, weight: 700, letterSpacing: -0.2, tagName: 'h2' },
  company: { fontSize: 16, lineHeight: 21, weight: 700, letterSpacing: -0.1 },
  longCompany: { fontSize: 11, lineHeight: 14, weight: 600 },
  figure: { fontSize: 24, lineHeight: 28, weight: 700, letterSpacing: -0.4 },
  result: { fontSize: 30, lineHeight: 34, weight: 700, letterSpacing: -0.6 },
  strong: { fontSize: 13, lineHeight: 18, weight: 600 },
  body: { fontSize: 12.5, lineHeight: 18, weight: 400, color: textSecondary },
  panelBody: { fontSize: 12.5, lineHeight: 18, weight: 400 },
  small: { fontSize: 11, lineHeight: 16, weight: 400, color: textSecondary },
  smallStrong: { fontSize: 11, lineHeight: 16, weight: 700, color: textSecondary },
  eyebrow: { fontSize: 10.5, lineHeight: 16, color: link, ...CAPITALS },
  label: { fontSize: 10, lineHeight: 15, color: textSecondary, ...CAPITALS },
  panelLabel: { fontSize: 10, lineHeight: 15, ...CAPITALS },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof textStyles;
export const TEXT_STYLES: Record<TextStyleName, TextStyle> = textStyles;
