import { useState } from 'react';

import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import type { Point, SketchElement, SketchSymbol } from '@/domain/drawing';
import { editRecord } from '@/domain/inspectionEdits';
import { createSymbol, MAX_SKETCH_ELEMENTS, moveElement, normalizeLabel } from '@/domain/sketch';

import { useEditInspection, useInspectionSelector } from '../useInspection';
import {
  appendElement,
  applyStroke,
  getSelectedElement,
  updateSelectedElement,
  type SketchState,
  type SketchTool,
} from './sketchStrokes';

const DEFAULT_LINE: SketchElement = { kind: 'line', start: [0.3, 0.5], end: [0.7, 0.5], label: '' };

export type SketchEditor = ReturnType<typeof useSketchEditor>;

/** Each edit is stored as it ends. The undo history lasts while the editor is open. */
export function useSketchEditor() {
  const elements = useInspectionSelector((inspection) => inspection.sketch.elements);
  const editInspection = useEditInspection();
  const { showMessage } = useDialogs();
  const { haptics } = useServices();
  const [tool, setTool] = useState<SketchTool>('move');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [history, setHistory] = useState<SketchState[]>([]);
  /** The label as typed. While it is set, further typing belongs to the same undo step. */
  const [labelDraft, setLabelDraft] = useState<string | null>(null);

  const state: SketchState = { elements, selectedIndex };
  const selectedElement = getSelectedElement(state);

  function storeState(nextState: SketchState): void {
    setSelectedIndex(nextState.selectedIndex);
    setLabelDraft(null);
    if (nextState.elements === elements) return;
    editInspection((inspection) =>
      editRecord(inspection, 'sketch', { elements: nextState.elements }),
    );
  }

  function commitState(nextState: SketchState): void {
    if (nextState.elements.length > Math.max(MAX_SKETCH_ELEMENTS, elements.length)) {
      void showMessage({
        title: 'This sketch is full',
        message: `A sketch holds up to ${MAX_SKETCH_ELEMENTS} symbols and lines. Remove one to add another.`,
        tone: 'warning',
      });
      return;
    }
    if (nextState.elements !== elements) setHistory([...history, state]);
    haptics.playSelection();
    storeState(nextState);
  }

  return {
    state,
    selectedElement,
    tool,
    setTool,
    labelText: labelDraft ?? selectedElement?.label ?? '',
    canUndo: history.length > 0,

    previewStroke: (stroke: Point[]) => applyStroke(state, tool, stroke),
    finishStroke: (stroke: Point[]) => commitState(applyStroke(state, tool, stroke)),
    addLine: () => commitState(appendElement(state, DEFAULT_LINE)),

    addSymbol(symbol: SketchSymbol): void {
      setTool('move');
      commitState(appendElement(state, createSymbol(symbol, elements)));
    },

    selectNextElement(): void {
      if (elements.length === 0) return;
      storeState({ elements, selectedIndex: ((selectedIndex ?? -1) + 1) % elements.length });
    },

    moveSelection(offset: Point): void {
      if (!selectedElement) return;
      commitState(updateSelectedElement(state, (element) => moveElement(element, offset)));
    },

    changeLabel(text: string): void {
      if (labelDraft === null) setHistory([...history, state]);
      storeState(
        updateSelectedElement(state, (element) => ({
          ...element,
          label: normalizeLabel(element, text),
        })),
      );
      setLabelDraft(text);
    },

    finishLabel: () => setLabelDraft(null),

    removeSelection(): void {
      const otherElements = elements.filter((_, index) => index !== selectedIndex);
      commitState({ elements: otherElements, selectedIndex: null });
    },

    undoEdit(): void {
      const previousState = history.at(-1);
      if (!previousState) return;
      setHistory(history.slice(0, -1));
      storeState(previousState);
    },
  };
}
