import type { ContactData } from '../../domain/contact';
import { forEachWithYield, type JobOptions } from '../../domain/jobs';
import { assertContactCount } from '../../domain/limits';
import { joinNonEmpty } from '../../domain/text';
import { hasContactDetails } from '../contactValues';
import type { DateOrder } from '../dateText';
import type { ImportResult, ImportWarning, ReportWarning } from '../importResult';
import { looksLikePhoneOrEmail } from './cellValues';
import { analyzeColumn } from './columnTraits';
import type { Cell } from './multiValueCells';
import { readRow } from './readRow';
import type { SheetRow, Table } from './table';

const DEFAULT_SHEET_NAME_PATTERN = /^(?:sheet|table|tabelle|feuil|hoja|工作表)? ?\d*$/i;

/** A title, or a pair such as "Exported, 9 May", has few cells and no phone or e-mail. */
function mayHoldContact({ cells }: SheetRow, { columns }: Table): boolean {
  return cells.filter(Boolean).length >= Math.max(columns.length, 3) || cells.some(looksLikePhoneOrEmail);
}

async function readTable(
  table: Table,
  dateOrder: DateOrder | undefined,
  createReporter: (rowNumber: number) => ReportWarning,
  options?: JobOptions,
): Promise<ContactData[]> {
  for (const row of table.rowsAboveHeader) {
    if (mayHoldContact(row, table)) createReporter(row.rowNumber)('rowAboveHeader', joinNonEmpty(row.cells, ', '));
  }
  const columns: Cell['column'][] = [];
  for (const column of table.columns)
    columns.push({ ...column, dateOrder, ...(await analyzeColumn(table.rows, column)) });

  const contacts: ContactData[] = [];
  function visitRow({ rowNumber, cells }: SheetRow): void {
    const reportWarning = createReporter(rowNumber);
    const extraCell = table.headerRow && cells.slice(table.headerRow.cells.length).find(Boolean);
    if (extraCell) reportWarning('extraCell', extraCell);
    const contact = readRow(cells, columns, reportWarning);
    if (hasContactDetails(contact)) contacts.push(contact);
    else reportWarning('emptyContact', joinNonEmpty(cells, ', '));
  }
  await forEachWithYield(table.rows, visitRow, options);
  return contacts;
}

/**
 * Reads the included tables. `dateOrder` applies to the columns that do not settle their own. When several sheets are
 * included, each sheet that has been named becomes a group.
 */
export async function readTables(
  tables: readonly Table[],
  dateOrder?: DateOrder,
  options?: JobOptions,
): Promise<ImportResult> {
  const contacts: ContactData[] = [];
  const warnings: ImportWarning[] = [];
  const hasSeveralIncluded = tables.filter((table) => table.isIncluded).length > 1;
  for (const table of tables) {
    const sheetName = tables.length > 1 ? table.sheetName : undefined;
    const createReporter =
      (position: number): ReportWarning =>
      (code, value) =>
        warnings.push({ code, unit: 'row', position, sheetName, value });
    if (!table.isIncluded) {
      createReporter(1)('skippedSheet');
      continue;
    }
    const isGroup = hasSeveralIncluded && !DEFAULT_SHEET_NAME_PATTERN.test(table.sheetName);
    for (const contact of await readTable(table, dateOrder, createReporter, options)) {
      if (isGroup) contact.groups.push(table.sheetName);
      contacts.push(contact);
    }
    assertContactCount(contacts.length);
  }
  return { content: { name: '', contacts, groups: [] }, warnings };
}
