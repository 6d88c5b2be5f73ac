import { forEachWithYield, mapWithYield, type JobOptions } from '../../domain/jobs';
import { looksLikePhoneOrEmail, unwrapCell } from './cellValues';
import { findColumnBlocks, splitRowIntoBlocks } from './columnBlocks';
import { mapColumns } from './mapColumns';
import { recognizeHeader } from './recognizeHeader';
import { hasIdentifyingColumn, HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow, type Table } from './table';

const SAMPLE_COUNT = 10;
const HEADER_SEARCH_COLUMN_COUNT = 100;

/** Returns the number of known headers in `cells`, or 0 when they hold a phone or an e-mail and so are data. */
export function countKnownHeaders(cells: readonly string[]): number {
  const leadingCells = cells.slice(0, HEADER_SEARCH_COLUMN_COUNT);
  return leadingCells.some(looksLikePhoneOrEmail) ? 0 : leadingCells.filter(recognizeHeader).length;
}

/** Without a known name, the header is the row that has words above the first phone or e-mail. */
function findUnknownHeaderIndex(rows: readonly SheetRow[]): number {
  for (const [rowIndex, { cells }] of rows.entries()) {
    const columnIndex = cells.findIndex(looksLikePhoneOrEmail);
    if (columnIndex === -1) continue;
    const cellAbove = rows[rowIndex - 1]?.cells[columnIndex];
    return cellAbove && !/\d{3}|@/.test(cellAbove) ? rowIndex - 1 : -1;
  }
  return rows.length > 1 ? rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1) : -1;
}

/** Returns -1 for a sheet without a header. */
function findHeaderIndex(rows: readonly SheetRow[]): number {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstDataIndex = leadingRows.findIndex(({ cells }) => cells.some(looksLikePhoneOrEmail));
  const headerCounts = leadingRows.map(({ cells }, rowIndex) => {
    const headerCount = countKnownHeaders(cells);
    // Below a phone or an e-mail, a single known word such as "Manager" is a value.
    return headerCount === 1 && firstDataIndex !== -1 && rowIndex > firstDataIndex ? 0 : headerCount;
  });
  const maxHeaderCount = Math.max(0, ...headerCounts);
  return maxHeaderCount > 0 ? headerCounts.indexOf(maxHeaderCount) : findUnknownHeaderIndex(leadingRows);
}

function repeatsHeader({ cells }: SheetRow, headers: readonly string[]): boolean {
  return cells.length === headers.length && cells.every((cell, index) => cell === headers[index]);
}

/** Returns the header, and one row for each contact below it. */
async function selectTableRows(
  sheet: Sheet,
  headerIndex: number,
  options?: JobOptions,
): Promise<Pick<Table, 'headerRow' | 'rows'>> {
  const headerRow = sheet.rows[headerIndex];
  if (!headerRow) return { headerRow, rows: sheet.rows };
  const rows = sheet.rows.slice(headerIndex + 1).filter((row) => !repeatsHeader(row, headerRow.cells));
  const blocks = findColumnBlocks(headerRow.cells.slice(0, HEADER_SEARCH_COLUMN_COUNT));
  if (!blocks) return { headerRow, rows };
  const blockRows = await mapWithYield(rows, (row) => splitRowIntoBlocks(row, blocks), options);
  return { headerRow: splitRowIntoBlocks(headerRow, blocks).at(-1), rows: blockRows.flat() };
}

/** Finds the header of `sheet` below any title rows, and maps its columns. */
export async function buildTable(sheet: Sheet, options?: JobOptions): Promise<Table> {
  const headerIndex = findHeaderIndex(sheet.rows);
  const { headerRow, rows } = await selectTableRows(sheet, headerIndex, options);
  const headers = headerRow?.cells ?? [];

  const samplesByColumn: string[][] = headers.map(() => []);
  function collectSample(cell: string, columnIndex: number): void {
    const samples = (samplesByColumn[columnIndex] ??= []);
    if (cell !== '' && samples.length < SAMPLE_COUNT) samples.push(unwrapCell(cell));
  }
  await forEachWithYield(rows, (row) => row.cells.forEach(collectSample), options);

  const allColumns = mapColumns(
    samplesByColumn.map((samples, index) => ({ index, header: headers[index] ?? '', samples })),
  );
  const columns = allColumns.filter((column) => column.samples.length > 0);
  return {
    sheetName: sheet.name,
    isIncluded: hasIdentifyingColumn(columns),
    headerRow,
    rowsAboveHeader: sheet.rows.slice(0, Math.max(headerIndex, 0)),
    columns,
    rows,
  };
}
