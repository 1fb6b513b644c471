import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { inspectionFormSchema, type InspectionFormValues } from '@/domain/forms';
import { SYSTEM_TYPE_LABELS, SYSTEM_TYPES } from '@/domain/systemType';

const SYSTEM_TYPE_OPTIONS = SYSTEM_TYPES.map((value) => ({
  value,
  label: SYSTEM_TYPE_LABELS[value],
}));

interface InspectionFormProps {
  title: string;
  submitLabel: string;
  defaultValues: InspectionFormValues;
  packOptions: Option<string>[];
  systemTypeHint: string;
  banner?: ReactNode;
  onSubmit(values: InspectionFormValues): void | Promise<void>;
}

export function InspectionForm({
  defaultValues,
  packOptions,
  systemTypeHint,
  banner,
  ...sheetProps
}: InspectionFormProps) {
  const form = useForm({ resolver: zodResolver(inspectionFormSchema), defaultValues });
  const { control, setFocus } = form;
  return (
    <FormSheet form={form} {...sheetProps}>
      {banner}
      <Card>
        <FormTextField
          control={control}
          name="address"
          label="Property address"
          placeholder="Street, city, state ZIP"
          multiline
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('clientName')}
        />
        <FormTextField
          control={control}
          name="clientName"
          label="Client name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('clientEmail')}
        />
        <FormTextField
          control={control}
          name="clientEmail"
          label="Client email"
          isOptional
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="systemType"
          render={({ field: { value, onChange } }) => (
            <SelectField
              label="System type"
              hint={systemTypeHint}
              options={SYSTEM_TYPE_OPTIONS}
              {...{ value, onChange }}
            />
          )}
        />
        <Controller
          control={control}
          name="codePackId"
          render={({ field: { value, onChange } }) => (
            <SelectField label="Code pack" options={packOptions} {...{ value, onChange }} />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange } }) => (
            <DateField label="Inspection date" {...{ value, onChange }} />
          )}
        />
      </Card>
    </FormSheet>
  );
}
