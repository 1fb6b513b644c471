import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices, useStores } from '@/contexts/appContexts';
import type { CodePack } from '@/domain/codePack';
import type { Inspection } from '@/domain/inspection';
import { createInspection, type InspectionInput } from '@/domain/inspectionEdits';
import { copyFromPreviousVisit } from '@/domain/returnVisit';

interface InspectionCreation {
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
  const { inspections } = useStores();
  return {
    openNewInspection(previousVisitId) {
      navigation.navigate('NewInspection', { previousVisitId });
    },
    async submitNewInspection(input, pack, previousVisit) {
      const inspection = createInspection(createId(), input, pack);
      await inspections.addInspection(
        previousVisit ? copyFromPreviousVisit(inspection, previousVisit) : inspection,
      );
      navigation.dispatch(StackActions.replace('Inspection', { inspectionId: inspection.id }));
    },
  };
}
