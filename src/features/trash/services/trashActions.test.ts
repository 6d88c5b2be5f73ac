import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { generateContacts } from '../../../../dev/sampleData/generateContacts';
import { buildContacts, listStoredContacts, listStoredNames, seedBook } from '../../../../test/factories';
import { listBooks, markBookDeleted } from '../../../database/books';
import { listContactIds } from '../../../database/contactLists';
import { listGroups } from '../../../database/groups';
import { listTrashPage, summarizeTrash } from '../../../database/trash';
import { getRemainingDayCount } from '../../../domain/trash';
import { trashContacts } from '../../../services/contacts';
import { createBook } from '../../../services/createBook';
import { createGroup, trashGroup } from '../../../services/groups';
import { emptyTrash, purgeExpiredTrash, purgeTrashItem, restoreAllTrash, restoreTrashItem } from './trashActions';

/** Stores Ann and Bo in the group "Team", and Clara in no group. */
async function seedTeam() {
  const device = await createFakeDevice();
  const book = await seedBook(device, {
    contacts: [{ firstName: 'Ann', groups: ['Team'] }, { firstName: 'Bo', groups: ['Team'] }, { firstName: 'Clara' }],
  });
  const [team] = await listGroups(device.database, book.id);
  const [ann, bo, clara] = book.contacts;
  return { device, book, team, ann, bo, clara };
}

async function listTrashNames(device: FakeDevice, filterText = '') {
  return (await listTrashPage(device.database, filterText, 0, 100)).map((item) => item.displayName);
}

function advanceDays({ system }: FakeDevice, dayCount: number) {
  system.setCurrentTime(system.getCurrentTime() + dayCount * millisecondsInDay);
}

function deleteBook(device: FakeDevice, bookId: string) {
  return device.database.runTransaction((transaction) => markBookDeleted(transaction, bookId, Date.now()));
}

describe('listing', () => {
  test('puts the latest deletion first', async () => {
    const { device, team, ann, bo } = await seedTeam();
    await trashContacts(device, [bo.id, ann.id]);
    advanceDays(device, 1);
    await trashGroup(device, team.id);

    expect(await listTrashNames(device)).toEqual(['Team', 'Ann', 'Bo']);
  });

  test.each([
    ['ANN', ['Ann']],
    ['TEA', ['Team']],
  ])('filters by %s', async (filterText, expectedNames) => {
    const { device, team, ann, bo } = await seedTeam();
    await trashContacts(device, [ann.id, bo.id]);
    await trashGroup(device, team.id);

    expect(await listTrashNames(device, filterText)).toEqual(expectedNames);
  });

  test.each([
    [0, 30],
    [1.5, 29],
    [29.9, 1],
  ])('after %d days, %d days are left', (elapsedDayCount, expectedDayCount) => {
    expect(getRemainingDayCount(0, elapsedDayCount * millisecondsInDay, 30)).toBe(expectedDayCount);
  });
});

describe('restoring', () => {
  async function restoreEachItem(device: FakeDevice) {
    for (const item of await listTrashPage(device.database, '', 0, 100)) await restoreTrashItem(device, item);
  }

  async function readBookState(device: FakeDevice, bookId: string) {
    return {
      contactCounts: (await listBooks(device.database)).map((book) => book.contactCount),
      contacts: await listStoredContacts(device, bookId),
      groups: await listGroups(device.database, bookId),
    };
  }

  test.each([
    ['all at once', restoreAllTrash],
    ['one by one', restoreEachItem],
  ])('delete then restore %s is the identity', async (_, restoreItems) => {
    const device = await createFakeDevice();
    const property = fc.asyncProperty(fc.nat(), fc.gen(), async (contactSeed, generate) => {
      const contacts = generateContacts(12, contactSeed).map((contact) => ({
        ...contact,
        isReminderEnabled: generate(fc.boolean),
      }));
      const book = await seedBook(device, { contacts, groups: ['Empty'] });
      const expectedState = await readBookState(device, book.id);

      await trashContacts(
        device,
        book.contacts.filter(() => generate(fc.boolean)).map(({ id }) => id),
      );
      for (const group of expectedState.groups.filter(() => generate(fc.boolean))) await trashGroup(device, group.id);
      await restoreItems(device);

      expect(await readBookState(device, book.id)).toEqual(expectedState);
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('joins a restored group with a new group of the same name', async () => {
    const { device, book, team, bo, clara } = await seedTeam();
    await trashGroup(device, team.id);
    const namesakeId = await createGroup(device, book.id, 'TEAM', [bo.id, clara.id]);

    await restoreTrashItem(device, { kind: 'group', id: team.id });

    expect(await listGroups(device.database, book.id)).toMatchObject([{ id: namesakeId, memberCount: 3 }]);
    expect(await listTrashNames(device)).toEqual([]);
  });

  test('joins two deleted groups of the same name that are restored together', async () => {
    const { device, book, team, clara } = await seedTeam();
    await trashGroup(device, team.id);
    await trashGroup(device, await createGroup(device, book.id, 'Team', [clara.id]));

    await restoreAllTrash(device);

    expect(await listGroups(device.database, book.id)).toMatchObject([{ name: 'Team', memberCount: 3 }]);
  });

  test('revives the deleted book of a contact', async () => {
    const { device, book, ann } = await seedTeam();
    await trashContacts(device, [ann.id]);
    await deleteBook(device, book.id);

    await restoreTrashItem(device, { kind: 'contact', id: ann.id });

    expect(await listStoredNames(device, book.id)).toEqual(['Ann']);
  });

  test('revives the deleted book of a group', async () => {
    const { device, book, team } = await seedTeam();
    await trashGroup(device, team.id);
    await deleteBook(device, book.id);

    await restoreTrashItem(device, { kind: 'group', id: team.id });

    expect(await listBooks(device.database)).toMatchObject([{ id: book.id }]);
  });
});

describe('purging', () => {
  test('keeps the members of a purged group', async () => {
    const { device, book, team } = await seedTeam();
    await trashGroup(device, team.id);

    await purgeTrashItem(device, { kind: 'group', id: team.id });

    expect(await listStoredNames(device, book.id)).toEqual(['Ann', 'Bo', 'Clara']);
  });

  test('never purges a contact that is not in Trash', async () => {
    const { device, book, ann } = await seedTeam();

    await purgeTrashItem(device, { kind: 'contact', id: ann.id });

    expect(await listStoredNames(device, book.id)).toContain('Ann');
  });

  test('keeps an item that reached Trash after emptying was confirmed', async () => {
    const { device, ann, bo } = await seedTeam();
    await trashContacts(device, [ann.id]);
    const confirmedSummary = await summarizeTrash(device.database);
    advanceDays(device, 1);
    await trashContacts(device, [bo.id]);

    await emptyTrash(device, confirmedSummary);

    expect(await listTrashNames(device)).toEqual(['Bo']);
  });

  test('removes a deleted book with its last item', async () => {
    const { device, book, ann } = await seedTeam();
    await trashContacts(device, [ann.id]);
    await deleteBook(device, book.id);

    await emptyTrash(device, await summarizeTrash(device.database));

    expect(await device.database.queryRows('SELECT id FROM books')).toEqual([]);
  });

  test('purges only the items whose retention period has ended', async () => {
    const { device, team, ann, bo } = await seedTeam();
    await trashContacts(device, [ann.id]);
    await trashGroup(device, team.id);
    advanceDays(device, 1);
    await trashContacts(device, [bo.id]);
    advanceDays(device, 29.5);

    await purgeExpiredTrash(device, 30);

    expect(await listTrashNames(device)).toEqual(['Bo']);
  });

  test('commits nothing when no item is due', async () => {
    const { device, ann } = await seedTeam();
    await trashContacts(device, [ann.id]);
    const commitListener = jest.fn();
    device.database.onCommit(commitListener);

    await purgeExpiredTrash(device, 30);

    expect(commitListener).not.toHaveBeenCalled();
  });
});

test('moves all of 100,000 contacts to Trash', async () => {
  const device = await createFakeDevice();
  const book = await createBook(device, { name: 'Directory', contacts: buildContacts(100_000), groups: [] }, 'created');

  await trashContacts(device, await listContactIds(device.database, { bookId: book.id }));

  expect(await summarizeTrash(device.database)).toMatchObject({ contactCount: 100_000 });
});
