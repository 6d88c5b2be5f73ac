import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { buildContacts, seedBook } from '../../test/factories';
import { getBook } from '../database/books';
import { findGroup } from '../database/groups';
import { trashContacts } from './contacts';
import { addGroupMembers, createGroup, renameGroup, trashGroup } from './groups';

/** Stores two contacts, and a group that holds the first. */
async function seedGroup() {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: buildContacts(2) });
  const [memberId, otherId] = book.contacts.map((contact) => contact.id);
  const groupId = await createGroup(device, book.id, 'Team', [memberId]);
  return { device, book, groupId, memberId, otherId };
}

test('reports only the contacts that were not members yet', async () => {
  const { device, groupId, memberId, otherId } = await seedGroup();

  expect(await addGroupMembers(device, groupId, [memberId, otherId])).toEqual([otherId]);
});

test('does not add a contact of another book', async () => {
  const { device, groupId } = await seedGroup();
  const otherBook = await seedBook(device, { name: 'Club', contacts: buildContacts(1) });

  expect(await addGroupMembers(device, groupId, [otherBook.contacts[0].id])).toEqual([]);
});

test('does not count members in Trash', async () => {
  const { device, groupId, memberId } = await seedGroup();

  await trashContacts(device, [memberId]);

  expect(await findGroup(device.database, groupId)).toMatchObject({ memberCount: 0 });
});

test('advances the revision of the book', async () => {
  const { device, book, groupId } = await seedGroup();
  const { revision } = await getBook(device.database, book.id);

  await renameGroup(device, groupId, 'Crew');

  expect(await getBook(device.database, book.id)).toMatchObject({ revision: revision + 1 });
});

test('refuses to change a group in Trash', async () => {
  const { device, groupId, otherId } = await seedGroup();
  await trashGroup(device, groupId);

  await expect(addGroupMembers(device, groupId, [otherId])).rejects.toMatchObject({ code: 'notFound' });
});
