import { useEffect } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { tankReadingsSchema, type SystemFormValues } from '@/domain/systemForm';
import { createSolidsInsight, type SystemValues } from '@/domain/systemSummary';
import { FieldPair } from '../ui/FieldPair';

import { SystemInsights } from './SystemInsights';
import { TankDiagram } from './TankDiagram';

export type SystemForm = UseFormReturn<SystemFormValues, unknown, SystemValues>;

const READING_NAMES = ['liquidDepthInches', 'sludgeInches', 'scumInches'] as const;

export function ReadingsFields({ form: { control, trigger } }: { form: SystemForm }) {
  const [liquidDepthInches, sludgeInches, scumInches] = useWatch({ control, name: READING_NAMES });
  const { isSubmitted } = useFormState({ control });

  // One rule spans the three readings, so correcting any of them must clear its error.
  useEffect(() => {
    if (isSubmitted) void trigger(READING_NAMES);
  }, [isSubmitted, trigger, liquidDepthInches, sludgeInches, scumInches]);

  const readings = tankReadingsSchema.safeParse({
    liquidDepthInches,
    sludgeInches,
    scumInches,
  }).data;
  const insight = readings && createSolidsInsight(readings);

  return (
    <Card>
      <FormTextField
        control={control}
        name="liquidDepthInches"
        label="Liquid depth (in)"
        hint="Tank floor to surface, with both layers."
        inputMode="decimal"
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="sludgeInches"
          label="Sludge (in)"
          inputMode="decimal"
        />
        <FormTextField control={control} name="scumInches" label="Scum (in)" inputMode="decimal" />
      </FieldPair>
      {insight && <SystemInsights insights={[insight]} />}
      {readings && <TankDiagram readings={readings} />}
    </Card>
  );
}
