import type { Photo } from '@/domain/inspection';

import { renderAnnotationsSvg } from '../graphics/annotationsSvg';
import type { Size } from '../graphics/svg';
import { stackBoxes, type Box } from '../layout/box';
import { createText } from '../layout/text';
import { markup, trustMarkup, type Markup } from '../markup';
import type { ReportImages } from '../reportInput';

export const PHOTO_WIDTH = 194;
/** An upright 3:4 photo fills the column. A taller one is scaled down, never cropped. */
const MAX_PHOTO_HEIGHT = 259;
const PLACEHOLDER_HEIGHT = 96;

export function createFigure(content: Markup, { width, height }: Size, className = ''): Box {
  const style = `width:${width}px;height:${height}px`;
  return {
    height,
    content: markup`<figure class="${className}" style="${style}">${content}</figure>`,
  };
}

/** Stands in for an image whose file has not reached this device. */
export function createPlaceholder(subject: string, size: Size): Box {
  return createFigure(markup`${subject} not available`, size, 'placeholder');
}

/** `svg` comes from `../graphics`, which escapes its own labels. */
export function createDrawing(svg: string, svgSize: Size, width: number): Box {
  const height = Math.round((width * svgSize.height) / svgSize.width);
  return createFigure(trustMarkup(svg), { width, height }, 'drawing');
}

function createPhotoFigure(photo: Photo, dataUri: string): Box {
  const scale = Math.min(PHOTO_WIDTH / photo.width, MAX_PHOTO_HEIGHT / photo.height);
  const size = { width: Math.round(photo.width * scale), height: Math.ceil(photo.height * scale) };
  const image = markup`<img src="${dataUri}" alt="${photo.caption || 'Inspection photo'}">`;
  const overlay = photo.annotations.length > 0 ? trustMarkup(renderAnnotationsSvg(photo)) : '';
  return createFigure(markup`${image}${overlay}`, size, 'photo');
}

export function createPhoto(photo: Photo, images: ReportImages): Box {
  const dataUri = images.get(photo.filePath);
  const figure = dataUri
    ? createPhotoFigure(photo, dataUri)
    : createPlaceholder('Photo', { width: PHOTO_WIDTH, height: PLACEHOLDER_HEIGHT });
  return stackBoxes([figure, createText(photo.caption, 'small', PHOTO_WIDTH)], 4);
}
