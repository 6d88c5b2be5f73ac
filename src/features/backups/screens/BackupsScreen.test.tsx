import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { seedSnapshot } from '../../../../test/archiveFactories';
import { listStoredNames, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, pressControl } from '../../../../test/userActions';
import { markBookDeleted } from '../../../database/books';
import { createSnapshot } from '../../../services/createSnapshot';
import { readBookContent } from '../../../services/scopeContent';

async function openBackups({ isBookDeleted = false } = {}) {
  const device = await createPresetDevice();
  device.system.setCurrentTime(new Date(2030, 2, 5, 12));
  await seedBook(device, { name: 'Local', isLocal: true });
  const book = await seedBook(device, { name: 'Work', contacts: [{ firstName: 'Ann' }] });
  const snapshot = await seedSnapshot(device, book.id, 'Spring');
  if (isBookDeleted) await device.database.runTransaction((transaction) => markBookDeleted(transaction, book.id, 0));
  await renderApp(device);
  await pressControl('Backups');
  return { device, book, snapshot };
}

async function findSharedFile({ documents }: FakeDevice) {
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = documents.sharedFiles;
  return { name, text: Buffer.from(bytes).toString() };
}

test('creates a snapshot with a label', async () => {
  await openBackups();

  await pressControl('New snapshot');
  await pressControl(/^Work/);
  await fillField('Label (optional)', 'Before the move');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Before the move, Work • 1 contact/ })).toBeOnTheScreen();
});

test('deletes a snapshot and its file after a confirmation', async () => {
  const { device, snapshot } = await openBackups();

  await pressControl(/^Spring/);
  await pressControl('Delete');
  await screen.findByText('Delete this snapshot?');
  await pressControl('Delete');

  await screen.findByText('Snapshot deleted');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Spring/ })).toBeNull());
  expect(device.files.listAllPaths()).not.toContain(snapshot.filePath);
});

test('warns before deleting the last snapshot of a deleted book', async () => {
  await openBackups({ isBookDeleted: true });

  await pressControl(/^Spring/);
  await pressControl('Delete');

  expect(await screen.findByText(/last snapshot of the deleted book “Work”/)).toBeOnTheScreen();
});

test('restores a deleted book', async () => {
  const { device, book } = await openBackups({ isBookDeleted: true });

  await pressControl(/^Spring, Work \(deleted\)/);
  await pressControl('Restore, Bring it back as a new book');
  await pressControl('Restore');

  await screen.findByText('Restored “Work”');
  expect(await listStoredNames(device, book.id)).toEqual(['Ann']);
});

test('restoring a snapshot of the phone’s contacts offers to write them back', async () => {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann' }] });
  await createSnapshot(device, { content: await readBookContent(device, book.id), reason: 'beforeDeviceWrite' });
  await renderApp(device);
  await pressControl('Backups');

  await pressControl(/^Phone’s contacts/);
  await pressControl(/^Restore,/);
  await pressControl('Restore');

  expect(await screen.findByRole('heading', { name: 'Set as local' })).toBeOnTheScreen();
});

test('says that an imported file is not a valid backup', async () => {
  const { device } = await openBackups();
  device.documents.queuePickedFile({ name: 'Work.abook', bytes: Buffer.from('{"format":"abook","version":2}') });

  await pressControl('Import file');

  expect(await screen.findByText("This file isn't a valid address book backup")).toBeOnTheScreen();
});

describe('export', () => {
  test('attaches a snapshot to an e-mail', async () => {
    const { device } = await openBackups();

    await pressControl(/^Spring/);
    await pressControl(/^Export,/);
    await pressControl(/^E-mail/);

    await waitFor(() =>
      expect(device.dialogs.shownDialogs.at(-1)?.details.attachments).toEqual(['Work 2030-03-05.abook']),
    );
  });

  test('shares a book in the chosen format', async () => {
    const { device } = await openBackups();

    await pressControl('Export');
    await pressControl(/^Work/);
    await pressControl(/^vCard/, 'radio');
    await pressControl(/^Message or share/);

    expect(await findSharedFile(device)).toEqual({ name: 'Work.vcf', text: expect.stringContaining('FN:Ann') });
  });

  test('opens the share sheet when the mail app cannot take the file', async () => {
    const { device } = await openBackups();
    device.composers.composeMail = () => Promise.reject(new Error('No mail account'));

    await pressControl(/^Spring/);
    await pressControl(/^Export,/);
    await pressControl(/^E-mail/);

    expect((await findSharedFile(device)).name).toBe('Work 2030-03-05.abook');
  });

  test('shares one vCard without notes from the QR code sheet', async () => {
    const device = await createPresetDevice();
    await seedBook(device, { name: 'Work', contacts: [{ firstName: 'Ann', notes: 'Private' }] });
    await renderApp(device);
    await pressControl(/^Work/);
    await pressControl(/^Ann/);
    await pressControl('QR code');
    await screen.findByLabelText('QR code for Ann');

    await pressControl('Share contact');

    expect(await findSharedFile(device)).toEqual({ name: 'Ann.vcf', text: expect.not.stringContaining('Private') });
  });
});
