import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { buildCompleteContact } from '../../test/completeContact';
import { buildContact, listStoredContacts, listStoredNames, seedBook, type ContactValues } from '../../test/factories';
import { getBook, listBooks, markBookDeleted } from '../database/books';
import { readContacts } from '../database/contactReads';
import { listTrashedContactIds } from '../database/snapshotRestore';
import { listSnapshots } from '../database/snapshots';
import { saveContacts, trashContacts } from './contacts';
import { createContactRecord } from './createBook';
import { createSnapshot } from './createSnapshot';
import { restoreSnapshot } from './restoreSnapshot';
import { readBookContent } from './scopeContent';

async function createSnapshottedBook(contacts: ContactValues[] = [{ firstName: 'Ann' }], groups: string[] = []) {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts, groups });
  const snapshot = await createSnapshot(device, { content: await readBookContent(device, book.id), reason: 'manual' });
  return { device, book, snapshot, contact: book.contacts[0] };
}

async function addContact(device: FakeDevice, bookId: string, values: ContactValues) {
  const record = createContactRecord(device, buildContact(values));
  await saveContacts(device, bookId, [record]);
  return record;
}

async function listTrashedContacts({ database }: FakeDevice, bookId: string) {
  return readContacts(database, await listTrashedContactIds(database, bookId));
}

function deleteBook({ database }: FakeDevice, bookId: string) {
  return database.runTransaction((transaction) => markBookDeleted(transaction, bookId, Date.now()));
}

test('brings back every field with the id, the photo, the reminder and the favorite flag', async () => {
  const values = { ...buildCompleteContact(), isReminderEnabled: true, photoBytes: Uint8Array.of(1) };
  const { device, book, snapshot, contact } = await createSnapshottedBook([values]);
  await saveContacts(device, book.id, [
    { ...buildContact({ firstName: 'X' }), id: contact.id, isReminderEnabled: false },
  ]);

  await restoreSnapshot(device, snapshot);

  expect(await listStoredContacts(device, book.id)).toEqual([{ ...contact, updatedAt: expect.any(Number) }]);
});

test('moves a contact that was added later to Trash', async () => {
  const { device, book, snapshot } = await createSnapshottedBook();
  await addContact(device, book.id, { firstName: 'Bo' });

  await restoreSnapshot(device, snapshot);

  expect(await listTrashedContacts(device, book.id)).toMatchObject([{ firstName: 'Bo' }]);
});

test('leaves exactly the groups of the snapshot', async () => {
  const { device, book, snapshot } = await createSnapshottedBook([{ firstName: 'Ann', groups: ['Team'] }], ['Board']);
  await addContact(device, book.id, { firstName: 'Bo', groups: ['Choir'] });

  await restoreSnapshot(device, snapshot);

  expect((await readBookContent(device, book.id)).groups).toEqual(['Board', 'Team']);
});

test('takes only the contacts of the snapshot out of Trash', async () => {
  const { device, book, snapshot, contact } = await createSnapshottedBook();
  const bo = await addContact(device, book.id, { firstName: 'Bo' });
  await trashContacts(device, [contact.id, bo.id]);

  await restoreSnapshot(device, snapshot);

  expect(await listTrashedContacts(device, book.id)).toMatchObject([{ firstName: 'Bo' }]);
});

test('keeps in Trash the version of a contact that was edited after the snapshot', async () => {
  const { device, book, snapshot, contact } = await createSnapshottedBook();
  await saveContacts(device, book.id, [{ ...contact, notes: 'Written later' }]);
  await trashContacts(device, [contact.id]);

  await restoreSnapshot(device, snapshot);

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ id: contact.id, notes: '' }]);
  expect(await listTrashedContacts(device, book.id)).toMatchObject([{ notes: 'Written later' }]);
});

test('leaves a contact that moved to another book there, and restores a copy', async () => {
  const { device, book, snapshot, contact } = await createSnapshottedBook();
  const otherBook = await seedBook(device, { name: 'Club' });
  await saveContacts(device, otherBook.id, [contact]);

  await restoreSnapshot(device, snapshot);

  expect(await listStoredContacts(device, otherBook.id)).toMatchObject([{ id: contact.id }]);
  expect(await listStoredNames(device, book.id)).toEqual(['Ann']);
});

test('restoring the automatic snapshot undoes the restore', async () => {
  const { device, book, snapshot } = await createSnapshottedBook();
  await addContact(device, book.id, { firstName: 'Bo', groups: ['Choir'] });
  await restoreSnapshot(device, snapshot);
  const [automaticSnapshot] = await listSnapshots(device.database);

  await restoreSnapshot(device, automaticSnapshot);

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ firstName: 'Ann' }, { groups: ['Choir'] }]);
});

test('changes nothing when the snapshot file is damaged', async () => {
  const { device, book, snapshot } = await createSnapshottedBook();
  await device.files.writeBytes(snapshot.filePath, Uint8Array.of(0x7b));

  await expect(restoreSnapshot(device, snapshot)).rejects.toMatchObject({ code: 'invalidBackup' });

  expect(await listStoredContacts(device, book.id)).toEqual(book.contacts);
});

describe('a snapshot of a deleted book', () => {
  test('recreates the book with its contacts and groups', async () => {
    const { device, book, snapshot, contact } = await createSnapshottedBook([{ firstName: 'Ann' }], ['Board']);
    await deleteBook(device, book.id);

    await restoreSnapshot(device, snapshot);

    expect(await readBookContent(device, book.id)).toMatchObject({
      book: { name: 'Work', source: 'restored', contactCount: 1 },
      contacts: [{ id: contact.id }],
      groups: ['Board'],
    });
  });

  test('reuses no revision of the deleted book', async () => {
    const { device, book, snapshot } = await createSnapshottedBook();
    for (const firstName of ['Bo', 'Cy', 'Di']) await addContact(device, book.id, { firstName });
    const content = await readBookContent(device, book.id);
    await createSnapshot(device, { content, reason: 'beforeDelete' });
    await deleteBook(device, book.id);

    await restoreSnapshot(device, snapshot);

    expect((await getBook(device.database, book.id)).revision).toBeGreaterThan(content.book.revision);
  });

  test('rejoins the book with its contacts in Trash', async () => {
    const { device, book, snapshot } = await createSnapshottedBook();
    const bo = await addContact(device, book.id, { firstName: 'Bo' });
    await trashContacts(device, [bo.id]);
    await deleteBook(device, book.id);

    await restoreSnapshot(device, snapshot);

    expect(await listBooks(device.database)).toMatchObject([{ id: book.id, contactCount: 1 }]);
    expect(await listTrashedContacts(device, book.id)).toMatchObject([{ id: bo.id }]);
  });
});

test('restores a full book whose Trash holds an edited contact', async () => {
  const { device, book, snapshot, contact } = await createSnapshottedBook();
  await saveContacts(device, book.id, [{ ...contact, notes: 'Edited' }]);
  await trashContacts(device, [contact.id]);
  await addContact(device, book.id, { firstName: 'Bo' });
  // The trigger lowers the limit to one contact.
  await device.database.runTransaction((transaction) =>
    transaction.executeScript(`CREATE TRIGGER contact_limit AFTER UPDATE ON books WHEN new.contact_count > 1
      BEGIN SELECT RAISE(ABORT, 'contact_count exceeds 1'); END`),
  );

  await restoreSnapshot(device, snapshot);

  expect(await listStoredNames(device, book.id)).toEqual(['Ann']);
});
