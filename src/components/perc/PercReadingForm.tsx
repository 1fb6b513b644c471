import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { HeroCard } from '@/components/ui/HeroCard';
import { computeReadingMpi, formatMpi, parseInches, parseMinutes } from '@/domain/perc';
import { percFormSchema, type PercFormValues } from '@/domain/percForm';
import type { PercReadingInput } from '@/domain/percReadings';
import { FieldPair } from '../ui/FieldPair';

import { FractionKeys } from './FractionKeys';

interface PercReadingFormProps {
  title: string;
  defaultValues: PercFormValues;
  onSubmit(input: PercReadingInput): void;
  /** Shown below the form. */
  children?: ReactNode;
}

export function PercReadingForm({ defaultValues, children, ...sheetProps }: PercReadingFormProps) {
  const form = useForm({ resolver: zodResolver(percFormSchema), defaultValues });
  const { control, setFocus, setValue } = form;
  const [minutesText, inchesText] = useWatch({ control, name: ['minutes', 'inches'] });
  const minutes = parseMinutes(minutesText);
  const inches = parseInches(inchesText);
  const mpi = minutes === null || inches === null ? null : computeReadingMpi({ minutes, inches });

  return (
    <FormSheet form={form} submitLabel="Save reading" {...sheetProps}>
      <Card>
        <FormTextField
          control={control}
          name="holeLabel"
          label="Hole label"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('minutes')}
        />
        <FieldPair>
          <FormTextField
            control={control}
            name="minutes"
            label="Minutes"
            inputMode="decimal"
            autoComplete="off"
          />
          <FormTextField
            control={control}
            name="inches"
            label="Inches dropped"
            inputMode="decimal"
            autoComplete="off"
          />
        </FieldPair>
        <FractionKeys
          inchesText={inchesText}
          onChange={(text) => setValue('inches', text, { shouldDirty: true, shouldValidate: true })}
        />
      </Card>
      <HeroCard title="This reading" value={formatMpi(mpi)} unit="min/inch" />
      {children}
    </FormSheet>
  );
}
