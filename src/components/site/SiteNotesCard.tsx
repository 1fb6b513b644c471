import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { editRecord } from '@/domain/inspectionEdits';
import { formatNumber } from '@/domain/numberInput';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

import { SiteCardHeading } from './SiteCardHeading';

const LIMIT_MESSAGE = `Notes hold ${formatNumber(MAX_NOTE_LENGTH)} characters, and these are full.`;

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
      <Input
        label="General notes"
        placeholder="Add a note"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={notes}
        onChangeText={(text) =>
          editInspection((inspection) => editRecord(inspection, 'siteNotes', { text }))
        }
        style={styles.input}
      />
      {notes.length >= MAX_NOTE_LENGTH && <Banner tone="warning" title={LIMIT_MESSAGE} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
