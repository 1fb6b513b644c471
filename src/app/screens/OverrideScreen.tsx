import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { overrideFormSchema } from '@/domain/forms';
import type { ResultOverride } from '@/domain/inspection';
import { editRecord } from '@/domain/inspectionEdits';
import { computeItemResult, STATUS_LABELS } from '@/domain/result';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

const RESULT_OPTIONS = overrideFormSchema.shape.result.options.map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

export function OverrideScreen({ navigation }: ScreenProps<'Override'>) {
  const override = useInspectionSelector(({ verdict }) => verdict.override);
  const itemResult = useInspectionSelector(computeItemResult);
  const editInspection = useEditInspection();
  const form = useForm<ResultOverride>({
    resolver: zodResolver(overrideFormSchema),
    defaultValues: override ?? { result: itemResult === 'fail' ? 'pass' : 'fail', reason: '' },
  });

  function saveOverride(newOverride: ResultOverride | null): void {
    editInspection((inspection) => editRecord(inspection, 'verdict', { override: newOverride }));
    navigation.goBack();
  }

  return (
    <FormSheet
      title="Override result"
      submitLabel="Save override"
      form={form}
      onSubmit={saveOverride}
    >
      <Banner
        title={`The checklist gives ${STATUS_LABELS[itemResult]}`}
        message="Your result and reason print on the first page instead."
        action={
          override ? { label: 'Remove override', onPress: () => saveOverride(null) } : undefined
        }
      />
      <Card>
        <Controller
          control={form.control}
          name="result"
          render={({ field: { value, onChange } }) => (
            <Field label="Overall result">
              <SegmentedControl role="radio" options={RESULT_OPTIONS} {...{ value, onChange }} />
            </Field>
          )}
        />
        <FormTextField control={form.control} name="reason" label="Reason" multiline />
      </Card>
    </FormSheet>
  );
}
