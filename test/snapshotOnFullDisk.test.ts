import fc from 'fast-check';
import { createFakeDevice, type FakeDevice } from '../dev/fakes/nodeDevice';
import { listSnapshots } from '../src/database/snapshots';
import type { Snapshot } from '../src/domain/snapshot';
import { deleteBook } from '../src/features/books/services/bookActions';
import { createSnapshot } from '../src/services/createSnapshot';
import { mergeIntoBook } from '../src/services/mergeContent';
import { restoreSnapshot } from '../src/services/restoreSnapshot';
import { readBookContent } from '../src/services/scopeContent';
import { buildContacts, seedBook } from './factories';

const PROTECTED_ACTIONS: [string, (device: FakeDevice, snapshot: Snapshot) => Promise<unknown>][] = [
  ['restore', (device, snapshot) => restoreSnapshot(device, snapshot)],
  [
    'merge',
    (device, { bookId }) => mergeIntoBook(device, bookId, { name: '', contacts: buildContacts(9), groups: [] }),
  ],
  ['deletion', (device, { bookId }) => deleteBook(device, bookId)],
];

test.each(PROTECTED_ACTIONS)('a snapshot that a full disk truncates stops the %s', async (_, runAction) => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: buildContacts(5) });
  const content = await readBookContent(device, book.id);
  const snapshot = await createSnapshot(device, { content, reason: 'manual' });
  const maxFreeByteCount = snapshot.byteCount - 1;

  const property = fc.asyncProperty(fc.nat(maxFreeByteCount), async (freeByteCount) => {
    device.files.setFreeByteCount(freeByteCount);

    await expect(runAction(device, snapshot)).rejects.toMatchObject({ code: 'snapshotFailed' });

    expect(await readBookContent(device, book.id)).toEqual(content);
    expect(await listSnapshots(device.database)).toEqual([snapshot]);
    expect(device.files.listAllPaths()).toEqual([snapshot.filePath]);
  });
  await fc.assert(property, { seed: 1, numRuns: 25, examples: [[0], [maxFreeByteCount]] });
});
