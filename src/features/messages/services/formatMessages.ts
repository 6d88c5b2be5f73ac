import { MAX_BATCH_SIZE, type BulkSend, type SendMode } from '../../../domain/messages/bulkSend';
import type { Channel } from '../../../domain/messages/template';
import { i18n } from '../../../i18n';
import type { SheetOption } from '../../../ui/sheets/OptionSheet';

const MAX_LISTED_BATCH_COUNT = 3;

/** Returns "In 2 batches (100 + 50)" or "In 7 batches (6 × 100 + 4)". */
export function formatBatchSizes(recipientCount: number): string {
  const fullBatchCount = Math.floor(recipientCount / MAX_BATCH_SIZE);
  const remainder = recipientCount % MAX_BATCH_SIZE;
  const terms =
    fullBatchCount < MAX_LISTED_BATCH_COUNT
      ? Array<string>(fullBatchCount).fill(String(MAX_BATCH_SIZE))
      : [`${fullBatchCount} × ${MAX_BATCH_SIZE}`];
  if (remainder > 0) terms.push(String(remainder));
  return i18n.t('messages.modes.batch', {
    count: Math.ceil(recipientCount / MAX_BATCH_SIZE),
    sizes: terms.join(' + '),
  });
}

export function listModeOptions(channel: Channel, recipientCount: number): SheetOption<SendMode>[] {
  const batchHint = i18n.t(channel === 'sms' ? 'messages.modes.smsBatchHint' : 'messages.modes.emailBatchHint');
  return [
    {
      value: 'individual',
      label: i18n.t('messages.modes.individual'),
      description: i18n.t('messages.modes.individualHint'),
    },
    { value: 'batch', label: formatBatchSizes(recipientCount), description: batchHint },
  ];
}

/** Returns "Message 3 of 150" or "Batch 1 of 2". */
export function formatSendPosition({ mode, currentDelivery, deliveryCount }: BulkSend): string {
  return i18n.t(`messages.sending.position.${mode}`, { position: currentDelivery.index + 1, total: deliveryCount });
}

export function formatUnfinishedSend(send: BulkSend): string {
  return `${i18n.t(`messages.channels.${send.channel}`)} • ${formatSendPosition(send)}`;
}
