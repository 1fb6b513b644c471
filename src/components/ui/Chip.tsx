import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: IconName;
  /** Makes the chip one option of a group. Leave it out for a plain action. */
  isSelected?: boolean;
  isAccented?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  isAccented,
}: ChipProps) {
  const { colors } = useTheme();
  let look = { fill: colors.surface, edge: colors.inputBorder, ink: colors.text };
  if (isAccented) look = { fill: colors.primaryTint, edge: colors.primary, ink: colors.link };
  if (isSelected) {
    const fill = colors.inverseSurface;
    look = { fill, edge: fill, ink: colors.onInverseSurface };
  }
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: look.fill, borderColor: look.edge }]}
    >
      {icon && <Icon name={icon} color={look.ink} size={18} />}
      <Text variant="label" style={{ color: look.ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
