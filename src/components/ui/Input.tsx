import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid, style, onFocus, onBlur, ...props }: InputProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        inputStyles.box,
        inputStyles.text,
        props.multiline && inputStyles.multiline,
        {
          color: colors.text,
          backgroundColor: colors.inputBackground,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        style,
      ]}
      {...props}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  text: {
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
});
