import { screen } from '@testing-library/react-native';
import { listSnapshots } from '../../src/database/snapshots';
import { readBookDocument } from '../../src/services/bookDocuments';
import { saveContacts } from '../../src/services/contacts';
import { createContactRecord } from '../../src/services/createBook';
import { seedPackage, seedSnapshot } from '../archiveFactories';
import { buildContacts, listStoredContacts, seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { openTab, pressControl } from '../userActions';

const PHONE_A = '+12025550143';
const PHONE_B = '+12025550188';

test('acceptance check 5: a merge gives Ann both phones, adds Bo and leaves the other contacts unchanged', async () => {
  const device = await createPresetDevice();
  const contacts = [{ firstName: 'Ann', lastName: 'Lee', phone: PHONE_A }, ...buildContacts(3)];
  const book = await seedBook(device, { name: 'Local', contacts, isLocal: true });
  await seedPackage(device, [
    { firstName: 'ann', lastName: 'lee', phone: PHONE_B },
    { firstName: 'Bo', lastName: 'Chen' },
  ]);
  await renderApp(device);
  await openTab('More');
  await pressControl(/^Received/);
  await pressControl(/^Choir/);

  await pressControl('Merge into a book');
  await pressControl('Merge');

  expect(await screen.findByRole('button', { name: /^Person 001/ })).toBeOnTheScreen();
  const [ann, bo, ...otherContacts] = await listStoredContacts(device, book.id);
  expect(ann).toMatchObject({ firstName: 'Ann', lastName: 'Lee', phones: [{ value: PHONE_A }, { value: PHONE_B }] });
  expect(bo).toMatchObject({ firstName: 'Bo', lastName: 'Chen' });
  expect(otherContacts).toEqual(book.contacts.slice(1));
});

test('acceptance check 12: restoring a snapshot of 20 first saves a snapshot of the 25 in the book', async () => {
  const device = await createPresetDevice();
  const book = await seedBook(device, { name: 'Work', contacts: buildContacts(20) });
  await seedSnapshot(device, book.id, 'Spring');
  const laterRecords = buildContacts(5, { firstName: 'Later' }).map((contact) => createContactRecord(device, contact));
  await saveContacts(device, book.id, laterRecords);
  await renderApp(device);
  await pressControl('Backups');

  await pressControl(/^Spring, Work • 20 contacts/);
  await pressControl(/^Restore,/);
  await pressControl('Restore');

  expect(await screen.findByRole('button', { name: /^Before restoring, Work • 25 contacts/ })).toBeOnTheScreen();
  const [{ filePath }] = (await listSnapshots(device.database)).filter(({ reason }) => reason === 'beforeRestore');
  expect((await readBookDocument(device, filePath)).contacts).toHaveLength(25);
  expect(await listStoredContacts(device, book.id)).toHaveLength(20);
});
