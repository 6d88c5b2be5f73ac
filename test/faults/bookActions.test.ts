import { createDailySnapshots, MAX_DAILY_SNAPSHOT_COUNT } from '../../src/features/backups/services/dailySnapshots';
import { createManualSnapshot, deleteSnapshot } from '../../src/features/backups/services/snapshotActions';
import { deleteBook, duplicateBook, renameBook } from '../../src/features/books/services/bookActions';
import { setFavorite } from '../../src/services/contacts';
import { createBook } from '../../src/services/createBook';
import { createSnapshot } from '../../src/services/createSnapshot';
import { mergeIntoBook } from '../../src/services/mergeContent';
import { restoreSnapshot } from '../../src/services/restoreSnapshot';
import { readBookContent } from '../../src/services/scopeContent';
import { seedSnapshot } from '../archiveFactories';
import { buildContact } from '../factories';
import { describeAtomicity, describePreparedAtomicity } from './describeAtomicity';

const FILE_CONTENT = {
  name: 'Choir',
  groups: ['Altos'],
  contacts: [
    buildContact({ firstName: 'Bo', email: 'bo@example.com', photoBytes: Uint8Array.of(7) }),
    buildContact({ firstName: 'Dee', groups: ['Tenors'], photoBytes: Uint8Array.of(8) }),
  ],
};

describe('books', () => {
  describeAtomicity({
    'creating a book from a file': (device) => createBook(device, FILE_CONTENT, 'imported'),
    'merging a file': (device, { workBook }) => mergeIntoBook(device, workBook.id, FILE_CONTENT),
    'renaming a book': (device, { workBook }) => renameBook(device, workBook.id, 'Office'),
    'duplicating a book': (device, { workBook }) => duplicateBook(device, workBook.id, 'Office'),
    'deleting a book': (device, { workBook }) => deleteBook(device, workBook.id),
  });
});

describe('snapshots', () => {
  describeAtomicity({
    'creating a snapshot': (device, { workBook }) => createManualSnapshot(device, workBook.id, 'Summer'),
    'deleting a snapshot': (device, { snapshot }) => deleteSnapshot(device, snapshot),
    'restoring a snapshot': (device, { snapshot }) => restoreSnapshot(device, snapshot),
    'restoring a deleted book': (device, { deletedBookSnapshot }) => restoreSnapshot(device, deletedBookSnapshot),
  });
  describePreparedAtomicity({
    'replacing the oldest daily snapshot': async (device, { localBook, workBook, ann }) => {
      const earlierDevice = { ...device, system: { ...device.system, getCurrentTime: () => 0 } };
      const content = await readBookContent(device, workBook.id);
      for (let snapshotCount = 0; snapshotCount < MAX_DAILY_SNAPSHOT_COUNT; snapshotCount += 1) {
        await createSnapshot(earlierDevice, { content, reason: 'daily' });
      }
      await seedSnapshot(device, localBook.id, 'Current');
      await setFavorite(device, ann.id, true);
      return () => createDailySnapshots(device);
    },
  });
});
