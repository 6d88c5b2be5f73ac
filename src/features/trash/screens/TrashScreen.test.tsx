import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildContacts, listStoredNames, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, openTab, performAndFlush, pressControl } from '../../../../test/userActions';
import { trashContacts } from '../../../services/contacts';

async function openTrash({ contactCount = 2, elapsedDayCount = 0 } = {}) {
  const device = await createPresetDevice();
  device.system.setCurrentTime(new Date(2026, 5, 1, 12));
  const book = await seedBook(device, { contacts: buildContacts(contactCount) });
  await trashContacts(
    device,
    book.contacts.map((contact) => contact.id),
  );
  device.system.setCurrentTime(device.system.getCurrentTime() + elapsedDayCount * millisecondsInDay);
  await renderApp(device);
  await openTab('More');
  await pressControl(/^Trash/);
  return { device, book };
}

test('shows the deletion date, the book and the days left', async () => {
  await openTrash({ elapsedDayCount: 10.5 });

  expect(await screen.findByRole('button', { name: 'Person 001, Jun 1 • Work, 20 days left' })).toBeOnTheScreen();
});

test('restores one contact', async () => {
  const { device, book } = await openTrash();

  await pressControl(/^Person 002/);
  await pressControl('Restore');

  await screen.findByText('Restored “Person 002” to “Work”');
  expect(await listStoredNames(device, book.id)).toEqual(['Person 002']);
});

test('deletes one contact for good', async () => {
  await openTrash();

  await pressControl(/^Person 002/);
  await pressControl('Delete for good');
  await pressControl('Delete');

  await screen.findByRole('heading', { name: '1 item' });
  expect(screen.getByText('Person 001')).toBeOnTheScreen();
});

test('hides the actions on all items while a search shows only some', async () => {
  await openTrash();

  await fillField('Search', '002');

  await screen.findByRole('heading', { name: '1 item' });
  expect(screen.queryByRole('button', { name: 'Empty Trash' })).toBeNull();
});

test('emptying more than 10 contacts requires typing their count', async () => {
  await openTrash({ contactCount: 11 });
  await pressControl('Empty Trash');
  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();

  await fillField('Number of contacts', '11');
  await pressControl('Delete');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('purges expired items on launch', async () => {
  await openTrash({ elapsedDayCount: 31 });

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('purges expired items on foreground', async () => {
  const { device } = await openTrash({ elapsedDayCount: 29 });
  await screen.findByText('Person 001');
  device.system.setCurrentTime(device.system.getCurrentTime() + 2 * millisecondsInDay);

  await performAndFlush(device.system.enterForeground);

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('purges expired items when the retention period is shortened', async () => {
  await openTrash({ elapsedDayCount: 10 });
  await pressControl('Back');
  await pressControl(/^Settings/);

  await pressControl(/^Keep in Trash for/);
  await pressControl('7 days', 'radio');
  await pressControl('Change');

  await pressControl('Back');
  await pressControl(/^Trash/);
  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});
