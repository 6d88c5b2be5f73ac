import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { Birthday } from '../birthday';

export type MonthDay = Pick<Birthday, 'month' | 'day'>;

const LEAP_DAY_KEY = '02-29';
/** The next occurrence of any birthday is at most this many days away. */
export const YEAR_DAY_COUNT = 365;

/** Returns the start of the local day of `birthday` in `year`. 29 February maps to 28 February in a common year. */
function getBirthdayDate({ month, day }: MonthDay, year: number): Date {
  return new Date(year, month - 1, Math.min(day, getDaysInMonth(new Date(year, month - 1))));
}

/** `year` is that of the birthday. The result is in the previous year when `daysBefore` crosses 1 January. */
export function getReminderDate(birthday: MonthDay, year: number, daysBefore: number): Date {
  return subDays(getBirthdayDate(birthday, year), daysBefore);
}

/** Returns the first occurrence of `birthday` on or after the day of `currentTime`. */
export function getNextBirthdayDate(birthday: MonthDay, currentTime: number): Date {
  const today = startOfDay(currentTime);
  const date = getBirthdayDate(birthday, today.getFullYear());
  return date >= today ? date : getBirthdayDate(birthday, today.getFullYear() + 1);
}

/** Returns the `MM-DD` keys of today and the next `dayCount` days, and always `LEAP_DAY_KEY`, which has no fixed date. */
export function listMonthDayKeys(currentTime: number, dayCount: number): string[] {
  const keys = Array.from({ length: dayCount + 1 }, (_, offset) => lightFormat(addDays(currentTime, offset), 'MM-dd'));
  return [...new Set([...keys, LEAP_DAY_KEY])];
}
