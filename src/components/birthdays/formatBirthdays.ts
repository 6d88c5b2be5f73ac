import type { UpcomingBirthday } from '../../domain/reminders/birthdayPeople';
import { i18n } from '../../i18n';
import { formatCalendarDate } from '../../i18n/formatDates';

/** Returns "10 January • turns 34", or only the date when the age is unknown. */
export function formatDateAndAge({ monthDayKey, age }: UpcomingBirthday): string {
  const date = formatCalendarDate(`--${monthDayKey}`);
  return age === null ? date : i18n.t('birthdays.dateAndAge', { date, age });
}

export function formatRemainingDays(remainingDayCount: number): string {
  if (remainingDayCount === 0) return i18n.t('common.today');
  if (remainingDayCount === 1) return i18n.t('birthdays.tomorrow');
  return i18n.t('birthdays.inDays', { dayCount: remainingDayCount });
}

export function formatDaysBefore(daysBefore: number): string {
  if (daysBefore === 0) return i18n.t('birthdays.settings.sameDay');
  return i18n.t('birthdays.settings.dayCountBefore', { count: daysBefore });
}
