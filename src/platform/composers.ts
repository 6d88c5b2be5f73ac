import type { OutgoingFile } from './documents';

/** `opened` means that the system does not report whether the message left. */
export type ComposerResult = 'sent' | 'opened' | 'cancelled';

export interface MailDraft {
  recipients?: string[];
  bccRecipients?: string[];
  subject: string;
  body: string;
  attachments?: OutgoingFile[];
}

/** The system's message composers. Open one at a time. */
export interface ComposerAdapter {
  canSendSms(): Promise<boolean>;
  composeSms(phones: string[], body: string): Promise<ComposerResult>;
  canSendMail(): Promise<boolean>;
  /** Rejects when no mail app can take `draft`. */
  composeMail(draft: MailDraft): Promise<ComposerResult>;
  shareText(text: string): Promise<ComposerResult>;
}
