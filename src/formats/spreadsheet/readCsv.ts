import Papa from 'papaparse';
import { AppError } from '../../domain/errors';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../../domain/jobs';
import { assertContactCount } from '../../domain/limits';
import { countKnownHeaders } from './buildTable';
import { looksLikePhoneOrEmail } from './cellValues';
import { appendRow, HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow } from './table';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const CHUNK_LENGTH = 64 * 1024;
/** Excel's own limit. */
const MAX_COLUMN_COUNT = 16_384;

/** Returns 0 when splitting `text` at `delimiter` does not give a table. Known headers outweigh all other signs. */
function scoreDelimiter(text: string, delimiter: string): number {
  const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: 'greedy' } as const;
  const rows = Papa.parse<string[]>(text, config).data;
  const headerCount = Math.max(0, ...rows.map(countKnownHeaders));
  const dataRowCount = rows.filter((cells) => cells.some(looksLikePhoneOrEmail)).length;
  const isRectangular = rows.length > 1 && rows.every(({ length }) => length > 1 && length === rows[0]?.length);
  return headerCount * (HEADER_SEARCH_ROW_COUNT + 2) + dataRowCount + Number(isRectangular);
}

/** Papa Parse guesses from row lengths alone, which title rows and one-column lists defeat. */
function findDelimiter(text: string): string | undefined {
  const leadingText = text.trimStart().slice(0, CHUNK_LENGTH);
  // A delimiter that does not occur stands for a list of one column.
  const absentDelimiter = DELIMITERS.find((delimiter) => !leadingText.includes(delimiter));
  const candidates = DELIMITERS.filter((delimiter) => leadingText.includes(delimiter)).concat(absentDelimiter ?? []);
  const scores = candidates.map((delimiter) => scoreDelimiter(leadingText, delimiter));
  const maxScore = Math.max(...scores);
  return maxScore > 0 ? candidates[scores.indexOf(maxScore)] : undefined;
}

/**
 * Removes the spaces around each quoted cell, and escapes an opening quote that is not closed properly. Papa Parse
 * would read the following rows into that one cell.
 */
function repairQuotes(text: string, delimiter: string): string {
  const boundary = `${delimiter}\\n`;
  const quotedCell = `("[^"]*(?:""[^"]*)*") *(?=[${boundary}]|$)`;
  const pattern = new RegExp(`(^|[${boundary}]) *(?:${quotedCell}|("[^${boundary}]*))`, 'g');
  return text.replace(
    pattern,
    (_, start: string, validCell: string | undefined, invalidCell: string) =>
      start + (validCell ?? `"${invalidCell.replace(/"/g, '""')}"`),
  );
}

function forEachChunk(text: string, delimiter: string, visitChunk: (rows: string[][]) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    // The type declarations allow the chunk options only for files, but they apply to strings too.
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk({ data }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        visitChunk(data).then(() => parser.resume(), reject);
      },
      complete: (): void => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}

/** Reads text with any common delimiter. Resolves null when `text` is not a table. */
export async function readCsv(text: string, { signal }: JobOptions = {}): Promise<Sheet | null> {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(normalizedText);
  if (!delimiter) return null;
  await yieldIfDue();

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  await forEachChunk(repairQuotes(normalizedText, delimiter), delimiter, async (chunkRows) => {
    for (const cells of chunkRows) {
      rowNumber += 1;
      if (cells.length > MAX_COLUMN_COUNT) {
        throw new AppError('invalidBackup', `Row ${rowNumber} exceeds ${MAX_COLUMN_COUNT} columns`);
      }
      appendRow(rows, rowNumber, cells);
    }
    assertContactCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    await yieldIfDue();
    throwIfCancelled(signal);
  });
  return { name: '', rows };
}
