import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildContacts, seedBook } from '../../../../test/factories';
import { DUPLICATE_KEYS } from '../../../domain/settings';
import { saveContacts } from '../../../services/contacts';
import { createContactRecord } from '../../../services/createBook';
import { findBookDuplicates } from '../../../services/findBookDuplicates';
import { clearDismissals, dismissCluster, saveDismissals } from './dismissals';

let device: FakeDevice;
beforeEach(async () => {
  device = await createFakeDevice();
});

async function seedDismissedNamesakes(contactCount: number) {
  const book = await seedBook(device, { contacts: buildContacts(contactCount, { lastName: 'Lee' }) });
  const contactIds = book.contacts.map((contact) => contact.id);
  await dismissCluster(device, contactIds);
  return book;
}

function findClusters(bookId: string) {
  return findBookDuplicates(device, bookId, DUPLICATE_KEYS);
}

test('stores one row per member of a dismissed cluster', async () => {
  const book = await seedDismissedNamesakes(1000);

  expect(await clearDismissals(device, book.id)).toHaveLength(1000);
});

test('shows a dismissed cluster again when a new contact matches it', async () => {
  const book = await seedDismissedNamesakes(2);

  await saveContacts(device, book.id, [createContactRecord(device, book.contacts[0])]);

  const [cluster] = await findClusters(book.id);
  expect(cluster.contactIds).toHaveLength(3);
});

test('clears the dismissals of one book only', async () => {
  const book = await seedDismissedNamesakes(2);
  const otherBook = await seedDismissedNamesakes(2);

  await clearDismissals(device, book.id);

  expect(await findClusters(book.id)).toHaveLength(1);
  expect(await findClusters(otherBook.id)).toEqual([]);
});

test('hides a cluster again when its cleared rows are saved', async () => {
  const book = await seedDismissedNamesakes(2);

  await saveDismissals(device, await clearDismissals(device, book.id));

  expect(await findClusters(book.id)).toEqual([]);
});
