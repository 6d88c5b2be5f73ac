import type { ContactDate } from 'expo-contacts';
import { getContactsAsync } from 'expo-contacts/legacy';
import { isValidBirthday, OMITTED_YEAR, parseBirthday, serializeBirthday } from '../../../domain/birthday';
import { uniqueBy } from '../../../domain/collections';
import type { ContactData, LabeledValue } from '../../../domain/contact';
import { getLabeledValueKey } from '../../../domain/deviceSync/entryChanges';

const BIRTHDAY_LABEL = 'birthday';
/** Covers `1990-03-01`, `19900301`, `1990/3/1`, `--03-01` and `--0301`, each with an optional time. */
const RAW_DATE_PATTERN = /^(\d{4}|-)(?:[-/.](\d{1,2})[-/.](\d{1,2})|-?(\d{2})(\d{2}))(?:[T ].*)?$/;

/** The Android reader returns `rawDates`, which the package's types omit. */
interface LegacyContact {
  id: string;
  rawDates?: { type: string | null; value: string | null }[];
}

type DateFields = Pick<ContactData, 'birthday' | 'dates'>;

/** iOS reports a missing year as `NSDateComponentUndefined`, about 9.2e18. Returns '' for a date that does not exist. */
export function fromNativeDate(date: ContactDate | null | undefined): string {
  if (!date) return '';
  const { month, day } = date;
  const year = date.year ?? OMITTED_YEAR;
  const birthday = { year: year >= 1000 && year <= 9999 && year !== OMITTED_YEAR ? year : null, month, day };
  return isValidBirthday(birthday) ? serializeBirthday(birthday) : '';
}

/** Returns null when `text` is not a date. */
export function toNativeDate(text: string | null): ContactDate | null {
  const date = parseBirthday(text ?? '');
  if (!date) return null;
  const { year, month, day } = date;
  return year === null ? { month, day } : { year, month, day };
}

/** Text in an unknown format is kept as it is. */
function parseRawDate(text: string): string {
  const match = RAW_DATE_PATTERN.exec(text);
  if (!match) return text;
  const [month, day] = [Number(match[2] ?? match[4]), Number(match[3] ?? match[5])];
  return fromNativeDate(match[1] === '-' ? { month, day } : { year: Number(match[1]), month, day }) || text;
}

/**
 * Reads the event rows of `deviceContactIds`, or of all Android contacts. The class API rejects the whole read when one
 * row has a vendor's date format, so this uses the legacy reader, which returns the stored text.
 */
export async function readAndroidEvents(deviceContactIds?: string[]): Promise<Map<string, LabeledValue[]>> {
  const { data } = await getContactsAsync({ fields: ['birthday'], ...(deviceContactIds && { id: deviceContactIds }) });
  return new Map(
    data.map(({ id, rawDates = [] }: LegacyContact) => [
      id,
      rawDates.map(({ type, value }) => ({ label: type ?? '', value: parseRawDate(value ?? '') })),
    ]),
  );
}

/** Android has no birthday field: the birthday is the first event with that label. Each linked account repeats it. */
export function fromAndroidEvents(events: readonly LabeledValue[]): DateFields {
  const distinctEvents = uniqueBy(events, getLabeledValueKey);
  const birthdayEvent = distinctEvents.find(({ label, value }) => label === BIRTHDAY_LABEL && parseBirthday(value));
  return { birthday: birthdayEvent?.value ?? null, dates: distinctEvents.filter((event) => event !== birthdayEvent) };
}

export function toAndroidEvents({ birthday, dates }: DateFields): LabeledValue[] {
  return birthday ? [{ label: BIRTHDAY_LABEL, value: birthday }, ...dates] : dates;
}

/** Android refuses every date of a contact that holds a vendor's format, and of a device with non-Latin digits. */
export function isDateFormatError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('Invalid date format');
}
