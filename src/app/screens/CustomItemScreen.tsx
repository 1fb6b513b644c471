import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useServices } from '@/contexts/appContexts';
import { addCustomItem, createCustomTemplateKey } from '@/domain/checklistEdits';
import { customItemFormSchema } from '@/domain/forms';
import { useEditInspection } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

export function CustomItemScreen({ navigation, route }: ScreenProps<'CustomItem'>) {
  const { section } = route.params;
  const { createId } = useServices();
  const editInspection = useEditInspection();
  const form = useForm({
    resolver: zodResolver(customItemFormSchema),
    defaultValues: { label: '' },
  });
  return (
    <FormSheet
      title="Add item"
      submitLabel="Add to checklist"
      form={form}
      onSubmit={({ label }) => {
        const templateKey = createCustomTemplateKey(createId());
        editInspection((inspection) => addCustomItem(inspection, { templateKey, section, label }));
        navigation.goBack();
      }}
    >
      <SectionHeading title={section} />
      <Card>
        <FormTextField
          control={form.control}
          name="label"
          label="What to check"
          hint="Word it as the good condition, like “Grease trap clear”. It is added to this inspection only."
          autoFocus
          returnKeyType="done"
        />
      </Card>
    </FormSheet>
  );
}
