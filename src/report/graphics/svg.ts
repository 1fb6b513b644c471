import type { Point } from '@/domain/drawing';

export interface Size {
  width: number;
  height: number;
}

/** A position in viewBox units. */
export interface Vector {
  x: number;
  y: number;
}

/** Values are the program's own. Users' text goes in an element's content, escaped. */
type Attributes = Record<string, string | number>;

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function renderElement(tag: string, attributes: Attributes, ...children: string[]): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => {
      return ` ${name}="${typeof value === 'number' ? roundCoordinate(value) : value}"`;
    })
    .join('');
  return `<${tag}${attributeText}>${children.join('')}</${tag}>`;
}

/** Fills its container. Text inherits the font family from the page or the screen. */
export function renderSvg({ width, height }: Size, ...children: string[]): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: `0 0 ${width} ${height}`,
    width: '100%',
    height: '100%',
    'font-weight': 600,
  };
  return renderElement('svg', attributes, ...children);
}

/** Path data for straight segments through `vectors`. */
export function formatPolyline(...vectors: Vector[]): string {
  return `M${vectors.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`;
}

export function toVector([x, y]: Point, { width, height }: Size): Vector {
  return { x: x * width, y: y * height };
}

/** Returns the position `distance` from `origin` in the direction `angle`, in radians. */
function offsetVector(origin: Vector, angle: number, distance: number): Vector {
  return { x: origin.x + Math.cos(angle) * distance, y: origin.y + Math.sin(angle) * distance };
}

function getAngle(from: Vector, to: Vector): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Path data for the two barbs of an arrow that points from `tail` to `tip`. */
export function formatArrowhead(tail: Vector, tip: Vector, barbLength: number): string {
  const angle = getAngle(tip, tail);
  const spread = Math.PI / 7;
  return formatPolyline(
    offsetVector(tip, angle - spread, barbLength),
    tip,
    offsetVector(tip, angle + spread, barbLength),
  );
}
