import { listBooks } from '../../../src/database/books';
import { syncLocalBook } from '../../../src/features/deviceContacts/services/syncLocalBook';
import { createServiceContext, type ServiceContext } from '../../../src/services/context';
import { countPendingChanges } from '../../../src/services/countPendingChanges';
import { getPhotoPath } from '../../../src/services/filePaths';
import { storePhoto } from '../../../src/services/photos';
import { restoreSnapshot } from '../../../src/services/restoreSnapshot';
import { sweepFiles } from '../../../src/services/sweepFiles';
import {
  addPerson,
  createSimulatedDevice,
  editLocalContact,
  getLocalContact,
  listLocalContacts,
  OPERATING_SYSTEMS,
  writeBook,
} from './harness';
import { REENCODED_PHOTO_PREFIX } from './nativeRecords';
import { getCard, phone } from './simulatedPhone';

describe.each(OPERATING_SYSTEMS)('a photo on %s', (operatingSystem) => {
  let device: ServiceContext;
  let cardId: string;

  async function readAppPhoto() {
    const { photoHash } = await getLocalContact(device, 'Ann');
    return photoHash && [...(await device.files.readBytes(getPhotoPath(photoHash)))];
  }

  async function setAppPhoto(byte: number) {
    await editLocalContact(device, 'Ann', { photoHash: await storePhoto(device, Uint8Array.of(byte)) });
  }

  beforeEach(async () => {
    device = await createSimulatedDevice(operatingSystem);
    cardId = addPerson('Ann', '111', { photo: Uint8Array.of(1) });
    await syncLocalBook(device);
  });

  test('arrives when it changes on the phone', async () => {
    getCard(cardId).photo = Uint8Array.of(2);

    await syncLocalBook(device);

    expect(await readAppPhoto()).toEqual([2]);
    expect(await countPendingChanges(device)).toBe(0);
  });

  test('goes when it is removed on the phone', async () => {
    getCard(cardId).photo = null;

    await syncLocalBook(device);

    expect(await readAppPhoto()).toBeNull();
  });

  test('stays that of the app when both sides changed it', async () => {
    await setAppPhoto(3);
    getCard(cardId).photo = Uint8Array.of(2);

    await syncLocalBook(device);

    expect(await readAppPhoto()).toEqual([3]);
    expect(await countPendingChanges(device)).toBe(1);
  });

  test('is not replaced by the re-encoded copy that the phone stores', async () => {
    await setAppPhoto(3);

    await writeBook(device);

    expect(getCard(cardId).photo).toEqual(Uint8Array.of(REENCODED_PHOTO_PREFIX, 3));
    expect(await readAppPhoto()).toEqual([3]);
  });

  test('is imported by the next sync after its read failed', async () => {
    getCard(cardId).photo = Uint8Array.of(2);
    phone.beforePhotoRead = jest.fn().mockRejectedValueOnce(new Error('The read failed'));
    await syncLocalBook(device);

    await syncLocalBook(device);

    expect(await readAppPhoto()).toEqual([2]);
  });

  test('is in the snapshot even after the sweep has deleted the imported file', async () => {
    await setAppPhoto(3);
    device = await createServiceContext(device);
    await sweepFiles(device);
    const { snapshot } = await writeBook(device);

    await restoreSnapshot(device, snapshot);

    expect(await readAppPhoto()).toEqual([1]);
  });
});

test('with 8,000 phone contacts, all names are stored before the first photo is read', async () => {
  const device = await createSimulatedDevice('ios');
  for (let index = 0; index < 8000; index += 1) {
    addPerson(`Person ${index}`, `555${index}`, {
      photo: index % 20 === 0 ? new TextEncoder().encode(`${index}`) : null,
    });
  }
  let countAtFirstPhoto: number | undefined;
  phone.beforePhotoRead = async () => {
    countAtFirstPhoto ??= (await listBooks(device.database))[0]?.contactCount ?? 0;
  };

  await syncLocalBook(device);

  expect(countAtFirstPhoto).toBe(8000);
  expect((await listLocalContacts(device)).filter((contact) => contact.photoHash)).toHaveLength(400);
});
