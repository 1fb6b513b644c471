import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

/** Short fields side by side, or stacked where the screen is narrow or the text large. */
export function FieldPair({ children }: { children: ReactNode }) {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.pair, !isCompact && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!isCompact && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
