import type { Point, SketchElement } from '@/domain/drawing';
import { findDragEnds, isDrag } from '@/domain/drawingPoints';
import { moveElement, snapToAxis } from '@/domain/sketch';

import { findElementIndex, findLineHandle, trimToSymbolEdge } from './sketchHitTest';

export type SketchTool = 'move' | 'line';

export interface SketchState {
  elements: SketchElement[];
  selectedIndex: number | null;
}

export function getSelectedElement(state: SketchState): SketchElement | undefined {
  return state.selectedIndex === null ? undefined : state.elements[state.selectedIndex];
}

export function appendElement({ elements }: SketchState, element: SketchElement): SketchState {
  return { elements: [...elements, element], selectedIndex: elements.length };
}

export function updateSelectedElement(
  { elements, selectedIndex }: SketchState,
  update: (element: SketchElement) => SketchElement,
): SketchState {
  return {
    elements: elements.map((element, index) =>
      index === selectedIndex ? update(element) : element,
    ),
    selectedIndex,
  };
}

function drawLine(state: SketchState, dragStart: Point, dragEnd: Point): SketchState {
  if (!isDrag(dragStart, dragEnd)) return state;

  const snappedEnd = snapToAxis(dragStart, dragEnd);
  const start = trimToSymbolEdge(state.elements, snappedEnd, dragStart);
  const end = trimToSymbolEdge(state.elements, dragStart, snappedEnd);
  return appendElement(state, { kind: 'line', start, end, label: '' });
}

/** An end of the selected line takes the drag before anything that lies under it. */
function dragElement(state: SketchState, start: Point, end: Point): SketchState {
  const selectedElement = getSelectedElement(state);
  const handle = selectedElement?.kind === 'line' && findLineHandle(selectedElement, start);
  if (handle) {
    const anchor = selectedElement[handle === 'start' ? 'end' : 'start'];
    const tip = trimToSymbolEdge(state.elements, anchor, snapToAxis(anchor, end));
    return updateSelectedElement(state, (line) => ({ ...line, [handle]: tip }));
  }

  const touchedState = { ...state, selectedIndex: findElementIndex(state.elements, start) };
  if (touchedState.selectedIndex === null) return touchedState;
  return updateSelectedElement(touchedState, (element) =>
    moveElement(element, [end[0] - start[0], end[1] - start[1]]),
  );
}

/**
 * The sketch after `stroke`, which is both the preview while it lasts and the edit when it ends.
 * A tap selects with either tool, and leaves `elements` the same array.
 */
export function applyStroke(state: SketchState, tool: SketchTool, stroke: Point[]): SketchState {
  const [firstPoint] = stroke;
  if (!firstPoint) return state;

  const ends = findDragEnds(stroke);
  if (!ends) return { ...state, selectedIndex: findElementIndex(state.elements, firstPoint) };
  return (tool === 'line' ? drawLine : dragElement)(state, ends.start, ends.end);
}
