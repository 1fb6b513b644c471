import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

/** At the default text size. */
export const MESSAGE_WIDTH = 320;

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
  const { isNarrow, isShort, fontScale } = useLayout();
  const hasRoomForIcon = !isNarrow && !isShort;
  return (
    <View style={[styles.container, hasRoomForIcon && styles.padded]}>
      {hasRoomForIcon && (
        <IconDisc
          name={icon}
          size={80}
          colors={{ tint: colors.primaryTintStrong, onTint: colors.link }}
        />
      )}
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={{ maxWidth: MESSAGE_WIDTH * fontScale }}>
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
    padding: spacing.sm,
  },
  padded: { paddingVertical: spacing.xl },
});
