import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDialogs, type DialogChoice } from '@/contexts/dialogContext';
import { isCustomItem } from '@/domain/checklist';
import type { ChecklistItem } from '@/domain/inspection';
import { useItemDeletion } from '@/hooks/useItemDeletion';

interface ItemTitleProps {
  item: ChecklistItem;
  onPickPhotos(): void;
  onClearStatus(): void;
}

/** The item's wording, and the menu of its less frequent actions. */
export function ItemTitle({ item, onPickPhotos, onClearStatus }: ItemTitleProps) {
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
    <View style={styles.row}>
      <Text variant="cardTitle" style={styles.label}>
        {item.label}
      </Text>
      <IconButton
        icon="ellipsis-vertical"
        color="textSecondary"
        label={`Options: ${item.label}`}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The row reaches into the card's padding, so the button's whole target is inside its parent.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -spacing.md,
    marginRight: -spacing.lg,
  },
  label: { flex: 1, paddingVertical: spacing.md, marginRight: -spacing.sm },
});
