import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { parseOptionalNumberInput, type NumberRules } from '@/domain/numberInput';
import { FieldError } from '../ui/FieldError';

const VALUE_RULES: NumberRules = { maxDecimalPlaces: 2, min: 0, max: 99_999 };

interface ItemValueFieldProps {
  itemLabel: string;
  unit: string;
  value: number | null;
  onChange(value: number | null): void;
}

/** Text that is not a number stores no value, so that an earlier reading never prints instead. */
export function ItemValueField({ itemLabel, unit, value, onChange }: ItemValueFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const error = parseOptionalNumberInput(typedText ?? '', VALUE_RULES)?.error;
  return (
    <>
      <Row gap="md">
        <Input
          label={`Reading in ${unit}: ${itemLabel}`}
          placeholder="Reading"
          inputMode="decimal"
          value={typedText ?? value?.toString() ?? ''}
          isInvalid={error !== undefined}
          onChangeText={(text) => {
            setTypedText(text);
            onChange(parseOptionalNumberInput(text, VALUE_RULES)?.value ?? null);
          }}
          onBlur={() => setTypedText(error ? typedText : null)}
          style={styles.input}
        />
        <Text variant="bodyStrong" color="textSecondary">
          {unit}
        </Text>
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { width: '60%', maxWidth: 200 },
});
