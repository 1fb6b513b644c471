import { StyleSheet, View } from 'react-native';

import { DRAWING_MAX_FONT_SCALE } from '@/components/drawing/ToolButton';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { describeElement, MAX_SKETCH_LABEL_LENGTH } from '@/domain/sketch';
import type { SketchEditor } from '@/hooks/sketch/useSketchEditor';

function getHint({ tool, state }: SketchEditor): string {
  if (tool === 'line') return 'Drag to draw a line, then type its distance.';
  if (state.elements.length === 0) return 'Tap a symbol to add it, then drag it into place.';
  return 'Drag to move. Tap to label or remove.';
}

/** Has one height with and without a selection, so the sketch never moves under the finger. */
export function SketchSelectionBar({ editor }: { editor: SketchEditor }) {
  const { selectedElement } = editor;

  if (!selectedElement) {
    return (
      <View style={styles.hint}>
        <Text
          variant="secondary"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={DRAWING_MAX_FONT_SCALE}
        >
          {getHint(editor)}
        </Text>
      </View>
    );
  }

  const isLine = selectedElement.kind === 'line';
  const label = isLine ? 'Distance' : 'Label';
  return (
    <Row>
      <Text variant="label" maxFontSizeMultiplier={DRAWING_MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      <Input
        label={label}
        value={editor.labelText}
        onChangeText={editor.changeLabel}
        onBlur={editor.finishLabel}
        placeholder={isLine ? 'Feet, or a name' : 'No label'}
        keyboardType={isLine ? 'numbers-and-punctuation' : 'default'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus={!isLine}
        maxLength={MAX_SKETCH_LABEL_LENGTH}
        maxFontSizeMultiplier={DRAWING_MAX_FONT_SCALE}
        style={styles.input}
      />
      <IconButton
        icon="trash-outline"
        label={`Remove ${describeElement(selectedElement)}`}
        color="danger"
        onPress={editor.removeSelection}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: sizes.button, justifyContent: 'center' },
  label: { flexShrink: 0 },
  input: { flex: 1 },
});
