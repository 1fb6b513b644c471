import type { Inspection } from '@/domain/inspection';

import { SKETCH_SIZE } from '../graphics/sketchLayout';
import { renderSketchSvg } from '../graphics/sketchSvg';
import { frameBox } from '../layout/box';
import { CONTENT_WIDTH } from '../layout/pageGeometry';
import type { Block } from '../layout/paginate';
import { createDrawing } from '../parts/image';
import { createParagraphs, createSection, PANEL_PADDING } from '../parts/section';

const PRINTED_SKETCH_WIDTH = 396;

export function createSiteNotesSection({ siteNotes }: Inspection): Block[] {
  return createSection('Site notes', createParagraphs(siteNotes.text, 'body'));
}

export function createSketchSection({ sketch }: Inspection): Block[] {
  if (sketch.elements.length === 0) return [];
  const svg = renderSketchSvg(sketch.elements);
  const panel = frameBox(createDrawing(svg, SKETCH_SIZE, PRINTED_SKETCH_WIDTH), {
    top: PANEL_PADDING,
    bottom: PANEL_PADDING,
    sides: (CONTENT_WIDTH - PRINTED_SKETCH_WIDTH) / 2,
    className: 'panel muted',
  });
  return createSection('Site sketch (not to scale)', [panel]);
}
