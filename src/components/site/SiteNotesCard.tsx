import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { editRecord } from '@/domain/inspectionEdits';
import { formatNumber } from '@/domain/numberInput';
import { useEditInspection, useInspectionSelector } from '@/hooks/useInspection';

const LIMIT_MESSAGE = `Notes hold ${formatNumber(MAX_NOTE_LENGTH)} characters, and these are full.`;

export function SiteNotesCard() {
  const notes = useInspectionSelector(({ siteNotes }) => siteNotes.text);
  const editInspection = useEditInspection();
  return (
    <Card>
      <Field
        label="General notes"
        hint="Saved as you type, and printed in the report."
        error={notes.length >= MAX_NOTE_LENGTH ? LIMIT_MESSAGE : undefined}
      >
        <Input
          label="General notes"
          placeholder="Access, ground conditions, who was present"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={notes}
          onChangeText={(text) =>
            editInspection((inspection) => editRecord(inspection, 'siteNotes', { text }))
          }
          style={styles.input}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
