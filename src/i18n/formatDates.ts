import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { LEAP_YEAR, parseBirthday } from '../domain/birthday';
import { i18n, INTL_OPTIONS } from '.';

const OPTIONS_BY_STYLE = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  // Calendar dates have no time zone, so they are built and formatted in UTC.
  calendarMonth: { month: 'long', timeZone: 'UTC' },
  calendarDay: { day: 'numeric', month: 'long', timeZone: 'UTC' },
  calendarDate: { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter takes milliseconds on Hermes. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export function formatTimestamp(timestamp: number, style: keyof typeof OPTIONS_BY_STYLE): string {
  const cacheKey = `${i18n.language} ${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(i18n.language, { ...INTL_OPTIONS, ...OPTIONS_BY_STYLE[style] });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(timestamp);
}

/** Returns "Today", "Yesterday" or a short date. */
export function formatRelativeDay(timestamp: number, currentTime: number): string {
  const dayCount = differenceInCalendarDays(currentTime, timestamp);
  if (dayCount === 0) return i18n.t('common.today');
  if (dayCount === 1) return i18n.t('common.yesterday');
  return formatTimestamp(timestamp, isSameYear(timestamp, currentTime) ? 'dayAndMonth' : 'date');
}

export function formatRelativeDayAndTime(timestamp: number, currentTime: number): string {
  return i18n.t('common.dayAndTime', {
    day: formatRelativeDay(timestamp, currentTime),
    time: formatTimestamp(timestamp, 'time'),
  });
}

/** Formats `YYYY-MM-DD` or `--MM-DD`. Other text is returned as it is. */
export function formatCalendarDate(text: string): string {
  const date = parseBirthday(text);
  if (!date) return text;
  const timestamp = Date.UTC(date.year ?? LEAP_YEAR, date.month - 1, date.day);
  return formatTimestamp(timestamp, date.year === null ? 'calendarDay' : 'calendarDate');
}

/** `month` is 1 to 12. */
export function formatMonth(month: number): string {
  return formatTimestamp(Date.UTC(LEAP_YEAR, month - 1, 1), 'calendarMonth');
}
