import type { SqlReader } from './database';
import { JSON_LIST } from './rows';

interface OptionalContent {
  photoHashes: string[];
  notesByteCount: number;
}

/** Returns the parts of `contactIds` that a sender can leave out, without reading the contacts. */
export async function measureOptionalContent(
  reader: SqlReader,
  contactIds: readonly string[],
): Promise<OptionalContent> {
  const rows = await reader.queryRows<{ photoHash: string | null; notesByteCount: number }>(
    `SELECT photo_hash AS photoHash, sum(length(CAST(notes AS BLOB))) AS notesByteCount
     FROM contacts WHERE id IN ${JSON_LIST} GROUP BY photo_hash`,
    [JSON.stringify(contactIds)],
  );
  return {
    photoHashes: rows.flatMap((row) => row.photoHash ?? []),
    notesByteCount: rows.reduce((sum, row) => sum + row.notesByteCount, 0),
  };
}
