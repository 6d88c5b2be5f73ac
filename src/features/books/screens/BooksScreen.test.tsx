import { screen } from '@testing-library/react-native';
import { buildContacts, listStoredContacts, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, pressControl } from '../../../../test/userActions';
import { listBooks } from '../../../database/books';
import { listSnapshots } from '../../../database/snapshots';

async function openBookMenu(bookValues = {}) {
  const device = await createPresetDevice();
  await seedBook(device, { name: 'Work', ...bookValues });
  await renderApp(device);
  await pressControl('Actions for Work');
  return device;
}

test('renames a book', async () => {
  await openBookMenu();

  await pressControl('Rename');
  await fillField('Book name', 'Office');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Office, 0 contacts/ })).toBeOnTheScreen();
});

test('shows an error at the field for a name of 61 characters', async () => {
  await openBookMenu();

  await pressControl('Rename');
  await fillField('Book name', 'x'.repeat(61));
  await pressControl('Save');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

test('duplicates a book with its contacts and their groups', async () => {
  const device = await openBookMenu({ contacts: [{ firstName: 'Ann', groups: ['Team'] }] });

  await pressControl('Duplicate');
  await fillField('Book name', 'Archive');
  await pressControl('Duplicate');

  await screen.findByText('Created “Archive”');
  const [, copy] = await listBooks(device.database);
  expect(await listStoredContacts(device, copy.id)).toMatchObject([{ firstName: 'Ann', groups: ['Team'] }]);
});

test('takes a snapshot when it deletes a book', async () => {
  const device = await openBookMenu({ contacts: buildContacts(3) });

  await pressControl('Delete');
  await screen.findByText('Delete “Work”?');
  await pressControl('Delete');

  await screen.findByText('Deleted “Work”');
  expect(await listBooks(device.database)).toEqual([]);
  expect(await listSnapshots(device.database)).toContainEqual(
    expect.objectContaining({ reason: 'beforeDelete', contactCount: 3 }),
  );
});

test('disables deleting the local book and says why', async () => {
  await openBookMenu({ isLocal: true });

  expect(await screen.findByRole('button', { name: 'Delete, The local book can’t be deleted.' })).toBeDisabled();
});

test('Undo brings back a deleted book with its contacts', async () => {
  await openBookMenu({ contacts: buildContacts(3) });
  await pressControl('Delete');
  await screen.findByText('Delete “Work”?');
  await pressControl('Delete');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Work, 3 contacts/ })).toBeOnTheScreen();
});

describe.each([
  ['denied', /^Cardshelf can’t see this phone’s contacts/],
  ['limited', /^Only some of this phone’s contacts are shared/],
] as const)('with %s access to contacts', (access, expectedMessage) => {
  async function launchApp() {
    const device = await createPresetDevice();
    device.deviceContacts.access = access;
    await seedBook(device, { name: 'Work' });
    await renderApp(device);
    await screen.findByText(expectedMessage);
    return device;
  }

  test('a banner leads to the system settings', async () => {
    const device = await launchApp();

    await pressControl('Open Settings');

    expect(device.dialogs.shownDialogs).toMatchObject([{ title: 'System settings' }]);
  });

  test('Set as local is disabled and says why', async () => {
    await launchApp();

    await pressControl('Actions for Work');

    expect(await screen.findByRole('button', { name: /^Set as local, Needs access/ })).toBeDisabled();
  });
});

test('leads to Receive while no book has a contact', async () => {
  const device = await createPresetDevice();
  await seedBook(device);
  await renderApp(device);

  await pressControl(/^Moving from another phone/);

  expect(await screen.findByRole('radio', { name: 'Receive' })).toBeChecked();
});
