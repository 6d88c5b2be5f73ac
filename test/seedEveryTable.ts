import type { FakeDevice } from '../dev/fakes/nodeDevice';
import { listBooks } from '../src/database/books';
import type { BulkMessage } from '../src/domain/messages/bulkSend';
import type { Recipient } from '../src/domain/messages/planRecipients';
import { deleteBook } from '../src/features/books/services/bookActions';
import { syncLocalBook } from '../src/features/deviceContacts/services/syncLocalBook';
import { dismissCluster } from '../src/features/duplicates/services/dismissals';
import { startBulkSend } from '../src/features/messages/services/bulkSendActions';
import { storeTemplates } from '../src/features/messages/services/templateActions';
import { trashContacts } from '../src/services/contacts';
import { createGroup, trashGroup } from '../src/services/groups';
import { updateSettings } from '../src/services/settings';
import { seedPackage, seedSnapshot } from './archiveFactories';
import { buildCompleteContact } from './completeContact';
import { seedBook } from './factories';

export type SeededData = Awaited<ReturnType<typeof seedEveryTable>>;

/** Holds Yan. Zoe was deleted on the phone, and is in Trash. */
async function seedLocalBook(device: FakeDevice) {
  const { deviceContacts } = device;
  deviceContacts.access = 'full';
  deviceContacts.addCard({ firstName: 'Yan', phones: [{ label: 'mobile', value: '+12025550188' }] });
  const deletedCardId = deviceContacts.addCard({ firstName: 'Zoe' });
  await syncLocalBook(device);
  deviceContacts.cards.delete(deletedCardId);
  await syncLocalBook(device);
  const [localBook] = await listBooks(device.database);
  return { localBook };
}

/** Holds Ann twice, Bo and Émile. Tom and the group "Board" went to Trash after `snapshot` was taken. */
async function seedWorkBook(device: FakeDevice) {
  const workBook = await seedBook(device, {
    contacts: [
      { firstName: 'Ann', phone: '+12025550111' },
      { firstName: 'Ann', phone: '+12025550111' },
      { firstName: 'Bo', phone: '+12025550143' },
      { ...buildCompleteContact(), isReminderEnabled: true, photoBytes: Uint8Array.of(1, 2, 3) },
      { firstName: 'Tom', groups: ['Team'] },
    ],
  });
  const [ann, secondAnn, bo, emile, trashedContact] = workBook.contacts;
  const groupId = await createGroup(device, workBook.id, 'Sales', [ann.id]);
  const trashedGroupId = await createGroup(device, workBook.id, 'Board', [bo.id]);
  const snapshot = await seedSnapshot(device, workBook.id, 'Spring');
  await trashContacts(device, [trashedContact.id]);
  await trashGroup(device, trashedGroupId);
  await dismissCluster(device, [bo.id, emile.id]);
  return { workBook, ann, secondAnn, bo, emile, trashedContact, groupId, trashedGroupId, snapshot };
}

async function seedMessages(device: FakeDevice) {
  const message: BulkMessage = { channel: 'sms', mode: 'individual', subject: '', body: 'Hi {first}' };
  const template = { ...message, id: device.crypto.createUuid(), title: 'Greeting', updatedAt: 0 };
  const recipients = ['Ann', 'Bo'].map((first, index): Recipient => ({
    contactId: device.crypto.createUuid(),
    displayName: first,
    address: `+1202555010${index}`,
    placeholderValues: { first, last: '', company: '' },
  }));
  await storeTemplates(device, [template]);
  await startBulkSend(device, message, recipients);
  return { template, message, recipients };
}

/** Fills a fresh device through the real services. Only `device_write_journal` stays empty: no write is under way. */
export async function seedEveryTable(device: FakeDevice) {
  await updateSettings(device, { deviceName: 'Ann’s phone' });
  const books = { ...(await seedLocalBook(device)), ...(await seedWorkBook(device)) };
  const deletedBook = await seedBook(device, { name: 'Club', contacts: [{ firstName: 'Cy', groups: ['Chess'] }] });
  return {
    ...books,
    ...(await seedMessages(device)),
    deletedBookSnapshot: await deleteBook(device, deletedBook.id),
    receivedPackage: await seedPackage(device, [{ firstName: 'Dee', photoHash: books.emile.photoHash }]),
  };
}
