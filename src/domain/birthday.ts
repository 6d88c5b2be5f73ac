/** A calendar date without a time zone. `month` is 1 to 12. */
export interface Birthday {
  year: number | null;
  month: number;
  day: number;
}

export const LEAP_YEAR = 2000;
/** Apple stores this leap year in a date without one. It also reaches vCard files and synced Android accounts. */
export const OMITTED_YEAR = 1604;

const BIRTHDAY_PATTERN = /^(?:(\d{4})|-)-(\d{2})-(\d{2})$/;

/** Returns whether the date exists. Without a year, 29 February does. */
export function isValidBirthday({ year, month, day }: Birthday): boolean {
  if (year !== null && !(Number.isInteger(year) && year >= 1000 && year <= 9999)) return false;
  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

/** Parses the stored form, `YYYY-MM-DD` or `--MM-DD`. Returns null for other text and for a date that does not exist. */
export function parseBirthday(text: string): Birthday | null {
  const match = BIRTHDAY_PATTERN.exec(text);
  if (!match) return null;
  const birthday = { year: match[1] ? Number(match[1]) : null, month: Number(match[2]), day: Number(match[3]) };
  return isValidBirthday(birthday) ? birthday : null;
}

export function serializeBirthday({ year, month, day }: Birthday): string {
  return `${year ?? '-'}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
