import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { seedBook } from '../../test/factories';
import { saveContacts, trashContacts } from './contacts';
import { createServiceContext } from './context';
import { createSnapshot } from './createSnapshot';
import { createTemporaryPath, getPhotoPath } from './filePaths';
import { storePhoto } from './photos';
import { readBookContent } from './scopeContent';
import { sweepFiles } from './sweepFiles';

const BYTES = Uint8Array.of(1, 2, 3);

test('deletes the unreferenced files of an earlier run', async () => {
  const device = await createFakeDevice();
  await storePhoto(device, BYTES);
  await device.files.writeBytes(createTemporaryPath(device, 'Work.vcf'), BYTES);

  await sweepFiles(await createServiceContext(device));

  expect(device.files.listAllPaths()).toEqual([]);
});

test('keeps a photo of this run that no row refers to yet', async () => {
  const device = await createFakeDevice();
  const photoHash = await storePhoto(device, BYTES);

  await sweepFiles(device);

  expect(device.files.listAllPaths()).toEqual([getPhotoPath(photoHash)]);
});

test('keeps a photo that only a snapshot refers to', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', photoBytes: BYTES }] });
  const snapshot = await createSnapshot(device, { content: await readBookContent(device, book.id), reason: 'manual' });
  await saveContacts(device, book.id, [{ ...book.contacts[0], photoHash: null }]);

  await sweepFiles(await createServiceContext(device));

  expect(device.files.listAllPaths()).toEqual([getPhotoPath(book.contacts[0].photoHash), snapshot.filePath]);
});

test('keeps the photo of a contact in Trash', async () => {
  const device = await createFakeDevice();
  const [contact] = (await seedBook(device, { contacts: [{ firstName: 'Ann', photoBytes: BYTES }] })).contacts;
  await trashContacts(device, [contact.id]);

  await sweepFiles(await createServiceContext(device));

  expect(device.files.listAllPaths()).toEqual([getPhotoPath(contact.photoHash)]);
});
