import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/text';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';

const LIMIT_MESSAGE = `This note is full. Text beyond ${formatCount(MAX_NOTE_LENGTH, 'character')} is not added.`;

/** A plain multiline field, so that keyboard dictation works. It grows with its text. */
export function NoteInput(props: InputProps & { value: string }) {
  return (
    <View style={styles.container}>
      <Input multiline scrollEnabled={false} maxLength={MAX_NOTE_LENGTH} {...props} />
      {props.value.length >= MAX_NOTE_LENGTH && <FieldError message={LIMIT_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
