import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { getBook, listBooks, recordBookChange } from '../../src/database/books';
import { CONTACT_ROW_COLUMNS } from '../../src/database/contactBatches';
import type { Contact } from '../../src/domain/contact';
import { MAX_BOOK_CONTACT_COUNT } from '../../src/domain/limits';
import { saveEditedContact } from '../../src/features/contacts/services/saveEditedContact';
import { syncLocalBook } from '../../src/features/deviceContacts/services/syncLocalBook';
import { restoreAllTrash } from '../../src/features/trash/services/trashActions';
import { restoreContacts, trashContacts } from '../../src/services/contacts';
import { createContactRecord } from '../../src/services/createBook';
import { applyMergePlan, planBookMerge } from '../../src/services/mergeContent';
import { relocateContacts } from '../../src/services/relocateContacts';
import { buildContact, seedBook } from '../factories';

const REFUSAL = { code: 'tooManyContacts' };

let device: FakeDevice;
let fullBook: Awaited<ReturnType<typeof seedBook>>;
let otherBookId: string;

/** Copies the row of `contact` in SQL, which is many times faster than the write path. */
async function fillBook({ id, bookId }: Contact) {
  const { contactCount } = await getBook(device.database, bookId);
  const columns = ['book_id', 'updated_at', ...CONTACT_ROW_COLUMNS.filter((column) => column !== 'id')].join();
  await device.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      `WITH RECURSIVE copies (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM copies WHERE number < ?)
       INSERT INTO contacts (id, ${columns}) SELECT printf('%06d', number), ${columns} FROM copies, contacts WHERE id = ?`,
      [MAX_BOOK_CONTACT_COUNT - contactCount, id],
    );
    await recordBookChange(transaction, bookId, 0);
  });
}

// The tests share one device, because a refusal changes nothing.
beforeAll(async () => {
  device = await createFakeDevice();
  otherBookId = (await seedBook(device, { contacts: [{ firstName: 'Cy' }] })).id;
  fullBook = await seedBook(device, { name: 'Full', contacts: [{ firstName: 'Ann' }, { firstName: 'Bo' }] });
  await trashContacts(device, [fullBook.contacts[1].id]);
  await fillBook(fullBook.contacts[0]);
});

function addContact() {
  const record = createContactRecord(device, buildContact({ firstName: 'Dee' }));
  return saveEditedContact(device, fullBook.id, record, record);
}

test.each([
  ['adding a contact', addContact],
  ['restoring a contact from Trash', () => restoreContacts(device, [fullBook.contacts[1].id])],
  ['restoring all of Trash', () => restoreAllTrash(device)],
])('a full book refuses %s and stays unchanged', async (_name, performAction) => {
  const expectedBooks = await listBooks(device.database);

  await expect(performAction()).rejects.toMatchObject(REFUSAL);

  expect(await listBooks(device.database)).toEqual(expectedBooks);
});

test.each(['move', 'copy'] as const)('a %s into a full book is refused before any contact is read', async (mode) => {
  const onProgress = jest.fn();

  await expect(
    relocateContacts(device, mode, { kind: 'book', bookId: otherBookId }, fullBook.id, { onProgress }),
  ).rejects.toMatchObject(REFUSAL);

  expect(onProgress).not.toHaveBeenCalled();
});

test('a merge is refused when the book and the additions together pass the limit', async () => {
  const contacts = new Array(MAX_BOOK_CONTACT_COUNT).fill(buildContact({ firstName: 'Dee' }));

  await expect(planBookMerge(device, otherBookId, { name: '', groups: [], contacts })).rejects.toMatchObject(REFUSAL);
});

test('"Keep both" past the limit is refused before any contact is prepared', async () => {
  const contacts = [buildContact({ firstName: 'Cy', company: 'Elm' })];
  const plan = await planBookMerge(device, otherBookId, { name: '', groups: [], contacts });
  const additions = new Array(MAX_BOOK_CONTACT_COUNT - 1).fill(buildContact({ firstName: 'Dee' }));
  const options = { keepBothIds: new Set([plan.updates[0].existing.id]), onProgress: jest.fn() };

  await expect(applyMergePlan(device, { ...plan, additions }, options)).rejects.toMatchObject(REFUSAL);

  expect(options.onProgress).not.toHaveBeenCalled();
});

test('a phone with more contacts than the limit is not imported', async () => {
  const listContacts = async () => new Array(MAX_BOOK_CONTACT_COUNT + 1).fill(buildContact());
  const deviceContacts = { ...device.deviceContacts, listContacts, getAccess: async () => 'full' as const };

  await expect(syncLocalBook({ ...device, deviceContacts })).rejects.toMatchObject(REFUSAL);
});
