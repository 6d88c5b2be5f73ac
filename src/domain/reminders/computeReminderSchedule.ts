import { lightFormat } from 'date-fns/lightFormat';
import { LEAP_YEAR } from '../birthday';
import { getReminderDate, type MonthDay } from './birthdayDates';
import type { BirthdayGroup } from './birthdayPeople';
import { parseTime, type ReminderSettings, type TimeOfDay } from './reminderSettings';

const COMMON_YEAR = 2001;
const ONE_TIME_OCCURRENCE_COUNT = 2;
/** In the last days of December, the reminders of this year's and of next year's birthday may both have passed. */
const YEAR_OFFSETS = [0, 1, 2, 3];

/** A local date and time. It repeats every year when `year` is null. */
export interface CalendarTrigger extends MonthDay, TimeOfDay {
  year: number | null;
}

export interface Reminder {
  /** Derived from `trigger`. */
  id: string;
  trigger: CalendarTrigger;
  /** Epoch milliseconds. */
  nextTriggerTime: number;
  displayNames: string[];
}

interface ReminderSchedule {
  /** Nearest first. */
  reminders: Reminder[];
  /** The nearest reminder beyond `maxReminderCount`, or null when all fit. */
  firstOmittedReminder: Reminder | null;
}

function isLeapDay({ month, day }: MonthDay): boolean {
  return month === 2 && day === 29;
}

/** Returns whether the reminder of `birthday` has the same date and the same names in every year. */
function canRepeatYearly(birthday: MonthDay, daysBefore: number, hasLeapDayBirthday: boolean): boolean {
  if (hasLeapDayBirthday && birthday.month === 2 && birthday.day === 28) return false;
  const leapYearDate = getReminderDate(birthday, LEAP_YEAR, daysBefore);
  return leapYearDate.getDate() === getReminderDate(birthday, COMMON_YEAR, daysBefore).getDate();
}

function listFutureTriggerTimes(birthday: MonthDay, settings: ReminderSettings, currentTime: number): number[] {
  const { hour, minute } = parseTime(settings.time);
  const currentYear = new Date(currentTime).getFullYear();
  return YEAR_OFFSETS.map((offset) =>
    getReminderDate(birthday, currentYear + offset, settings.daysBefore).setHours(hour, minute),
  ).filter((triggerTime) => triggerTime > currentTime);
}

function createReminder(nextTriggerTime: number, time: string, isYearly: boolean): Omit<Reminder, 'displayNames'> {
  const date = new Date(nextTriggerTime);
  const year = isYearly ? null : date.getFullYear();
  return {
    id: `birthday-${lightFormat(date, isYearly ? 'MM-dd' : 'yyyy-MM-dd')}T${time}`,
    // `date` has a different hour when daylight saving time skips `time`.
    trigger: { year, month: date.getMonth() + 1, day: date.getDate(), ...parseTime(time) },
    nextTriggerTime,
  };
}

/** Returns one reminder for each day on which any is due. One that cannot repeat yearly is listed per occurrence. */
export function computeReminderSchedule(
  groups: readonly BirthdayGroup<{ displayName: string }>[],
  settings: ReminderSettings,
  currentTime: number,
  maxReminderCount: number,
): ReminderSchedule {
  const hasLeapDayBirthday = groups.some(isLeapDay);
  const reminderById = new Map<string, Reminder>();
  for (const group of groups) {
    const isYearly = canRepeatYearly(group, settings.daysBefore, hasLeapDayBirthday);
    const displayNames = group.people.map((person) => person.displayName);
    const triggerTimes = listFutureTriggerTimes(group, settings, currentTime);
    for (const triggerTime of triggerTimes.slice(0, isYearly ? 1 : ONE_TIME_OCCURRENCE_COUNT)) {
      const reminder = createReminder(triggerTime, settings.time, isYearly);
      const existingNames = reminderById.get(reminder.id)?.displayNames ?? [];
      reminderById.set(reminder.id, { ...reminder, displayNames: existingNames.concat(displayNames) });
    }
  }
  const reminders = [...reminderById.values()].sort((left, right) => left.nextTriggerTime - right.nextTriggerTime);
  return { reminders: reminders.slice(0, maxReminderCount), firstOmittedReminder: reminders[maxReminderCount] ?? null };
}
