import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { inputStyles } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  text: string;
  icon: IconName;
  isExpanded: boolean;
  onPress(): void;
}

/** A button with the style of an input, which opens a picker. */
export function FieldButton({ label, text, icon, isExpanded, onPress }: FieldButtonProps) {
  const { colors } = useTheme();
  const borderColor = isExpanded ? colors.primary : colors.inputBorder;
  return (
    <Touchable
      label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={[
        inputStyles.box,
        styles.button,
        { backgroundColor: colors.inputBackground, borderColor },
      ]}
    >
      <Text>{text}</Text>
      <Icon name={icon} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
