import type { FakeDevice } from '../../dev/fakes/nodeDevice';
import { findBulkSend } from '../../src/database/bulkSends';
import { syncLocalBook } from '../../src/features/deviceContacts/services/syncLocalBook';
import { sendDelivery } from '../../src/features/messages/services/bulkSendActions';
import { countPendingChanges } from '../../src/services/countPendingChanges';
import { sweepFiles } from '../../src/services/sweepFiles';
import { buildContacts, listStoredContacts } from '../factories';
import { readStoredData } from '../storedData';
import { writeBookToPhone } from '../writeBookToPhone';
import type { FaultKind } from './faultInjector';
import { createFaultRunner } from './faultRunner';

const FAULT_KINDS: FaultKind[] = ['failBeforeEffect', 'failAfterEffect', 'terminate'];

async function readBothSides(device: FakeDevice, bookId: string) {
  return {
    contacts: (await listStoredContacts(device, bookId)).map(({ id, ...values }) => values),
    cards: [...device.deviceContacts.cards.values()].map(({ values, photo }) => ({ values, photo: photo?.bytes })),
    pendingCount: await countPendingChanges(device),
  };
}

/** Unlike `addCard`, it gives the same ids in every run. */
function replaceCards({ deviceContacts }: FakeDevice, cardCount: number) {
  deviceContacts.cards = new Map(buildContacts(cardCount).map((values) => [values.lastName, { values, photo: null }]));
}

const PREPARE_SYNC_BY_NAME: Record<string, (device: FakeDevice) => Promise<void>> = {
  'a sync of additions and deletions': async (device) => replaceCards(device, 2),
  'a sync that takes a snapshot first': async (device) => {
    replaceCards(device, 11);
    await syncLocalBook(device);
    replaceCards(device, 0);
  },
  'the first import': ({ database }) =>
    database.runTransaction((transaction) =>
      transaction.executeScript('UPDATE books SET is_local = 0; DELETE FROM device_links'),
    ),
};

describe.each(FAULT_KINDS)('after %s at any operation', (kind) => {
  test.each(Object.entries(PREPARE_SYNC_BY_NAME))('%s is applied wholly or not at all', async (_name, prepareSync) => {
    const runner = await createFaultRunner(async (device) => {
      await prepareSync(device);
      return () => syncLocalBook(device);
    });

    await runner.forEachFault(kind, async () => {
      expect([runner.dataBefore, runner.dataAfter]).toContainEqual(await readStoredData(await runner.restartApp()));
    });
  });

  test('the photo import resumes at the next launch', async () => {
    const runner = await createFaultRunner(async (device) => {
      device.deviceContacts.addCard({ firstName: 'Uma', photoBytes: Uint8Array.of(7) });
      device.deviceContacts.addCard({ firstName: 'Vic', photoBytes: Uint8Array.of(8) });
      return () => syncLocalBook(device);
    });
    const bookId = runner.seededData.localBook.id;
    const expectedSides = await readBothSides(runner.device, bookId);

    await runner.forEachFault(kind, async () => {
      const device = await runner.restartApp();
      await syncLocalBook(device);

      expect(await readBothSides(device, bookId)).toEqual(expectedSides);
    });
  });

  test('"Set as local" resumes without a lost or repeated contact', async () => {
    const runner = await createFaultRunner(async (device, data) => () => writeBookToPhone(device, data.workBook.id));
    const bookId = runner.seededData.workBook.id;
    const expectedSides = await readBothSides(runner.device, bookId);

    await runner.forEachFault(kind, async () => {
      const device = await runner.restartApp();
      await writeBookToPhone(device, bookId);

      expect(await readBothSides(device, bookId)).toEqual(expectedSides);
    });
  });

  test('the next file sweep leaves exactly the files that rows refer to', async () => {
    const runner = await createFaultRunner(async (device) => {
      await device.files.writeBytes('photos/unreferenced', Uint8Array.of(7));
      await device.files.writeBytes('temporary/export/Work.vcf', Uint8Array.of(8));
      return () => sweepFiles(device);
    });

    await runner.forEachFault(kind, async () => {
      const device = await runner.restartApp();

      expect(device.files.listAllPaths().sort()).toEqual(Object.keys(runner.dataAfter.contentByPath).sort());
    });
  });

  test('a bulk send never shows a recipient whose composer opened as pending', async () => {
    const runner = await createFaultRunner(async (device, { message, recipients: [recipient] }) => {
      device.dialogs.shownDialogs.length = 0;
      return () => sendDelivery(device, message, { index: 0, recipients: [recipient], status: 'pending' });
    });
    const { database, dialogs } = runner.device;

    await runner.forEachFault(kind, async () => {
      const expectedStatuses = dialogs.shownDialogs.length > 0 ? ['opened', 'sent'] : ['pending', 'opened'];

      expect(expectedStatuses).toContain((await findBulkSend(database))?.currentDelivery.status);
    });
  });
});
