import { diagramColors as colors } from '@/constants/theme';
import { formatNumber } from '@/domain/numberInput';
import { computeSolids, type Solids, type TankReadings } from '@/domain/solids';

import { formatArrowhead, formatPolyline, renderElement, renderSvg } from './svg';

export const TANK_WIDTH = 360;
export const TANK_HEIGHT = 216;

/** The inside of the tank. Depths are to scale between `SURFACE_Y` and `FLOOR_Y`. */
const LEFT_X = 70;
const RIGHT_X = 232;
const CEILING_Y = 40;
const SURFACE_Y = 62;
const FLOOR_Y = 182;
const WALL = 7;
const GROUND_Y = 14;
const LABEL_X = 268;
const FONT_SIZE = 13;
const FIRST_LABEL_Y = 84;
const LABEL_SPACING = 43;

interface Layer {
  name: string;
  inches: number | null;
  color: string;
  top: number;
  bottom: number;
}

function listLayers({ scumInches, sludgeInches }: TankReadings, solids: Solids): Layer[] {
  const unitsPerInch = (FLOOR_Y - SURFACE_Y) / solids.liquidDepthInches;
  const scumBottom = SURFACE_Y + (scumInches ?? 0) * unitsPerInch;
  const sludgeTop = FLOOR_Y - (sludgeInches ?? 0) * unitsPerInch;
  const clearInches = scumInches === null || sludgeInches === null ? null : solids.remainingInches;
  return [
    { name: 'Scum', inches: scumInches, color: colors.scum, top: SURFACE_Y, bottom: scumBottom },
    { name: 'Clear', inches: clearInches, color: colors.water, top: scumBottom, bottom: sludgeTop },
    { name: 'Sludge', inches: sludgeInches, color: colors.sludge, top: sludgeTop, bottom: FLOOR_Y },
  ];
}

function renderBox(left: number, top: number, right: number, bottom: number, fill: string): string {
  return renderElement('rect', {
    x: left,
    y: top,
    width: right - left,
    height: bottom - top,
    fill,
  });
}

function renderStructure(): string {
  const renderRiser = (left: number) =>
    renderBox(left, GROUND_Y, left + 28, CEILING_Y - WALL, colors.concrete) +
    renderBox(left - 3, GROUND_Y - 4, left + 31, GROUND_Y, colors.foreground);

  return [
    renderBox(0, GROUND_Y, TANK_WIDTH, FLOOR_Y + WALL + 5, colors.soil),
    renderBox(0, GROUND_Y - 1, TANK_WIDTH, GROUND_Y + 2, colors.grass),
    renderElement(
      'g',
      { stroke: colors.foreground, 'stroke-width': 1.25 },
      renderRiser(LEFT_X + 4),
      renderRiser(RIGHT_X - 32),
      renderBox(LEFT_X - WALL, CEILING_Y - WALL, RIGHT_X + WALL, FLOOR_Y + WALL, colors.concrete),
      renderBox(LEFT_X, CEILING_Y, RIGHT_X, FLOOR_Y, colors.background),
    ),
  ].join('');
}

/** The inlet and outlet tees are schematic: their depths are not measured. */
function renderTees(): string {
  const inlet = `M0 53H${LEFT_X + 18}M${LEFT_X + 18} 49V88`;
  const outlet = `M${TANK_WIDTH} 58H${RIGHT_X - 18}M${RIGHT_X - 18} 49V104`;
  const pipe = { d: inlet + outlet, fill: 'none', 'stroke-linecap': 'square' };
  return (
    renderElement('path', { ...pipe, stroke: colors.foreground, 'stroke-width': 8 }) +
    renderElement('path', { ...pipe, stroke: colors.background, 'stroke-width': 5.5 })
  );
}

function renderText(x: number, y: number, anchor: string, fill: string, text: string): string {
  return renderElement('text', { x, y, fill, 'font-size': FONT_SIZE, 'text-anchor': anchor }, text);
}

function renderDepthDimension(liquidDepthInches: number): string {
  const top = { x: 32, y: SURFACE_Y };
  const bottom = { x: 32, y: FLOOR_Y };
  const middleY = (SURFACE_Y + FLOOR_Y) / 2;
  const d =
    `M24 ${SURFACE_Y}H${LEFT_X - WALL - 3}M24 ${FLOOR_Y}H${LEFT_X - WALL - 3}` +
    formatPolyline(top, { x: top.x, y: middleY - 19 }) +
    formatPolyline(bottom, { x: top.x, y: middleY + 19 }) +
    formatArrowhead(top, bottom, 7) +
    formatArrowhead(bottom, top, 7);
  return [
    renderElement('path', { d, fill: 'none', stroke: colors.dimension, 'stroke-width': 1.25 }),
    renderText(top.x, middleY - 3, 'middle', colors.dimension, 'Depth'),
    renderText(
      top.x,
      middleY + 12,
      'middle',
      colors.dimension,
      `${formatNumber(liquidDepthInches)} in`,
    ),
  ].join('');
}

/** Labels have fixed rows and a leader each, so thin layers never make them overlap. */
function renderLayerLabel({ name, inches, top, bottom }: Layer, index: number): string {
  const labelY = FIRST_LABEL_Y + index * LABEL_SPACING;
  const target = { x: RIGHT_X - 6, y: (top + bottom) / 2 };
  const leader = formatPolyline(
    target,
    { x: RIGHT_X + WALL + 4, y: target.y },
    { x: LABEL_X - 5, y: labelY },
  );
  const value = inches === null ? 'Unknown' : `${formatNumber(inches)} in`;
  return [
    renderElement('path', {
      d: leader,
      fill: 'none',
      stroke: colors.foreground,
      'stroke-width': 1,
    }),
    renderElement('circle', { cx: target.x, cy: target.y, r: 2, fill: colors.foreground }),
    renderText(LABEL_X, labelY - 3, 'start', colors.mutedForeground, name),
    renderText(LABEL_X, labelY + 12, 'start', colors.foreground, value),
  ].join('');
}

/** A cross-section with its layers to scale, or `null` when the readings give no solids share. */
export function renderTankSvg(readings: TankReadings): string | null {
  const solids = computeSolids(readings);
  if (!solids) return null;

  const layers = listLayers(readings, solids);
  return renderSvg(
    { width: TANK_WIDTH, height: TANK_HEIGHT },
    renderBox(0, 0, TANK_WIDTH, TANK_HEIGHT, colors.background),
    renderStructure(),
    ...layers.map(({ top, bottom, color }) =>
      renderBox(LEFT_X + 0.6, top, RIGHT_X - 0.6, bottom, color),
    ),
    renderTees(),
    renderText(10, 43, 'start', colors.mutedForeground, 'Inlet'),
    renderText(LABEL_X, 48, 'start', colors.mutedForeground, 'Outlet'),
    renderDepthDimension(solids.liquidDepthInches),
    ...layers.map(renderLayerLabel),
    renderText(
      TANK_WIDTH / 2,
      TANK_HEIGHT - 6,
      'middle',
      colors.mutedForeground,
      'Layers are to scale. Pipes are not.',
    ),
  );
}
