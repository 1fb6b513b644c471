import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Defaults to `label`. Give one where several buttons share their visible text. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, statusColors }: Theme, variant: ButtonVariant) {
  const { solid, onSolid } = statusColors.fail;
  return {
    primary: {
      backgroundColor: colors.primary,
      borderColor: colors.primary,
      contentColor: colors.onPrimary,
    },
    secondary: {
      backgroundColor: colors.surface,
      borderColor: colors.inputBorder,
      contentColor: colors.text,
    },
    danger: { backgroundColor: solid, borderColor: solid, contentColor: onSolid },
    link: { backgroundColor: 'transparent', borderColor: 'transparent', contentColor: colors.link },
    dangerLink: {
      backgroundColor: 'transparent',
      borderColor: 'transparent',
      contentColor: colors.danger,
    },
  }[variant];
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { backgroundColor, borderColor, contentColor } = getButtonColors(useTheme(), variant);
  const { isNarrow } = useLayout();
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, !isLink && styles.filled, { backgroundColor, borderColor }, style]}
    >
      {isBusy && <ActivityIndicator color={contentColor} />}
      {icon && !isBusy && !isNarrow && (
        <Icon name={icon} color={contentColor} size={isLink ? 20 : 22} />
      )}
      <Text
        variant={isLink ? 'bodyStrong' : 'cardTitle'}
        isCentered
        style={{ color: contentColor }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  filled: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
