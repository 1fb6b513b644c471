import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

interface ToolButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** A drawing in place of `icon`. */
  children?: ReactNode;
  /** Makes the button one tool of a group. Leave it out for a plain action. */
  isSelected?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The width of the longest one-word label, at the default text size. */
const MIN_WIDTH = 67;

/** Text around a drawing grows less, to leave the drawing room. */
export const DRAWING_MAX_FONT_SCALE = 1.3;

export function ToolButton({
  label,
  accessibilityLabel = label,
  icon,
  children,
  isSelected,
  onPress,
  style,
}: ToolButtonProps) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const contentColor = isSelected ? 'onInverseSurface' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          minWidth: MIN_WIDTH * Math.min(fontScale, DRAWING_MAX_FONT_SCALE),
          backgroundColor: isSelected ? colors.inverseSurface : colors.surface,
          borderColor: isSelected ? colors.inverseSurface : colors.inputBorder,
        },
        style,
      ]}
    >
      <View style={styles.picture}>
        {icon ? <Icon name={icon} color={colors[contentColor]} size={24} /> : children}
      </View>
      <Text
        variant="caption"
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={DRAWING_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.statusButton,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  picture: { width: 44, height: 28, alignItems: 'center', justifyContent: 'center' },
});
