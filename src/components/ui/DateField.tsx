import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/appContexts';
import { formatLongDate, getToday } from '@/domain/dates';

import { Field, type FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { ScrollIntoView } from './ScrollIntoView';

interface DateFieldProps extends FieldProps {
  /** A calendar date. */
  value: string | null;
  onChange(value: string): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices().views;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        text={value === null ? 'Choose a date' : formatLongDate(value)}
        icon="calendar-outline"
        isExpanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <ScrollIntoView>
          <DatePicker
            value={value ?? getToday()}
            onSelect={onChange}
            onDismiss={() => setIsOpen(false)}
          />
        </ScrollIntoView>
      )}
    </Field>
  );
}
