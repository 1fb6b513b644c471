import { StyleSheet, View } from 'react-native';

import { diagramColors, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { SvgDrawing } from './SvgDrawing';

interface DiagramProps {
  svg: string;
  aspectRatio: number;
  /** What a screen reader announces. */
  label: string;
}

export function Diagram({ svg, aspectRatio, label }: DiagramProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { aspectRatio, borderColor: colors.border }]}
    >
      <SvgDrawing svg={svg} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: diagramColors.background,
  },
});
