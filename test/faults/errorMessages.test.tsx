import { screen } from '@testing-library/react-native';
import { errors } from '../../src/i18n/en/errors';
import { seedSnapshot } from '../archiveFactories';
import { listStoredNames, seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { fillField, openTab, performAndFlush, pressControl } from '../userActions';

async function launchWithAnn() {
  const device = await createPresetDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann' }] });
  const connection = await device.openSqlDatabase();
  await renderApp(device);
  const failDatabaseWrites = () =>
    jest.spyOn(connection, 'executeStatement').mockRejectedValue(new Error('database or disk is full'));
  return { device, book, failDatabaseWrites };
}

async function openAnn() {
  await openTab('Contacts');
  await pressControl(/^Ann/);
}

test('a failed contact save shows the error and keeps the typed text for another attempt', async () => {
  const { device, book, failDatabaseWrites } = await launchWithAnn();
  await openAnn();
  await pressControl('Edit');
  await fillField('Last name', 'Lee');
  const writeSpy = failDatabaseWrites();
  await pressControl('Save');
  await screen.findByText(errors.diskFull);

  writeSpy.mockRestore();
  await pressControl('Save');

  await screen.findByText('Contact saved');
  expect(await listStoredNames(device, book.id)).toEqual(['Ann Lee']);
});

test('a failed template save shows the error and keeps the typed text', async () => {
  const { failDatabaseWrites } = await launchWithAnn();
  await openTab('Messages');
  await pressControl('New template');
  await fillField('Title', 'Hello');
  await fillField('Message', 'Hi {first}');
  failDatabaseWrites();

  await pressControl('Save');

  expect(await screen.findByText(errors.diskFull)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {first}');
});

test('a failed rename shows the error in the prompt and keeps the typed name', async () => {
  const { failDatabaseWrites } = await launchWithAnn();
  await pressControl('Actions for Work');
  await pressControl('Rename');
  await fillField('Book name', 'Office');
  failDatabaseWrites();

  await pressControl('Save');

  expect(await screen.findByText(errors.diskFull)).toBeOnTheScreen();
  expect(screen.getByLabelText('Book name')).toHaveDisplayValue('Office');
});

test('a failed Undo shows the error', async () => {
  const { failDatabaseWrites } = await launchWithAnn();
  await openAnn();
  await pressControl('Move to Trash');
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Undo' });
  failDatabaseWrites();

  await pressControl('Undo');

  expect(await screen.findByText(errors.diskFull)).toBeOnTheScreen();
});

test('a book whose snapshot cannot be written is not deleted, and the error says so', async () => {
  const { device } = await launchWithAnn();
  jest.spyOn(device.files, 'appendBytes').mockRejectedValue(new Error('EIO'));
  await pressControl('Actions for Work');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(await screen.findByText(errors.snapshotFailed)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Work, 1 contact/ })).toBeOnTheScreen();
});

test('a damaged snapshot is refused, and the book keeps its contacts', async () => {
  const { device, book } = await launchWithAnn();
  await performAndFlush(async () => {
    const { filePath } = await seedSnapshot(device, book.id, 'Spring');
    await device.files.writeBytes(filePath, Uint8Array.of(0x7b, 0xff));
  });
  await pressControl('Backups');
  await pressControl(/^Spring/);
  await pressControl(/^Restore,/);

  await pressControl('Restore');

  expect(await screen.findByText(errors.invalidBackup)).toBeOnTheScreen();
  expect(await listStoredNames(device, book.id)).toEqual(['Ann']);
});
