import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Gives the card an orange border. */
  isAccented?: boolean;
  /** Makes the whole card one button. */
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isAccented = false, action, style }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: isAccented ? colors.primary : colors.border,
      boxShadow: `0 2px 6px ${colors.shadow}`,
    },
    style,
  ];
  if (!action) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable {...action} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
});
