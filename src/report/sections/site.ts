import type { Inspection } from '@/domain/inspection';

import { renderSketchSvg, SKETCH_HEIGHT, SKETCH_WIDTH } from '../graphics/sketchSvg';
import { frameBox } from '../layout/box';
import type { Block } from '../layout/paginate';
import { createDrawing } from '../parts/image';
import { createParagraphs, createSection } from '../parts/section';

const PRINTED_SKETCH_WIDTH = 460;

export function createSiteNotesSection({ siteNotes }: Inspection): Block[] {
  return createSection('Site notes', createParagraphs(siteNotes.text, 'body'));
}

export function createSketchSection({ sketch }: Inspection): Block[] {
  if (sketch.elements.length === 0) return [];
  const svgSize = { width: SKETCH_WIDTH, height: SKETCH_HEIGHT };
  const drawing = createDrawing(renderSketchSvg(sketch.elements), svgSize, PRINTED_SKETCH_WIDTH);
  return createSection('Site sketch (not to scale)', [frameBox(drawing, { top: 2 })]);
}
