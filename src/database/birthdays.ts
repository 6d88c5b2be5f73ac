import type { BirthdayContact } from '../domain/reminders/birthdayPeople';
import type { SqlReader } from './database';
import { JSON_LIST, type SqlRow } from './rows';

const FROM_BIRTHDAYS =
  'FROM contacts INDEXED BY contacts_by_month_day WHERE birthday IS NOT NULL AND deleted_at IS NULL';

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
  const rows = await reader.queryRows<SqlRow<BirthdayContact>>(
    `SELECT id, book_id AS bookId, display_name AS displayName, is_company AS isCompany, photo_hash AS photoHash,
       substr(birthday, -5) AS monthDayKey, nullif(CAST(substr(birthday, 1, 4) AS INTEGER), 0) AS birthYear,
       is_reminder_enabled AS isReminderEnabled
     ${FROM_BIRTHDAYS} AND substr(birthday, -5) IN ${JSON_LIST} ${isReminderRequired ? 'AND is_reminder_enabled = 1' : ''}
     ORDER BY section_index, sort_key, book_id NOT IN (SELECT id FROM books WHERE is_local = 1), id`,
    [JSON.stringify(monthDayKeys)],
  );
  return rows.map((row) => ({
    ...row,
    isCompany: row.isCompany === 1,
    isReminderEnabled: row.isReminderEnabled === 1,
  }));
}

export async function hasBirthdayWithoutReminder(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows(`SELECT 1 ${FROM_BIRTHDAYS} AND is_reminder_enabled = 0 LIMIT 1`);
  return rows.length > 0;
}

export async function listContactIdsWithoutReminder(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(`SELECT id ${FROM_BIRTHDAYS} AND is_reminder_enabled = 0`);
  return rows.map((row) => row.id);
}

/** Returns the distinct `MM-DD` values of the birthdays whose reminder is on. */
export async function listReminderMonthDayKeys(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ monthDayKey: string }>(
    `SELECT DISTINCT substr(birthday, -5) AS monthDayKey ${FROM_BIRTHDAYS} AND is_reminder_enabled = 1`,
  );
  return rows.map((row) => row.monthDayKey);
}
