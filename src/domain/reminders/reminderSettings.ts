export interface ReminderSettings {
  /** `HH:mm`, in local time. */
  time: string;
  daysBefore: number;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = { time: '09:00', daysBefore: 0 };
export const DAYS_BEFORE_OPTIONS = [0, 1, 2, 3, 4, 5, 6, 7];

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isValidTime(time: string): boolean {
  return TIME_PATTERN.test(time);
}

/** `time` is `HH:mm`. */
export function parseTime(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
