import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildContact, listStoredContacts, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { performAndFlush, pressControl } from '../../../../test/userActions';
import { listBooks } from '../../../database/books';
import { listSnapshots } from '../../../database/snapshots';
import { saveContacts, trashContacts } from '../../../services/contacts';
import { syncLocalBook } from '../services/syncLocalBook';

/** The phone holds Ann, and the book “Work” holds Bo. */
async function createSyncedDevice() {
  const device = await createPresetDevice();
  device.deviceContacts.access = 'full';
  device.deviceContacts.addCard(buildContact({ firstName: 'Ann', company: 'Oak' }));
  await syncLocalBook(device);
  const [localBook] = await listBooks(device.database);
  const [ann] = await listStoredContacts(device, localBook.id);
  await seedBook(device, { name: 'Work', contacts: [{ firstName: 'Bo' }] });
  return { device, ann };
}

async function openSetAsLocal() {
  const { device } = await createSyncedDevice();
  await renderApp(device);
  await pressControl('Actions for Work');
  await pressControl(/^Set as local/);
  await screen.findByText('1 contact is only on the phone');
  return device;
}

async function writeWithReplace() {
  await pressControl(/^Replace/, 'radio');
  await pressControl('Write to phone');
  await pressControl('Continue');
  await pressControl('Delete');
}

async function listPhoneNames({ deviceContacts }: FakeDevice) {
  return (await deviceContacts.listContacts()).map((contact) => contact.firstName);
}

test('preselects neither Replace nor Keep', async () => {
  await openSetAsLocal();

  expect(screen.getByRole('radio', { name: /^Replace/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /^Keep/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Write to phone' })).toBeDisabled();
});

test('replaces the phone’s contacts after a snapshot and two confirmations', async () => {
  const device = await openSetAsLocal();

  await writeWithReplace();

  expect(await screen.findByText('“Work” is now the local book')).toBeOnTheScreen();
  expect(await listPhoneNames(device)).toEqual(['Bo']);
  expect(await listSnapshots(device.database)).toContainEqual(
    expect.objectContaining({ reason: 'beforeDeviceWrite', bookName: 'Local', contactCount: 1 }),
  );
});

test('writes nothing when the second confirmation is declined', async () => {
  const device = await openSetAsLocal();
  await pressControl(/^Replace/, 'radio');
  await pressControl('Write to phone');
  await pressControl('Continue');
  await screen.findByText('Delete 1 contact from this phone?');

  await pressControl('Cancel');

  expect(await listPhoneNames(device)).toEqual(['Ann']);
  expect((await listBooks(device.database))[0]).toMatchObject({ name: 'Local', isLocal: true });
});

test('names the contacts that were not written', async () => {
  const device = await openSetAsLocal();
  jest.spyOn(device.deviceContacts, 'createContact').mockRejectedValueOnce(new Error('The write failed'));

  await writeWithReplace();

  expect(await screen.findByText('0 written, 1 failed, 1 skipped')).toBeOnTheScreen();
  expect(await screen.findByText('Bo')).toBeOnTheScreen();
});

test('offers to resume a write that did not finish', async () => {
  const device = await openSetAsLocal();
  jest.spyOn(device.deviceContacts, 'createContact').mockRejectedValueOnce(new Error('The write failed'));
  await writeWithReplace();
  await pressControl('Done');

  await pressControl('2 changes not on the phone yet, Resume');

  expect(await screen.findByText(/^The last write didn’t finish/)).toBeOnTheScreen();
});

test('shows a new preview when the phone changed after the first', async () => {
  const device = await openSetAsLocal();
  device.deviceContacts.addCard({ firstName: 'Cy' });

  await pressControl(/^Replace/, 'radio');
  await pressControl('Write to phone');

  expect(await screen.findByText('2 contacts are only on the phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write to phone' })).toBeDisabled();
});

test.each([
  ['denied', 'Allow access to contacts'],
  ['limited', 'Full access is needed'],
] as const)('leads to the system settings when access becomes %s', async (access, expectedTitle) => {
  const device = await openSetAsLocal();

  device.deviceContacts.access = access;
  await performAndFlush(() => device.system.enterForeground());

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('writes a pending edit after showing the phone’s value', async () => {
  const { device, ann } = await createSyncedDevice();
  await saveContacts(device, ann.bookId, [{ ...ann, company: 'Elm' }]);
  await renderApp(device);

  await pressControl('1 change not on the phone yet, Review');
  await screen.findByLabelText('Company: Oak becomes Elm');
  await pressControl('Write to phone');
  await pressControl('Continue');
  await pressControl('Write now');

  expect(await screen.findByText('The phone is up to date')).toBeOnTheScreen();
  expect(await device.deviceContacts.listContacts()).toMatchObject([{ company: 'Elm' }]);
});

test('returns a deleted contact to the book when the user keeps it', async () => {
  const { device, ann } = await createSyncedDevice();
  await trashContacts(device, [ann.id]);
  await renderApp(device);

  await pressControl('1 change not on the phone yet, Review');
  await pressControl(/^Keep/, 'radio');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Local, On this phone, 1 contact/ })).toBeOnTheScreen();
});

test('shows a contact that was added on the phone when the app returns to the foreground', async () => {
  const { device } = await createSyncedDevice();
  await renderApp(device);
  await screen.findByRole('button', { name: /^Local, On this phone, 1 contact/ });

  device.deviceContacts.addCard({ firstName: 'Cy' });
  await performAndFlush(() => device.system.enterForeground());

  expect(await screen.findByRole('button', { name: /^Local, On this phone, 2 contacts/ })).toBeOnTheScreen();
});

test('ends on the contacts of the new local book', async () => {
  await openSetAsLocal();
  await writeWithReplace();

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'Switch book, now Work' })).toBeOnTheScreen();
});

test('says what became of the former local book', async () => {
  await openSetAsLocal();

  await writeWithReplace();

  expect(await screen.findByText(/^“Local” is now an ordinary book/)).toBeOnTheScreen();
});
