import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { fonts } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { ScrollIntoView } from './ScrollIntoView';
import type { Option } from './SegmentedControl';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** On iOS the picker is a wheel that opens below the field. Elsewhere it opens its own menu. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.text, fontFamily: fonts.regular }}
      style={!isWheel && styles.menuTarget}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden={!isWheel}>
          <FieldButton
            label={fieldProps.label}
            text={options.find((option) => option.value === value)?.label ?? ''}
            icon={isWheelOpen ? 'chevron-up' : 'chevron-down'}
            isExpanded={isWheelOpen}
            onPress={toggleWheel}
          />
        </View>
        {!isWheel && picker}
        {isWheel && isWheelOpen && <ScrollIntoView>{picker}</ScrollIntoView>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Android's screen reader skips a view whose opacity is exactly 0.
  menuTarget: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
