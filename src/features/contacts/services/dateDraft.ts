import { isValidBirthday, serializeBirthday } from '../../../domain/birthday';

/** A draft is a stored date whose parts may be incomplete, such as `19-03-`. The empty draft has no parts. */
const DRAFT_PATTERN = /^(?:(?:(\d+)|-)-(\d*)-(\d*))?$/;

export interface DateParts {
  year: string;
  month: string;
  day: string;
}

/** Returns null for imported text that is not a date. */
export function splitDateDraft(draft: string): DateParts | null {
  const match = DRAFT_PATTERN.exec(draft);
  return match && { year: match[1] ?? '', month: match[2] ?? '', day: match[3] ?? '' };
}

export function joinDateDraft({ year, month, day }: DateParts): string {
  return year || month || day ? `${year || '-'}-${month}-${day}` : '';
}

/** Returns the stored form of `draft`, or null unless it is a date that exists. */
export function completeDateDraft(draft: string): string | null {
  const parts = splitDateDraft(draft);
  if (!parts) return null;
  const date = { year: parts.year ? Number(parts.year) : null, month: Number(parts.month), day: Number(parts.day) };
  return isValidBirthday(date) ? serializeBirthday(date) : null;
}
