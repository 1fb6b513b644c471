import { StyleSheet } from 'react-native';

import { radius, sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tinted';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const tint = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, variant === 'tinted' && [styles.tinted, tint]]}
    >
      <Icon name={icon} color={colors[color]} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  tinted: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
