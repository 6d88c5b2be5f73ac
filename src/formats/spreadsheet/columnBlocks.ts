import { recognizeHeader } from './recognizeHeader';
import { NAME_FIELDS, type SheetRow } from './table';

/** Adjacent column ranges with equal headers, such as "Name, Phone, Name, Phone". Each holds one contact per row. */
interface ColumnBlocks {
  /** The columns before this index apply to every block. */
  startIndex: number;
  blockWidth: number;
  blockCount: number;
}

function isNameHeader(header: string): boolean {
  const mapping = recognizeHeader(header);
  return mapping !== undefined && NAME_FIELDS.includes(mapping.field);
}

/** Returns null unless a name column repeats together with at least one other column. */
export function findColumnBlocks(headers: readonly string[]): ColumnBlocks | null {
  const nameHeader = headers.find(isNameHeader);
  if (!nameHeader) return null;
  const nameIndex = headers.indexOf(nameHeader);
  const blockWidth = headers.indexOf(nameHeader, nameIndex + 1) - nameIndex;
  if (blockWidth < 2) return null;

  const startIndex = headers.findIndex((header, index) => header !== '' && header === headers[index + blockWidth]);
  const blockHeaders = headers.slice(startIndex, startIndex + blockWidth);
  // A column without a header only separates two blocks.
  const hasBlockAt = (index: number): boolean =>
    blockHeaders.every((header, offset) => header === '' || header === headers[index + offset]);
  let blockCount = 1;
  while (hasBlockAt(startIndex + blockCount * blockWidth)) blockCount += 1;
  return blockCount > 1 ? { startIndex, blockWidth, blockCount } : null;
}

/** Returns one row for each block of `row` that is not empty. The last block includes the cells after it. */
export function splitRowIntoBlocks(row: SheetRow, { startIndex, blockWidth, blockCount }: ColumnBlocks): SheetRow[] {
  const sharedCells = row.cells.slice(0, startIndex);
  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const blockStartIndex = startIndex + blockIndex * blockWidth;
    return row.cells.slice(blockStartIndex, blockIndex < blockCount - 1 ? blockStartIndex + blockWidth : undefined);
  })
    .filter((blockCells) => blockCells.some(Boolean))
    .map((blockCells) => ({ rowNumber: row.rowNumber, cells: sharedCells.concat(blockCells) }));
}
