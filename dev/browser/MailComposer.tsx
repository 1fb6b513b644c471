import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { MailDraft, Mailer, MailOutcome } from '@/services/mail/mailer';

import { DevSheet } from '../panel/DevSheet';
import { getPathFromUri } from './blobStore';
import { downloadFile } from './browserSharer';

interface OpenDraft extends MailDraft {
  resolve(outcome: MailOutcome): void;
}

const useOpenDraft = create<OpenDraft | null>(() => null);

export const browserMailer: Mailer = {
  composeMail: (draft) => new Promise((resolve) => useOpenDraft.setState({ ...draft, resolve })),
};

/** Shows what the phone's composer would receive. It sends nothing. */
export function MailComposer() {
  const draft = useOpenDraft();
  if (!draft) return null;
  const uri = draft.attachmentUri;
  const fileName = getPathFromUri(uri).split('/').at(-1) || 'attachment.pdf';

  const closeComposer = (outcome: MailOutcome) => {
    useOpenDraft.setState(null, true);
    draft.resolve(outcome);
  };

  return (
    <DevSheet
      title="New message"
      onRequestClose={() => closeComposer('cancelled')}
      actions={
        <>
          <Button label="Cancel" variant="link" onPress={() => closeComposer('cancelled')} />
          <Button label="Send" icon="send" onPress={() => closeComposer('sent')} />
        </>
      }
    >
      <Text>To: {draft.recipients.join(', ')}</Text>
      <Text variant="bodyStrong">Subject: {draft.subject}</Text>
      <Text>{draft.body}</Text>
      <Button
        label={fileName}
        variant="secondary"
        icon="attach"
        onPress={() => downloadFile({ uri, fileName, mimeType: 'application/pdf' })}
      />
      <Text variant="secondary" color="textSecondary">
        This stands in for the phone’s mail app. Nothing is sent.
      </Text>
    </DevSheet>
  );
}
