import { screen, waitFor } from '@testing-library/react-native';
import { seedPackage } from '../../../../test/archiveFactories';
import { listStoredContacts, listStoredNames, seedBook, type ContactValues } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { openTab, pressControl } from '../../../../test/userActions';
import { listBooks } from '../../../database/books';
import type { ContactAccess } from '../../../platform/deviceContacts';

const INCOMING_CONTACTS = [
  { firstName: 'Ann', company: 'Elm' },
  { firstName: 'Bo', notes: 'Sings tenor' },
];

async function openPackage(
  incomingContacts: ContactValues[] = INCOMING_CONTACTS,
  access: ContactAccess = 'undetermined',
) {
  const device = await createPresetDevice();
  device.deviceContacts.access = access;
  const workBook = await seedBook(device, { name: 'Work' });
  const localBook = await seedBook(device, {
    name: 'Local',
    contacts: [{ firstName: 'Ann', company: 'Oak' }],
    isLocal: true,
  });
  const receivedPackage = await seedPackage(device, incomingContacts);
  await renderApp(device);
  await openTab('More');
  await pressControl(/^Received/);
  await pressControl(/^Choir, New, From Bo’s phone/);
  return { device, workBook, localBook, receivedPackage };
}

describe('a received package', () => {
  test('loses its unread mark once it is opened', async () => {
    await openPackage();
    await screen.findByRole('button', { name: 'Bo' });

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Choir, From Bo’s phone/ })).toBeOnTheScreen();
  });

  test('shows the fields of a contact', async () => {
    await openPackage();

    await pressControl('Bo');

    expect(await screen.findByText('Sings tenor')).toBeOnTheScreen();
  });

  test('is kept as a new book', async () => {
    const { device } = await openPackage();

    await pressControl(/^Keep as a new book/);
    await pressControl('Create');

    await screen.findByText('Created “Choir”');
    expect(await listBooks(device.database)).toContainEqual(
      expect.objectContaining({ name: 'Choir', source: 'received', contactCount: 2, isLocal: false }),
    );
  });

  test('"Make local book" opens the review of what changes on the phone', async () => {
    await openPackage();

    await pressControl(/^Make local book/);
    await pressControl('Continue');

    expect(await screen.findByRole('heading', { name: 'Set as local' })).toBeOnTheScreen();
  });

  test('"Make local book" is disabled beside a banner while access to contacts is denied', async () => {
    await openPackage(INCOMING_CONTACTS, 'denied');

    expect(await screen.findByRole('button', { name: /^Make local book, Needs access/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('is deleted with its file after a confirmation', async () => {
    const { device, receivedPackage } = await openPackage();

    await pressControl('Delete package');
    await pressControl('Delete');

    expect(await screen.findByText('Nothing received yet')).toBeOnTheScreen();
    expect(device.files.listAllPaths()).not.toContain(receivedPackage.payloadPath);
  });
});

describe('the merge preview', () => {
  async function openMerge(incomingContacts?: ContactValues[]) {
    const fixture = await openPackage(incomingContacts);
    await pressControl('Merge into a book');
    return fixture;
  }

  test('shows each overwritten value', async () => {
    await openMerge();

    expect(await screen.findByLabelText('Company: Oak becomes Elm')).toBeOnTheScreen();
  });

  test('counts a contact as new after "Keep both"', async () => {
    await openMerge();

    await pressControl('Keep both for Ann');

    expect(await screen.findByLabelText('2 New')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 Updated')).toBeOnTheScreen();
  });

  test('stores both versions after "Keep both"', async () => {
    const { device, localBook } = await openMerge();

    await pressControl('Keep both for Ann');
    await pressControl('Merge');

    await screen.findByText('Merged into “Local”');
    const companies = (await listStoredContacts(device, localBook.id)).map((contact) => contact.company);
    expect(companies.sort()).toEqual(['', 'Elm', 'Oak']);
  });

  test('merges into another book', async () => {
    const { device, workBook } = await openMerge();
    await screen.findByLabelText('1 New');

    await pressControl('Change the book to merge into');
    await pressControl(/^Work/, 'radio');
    await screen.findByLabelText('2 New');
    await pressControl('Merge');

    await screen.findByText('Merged into “Work”');
    expect(await listStoredNames(device, workBook.id)).toEqual(['Ann', 'Bo']);
  });

  test('Undo puts the book back', async () => {
    const { device, localBook } = await openMerge();
    await pressControl('Merge');

    await pressControl('Undo');

    await waitFor(async () =>
      expect(await listStoredContacts(device, localBook.id)).toMatchObject([{ company: 'Oak' }]),
    );
  });

  test('says so when there is nothing to merge', async () => {
    await openMerge([{ firstName: 'ann' }]);

    expect(await screen.findByText('Nothing to merge')).toBeOnTheScreen();
  });

  test('can be applied again after a full disk stopped it', async () => {
    const { device } = await openMerge();
    device.files.setFreeByteCount(10);
    await pressControl('Merge');
    await screen.findByText(/^This phone is out of storage/);
    device.files.setFreeByteCount(Infinity);

    await pressControl('Merge');

    expect(await screen.findByText('Merged into “Local”')).toBeOnTheScreen();
  });
});
