import { listBooks } from '../../../src/database/books';
import { readContacts } from '../../../src/database/contactReads';
import { listSnapshots } from '../../../src/database/snapshots';
import { syncLocalBook } from '../../../src/features/deviceContacts/services/syncLocalBook';
import { restoreContacts } from '../../../src/services/contacts';
import type { ServiceContext } from '../../../src/services/context';
import { countPendingChanges } from '../../../src/services/countPendingChanges';
import {
  addPerson,
  createSimulatedDevice,
  editLocalContact,
  getLocalContact,
  listLocalContacts,
  OPERATING_SYSTEMS,
} from './harness';
import { addCard, getCard, phone } from './simulatedPhone';

describe.each(OPERATING_SYSTEMS)('a sync on %s', (operatingSystem) => {
  let device: ServiceContext;
  let annCardId: string;
  let boCardId: string;

  beforeEach(async () => {
    device = await createSimulatedDevice(operatingSystem);
    annCardId = addPerson('Ann', '111', { company: 'Oak' });
    boCardId = addPerson('Bo', '222');
    await syncLocalBook(device);
  });

  test('first imports the phone as the local book, with nothing pending', async () => {
    expect(await listBooks(device.database)).toMatchObject([{ name: 'Local', isLocal: true, contactCount: 2 }]);
    expect(await countPendingChanges(device)).toBe(0);
  });

  test('commits nothing when nothing changed', async () => {
    const handleCommit = jest.fn();
    device.database.onCommit(handleCommit);

    await syncLocalBook(device);

    expect(handleCommit).not.toHaveBeenCalled();
  });

  test('neither commits nor writes to the phone for a pending change', async () => {
    await editLocalContact(device, 'Ann', { company: 'Elm' });
    const handleCommit = jest.fn();
    device.database.onCommit(handleCommit);

    await syncLocalBook(device);

    expect(handleCommit).not.toHaveBeenCalled();
    expect(phone.writeCount).toBe(0);
  });

  test('rewrites only the contact that changed', async () => {
    const bo = await getLocalContact(device, 'Bo');
    jest.spyOn(device.system, 'getCurrentTime').mockReturnValue(bo.updatedAt + 1000);
    getCard(annCardId).company = 'Elm';

    await syncLocalBook(device);

    expect(await listLocalContacts(device)).toMatchObject([{ company: 'Elm', updatedAt: bo.updatedAt + 1000 }, bo]);
  });

  test('keeps edits to different fields on the two sides', async () => {
    await editLocalContact(device, 'Ann', { jobTitle: 'Chair' });
    getCard(annCardId).company = 'Elm';

    await syncLocalBook(device);

    expect(await getLocalContact(device, 'Ann')).toMatchObject({ jobTitle: 'Chair', company: 'Elm' });
    expect(await countPendingChanges(device)).toBe(1);
  });

  test('keeps the numbers that each side added', async () => {
    await editLocalContact(device, 'Ann', { phones: ['111', '333'].map((value) => ({ label: 'mobile', value })) });
    getCard(annCardId).phones?.push({ id: 'added', label: 'work', number: '444' });

    await syncLocalBook(device);

    expect((await getLocalContact(device, 'Ann')).phones.map(({ value }) => value)).toEqual(['111', '333', '444']);
  });

  test('keeps the value of the app when both sides changed one field', async () => {
    await editLocalContact(device, 'Ann', { company: 'Ash' });
    getCard(annCardId).company = 'Elm';

    await syncLocalBook(device);

    expect(await getLocalContact(device, 'Ann')).toMatchObject({ company: 'Ash' });
  });

  test('changes no contact when every device id changes', async () => {
    const expectedContacts = await listLocalContacts(device);
    const cards = [...phone.cards.values()];
    phone.cards.clear();
    cards.forEach(addCard);

    await syncLocalBook(device);

    expect(await listLocalContacts(device)).toEqual(expectedContacts);
    expect(await countPendingChanges(device)).toBe(0);
  });

  test('follows an edited contact whose id passed to another person', async () => {
    const [ann, bo] = await listLocalContacts(device);
    phone.cards = new Map([
      [annCardId, { ...getCard(boCardId), company: 'Ash' }],
      [boCardId, { ...getCard(annCardId), company: 'Elm' }],
    ]);

    await syncLocalBook(device);

    expect(await listLocalContacts(device)).toMatchObject([
      { id: ann.id, firstName: 'Ann', company: 'Elm' },
      { id: bo.id, firstName: 'Bo', company: 'Ash' },
    ]);
  });

  test('does not overwrite a deleted contact with a new namesake', async () => {
    const ann = await getLocalContact(device, 'Ann');
    phone.cards.delete(annCardId);
    addPerson('Ann', '999');

    await syncLocalBook(device);

    expect(await readContacts(device.database, [ann.id])).toMatchObject([
      { phones: ann.phones, deletedAt: expect.any(Number) },
    ]);
  });

  test.each(['limited', 'denied'] as const)('deletes nothing while access is %s', async (access) => {
    // Android has no limited access, so it sees both cards in that case.
    getCard(annCardId).isHidden = operatingSystem === 'ios';
    phone.access = access;

    await syncLocalBook(device);

    expect(await listLocalContacts(device)).toHaveLength(2);
  });

  test('deletes nothing when the read fails', async () => {
    phone.isReadFailing = true;

    await expect(syncLocalBook(device)).rejects.toThrow('query failed');

    expect(await listLocalContacts(device)).toHaveLength(2);
  });

  test('moves a contact that was deleted on the phone to Trash', async () => {
    const ann = await getLocalContact(device, 'Ann');
    phone.cards.delete(annCardId);

    await syncLocalBook(device);

    expect(await readContacts(device.database, [ann.id])).toMatchObject([{ deletedAt: expect.any(Number) }]);
    expect(await countPendingChanges(device)).toBe(0);
  });

  test('keeps such a contact once it is restored from Trash, as a pending addition', async () => {
    const ann = await getLocalContact(device, 'Ann');
    phone.cards.delete(annCardId);
    await syncLocalBook(device);
    await restoreContacts(device, [ann.id]);

    await syncLocalBook(device);

    expect(await listLocalContacts(device)).toHaveLength(2);
    expect(await countPendingChanges(device)).toBe(1);
  });

  test('keeps groups and reminders when an account signs out and in again', async () => {
    await editLocalContact(device, 'Ann', { groups: ['Choir'], isReminderEnabled: true });
    const annCard = getCard(annCardId);
    phone.cards.delete(annCardId);
    await syncLocalBook(device);
    addCard(annCard);

    await syncLocalBook(device);

    expect(await getLocalContact(device, 'Ann')).toMatchObject({ groups: ['Choir'], isReminderEnabled: true });
  });

  test('takes a snapshot before it moves more than ten contacts to Trash', async () => {
    for (let index = 0; index < 9; index += 1) addPerson(`Person ${index}`, `555${index}`);
    await syncLocalBook(device);
    phone.cards.clear();

    await syncLocalBook(device);

    expect(await listSnapshots(device.database)).toMatchObject([{ contactCount: 11 }]);
  });

  test('keeps an edit that the user saves while it is planning', async () => {
    getCard(annCardId).company = 'Elm';
    const { runTransaction } = device.database;
    jest.spyOn(device.database, 'runTransaction').mockImplementationOnce(async (work) => {
      await editLocalContact(device, 'Ann', { jobTitle: 'Chair' });
      return runTransaction(work);
    });

    await syncLocalBook(device);

    expect(await getLocalContact(device, 'Ann')).toMatchObject({ jobTitle: 'Chair', company: 'Elm' });
  });
});

test('an unreadable iOS note never blanks the note in the app', async () => {
  const device = await createSimulatedDevice('ios');
  const cardId = addPerson('Ann', '111', { note: 'On the phone' });
  await syncLocalBook(device);
  await editLocalContact(device, 'Ann', { notes: 'In the app' });
  getCard(cardId).company = 'Elm';

  await syncLocalBook(device);

  expect(await getLocalContact(device, 'Ann')).toMatchObject({ notes: 'In the app', company: 'Elm' });
  expect(await countPendingChanges(device)).toBe(0);
});
