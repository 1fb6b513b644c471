import { useEffect } from 'react';

import { PercReadingForm } from '@/components/perc/PercReadingForm';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { convertToPercFormValues, createPercFormValues } from '@/domain/percForm';
import {
  addPercReading,
  deletePercReading,
  editPercReading,
  listPercReadings,
  type PercReadingInput,
} from '@/domain/percReadings';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

export function PercReadingScreen({ navigation, route }: ScreenProps<'PercReading'>) {
  const { createId } = useServices();
  const { askConfirmation } = useDialogs();
  const editInspection = useEditInspection();
  const readings = useInspectionSelector(listPercReadings);
  const reading = readings.find(({ id }) => id === route.params.readingId);
  const isDeleted = route.params.readingId !== undefined && reading === undefined;

  // Closing after the form has unmounted skips its question about unsaved changes.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function saveReading(input: PercReadingInput): void {
    editInspection((inspection) =>
      reading
        ? editPercReading(inspection, reading.id, input)
        : addPercReading(inspection, createId(), input),
    );
    navigation.goBack();
  }

  async function confirmDeletion(readingId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      tone: 'danger',
      title: 'Delete this reading?',
      message: 'It will no longer count toward the average.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) editInspection((inspection) => deletePercReading(inspection, readingId));
  }

  if (isDeleted) return null;
  return (
    <PercReadingForm
      title={reading ? 'Edit reading' : 'New reading'}
      defaultValues={reading ? convertToPercFormValues(reading) : createPercFormValues(readings)}
      onSubmit={saveReading}
    >
      {reading && (
        <Button
          variant="dangerLink"
          icon="trash-outline"
          label="Delete reading"
          onPress={() => confirmDeletion(reading.id)}
        />
      )}
    </PercReadingForm>
  );
}
