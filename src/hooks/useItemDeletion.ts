import { useDialogs } from '@/contexts/dialogContext';
import { deleteItem } from '@/domain/checklistEdits';
import type { ChecklistItem } from '@/domain/inspection';

import { useEditInspection } from './useInspection';

/** Returns a function that deletes an item after confirmation. */
export function useItemDeletion(): (item: ChecklistItem) => Promise<void> {
  const editInspection = useEditInspection();
  const { askConfirmation } = useDialogs();
  return async (item) => {
    const isConfirmed = await askConfirmation({
      tone: 'danger',
      title: 'Delete this item?',
      message: `“${item.label}” will be deleted with its note and photos.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) editInspection((inspection) => deleteItem(inspection, item));
  };
}
