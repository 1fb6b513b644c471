import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '@/contexts/dialogContext';

/**
 * Asks before the screen closes while `hasChanges`. Returns a function that runs a save, during
 * which the screen may close without the question.
 */
export function useDiscardGuard(
  hasChanges: boolean,
): (save: () => void | Promise<void>) => Promise<void> {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isSavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canClose =
      isSavingRef.current ||
      (await askConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        tone: 'danger',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return async (save) => {
    isSavingRef.current = true;
    await Promise.resolve()
      .then(save)
      .finally(() => {
        isSavingRef.current = false;
      });
  };
}
