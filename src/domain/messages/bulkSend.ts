import { splitIntoBatches } from '../collections';
import { hasPlaceholder, renderMessageText } from './placeholders';
import type { Recipient } from './planRecipients';
import type { Message, MessageText } from './template';

export const MAX_BATCH_SIZE = 100;

export type SendMode = 'individual' | 'batch';

/** `opened` means that the composer opened and the system did not report whether the message left. */
export type DeliveryStatus = 'pending' | 'opened' | 'sent' | 'cancelled';

/** What one composer sends: a message to one person, or to one batch. */
export interface Delivery {
  index: number;
  recipients: [Recipient, ...Recipient[]];
  status: DeliveryStatus;
}

export interface BulkMessage extends Message {
  mode: SendMode;
}

/** A send in progress. */
export interface BulkSend extends BulkMessage {
  deliveryCount: number;
  currentDelivery: Delivery;
  nextDelivery: Delivery | null;
}

/** Counts recipients, not deliveries. */
export interface SendSummary {
  sentCount: number;
  openedCount: number;
  skippedCount: number;
}

export function canSendInBatches({ channel }: Message, recipientCount: number): boolean {
  return channel !== 'wechat' && recipientCount > 1;
}

/** Returns null when the user has to choose: a batch would drop the names, or show everyone's number. */
export function getDefaultMode(message: Message, recipientCount: number): SendMode | null {
  if (!canSendInBatches(message, recipientCount)) return 'individual';
  const isPersonalized = hasPlaceholder(message.subject) || hasPlaceholder(message.body);
  return message.channel === 'email' && !isPersonalized ? 'batch' : null;
}

export function splitIntoDeliveries(recipients: readonly Recipient[], mode: SendMode): Recipient[][] {
  return splitIntoBatches(recipients, mode === 'batch' ? MAX_BATCH_SIZE : 1);
}

/** A batch gets the text of `message` unchanged, so it never holds the values of one of its recipients. */
export function getDeliveryText(message: BulkMessage, { recipients }: Delivery): MessageText {
  if (message.mode === 'batch') return { subject: message.subject, body: message.body };
  return renderMessageText(message, recipients[0].placeholderValues);
}

export function isDeliveryComplete({ status }: Delivery): boolean {
  return status === 'sent' || status === 'opened';
}
