export interface MailMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUri?: string;
}

/** Android cannot tell whether a message was sent, so its outcome is always `unknown`. */
export type MailOutcome = 'sent' | 'notSent' | 'unknown';

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMessage(message: MailMessage): Promise<MailOutcome>;
}
