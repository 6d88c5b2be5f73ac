import type { FakeDevice } from '../../dev/fakes/nodeDevice';
import { readContacts } from '../../src/database/contactReads';
import { listSnapshots } from '../../src/database/snapshots';
import type { PortableContact } from '../../src/domain/book';
import { readBookDocument } from '../../src/services/bookDocuments';

/** Returns the contacts, live or in Trash, whose row satisfies the SQL `condition`. */
export async function queryContacts({ database }: FakeDevice, condition = 'true') {
  const rows = await database.queryRows<{ id: string }>(`SELECT id FROM contacts WHERE ${condition} ORDER BY id`);
  const contactIds = rows.map((row) => row.id);
  return readContacts(database, contactIds);
}

export async function readSnapshotContacts(device: FakeDevice) {
  const snapshots = await listSnapshots(device.database);
  const documents = await Promise.all(snapshots.map(({ filePath }) => readBookDocument(device, filePath)));
  return documents.flatMap((document) => document.contacts);
}

function listTokens(contacts: readonly PortableContact[]) {
  return contacts.flatMap(({ id, phones }) => [...(id ? [id] : []), ...phones.map((phone) => phone.value)]);
}

/**
 * Remembers each contact id and phone number that has been in a book, in Trash or on the phone, until the user purges
 * its contact. No action edits a number away, so a number that is missing was lost.
 */
export function createRetentionModel() {
  const expectedTokens = new Set<string>();

  /** Call it after each action. Returns the tokens that the user can no longer get back. */
  async function recordStep(device: FakeDevice, purgedContacts: readonly PortableContact[] = []) {
    const cards = [...device.deviceContacts.cards.values()].map((card) => card.values);
    const currentTokens = listTokens([...(await queryContacts(device)), ...cards]);
    const recoverableTokens = new Set([...currentTokens, ...listTokens(await readSnapshotContacts(device))]);
    for (const token of listTokens(purgedContacts)) expectedTokens.delete(token);
    for (const token of currentTokens) expectedTokens.add(token);
    return [...expectedTokens].filter((token) => !recoverableTokens.has(token));
  }

  return { recordStep };
}
