import type { AddressPartName, ListFieldName, TextFieldName } from '../../domain/contact';

/** The header is searched for in this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface SheetRow {
  /** One-based, as a spreadsheet app shows it. */
  rowNumber: number;
  cells: string[];
}

/** The rows of a sheet that are not empty. `name` is empty for CSV. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export type ColumnField =
  | TextFieldName
  | ListFieldName
  | AddressPartName
  | 'fullName'
  /** A whole address, used only when the columns for its parts are empty. */
  | 'formattedAddress'
  | 'birthday'
  | 'birthYear'
  | 'birthMonth'
  | 'birthDayOfMonth'
  | 'groups'
  | 'isFavorite'
  /** The label of the entry with the same `entryKey`. */
  | 'entryLabel'
  | 'ignored';

export interface ColumnMapping {
  field: ColumnField;
  /** The label of the column's entries, unless an `entryLabel` column gives one. */
  label: string;
  /** Shared by the columns that form one entry, such as "Phone 1 - Label" and "Phone 1 - Value". */
  entryKey?: string;
}

export interface Column extends ColumnMapping {
  index: number;
  /** Empty when the file has none. */
  header: string;
  /** The first cells that are not empty. */
  samples: string[];
}

/** A sheet with its header found and its columns mapped. */
export interface Table {
  sheetName: string;
  isIncluded: boolean;
  headerRow: SheetRow | undefined;
  rowsAboveHeader: SheetRow[];
  /** Only the columns that have data. */
  columns: Column[];
  rows: SheetRow[];
}

export const NAME_FIELDS: readonly ColumnField[] = ['fullName', 'firstName', 'lastName'];

const DIVIDER_PATTERN = /^(?:```\w*|[-=]{3,})?$/;
const IDENTIFYING_FIELDS: readonly ColumnField[] = [
  'fullName',
  'firstName',
  'middleName',
  'lastName',
  'nickname',
  'company',
  'phones',
  'emails',
  'street',
];

/** Appends `cells`, trimmed, unless they are all empty or only draw a line. */
export function appendRow(rows: SheetRow[], rowNumber: number, cells: readonly string[]): void {
  const trimmedCells = cells.map((cell) => cell.trim());
  if (!trimmedCells.every((cell) => DIVIDER_PATTERN.test(cell))) rows.push({ rowNumber, cells: trimmedCells });
}

/** Returns whether any of `columns` gives a value under which a contact can be listed. */
export function hasIdentifyingColumn(columns: readonly ColumnMapping[]): boolean {
  return columns.some((column) => IDENTIFYING_FIELDS.includes(column.field));
}
