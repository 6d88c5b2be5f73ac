import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildContacts,
  listStoredContacts,
  listStoredNames,
  seedBook,
  type ContactValues,
} from '../../../../test/factories';
import { createPresetDevice, renderApp, restartApp } from '../../../../test/renderApp';
import {
  findPressableControl,
  longPressControl,
  openTab,
  performAndFlush,
  pressControl,
  toggleSwitch,
} from '../../../../test/userActions';

const SAM_CONTACTS = [
  { firstName: 'Sam', lastName: 'Rivera', company: 'Oak & Iron', notes: 'Tenor', phone: '+12025550151' },
  { firstName: 'sam', company: 'Oak and Iron Ltd', notes: 'Has a van', phone: '+12025550151' },
];
const ANN_COPIES = [{ firstName: 'Ann' }, { firstName: 'Ann' }];

async function launchWithContacts(contacts: ContactValues[]) {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts });
  await renderApp(device);
  return { device, book };
}

async function navigateToDuplicates() {
  await openTab('More');
  await pressControl(/^Duplicates/);
}

async function openDuplicates(contacts: ContactValues[]) {
  const fixture = await launchWithContacts(contacts);
  await navigateToDuplicates();
  return fixture;
}

async function openActionsForAllContacts(contactCount: number) {
  const fixture = await launchWithContacts(buildContacts(contactCount));
  await openTab('Contacts');
  await longPressControl(/^Person 001/);
  await pressControl('Select all');
  await pressControl('More actions');
  return fixture;
}

test('lists each cluster with its reason', async () => {
  await openDuplicates([...SAM_CONTACTS, ...ANN_COPIES, { firstName: 'Bo' }]);

  expect(await screen.findByLabelText('Ann, 2 contacts, Identical')).toBeOnTheScreen();
  expect(await screen.findByLabelText('sam · Sam Rivera, 2 contacts, Same phone number')).toBeOnTheScreen();
});

test('merges with the value chosen for each field', async () => {
  const { device, book } = await openDuplicates(SAM_CONTACTS);
  await pressControl(/^sam/);

  await pressControl('Oak and Iron Ltd', 'radio');
  await pressControl('Only this note, Tenor', 'radio');
  await pressControl('Merge');

  await screen.findByText('No duplicates');
  expect(await listStoredContacts(device, book.id)).toMatchObject([
    { firstName: 'Sam', lastName: 'Rivera', company: 'Oak and Iron Ltd', notes: 'Tenor' },
  ]);
});

test('merges with the chosen photo', async () => {
  const { device, book } = await openDuplicates([
    { firstName: 'Ann', photoBytes: new Uint8Array([1]) },
    { firstName: 'Ann', photoBytes: new Uint8Array([2]) },
  ]);
  await pressControl(/^Ann/);

  await pressControl('Photo 2', 'radio');
  await pressControl('Merge');

  await screen.findByText('Merged 2 contacts');
  expect(await listStoredContacts(device, book.id)).toMatchObject([{ photoHash: book.contacts[1].photoHash }]);
});

test('drops the national form of a number on request', async () => {
  const { device, book } = await openDuplicates([
    { firstName: 'Ann', phone: '02079460018' },
    { firstName: 'Ann', phone: '+442079460018' },
  ]);
  await pressControl(/^Ann/);

  await toggleSwitch(/^Keep each number once/);
  await pressControl('Merge');

  await screen.findByText('Merged 2 contacts');
  expect(await listStoredContacts(device, book.id)).toMatchObject([{ phones: [{ value: '+442079460018' }] }]);
});

test('does not change a member that is left out', async () => {
  const { device, book } = await openDuplicates([...SAM_CONTACTS, { firstName: 'Tia', phone: '+12025550151' }]);
  await pressControl(/^sam/);

  await pressControl(/^Tia/, 'checkbox');
  await pressControl('Merge');

  await screen.findByText('Merged 2 contacts');
  expect(await listStoredContacts(device, book.id)).toMatchObject([{ lastName: 'Rivera' }, book.contacts[2]]);
});

test('ignores a tap on Merge just after the next cluster appears', async () => {
  const { device, book } = await openDuplicates([...ANN_COPIES, ...SAM_CONTACTS]);
  await pressControl(/^Ann/);
  await findPressableControl('Merge');

  jest.useFakeTimers();
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    fireEvent.press(screen.getByRole('button', { name: 'Merge' }));
    await screen.findByText('Sam Rivera');
  }
  jest.useRealTimers();

  expect(await listStoredNames(device, book.id)).toEqual(['Ann', 'sam', 'Sam Rivera']);
});

test('returns to a merged cluster on Undo', async () => {
  const { device, book } = await openDuplicates([...ANN_COPIES, ...SAM_CONTACTS]);
  await pressControl(/^Ann/);
  await pressControl('Merge');
  await screen.findByText('2 of 2');

  await pressControl('Undo');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(await listStoredContacts(device, book.id)).toHaveLength(4);
});

test('remembers "Not duplicates" after a restart', async () => {
  const { device } = await openDuplicates(SAM_CONTACTS);
  await pressControl(/^sam/);
  await pressControl('Not duplicates');
  await screen.findByText('No duplicates');

  await restartApp(device);
  await navigateToDuplicates();

  expect(await screen.findByText('No duplicates')).toBeOnTheScreen();
});

test('shows dismissed clusters again on request', async () => {
  await openDuplicates(SAM_CONTACTS);
  await pressControl(/^sam/);
  await pressControl('Not duplicates');
  await screen.findByText('No duplicates');

  await pressControl('Show again');

  expect(await screen.findByRole('button', { name: /^sam/ })).toBeOnTheScreen();
});

test('merges all identical contacts and no others', async () => {
  const { device, book } = await openDuplicates([...ANN_COPIES, ...SAM_CONTACTS]);

  await pressControl('Merge all identical');
  await pressControl('Merge');

  await screen.findByText('Merged 1 exact copy');
  expect(await listStoredNames(device, book.id)).toEqual(['Ann', 'sam', 'Sam Rivera']);
});

test('undoes "Merge all identical"', async () => {
  const { device, book } = await openDuplicates(ANN_COPIES);
  await pressControl('Merge all identical');
  await pressControl('Merge');

  await pressControl('Undo');

  await waitFor(async () => expect(await listStoredNames(device, book.id)).toEqual(['Ann', 'Ann']));
});

test('merges only the picked members of a cluster that is too large for one preview', async () => {
  const namesakes = Array.from({ length: 22 }, (_, index) => ({ firstName: '张伟', company: `Company ${index}` }));
  const { device, book } = await openDuplicates(namesakes);
  await pressControl(/^张伟/);

  const rows = await screen.findAllByRole('checkbox');
  for (const row of rows.slice(0, 2)) await performAndFlush(() => fireEvent.press(row));
  await pressControl('Review');
  await pressControl('Merge');

  await screen.findByText('Merged 2 contacts');
  expect(await listStoredContacts(device, book.id)).toHaveLength(21);
});

test('opens the matching settings', async () => {
  await openDuplicates(ANN_COPIES);

  await pressControl('Matching settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('merges hand-picked contacts that have nothing in common', async () => {
  const { device, book } = await openActionsForAllContacts(3);
  await pressControl('Merge into one contact');

  await pressControl('Merge');

  await screen.findByText('Merged 3 contacts');
  const expectedPhones = book.contacts.flatMap((contact) => contact.phones);
  expect(await listStoredContacts(device, book.id)).toMatchObject([{ phones: expectedPhones }]);
});

test('names the limit when too many contacts are selected', async () => {
  await openActionsForAllContacts(21);

  expect(await screen.findByRole('button', { name: /^Merge.*Select 2 to 20 contacts/ })).toBeDisabled();
});
