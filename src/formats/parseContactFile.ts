import { AppError } from '../domain/errors';
import type { JobOptions } from '../domain/jobs';
import { assertFileByteCount } from '../domain/limits';
import { readExternalAbook } from './abook/readAbook';
import { decodeText, UnknownEncodingError } from './decodeText';
import type { ImportResult } from './importResult';
import { buildTable } from './spreadsheet/buildTable';
import { readCsv } from './spreadsheet/readCsv';
import { readXlsx } from './spreadsheet/readXlsx';
import type { Sheet, Table } from './spreadsheet/table';
import { readVcard } from './vcard/readVcard';

export type FileFormat = 'abook' | 'vcard' | 'csv' | 'xlsx';

export type ParsedFile =
  | { kind: 'contacts'; format: FileFormat; result: ImportResult }
  /** The user checks the column mapping, and `readTables` then gives the contacts. */
  | { kind: 'tables'; format: FileFormat; tables: Table[] }
  /** Parse the file again with the encoding that the user chooses. */
  | { kind: 'unknownEncoding'; format: FileFormat };

const INSPECTED_BYTE_COUNT = 4096;
const ZIP_SIGNATURE = 'PK\x03\x04';
const VCARD_START_PATTERN = /^[ \t]*BEGIN: ?VCARD\s*$/im;
const STRUCTURED_TEXT_PATTERN = /^\s*(?:\{|\[\s*[[{"\d\]]|<|%PDF)/;
const JSON_OBJECT_LINE_PATTERN = /^[ \t[]*\{\s*"[^"\n]*" ?:/m;
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0e-\x19]/;

/** Decodes the start of the file without failing. Its ASCII characters are right under any legacy encoding. */
function readLeadingText(bytes: Uint8Array, encoding = 'utf-8'): string {
  return decodeText(bytes.subarray(0, INSPECTED_BYTE_COUNT), encoding);
}

function detectFormat(leadingText: string): FileFormat {
  if (leadingText.startsWith(ZIP_SIGNATURE)) return 'xlsx';
  if (STRUCTURED_TEXT_PATTERN.test(leadingText)) return 'abook';
  const cardIndex = leadingText.search(VCARD_START_PATTERN);
  // After a quote, the card is the text of a cell.
  if (cardIndex !== -1 && !leadingText.slice(0, cardIndex).includes('"')) return 'vcard';
  // JSON below a comment or a code fence is a damaged backup, although its keys would pass for column headers.
  return JSON_OBJECT_LINE_PATTERN.test(leadingText) ? 'abook' : 'csv';
}

/** Returns false for a picture or another file that no choice of encoding would make readable. */
function mayBeLegacyText(leadingText: string, format: FileFormat): boolean {
  if (format === 'abook') return /"(?:abook|contacts)"/.test(leadingText);
  return format === 'vcard' || (/[\r\n]/.test(leadingText) && !CONTROL_CHARACTER_PATTERN.test(leadingText));
}

async function buildTables(sheets: readonly Sheet[], options?: JobOptions): Promise<Table[]> {
  const tables: Table[] = [];
  for (const sheet of sheets) tables.push(await buildTable(sheet, options));
  const filledTables = tables.filter((table) => table.rows.length > 0);
  return filledTables.map((table) => ({ ...table, isIncluded: table.isIncluded || filledTables.length === 1 }));
}

async function parseFormat(
  bytes: Uint8Array,
  format: FileFormat,
  encoding?: string,
  options?: JobOptions,
): Promise<ParsedFile> {
  switch (format) {
    case 'vcard':
      return { kind: 'contacts', format, result: await readVcard(bytes, encoding, options) };
    case 'abook':
      return { kind: 'contacts', format, result: await readExternalAbook(decodeText(bytes, encoding), options) };
    case 'xlsx':
      return { kind: 'tables', format, tables: await buildTables(await readXlsx(bytes, options), options) };
    case 'csv': {
      const sheet = await readCsv(decodeText(bytes, encoding), options);
      if (!sheet) throw new AppError('invalidBackup', 'The text is not a vCard, a table or a JSON object');
      return { kind: 'tables', format, tables: await buildTables([sheet], options) };
    }
  }
}

/** Chooses the format from the content. A file in none of the formats is rejected with `invalidBackup`. */
export async function parseContactFile(
  bytes: Uint8Array,
  encoding?: string,
  options?: JobOptions,
): Promise<ParsedFile> {
  assertFileByteCount(bytes.length);
  const leadingText = readLeadingText(bytes, encoding);
  const format = detectFormat(leadingText);
  try {
    return await parseFormat(bytes, format, encoding, options);
  } catch (error) {
    if (!(error instanceof UnknownEncodingError)) throw error;
    if (mayBeLegacyText(leadingText, format)) return { kind: 'unknownEncoding', format };
    throw new AppError('invalidBackup', 'The file is not text', { cause: error });
  }
}
