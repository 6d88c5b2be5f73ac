/** Google Contacts joins several values in one cell with this text. */
export const GOOGLE_LIST_SEPARATOR = ' ::: ';

/** The group by which Google Contacts marks a favorite. */
export const GOOGLE_FAVORITE_GROUP = '* starred';

const FORMULA_START = /[=+\-@\t\r＝＋－＠]/;
const NUMBER_EXCEPT_ISO_DATE = /(?!\d{4}-\d\d-\d\d$)[\d*#(][\d\s.,:;*#()/+eE-]*$/;

/**
 * Matches a cell that a spreadsheet would evaluate or convert, so that it is written after an apostrophe. It also
 * matches such a cell that already starts with apostrophes, which makes `removeTextPrefix` an exact inverse.
 */
export const TEXT_PREFIX_REQUIRED_PATTERN = new RegExp(
  `^'*(?:${FORMULA_START.source}|${NUMBER_EXCEPT_ISO_DATE.source})`,
);

/** Removes the apostrophe of `'+4420…`, and keeps that of `'t Hart`. */
export function removeTextPrefix(cell: string): string {
  return cell.startsWith("'") && TEXT_PREFIX_REQUIRED_PATTERN.test(cell) ? cell.slice(1) : cell;
}
