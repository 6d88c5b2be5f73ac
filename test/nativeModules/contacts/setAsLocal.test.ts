import { listSnapshots } from '../../../src/database/snapshots';
import { applyDeviceWrite } from '../../../src/features/deviceContacts/services/applyDeviceWrite';
import { StalePreviewError } from '../../../src/features/deviceContacts/services/captureDeviceContacts';
import {
  previewDeviceWrite,
  snapshotDeviceContacts,
} from '../../../src/features/deviceContacts/services/previewDeviceWrite';
import { syncLocalBook } from '../../../src/features/deviceContacts/services/syncLocalBook';
import { trashContacts } from '../../../src/services/contacts';
import type { ServiceContext } from '../../../src/services/context';
import { countPendingChanges } from '../../../src/services/countPendingChanges';
import { restoreSnapshot } from '../../../src/services/restoreSnapshot';
import { buildCompleteContact } from '../../completeContact';
import { seedBook } from '../../factories';
import {
  addPerson,
  countPlannedSteps,
  createSimulatedDevice,
  getLocalBookId,
  getLocalContact,
  listCardNames,
  listLocalContacts,
  OPERATING_SYSTEMS,
  readDeviceValues,
  writeBook,
} from './harness';
import { getCard, phone } from './simulatedPhone';

describe.each(OPERATING_SYSTEMS)('setting a book as local on %s', (operatingSystem) => {
  let device: ServiceContext;
  let bookId: string;
  let annCardId: string;
  let boCardId: string;

  beforeEach(async () => {
    device = await createSimulatedDevice(operatingSystem);
    annCardId = addPerson('Ann', '111', { company: 'Oak', jobTitle: 'Chair', ringtone: 'Marimba' });
    boCardId = addPerson('Bo', '222', { photo: Uint8Array.of(1) });
    await syncLocalBook(device);
    const contacts = [
      { firstName: 'Ann', phone: '333', company: 'Elm' },
      { firstName: 'Cy', phone: '444' },
    ];
    bookId = (await seedBook(device, { contacts })).id;
  });

  test('Replace leaves the phone with exactly the contacts of the book', async () => {
    await writeBook(device, { bookId, policy: 'replace' });

    expect(await getLocalBookId(device)).toBe(bookId);
    expect(await readDeviceValues(device)).toMatchObject([
      { firstName: 'Ann', company: 'Elm', jobTitle: '', phones: [{ value: '333' }] },
      { firstName: 'Cy' },
    ]);
  });

  test('Keep gives both sides the contacts and values of both', async () => {
    await writeBook(device, { bookId, policy: 'keep' });

    const phones = expect.arrayContaining(['111', '333'].map((value) => ({ label: 'mobile', value })));
    const expected = [{ company: 'Elm', jobTitle: 'Chair', phones }, { firstName: 'Bo' }, { firstName: 'Cy' }];
    expect(await readDeviceValues(device)).toMatchObject(expected);
    expect(await listLocalContacts(device)).toMatchObject(expected);
  });

  test('patches a matching contact in place', async () => {
    await writeBook(device, { bookId });

    expect(getCard(annCardId)).toMatchObject({ company: 'Elm', ringtone: 'Marimba' });
  });

  test.each(['replace', 'keep'] as const)('leaves nothing pending under the policy %s', async (policy) => {
    await writeBook(device, { bookId, policy });

    expect(await countPendingChanges(device)).toBe(0);
    expect(await countPlannedSteps(device)).toBe(0);
  });

  test('is undone by restoring the snapshot and writing that book', async () => {
    await device.deviceContacts.createContact(buildCompleteContact());
    const expectedValues = await readDeviceValues(device);
    const { snapshot } = await writeBook(device, { bookId });

    await restoreSnapshot(device, snapshot);
    await writeBook(device, { bookId: snapshot.bookId });

    expect(await readDeviceValues(device)).toEqual(expectedValues);
    expect([...phone.cards.values()].filter((card) => card.photo)).toMatchObject([{ givenName: 'Bo' }]);
  });

  test('writes nothing when the snapshot cannot be stored', async () => {
    jest.spyOn(device.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await expect(writeBook(device, { bookId })).rejects.toMatchObject({ code: 'snapshotFailed' });

    expect(phone.writeCount).toBe(0);
  });

  test('takes no snapshot that lacks a photo', async () => {
    getCard(boCardId).photo = Uint8Array.of(2);
    phone.beforePhotoRead = () => Promise.reject(new Error('The read failed'));

    await expect(writeBook(device, { bookId })).rejects.toThrow('The read failed');

    expect(await listSnapshots(device.database)).toEqual([]);
  });

  test('writes nothing when the phone changed after the snapshot', async () => {
    const preview = await previewDeviceWrite(device, bookId);
    const snapshot = await snapshotDeviceContacts(device, preview);
    getCard(boCardId).company = 'Ash';

    await expect(applyDeviceWrite(device, { preview, policy: 'replace', snapshot })).rejects.toThrow(StalePreviewError);

    expect(phone.writeCount).toBe(0);
  });

  test('removes nothing after a failure', async () => {
    phone.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('The write failed'));

    const { countByStatus } = await writeBook(device, { bookId });

    expect(countByStatus).toMatchObject({ written: 1, failed: 1, skipped: 1 });
    expect(listCardNames()).toEqual(['Ann', 'Bo']);
  });

  test('does not remove a contact that changes during the write', async () => {
    phone.afterWrite = async () => void Object.assign(getCard(boCardId), { company: 'Ash' });

    await writeBook(device, { bookId });

    expect(listCardNames()).toEqual(['Ann', 'Bo', 'Cy']);
  });

  test('does not overwrite a field that changes during the write', async () => {
    phone.afterWrite = async () => void Object.assign(getCard(annCardId), { jobTitle: 'Founder' });

    const { problems } = await writeBook(device, { bookId });

    expect(problems[0]).toMatchObject({ status: 'conflict', step: { kind: 'update' } });
    expect(getCard(annCardId).company).toBe('Oak');
  });

  test('imports another field that changes during the write', async () => {
    phone.afterWrite = async () => void Object.assign(getCard(annCardId), { department: 'Design' });

    await writeBook(device, { bookId });

    expect(await getLocalContact(device, 'Ann')).toMatchObject({ company: 'Elm', department: 'Design' });
  });
});

test('a book cannot be set as local under limited access', async () => {
  const device = await createSimulatedDevice('ios');
  const book = await seedBook(device);
  phone.access = 'limited';

  await expect(writeBook(device, { bookId: book.id })).rejects.toThrow('needs full access');
});

describe('when Android joins cards', () => {
  let device: ServiceContext;

  beforeEach(async () => {
    device = await createSimulatedDevice('android');
    phone.isJoiningCards = true;
  });

  test('a contact that a new card joined is not removed', async () => {
    addPerson('Mom', '111');
    const book = await seedBook(device, { contacts: [{ firstName: 'Ann', phone: '111' }] });

    await writeBook(device, { bookId: book.id });

    expect(phone.cards.size).toBe(1);
    expect(await countPlannedSteps(device)).toBe(0);
  });

  test('deleting one of two joined contacts does not remove the other from the phone', async () => {
    const book = await seedBook(device, { contacts: ['Ann', 'Bo'].map((firstName) => ({ firstName, phone: '111' })) });
    await writeBook(device, { bookId: book.id });

    await trashContacts(device, [book.contacts[0].id]);

    expect(await countPlannedSteps(device)).toBe(0);
  });
});
