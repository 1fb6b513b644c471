import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  DialogContext,
  type DialogChoice,
  type Dialogs,
  type DialogText,
} from '@/contexts/dialogContext';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface OpenDialog extends DialogText {
  buttons: (DialogChoice<unknown> & { onPress(): void })[];
  cancelLabel: string;
  onCancel(): void;
}

function createDialogs(setQueue: (update: (queue: OpenDialog[]) => OpenDialog[]) => void): Dialogs {
  const askChoice: Dialogs['askChoice'] = ({ choices, cancelLabel = 'Cancel', ...text }) =>
    new Promise((resolve) => {
      const closeDialog: typeof resolve = (value) => {
        setQueue((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
        resolve(value);
      };
      const dialog: OpenDialog = {
        ...text,
        buttons: choices.map((choice) => ({ ...choice, onPress: () => closeDialog(choice.value) })),
        cancelLabel,
        onCancel: () => closeDialog(null),
      };
      Keyboard.dismiss();
      setQueue((queue) => [...queue, dialog]);
    });

  return {
    askChoice,
    async showMessage(text) {
      await askChoice({ ...text, choices: [], cancelLabel: 'OK' });
    },
    async askConfirmation({ confirmLabel, ...question }) {
      const variant = question.tone === 'danger' ? 'danger' : 'primary';
      const choices = [{ label: confirmLabel, value: true, variant } as const];
      return (await askChoice({ ...question, choices })) === true;
    },
  };
}

/** Each screen has its own provider, so that a dialog also covers a page sheet. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<OpenDialog[]>([]);
  const [dialogs] = useState(() => createDialogs(setQueue));
  const [dialog] = queue;
  return (
    <DialogContext value={dialogs}>
      <View style={styles.content} collapsable={false} aria-hidden={dialog !== undefined}>
        {children}
      </View>
      {dialog && (
        <Dialog {...dialog} onDismiss={dialog.onCancel}>
          {dialog.buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
          <Button
            label={dialog.cancelLabel}
            variant={dialog.buttons.length > 0 ? 'secondary' : 'primary'}
            onPress={dialog.onCancel}
          />
        </Dialog>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
