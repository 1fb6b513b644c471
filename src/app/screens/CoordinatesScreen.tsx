import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { CaptureFailureBanner } from '@/components/site/CaptureFailureBanner';
import { CoordinateField } from '@/components/site/CoordinateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { formatPosition, type Axis } from '@/domain/coordinates';
import { convertToCoordinatesFormValues, coordinatesFormSchema } from '@/domain/coordinatesForm';
import { editRecord } from '@/domain/inspectionEdits';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

export function CoordinatesScreen({ navigation, route }: ScreenProps<'Coordinates'>) {
  const storedPosition = useInspectionSelector(({ gps }) => gps.position);
  const editInspection = useEditInspection();
  const form = useForm({
    resolver: zodResolver(coordinatesFormSchema),
    defaultValues: convertToCoordinatesFormValues(storedPosition),
  });

  function fillPair(pair: Record<Axis, number>): void {
    form.reset(convertToCoordinatesFormValues(pair), { keepDefaultValues: true });
  }

  function saveCoordinates(pair: Record<Axis, number>): void {
    const position = { ...pair, accuracyM: null, capturedAt: null };
    // Saving a captured position unchanged keeps its accuracy and time.
    const isUnchanged =
      storedPosition !== null &&
      formatPosition({ ...storedPosition, accuracyM: null }) === formatPosition(position);
    if (!isUnchanged) editInspection((inspection) => editRecord(inspection, 'gps', { position }));
    navigation.goBack();
  }

  return (
    <FormSheet
      title="Coordinates"
      submitLabel="Save coordinates"
      form={form}
      onSubmit={saveCoordinates}
    >
      {route.params.isAccessDenied && <CaptureFailureBanner failure="denied" />}
      <CoordinateField axis="latitude" control={form.control} onPastePair={fillPair} />
      <CoordinateField axis="longitude" control={form.control} onPastePair={fillPair} />
    </FormSheet>
  );
}
