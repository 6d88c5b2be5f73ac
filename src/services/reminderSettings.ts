import {
  DAYS_BEFORE_OPTIONS,
  DEFAULT_REMINDER_SETTINGS,
  isValidTime,
  type ReminderSettings,
} from '../domain/reminders/reminderSettings';
import type { ServiceContext } from './context';

const TIME_FLAG = 'reminderTime';
const DAYS_BEFORE_FLAG = 'reminderDaysBefore';

/** A missing or invalid flag yields its default. */
export async function readReminderSettings({ flags }: ServiceContext): Promise<ReminderSettings> {
  const [time, daysBefore] = await Promise.all([flags.getFlag(TIME_FLAG), flags.getFlag(DAYS_BEFORE_FLAG)]);
  return {
    time: time !== null && isValidTime(time) ? time : DEFAULT_REMINDER_SETTINGS.time,
    daysBefore:
      DAYS_BEFORE_OPTIONS.find((option) => String(option) === daysBefore) ?? DEFAULT_REMINDER_SETTINGS.daysBefore,
  };
}

export async function updateReminderSettings(
  { flags }: ServiceContext,
  { time, daysBefore }: Partial<ReminderSettings>,
): Promise<void> {
  if (time !== undefined) await flags.setFlag(TIME_FLAG, time);
  if (daysBefore !== undefined) await flags.setFlag(DAYS_BEFORE_FLAG, String(daysBefore));
}
