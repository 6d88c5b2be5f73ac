import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { buildCompleteContact } from '../../test/completeContact';
import { listStoredContacts, seedBook } from '../../test/factories';
import { listBooks } from '../database/books';
import { listGroups } from '../database/groups';
import { summarizeTrash } from '../database/trash';
import type { ContactScope } from '../domain/book';
import { saveContacts } from './contacts';
import { relocateContacts } from './relocateContacts';

const CONTACT_VALUES = { ...buildCompleteContact(), isReminderEnabled: true };

/** `scope` selects the first of the source book's two contacts. */
async function seedBooks() {
  const device = await createFakeDevice();
  const sourceBook = await seedBook(device, {
    contacts: [{ ...CONTACT_VALUES, photoBytes: Uint8Array.of(1) }, { firstName: 'Zoe' }],
  });
  const targetBook = await seedBook(device, { name: 'Club', groups: ['Team'] });
  const scope: ContactScope = { kind: 'selection', bookId: sourceBook.id, contactIds: [sourceBook.contacts[0].id] };
  return { device, sourceBook, targetBook, scope };
}

async function listContactCounts(device: FakeDevice) {
  return (await listBooks(device.database)).map((book) => book.contactCount);
}

describe.each(['move', 'copy'] as const)('%s', (mode) => {
  test('carries every field, the photo, the groups and the reminder', async () => {
    const { device, targetBook, scope } = await seedBooks();

    await relocateContacts(device, mode, scope, targetBook.id);

    expect(await listStoredContacts(device, targetBook.id)).toMatchObject([
      { ...CONTACT_VALUES, photoHash: expect.any(String) },
    ]);
  });

  test('undo restores the contacts of both books', async () => {
    const { device, sourceBook, targetBook, scope } = await seedBooks();
    const { undo } = await relocateContacts(device, mode, scope, targetBook.id);

    await undo();

    const expectedContacts = sourceBook.contacts.map((contact) => ({ ...contact, updatedAt: expect.any(Number) }));
    expect(await listStoredContacts(device, sourceBook.id)).toEqual(expectedContacts);
    expect(await listContactCounts(device)).toEqual([2, 0]);
  });

  test('undo removes only the groups that were created, and leaves nothing in Trash', async () => {
    const { device, targetBook, scope } = await seedBooks();
    const { undo } = await relocateContacts(device, mode, scope, targetBook.id);

    await undo();

    expect(await listGroups(device.database, targetBook.id)).toMatchObject([{ name: 'Team', memberCount: 0 }]);
    expect(await summarizeTrash(device.database)).toMatchObject({ itemCount: 0 });
  });

  test('undo refuses to discard a later edit', async () => {
    const { device, targetBook, scope } = await seedBooks();
    const { undo } = await relocateContacts(device, mode, scope, targetBook.id);
    const [contact] = await listStoredContacts(device, targetBook.id);
    await saveContacts(device, targetBook.id, [{ ...contact, notes: 'Edited' }]);

    await expect(undo()).rejects.toMatchObject({ code: 'bookChanged' });
  });
});

test('a move keeps the id and recounts both books', async () => {
  const { device, sourceBook, targetBook, scope } = await seedBooks();

  await relocateContacts(device, 'move', scope, targetBook.id);

  expect(await listStoredContacts(device, targetBook.id)).toMatchObject([{ id: sourceBook.contacts[0].id }]);
  expect(await listContactCounts(device)).toEqual([1, 1]);
});

test('a copy leaves the source book unchanged', async () => {
  const { device, sourceBook, targetBook, scope } = await seedBooks();

  await relocateContacts(device, 'copy', scope, targetBook.id);

  expect(await listStoredContacts(device, sourceBook.id)).toEqual(sourceBook.contacts);
});
