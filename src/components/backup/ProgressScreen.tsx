import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface ProgressScreenProps {
  header: ReactNode;
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function ProgressScreen({
  header,
  icon,
  title,
  message,
  fraction,
  onCancel,
}: ProgressScreenProps) {
  return (
    <Screen
      header={header}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <EmptyState icon={icon} title={title} message={`${Math.round(fraction * 100)}%`}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 320, gap: spacing.lg },
});
