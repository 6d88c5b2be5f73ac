import type { FakeDevice } from '../../dev/fakes/nodeDevice';
import { listPhotoHashes } from '../../src/domain/contact';
import { planNotifications } from '../../src/features/birthdays/services/planNotifications';
import { getPhotoPath } from '../../src/services/filePaths';
import { listReferencedPaths } from '../../src/services/sweepFiles';
import { readSnapshotContacts } from './model';

/** Each query returns the rows that violate one invariant. */
const SQL_BY_VIOLATION = {
  'a second local book': 'SELECT id FROM books WHERE is_local LIMIT -1 OFFSET 1',
  'a row whose parent is missing': 'PRAGMA foreign_key_check',
  'a wrong contact_count': `
    SELECT id FROM books
    WHERE contact_count <> (SELECT count(*) FROM contacts WHERE book_id = books.id AND deleted_at IS NULL)`,
  'a member of a group in another book': `
    SELECT contact_id FROM group_members
      JOIN contacts ON contacts.id = contact_id JOIN contact_groups ON contact_groups.id = group_id
    WHERE contacts.book_id <> contact_groups.book_id`,
  'a deleted book with a live contact or group': `
    SELECT id FROM books WHERE deleted_at IS NOT NULL AND id IN
      (SELECT book_id FROM contacts WHERE deleted_at IS NULL
       UNION SELECT book_id FROM contact_groups WHERE deleted_at IS NULL)`,
  'a deleted book with nothing in Trash': `
    SELECT id FROM books WHERE deleted_at IS NOT NULL
      AND id NOT IN (SELECT book_id FROM contacts UNION SELECT book_id FROM contact_groups)`,
  'a link without a local book': 'SELECT 1 FROM device_links WHERE NOT EXISTS (SELECT 1 FROM books WHERE is_local)',
  'a pending removal that is not marked dirty': `
    SELECT contact_id FROM device_links WHERE NOT is_dirty AND contact_id NOT IN
      (SELECT id FROM contacts WHERE deleted_at IS NULL AND book_id = (SELECT id FROM books WHERE is_local))`,
};

export async function expectConsistentRows({ database }: FakeDevice) {
  for (const [violation, sql] of Object.entries(SQL_BY_VIOLATION)) {
    expect({ violation, rows: await database.queryRows(sql) }).toEqual({ violation, rows: [] });
  }
}

export async function expectNoMissingFiles(device: FakeDevice) {
  const snapshotPhotoPaths = listPhotoHashes(await readSnapshotContacts(device)).map(getPhotoPath);
  const expectedPaths = [...(await listReferencedPaths(device)), ...snapshotPhotoPaths];

  expect(expectedPaths.filter((path) => !device.files.findBytes(path))).toEqual([]);
}

export async function expectRemindersOnSchedule(device: FakeDevice) {
  expect(new Set(device.notifications.listRequests())).toEqual(new Set(await planNotifications(device)));
}
