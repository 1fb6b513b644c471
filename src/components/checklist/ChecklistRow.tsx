import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NoteInput } from '@/components/ui/NoteInput';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/contexts/appContexts';
import { editItem, type ItemAnswer } from '@/domain/checklistEdits';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';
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
  if (!item) return null;

  const { label, status, note, unit } = item;
  const isFinding = status === 'concern' || status === 'fail';
  const editAnswer = (changes: Partial<ItemAnswer>) =>
    editInspection((inspection) => editItem(inspection, itemId, changes));
  const editNote = (text: string) => editAnswer({ note: text });

  return (
    <Card isAccented={isFinding}>
      <ItemTitle
        item={item}
        onPickPhotos={pickPhotos}
        onClearStatus={() => editAnswer({ status: 'unanswered' })}
      />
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
        <View style={styles.note}>
          <NoteInput
            label={`Note: ${label}`}
            placeholder="Add a note"
            value={note}
            onChangeText={editNote}
          />
        </View>
        <IconButton
          variant="tinted"
          icon="camera-outline"
          label={`Take photo: ${label}`}
          onPress={takePhoto}
        />
      </Row>
      {isFinding && <FindingChips item={item} onNoteChange={editNote} />}
      <ItemPhotos itemId={itemId} itemLabel={label} isCapturing={isCapturing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  noteRow: { alignItems: 'flex-start' },
  note: { flex: 1 },
});
