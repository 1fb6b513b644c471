import { diagramColors as colors } from '@/constants/theme';
import type { SketchSymbol } from '@/domain/drawing';

import { renderElement, renderSvg, type Size } from './svg';

interface SymbolDrawing extends Size {
  /** Plan-view shapes centered on the origin. */
  shapes: string[];
}

const OUTLINE = { stroke: colors.foreground, 'stroke-width': 1.75, 'stroke-linejoin': 'round' };

/** The long dash and two dots that surveyors use for a boundary. */
export const PROPERTY_LINE_STYLE = {
  fill: 'none',
  stroke: colors.mutedForeground,
  'stroke-width': 2,
  'stroke-dasharray': '16 4 3 4 3 4',
};

function renderCenteredBox(width: number, height: number, fill: string, rx = 2): string {
  return renderElement('rect', {
    x: -width / 2,
    y: -height / 2,
    width,
    height,
    rx,
    fill,
    ...OUTLINE,
  });
}

function renderDetail(d: string, stroke: string, extraAttributes = {}): string {
  return renderElement('path', {
    d,
    fill: 'none',
    stroke,
    'stroke-width': 1.25,
    ...extraAttributes,
  });
}

function renderDisc(cx: number, r: number, fill: string): string {
  return renderElement('circle', { cx, cy: 0, r, fill, ...OUTLINE });
}

export const SYMBOL_DRAWINGS: Record<SketchSymbol, SymbolDrawing> = {
  house: {
    width: 84,
    height: 54,
    shapes: [
      renderCenteredBox(84, 54, colors.building),
      renderElement('path', { d: 'M-42 27L-19 0H19L42 27Z', fill: colors.roofShade }),
      renderDetail('M-42 27H42', colors.foreground, OUTLINE),
      renderElement('rect', { x: 6, y: -19, width: 10, height: 9, fill: colors.foreground }),
      renderDetail('M-42 -27L-19 0L-42 27M42 -27L19 0L42 27M-19 0H19', colors.foreground),
    ],
  },
  tank: {
    width: 46,
    height: 26,
    shapes: [
      renderCenteredBox(46, 26, colors.concrete, 4),
      renderDisc(-10.5, 6, colors.background),
      renderDisc(10.5, 6, colors.background),
    ],
  },
  distributionBox: {
    width: 20,
    height: 20,
    shapes: [
      renderCenteredBox(20, 20, colors.concrete),
      renderDetail('M-10 -10L10 10M10 -10L-10 10', colors.foreground),
    ],
  },
  field: {
    width: 104,
    height: 62,
    shapes: [
      renderCenteredBox(104, 62, colors.field),
      renderDetail('M-42 -21V21', colors.grass, { 'stroke-width': 2 }),
      renderDetail('M-42 -21H44M-42 -7H44M-42 7H44M-42 21H44', colors.grass, {
        'stroke-width': 2,
        'stroke-dasharray': '7 3',
      }),
    ],
  },
  well: {
    width: 26,
    height: 26,
    shapes: [
      renderDisc(0, 13, colors.water),
      renderDetail('M-7 -4.5L-3.5 5.5L0 -3L3.5 5.5L7 -4.5', colors.waterLine, {
        'stroke-width': 2,
        'stroke-linecap': 'round',
        'stroke-linejoin': 'round',
      }),
    ],
  },
  propertyLine: {
    width: 50,
    height: 12,
    shapes: [renderElement('path', { d: 'M-25 0H25', ...PROPERTY_LINE_STYLE })],
  },
};

/** One symbol alone, for the editor's palette. */
export function renderSymbolSvg(symbol: SketchSymbol): string {
  const drawing = SYMBOL_DRAWINGS[symbol];
  const size = { width: drawing.width + 6, height: drawing.height + 6 };
  const transform = `translate(${size.width / 2} ${size.height / 2})`;
  return renderSvg(size, renderElement('g', { transform }, ...drawing.shapes));
}
