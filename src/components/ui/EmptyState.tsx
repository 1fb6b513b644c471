import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The way forward. */
  children?: ReactNode;
}

/** Fills the space of content that is absent: nothing yet, no match, or an error. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <IconDisc
        name={icon}
        size={80}
        colors={{ tint: colors.primaryTintStrong, onTint: colors.link }}
      />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  message: { maxWidth: 320 },
});
