import { InspectionForm } from '@/components/inspection/InspectionForm';
import { toPackOption } from '@/components/inspection/packOptions';
import { useDialogs } from '@/contexts/dialogContext';
import type { InspectionFormValues } from '@/domain/forms';
import { editDetails, editRecord } from '@/domain/inspectionEdits';
import { useInspectionPack, useLatestPacks } from '@/hooks/useCodePacks';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import type { ScreenProps } from '../navigation/routes';

export function EditDetailsScreen({ navigation }: ScreenProps<'EditDetails'>) {
  const details = useInspectionSelector((inspection) => inspection.details);
  const editInspection = useEditInspection();
  const { showMessage } = useDialogs();
  const recordedPack = useInspectionPack();
  const otherPacks = useLatestPacks().filter((pack) => pack.id !== details.codePackId);
  const { address, clientName, clientEmail, systemType, codePackId, date } = details;

  async function saveDetails({ codePackId: packId, ...input }: InspectionFormValues) {
    const pack = otherPacks.find(({ id }) => id === packId) ?? recordedPack;
    if (pack) {
      editInspection((inspection) => editDetails(inspection, input, pack));
    } else if (input.systemType === systemType) {
      editInspection((inspection) => editRecord(inspection, 'details', input));
    } else {
      return showMessage({
        tone: 'warning',
        title: `${details.codePackName} is not on this device`,
        message: 'To change the system type, download that code pack in Settings or pick another.',
      });
    }
    navigation.goBack();
  }

  return (
    <InspectionForm
      title="Edit details"
      submitLabel="Save"
      systemTypeHint="Changing it keeps the answers you already gave."
      packOptions={[
        { id: codePackId, name: details.codePackName, version: details.codePackVersion },
        ...otherPacks,
      ].map(toPackOption)}
      defaultValues={{ address, clientName, clientEmail, systemType, codePackId, date }}
      onSubmit={saveDetails}
    />
  );
}
