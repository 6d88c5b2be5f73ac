import { createFakeDevice } from '../../../../dev/fakes/nodeDevice';
import { seedBook } from '../../../../test/factories';
import { listSnapshots } from '../../../database/snapshots';
import { saveContacts } from '../../../services/contacts';
import { createDailySnapshots } from './dailySnapshots';
import { scheduleDailySnapshots } from './scheduleDailySnapshots';
import { createManualSnapshot } from './snapshotActions';

async function createDeviceWithBook() {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann' }] });
  return {
    device,
    book,
    changeBook: () => saveContacts(device, book.id, book.contacts),
    runOnDay(day: number) {
      device.system.setCurrentTime(new Date(2030, 0, day, 12));
      return createDailySnapshots(device);
    },
  };
}

test('a book gets one daily snapshot on a day with several changes', async () => {
  const { device, changeBook, runOnDay } = await createDeviceWithBook();
  await runOnDay(1);
  await changeBook();

  await runOnDay(1);

  expect(await listSnapshots(device.database)).toMatchObject([{ reason: 'daily', contactCount: 1 }]);
});

test('an unchanged book gets no further snapshot', async () => {
  const { device, runOnDay } = await createDeviceWithBook();
  await runOnDay(1);

  await runOnDay(2);

  expect(await listSnapshots(device.database)).toHaveLength(1);
});

test('an empty book gets no snapshot', async () => {
  const device = await createFakeDevice();
  await seedBook(device);

  await createDailySnapshots(device);

  expect(await listSnapshots(device.database)).toEqual([]);
});

describe('after changes on nine days', () => {
  async function runNineDays() {
    const { device, book, changeBook, runOnDay } = await createDeviceWithBook();
    await createManualSnapshot(device, book.id, 'First');
    for (let day = 1; day <= 9; day++) {
      await changeBook();
      await runOnDay(day);
    }
    return { device, snapshots: await listSnapshots(device.database) };
  }

  test('the newest 7 daily snapshots remain', async () => {
    const { snapshots } = await runNineDays();

    const days = snapshots
      .filter(({ reason }) => reason === 'daily')
      .map(({ createdAt }) => new Date(createdAt).getDate());
    expect(days).toEqual([9, 8, 7, 6, 5, 4, 3]);
  });

  test('an older manual snapshot remains', async () => {
    const { snapshots } = await runNineDays();

    expect(snapshots.map(({ label }) => label)).toContain('First');
  });

  test('only the files of the remaining snapshots remain', async () => {
    const { device, snapshots } = await runNineDays();

    expect(new Set(device.files.listAllPaths())).toEqual(new Set(snapshots.map(({ filePath }) => filePath)));
  });
});

describe('the schedule', () => {
  afterEach(() => jest.useRealTimers());

  test('takes no snapshot during start-up', async () => {
    const { device } = await createDeviceWithBook();
    jest.useFakeTimers();

    scheduleDailySnapshots(device);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await listSnapshots(device.database)).toEqual([]);
  });

  test('retries a failed snapshot on the next foreground', async () => {
    const { device } = await createDeviceWithBook();
    jest.useFakeTimers();
    device.files.setFreeByteCount(0);
    scheduleDailySnapshots(device);
    await jest.runAllTimersAsync();
    device.files.setFreeByteCount(Infinity);

    device.system.enterForeground();
    await jest.runAllTimersAsync();

    expect(await listSnapshots(device.database)).toMatchObject([{ reason: 'daily' }]);
  });
});
