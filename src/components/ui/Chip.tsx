import { StyleSheet } from 'react-native';

import { sizes, spacing, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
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

function getChipColors(
  { colors }: Theme,
  { isSelected, isAccented }: Pick<ChipProps, 'isSelected' | 'isAccented'>,
) {
  if (isSelected) {
    return {
      backgroundColor: colors.inverseSurface,
      borderColor: colors.inverseSurface,
      contentColor: colors.onInverseSurface,
    };
  }
  if (isAccented) {
    return {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
      contentColor: colors.link,
    };
  }
  return {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    contentColor: colors.text,
  };
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  isAccented,
}: ChipProps) {
  const { backgroundColor, borderColor, contentColor } = getChipColors(useTheme(), {
    isSelected,
    isAccented,
  });
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      {icon && <InlineIcon name={icon} color={contentColor} size={18} />}
      <Text variant="label" style={{ color: contentColor }}>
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
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
  },
});
