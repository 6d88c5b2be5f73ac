import { createFakeDevice } from '../../../../dev/fakes/nodeDevice';
import { listStoredContacts, listStoredNames, seedBook } from '../../../../test/factories';
import { purgeTrashIds } from '../../../database/trash';
import type { ContactRecord } from '../../../domain/contact';
import { saveContacts, trashContacts } from '../../../services/contacts';
import { relocateContacts } from '../../../services/relocateContacts';
import { saveEditedContact } from './saveEditedContact';

function buildPhones(...values: string[]) {
  return values.map((value) => ({ label: 'mobile', value }));
}

async function startEdit() {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', phone: '111', groups: ['Choir', 'Team'] }] });
  const [original] = book.contacts;
  return {
    device,
    book,
    original,
    saveElsewhere: (changes: Partial<ContactRecord>) => saveContacts(device, book.id, [{ ...original, ...changes }]),
    saveEdit: (changes: Partial<ContactRecord>) =>
      saveEditedContact(device, book.id, original, { ...original, ...changes }),
  };
}

test('keeps a phone that was added while the user replaced another', async () => {
  const { device, book, saveElsewhere, saveEdit } = await startEdit();
  await saveElsewhere({ phones: buildPhones('111', '222') });

  await saveEdit({ phones: buildPhones('333') });

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ phones: buildPhones('222', '333') }]);
});

test('keeps a group that was added while the user replaced another', async () => {
  const { device, book, saveElsewhere, saveEdit } = await startEdit();
  await saveElsewhere({ groups: ['Board', 'Choir', 'Team'] });

  await saveEdit({ groups: ['Choir', 'Jury'] });

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ groups: ['Board', 'Choir', 'Jury'] }]);
});

test('saves a change to the capitalization of a label', async () => {
  const { device, book, saveEdit } = await startEdit();

  await saveEdit({ phones: [{ label: 'MOBILE', value: '111' }] });

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ phones: [{ label: 'MOBILE' }] }]);
});

test('keeps a change that is committed while the save is running', async () => {
  const { device, book, saveEdit } = await startEdit();

  await Promise.all([
    saveEdit({ lastName: 'Lee' }),
    device.database.runTransaction((transaction) => transaction.executeStatement("UPDATE contacts SET notes = 'Alto'")),
  ]);

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ lastName: 'Lee', notes: 'Alto' }]);
});

test('leaves a contact that was moved meanwhile in its new book', async () => {
  const { device, book, saveEdit } = await startEdit();
  const targetBook = await seedBook(device, { name: 'Home' });
  await relocateContacts(device, 'move', { kind: 'book', bookId: book.id }, targetBook.id);

  await saveEdit({ lastName: 'Lee' });

  expect(await listStoredNames(device, targetBook.id)).toEqual(['Ann Lee']);
});

test('takes a contact that was deleted meanwhile out of Trash', async () => {
  const { device, book, original, saveEdit } = await startEdit();
  await trashContacts(device, [original.id]);

  await saveEdit({ lastName: 'Lee' });

  expect(await listStoredNames(device, book.id)).toEqual(['Ann Lee']);
});

test('recreates a contact that was purged meanwhile, with its unedited values', async () => {
  const { device, book, original, saveEdit } = await startEdit();
  await trashContacts(device, [original.id]);
  await device.database.runTransaction((transaction) => purgeTrashIds(transaction, 'contact', [original.id]));

  await saveEdit({ lastName: 'Lee' });

  expect(await listStoredContacts(device, book.id)).toMatchObject([{ lastName: 'Lee', phones: original.phones }]);
});
