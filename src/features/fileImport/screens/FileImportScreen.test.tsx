import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildWorkbook } from '../../../../test/buildWorkbook';
import { buildVcard, encodeBytes, encodeUtf8 } from '../../../../test/contactFiles';
import { listStoredContacts, listStoredNames, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, performAndFlush, pressControl, toggleSwitch } from '../../../../test/userActions';
import { listBooks } from '../../../database/books';

const TWO_CARDS = buildVcard('FN:Ann Lee', 'TEL:5550143') + buildVcard('FN:Bo Chen');

async function startApp(contacts = [{ firstName: 'Cy' }]) {
  const device = await createPresetDevice();
  const book = await seedBook(device, { name: 'Work', contacts });
  await renderApp(device);
  return { device, book };
}

async function pickFile(content: string | Uint8Array) {
  const app = await startApp();
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  app.device.documents.queuePickedFile({ name: 'Choir.dat', bytes });
  await pressControl('Import file');
  return app;
}

async function finishImport(device: FakeDevice) {
  await pressControl(/^Import \d+ contact/);
  await screen.findByText(/^Imported \d+ contact/);
  const book = (await listBooks(device.database)).find(({ source }) => source === 'imported');
  return { name: book.name, contacts: await listStoredContacts(device, book.id) };
}

test('imports a vCard file with one tap, as a book named after it', async () => {
  const { device } = await pickFile(TWO_CARDS);

  expect(await finishImport(device)).toMatchObject({
    name: 'Choir',
    contacts: [{ firstName: 'Ann' }, { firstName: 'Bo' }],
  });
});

test('closes the flow and opens the new book', async () => {
  const { device } = await pickFile('Name\nAnn Lee');
  await pressControl('Continue');

  await finishImport(device);

  expect(await screen.findByRole('button', { name: /^Ann Lee/ })).toBeOnTheScreen();
});

test('gives the new book the name that the user enters', async () => {
  const { device } = await pickFile(TWO_CARDS);

  await pressControl('Book name, Choir');
  await fillField('Book name', 'Altos');
  await pressControl('Save');

  expect((await finishImport(device)).name).toBe('Altos');
});

test('merges a file into an existing book', async () => {
  const { device, book } = await pickFile(TWO_CARDS);

  await pressControl(/^Merge into a book/, 'radio');
  await pressControl(/^Merge into,/);
  await pressControl(/^Work/, 'radio');
  await pressControl('Preview merge');
  await pressControl(/^Merge$|^Merge \d/);

  await screen.findByRole('button', { name: /^Cy/ });
  expect(await listStoredNames(device, book.id)).toEqual(['Ann Lee', 'Bo Chen', 'Cy']);
});

test('starts the flow for a file that another app opens', async () => {
  const { device } = await startApp();

  await performAndFlush(() => device.documents.openFile({ name: 'Ann.vcf', bytes: encodeUtf8(TWO_CARDS) }));

  expect(await screen.findByRole('button', { name: 'Import 2 contacts' })).toBeOnTheScreen();
});

test('refuses an invalid backup and changes nothing', async () => {
  const { device } = await pickFile('{"format":"abook","version":2,"contacts":[{"firstName":"Ann"}]}');

  expect(await screen.findByText("This file isn't a valid address book backup")).toBeOnTheScreen();
  expect((await listBooks(device.database)).map((book) => book.name)).not.toContain('Choir');
});

test('takes another file after a refusal', async () => {
  const { device } = await pickFile('Hello');
  device.documents.queuePickedFile({ name: 'Choir.vcf', bytes: encodeUtf8(TWO_CARDS) });

  await pressControl('Choose another file');

  expect(await screen.findByRole('button', { name: 'Import 2 contacts' })).toBeOnTheScreen();
});

test('names the size limit without reading a larger file', async () => {
  const { device } = await startApp();
  const file = { name: 'Huge.vcf', byteCount: 200_000_001, readBytes: jest.fn(), release: jest.fn() };
  device.documents.pickFile = async () => file;

  await pressControl('Import file');

  expect(await screen.findByText(/larger than 200 MB/)).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('says that a file with only a header has no contacts', async () => {
  await pickFile('Name,Phone\n');

  expect(await screen.findByText('No contacts in this file')).toBeOnTheScreen();
});

test('imports with the encoding whose preview the user picks', async () => {
  const { device } = await pickFile(encodeBytes(buildVcard('FN:\xd5\xc5\xce\xb0')));

  await pressControl('Simplified Chinese (GBK), 张伟', 'radio');
  await pressControl('Continue');

  expect((await finishImport(device)).contacts).toMatchObject([{ lastName: '张', firstName: '伟' }]);
});

test('imports a column into the field that the user chooses', async () => {
  const { device } = await pickFile('Name,Voice\nAnn Lee,Alto');

  await pressControl('Voice, imported as Custom field');
  await pressControl('Groups', 'radio');
  await pressControl('Continue');

  expect((await finishImport(device)).contacts).toMatchObject([{ groups: ['Alto'], customFields: [] }]);
});

test('keeps the column choices when the user goes back to them', async () => {
  await pickFile('Name,Voice\nAnn Lee,Alto');
  await pressControl(/^Voice/);
  await pressControl('Don’t import', 'radio');
  await pressControl('Continue');
  await screen.findByText('Where they go');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Voice, imported as Don’t import' })).toBeOnTheScreen();
});

test('does not continue until a column identifies the contacts', async () => {
  await pickFile('Singer,Voice\nAnn Lee,Alto');

  expect(await screen.findByText(/^At least one column needs/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('leaves out a sheet that the user turns off', async () => {
  const { device } = await pickFile(buildWorkbook({ Altos: [['Name'], ['Ann']], Former: [['Name'], ['Bo']] }));

  await toggleSwitch(/^Sheet “Former”/);
  await pressControl('Continue');

  expect((await finishImport(device)).contacts).toMatchObject([{ firstName: 'Ann' }]);
});

test('asks for the order of day and month when the column does not tell', async () => {
  const { device } = await pickFile('Name,Birthday\nAnn Lee,03/04/1990');
  await pressControl('Continue');

  await pressControl(/Day first/, 'radio');
  await pressControl('Continue');

  expect((await finishImport(device)).contacts).toMatchObject([{ birthday: '1990-04-03' }]);
});

test('lists every warning with its row', async () => {
  await pickFile(`Name,Phone\n${'Ann,1.38E+10\n'.repeat(3)}Bo,ask Ann`);
  await pressControl('Continue');

  await pressControl('View all');

  expect(await screen.findByText('Row 5')).toBeOnTheScreen();
  expect(screen.getByText(/^“ask Ann” doesn’t look like a phone number/)).toBeOnTheScreen();
});
