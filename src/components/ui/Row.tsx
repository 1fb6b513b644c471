import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  canWrap?: boolean;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

export function Row({ gap = 'sm', canWrap, isSpread, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        canWrap && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
