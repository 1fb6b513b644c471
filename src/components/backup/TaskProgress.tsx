import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface TaskProgressProps {
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
}

export function TaskProgress({ fraction, ...text }: TaskProgressProps) {
  return (
    <EmptyState {...text}>
      <View style={styles.progress}>
        <ProgressBar label={text.title} fraction={fraction} />
        <Text variant="label" color="textSecondary" isCentered aria-hidden>
          {Math.round(fraction * 100)}%
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.sm },
});
