import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NoteInput } from '@/components/ui/NoteInput';
import { editRecord } from '@/domain/inspectionEdits';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import { SiteCardHeading } from './SiteCardHeading';

export function SiteNotesCard() {
  const notes = useInspectionSelector(({ siteNotes }) => siteNotes.text);
  const editInspection = useEditInspection();
  return (
    <Card>
      <SiteCardHeading
        icon="create-outline"
        title="General notes"
        subtitle="Saved as you type, and printed"
      />
      <NoteInput
        label="General notes"
        placeholder="Add a note"
        value={notes}
        onChangeText={(text) =>
          editInspection((inspection) => editRecord(inspection, 'siteNotes', { text }))
        }
        style={styles.input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
