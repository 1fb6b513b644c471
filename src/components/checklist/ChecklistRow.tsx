import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NoteInput } from '@/components/ui/NoteInput';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/contexts/appContexts';
import { editItem, type ItemAnswer } from '@/domain/checklistEdits';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';
import { useItemMenu } from '@/hooks/useItemMenu';
import { useLayout } from '@/hooks/useLayout';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';

import { FindingChips } from './FindingChips';
import { ItemPhotos } from './ItemPhotos';
import { ItemTitle } from './ItemTitle';
import { ItemValueField } from './ItemValueField';
import { PreviousFinding } from './PreviousFinding';
import { StatusButtons } from './StatusButtons';

/** Subscribes to its own item only, so that a tap renders no other row. */
export function ChecklistRow({ itemId }: { itemId: string }) {
  const item = useInspectionSelector(({ items }) => items.find(({ id }) => id === itemId));
  const editInspection = useEditInspection();
  const { haptics } = useServices();
  const { isCapturing, takePhoto, pickPhotos } = usePhotoCapture(itemId);
  const openMenu = useItemMenu();
  const { isNarrow } = useLayout();
  if (!item) return null;

  const { label, status, note, unit } = item;
  const isFinding = status === 'concern' || status === 'fail';
  const editAnswer = (changes: Partial<ItemAnswer>) =>
    editInspection((inspection) => editItem(inspection, itemId, changes));
  const editNote = (text: string) => editAnswer({ note: text });
  const menuButton = (
    <IconButton
      icon="ellipsis-vertical"
      color="textSecondary"
      label={`Options: ${label}`}
      onPress={() =>
        openMenu(item, {
          onPickPhotos: pickPhotos,
          onClearStatus: () => editAnswer({ status: 'unanswered' }),
        })
      }
    />
  );

  return (
    <Card isAccented={isFinding}>
      <ItemTitle label={label} menuButton={!isNarrow && menuButton} />
      <PreviousFinding templateKey={item.templateKey} />
      <StatusButtons
        itemLabel={label}
        value={status}
        onChange={(newStatus) => {
          haptics.playSelection();
          editAnswer({ status: newStatus });
        }}
      />
      {unit !== null && (
        <ItemValueField
          itemLabel={label}
          unit={unit}
          value={item.value}
          onChange={(value) => editAnswer({ value })}
        />
      )}
      <Row style={styles.noteRow}>
        <View style={styles.fill}>
          <NoteInput
            label={`Note: ${label}`}
            placeholder="Add a note"
            value={note}
            onChangeText={editNote}
          />
        </View>
        {!isNarrow && (
          <IconButton
            variant="tinted"
            icon="camera-outline"
            label={`Take photo: ${label}`}
            onPress={takePhoto}
          />
        )}
      </Row>
      {/* Under very large text the title and the note need the card's whole width. */}
      {isNarrow && (
        <Row gap="xs">
          <Button
            variant="secondary"
            label="Photo"
            accessibilityLabel={`Take photo: ${label}`}
            onPress={takePhoto}
            style={styles.fill}
          />
          {menuButton}
        </Row>
      )}
      {isFinding && <FindingChips item={item} onNoteChange={editNote} />}
      <ItemPhotos itemId={itemId} itemLabel={label} isCapturing={isCapturing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  noteRow: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
