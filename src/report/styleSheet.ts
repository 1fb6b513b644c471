import { lightTheme } from '@/constants/theme';

import { FONT_WEIGHTS, loadFontFace } from './layout/fonts';
import {
  PAGE_HEIGHT_INCHES,
  PAGE_MARGIN_X,
  PAGE_MARGIN_Y,
  PAGE_WIDTH,
  PAGE_WIDTH_INCHES,
} from './layout/pageGeometry';
import { TEXT_STYLES } from './layout/textStyles';
import { BADGE_HEIGHT } from './parts/badge';
import { LOGO_SIZE } from './sections/pageHeader';

// These rules color and align. Every height comes from the layout code, so no rule may add one.

const { colors, statusColors } = lightTheme;
const SHEET_GAP = 24;
export const PREVIEW_WIDTH = PAGE_WIDTH + 2 * SHEET_GAP;

// `.blocks` is an inline block because WebKit never paginates inside one. Otherwise it moves a
// grid's lines near the foot of a page. A phone fits the preview through the viewport; `zoom` does
// so in a window or frame that ignores the viewport.
const PAGE_RULES = `
@page{size:letter;margin:0}
*{box-sizing:border-box;margin:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none;text-size-adjust:none}
body{color:${colors.text};font-family:ReportInter,sans-serif;font-variant-ligatures:none;text-align:left;text-rendering:geometricPrecision}
.page{width:${PAGE_WIDTH_INCHES}in;height:${PAGE_HEIGHT_INCHES}in;padding:${PAGE_MARGIN_Y}px ${PAGE_MARGIN_X}px;overflow:hidden;background:${colors.surface};break-after:page}
.page:last-child{break-after:auto}
.blocks{display:inline-block;width:100%;vertical-align:top}
@media screen{
html{background:${colors.track}}
body{zoom:min(1,100vw / ${PREVIEW_WIDTH}px)}
.page{margin:${SHEET_GAP}px auto;border-radius:4px;box-shadow:0 4px 16px ${colors.shadow}}
}`;

const PART_RULES = `
.text{white-space:pre}
.stack{display:grid;grid-template-columns:100%}
.columns{display:grid}
.align-center{text-align:center}
.align-right{text-align:right}
.align-right .badge{margin-left:auto}
.rule,.brand-rule,.signature-rule,.accent{position:relative}
.rule::after,.brand-rule::after,.signature-rule::after{content:"";position:absolute;left:0;right:0;bottom:0;height:1px}
.rule::after{background:${colors.border}}
.brand-rule::after{height:2px;background:${colors.primary}}
.signature-rule::after{background:${colors.text}}
.accent::after{content:"";position:absolute;left:0;top:0;bottom:0;width:4px;border-radius:2px;background:${colors.primary}}
.panel{border-radius:12px}
.muted{background:${colors.surfaceMuted}}
.highlight{background:${colors.primaryTint}}
.brand{display:flex;align-items:center}
.brand>:first-child{flex:none;margin-right:12px}
.badge{display:flex;align-items:center;width:max-content;height:${BADGE_HEIGHT}px;padding:0 10px 0 7px;border-radius:11px;font-size:11px;font-weight:700;white-space:nowrap}
.badge svg{margin-right:5px}
.icon-shape{fill:currentColor}
.icon-glyph{fill:none;stroke-width:1.9;stroke-linecap:round;stroke-linejoin:round}
.bar{display:flex;overflow:hidden;border-radius:3px}
svg,img{display:block}
figure{position:relative}
figure>img,figure>svg{position:absolute;left:0;top:0;width:100%;height:100%}
.photo img{object-fit:contain}
.photo img,.drawing svg{border-radius:6px}
.signature img{object-fit:contain;object-position:left bottom}
.placeholder{display:flex;align-items:center;justify-content:center;border:1px dashed ${colors.inputBorder};border-radius:6px;color:${colors.textSecondary};font-size:11px;line-height:14px;text-align:center}`;

// iOS prints without waiting for fonts. `swap` gives a late one a fallback instead of blank text.
function listFontRules(): string[] {
  return FONT_WEIGHTS.map((weight) => {
    const source = `url(data:font/woff2;base64,${loadFontFace(weight).woff2Base64})`;
    return `@font-face{font-family:ReportInter;font-weight:${weight};font-display:swap;src:${source} format("woff2")}`;
  });
}

function listTextRules(): string[] {
  return Object.entries(TEXT_STYLES).map(([name, style]) => {
    const declarations = [
      `font-size:${style.fontSize}px`,
      `line-height:${style.lineHeight}px`,
      `font-weight:${style.weight}`,
      `letter-spacing:${style.letterSpacing ?? 0}px`,
      `text-transform:${style.isUppercase ? 'uppercase' : 'none'}`,
      `color:${style.color ?? 'inherit'}`,
    ];
    return `.${name}{${declarations.join(';')}}`;
  });
}

function listStatusRules(): string[] {
  return Object.entries(statusColors).flatMap(([status, { solid, onSolid, tint, onTint }]) => [
    `.solid-${status}{background:${solid};color:${onSolid}}`,
    `.solid-${status} .icon-glyph{stroke:${solid}}`,
    `.tint-${status}{background:${tint};color:${onTint}}`,
  ]);
}

export function createStyleSheet(logoDataUri: string | undefined): string {
  const logoSize = `max-width:${LOGO_SIZE.width}px;max-height:${LOGO_SIZE.height}px`;
  const logoRules = logoDataUri ? [`.logo{${logoSize};content:url("${logoDataUri}")}`] : [];
  return [
    ...listFontRules(),
    PAGE_RULES,
    PART_RULES,
    ...listTextRules(),
    ...listStatusRules(),
    ...logoRules,
  ].join('\n');
}
