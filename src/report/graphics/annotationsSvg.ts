import { brandColors } from '@/constants/theme';
import type { Annotation } from '@/domain/drawing';
import type { Photo } from '@/domain/inspection';

import {
  formatArrowhead,
  formatPolyline,
  renderElement,
  renderSvg,
  toVector,
  type Size,
} from './svg';

/** Relative to the photo's long edge, so markup is independent of the resolution. */
const STROKE_RATIO = 0.014;
const OUTLINE_RATIO = 0.02;
const BARB_RATIO = 0.06;

function renderShape(annotation: Annotation, size: Size): string {
  if (annotation.kind === 'freehand') {
    const vectors = annotation.points.map((point) => toVector(point, size));
    return vectors.length === 0 ? '' : renderElement('path', { d: formatPolyline(...vectors) });
  }

  const start = toVector(annotation.start, size);
  const end = toVector(annotation.end, size);
  if (annotation.kind === 'arrow') {
    const barbLength = Math.max(size.width, size.height) * BARB_RATIO;
    const d = formatPolyline(start, end) + formatArrowhead(start, end, barbLength);
    return renderElement('path', { d });
  }

  // A drag along one axis has no extent on the other, so the short radius has a lower bound.
  const radiusX = Math.abs(end.x - start.x) / 2;
  const radiusY = Math.abs(end.y - start.y) / 2;
  return renderElement('ellipse', {
    cx: (start.x + end.x) / 2,
    cy: (start.y + end.y) / 2,
    rx: Math.max(radiusX, radiusY / 2),
    ry: Math.max(radiusY, radiusX / 2),
  });
}

/** A transparent overlay with the photo's viewBox. The white outline shows on any background. */
export function renderAnnotationsSvg(
  photo: Pick<Photo, 'width' | 'height' | 'annotations'>,
): string {
  const shapes = photo.annotations.map((annotation) => renderShape(annotation, photo));
  const renderLayer = (stroke: string, widthRatio: number) =>
    renderElement(
      'g',
      {
        fill: 'none',
        stroke,
        'stroke-width': Math.max(photo.width, photo.height) * widthRatio,
        'stroke-linecap': 'round',
        'stroke-linejoin': 'round',
      },
      ...shapes,
    );

  return renderSvg(
    photo,
    renderLayer(brandColors.white, OUTLINE_RATIO),
    renderLayer(brandColors.markup, STROKE_RATIO),
  );
}
