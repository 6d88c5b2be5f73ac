import type { TransferPackage } from '../domain/transferPackage';
import type { SqlReader, Transaction } from './database';
import { insertPackage } from './transferPackages';

const MAX_SENT_PACKAGE_COUNT = 10;
const IS_OPEN = `direction = 'sent' AND state IN ('pending', 'offered', 'transferring')`;

/** Inserts or replaces the record of a sent package, and keeps only the newest records. */
export async function saveSentPackage(transaction: Transaction, record: TransferPackage): Promise<void> {
  await transaction.executeStatement(`DELETE FROM transfer_packages WHERE direction = 'sent' AND id = ?`, [record.id]);
  await insertPackage(transaction, record, []);
  await transaction.executeStatement(
    `DELETE FROM transfer_packages WHERE rowid IN
       (SELECT rowid FROM transfer_packages WHERE direction = 'sent' ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [MAX_SENT_PACKAGE_COUNT],
  );
}

export async function hasOpenPackages(reader: SqlReader): Promise<boolean> {
  return (await reader.queryRows(`SELECT 1 FROM transfer_packages WHERE ${IS_OPEN} LIMIT 1`)).length > 0;
}

export async function markOpenPackagesFailed(transaction: Transaction): Promise<void> {
  await transaction.executeStatement(`UPDATE transfer_packages SET state = 'failed' WHERE ${IS_OPEN}`);
}
