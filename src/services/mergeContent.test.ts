import fc from 'fast-check';
import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { buildContact, listStoredContacts, listStoredNames, seedBook, type ContactValues } from '../../test/factories';
import { listSnapshots } from '../database/snapshots';
import { trashContacts } from './contacts';
import { getPhotoPath } from './filePaths';
import { applyMergePlan, mergeIntoBook, planBookMerge } from './mergeContent';
import { readBookContent } from './scopeContent';

function buildContent(contacts: ContactValues[], groups: string[] = []) {
  return { name: 'Package', contacts: contacts.map(buildContact), groups };
}

async function createDeviceWithAnn() {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', company: 'Oak', isReminderEnabled: true }] });
  return { device, book, ann: book.contacts[0] };
}

test('an updated contact keeps its id and its reminder', async () => {
  const { device, book, ann } = await createDeviceWithAnn();

  await mergeIntoBook(device, book.id, buildContent([{ firstName: 'Ann', company: 'Elm' }]));

  expect(await listStoredContacts(device, book.id)).toMatchObject([
    { id: ann.id, company: 'Elm', isReminderEnabled: true },
  ]);
});

test('an incoming id does not replace the stored contact that has it', async () => {
  const { device, book, ann } = await createDeviceWithAnn();

  await mergeIntoBook(device, book.id, buildContent([{ id: ann.id, firstName: 'Bo' }]));

  expect(await listStoredNames(device, book.id)).toEqual(['Ann', 'Bo']);
});

test('creates the missing groups, with or without members', async () => {
  const { device, book } = await createDeviceWithAnn();

  await mergeIntoBook(device, book.id, buildContent([{ firstName: 'Bo', groups: ['Team'] }], ['Board']));

  expect((await readBookContent(device, book.id)).groups).toEqual(['Board', 'Team']);
});

test('stores an incoming photo', async () => {
  const { device, book } = await createDeviceWithAnn();
  const photoBytes = Uint8Array.of(1, 2, 3);

  await mergeIntoBook(device, book.id, buildContent([{ firstName: 'Ann', photoBytes }]));

  const [{ photoHash }] = await listStoredContacts(device, book.id);
  expect(device.files.findBytes(getPhotoPath(photoHash ?? ''))).toEqual(photoBytes);
});

test('takes a snapshot of the book as it was', async () => {
  const { device, book } = await createDeviceWithAnn();

  await mergeIntoBook(device, book.id, buildContent([{ firstName: 'Bo' }]));

  expect(await listSnapshots(device.database)).toMatchObject([{ reason: 'beforeMerge', contactCount: 1 }]);
});

test('takes no snapshot for a merge without changes', async () => {
  const { device, book } = await createDeviceWithAnn();

  await mergeIntoBook(device, book.id, buildContent([{ firstName: 'ann' }]));

  expect(await listSnapshots(device.database)).toEqual([]);
});

test('refuses a plan that was made before the book changed', async () => {
  const { device, book, ann } = await createDeviceWithAnn();
  const plan = await planBookMerge(device, book.id, buildContent([{ firstName: 'Ann', phone: '111' }]));
  await trashContacts(device, [ann.id]);

  await expect(applyMergePlan(device, plan)).rejects.toMatchObject({ code: 'bookChanged' });
});

describe('on random books with many namesakes', () => {
  const contactArbitrary = fc.record({
    firstName: fc.constantFrom('Ann', 'ann ', 'ANN', 'Bo', ''),
    company: fc.constantFrom('', '', 'Oak', 'oak'),
    notes: fc.constantFrom('', '', 'First', 'Second'),
    phones: fc.subarray(['111', '1 11', '222', '333']).map((values) => values.map((value) => ({ label: '', value }))),
    groups: fc.subarray(['Team', 'team']),
  });
  const contactsArbitrary = fc.array(contactArbitrary, { maxLength: 10 });

  test('a second merge changes nothing', async () => {
    const device = await createFakeDevice();
    const property = fc.asyncProperty(contactsArbitrary, contactsArbitrary, async (contacts, incomingContacts) => {
      const book = await seedBook(device, { contacts });
      await mergeIntoBook(device, book.id, buildContent(incomingContacts));
      const expectedContent = await readBookContent(device, book.id);

      await mergeIntoBook(device, book.id, buildContent(incomingContacts));

      expect(await readBookContent(device, book.id)).toEqual(expectedContent);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('each existing contact keeps its name and its phones', async () => {
    const device = await createFakeDevice();
    const property = fc.asyncProperty(contactsArbitrary, contactsArbitrary, async (contacts, incomingContacts) => {
      const book = await seedBook(device, { contacts });

      await mergeIntoBook(device, book.id, buildContent(incomingContacts));

      const expectedContacts = book.contacts.map(({ id, firstName, phones }) =>
        expect.objectContaining({ id, firstName, phones: expect.arrayContaining(phones) }),
      );
      expect(await listStoredContacts(device, book.id)).toEqual(expect.arrayContaining(expectedContacts));
    });
    await fc.assert(property, { seed: 2 });
  });
});
