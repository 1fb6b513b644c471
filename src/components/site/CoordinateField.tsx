import { useController, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { parseCoordinatePair, type Axis } from '@/domain/coordinates';
import {
  isNegativeCoordinate,
  setCoordinateSign,
  type CoordinatesFormValues,
} from '@/domain/coordinatesForm';

const AXIS_TEXTS = {
  latitude: {
    label: 'Latitude',
    hint: 'Decimal degrees, such as 30.1902. You can paste both numbers here.',
    signOptions: [
      { value: 'positive', label: 'North (+)' },
      { value: 'negative', label: 'South (−)' },
    ],
  },
  longitude: {
    label: 'Longitude',
    hint: 'Choose West anywhere in the mainland US.',
    signOptions: [
      { value: 'negative', label: 'West (−)' },
      { value: 'positive', label: 'East (+)' },
    ],
  },
} as const;

interface CoordinateFieldProps {
  axis: Axis;
  control: Control<CoordinatesFormValues, unknown, Record<Axis, number>>;
  onPastePair(pair: Record<Axis, number>): void;
}

/** The sign lives in the text. The control below edits it, since keypads lack a minus key. */
export function CoordinateField({ axis, control, onPastePair }: CoordinateFieldProps) {
  const { label, hint, signOptions } = AXIS_TEXTS[axis];
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: axis });

  function changeText(text: string): void {
    // A pair that is being typed, key by key, is not complete yet.
    const pair = text.slice(0, -1) === value ? null : parseCoordinatePair(text);
    if (pair) onPastePair(pair);
    else onChange(text);
  }

  return (
    <Card>
      <Field label={label} hint={hint} error={error?.message}>
        <Input
          ref={ref}
          label={label}
          value={value}
          onChangeText={changeText}
          onBlur={onBlur}
          isInvalid={error !== undefined}
          inputMode="decimal"
          autoComplete="off"
        />
      </Field>
      <SegmentedControl
        role="radio"
        options={signOptions}
        value={isNegativeCoordinate(value) ? 'negative' : 'positive'}
        onChange={(sign) => onChange(setCoordinateSign(value, sign === 'negative'))}
      />
    </Card>
  );
}
