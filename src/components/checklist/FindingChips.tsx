import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useServices, useStores } from '@/contexts/appContexts';
import { useDialogs } from '@/contexts/dialogContext';
import { appendSentence, listSavedNotes, listSuggestedNotes } from '@/domain/findingNotes';
import type { ChecklistItem } from '@/domain/inspection';
import type { SavedNote } from '@/domain/profile';
import { createRecord, createTimestamp, markDeletedById } from '@/domain/record';
import { useInspectionPack } from '@/hooks/useCodePacks';
import { useInspectionSelector } from '@/hooks/useInspection';

const MAX_CHIP_LENGTH = 48;

function shortenText(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const shortText = characters.slice(0, MAX_CHIP_LENGTH).join('');
  return characters.length > MAX_CHIP_LENGTH ? `${shortText.trimEnd()}…` : shortText;
}

interface FindingChipsProps {
  item: ChecklistItem;
  onNoteChange(note: string): void;
}

/** The pack's suggested notes and the inspector's own. A chip goes once its text is in the note. */
export function FindingChips({ item, onNoteChange }: FindingChipsProps) {
  const { templateKey, note } = item;
  const { createId } = useServices();
  const { savedNotes: savedNoteStore } = useStores();
  const { askConfirmation } = useDialogs();
  const systemType = useInspectionSelector(({ details }) => details.systemType);
  const suggestedNotes = listSuggestedNotes(useInspectionPack(), systemType, templateKey);
  const savedNotes = listSavedNotes(useStore(savedNoteStore), templateKey);
  const isUnused = ({ text }: { text: string }) => !note.includes(text);
  const knownNotes = [...suggestedNotes, ...savedNotes];
  const ownText = knownNotes.reduce((rest, { text }) => rest.replace(text, ''), note).trim();

  function saveNote(): void {
    const fields = { id: createId(), templateKey, text: note.trim(), createdAt: createTimestamp() };
    savedNoteStore.setValue([...savedNoteStore.getState(), createRecord(fields)]);
  }

  async function removeNote({ id, text }: SavedNote): Promise<void> {
    const isConfirmed = await askConfirmation({
      tone: 'danger',
      title: 'Remove this saved note?',
      message: `“${shortenText(text)}” stays in the inspections that already use it.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) savedNoteStore.setValue(markDeletedById(savedNoteStore.getState(), id));
  }

  return (
    <>
      <Row canWrap>
        {suggestedNotes.filter(isUnused).map(({ label, text }) => (
          <Chip
            key={label}
            icon="add"
            label={label}
            accessibilityLabel={`Add note: ${label}`}
            onPress={() => onNoteChange(appendSentence(note, text))}
          />
        ))}
        {ownText !== '' && !savedNotes.some(({ text }) => text === note.trim()) && (
          <Chip isAccented icon="bookmark-outline" label="Save this note" onPress={saveNote} />
        )}
      </Row>
      {savedNotes.map((savedNote) => (
        <Row key={savedNote.id} gap="xs">
          <View style={styles.savedChip}>
            <Chip
              icon={isUnused(savedNote) ? 'add' : 'bookmark'}
              label={shortenText(savedNote.text)}
              accessibilityLabel={`Add saved note: ${shortenText(savedNote.text)}`}
              onPress={() =>
                isUnused(savedNote) && onNoteChange(appendSentence(note, savedNote.text))
              }
            />
          </View>
          <IconButton
            icon="close"
            color="textSecondary"
            label={`Remove saved note: ${shortenText(savedNote.text)}`}
            onPress={() => removeNote(savedNote)}
          />
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  savedChip: { flexShrink: 1 },
});
