import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

/** A footer's buttons: stacked, or side by side on a phone in landscape. */
export function ButtonGroup({ children }: { children: ReactNode }) {
  const { isShort } = useLayout();
  return (
    <View style={[styles.group, isShort && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={isShort && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
