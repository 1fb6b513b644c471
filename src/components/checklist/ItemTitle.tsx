import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function ItemTitle({ label, menuButton }: { label: string; menuButton: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text variant="cardTitle" style={[styles.label, !menuButton && styles.fullWidthLabel]}>
        {label}
      </Text>
      {menuButton}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row reaches into the card's padding, so the button's whole target is inside its parent.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -spacing.md,
    marginRight: -spacing.lg,
  },
  label: { flex: 1, paddingVertical: spacing.md },
  fullWidthLabel: { paddingRight: spacing.sm },
});
