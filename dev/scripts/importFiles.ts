import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { listContactIds } from '../../src/database/contactLists';
import type { BookContent, ContactScope } from '../../src/domain/book';
import { AppError } from '../../src/domain/errors';
import { assertFileByteCount } from '../../src/domain/limits';
import { describeWarning, describeWarningPosition } from '../../src/features/fileImport/services/describeWarning';
import { isImportable } from '../../src/features/fileImport/services/importSteps';
import { suggestBookName } from '../../src/features/fileImport/services/suggestBookName';
import type { ImportResult } from '../../src/formats/importResult';
import { parseContactFile } from '../../src/formats/parseContactFile';
import { readTables } from '../../src/formats/spreadsheet/readTables';
import { hasIdentifyingColumn } from '../../src/formats/spreadsheet/table';
import { i18n } from '../../src/i18n';
import { describeError } from '../../src/i18n/describeError';
import { createBook } from '../../src/services/createBook';
import { writeExportFiles, type ExportFormat } from '../../src/services/exportContacts';
import { mergeIntoBook } from '../../src/services/mergeContent';
import { createFakeDevice } from '../fakes/nodeDevice';

const USAGE = 'Usage: npm run -s import-files -- FILE... [--encoding LABEL] [--filter TEXT] [--format abook|vcf|csv]';
const FORMATS: readonly ExportFormat[] = ['abook', 'vcf', 'csv'];

interface CommandLine {
  filePaths: [string, ...string[]];
  format: ExportFormat;
  encoding?: string;
  filter?: string;
}

function parseCommandLine(): CommandLine {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { encoding: { type: 'string' }, filter: { type: 'string' }, format: { type: 'string', default: 'abook' } },
  });
  const [firstPath, ...otherPaths] = positionals;
  const format = FORMATS.find((name) => name === values.format);
  if (!firstPath || !format) throw new Error(USAGE);
  if (values.encoding !== undefined && !normalizeEncoding(values.encoding)) {
    throw new Error(`--encoding ${values.encoding} is not a WHATWG encoding label, such as gbk or windows-1252`);
  }
  return { ...values, filePaths: [firstPath, ...otherPaths], format };
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error && !(error instanceof AppError) ? error.message : describeError(error);
}

async function readWithDefaultChoices(filePath: string, encoding: string | undefined): Promise<ImportResult> {
  assertFileByteCount(statSync(filePath).size);
  const bytes = readFileSync(filePath);
  let file = await parseContactFile(bytes);
  // As in the app, `encoding` answers a question, so it leaves the UTF-8 files of the same run alone.
  if (file.kind === 'unknownEncoding' && encoding) file = await parseContactFile(bytes, encoding);
  if (file.kind === 'unknownEncoding') throw new Error(`${i18n.t('fileImport.encoding.message')} Pass --encoding.`);
  const tables = file.kind === 'tables' ? file.tables : [];
  if (tables.length > 0 && !tables.some((table) => hasIdentifyingColumn(table.columns))) {
    throw new Error(i18n.t('fileImport.columns.noIdentifyingColumn'));
  }
  const result = file.kind === 'tables' ? await readTables(tables) : file.result;
  if (!isImportable(result, file.format)) throw new Error(i18n.t('fileImport.empty.title'));
  return result;
}

/** Prints the file's warnings, and names the file in a refusal. */
async function readContent(filePath: string, encoding: string | undefined): Promise<BookContent> {
  const fileName = basename(filePath);
  try {
    const { content, warnings } = await readWithDefaultChoices(filePath, encoding);
    for (const warning of warnings) {
      console.error(`${fileName}: ${describeWarningPosition(warning)}: ${describeWarning(warning)}`);
    }
    return { ...content, name: suggestBookName(content, fileName) };
  } catch (error) {
    throw new Error(`${fileName}: ${getErrorMessage(error)}`);
  }
}

async function importFiles(): Promise<void> {
  const { filePaths, format, encoding, filter } = parseCommandLine();
  const [firstPath, ...otherPaths] = filePaths;
  const firstContent = await readContent(firstPath, encoding);
  const device = await createFakeDevice();
  // Node has no image codec. An export keeps the exact bytes of a photo that cannot be decoded.
  device.images.resizeImage = () => Promise.reject(new Error('resizeImage needs an image codec'));

  const { id: bookId } = await createBook(device, firstContent, 'imported');
  for (const filePath of otherPaths) await mergeIntoBook(device, bookId, await readContent(filePath, encoding));

  const scope: ContactScope = filter
    ? { kind: 'selection', bookId, contactIds: await listContactIds(device.database, { bookId, text: filter }) }
    : { kind: 'book', bookId };
  for (const { path } of await writeExportFiles(device, scope, format, { maxPartByteCount: Infinity })) {
    process.stdout.write(await device.files.readBytes(path));
  }
}

importFiles().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
