import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase bedrooms". */
  quantityName: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep(step: -1 | 1): void;
  /** The current value. */
  children: ReactNode;
}

export function Stepper({
  quantityName,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        variant="tinted"
        icon="remove"
        label={`Decrease ${quantityName}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        variant="tinted"
        icon="add"
        label={`Increase ${quantityName}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
