import type { BulkMessage, BulkSend, Delivery, DeliveryStatus, SendSummary } from '../domain/messages/bulkSend';
import type { Recipient } from '../domain/messages/planRecipients';
import type { SqlReader, Transaction } from './database';

type BulkSendRow = BulkMessage & { deliveryCount: number; currentJson: string; nextJson: string | null };

function selectDeliveryJson(indexExpression: string): string {
  return `(SELECT json_object('index', delivery_index, 'status', status, 'recipients', json(recipients))
    FROM bulk_send_deliveries WHERE delivery_index = ${indexExpression})`;
}

export async function findBulkSend(reader: SqlReader): Promise<BulkSend | null> {
  const [row] = await reader.queryRows<BulkSendRow>(
    `SELECT channel, mode, subject, body, (SELECT max(delivery_index) + 1 FROM bulk_send_deliveries) AS deliveryCount,
       ${selectDeliveryJson('current_index')} AS currentJson, ${selectDeliveryJson('current_index + 1')} AS nextJson
     FROM bulk_sends`,
  );
  if (!row) return null;
  const { currentJson, nextJson, ...values } = row;
  return {
    ...values,
    currentDelivery: JSON.parse(currentJson) as Delivery,
    nextDelivery: nextJson === null ? null : (JSON.parse(nextJson) as Delivery),
  };
}

export async function insertBulkSend(
  transaction: Transaction,
  { channel, mode, subject, body }: BulkMessage,
): Promise<void> {
  await transaction.executeStatement(
    'INSERT INTO bulk_sends (id, channel, mode, subject, body) VALUES (1, ?, ?, ?, ?)',
    [channel, mode, subject, body],
  );
}

/** Inserts one delivery for each list of `recipientLists`, numbered from `startIndex`. */
export async function insertDeliveries(
  transaction: Transaction,
  startIndex: number,
  recipientLists: readonly Recipient[][],
): Promise<void> {
  await transaction.executeStatement(
    'INSERT INTO bulk_send_deliveries (delivery_index, recipients) SELECT ? + key, value FROM json_each(?)',
    [startIndex, JSON.stringify(recipientLists)],
  );
}

export async function updateCurrentIndex(transaction: Transaction, deliveryIndex: number): Promise<void> {
  await transaction.executeStatement('UPDATE bulk_sends SET current_index = ?', [deliveryIndex]);
}

export async function updateDeliveryStatus(
  transaction: Transaction,
  deliveryIndex: number,
  status: DeliveryStatus,
): Promise<void> {
  await transaction.executeStatement('UPDATE bulk_send_deliveries SET status = ? WHERE delivery_index = ?', [
    status,
    deliveryIndex,
  ]);
}

export async function readSendSummary(reader: SqlReader): Promise<SendSummary> {
  const rows = await reader.queryRows<{ status: DeliveryStatus; recipientCount: number }>(
    'SELECT status, sum(json_array_length(recipients)) AS recipientCount FROM bulk_send_deliveries GROUP BY status',
  );
  const countRecipients = (status: DeliveryStatus): number =>
    rows.find((row) => row.status === status)?.recipientCount ?? 0;
  return {
    sentCount: countRecipients('sent'),
    openedCount: countRecipients('opened'),
    skippedCount: countRecipients('pending') + countRecipients('cancelled'),
  };
}

export async function deleteBulkSend(transaction: Transaction): Promise<void> {
  await transaction.executeStatement('DELETE FROM bulk_sends');
}
