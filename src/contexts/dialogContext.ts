import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@/constants/theme';

import { createRequiredContext } from './createRequiredContext';

export interface DialogText {
  title: string;
  message: string;
  tone?: Tone;
  /** Defaults to the tone's icon. */
  icon?: keyof typeof Ionicons.glyphMap;
}

export interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'danger' | 'dangerLink';
}

export interface Dialogs {
  showMessage(text: DialogText): Promise<void>;
  /** The `danger` tone also colors the confirming button. */
  askConfirmation(
    question: DialogText & { confirmLabel: string; cancelLabel?: string },
  ): Promise<boolean>;
  /** Resolves with null when the user cancels. */
  askChoice<const Value>(
    question: DialogText & { choices: DialogChoice<Value>[]; cancelLabel?: string },
  ): Promise<Value | null>;
}

export const [DialogContext, useDialogs] = createRequiredContext<Dialogs>('DialogContext');
