import { listBirthdayContacts, type BirthdayFilter } from '../database/birthdays';
import { splitIntoBatches } from '../domain/collections';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { listMonthDayKeys } from '../domain/reminders/birthdayDates';
import {
  groupContactsByBirthday,
  toUpcomingBirthdays,
  type BirthdayGroup,
  type UpcomingBirthday,
} from '../domain/reminders/birthdayPeople';
import type { ServiceContext } from './context';

/** About 2,200 contacts when 100,000 contacts have a birthday. */
const DAYS_PER_QUERY = 8;

/** Reads the matching birthdays of all books. A person who is in several books appears once. */
export async function readBirthdayGroups(
  { database }: ServiceContext,
  filter: BirthdayFilter,
  { signal }: JobOptions = {},
): Promise<BirthdayGroup[]> {
  const groups: BirthdayGroup[] = [];
  for (const monthDayKeys of splitIntoBatches(filter.monthDayKeys, DAYS_PER_QUERY)) {
    if (groups.length > 0) await yieldIfDue();
    throwIfCancelled(signal);
    groups.push(...groupContactsByBirthday(await listBirthdayContacts(database, { ...filter, monthDayKeys })));
  }
  return groups;
}

/** Returns the birthdays of today and of the next `dayCount` days, nearest first. */
export async function listUpcomingBirthdays(
  context: ServiceContext,
  dayCount: number,
  options?: JobOptions,
): Promise<UpcomingBirthday[]> {
  const currentTime = context.system.getCurrentTime();
  const filter = { monthDayKeys: listMonthDayKeys(currentTime, dayCount), isReminderRequired: false };
  const birthdaysByDay = Array.from({ length: dayCount + 1 }, (): UpcomingBirthday[] => []);
  for (const group of await readBirthdayGroups(context, filter, options)) {
    await yieldIfDue();
    for (const birthday of toUpcomingBirthdays(group, currentTime)) {
      // 29 February is always read, and has no entry here when it is more than `dayCount` days away.
      birthdaysByDay[birthday.remainingDayCount]?.push(birthday);
    }
  }
  return birthdaysByDay.flat();
}
