import { StyleSheet, View } from 'react-native';

import { DRAWING_MAX_FONT_SCALE, ToolButton } from '@/components/drawing/ToolButton';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { AnnotationKind } from '@/domain/annotations';

const TOOLS: { kind: AnnotationKind; label: string; icon: IconName }[] = [
  { kind: 'arrow', label: 'Arrow', icon: 'arrow-forward' },
  { kind: 'circle', label: 'Circle', icon: 'ellipse-outline' },
  { kind: 'freehand', label: 'Freehand', icon: 'pencil' },
];

const HINTS: Record<AnnotationKind, string> = {
  arrow: 'Drag toward what to point at.',
  circle: 'Drag across what to circle.',
  freehand: 'Draw with your finger.',
};

interface MarkupToolsProps {
  tool: AnnotationKind;
  onChange(tool: AnnotationKind): void;
}

export function MarkupTools({ tool, onChange }: MarkupToolsProps) {
  return (
    <View style={styles.tools}>
      <Row canWrap role="radiogroup" aria-label="Tool">
        {TOOLS.map(({ kind, label, icon }) => (
          <ToolButton
            key={kind}
            label={label}
            icon={icon}
            isSelected={kind === tool}
            onPress={() => onChange(kind)}
            style={styles.tool}
          />
        ))}
      </Row>
      <Text
        variant="secondary"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={DRAWING_MAX_FONT_SCALE}
      >
        {HINTS[tool]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.sm },
  tool: { flexBasis: 0 },
});
