import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { FieldError } from '../ui/FieldError';

const CONTROL_WIDTH = 188;

interface InputRowProps {
  label: string;
  unit?: string;
  error?: string;
  children: ReactNode;
}

/** A calculator's label beside its control, or above it when there is no room. */
export function InputRow({ label, unit, error, children }: InputRowProps) {
  const { isCompact, fontScale } = useLayout();
  return (
    <View style={styles.field}>
      <Row isSpread canWrap>
        <View>
          <Text variant="bodyStrong">{label}</Text>
          {unit ? (
            <Text variant="secondary" color="textSecondary">
              {unit}
            </Text>
          ) : null}
        </View>
        <View style={{ width: isCompact ? '100%' : CONTROL_WIDTH * fontScale }}>{children}</View>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
