import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { createFakeDevice, type FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildContact, buildContacts, seedBook, type ContactValues } from '../../../../test/factories';
import type { OperatingSystem } from '../../../platform/system';
import { restoreContacts, saveContacts, trashContacts } from '../../../services/contacts';
import { createSnapshot } from '../../../services/createSnapshot';
import { mergeIntoBook } from '../../../services/mergeContent';
import { restoreSnapshot } from '../../../services/restoreSnapshot';
import { readBookContent } from '../../../services/scopeContent';
import { updateSettings } from '../../../services/settings';
import { createReminderScheduler } from './reminderScheduler';

const START_TIME = new Date('2027-01-09T08:00');
const ANN = { firstName: 'Ann', birthday: '1993-03-20', isReminderEnabled: true };

async function createDevice(contacts: ContactValues[] = [ANN], operatingSystem: OperatingSystem = 'ios') {
  const device = await createFakeDevice(operatingSystem);
  device.system.setCurrentTime(START_TIME);
  const book = await seedBook(device, { contacts });
  return { device, book, scheduler: createReminderScheduler(device) };
}

async function createReconciledDevice(...parameters: Parameters<typeof createDevice>) {
  const fixture = await createDevice(...parameters);
  await fixture.scheduler.refreshReminders();
  return fixture;
}

function describeRequests({ notifications }: FakeDevice) {
  return notifications.listRequests().map(({ trigger, body }) => `${trigger.month}/${trigger.day} ${body}`);
}

function buildConsecutiveBirthdays(contactCount: number) {
  return buildContacts(contactCount, { isReminderEnabled: true }).map((contact, index) => ({
    ...contact,
    birthday: lightFormat(addDays(START_TIME, index), '--MM-dd'),
  }));
}

describe('after a change', () => {
  test('editing a birthday moves its notification', async () => {
    const { device, book, scheduler } = await createReconciledDevice();

    await saveContacts(device, book.id, [{ ...book.contacts[0], birthday: '1993-07-04' }]);
    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual(['7/4 Ann']);
  });

  test('deleting a contact cancels its notification', async () => {
    const { device, book, scheduler } = await createReconciledDevice();

    await trashContacts(device, [book.contacts[0].id]);
    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual([]);
  });

  test('deleting one of two people of a day keeps the notification for the other', async () => {
    const { device, book, scheduler } = await createReconciledDevice([ANN, { ...ANN, firstName: 'Bo' }]);

    await trashContacts(device, [book.contacts[0].id]);
    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual(['3/20 Bo']);
  });

  test('restoring a contact from Trash schedules it again', async () => {
    const { device, book, scheduler } = await createReconciledDevice();
    await trashContacts(device, [book.contacts[0].id]);
    await scheduler.handleCommit();

    await restoreContacts(device, [book.contacts[0].id]);
    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual(['3/20 Ann']);
  });

  test('merging a package with another birthday moves the notification', async () => {
    const { device, book, scheduler } = await createReconciledDevice();
    const contacts = [buildContact({ firstName: 'Ann', birthday: '1993-07-04' })];

    await mergeIntoBook(device, book.id, { name: 'Received', contacts, groups: [] });
    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual(['7/4 Ann']);
  });

  test('restoring a snapshot returns to its birthday', async () => {
    const { device, book, scheduler } = await createReconciledDevice();
    const snapshot = await createSnapshot(device, {
      content: await readBookContent(device, book.id),
      reason: 'manual',
    });
    await saveContacts(device, book.id, [{ ...book.contacts[0], birthday: '1993-07-04' }]);
    await scheduler.handleCommit();

    await restoreSnapshot(device, snapshot);
    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual(['3/20 Ann']);
  });
});

describe('content and limits', () => {
  test('names everyone of a day in one notification, and a person in two books once', async () => {
    const { device, scheduler } = await createDevice([ANN, { ...ANN, firstName: 'Bo' }]);
    await seedBook(device, { name: 'Choir', contacts: [ANN] });

    await scheduler.refreshReminders();

    expect(device.notifications.listRequests()).toMatchObject([{ title: '2 birthdays today', body: 'Ann, Bo' }]);
  });

  test('on iOS, 600 reminders become the nearest 60 days and a request to open the app', async () => {
    const { device } = await createReconciledDevice(buildConsecutiveBirthdays(600));

    const requests = describeRequests(device);

    expect(requests).toHaveLength(61);
    expect(requests[0]).toBe('1/9 Person 001, Person 366');
    expect(requests[59]).toBe('3/9 Person 060, Person 426');
    expect(requests[60]).toMatch(/^3\/10 Open Cardshelf/);
  });

  test('on iOS, a later refresh replaces the days that have passed', async () => {
    const { device, scheduler } = await createReconciledDevice(buildConsecutiveBirthdays(300));

    device.system.setCurrentTime(new Date('2027-03-10T10:00'));
    await scheduler.refreshReminders();

    expect(describeRequests(device)).toHaveLength(61);
    expect(describeRequests(device)[0]).toBe('3/11 Person 062');
  });

  test('on Android, all 600 reminders are scheduled', async () => {
    const { device } = await createReconciledDevice(buildConsecutiveBirthdays(600), 'android');

    const names = device.notifications.listRequests().flatMap(({ body }) => body.split(', '));

    expect(new Set(names).size).toBe(600);
  });
});

describe('permission', () => {
  test('is not requested while every reminder is off', async () => {
    const { device } = await createReconciledDevice([{ ...ANN, isReminderEnabled: false }]);

    expect(device.dialogs.shownDialogs).toEqual([]);
  });

  test('is not requested again after a refusal, although Android would prompt', async () => {
    const { device, scheduler } = await createDevice([ANN], 'android');
    device.dialogs.queueChoice('Don’t allow');

    await scheduler.refreshReminders();
    await scheduler.refreshReminders();

    expect(device.dialogs.shownDialogs).toHaveLength(1);
  });

  test('granted later in the system settings leads to scheduling on the next refresh', async () => {
    const { device, scheduler } = await createDevice();
    device.dialogs.queueChoice('Don’t allow');
    await scheduler.refreshReminders();

    device.notifications.permission = 'granted';
    await scheduler.refreshReminders();

    expect(describeRequests(device)).toEqual(['3/20 Ann']);
  });
});

describe('native calls', () => {
  test('simultaneous requests share one reconciliation', async () => {
    const { device, scheduler } = await createDevice();
    const listSpy = jest.spyOn(device.notifications, 'listScheduledNotifications');

    await Promise.all([scheduler.refreshReminders(), scheduler.handleCommit(), scheduler.refreshReminders()]);

    expect(listSpy).toHaveBeenCalledTimes(1);
  });

  test('a commit that changes no book makes none', async () => {
    const { device, scheduler } = await createReconciledDevice();
    const listSpy = jest.spyOn(device.notifications, 'listScheduledNotifications');

    await updateSettings(device, { appearance: 'dark' });
    await scheduler.handleCommit();

    expect(listSpy).not.toHaveBeenCalled();
  });

  test('a refresh does not schedule an unchanged notification again', async () => {
    const { device, scheduler } = await createReconciledDevice([ANN], 'android');
    const scheduleSpy = jest.spyOn(device.notifications, 'scheduleNotification');

    await scheduler.refreshReminders();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test('a launch on Android resets every alarm except one that may still be delivered late', async () => {
    const { device } = await createReconciledDevice([ANN, { ...ANN, firstName: 'Bo', birthday: '--01-09' }], 'android');
    const scheduleSpy = jest.spyOn(device.notifications, 'scheduleNotification');
    device.system.setCurrentTime(new Date('2027-01-09T09:10'));

    await createReminderScheduler(device).refreshReminders();

    expect(scheduleSpy.mock.calls).toMatchObject([[{ body: 'Ann' }]]);
  });

  test('a failed one is repeated after the next commit', async () => {
    const { device, scheduler } = await createDevice();
    jest.spyOn(device.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Injected failure'));
    await expect(scheduler.refreshReminders()).rejects.toThrow('Injected failure');

    await scheduler.handleCommit();

    expect(describeRequests(device)).toEqual(['3/20 Ann']);
  });
});
