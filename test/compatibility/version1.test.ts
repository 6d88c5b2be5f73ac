import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { listBooks } from '../../src/database/books';
import { findBulkSend } from '../../src/database/bulkSends';
import { listContactIds } from '../../src/database/contactLists';
import { listLinkRows } from '../../src/database/deviceLinks';
import { listDismissalIds } from '../../src/database/duplicates';
import { listGroups } from '../../src/database/groups';
import { readSettings } from '../../src/database/settings';
import { listSnapshots } from '../../src/database/snapshots';
import { listTemplates } from '../../src/database/templates';
import { listPackages } from '../../src/database/transferPackages';
import type { AddressBook } from '../../src/domain/book';
import { syncLocalBook } from '../../src/features/deviceContacts/services/syncLocalBook';
import { readPackageContent } from '../../src/features/received/services/packageActions';
import { restoreAllTrash } from '../../src/features/trash/services/trashActions';
import { countPendingChanges } from '../../src/services/countPendingChanges';
import { createBook } from '../../src/services/createBook';
import { getPhotoPath } from '../../src/services/filePaths';
import { restoreSnapshot } from '../../src/services/restoreSnapshot';
import { readBookContent } from '../../src/services/scopeContent';
import { readContactFile } from '../contactFiles';
import { buildContact, listStoredContacts, listStoredNames } from '../factories';
import { openFixture, readFixtureFile } from './openFixture';

const EMILE = JSON.parse(readFixtureFile(1, 'completeContact.json').toString());
const WORK_CONTACTS = [{ firstName: 'Ann' }, { firstName: 'Ann' }, { firstName: 'Bo' }, EMILE];

function readSchema({ database }: FakeDevice) {
  return database.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('a database of version 1', () => {
  let device: FakeDevice;
  let localBook: AddressBook;
  let workBook: AddressBook;

  beforeEach(async () => {
    device = await openFixture(1);
    [localBook, workBook] = await listBooks(device.database);
  });

  test('migrates to the schema of a fresh install', async () => {
    expect(await readSchema(device)).toEqual(await readSchema(await createFakeDevice()));
  });

  test('keeps its books', () => {
    expect(localBook).toMatchObject({ name: 'Local', isLocal: true, contactCount: 2 });
    expect(workBook).toMatchObject({ name: 'Work', isLocal: false, contactCount: 4 });
  });

  test('keeps every field of its contacts', async () => {
    expect(await listStoredContacts(device, workBook.id)).toMatchObject(WORK_CONTACTS);
  });

  test('keeps its reminders', async () => {
    const contacts = await listStoredContacts(device, workBook.id);

    expect(contacts.map((contact) => contact.isReminderEnabled)).toEqual([false, false, false, true]);
  });

  test('keeps its photo', async () => {
    const bytes = await device.files.readBytes(getPhotoPath(EMILE.photoHash));

    expect(Buffer.from(bytes)).toEqual(readFixtureFile(1, `photos/${EMILE.photoHash}`));
  });

  test('answers the quick filter', async () => {
    expect(await listContactIds(device.database, { bookId: workBook.id, text: 'emile' })).toHaveLength(1);
  });

  test('restores the contacts and groups in its Trash', async () => {
    await restoreAllTrash(device);

    const groups = await listGroups(device.database, workBook.id);
    const memberCountByName = Object.fromEntries(groups.map(({ name, memberCount }) => [name, memberCount]));
    expect(memberCountByName).toEqual({ Board: 1, Choir: 1, Interns: 0, Sales: 1, Team: 2 });
  });

  test('restores its manual snapshot', async () => {
    const [snapshot] = (await listSnapshots(device.database)).filter(({ label }) => label === 'Spring');

    await restoreSnapshot(device, snapshot);

    expect(await listStoredContacts(device, workBook.id)).toMatchObject([...WORK_CONTACTS, { firstName: 'Tom' }]);
  });

  test('restores its deleted book', async () => {
    const [snapshot] = (await listSnapshots(device.database)).filter(({ bookName }) => bookName === 'Club');

    await restoreSnapshot(device, snapshot);

    expect(await listStoredContacts(device, snapshot.bookId)).toMatchObject([{ firstName: 'Cy', groups: ['Chess'] }]);
  });

  test('opens its received package', async () => {
    const [receivedPackage] = await listPackages(device.database, 'received');

    const { contacts } = await readPackageContent(device, receivedPackage);

    expect(contacts).toMatchObject([{ firstName: 'Dee', photoHash: EMILE.photoHash }]);
  });

  test('keeps its history of sent packages', async () => {
    expect(await listPackages(device.database, 'sent')).toMatchObject([{ peerName: 'Bo’s phone', state: 'completed' }]);
  });

  test('finishes its interrupted write to the phone without a duplicate', async () => {
    const { deviceContacts } = device;
    const [{ deviceContactId }] = await listLinkRows(device.database, 'all');
    const linkedCard = { values: buildContact({ firstName: 'Yan', phone: '+12025550188' }), photo: null };
    deviceContacts.access = 'full';
    deviceContacts.cards.set(deviceContactId, linkedCard);
    deviceContacts.addCard(buildContact({ firstName: 'Xi', phone: '+12025550177' }));

    await syncLocalBook(device);

    expect(await listStoredNames(device, localBook.id)).toEqual(['Xi', 'Yan']);
    expect(await countPendingChanges(device)).toBe(0);
  });

  test('keeps its "Not duplicates" marks', async () => {
    expect(await listDismissalIds(device.database, workBook.id)).toHaveLength(1);
  });

  test('keeps its templates', async () => {
    expect(await listTemplates(device.database)).toMatchObject([{ title: 'Greeting', body: 'Hi {first}' }]);
  });

  test('keeps its unfinished bulk send', async () => {
    expect(await findBulkSend(device.database)).toMatchObject({
      body: 'Hi {first}',
      nextDelivery: { recipients: [{ address: '+12025550101', placeholderValues: { first: 'Bo' } }] },
    });
  });

  test('keeps its settings', async () => {
    expect(await readSettings(device.database)).toMatchObject({ deviceName: 'Ann’s phone' });
  });
});

test('an abook file of version 1 imports whole, without a warning', async () => {
  const device = await createFakeDevice();
  const { content, warnings } = await readContactFile(new Uint8Array(readFixtureFile(1, 'Work.abook')));

  const book = await createBook(device, content, 'imported');

  expect(warnings).toEqual([]);
  expect(await readBookContent(device, book.id)).toMatchObject({
    name: 'Work',
    contacts: WORK_CONTACTS,
    groups: ['Choir', 'Interns', 'Sales', 'Team'],
  });
});
