import { lightFormat } from 'date-fns/lightFormat';
import { runInTimeZone } from '../../../test/runInTimeZone';
import type { MonthDay } from './birthdayDates';
import { computeReminderSchedule, type Reminder } from './computeReminderSchedule';
import { DAYS_BEFORE_OPTIONS } from './reminderSettings';

const ALL_BIRTHDAYS = Array.from({ length: 366 }, (_, offset) => {
  const date = new Date(Date.UTC(2028, 0, 1 + offset));
  return { month: date.getUTCMonth() + 1, day: date.getUTCDate() };
});

function buildGroup(birthday: MonthDay, displayName = 'Ann') {
  return { ...birthday, people: [{ displayName }] };
}

/** `localTime` has no offset, so it is parsed in the current time zone. */
function computeSchedule(
  groups: ReturnType<typeof buildGroup>[],
  localTime: string,
  { daysBefore = 0, time = '09:00', maxReminderCount = 400 } = {},
) {
  return computeReminderSchedule(groups, { time, daysBefore }, Date.parse(localTime), maxReminderCount);
}

/** Returns the first two local times at which the system fires `reminders`. */
function listTriggerTimes(reminders: Reminder[]) {
  return reminders.flatMap(({ trigger: { year, month, day, hour, minute }, nextTriggerTime }) => {
    const firstYear = new Date(nextTriggerTime).getFullYear();
    const years = year === null ? [firstYear, firstYear + 1] : [year];
    return years.map((value) => lightFormat(new Date(value, month - 1, day, hour, minute), "yyyy-MM-dd'T'HH:mm"));
  });
}

/** An independent implementation of the rule, in UTC arithmetic. */
function listExpectedTimes({ month, day }: MonthDay, daysBefore: number, localTime: string) {
  return [2026, 2027, 2028, 2029, 2030, 2031]
    .map((year) => {
      const observedDay = month === 2 && day === 29 && year !== 2028 ? 28 : day;
      return new Date(Date.UTC(year, month - 1, observedDay - daysBefore, 9)).toISOString().slice(0, 16);
    })
    .filter((expectedTime) => expectedTime > localTime)
    .slice(0, 2);
}

// Santiago changes its clocks at midnight, so one day each year has no 00:00.
describe.each(['UTC', 'America/Los_Angeles', 'America/Santiago'])('in %s', (timeZone) => {
  test.each(['2026-12-31T10:00', '2027-03-14T08:00', '2027-12-28T09:00', '2028-02-29T10:00'])(
    'at %s, all 366 birthdays with 0 to 7 days before fire on the expected days',
    (localTime) => {
      for (const daysBefore of DAYS_BEFORE_OPTIONS) {
        const actualTimes = runInTimeZone(timeZone, () =>
          ALL_BIRTHDAYS.map((birthday) =>
            listTriggerTimes(computeSchedule([buildGroup(birthday)], localTime, { daysBefore }).reminders),
          ),
        );

        expect(actualTimes).toEqual(
          ALL_BIRTHDAYS.map((birthday) => listExpectedTimes(birthday, daysBefore, localTime)),
        );
      }
    },
  );
});

test('keeps the local hour when daylight saving time starts before the reminder', () => {
  const { reminders } = runInTimeZone('America/Los_Angeles', () =>
    computeSchedule([buildGroup({ month: 3, day: 14 })], '2027-03-01T12:00'),
  );

  expect(new Date(reminders[0].nextTriggerTime).toISOString()).toBe('2027-03-14T16:00:00.000Z');
});

test('keeps a time that daylight saving time skips this year in the yearly trigger', () => {
  const { reminders } = runInTimeZone('America/Los_Angeles', () =>
    computeSchedule([buildGroup({ month: 3, day: 14 })], '2027-03-01T12:00', { time: '02:30' }),
  );

  expect(reminders[0].trigger).toEqual({ year: null, month: 3, day: 14, hour: 2, minute: 30 });
});

test('joins 28 and 29 February in a common year and separates them in a leap year', () => {
  const groups = [buildGroup({ month: 2, day: 28 }, 'Ann'), buildGroup({ month: 2, day: 29 }, 'Bo')];

  const { reminders } = computeSchedule(groups, '2027-01-09T08:00');

  expect(reminders).toMatchObject([
    { trigger: { year: 2027, day: 28 }, displayNames: ['Ann', 'Bo'] },
    { trigger: { year: 2028, day: 28 }, displayNames: ['Ann'] },
    { trigger: { year: 2028, day: 29 }, displayNames: ['Bo'] },
  ]);
});

test.each(DAYS_BEFORE_OPTIONS)('with %i days before, no day has two reminders', (daysBefore) => {
  const groups = ALL_BIRTHDAYS.map((birthday) => buildGroup(birthday));

  const triggerTimes = listTriggerTimes(computeSchedule(groups, '2027-01-09T08:00', { daysBefore }).reminders);

  expect(triggerTimes).toHaveLength(365 + 366);
  expect(new Set(triggerTimes).size).toBe(triggerTimes.length);
});

test('keeps the nearest reminders and reports the first omitted one', () => {
  const groups = [1, 5, 7, 12].map((month) => buildGroup({ month, day: 1 }));

  const schedule = computeSchedule(groups, '2027-06-09T08:00', { maxReminderCount: 2 });

  expect(schedule.reminders.map(({ trigger }) => trigger.month)).toEqual([7, 12]);
  expect(schedule.firstOmittedReminder?.trigger.month).toBe(1);
});
