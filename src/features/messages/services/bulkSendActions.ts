import {
  deleteBulkSend,
  insertBulkSend,
  insertDeliveries,
  readSendSummary,
  updateCurrentIndex,
  updateDeliveryStatus,
} from '../../../database/bulkSends';
import { splitIntoBatches } from '../../../domain/collections';
import { yieldIfDue } from '../../../domain/jobs';
import {
  getDeliveryText,
  isDeliveryComplete,
  MAX_BATCH_SIZE,
  splitIntoDeliveries,
  type BulkMessage,
  type Delivery,
  type DeliveryStatus,
  type SendSummary,
} from '../../../domain/messages/bulkSend';
import type { Recipient } from '../../../domain/messages/planRecipients';
import type { ComposerResult } from '../../../platform/composers';
import type { ServiceContext } from '../../../services/context';

/** A multiple of `MAX_BATCH_SIZE`, so that only the last batch is partial. */
const RECIPIENTS_PER_STATEMENT = 20 * MAX_BATCH_SIZE;

/** Stores a new send in place of any unfinished one. */
export async function startBulkSend(
  { database }: ServiceContext,
  message: BulkMessage,
  recipients: readonly Recipient[],
): Promise<void> {
  if (recipients.length === 0) throw new RangeError('recipients is empty');
  await database.runTransaction(async (transaction) => {
    await deleteBulkSend(transaction);
    await insertBulkSend(transaction, message);
    let deliveryCount = 0;
    for (const statementRecipients of splitIntoBatches(recipients, RECIPIENTS_PER_STATEMENT)) {
      if (deliveryCount > 0) await yieldIfDue();
      const recipientLists = splitIntoDeliveries(statementRecipients, message.mode);
      await insertDeliveries(transaction, deliveryCount, recipientLists);
      deliveryCount += recipientLists.length;
    }
  });
}

export function moveToDelivery({ database }: ServiceContext, deliveryIndex: number): Promise<void> {
  return database.runTransaction((transaction) => updateCurrentIndex(transaction, deliveryIndex));
}

function openComposer(
  { composers }: ServiceContext,
  message: BulkMessage,
  delivery: Delivery,
): Promise<ComposerResult> {
  const text = getDeliveryText(message, delivery);
  const addresses = delivery.recipients.map((recipient) => recipient.address);
  switch (message.channel) {
    case 'sms':
      return composers.composeSms(addresses, text.body);
    case 'email':
      return composers.composeMail(
        message.mode === 'batch' ? { bccRecipients: addresses, ...text } : { recipients: addresses, ...text },
      );
    case 'wechat':
      return composers.shareText(text.body);
  }
}

function recordProgress({ database }: ServiceContext, deliveryIndex: number, status: DeliveryStatus): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateCurrentIndex(transaction, deliveryIndex);
    await updateDeliveryStatus(transaction, deliveryIndex, status);
  });
}

/** Makes `delivery` the current one, opens its composer and records the result. `failed` leaves its status as it was. */
export async function sendDelivery(
  context: ServiceContext,
  message: BulkMessage,
  delivery: Delivery,
): Promise<ComposerResult | 'failed'> {
  // Recorded first, because the system may terminate the app while the user is in the other one.
  await recordProgress(context, delivery.index, delivery.status === 'sent' ? 'sent' : 'opened');
  const result = await openComposer(context, message, delivery).catch(() => 'failed' as const);
  // Cancelling a second attempt does not undo the first.
  const shouldKeepStatus = result === 'failed' || (isDeliveryComplete(delivery) && result !== 'sent');
  await recordProgress(context, delivery.index, shouldKeepStatus ? delivery.status : result);
  return result;
}

/** Deletes the stored send. Recipients whose composer never opened, or was cancelled, count as skipped. */
export function finishBulkSend({ database }: ServiceContext): Promise<SendSummary> {
  return database.runTransaction(async (transaction) => {
    const summary = await readSendSummary(transaction);
    await deleteBulkSend(transaction);
    return summary;
  });
}
