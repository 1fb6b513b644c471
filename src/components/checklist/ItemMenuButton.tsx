import { IconButton } from '@/components/ui/IconButton';
import { useDialogs, type DialogChoice } from '@/contexts/dialogContext';
import { isCustomItem } from '@/domain/checklist';
import type { ChecklistItem } from '@/domain/inspection';
import { useItemDeletion } from '@/hooks/useItemDeletion';

interface ItemMenuButtonProps {
  item: ChecklistItem;
  onPickPhotos(): void;
  onClearStatus(): void;
}

/** Opens the menu of an item's less frequent actions. */
export function ItemMenuButton({ item, onPickPhotos, onClearStatus }: ItemMenuButtonProps) {
  const { askChoice } = useDialogs();
  const deleteItem = useItemDeletion();

  async function openMenu(): Promise<void> {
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
  }

  return (
    <IconButton
      icon="ellipsis-vertical"
      color="textSecondary"
      label={`Options: ${item.label}`}
      onPress={openMenu}
    />
  );
}
