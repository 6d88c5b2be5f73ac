import { parseDeviceValues, serializeDeviceValues } from '../domain/deviceSync/deviceContact';
import type { DeviceWriteStep } from '../domain/deviceSync/planDeviceWrite';
import type { JournaledAddition } from '../domain/deviceSync/planSync';
import type { SqlReader, Transaction } from './database';
import { JSON_LIST } from './rows';

/** `open`: the effect of some steps is unknown. `unfinished`: a sync has since found out what those steps did. */
type JournalState = 'empty' | 'open' | 'unfinished';

export async function getJournalState(reader: SqlReader): Promise<JournalState> {
  const [row] = await reader.queryRows<{ isOpen: number }>(
    'SELECT is_open AS isOpen FROM device_write_journal ORDER BY is_open DESC LIMIT 1',
  );
  if (!row) return 'empty';
  return row.isOpen === 1 ? 'open' : 'unfinished';
}

export async function insertJournalSteps(transaction: Transaction, steps: readonly DeviceWriteStep[]): Promise<void> {
  const rows = steps.map((step) => [
    step.contactId,
    step.kind,
    step.kind === 'remove' ? null : serializeDeviceValues(step.values),
  ]);
  await transaction.executeStatement(
    `INSERT INTO device_write_journal (contact_id, kind, target_values)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function deleteJournalSteps(transaction: Transaction, contactIds: readonly string[]): Promise<void> {
  await transaction.executeStatement(`DELETE FROM device_write_journal WHERE contact_id IN ${JSON_LIST}`, [
    JSON.stringify(contactIds),
  ]);
}

export async function listOpenAdditions(reader: SqlReader): Promise<JournaledAddition[]> {
  const rows = await reader.queryRows<{ id: string; valuesJson: string }>(
    "SELECT contact_id AS id, target_values AS valuesJson FROM device_write_journal WHERE is_open = 1 AND kind = 'add'",
  );
  return rows.map(({ id, valuesJson }) => ({ ...parseDeviceValues(valuesJson), id }));
}

export async function closeJournal(transaction: Transaction): Promise<void> {
  await transaction.executeStatement('UPDATE device_write_journal SET is_open = 0');
}

export async function clearJournal(transaction: Transaction): Promise<void> {
  await transaction.executeStatement('DELETE FROM device_write_journal');
}
