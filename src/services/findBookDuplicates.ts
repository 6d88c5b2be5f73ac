import { readContacts } from '../database/contactReads';
import type { SqlReader } from '../database/database';
import { readDuplicateCandidates } from '../database/duplicates';
import { groupBy, splitIntoBatches } from '../domain/collections';
import { findDuplicateClusters, type DuplicateCluster } from '../domain/duplicates/findDuplicateClusters';
import { getIdentityKey } from '../domain/duplicates/matchKeys';
import { forEachWithYield, mapWithYield, type JobOptions } from '../domain/jobs';
import type { DuplicateKey } from '../domain/settings';
import type { ServiceContext } from './context';

/** Bounds the number of whole contacts in memory. */
const COMPARISON_BATCH_SIZE = 1000;

export interface BookCluster extends DuplicateCluster {
  /** The ids of the members that are copies of each other, in sets of two or more. */
  identicalIdSets: string[][];
}

async function readIdentityKeys(
  reader: SqlReader,
  contactIds: readonly string[],
  options: JobOptions,
): Promise<Map<string, string>> {
  const identityKeyById = new Map<string, string>();
  for (const batchIds of splitIntoBatches(contactIds, COMPARISON_BATCH_SIZE)) {
    const contacts = await readContacts(reader, batchIds, options);
    await forEachWithYield(contacts, (contact) => identityKeyById.set(contact.id, getIdentityKey(contact)));
  }
  return identityKeyById;
}

/** Returns the clusters of a book in list order. Only their members are read whole. */
export async function findBookDuplicates(
  { database }: ServiceContext,
  bookId: string,
  duplicateKeys: readonly DuplicateKey[],
  { signal }: JobOptions = {},
): Promise<BookCluster[]> {
  const candidates = await readDuplicateCandidates(database, bookId, { signal });
  const clusters = await findDuplicateClusters(candidates, duplicateKeys, { signal });
  const memberIds = clusters.flatMap((cluster) => cluster.contactIds);
  const identityKeyById = await readIdentityKeys(database, memberIds, { signal });
  return mapWithYield(clusters, (cluster) => {
    const idsByIdentityKey = groupBy(cluster.contactIds, (contactId) => identityKeyById.get(contactId) ?? contactId);
    return { ...cluster, identicalIdSets: [...idsByIdentityKey.values()].filter((idSet) => idSet.length > 1) };
  });
}
