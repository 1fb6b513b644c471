import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { UNLOCKED_NOTICE } from './purchaseText';

export function PurchaseSuccess() {
  const { statusColors } = useTheme();

  return (
    <View aria-live="polite" style={styles.container}>
      <IconDisc name="checkmark" size={96} colors={statusColors.pass} />
      <Text variant="title" role="heading" isCentered>
        {UNLOCKED_NOTICE.title}
      </Text>
      <Text color="textSecondary" isCentered>
        {UNLOCKED_NOTICE.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
