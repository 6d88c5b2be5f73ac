import type {
  Contact,
  NewAddress,
  NewDate,
  NewEmail,
  NewExtraName,
  NewImAddress,
  NewPhone,
  NewRelation,
  NewUrlAddress,
} from 'expo-contacts';
import { parseAppleLabel } from '../../../domain/appleLabels';
import type { LabeledValue, PostalAddress } from '../../../domain/contact';
import { getLabeledValueKey, listEntryChanges, type Entry } from '../../../domain/deviceSync/entryChanges';
import { normalizePhone } from '../../../domain/phone';
import { sanitizeText } from '../../../domain/text';
import { fromNativeDate, toNativeDate } from './nativeDates';

const SERVICE_NAMES = ['WeChat', 'QQ', 'WhatsApp', 'Telegram', 'Signal', 'Skype'];

type StoredRow<TRow> = TRow & { id: string };

/** One repeatable field of expo-contacts. `toEntry` returns the normalized entry. */
interface NativeList<TRow, TEntry extends Entry = LabeledValue> {
  toEntry: (row: TRow) => TEntry;
  toRow: (entry: TEntry) => TRow;
  getRows: (contact: Contact) => Promise<StoredRow<TRow>[]>;
  addRow: (contact: Contact, row: TRow) => Promise<unknown>;
  updateRow: (contact: Contact, row: StoredRow<TRow>) => Promise<unknown>;
  deleteRow: (contact: Contact, row: StoredRow<TRow>) => Promise<unknown>;
}

/** Both platforms return null where the types promise a string or undefined. */
function readText(text: string | null | undefined): string {
  return sanitizeText(text ?? '');
}

function readLabel(nativeLabel: string | undefined): string {
  return parseAppleLabel(readText(nativeLabel));
}

export const PHONE_LIST: NativeList<NewPhone> = {
  toEntry: ({ label, number }) => ({ label: readLabel(label), value: normalizePhone(readText(number)) }),
  toRow: ({ label, value }) => ({ label, number: value }),
  getRows: (contact) => contact.getPhones(),
  addRow: (contact, row) => contact.addPhone(row),
  updateRow: (contact, row) => contact.updatePhone(row),
  deleteRow: (contact, row) => contact.deletePhone(row),
};

export const EMAIL_LIST: NativeList<NewEmail> = {
  toEntry: ({ label, address }) => ({ label: readLabel(label), value: readText(address) }),
  toRow: ({ label, value }) => ({ label, address: value }),
  getRows: (contact) => contact.getEmails(),
  addRow: (contact, row) => contact.addEmail(row),
  updateRow: (contact, row) => contact.updateEmail(row),
  deleteRow: (contact, row) => contact.deleteEmail(row),
};

export const URL_LIST: NativeList<NewUrlAddress> = {
  toEntry: ({ label, url }) => ({ label: readLabel(label), value: readText(url) }),
  toRow: ({ label, value }) => ({ label, url: value }),
  getRows: (contact) => contact.getUrlAddresses(),
  addRow: (contact, row) => contact.addUrlAddress(row),
  updateRow: (contact, row) => contact.updateUrlAddress(row),
  deleteRow: (contact, row) => contact.deleteUrlAddress(row),
};

export const RELATION_LIST: NativeList<NewRelation> = {
  toEntry: ({ label, name }) => ({ label: readLabel(label), value: readText(name) }),
  toRow: ({ label, value }) => ({ label, name: value }),
  getRows: (contact) => contact.getRelations(),
  addRow: (contact, row) => contact.addRelation(row),
  updateRow: (contact, row) => contact.updateRelation(row),
  deleteRow: (contact, row) => contact.deleteRelation(row),
};

/** The types also offer `state`, which neither platform reads. */
export const ADDRESS_LIST: NativeList<NewAddress, PostalAddress> = {
  toEntry: ({ label, street, city, region, postcode, country }) => ({
    label: readLabel(label),
    street: readText(street),
    city: readText(city),
    region: readText(region),
    postalCode: readText(postcode),
    country: readText(country),
  }),
  toRow: ({ postalCode, ...parts }) => ({ ...parts, postcode: postalCode }),
  getRows: (contact) => contact.getAddresses(),
  addRow: (contact, row) => contact.addAddress(row),
  updateRow: (contact, row) => contact.updateAddress(row),
  deleteRow: (contact, row) => contact.deleteAddress(row),
};

export const DATE_LIST: NativeList<NewDate> = {
  toEntry: ({ label, date }) => ({ label: readLabel(label), value: fromNativeDate(date) }),
  toRow: ({ label, value }) => ({ label, date: toNativeDate(value) ?? undefined }),
  getRows: (contact) => contact.getDates(),
  addRow: (contact, row) => contact.addDate(row),
  updateRow: (contact, row) => contact.updateDate(row),
  deleteRow: (contact, row) => contact.deleteDate(row),
};

/** iOS only. The app's label names the service. */
export const MESSENGER_LIST: NativeList<NewImAddress> = {
  toEntry: ({ service, username }) => ({ label: readLabel(service), value: readText(username) }),
  toRow: ({ label, value }) => ({
    service: SERVICE_NAMES.find((name) => name.toLowerCase() === label) ?? label,
    username: value,
  }),
  getRows: (contact) => contact.getImAddresses(),
  addRow: (contact, row) => contact.addImAddress(row),
  updateRow: (contact, row) => contact.updateImAddress(row),
  deleteRow: (contact, row) => contact.deleteImAddress(row),
};

/** Android only. The app's nickname is the first of these rows, whatever its label. */
export const NICKNAME_LIST: NativeList<NewExtraName> = {
  toEntry: ({ name }) => ({ label: '', value: readText(name) }),
  toRow: ({ value }) => ({ label: 'default', name: value }),
  getRows: (contact) => contact.getExtraNames(),
  addRow: (contact, row) => contact.addExtraName(row),
  updateRow: (contact, row) => contact.updateExtraName(row),
  deleteRow: (contact, row) => contact.deleteExtraName(row),
};

/**
 * Writes only the rows that differ between `currentEntries` and `targetEntries`, deletions last. `Contact.patch` would
 * rewrite the whole list, which loses the formatting of the other rows and the rows that the app cannot parse.
 */
export async function patchList<TRow, TEntry extends Entry>(
  contact: Contact,
  list: NativeList<TRow, TEntry>,
  currentEntries: readonly TEntry[],
  targetEntries: readonly TEntry[],
): Promise<void> {
  const changes = listEntryChanges(currentEntries, targetEntries);
  const rows = changes.some((change) => change.before) ? await list.getRows(contact) : [];
  for (const { before, after } of changes) {
    // Android repeats a row for each linked account that holds it.
    const matchingRows = rows.filter(
      (row) => before && getLabeledValueKey(list.toEntry(row)) === getLabeledValueKey(before),
    );
    if (after && matchingRows.length === 0) await list.addRow(contact, list.toRow(after));
    for (const row of matchingRows) {
      // A row is rebuilt from its entry, because iOS crashes on the year that it reported for a date without one.
      const rebuiltRow = { ...list.toRow(after ?? list.toEntry(row)), id: row.id };
      await (after ? list.updateRow(contact, rebuiltRow) : list.deleteRow(contact, rebuiltRow));
    }
  }
}
