import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="secondary" color="textSecondary">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
});
