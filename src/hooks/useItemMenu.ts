import { useDialogs, type DialogChoice } from '@/contexts/dialogContext';
import { isCustomItem } from '@/domain/checklist';
import type { ChecklistItem } from '@/domain/inspection';

import { useItemDeletion } from './useItemDeletion';

interface ItemMenuActions {
  onPickPhotos(): void;
  onClearStatus(): void;
}

/** Returns a function that offers an item's less frequent actions. */
export function useItemMenu(): (item: ChecklistItem, actions: ItemMenuActions) => Promise<void> {
  const { askChoice } = useDialogs();
  const deleteItem = useItemDeletion();

  return async (item, { onPickPhotos, onClearStatus }) => {
    const choices: DialogChoice<{ run(): void }>[] = [
      { label: 'Add photos from library', value: { run: onPickPhotos }, variant: 'secondary' },
    ];
    if (item.status !== 'unanswered') {
      choices.push({ label: 'Clear status', value: { run: onClearStatus }, variant: 'secondary' });
    }
    if (isCustomItem(item)) {
      const value = { run: () => deleteItem(item) };
      choices.push({ label: 'Delete item', value, variant: 'dangerLink' });
    }
    const text = { title: item.label, message: item.section };
    (await askChoice({ ...text, icon: 'checkbox-outline', choices }))?.run();
  };
}
