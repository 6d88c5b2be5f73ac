import { listReminderMonthDayKeys } from '../../../database/birthdays';
import { computeReminderSchedule, type Reminder } from '../../../domain/reminders/computeReminderSchedule';
import { i18n } from '../../../i18n';
import { formatDisplayName } from '../../../i18n/formatValues';
import type { NotificationRequest } from '../../../platform/notifications';
import type { OperatingSystem } from '../../../platform/system';
import { readBirthdayGroups } from '../../../services/birthdays';
import type { ServiceContext } from '../../../services/context';
import { readReminderSettings } from '../../../services/reminderSettings';

/** Below the limits of 64 and 500, with room for the overflow notification. A whole year needs fewer than 380. */
const MAX_REMINDER_COUNT: Record<OperatingSystem, number> = { ios: 60, android: 400 };

function formatTitle(personCount: number, daysBefore: number): string {
  if (daysBefore === 0) return i18n.t('birthdays.notification.today', { count: personCount });
  if (daysBefore === 1) return i18n.t('birthdays.notification.tomorrow', { count: personCount });
  return i18n.t('birthdays.notification.later', { count: personCount, dayCount: daysBefore });
}

/** The text has no age, because a yearly request repeats it unchanged. */
function toReminderRequest({ id, trigger, displayNames }: Reminder, daysBefore: number): NotificationRequest {
  const names = displayNames.map(formatDisplayName);
  const body = names.join(i18n.t('birthdays.notification.nameSeparator'));
  return { id, trigger, title: formatTitle(names.length, daysBefore), body };
}

/** Replaces the first reminder that does not fit. Opening the app schedules the following ones. */
function toOverflowRequest({ id, trigger }: Reminder): NotificationRequest {
  return {
    id,
    trigger,
    title: i18n.t('birthdays.notification.overflowTitle'),
    body: i18n.t('birthdays.notification.overflowBody'),
  };
}

/** Returns the notifications that should be pending now, nearest first. */
export async function planNotifications(context: ServiceContext): Promise<NotificationRequest[]> {
  const { database, system } = context;
  const settings = await readReminderSettings(context);
  const monthDayKeys = await listReminderMonthDayKeys(database);
  const groups = await readBirthdayGroups(context, { monthDayKeys, isReminderRequired: true });
  const { reminders, firstOmittedReminder } = computeReminderSchedule(
    groups,
    settings,
    system.getCurrentTime(),
    MAX_REMINDER_COUNT[system.operatingSystem],
  );
  const requests = reminders.map((reminder) => toReminderRequest(reminder, settings.daysBefore));
  return firstOmittedReminder ? [...requests, toOverflowRequest(firstOmittedReminder)] : requests;
}
