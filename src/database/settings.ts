import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SqlReader, Transaction } from './database';

export async function readSettings(reader: SqlReader): Promise<Settings> {
  const rows = await reader.queryRows<{ name: string; value: string }>('SELECT name, value FROM settings');
  const storedSettings: Partial<Settings> = Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function writeSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.executeStatement('REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
