import type { BookContent } from '../domain/book';

type ImportWarningCode =
  | 'ambiguousDate'
  | 'damagedNumber'
  | 'damagedText'
  | 'emptyContact'
  | 'extraCell'
  | 'invalidDate'
  | 'invalidEmail'
  | 'invalidPhone'
  | 'linkedPhoto'
  | 'missingLeadingZero'
  | 'rowAboveHeader'
  | 'shortenedGroup'
  | 'skippedSheet'
  | 'truncatedCard'
  | 'unclosedQuote'
  | 'unreadableContact'
  | 'unreadablePhoto'
  | 'unreadableValue';

/** Something in a file that was left out, or was not stored as the file meant it. */
export interface ImportWarning {
  code: ImportWarningCode;
  unit: 'row' | 'contact' | 'group';
  /** One-based position of that row, contact or group in the file. */
  position: number;
  /** Set only for a workbook with several sheets. */
  sheetName?: string;
  /** The text concerned, as the file has it. */
  value?: string;
}

/** Records a warning at the position that is being read. */
export type ReportWarning = (code: ImportWarningCode, value?: string) => void;

export interface ImportResult {
  content: BookContent;
  warnings: ImportWarning[];
}
