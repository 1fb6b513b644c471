import { Keyboard, StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/appContexts';
import { formatTapeFraction, replaceFraction } from '@/domain/tapeFraction';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

const FRACTIONS = Array.from({ length: 15 }, (_, index) => formatTapeFraction((index + 1) / 16));

interface FractionKeysProps {
  inchesText: string;
  onChange(inchesText: string): void;
}

/** The marks of a tape measure. A decimal keypad has neither a slash nor a space. */
export function FractionKeys({ inchesText, onChange }: FractionKeysProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  // Five or three keys to a row, since both divide 15.
  const flexBasis = useLayout().isCompact ? '30%' : '18%';

  function selectFraction(fraction: string): void {
    haptics.playSelection();
    Keyboard.dismiss();
    onChange(replaceFraction(inchesText, fraction));
  }

  return (
    <Field label="Tape fraction" isOptional hint="For 2 7/8, type 2 and then tap 7/8.">
      <Row role="radiogroup" aria-label="Tape fraction" gap="xs" canWrap>
        {FRACTIONS.map((fraction) => {
          const isSelected = inchesText === replaceFraction(inchesText, fraction);
          return (
            <Touchable
              key={fraction}
              role="radio"
              label={`${fraction} inch`}
              aria-checked={isSelected}
              onPress={() => selectFraction(fraction)}
              style={[
                styles.key,
                {
                  flexBasis,
                  backgroundColor: isSelected ? colors.inverseSurface : colors.surfaceMuted,
                },
              ]}
            >
              <Text
                variant={fraction.endsWith('/16') ? 'secondary' : 'cardTitle'}
                color={isSelected ? 'onInverseSurface' : 'text'}
              >
                {fraction}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
});
