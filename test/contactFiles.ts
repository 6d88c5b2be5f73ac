import type { DateOrder } from '../src/formats/dateText';
import { normalizeContact } from '../src/domain/normalizeContact';
import { parseContactFile } from '../src/formats/parseContactFile';
import { readTables } from '../src/formats/spreadsheet/readTables';

export function encodeUtf8(text: string) {
  return new TextEncoder().encode(text);
}

/** Gives each character of `text` as one byte, so that `\xf6` is the byte 0xF6. */
export function encodeBytes(text: string) {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function buildVcard(...lines: string[]) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}

/** Reads a file with the default column mapping. `contacts` are in the form in which they would be stored. */
export async function readContactFile(
  file: string | Uint8Array,
  { encoding, dateOrder }: { encoding?: string; dateOrder?: DateOrder } = {},
) {
  const parsedFile = await parseContactFile(typeof file === 'string' ? encodeUtf8(file) : file, encoding);
  if (parsedFile.kind === 'unknownEncoding') throw new Error('The file needs an encoding');
  const { content, warnings } =
    parsedFile.kind === 'tables' ? await readTables(parsedFile.tables, dateOrder) : parsedFile.result;
  return { content, warnings, contacts: content.contacts.map(normalizeContact) };
}

export async function readFirstContact(...parameters: Parameters<typeof readContactFile>) {
  return (await readContactFile(...parameters)).contacts[0];
}
