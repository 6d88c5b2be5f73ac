import type { BirthdayContact } from '../domain/reminders/birthdayPeople';
import type { SqlReader } from './database';
import { queryIds } from './queries';
import { JSON_LIST, toJsonBoolean } from './rows';

const FROM_BIRTHDAYS =
  'FROM contacts INDEXED BY contacts_by_month_day WHERE birthday IS NOT NULL AND deleted_at IS NULL';

const CONTACT_JSON = `json_object(
  'id', id, 'bookId', book_id, 'displayName', display_name, 'photoHash', photo_hash,
  'monthDayKey', substr(birthday, -5), 'birthYear', nullif(CAST(substr(birthday, 1, 4) AS INTEGER), 0),
  'isCompany', ${toJsonBoolean('is_company')},
  'isReminderEnabled', ${toJsonBoolean('is_reminder_enabled')})`;

const CONTACT_ORDER = 'ORDER BY section_index, sort_key, book_id NOT IN (SELECT id FROM books WHERE is_local = 1), id';

export interface BirthdayFilter {
  /** `MM-DD` values. */
  monthDayKeys: readonly string[];
  isReminderRequired: boolean;
}

/** Returns the matching live contacts of all books in list order. Among equal names, the local book's comes first. */
export async function listBirthdayContacts(
  reader: SqlReader,
  { monthDayKeys, isReminderRequired }: BirthdayFilter,
): Promise<BirthdayContact[]> {
  const reminderCondition = isReminderRequired ? 'AND is_reminder_enabled = 1' : '';
  // One JSON value crosses the native bridge several times faster than a row for each contact.
  const rows = await reader.queryRows<{ contactsJson: string }>(
    `SELECT json_group_array(${CONTACT_JSON} ${CONTACT_ORDER}) AS contactsJson
     ${FROM_BIRTHDAYS} AND substr(birthday, -5) IN ${JSON_LIST} ${reminderCondition}`,
    [JSON.stringify(monthDayKeys)],
  );
  return rows.flatMap((row) => JSON.parse(row.contactsJson) as BirthdayContact[]);
}

export async function hasBirthdayWithoutReminder(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows(`SELECT 1 ${FROM_BIRTHDAYS} AND is_reminder_enabled = 0 LIMIT 1`);
  return rows.length > 0;
}

export function listContactIdsWithoutReminder(reader: SqlReader): Promise<string[]> {
  return queryIds(reader, `SELECT id ${FROM_BIRTHDAYS} AND is_reminder_enabled = 0`);
}

/** Returns the distinct `MM-DD` values of the birthdays whose reminder is on. */
export async function listReminderMonthDayKeys(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ monthDayKey: string }>(
    `SELECT DISTINCT substr(birthday, -5) AS monthDayKey ${FROM_BIRTHDAYS} AND is_reminder_enabled = 1`,
  );
  return rows.map((row) => row.monthDayKey);
}
