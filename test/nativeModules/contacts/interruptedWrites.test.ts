import { getJournalState } from '../../../src/database/deviceWriteJournal';
import { syncLocalBook } from '../../../src/features/deviceContacts/services/syncLocalBook';
import type { OperatingSystem } from '../../../src/platform/system';
import { createServiceContext, type ServiceContext } from '../../../src/services/context';
import { countPendingChanges } from '../../../src/services/countPendingChanges';
import { listStoredContacts, seedBook } from '../../factories';
import {
  addPerson,
  createSimulatedDevice,
  editLocalContact,
  listCardNames,
  OPERATING_SYSTEMS,
  readDeviceValues,
  writeBook,
} from './harness';
import { phone } from './simulatedPhone';

/** Writing the book adds two contacts, updates one and removes two. Most of these steps take several native writes. */
async function createScenario(operatingSystem: OperatingSystem) {
  const device = await createSimulatedDevice(operatingSystem);
  addPerson('Ann', '111', { jobTitle: 'Chair', emails: [{ label: 'home', address: 'old@example.com' }] });
  addPerson('Yan', '888');
  addPerson('Zoe', '999');
  await syncLocalBook(device);
  const book = await seedBook(device, {
    contacts: [
      { firstName: 'Ann', phone: '112', company: 'Elm', birthday: '--02-29', photoBytes: Uint8Array.of(1) },
      { firstName: 'Bo', phone: '222', birthday: '1990-03-01', photoBytes: Uint8Array.of(2) },
      { firstName: 'Cy', phones: [{ label: '', value: '333' }], dates: [{ label: 'anniversary', value: '--06-15' }] },
    ],
  });
  return { device, bookId: book.id };
}

async function readBothSides(device: ServiceContext, bookId: string) {
  const contacts = await listStoredContacts(device, bookId);
  return {
    appValues: contacts.map(({ id, bookId: _bookId, updatedAt, ...values }) => values),
    deviceValues: await readDeviceValues(device),
    devicePhotoCount: [...phone.cards.values()].filter((card) => card.photo).length,
    pendingCount: await countPendingChanges(device),
    journalState: await getJournalState(device.database),
  };
}

/** Starts a write whose native call number `writeNumber` takes effect and never returns, then restarts the app. */
async function restartDuringWrite(device: ServiceContext, bookId: string, writeNumber: number) {
  await new Promise<void>((resolve) => {
    phone.afterWrite = async (currentNumber) => {
      if (currentNumber === writeNumber) await new Promise(() => resolve());
    };
    void writeBook(device, { bookId });
  });
  return createServiceContext(device);
}

describe.each(OPERATING_SYSTEMS)('a write on %s', (operatingSystem) => {
  let expectedState: Awaited<ReturnType<typeof readBothSides>>;
  let nativeWriteCount: number;
  let commitCount = 0;

  beforeAll(async () => {
    const { device, bookId } = await createScenario(operatingSystem);
    device.database.onCommit(() => (commitCount += 1));
    await writeBook(device, { bookId });
    expectedState = await readBothSides(device, bookId);
    nativeWriteCount = phone.writeCount;
  });

  test('ends with both sides equal when nothing interrupts it', () => {
    expect(expectedState).toMatchObject({ devicePhotoCount: 2, pendingCount: 0, journalState: 'empty' });
    expect(expectedState.deviceValues.map((contact) => contact.birthday)).toEqual(['--02-29', '1990-03-01', null]);
  });

  test('resumes to the same result after a restart at any native write', async () => {
    for (let writeNumber = 1; writeNumber <= nativeWriteCount; writeNumber += 1) {
      const { device, bookId } = await createScenario(operatingSystem);
      const restartedDevice = await restartDuringWrite(device, bookId, writeNumber);

      await syncLocalBook(restartedDevice);
      await writeBook(restartedDevice, { bookId });

      expect(await readBothSides(restartedDevice, bookId)).toEqual(expectedState);
    }
  });

  test.each(['beforeWrite', 'afterWrite'] as const)(
    'resumes to the same result after a failure in %s at any native write',
    async (hookName) => {
      for (let writeNumber = 1; writeNumber <= nativeWriteCount; writeNumber += 1) {
        const { device, bookId } = await createScenario(operatingSystem);
        phone[hookName] = async (currentNumber) => {
          if (currentNumber === writeNumber) throw new Error('The write failed');
        };
        const { countByStatus } = await writeBook(device, { bookId });

        await writeBook(device, { bookId });

        expect(countByStatus.failed).toBe(1);
        expect(await readBothSides(device, bookId)).toEqual(expectedState);
      }
    },
  );

  test('resumes to the same result after a failure of any database commit', async () => {
    for (let commitNumber = 1; commitNumber <= commitCount; commitNumber += 1) {
      const { device, bookId } = await createScenario(operatingSystem);
      const { runTransaction } = device.database;
      const spy = jest.spyOn(device.database, 'runTransaction');
      spy.mockImplementation((work) =>
        spy.mock.calls.length === commitNumber ? Promise.reject(new Error('disk I/O error')) : runTransaction(work),
      );
      await writeBook(device, { bookId }).catch(() => undefined);

      await writeBook(device, { bookId });

      expect(await readBothSides(device, bookId)).toEqual(expectedState);
    }
  });

  test('creates no duplicate of a contact that was renamed after the restart', async () => {
    const { device, bookId } = await createScenario(operatingSystem);
    const restartedDevice = await restartDuringWrite(device, bookId, 1);
    await editLocalContact(restartedDevice, 'Bo', { firstName: 'Bob' });

    await writeBook(restartedDevice);

    expect(listCardNames()).toEqual(['Ann', 'Bob', 'Cy']);
  });

  test('leaves the remaining steps pending when it is stopped', async () => {
    const { device, bookId } = await createScenario(operatingSystem);
    const controller = new AbortController();

    const { countByStatus } = await writeBook(device, {
      bookId,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(countByStatus).toMatchObject({ written: 1, remaining: 4 });
    expect(await countPendingChanges(device)).toBe(4);
  });
});
