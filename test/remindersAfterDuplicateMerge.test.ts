import { createFakeDevice, type FakeDevice } from '../dev/fakes/nodeDevice';
import type { MergeChoices } from '../src/domain/duplicates/mergeRules';
import { createReminderScheduler } from '../src/features/birthdays/services/reminderScheduler';
import { mergeContacts, undoMerge } from '../src/features/duplicates/services/mergeContacts';
import { seedBook, type ContactValues } from './factories';

const SAM = { firstName: 'Sam', birthday: '1993-03-20', isReminderEnabled: true };
const SAMUEL = { firstName: 'Samuel', birthday: '1993-07-04', isReminderEnabled: true };

/** Schedules the reminders of `contacts`, then merges all of them into the first. */
async function mergeScheduledContacts(contacts: ContactValues[], choices: MergeChoices = {}) {
  const device = await createFakeDevice();
  device.system.setCurrentTime(new Date('2027-01-09T08:00'));
  const book = await seedBook(device, { contacts });
  const scheduler = createReminderScheduler(device);
  await scheduler.refreshReminders();
  const result = await mergeContacts(device, { bookId: book.id, members: book.contacts, choices });
  await scheduler.handleCommit();
  return { device, scheduler, result };
}

function describeRequests({ notifications }: FakeDevice) {
  return notifications.listRequests().map(({ trigger, body }) => `${trigger.month}/${trigger.day} ${body}`);
}

test('only the chosen birthday keeps a notification', async () => {
  const { device } = await mergeScheduledContacts([SAM, SAMUEL], { birthday: SAMUEL.birthday });

  expect(describeRequests(device)).toEqual(['7/4 Sam']);
});

test('the remaining contact takes over the reminder of the one that goes to Trash', async () => {
  const { device } = await mergeScheduledContacts([{ firstName: 'Sam' }, SAMUEL]);

  expect(describeRequests(device)).toEqual(['7/4 Sam']);
});

test('Undo schedules both birthdays again', async () => {
  const { device, scheduler, result } = await mergeScheduledContacts([SAM, SAMUEL]);

  await undoMerge(device, result);
  await scheduler.handleCommit();

  expect(describeRequests(device)).toEqual(['3/20 Sam', '7/4 Samuel']);
});
