import { isValidBirthday, OMITTED_YEAR, serializeBirthday } from '../domain/birthday';
import { normalizeWidth } from '../domain/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The stored form of a date under each order, or null where that order gives no date. */
type DateReadings = Record<DateOrder, string | null>;

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

/** Every month has a day 28, so a match exists in the calendar. */
const COMMON_ISO_DATE_PATTERN = /^(?:19|20)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;
const TIME_PATTERN = /(\d)(?:t\d\d|,? \d{1,2}:\d\d)[\d:.+\- zapm]*$/;
const FILLER_PATTERN = /^'|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* |\bof /g;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/;
const YEAR_MONTH_DAY_PATTERNS = [
  /^(\d{4})[-/. ] ?(\d{1,2})[-/. ] ?(\d{1,2})\.?$/,
  /^(\d{4})(\d\d)(\d\d)$/,
  /^()--(\d\d)-?(\d\d)$/,
  /^(?:(\d{4}|\d\d) ?[年년] ?)?(\d{1,2}) ?[月월] ?(\d{1,2}) ?[日号號일]?$/,
  /^(\d{4})[-/ ]([a-z]{3,})[-/ ](\d{1,2})$/,
];
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)?$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,})[-/. ]*(\d{1,2})(?:[-/., ]+(\d{4}|\d\d))?$/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[-/. ] ?(\d{1,2})(?:[-/. ] ?(\d{4}|\d\d)|\.)?$/;
/** A spreadsheet stores both 5.1 and 5.10 as this number. */
const ROUNDED_DECIMAL_PATTERN = /^\d{1,2}\.[1-3]$/;
/** Days since 30 December 1899. Fewer digits could be a year. */
const SERIAL_DATE_PATTERN = /^[1-5]\d{4}(?:\.\d+)?$/;
const MAX_DATE_TEXT_LENGTH = 60;

/** A two-digit year is the latest such year that is not in the future. */
function parseYear(text = ''): number | null {
  const year = Number(text);
  if (text.length !== 2) return year === 0 || year === OMITTED_YEAR ? null : year;
  return 2000 + year > new Date().getFullYear() ? 1900 + year : 2000 + year;
}

function parseMonth(text = ''): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function buildDate(year: string | undefined, month: string | undefined, day: string | undefined): string | null {
  const date = { year: parseYear(year), month: parseMonth(month), day: Number(day) };
  return isValidBirthday(date) ? serializeBirthday(date) : null;
}

function parseUnambiguousDate(text: string): string | null {
  for (const pattern of YEAR_MONTH_DAY_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return buildDate(match[1], match[2], match[3]);
  }
  const dayFirstMatch = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirstMatch) return buildDate(dayFirstMatch[3], dayFirstMatch[2], dayFirstMatch[1]);
  const monthFirstMatch = MONTH_NAME_DAY_PATTERN.exec(text);
  if (monthFirstMatch) return buildDate(monthFirstMatch[3], monthFirstMatch[1], monthFirstMatch[2]);
  if (!SERIAL_DATE_PATTERN.test(text)) return null;
  return new Date(Date.UTC(1899, 11, 30 + Math.floor(Number(text)))).toISOString().slice(0, 10);
}

function simplifyDateText(text: string): string {
  return normalizeWidth(text)
    .trim()
    .toLowerCase()
    .replace(TIME_PATTERN, '$1')
    .replace(FILLER_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');
}

export function parseDateText(text: string): DateReadings {
  if (COMMON_ISO_DATE_PATTERN.test(text)) return { dayFirst: text, monthFirst: text };
  if (text.length > MAX_DATE_TEXT_LENGTH || ROUNDED_DECIMAL_PATTERN.test(text)) {
    return { dayFirst: null, monthFirst: null };
  }
  const simpleText = simplifyDateText(text);
  const match = NUMERIC_DATE_PATTERN.exec(simpleText);
  if (match) {
    const [, first, second, year] = match;
    return { dayFirst: buildDate(year, second, first), monthFirst: buildDate(year, first, second) };
  }
  const date = parseUnambiguousDate(simpleText);
  return { dayFirst: date, monthFirst: date };
}

export function isAmbiguousDate(readings: DateReadings): readings is Record<DateOrder, string> {
  return readings.dayFirst !== null && readings.monthFirst !== null && readings.dayFirst !== readings.monthFirst;
}
