import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useInspectionId, useStores } from '@/contexts/appContexts';
import type { Inspection, StoredInspection } from '@/domain/inspection';
import type { InspectionEdit } from '@/stores/inspectionStore';

function getOpenInspection(
  openInspections: Record<string, StoredInspection | null>,
  id: string,
): Inspection {
  const inspection = openInspections[id];
  if (inspection?.deletedAt !== null) throw new Error(`Inspection "${id}" is not open`);
  return inspection;
}

/**
 * Selects from the inspection of the enclosing `InspectionScope`. The component renders again only
 * when the selection changes, by shallow comparison.
 */
export function useInspectionSelector<T>(select: (inspection: Inspection) => T): T {
  const id = useInspectionId();
  return useStore(
    useStores().inspections.openInspections,
    useShallow((openInspections) => select(getOpenInspection(openInspections, id))),
  );
}

/** The whole inspection. The component renders again on every edit. */
export function useInspection(): Inspection {
  return useInspectionSelector((inspection) => inspection);
}

/** For event handlers: reads the inspection when called, without subscribing to it. */
export function useGetInspection(): () => Inspection {
  const id = useInspectionId();
  const { openInspections } = useStores().inspections;
  return () => getOpenInspection(openInspections.getState(), id);
}

export function useEditInspection(): (edit: InspectionEdit) => void {
  const id = useInspectionId();
  const { inspections } = useStores();
  return (edit) => void inspections.editInspection(id, edit);
}
