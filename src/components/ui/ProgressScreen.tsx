import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

import { Button } from './Button';
import { EmptyState, MESSAGE_WIDTH } from './EmptyState';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';
import { Text } from './Text';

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
  const { fontScale } = useLayout();
  return (
    <Screen
      header={header}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <EmptyState icon={icon} title={title} message={`${Math.round(fraction * 100)}%`}>
        <View style={[styles.progress, { maxWidth: MESSAGE_WIDTH * fontScale }]}>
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
  progress: { width: '100%', gap: spacing.lg },
});
