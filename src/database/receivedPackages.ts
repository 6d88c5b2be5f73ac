import type { Transaction } from './database';

export async function clearUnreadFlag(transaction: Transaction, packageId: string): Promise<void> {
  await transaction.executeStatement('UPDATE transfer_packages SET is_unread = 0 WHERE id = ?', [packageId]);
}

export async function deletePackageRow(transaction: Transaction, packageId: string): Promise<void> {
  await transaction.executeStatement('DELETE FROM transfer_packages WHERE id = ?', [packageId]);
}
