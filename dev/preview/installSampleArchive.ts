import { subHours } from 'date-fns/subHours';
import { listBooks, markBookDeleted } from '../../src/database/books';
import type { BookContent } from '../../src/domain/book';
import { createContactData } from '../../src/domain/contact';
import type { ServiceContext } from '../../src/services/context';
import { createBook } from '../../src/services/createBook';
import { commitWithSnapshot, createSnapshot } from '../../src/services/createSnapshot';
import { readBookContent } from '../../src/services/scopeContent';
import { storeReceivedPackage } from '../../src/services/storeReceivedPackage';
import { generateContacts } from '../sampleData/generateContacts';

/** Overlaps the featured contacts: another spelling, overwritten values, a name in one field, and no change at all. */
function createSamplePackageContent(): BookContent {
  const overlappingContacts = [
    createContactData({
      firstName: 'ann',
      lastName: 'lee',
      jobTitle: 'Creative director',
      phones: [{ label: 'home', value: '+12025550188' }],
      groups: ['Choir'],
    }),
    createContactData({
      firstName: 'Adaeze',
      lastName: 'Okafor',
      company: 'Harbor Health',
      emails: [{ label: 'work', value: 'adaeze@harbor.example' }],
      birthday: '1987-09-23',
      notes: 'Keeps the sheet music.',
      groups: ['Choir', 'Altos'],
    }),
    createContactData({ firstName: '张伟', messengers: [{ label: 'wechat', value: 'zhangwei_tenor' }] }),
    createContactData({ firstName: 'Bo', lastName: 'Chen', phones: [{ label: 'mobile', value: '+1 202 555 0164' }] }),
    createContactData({ company: 'City Taxi', phones: [{ label: 'main', value: '+12025550190' }] }),
  ];
  const contacts = [...overlappingContacts, ...generateContacts(14, 4, ['Altos', 'Tenors'])];
  return { name: 'Harbor Choir', contacts, groups: ['Altos', 'Tenors'] };
}

function rewindClock(context: ServiceContext, hourCount: number): ServiceContext {
  const time = subHours(context.system.getCurrentTime(), hourCount).getTime();
  return { ...context, system: { ...context.system, getCurrentTime: () => time } };
}

async function installDeletedBook(context: ServiceContext): Promise<void> {
  const book = await createBook(
    context,
    { name: 'Book club', contacts: generateContacts(9, 5), groups: [] },
    'created',
  );
  const content = await readBookContent(context, book.id);
  await commitWithSnapshot(context, { content, reason: 'beforeDelete' }, (transaction) =>
    markBookDeleted(transaction, book.id, context.system.getCurrentTime()),
  );
}

/** Adds one unread package, a snapshot of a deleted book, and snapshots of the installed book "Work". */
export async function installSampleArchive(context: ServiceContext): Promise<void> {
  const details = { id: context.crypto.createUuid(), peerName: 'Bo’s phone', bytes: 6400, includePhotos: false };
  await storeReceivedPackage(rewindClock(context, 2), details, createSamplePackageContent());
  await installDeletedBook(rewindClock(context, 75));

  const workBook = (await listBooks(context.database)).find((book) => book.name === 'Work');
  if (!workBook) return;
  const content = await readBookContent(context, workBook.id);
  await createSnapshot(rewindClock(context, 220), { content, reason: 'manual', label: 'Year-end client list' });
  await createSnapshot(rewindClock(context, 24), { content, reason: 'daily' });
}
