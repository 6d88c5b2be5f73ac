import fc from 'fast-check';
import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildContacts, listStoredContacts, seedBook, type ContactValues } from '../../../../test/factories';
import { listContactIds } from '../../../database/contactLists';
import { readContacts } from '../../../database/contactReads';
import { listGroups } from '../../../database/groups';
import type { Contact } from '../../../domain/contact';
import { saveContacts, setFavorite, trashContacts } from '../../../services/contacts';
import { mergeContacts, mergeIdenticalContacts, undoMerge } from './mergeContacts';

const contactArbitrary = fc.record({
  firstName: fc.constantFrom('Sam', 'sam', '张伟'),
  company: fc.constantFrom('', 'Oak', 'Iron'),
  notes: fc.constantFrom('', 'Tenor', 'Has a van'),
  phones: createEntriesArbitrary('+12025550151', '2025550151', '+12025550151,204', '*100#'),
  emails: createEntriesArbitrary('sam@example.com', 'SAM@example.com', 'wei@example.com'),
  groups: fc.subarray(['Choir', 'Team', '家人']),
  isFavorite: fc.boolean(),
  isReminderEnabled: fc.boolean(),
});
const membersArbitrary = fc.array(contactArbitrary, { minLength: 2, maxLength: 6 });

function createEntriesArbitrary(...values: string[]) {
  const entryArbitrary = fc.record({ label: fc.constantFrom('home', 'work'), value: fc.constantFrom(...values) });
  return fc.array(entryArbitrary, { maxLength: 3 });
}

function collectListValues(contacts: Contact[]) {
  return new Set(
    contacts.flatMap(({ phones, emails, groups }) => [
      ...phones.map((phone) => phone.value),
      ...emails.map((email) => email.value.toLowerCase()),
      ...groups,
    ]),
  );
}

function omitUpdateTimes(contacts: Contact[]) {
  return contacts.map(({ updatedAt, ...contact }) => contact);
}

let device: FakeDevice;
beforeEach(async () => {
  device = await createFakeDevice();
});

async function seedMergeRequest(contacts: ContactValues[]) {
  const book = await seedBook(device, { contacts });
  return { bookId: book.id, members: book.contacts, contactIds: book.contacts.map(({ id }) => id), choices: {} };
}

function executeSql(sql: string) {
  return device.database.runTransaction((transaction) => transaction.executeScript(sql));
}

async function seedSecondMemberInTrashedGroup() {
  const request = await seedMergeRequest([{ firstName: 'Ann' }, { firstName: 'Bo', groups: ['Team'] }]);
  const [group] = await listGroups(device.database, request.bookId);
  await executeSql('UPDATE contact_groups SET deleted_at = 1');
  return { group, request: { ...request, members: await listStoredContacts(device, request.bookId) } };
}

describe('mergeContacts', () => {
  test('loses no phone, e-mail or group', async () => {
    await fc.assert(
      fc.asyncProperty(membersArbitrary, async (contacts) => {
        const request = await seedMergeRequest(contacts);

        await mergeContacts(device, request);

        const remainingContacts = await listStoredContacts(device, request.bookId);
        expect(remainingContacts).toHaveLength(1);
        expect(collectListValues(remainingContacts)).toEqual(collectListValues(request.members));
      }),
      { seed: 1 },
    );
  });

  test('moves the other contact to Trash with its values', async () => {
    const request = await seedMergeRequest([{ firstName: 'Ann' }, { firstName: 'Bo', groups: ['Team'] }]);

    await mergeContacts(device, request);

    const [, trashedContact] = await readContacts(device.database, request.contactIds);
    expect(trashedContact).toEqual({ ...request.members[1], deletedAt: expect.any(Number) });
  });

  test('gives the merged contact the memberships of groups in Trash', async () => {
    const { request, group } = await seedSecondMemberInTrashedGroup();

    await mergeContacts(device, request);

    const memberIds = await listContactIds(device.database, { bookId: request.bookId, groupId: group.id });
    expect(memberIds).toEqual([request.contactIds[0]]);
  });

  test('keeps the id of the member that is linked to a contact on the phone', async () => {
    const request = await seedMergeRequest(buildContacts(2));
    const [, linkedId] = request.contactIds;
    await executeSql(`INSERT INTO device_links (contact_id, device_contact_id, is_dirty, app_baseline, device_baseline)
      VALUES ('${linkedId}', '1', 0, '{}', '{}')`);

    await mergeContacts(device, request);

    expect(await listStoredContacts(device, request.bookId)).toMatchObject([{ id: linkedId, lastName: '001' }]);
  });

  test('refuses a member that was edited after the preview', async () => {
    const request = await seedMergeRequest(buildContacts(2));
    await saveContacts(device, request.bookId, [{ ...request.members[1], company: 'Oak' }]);

    await expect(mergeContacts(device, request)).rejects.toMatchObject({ code: 'bookChanged' });
  });

  test('refuses a member that was deleted after the preview', async () => {
    const request = await seedMergeRequest(buildContacts(2));
    await trashContacts(device, [request.contactIds[0]]);

    await expect(mergeContacts(device, request)).rejects.toMatchObject({ code: 'bookChanged' });
  });

  test('changes nothing when its last write fails', async () => {
    const request = await seedMergeRequest(buildContacts(2));
    await executeSql(`CREATE TRIGGER fail_trash BEFORE UPDATE ON contacts WHEN new.deleted_at IS NOT NULL
      BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`);

    await expect(mergeContacts(device, request)).rejects.toThrow('disk I/O error');

    expect(await listStoredContacts(device, request.bookId)).toEqual(request.members);
  });
});

describe('undoMerge', () => {
  test('restores every member', async () => {
    await fc.assert(
      fc.asyncProperty(membersArbitrary, async (contacts) => {
        const request = await seedMergeRequest(contacts);

        await undoMerge(device, await mergeContacts(device, request));

        const restoredContacts = await listStoredContacts(device, request.bookId);
        expect(omitUpdateTimes(restoredContacts)).toEqual(omitUpdateTimes(request.members));
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('takes back the memberships of groups in Trash', async () => {
    const { request, group } = await seedSecondMemberInTrashedGroup();

    await undoMerge(device, await mergeContacts(device, request));

    const memberIds = await listContactIds(device.database, { bookId: request.bookId, groupId: group.id });
    expect(memberIds).toEqual([request.contactIds[1]]);
  });

  test('refuses to overwrite a later change', async () => {
    const request = await seedMergeRequest(buildContacts(2));
    const result = await mergeContacts(device, request);
    await setFavorite(device, request.contactIds[0], true);

    await expect(undoMerge(device, result)).rejects.toMatchObject({ code: 'bookChanged' });
  });
});

describe('mergeIdenticalContacts', () => {
  test('keeps the groups, the reminder and the favorite mark of every copy', async () => {
    const { bookId, contactIds } = await seedMergeRequest([
      { firstName: 'Ann', groups: ['Choir'] },
      { firstName: 'Ann', groups: ['Team'], isFavorite: true },
      { firstName: 'Ann', isReminderEnabled: true },
    ]);

    await mergeIdenticalContacts(device, bookId, contactIds);

    expect(await listStoredContacts(device, bookId)).toMatchObject([
      { groups: ['Choir', 'Team'], isFavorite: true, isReminderEnabled: true },
    ]);
  });

  test.each<[string, ContactValues]>([
    ['spelling', { firstName: 'ann' }],
    ['notes', { notes: 'Tenor' }],
    ['birthday', { birthday: '--03-01' }],
    ['label', { phones: [{ label: 'work', value: '555' }] }],
    ['photo', { photoBytes: new Uint8Array([1]) }],
  ])('leaves contacts that differ in their %s', async (_, difference) => {
    const values = { firstName: 'Ann', phone: '555' };
    const { bookId, contactIds } = await seedMergeRequest([values, { ...values, ...difference }]);

    await mergeIdenticalContacts(device, bookId, contactIds);

    expect(await listStoredContacts(device, bookId)).toHaveLength(2);
  });

  test('halves a book of 1,500 contacts that was imported twice', async () => {
    const { bookId, contactIds } = await seedMergeRequest([...buildContacts(1500), ...buildContacts(1500)]);

    await mergeIdenticalContacts(device, bookId, contactIds);

    const lastNames = (await listStoredContacts(device, bookId)).map((contact) => contact.lastName);
    expect([lastNames.length, new Set(lastNames).size]).toEqual([1500, 1500]);
  });
});
