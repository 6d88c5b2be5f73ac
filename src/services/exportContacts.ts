import { normalizeBookName, type BookContent, type ContactScope, type PortableContact } from '../domain/book';
import type { ContactData } from '../domain/contact';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { assertFileByteCount, MAX_FILE_BYTE_COUNT } from '../domain/limits';
import { getDisplayName } from '../domain/names';
import {
  ABOOK_CONTACT_SEPARATOR,
  ABOOK_FOOTER,
  serializeAbookContact,
  serializeAbookHeader,
} from '../formats/abook/writeAbook';
import { serializeCsv } from '../formats/spreadsheet/writeCsv';
import { serializeVcard } from '../formats/vcard/writeVcard';
import type { OutgoingFile } from '../platform/documents';
import type { ServiceContext } from './context';
import { createTemporaryPath } from './filePaths';
import { prepareOutgoingContacts } from './outgoingContacts';
import { readOutgoingPhoto } from './photos';
import { readScopeContent } from './scopeContent';
import { countUtf8Bytes, createTextFileWriter, type TextFileWriter } from './textFileWriter';

/** Each value is also the file extension. */
export type ExportFormat = 'abook' | 'vcf' | 'csv';

const MIME_TYPE_BY_FORMAT: Record<ExportFormat, string> = {
  abook: 'application/json',
  vcf: 'text/x-vcard',
  csv: 'text/csv',
};

interface ExportOptions extends JobOptions {
  /** Defaults to true. */
  includePhotos?: boolean;
  /** Defaults to true. */
  includeNotes?: boolean;
  /** Defaults to `MAX_FILE_BYTE_COUNT`, so that each part can be imported. */
  maxPartByteCount?: number;
}

/** `header`, any run of consecutive entries joined by `separator`, and `footer` form a valid file. */
interface FileLayout {
  header: string;
  /** Produced on demand, so that only one photo is in memory at a time. */
  entries: Iterable<string | Promise<string>>;
  separator: string;
  footer: string;
}

function* serializeContacts(
  context: ServiceContext,
  contacts: readonly ContactData[],
  serializeContact: (contact: PortableContact) => string,
  { onProgress }: JobOptions,
): Generator<string | Promise<string>> {
  for (const [index, contact] of contacts.entries()) {
    onProgress?.(index, contacts.length);
    yield contact.photoHash
      ? readOutgoingPhoto(context, contact.photoHash).then((photoBytes) => serializeContact({ ...contact, photoBytes }))
      : serializeContact(contact);
  }
}

function createFileLayout(
  context: ServiceContext,
  content: BookContent,
  format: ExportFormat,
  options: JobOptions,
): FileLayout {
  switch (format) {
    case 'abook': {
      const entries = serializeContacts(context, content.contacts, serializeAbookContact, options);
      return {
        header: serializeAbookHeader(content),
        entries,
        separator: ABOOK_CONTACT_SEPARATOR,
        footer: ABOOK_FOOTER,
      };
    }
    case 'vcf': {
      const entries = serializeContacts(context, content.contacts, serializeVcard, options);
      return { header: '', entries, separator: '', footer: '' };
    }
    case 'csv': {
      // The first chunk is the header row, and each later one holds whole rows.
      const chunks = serializeCsv(content.contacts);
      return { header: chunks.next().value, entries: chunks, separator: '', footer: '' };
    }
  }
}

async function writeParts(
  { header, entries, separator, footer }: FileLayout,
  createPartWriter: () => Promise<TextFileWriter>,
  { signal, maxPartByteCount = MAX_FILE_BYTE_COUNT }: ExportOptions,
): Promise<void> {
  const emptyPartByteCount = countUtf8Bytes(header + footer);
  let partByteCount = emptyPartByteCount;
  let writer = await createPartWriter();
  await writer.writeText(header);
  for (const pendingEntry of entries) {
    const entry = await pendingEntry;
    throwIfCancelled(signal);
    const entryByteCount = countUtf8Bytes(separator + entry);
    assertFileByteCount(emptyPartByteCount + entryByteCount);
    if (partByteCount > emptyPartByteCount && partByteCount + entryByteCount > maxPartByteCount) {
      await writer.endFile(footer);
      writer = await createPartWriter();
      await writer.writeText(header);
      partByteCount = emptyPartByteCount;
    }
    await writer.writeText(partByteCount > emptyPartByteCount ? separator + entry : entry);
    partByteCount += entryByteCount;
    await yieldIfDue();
  }
  await writer.endFile(footer);
}

/**
 * Writes `content`, whose photos must be stored, to the temporary file `<fileStem>.<format>`. What does not fit goes to
 * further parts, each a complete file. A failure leaves no file.
 */
export async function writeContentFiles(
  context: ServiceContext,
  content: BookContent,
  { fileStem, format }: { fileStem: string; format: ExportFormat },
  { includePhotos = true, includeNotes = true, ...options }: ExportOptions = {},
): Promise<OutgoingFile[]> {
  const { signal } = options;
  const contacts = await prepareOutgoingContacts(context, content.contacts, { includePhotos, includeNotes, signal });
  const paths: string[] = [];

  function createPartWriter(): Promise<TextFileWriter> {
    const partSuffix = paths.length === 0 ? '' : ` (${paths.length + 1})`;
    const path = createTemporaryPath(context, `${fileStem}${partSuffix}.${format}`);
    paths.push(path);
    return createTextFileWriter(context.files, path);
  }

  try {
    await writeParts(createFileLayout(context, { ...content, contacts }, format, options), createPartWriter, options);
    return paths.map((path) => ({ path, mimeType: MIME_TYPE_BY_FORMAT[format] }));
  } catch (error) {
    await Promise.allSettled(paths.map((path) => context.files.deletePath(path)));
    throw error;
  }
}

/** Exports the contacts of `scope`. The file is named after the book, the group, or the only selected contact. */
export async function writeExportFiles(
  context: ServiceContext,
  scope: ContactScope,
  format: ExportFormat,
  options?: ExportOptions,
): Promise<OutgoingFile[]> {
  const content = await readScopeContent(context, scope, options);
  const onlyContact = scope.kind === 'selection' && content.contacts.length === 1 ? content.contacts[0] : undefined;
  const fileStem = (onlyContact && normalizeBookName(getDisplayName(onlyContact))) || content.name;
  return writeContentFiles(context, content, { fileStem, format }, options);
}
