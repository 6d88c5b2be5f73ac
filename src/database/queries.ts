import { splitIntoBatches } from '../domain/collections';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import type { SqlValue } from '../platform/storage';
import type { SqlReader } from './database';
import { FROM_REQUESTED_CONTACTS } from './rows';

const READ_BATCH_SIZE = 1000;

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Reads `expression` for each row of `sql` as one JSON array, which crosses the native bridge faster than the rows. */
export async function queryJsonArray<TItem>(
  reader: SqlReader,
  expression: string,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<TItem[]> {
  const [row] = await reader.queryRows<{ items: string }>(
    `SELECT json_group_array(${expression}) AS items FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.items ?? '[]') as TItem[];
}

/** Returns the `id` column of `sql`, in the order of its rows. */
export function queryIds(reader: SqlReader, sql: string, parameters?: readonly SqlValue[]): Promise<string[]> {
  return queryJsonArray(reader, 'id', sql, parameters);
}

/** Evaluates the JSON `expression` for each of `contactIds`, in their order and in batches. Unknown ids are skipped. */
export async function queryContactJson<TItem>(
  reader: SqlReader,
  contactIds: readonly string[],
  { expression, parseJson }: { expression: string; parseJson: (json: string) => TItem },
  { signal, onProgress }: JobOptions = {},
): Promise<TItem[]> {
  const items: TItem[] = [];
  for (const batchIds of splitIntoBatches(contactIds, READ_BATCH_SIZE)) {
    if (items.length > 0) await yieldIfDue();
    throwIfCancelled(signal);
    const rows = await reader.queryRows<{ json: string }>(`SELECT ${expression} AS json ${FROM_REQUESTED_CONTACTS}`, [
      JSON.stringify(batchIds),
    ]);
    for (const row of rows) items.push(parseJson(row.json));
    onProgress?.(items.length, contactIds.length);
  }
  return items;
}
