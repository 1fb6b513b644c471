import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';

import { Button } from './Button';
import { Header } from './Header';
import { Screen } from './Screen';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves the validated values and closes the sheet. */
  onSubmit(values: Output): void | Promise<void>;
  children: ReactNode;
}

/** A page sheet that submits once, however often it is tapped, and asks before discarding. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  onSubmit,
  children,
}: FormSheetProps<Values, Output>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const runSave = useDiscardGuard(isDirty);
  const { isRunning, runTask } = useExclusiveTask();

  function submitForm(): void {
    if (!navigation.isFocused()) return;
    void runTask(form.handleSubmit((values) => runSave(() => onSubmit(values))));
  }

  return (
    <Screen
      header={<Header kind="sheet" title={title} />}
      footer={<Button label={submitLabel} isBusy={isRunning} onPress={submitForm} />}
    >
      {children}
    </Screen>
  );
}
