import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { Mailer } from './mailer';

export const deviceMailer: Mailer = {
  async composeMail({ recipients, subject, body, attachmentUri }) {
    if (!(await isAvailableAsync())) return 'unavailable';

    // On Android, the composer's FileProvider serves the documents and cache directories.
    const { status } = await composeAsync({
      recipients,
      subject,
      body,
      attachments: [attachmentUri],
    });
    // Android reports `sent` whatever the user did.
    return Platform.OS === 'android' || status === 'undetermined' ? 'unknown' : status;
  },
};
