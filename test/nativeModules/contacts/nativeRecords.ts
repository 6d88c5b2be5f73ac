import { createHash } from 'node:crypto';
import {
  crashApp,
  createNativeId,
  isAndroid,
  LIST_KEYS,
  phone,
  type Card,
  type ListKey,
  type NativeRecord,
  type NativeRow,
} from './simulatedPhone';

/** `NSDateComponentUndefined`. */
const UNDEFINED_YEAR = 2 ** 63;
const ANDROID_DATE_PATTERN = /^(?:-|(\d{4}))-(\d{2})-(\d{2})$/;
const IOS_ONLY_KEYS = ['nickname', 'imAddresses', 'birthday'];
const ANDROID_ONLY_KEYS = ['isFavourite', 'extraNames', 'note'];
/** Both platforms re-encode a photo that an app writes. This byte marks one. */
export const REENCODED_PHOTO_PREFIX = 0xff;

interface NativeDate {
  year?: number | null;
  month: number;
  day: number;
}

function isListKey(key: string): key is ListKey {
  return LIST_KEYS.includes(key as ListKey);
}

function isSupportedKey(key: string) {
  return !(isAndroid() ? IOS_ONLY_KEYS : ANDROID_ONLY_KEYS).includes(key);
}

function parseAndroidDate(text: string): NativeDate {
  const match = ANDROID_DATE_PATTERN.exec(text);
  if (!match) throw new Error(`Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD', but was '${text}'`);
  return { year: match[1] ? Number(match[1]) : null, month: Number(match[2]), day: Number(match[3]) };
}

function formatAndroidDate({ year, month, day }: NativeDate) {
  let text = [year ?? '-', ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  if (!phone.hasLatinDigits) text = text.replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
  parseAndroidDate(text);
  return text;
}

/** Converts a row from JavaScript to its stored form. */
export function encodeRow(key: ListKey, { date, ...row }: NativeRow): NativeRow {
  const storedRow = { ...row, id: row.id ?? createNativeId(), label: row.label?.trim() || 'other' };
  if (key !== 'dates') return storedRow;
  if (isAndroid()) return { ...storedRow, text: formatAndroidDate(date as NativeDate) };
  if ((date as NativeDate).year === UNDEFINED_YEAR) crashApp('year does not fit in an Int');
  return { ...storedRow, date };
}

export function decodeRows(card: Card, key: ListKey): NativeRow[] {
  return (card[key] ?? []).map(({ text, ...row }) => {
    if (key !== 'dates') return row;
    return {
      ...row,
      date: isAndroid() ? parseAndroidDate(text as string) : { year: UNDEFINED_YEAR, ...(row.date as NativeDate) },
    };
  });
}

function publishPhoto(id: string, { photo }: Card, key: string) {
  if (!photo) return null;
  const uri = isAndroid()
    ? `content://com.android.contacts/display_photo/${createHash('md5').update(photo).digest('hex')}`
    : `file:///cache/Contacts/${id}-${key}.png`;
  phone.bytesByUri.set(uri, photo);
  return uri;
}

export function assertReadableFields(fields: readonly string[]) {
  if (isAndroid() && fields.some((field) => field === 'birthday' || field === 'nonGregorianBirthday')) {
    throw new Error("'birthday' is not present in ContactField enum");
  }
}

export function readDetails(id: string, card: Card, fields: readonly string[]) {
  const details: NativeRecord = { id };
  for (const key of fields.filter(isSupportedKey)) {
    if (isListKey(key)) details[key] = decodeRows(card, key);
    else if (key === 'image' || key === 'thumbnail') details[key] = publishPhoto(id, card, key);
    else details[key] = card[key] ?? null;
  }
  return details;
}

function encodePhoto(uri: string) {
  const bytes = phone.bytesByUri.get(uri);
  if (!bytes) throw new Error(`Failed to open the image ${uri}`);
  return Uint8Array.from([REENCODED_PHOTO_PREFIX, ...bytes]);
}

/** Returns the stored values that `record` sets in `card`, by the rules of `patch`. `birthday` is never among them. */
export function encodeRecord(record: NativeRecord, card: Card = {}): Card {
  const changes: Card = {};
  for (const [key, value] of Object.entries(record)) {
    if (value === undefined || key === 'birthday' || !isSupportedKey(key)) continue;
    if (key === 'image') changes.photo = value === null ? null : encodePhoto(value as string);
    else if (!isListKey(key)) changes[key] = value;
    else if (value !== null || !isAndroid()) {
      changes[key] = ((value ?? []) as NativeRow[])
        .filter((row) => !row.id || card[key]?.some((storedRow) => storedRow.id === row.id))
        .map((row) => encodeRow(key, row));
    }
  }
  return changes;
}
