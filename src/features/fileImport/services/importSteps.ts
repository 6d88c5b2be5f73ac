import type { JobOptions } from '../../../domain/jobs';
import type { DateOrder } from '../../../formats/dateText';
import type { ImportResult } from '../../../formats/importResult';
import type { FileFormat, ParsedFile } from '../../../formats/parseContactFile';
import { findAmbiguousDate, type AmbiguousDate } from '../../../formats/spreadsheet/columnTraits';
import { readTables } from '../../../formats/spreadsheet/readTables';
import type { Table } from '../../../formats/spreadsheet/table';

export interface SourceFile {
  name: string;
  format: FileFormat;
  bytes: Uint8Array;
}

export type ImportStep =
  | { name: 'encoding'; encoding?: string }
  | { name: 'columns'; tables: Table[] }
  | { name: 'dateOrder'; tables: Table[]; ambiguousDate: AmbiguousDate }
  | { name: 'review'; result: ImportResult }
  | { name: 'empty' };

/** A backup of an empty book is still a book, with its name and its groups. */
export function isImportable({ content }: ImportResult, format: FileFormat): boolean {
  return content.contacts.length > 0 || format === 'abook';
}

export function getStepForFile(parsedFile: ParsedFile): ImportStep {
  switch (parsedFile.kind) {
    case 'unknownEncoding':
      return { name: 'encoding' };
    case 'tables':
      return parsedFile.tables.length > 0 ? { name: 'columns', tables: parsedFile.tables } : { name: 'empty' };
    case 'contacts':
      return isImportable(parsedFile.result, parsedFile.format)
        ? { name: 'review', result: parsedFile.result }
        : { name: 'empty' };
  }
}

/** Reads the contacts of `tables`, unless they need a `dateOrder` and the user has not chosen one yet. */
export async function readStepAfterColumns(
  tables: Table[],
  dateOrder: DateOrder | undefined,
  options: JobOptions,
): Promise<ImportStep> {
  const ambiguousDate = dateOrder ? undefined : await findAmbiguousDate(tables);
  if (ambiguousDate) return { name: 'dateOrder', tables, ambiguousDate };
  const result = await readTables(tables, dateOrder, options);
  return result.content.contacts.length > 0 ? { name: 'review', result } : { name: 'empty' };
}
