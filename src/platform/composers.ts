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
  /** Each of `phones` holds only digits and a leading `+`, because Android joins them into a URI without escaping. */
  composeSms(phones: string[], body: string): Promise<ComposerResult>;
  /** True when any mail app is installed. On iOS only Apple Mail takes attachments. */
  canSendMail(): Promise<boolean>;
  /** Rejects when no mail app can take `draft`. */
  composeMail(draft: MailDraft): Promise<ComposerResult>;
  /** Never resolves `sent`: no system reports what the receiving app did with `text`. */
  shareText(text: string): Promise<ComposerResult>;
}
