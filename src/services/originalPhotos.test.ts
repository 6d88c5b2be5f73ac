import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { readContactFile } from '../../test/contactFiles';
import { buildContact, listStoredContacts, seedBook } from '../../test/factories';
import { PICKED_PHOTO_MAX_DIMENSION } from '../domain/limits';
import { writeExportFiles } from './exportContacts';
import { getPhotoPath } from './filePaths';
import { mergeIntoBook } from './mergeContent';

/** The fake image adapter treats the byte count as the long side. */
function buildLargePhoto(pixelValue: number) {
  return new Uint8Array(PICKED_PHOTO_MAX_DIMENSION).fill(pixelValue);
}

async function exportContent(device: FakeDevice, bookId: string) {
  const [file] = await writeExportFiles(device, { kind: 'book', bookId }, 'abook');
  return (await readContactFile(await device.files.readBytes(file.path))).content;
}

async function readFirstPhoto(device: FakeDevice, bookId: string) {
  const [{ photoHash }] = await listStoredContacts(device, bookId);
  return device.files.readBytes(getPhotoPath(photoHash));
}

test('merging a book’s own export keeps the larger original of a photo', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', photoBytes: buildLargePhoto(1) }] });

  await mergeIntoBook(device, book.id, await exportContent(device, book.id));

  expect(await listStoredContacts(device, book.id)).toEqual(book.contacts);
});

test('merging a book’s own export adds no copies of namesakes that differ only by photo', async () => {
  const device = await createFakeDevice();
  const contacts = [1, 2].map((pixelValue) => ({ firstName: 'Ann', photoBytes: buildLargePhoto(pixelValue) }));
  const book = await seedBook(device, { contacts });

  await mergeIntoBook(device, book.id, await exportContent(device, book.id));

  expect(await listStoredContacts(device, book.id)).toEqual(book.contacts);
});

test('a different incoming photo replaces a larger one', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', photoBytes: buildLargePhoto(1) }] });
  const contacts = [buildContact({ firstName: 'Ann', photoBytes: Uint8Array.of(2) })];

  await mergeIntoBook(device, book.id, { name: '', groups: [], contacts });

  expect(await readFirstPhoto(device, book.id)).toEqual(Uint8Array.of(2));
});

test('the exported copy replaces an original whose file is missing', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', photoBytes: buildLargePhoto(1) }] });
  const content = await exportContent(device, book.id);
  await device.files.deletePath(getPhotoPath(book.contacts[0].photoHash));

  await mergeIntoBook(device, book.id, content);

  expect(await readFirstPhoto(device, book.id)).toHaveLength(512);
});
