import { diagramColors as colors } from '@/constants/theme';
import type { SketchElement } from '@/domain/drawing';
import type { LineElement, SymbolElement } from '@/domain/sketch';

import { markup } from '../markup';
import { LABEL_STYLE, layoutLabels, type SketchLabel } from './sketchLabels';
import {
  getSymbolBox,
  SCALE_NOTE_BOX,
  SKETCH_HEIGHT,
  SKETCH_SIZE,
  SKETCH_WIDTH,
  type CenteredBox,
} from './sketchLayout';
import { PROPERTY_LINE_STYLE, SYMBOL_DRAWINGS } from './sketchSymbols';
import { formatArrowhead, formatPolyline, renderElement, renderSvg, toVector } from './svg';

const GRID_SPACING = 20;
const BASELINE_OFFSET = 4.6;

function renderBox(
  { x, y, width, height }: CenteredBox,
  style: Record<string, string | number>,
): string {
  return renderElement('rect', { x: x - width / 2, y: y - height / 2, width, height, ...style });
}

function renderGrid(): string {
  const listOffsets = (extent: number) =>
    Array.from({ length: extent / GRID_SPACING - 1 }, (_, index) => (index + 1) * GRID_SPACING);
  const d = [
    ...listOffsets(SKETCH_WIDTH).map((x) => `M${x} 0V${SKETCH_HEIGHT}`),
    ...listOffsets(SKETCH_HEIGHT).map((y) => `M0 ${y}H${SKETCH_WIDTH}`),
  ].join('');
  return (
    renderElement('rect', { ...SKETCH_SIZE, fill: colors.background }) +
    renderElement('path', { d, fill: 'none', stroke: colors.grid, 'stroke-width': 0.75 })
  );
}

function renderSymbol(element: SymbolElement): string {
  const { x, y, width, height } = getSymbolBox(element);
  if (element.symbol !== 'propertyLine') {
    const transform = `translate(${x.toFixed(1)} ${y.toFixed(1)})`;
    return renderElement('g', { transform }, ...SYMBOL_DRAWINGS[element.symbol].shapes);
  }

  const d =
    height > width
      ? formatPolyline({ x, y: 0 }, { x, y: SKETCH_HEIGHT })
      : formatPolyline({ x: 0, y }, { x: SKETCH_WIDTH, y });
  return renderElement('path', { d, ...PROPERTY_LINE_STYLE });
}

/** A label with a digit makes the line a dimension. Any other line is a pipe, fence or edge. */
function isDimension(element: SketchElement): boolean {
  return element.kind === 'line' && /\d/.test(element.label);
}

function renderLine(element: LineElement): string {
  const start = toVector(element.start, SKETCH_SIZE);
  const end = toVector(element.end, SKETCH_SIZE);
  const style = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  const shaft = formatPolyline(start, end);
  if (!isDimension(element)) {
    return renderElement('path', {
      d: shaft,
      stroke: colors.foreground,
      'stroke-width': 2.5,
      ...style,
    });
  }

  const d = shaft + formatArrowhead(start, end, 8) + formatArrowhead(end, start, 8);
  return renderElement('path', { d, stroke: colors.dimension, 'stroke-width': 1.5, ...style });
}

function renderCaption(box: CenteredBox, text: string, fill: string, isVertical = false): string {
  const rotation = isVertical ? -90 : 0;
  const attributes = {
    y: BASELINE_OFFSET,
    fill,
    'font-size': LABEL_STYLE.fontSize,
    'text-anchor': 'middle',
  };
  return (
    renderBox(box, { rx: 4, fill: colors.background }) +
    renderElement(
      'g',
      { transform: `translate(${box.x.toFixed(1)} ${box.y.toFixed(1)}) rotate(${rotation})` },
      renderElement('text', attributes, markup`${text}`.source),
    )
  );
}

function renderLabel({ element, text, box, isVertical }: SketchLabel): string {
  return renderCaption(
    box,
    text,
    isDimension(element) ? colors.dimension : colors.foreground,
    isVertical,
  );
}

function renderSelection(element: SketchElement): string {
  const style = { stroke: colors.selection, 'stroke-width': 2.5 };
  if (element.kind === 'symbol') {
    const box = getSymbolBox(element);
    const outline = { ...box, width: box.width + 8, height: box.height + 8 };
    return renderBox(outline, { rx: 7, fill: colors.selection, 'fill-opacity': 0.12, ...style });
  }

  return [element.start, element.end]
    .map((point) => toVector(point, SKETCH_SIZE))
    .map(({ x, y }) =>
      renderElement('circle', { cx: x, cy: y, r: 7, fill: colors.background, ...style }),
    )
    .join('');
}

/** `selectedElement` is highlighted in the editor. The report passes none. */
export function renderSketchSvg(
  elements: SketchElement[],
  selectedElement?: SketchElement,
): string {
  return renderSvg(
    SKETCH_SIZE,
    renderGrid(),
    ...elements.filter((element) => element.kind === 'symbol').map(renderSymbol),
    ...elements.filter((element) => element.kind === 'line').map(renderLine),
    ...layoutLabels(elements).map(renderLabel),
    renderCaption(SCALE_NOTE_BOX, 'Not to scale', colors.mutedForeground),
    selectedElement ? renderSelection(selectedElement) : '',
  );
}
