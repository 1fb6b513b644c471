export interface MailDraft {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUri: string;
}

/** `unknown`: the composer cannot tell (Android). `unavailable`: there is no mail account. */
export type MailOutcome = 'sent' | 'saved' | 'cancelled' | 'unknown' | 'unavailable';

export interface Mailer {
  composeMail(draft: MailDraft): Promise<MailOutcome>;
}
