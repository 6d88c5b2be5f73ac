import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { seedBook, type ContactValues } from '../../test/factories';
import { YEAR_DAY_COUNT } from '../domain/reminders/birthdayDates';
import { listUpcomingBirthdays } from './birthdays';
import { trashContacts } from './contacts';

async function createDevice(localTime: string, contacts: ContactValues[]) {
  const device = await createFakeDevice();
  device.system.setCurrentTime(new Date(localTime));
  return { device, book: await seedBook(device, { contacts }) };
}

test('lists today and the next 30 days across New Year, nearest first', async () => {
  const { device } = await createDevice('2026-12-20T23:00', [
    { firstName: 'Ann', birthday: '--01-19' },
    { firstName: 'Bo', birthday: '--01-20' },
    { firstName: 'Clara', birthday: '--12-19' },
    { firstName: 'Dev', birthday: '--12-20' },
  ]);

  expect(await listUpcomingBirthdays(device, 30)).toMatchObject([
    { displayName: 'Dev', remainingDayCount: 0 },
    { displayName: 'Ann', remainingDayCount: 30 },
  ]);
});

test.each([
  ['1993-01-10', 34],
  ['--01-10', null],
  ['2030-01-10', null],
])('the birthday %s has the age %s in January 2027', async (birthday, expectedAge) => {
  const { device } = await createDevice('2026-12-20T12:00', [{ firstName: 'Ann', birthday }]);

  expect(await listUpcomingBirthdays(device, 30)).toMatchObject([{ age: expectedAge }]);
});

test.each([
  ['2027-01-29T12:00', [30]],
  ['2028-01-29T12:00', []],
  ['2028-02-28T12:00', [1]],
])('at %s, the days until 29 February are %j', async (localTime, expectedDayCounts) => {
  const { device } = await createDevice(localTime, [{ firstName: 'Ann', birthday: '2000-02-29' }]);

  const birthdays = await listUpcomingBirthdays(device, 30);

  expect(birthdays.map((birthday) => birthday.remainingDayCount)).toEqual(expectedDayCounts);
});

test('the whole year includes the birthday of yesterday when a leap day lies between', async () => {
  const { device } = await createDevice('2027-06-10T12:00', [{ firstName: 'Ann', birthday: '--06-09' }]);

  expect(await listUpcomingBirthdays(device, YEAR_DAY_COUNT)).toMatchObject([{ remainingDayCount: 365 }]);
});

test('lists a person who is in two books once, with the year and the reminder of either', async () => {
  const { device } = await createDevice('2027-01-09T12:00', [
    { firstName: 'ann lee', birthday: '1993-01-10', isReminderEnabled: true },
  ]);
  await seedBook(device, { isLocal: true, contacts: [{ firstName: 'Ann', lastName: 'Lee', birthday: '--01-10' }] });

  expect(await listUpcomingBirthdays(device, 30)).toMatchObject([
    { displayName: 'Ann Lee', age: 34, isReminderEnabled: true, contactIds: [expect.any(String), expect.any(String)] },
  ]);
});

test('lists two people who share a name and a day but not a birth year', async () => {
  const { device } = await createDevice('2027-01-09T12:00', [
    { firstName: '张伟', birthday: '1960-01-10' },
    { firstName: '张伟', birthday: '1990-01-10' },
  ]);

  expect(await listUpcomingBirthdays(device, 30)).toHaveLength(2);
});

test('omits a contact in Trash', async () => {
  const { device, book } = await createDevice('2027-01-09T12:00', [{ firstName: 'Ann', birthday: '--01-10' }]);

  await trashContacts(device, [book.contacts[0].id]);

  expect(await listUpcomingBirthdays(device, 30)).toEqual([]);
});
