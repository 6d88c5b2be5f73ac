import { groupBy } from '../../domain/collections';
import { createContactData, type ContactData } from '../../domain/contact';
import { findStandardLabel } from '../../domain/labels';
import { joinNonEmpty } from '../../domain/text';
import { addDate, addText } from '../contactValues';
import { hasUndecodedCharacter } from '../decodeText';
import { addFullName } from '../fullName';
import type { ReportWarning } from '../importResult';
import { isRoundedNumber, splitList, unwrapCell } from './cellValues';
import { GOOGLE_LIST_SEPARATOR } from './csvConventions';
import { addEmails, addGroups, addPhones, type Cell } from './multiValueCells';
import type { ColumnField } from './table';

const NEGATIVE_ANSWER_PATTERN = /^(?:0|n|no|false|否|-)$/i;
const PLACEHOLDER_PATTERN = /^(?:[-–—/?]+|n\/?a|none|null|unknown|无|無|暂无)$/i;
const FIELDS_WITH_PLACEHOLDER: readonly ColumnField[] = ['phones', 'emails', 'birthday', 'dates', 'isFavorite'];
const LABEL_BY_GOOGLE_LABEL = new Map([
  ['Home Fax', 'faxHome'],
  ['Work Fax', 'faxWork'],
  ['Home Page', 'homepage'],
]);

/** The cells of a row that have a meaning only together with others. */
type DeferredCells = Record<'address' | 'birthday' | 'fullName', Cell[]>;

/** Google marks the primary entry as `* Work`. */
function parseLabel(text: string): string {
  const label = unwrapCell(text).replace(/^\*(?: |$)/, '');
  return findStandardLabel(label) ?? LABEL_BY_GOOGLE_LABEL.get(label) ?? label;
}

/** People type "N/A" or a dash where there is no phone, e-mail or date. In a name or a note, such text is a value. */
function hasValue(field: ColumnField, text = ''): boolean {
  if (text === '' || field === 'ignored') return false;
  return !(FIELDS_WITH_PLACEHOLDER.includes(field) && PLACEHOLDER_PATTERN.test(text));
}

function listCells(texts: readonly string[], columns: readonly Cell['column'][]): Cell[] {
  const filledColumns = columns.filter((column) => hasValue(column.field, texts[column.index]));
  const labelByEntryKey = new Map<string | undefined, string>();
  for (const { field, entryKey, index } of filledColumns) {
    if (field === 'entryLabel') labelByEntryKey.set(entryKey, parseLabel(texts[index] ?? ''));
  }
  return filledColumns.map((column) => {
    const text = texts[column.index] ?? '';
    const value = unwrapCell(text);
    const label = labelByEntryKey.get(column.entryKey) ?? column.label;
    return { column, label, value, isMarkedAsText: value !== text };
  });
}

/** Google puts several addresses with the same label into one set of columns. */
function addAddresses(contact: ContactData, cells: readonly Cell[]): void {
  const parts = cells.map(({ column, value }) => ({ field: column.field, values: value.split(GOOGLE_LIST_SEPARATOR) }));
  const addressCount = parts.reduce((count, { values }) => Math.max(count, values.length), 0);
  for (let index = 0; index < addressCount; index += 1) {
    const getPart = (field: ColumnField): string =>
      joinNonEmpty(
        parts.filter((part) => part.field === field).map(({ values }) => values[index]),
        '\n',
      );
    const address = {
      label: cells[0]?.label ?? '',
      street: getPart('street'),
      city: getPart('city'),
      region: getPart('region'),
      postalCode: getPart('postalCode'),
      country: getPart('country'),
    };
    if (!address.street && !address.city) address.street = getPart('formattedAddress');
    contact.addresses.push(address);
  }
}

function addBirthdayParts(contact: ContactData, cells: readonly Cell[], reportWarning: ReportWarning): void {
  const findPart = (field: ColumnField): string | undefined => cells.find((cell) => cell.column.field === field)?.value;
  const month = findPart('birthMonth');
  const day = findPart('birthDayOfMonth');
  if (month && day) {
    const value = `${findPart('birthYear') ?? '0000'}-${month}-${day}`;
    addDate(contact, 'birthday', { label: 'Birthday', value }, reportWarning);
  } else {
    for (const { column, value } of cells) contact.customFields.push({ label: column.header, value });
  }
}

function addCell(contact: ContactData, cell: Cell, deferredCells: DeferredCells, reportWarning: ReportWarning): void {
  const { label, value } = cell;
  const { field, header, dateOrder } = cell.column;
  switch (field) {
    case 'ignored':
    case 'entryLabel':
      break;
    case 'fullName':
      deferredCells.fullName.push(cell);
      break;
    case 'birthYear':
    case 'birthMonth':
    case 'birthDayOfMonth':
      deferredCells.birthday.push(cell);
      break;
    case 'formattedAddress':
    case 'street':
    case 'city':
    case 'region':
    case 'postalCode':
    case 'country':
      deferredCells.address.push(cell);
      break;
    case 'phones':
      addPhones(contact, cell, reportWarning);
      break;
    case 'emails':
      addEmails(contact, cell, reportWarning);
      break;
    case 'groups':
      addGroups(contact, cell, reportWarning);
      break;
    case 'isFavorite':
      contact.isFavorite = !NEGATIVE_ANSWER_PATTERN.test(value);
      break;
    case 'birthday':
      addDate(contact, field, { label: header, value }, reportWarning, dateOrder);
      break;
    case 'dates':
      for (const part of splitList(value)) addDate(contact, field, { label, value: part }, reportWarning, dateOrder);
      break;
    case 'urls':
    case 'relations':
    case 'messengers':
      for (const part of splitList(value)) contact[field].push({ label, value: part });
      break;
    case 'customFields':
      contact.customFields.push({ label, value });
      break;
    default:
      addText(contact, field, { label: header, value });
  }
}

function checkCell({ column, value, isMarkedAsText }: Cell, reportWarning: ReportWarning): void {
  if (hasUndecodedCharacter(value)) reportWarning('damagedText', value);
  else if (value.lastIndexOf('"') === 0) reportWarning('unclosedQuote', value);
  else if (column.field !== 'phones' && !isMarkedAsText && isRoundedNumber(value))
    reportWarning('damagedNumber', value);
}

export function readRow(
  texts: readonly string[],
  columns: readonly Cell['column'][],
  reportWarning: ReportWarning,
): ContactData {
  const contact = createContactData();
  const deferredCells: DeferredCells = { address: [], birthday: [], fullName: [] };
  for (const cell of listCells(texts, columns)) {
    checkCell(cell, reportWarning);
    addCell(contact, cell, deferredCells, reportWarning);
  }
  const cellsByAddress = groupBy(deferredCells.address, ({ column }) => column.entryKey ?? column.label);
  for (const cells of cellsByAddress.values()) addAddresses(contact, cells);
  addBirthdayParts(contact, deferredCells.birthday, reportWarning);
  for (const { value } of deferredCells.fullName) addFullName(contact, value);
  return contact;
}
