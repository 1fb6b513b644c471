import { DrawingSurface } from '@/components/drawing/DrawingSurface';
import type { Point } from '@/domain/drawing';
import { describeElement, describeSketch } from '@/domain/sketch';
import { getSelectedElement } from '@/hooks/sketch/sketchStrokes';
import type { SketchEditor } from '@/hooks/sketch/useSketchEditor';
import { SKETCH_HEIGHT, SKETCH_WIDTH } from '@/report/graphics/sketchLayout';
import { renderSketchSvg } from '@/report/graphics/sketchSvg';

const MOVE_STEP = 0.05;

export function SketchSurface({ editor }: { editor: SketchEditor }) {
  const { state, selectedElement } = editor;
  const selectionText = selectedElement ? ` Selected: ${describeElement(selectedElement)}.` : '';

  // A screen reader takes over dragging, so these actions stand in for it.
  const actions: Record<string, () => void> = {
    'Select next': editor.selectNextElement,
    'Move left': () => editor.moveSelection([-MOVE_STEP, 0]),
    'Move right': () => editor.moveSelection([MOVE_STEP, 0]),
    'Move up': () => editor.moveSelection([0, -MOVE_STEP]),
    'Move down': () => editor.moveSelection([0, MOVE_STEP]),
    'Add line': editor.addLine,
  };

  function renderPreview(stroke: Point[]): string {
    const preview = editor.previewStroke(stroke);
    return renderSketchSvg(preview.elements, getSelectedElement(preview));
  }

  return (
    <DrawingSurface
      label={`Drawing area. ${describeSketch(state.elements)}${selectionText}`}
      aspectRatio={SKETCH_WIDTH / SKETCH_HEIGHT}
      renderSvg={renderPreview}
      onStrokeEnd={editor.finishStroke}
      accessibilityActions={Object.keys(actions).map((name) => ({ name, label: name }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
    />
  );
}
