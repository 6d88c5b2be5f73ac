import { forEachWithYield } from '../../domain/jobs';
import { extractDigits } from '../../domain/phone';
import { isAmbiguousDate, parseDateText, type DateOrder } from '../dateText';
import { unwrapCell } from './cellValues';
import type { Column, SheetRow, Table } from './table';

/** A cell such as `03/04/1990`, with the date that each order gives. */
export interface AmbiguousDate extends Record<DateOrder, string> {
  text: string;
}

/** What a whole column tells about how to read one of its cells. */
export interface ColumnTraits {
  /** Set when some dates allow only this order, and none allows only the other. */
  dateOrder?: DateOrder;
  /** The first date that depends on an order, when the column does not settle one. */
  ambiguousDate?: AmbiguousDate;
  /** The digit counts of the phones that start with one zero. */
  zeroPrefixedLengths?: Set<number>;
}

function forEachCell(rows: readonly SheetRow[], { index }: Column, visitCell: (text: string) => void): Promise<void> {
  return forEachWithYield(rows, ({ cells }) => {
    if (cells[index]) visitCell(unwrapCell(cells[index]));
  });
}

async function analyzeDates(rows: readonly SheetRow[], column: Column): Promise<ColumnTraits> {
  const requiredOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | undefined;
  await forEachCell(rows, column, (text) => {
    const readings = parseDateText(text);
    if (readings.dayFirst === readings.monthFirst) return;
    if (isAmbiguousDate(readings)) ambiguousDate ??= { text, ...readings };
    else requiredOrders.add(readings.dayFirst ? 'dayFirst' : 'monthFirst');
  });
  return requiredOrders.size === 1 ? { dateOrder: [...requiredOrders][0] } : { ambiguousDate };
}

async function analyzePhones(rows: readonly SheetRow[], column: Column): Promise<ColumnTraits> {
  const zeroPrefixedLengths = new Set<number>();
  await forEachCell(rows, column, (text) => {
    if (/^\(?0[1-9]/.test(text)) zeroPrefixedLengths.add(extractDigits(text).length);
  });
  return { zeroPrefixedLengths };
}

function isDateColumn({ field }: Column): boolean {
  return field === 'birthday' || field === 'dates';
}

export async function analyzeColumn(rows: readonly SheetRow[], column: Column): Promise<ColumnTraits> {
  if (isDateColumn(column)) return analyzeDates(rows, column);
  return column.field === 'phones' ? analyzePhones(rows, column) : {};
}

/** Returns a date for which the user must choose the order of day and month, if the included tables have one. */
export async function findAmbiguousDate(tables: readonly Table[]): Promise<AmbiguousDate | undefined> {
  for (const { rows, columns } of tables.filter((table) => table.isIncluded)) {
    for (const column of columns.filter(isDateColumn)) {
      const { ambiguousDate } = await analyzeDates(rows, column);
      if (ambiguousDate) return ambiguousDate;
    }
  }
  return undefined;
}
