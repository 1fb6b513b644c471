import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices, useStores } from '@/contexts/appContexts';
import type { CodePack } from '@/domain/codePack';
import type { Inspection } from '@/domain/inspection';
import { createInspection, type InspectionInput } from '@/domain/inspectionEdits';
import { copyFromPreviousVisit } from '@/domain/returnVisit';

interface InspectionCreation {
  /** Opens the form, or the Paywall once the free inspections are used. */
  openNewInspection(previousVisitId?: string): void;
  /** Stores the inspection and replaces the form with it. */
  submitNewInspection(
    input: InspectionInput,
    pack: CodePack,
    previousVisit: Inspection | null,
  ): Promise<void>;
}

/** The only path by which the user creates an inspection. */
export function useInspectionCreation(): InspectionCreation {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { inspections, entitlement } = useStores();
  return {
    openNewInspection(previousVisitId) {
      const newInspection = { previousVisitId };
      if (entitlement.canCreateInspection()) navigation.navigate('NewInspection', newInspection);
      else navigation.navigate('Paywall', { newInspection });
    },
    async submitNewInspection(input, pack, previousVisit) {
      const inspection = createInspection(createId(), input, pack);
      const wasCreated = await entitlement.runCountedCreation(() =>
        inspections.addInspection(
          previousVisit ? copyFromPreviousVisit(inspection, previousVisit) : inspection,
        ),
      );
      // A refund can lock the app while the form is open. The form stays below, with its text.
      if (!wasCreated) return navigation.navigate('Paywall', {});
      navigation.dispatch(StackActions.replace('Inspection', { inspectionId: inspection.id }));
    },
  };
}
