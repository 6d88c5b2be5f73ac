import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { unzipSync, zipSync, type Unzipped, type UnzipFileInfo } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { AppError } from '../../domain/errors';
import { forEachWithYield, yieldIfDue, type JobOptions } from '../../domain/jobs';
import { assertFileByteCount } from '../../domain/limits';
import { appendRow, type Sheet, type SheetRow } from './table';

/** Excel keeps 15 digits of a number and replaces the rest with zeros. */
const MIN_ROUNDED_NUMBER = 1e15;
const BYTES_PER_GRID_CELL = 8;
const BYTES_PER_GRID_ROW = 32;
/** Matches the rest of a `<row r="7">` or `<c r="B7">` tag. */
const REFERENCE_PATTERN = /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,400}>/g;

function isXmlEntry({ name }: UnzipFileInfo): boolean {
  return name.startsWith('xl/') && (name.endsWith('.xml') || name.endsWith('.rels'));
}

/** Checks the declared sizes before anything is inflated. fflate never produces more bytes than an entry declares. */
function unzipWithinLimit(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      byteCount += Math.max(entry.size, entry.originalSize);
      assertFileByteCount(byteCount);
      return false;
    },
  });
  return unzipSync(bytes, { filter: isXmlEntry });
}

function parseColumnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** read-excel-file fills the whole grid up to the last value, so one cell at XFD1048576 would exhaust the memory. */
function estimateGridByteCount(xmlBytes: Uint8Array): number {
  let rowCount = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [tag, letters, digits] of isomorphicDecode(xmlBytes).matchAll(REFERENCE_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    if (!letters || tag.endsWith('/>')) continue;
    lastValueRow = rowCount;
    lastValueColumn = Math.max(lastValueColumn, parseColumnNumber(letters));
  }
  return rowCount * BYTES_PER_GRID_ROW + lastValueRow * lastValueColumn * BYTES_PER_GRID_CELL;
}

async function parseWorkbook(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    const entries = unzipWithinLimit(bytes);
    await yieldIfDue();
    assertFileByteCount(Object.values(entries).reduce((sum, xmlBytes) => sum + estimateGridByteCount(xmlBytes), 0));
    await yieldIfDue();
    // The library inflates large entries in a Worker, which a phone lacks, so it gets them uncompressed.
    return await readXlsxFile(zipSync(entries, { level: 0 }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('invalidBackup', 'The zip archive is not a readable xlsx workbook');
  }
}

function toCellText(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#NUM!' : value.toISOString().slice(0, 10);
  if (typeof value === 'number' && value >= MIN_ROUNDED_NUMBER) return value.toExponential().toUpperCase();
  return String(value ?? '');
}

/** Reads every sheet as text. A date cell becomes `YYYY-MM-DD`. */
export async function readXlsx(bytes: Uint8Array, options?: JobOptions): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of await parseWorkbook(bytes)) {
    const rows: SheetRow[] = [];
    await forEachWithYield(data, (values, index) => appendRow(rows, index + 1, values.map(toCellText)), options);
    sheets.push({ name, rows });
  }
  return sheets;
}
