import { Controller, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import type { ProfileFormValues } from '@/domain/forms';

import { LogoField } from './LogoField';

export function ProfileFields({ form }: { form: UseFormReturn<ProfileFormValues> }) {
  const { control, setFocus } = form;
  const getNextFieldProps = (nextName: keyof ProfileFormValues) =>
    ({
      control,
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;
  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
          {...getNextFieldProps('company')}
        />
        <FormTextField
          name="company"
          label="Company"
          autoCapitalize="words"
          textContentType="organizationName"
          {...getNextFieldProps('licenseNumber')}
        />
        <FormTextField
          name="licenseNumber"
          label="License number"
          autoCapitalize="characters"
          autoComplete="off"
          {...getNextFieldProps('phone')}
        />
      </Card>
      <Card>
        <FormTextField
          name="phone"
          label="Phone"
          isOptional
          inputMode="tel"
          autoComplete="tel"
          {...getNextFieldProps('email')}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          isOptional
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="logoUri"
          render={({ field }) => <LogoField uri={field.value} onChange={field.onChange} />}
        />
      </Card>
    </>
  );
}
