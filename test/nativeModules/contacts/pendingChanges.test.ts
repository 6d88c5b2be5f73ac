import { syncLocalBook } from '../../../src/features/deviceContacts/services/syncLocalBook';
import { restoreContacts, saveContacts, trashContacts } from '../../../src/services/contacts';
import type { ServiceContext } from '../../../src/services/context';
import { countPendingChanges } from '../../../src/services/countPendingChanges';
import { relocateContacts } from '../../../src/services/relocateContacts';
import { restoreSnapshot } from '../../../src/services/restoreSnapshot';
import { buildCompleteContact } from '../../completeContact';
import { seedBook } from '../../factories';
import {
  addPerson,
  buildLeapDayBirthday,
  countPlannedSteps,
  createSimulatedDevice,
  editLocalContact,
  getLocalContact,
  listCardNames,
  listLocalContacts,
  OPERATING_SYSTEMS,
  readDeviceValues,
  writeBook,
} from './harness';
import { addCard, getCard, phone } from './simulatedPhone';

describe.each(OPERATING_SYSTEMS)('changes in the local book on %s', (operatingSystem) => {
  let device: ServiceContext;
  let annCardId: string;
  let bo: Awaited<ReturnType<typeof getLocalContact>>;

  beforeEach(async () => {
    device = await createSimulatedDevice(operatingSystem);
    annCardId = addCard({
      givenName: 'Ann',
      jobTitle: 'Art director',
      phones: [
        { label: 'mobile', number: '555 0100' },
        { label: 'work', number: '(555) 0101' },
      ],
      addresses: [{ label: 'home', street: '1 Oak Street', city: 'Leeds', poBox: '12' }],
      note: 'Likes tea',
      ringtone: 'Marimba',
      ...buildLeapDayBirthday(),
    });
    addPerson('Bo', '222');
    await syncLocalBook(device);
    bo = await getLocalContact(device, 'Bo');
  });

  async function makeEveryKindOfChange() {
    await editLocalContact(device, 'Ann', {
      jobTitle: '',
      birthday: '1990-03-01',
      emails: [{ label: '', value: 'a@b.example' }],
    });
    await trashContacts(device, [bo.id]);
    await saveContacts(device, bo.bookId, [{ ...buildCompleteContact(), id: 'new', isReminderEnabled: false }]);
  }

  test('an edit of a phone number leaves everything else on the card as it was', async () => {
    const expectedCard = JSON.parse(JSON.stringify(getCard(annCardId)));
    expectedCard.phones[0].number = '5550199';
    const [, workPhone] = (await getLocalContact(device, 'Ann')).phones;
    await editLocalContact(device, 'Ann', { phones: [{ label: 'mobile', value: '5550199' }, workPhone] });

    await writeBook(device);

    expect(getCard(annCardId)).toEqual(expectedCard);
  });

  test('an addition, an edit and a deletion count as three', async () => {
    await makeEveryKindOfChange();

    expect(await countPendingChanges(device)).toBe(3);
  });

  test('a field that only the app stores does not count', async () => {
    await editLocalContact(device, 'Ann', { groups: ['Choir'], customFields: [{ label: 'Member no.', value: '7' }] });

    expect(await countPendingChanges(device)).toBe(0);
  });

  test('after a completed write, the next plan is empty', async () => {
    await makeEveryKindOfChange();

    await writeBook(device);

    expect(await countPendingChanges(device)).toBe(0);
    expect(await countPlannedSteps(device)).toBe(0);
  });

  test('a write changes nothing in the book', async () => {
    await makeEveryKindOfChange();
    const expectedContacts = await listLocalContacts(device);

    await writeBook(device);

    expect(await listLocalContacts(device)).toEqual(expectedContacts);
  });

  test('restoring the snapshot and writing it returns the phone to what it held', async () => {
    const expectedValues = await readDeviceValues(device);
    await makeEveryKindOfChange();
    const { snapshot } = await writeBook(device);

    await restoreSnapshot(device, snapshot);
    await writeBook(device);

    expect(await readDeviceValues(device)).toEqual(expectedValues);
  });

  test.each([
    ['deleted', () => trashContacts(device, [bo.id])],
    [
      'purged',
      () =>
        device.database.runTransaction((transaction) =>
          transaction.executeStatement('DELETE FROM contacts WHERE id = ?', [bo.id]),
        ),
    ],
    [
      'moved',
      async () => {
        const scope = { kind: 'selection' as const, bookId: bo.bookId, contactIds: [bo.id] };
        await relocateContacts(device, 'move', scope, (await seedBook(device)).id);
      },
    ],
    [
      'merged',
      async () => {
        await editLocalContact(device, 'Ann', {
          phones: [...(await getLocalContact(device, 'Ann')).phones, ...bo.phones],
        });
        await trashContacts(device, [bo.id]);
      },
    ],
  ])('a contact that was %s does not come back with a sync', async (_description, removeContact) => {
    await removeContact();

    await syncLocalBook(device);

    expect(await listLocalContacts(device)).toMatchObject([{ firstName: 'Ann' }]);
    expect(listCardNames()).toEqual(['Ann', 'Bo']);
  });

  test('restoring a deleted contact cancels its removal', async () => {
    await trashContacts(device, [bo.id]);
    await syncLocalBook(device);

    await restoreContacts(device, [bo.id]);

    expect(await countPendingChanges(device)).toBe(0);
  });

  test('keeping a deleted contact takes it out of Trash', async () => {
    await trashContacts(device, [bo.id]);

    await writeBook(device, { policy: 'keep' });

    expect(await getLocalContact(device, 'Bo')).toMatchObject({ id: bo.id });
    expect(phone.writeCount).toBe(0);
  });

  test('a contact that was deleted and added again takes over its card', async () => {
    await trashContacts(device, [bo.id]);
    await saveContacts(device, bo.bookId, [{ ...bo, id: 'copy' }]);

    expect(await countPlannedSteps(device)).toBe(0);
    expect(await countPendingChanges(device)).toBe(0);
  });
});

test('a birthday that Android cannot store is reported, kept in the app and not pending', async () => {
  const device = await createSimulatedDevice('android');
  addPerson('Ann', '111');
  await syncLocalBook(device);
  await editLocalContact(device, 'Ann', { birthday: '1990-03-01' });
  phone.hasLatinDigits = false;

  const { problems } = await writeBook(device);

  expect(problems).toMatchObject([{ status: 'written', unstoredFieldNames: ['birthday'] }]);
  expect(await getLocalContact(device, 'Ann')).toMatchObject({ birthday: '1990-03-01' });
  expect(await countPlannedSteps(device)).toBe(0);
});
