import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { describeElement, MAX_SKETCH_LABEL_LENGTH } from '@/domain/sketch';
import { useLayout } from '@/hooks/useLayout';

import type { SketchEditor } from './useSketchEditor';

/** The bar does not scroll, so its hint and label grow less, to leave room for the sketch. */
const MAX_TEXT_SCALE = 1.3;

function getHint({ tool, state }: SketchEditor): string {
  if (tool === 'line') return 'Drag on the sketch to draw a line, then type its distance.';
  if (state.elements.length === 0) return 'Tap a symbol to add it, then drag it into place.';
  return 'Drag anything to move it. Tap it to label or remove it.';
}

/** Has one height with and without a selection, so the sketch never moves under the finger. */
export function SketchSelectionBar({ editor }: { editor: SketchEditor }) {
  const { selectedElement } = editor;
  const { fontScale } = useLayout();
  const minHeight = sizes.button * Math.max(1, Math.min(fontScale, MAX_TEXT_SCALE));

  if (!selectedElement) {
    return (
      <View style={[styles.hint, { minHeight }]}>
        <Text color="textSecondary" isCentered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {getHint(editor)}
        </Text>
      </View>
    );
  }

  const isLine = selectedElement.kind === 'line';
  const label = isLine ? 'Distance' : 'Label';
  return (
    <Row style={{ minHeight }}>
      <Text variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.label}>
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
        selectTextOnFocus
        maxLength={MAX_SKETCH_LABEL_LENGTH}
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
  hint: { justifyContent: 'center' },
  label: { flexShrink: 0 },
  input: { flex: 1 },
});
