import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, Omit<InputProps, 'style' | 'value' | 'onChangeText'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  style,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <Field {...{ label, isOptional, hint, style }} error={error?.message}>
          <Input
            ref={field.ref}
            label={label}
            accessibilityHint={error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            isInvalid={error !== undefined}
            {...inputProps}
          />
        </Field>
      )}
    />
  );
}
