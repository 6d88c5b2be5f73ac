import { screen } from '@testing-library/react-native';
import { buildContacts, listStoredContacts, seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { fillField, longPressControl, openTab, pressControl } from '../userActions';

test('acceptance check 3: deleting 12 of 15 contacts requires typing 12, and Trash restores them', async () => {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts: buildContacts(15) });
  await renderApp(device);
  await pressControl(/^Work, /);
  await longPressControl(/^Person 001/);
  await pressControl('Select all');
  for (const name of [/^Person 013/, /^Person 014/, /^Person 015/]) await pressControl(name, 'checkbox');

  await pressControl('Delete');
  await fillField('Number of contacts', '15');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await fillField('Number of contacts', '12');
  await pressControl('Delete');
  await screen.findByText('Moved 12 contacts to Trash');
  expect(await listStoredContacts(device, book.id)).toHaveLength(3);

  await openTab('More');
  await pressControl(/^Trash/);
  expect(await screen.findAllByRole('button', { name: /^Person \d+, .*30 days left$/ })).toHaveLength(12);
  await pressControl('Restore all');
  await pressControl('Restore');
  await screen.findByText('Trash is empty');
  expect(await listStoredContacts(device, book.id)).toEqual(book.contacts);
});

test('acceptance check 4: deleting a group keeps its 3 members, without a group', async () => {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts: buildContacts(3, { groups: ['Team'] }) });
  await renderApp(device);
  await pressControl(/^Work, /);
  await openTab('More');
  await pressControl(/^Groups/);

  await pressControl('Actions for Team');
  await pressControl('Delete group');
  await pressControl('Delete');

  await screen.findByRole('heading', { name: 'No groups yet' });
  expect((await listStoredContacts(device, book.id)).map((contact) => contact.groups)).toEqual([[], [], []]);
});

test('acceptance check 9: "e-mail is empty" lists only the contacts without an e-mail', async () => {
  const device = await createPresetDevice();
  await seedBook(device, {
    contacts: [
      { firstName: 'Ann', email: 'ann@example.com' },
      { firstName: 'Bo' },
      { firstName: 'Clara', phone: '555' },
    ],
  });
  await renderApp(device);
  await pressControl(/^Work, /);
  await pressControl('Advanced search');

  await pressControl(/^Field 1/);
  await pressControl('E-mail', 'radio');
  await pressControl(/^Condition 1/);
  await pressControl('is empty', 'radio');

  await screen.findByText('2 results');
  expect(screen.getByText('Bo')).toBeOnTheScreen();
  expect(screen.getByText('Clara')).toBeOnTheScreen();
  expect(screen.queryByText('Ann')).toBeNull();
});
