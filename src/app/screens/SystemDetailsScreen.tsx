import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ReadingsFields } from '@/components/system/ReadingsFields';
import { SuggestionField } from '@/components/system/SuggestionField';
import { Card } from '@/components/ui/Card';
import { FieldPair } from '@/components/ui/FieldPair';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { editRecord } from '@/domain/inspectionEdits';
import { createSystemFormSchema, convertToSystemFormValues } from '@/domain/systemForm';
import type { SystemValues } from '@/domain/systemSummary';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

const TANK_MATERIALS = ['Concrete', 'Plastic', 'Fiberglass', 'Steel'];
const WEATHER_CONDITIONS = ['Dry', 'Raining', 'Recent rain', 'Snow', 'Frozen ground'];

export function SystemDetailsScreen({ navigation }: ScreenProps<'SystemDetails'>) {
  const system = useInspectionSelector((inspection) => inspection.system);
  const editInspection = useEditInspection();
  const [schema] = useState(() => createSystemFormSchema(new Date().getFullYear()));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: convertToSystemFormValues(system),
  });
  const { control } = form;

  function saveDetails(values: SystemValues): void {
    editInspection((inspection) => editRecord(inspection, 'system', values));
    navigation.goBack();
  }

  return (
    <FormSheet title="System details" submitLabel="Save" form={form} onSubmit={saveDetails}>
      <SectionHeading title="Tank readings" detail="Every field is optional" />
      <ReadingsFields form={form} />

      <SectionHeading title="Household" />
      <Card>
        <FieldPair>
          <FormTextField control={control} name="bedrooms" label="Bedrooms" inputMode="numeric" />
          <FormTextField control={control} name="occupants" label="Occupants" inputMode="numeric" />
        </FieldPair>
      </Card>

      <SectionHeading title="Tank" />
      <Card>
        <FieldPair>
          <FormTextField
            control={control}
            name="tankGallons"
            label="Capacity (gal)"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="yearInstalled"
            label="Year installed"
            inputMode="numeric"
          />
        </FieldPair>
        <SuggestionField
          control={control}
          name="tankMaterial"
          label="Material"
          suggestions={TANK_MATERIALS}
        />
      </Card>

      <SectionHeading title="Records and conditions" />
      <Card>
        <FormTextField
          control={control}
          name="lastPumped"
          label="Last pumped"
          placeholder="Month and year, or unknown"
        />
        <FormTextField
          control={control}
          name="permitNumber"
          label="Permit number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SuggestionField
          control={control}
          name="weather"
          label="Weather"
          suggestions={WEATHER_CONDITIONS}
        />
      </Card>
    </FormSheet>
  );
}
