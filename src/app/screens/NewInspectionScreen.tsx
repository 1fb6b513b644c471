import { InspectionForm } from '@/components/inspection/InspectionForm';
import { InspectionScope } from '@/components/inspection/InspectionScope';
import { toPackOption } from '@/components/inspection/packOptions';
import { Banner } from '@/components/ui/Banner';
import { formatShortDate, getToday } from '@/domain/dates';
import type { Inspection } from '@/domain/inspection';
import { useDefaultPack, useLatestPacks } from '@/hooks/useCodePacks';
import { useInspection } from '@/hooks/useInspection';
import { useInspectionCreation } from '@/hooks/useInspectionCreation';

import type { ScreenProps } from '../navigation/routes';

export function NewInspectionScreen({ route }: ScreenProps<'NewInspection'>) {
  const { previousVisitId } = route.params;
  if (!previousVisitId) return <NewInspectionForm previousVisit={null} />;
  return (
    <InspectionScope inspectionId={previousVisitId}>
      <ReturnVisitForm />
    </InspectionScope>
  );
}

function ReturnVisitForm() {
  return <NewInspectionForm previousVisit={useInspection()} />;
}

function NewInspectionForm({ previousVisit }: { previousVisit: Inspection | null }) {
  const packs = useLatestPacks();
  const defaultPack = useDefaultPack();
  const { submitNewInspection } = useInspectionCreation();
  const details = previousVisit?.details;
  const findPack = (id?: string) => packs.find((pack) => pack.id === id) ?? defaultPack;
  return (
    <InspectionForm
      title={details ? 'Inspect again' : 'New inspection'}
      submitLabel="Create"
      packOptions={packs.map(toPackOption)}
      systemTypeHint="Sets the checklist. You can change it later."
      defaultValues={{
        address: details?.address ?? '',
        clientName: details?.clientName ?? '',
        clientEmail: details?.clientEmail ?? '',
        systemType: details?.systemType ?? 'gravity',
        codePackId: findPack(details?.codePackId).id,
        date: getToday(),
      }}
      banner={
        details && (
          <Banner
            icon="repeat"
            title={`Copied from ${formatShortDate(details.date)}`}
            message="The system details and sketch come along. Answers, photos and signatures start fresh."
          />
        )
      }
      onSubmit={({ codePackId, ...input }) =>
        submitNewInspection(input, findPack(codePackId), previousVisit)
      }
    />
  );
}
