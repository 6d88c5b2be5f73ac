import { lightFormat } from 'date-fns/lightFormat';
import { readContacts } from '../../../database/contactReads';
import { listPhotoHashes } from '../../../domain/contact';
import { mapWithYield, type JobOptions } from '../../../domain/jobs';
import { joinNonEmpty, truncateText } from '../../../domain/text';
import { i18n } from '../../../i18n';
import { formatTimestamp } from '../../../i18n/formatDates';
import type { PrintDocument } from '../../../platform/printer';
import type { ServiceContext } from '../../../services/context';
import { createTemporaryPath } from '../../../services/filePaths';
import { createDirectoryEntry } from './directoryEntry';
import { buildDirectoryHtml } from './html/buildDirectoryHtml';
import { PAGE_BY_PAPER_SIZE, type PrintOptions } from './printOptions';
import type { PrintSource } from './printSource';
import { loadThumbnails, type ThumbnailCache } from './thumbnails';

/** Keeps the file name within 255 bytes, even when each character of the title takes four. */
const MAX_FILE_TITLE_LENGTH = 50;

export interface DirectoryDocument extends PrintDocument {
  fileName: string;
}

interface DirectoryRequest {
  source: PrintSource;
  partIndex: number;
  options: PrintOptions;
  /** Pass the same cache again, and a change of `options` resizes no photo twice. */
  thumbnails?: ThumbnailCache;
}

function createFileName(title: string, partName: string, time: number): string {
  const baseName = i18n.t('print.document.fileName', {
    name: truncateText(title, MAX_FILE_TITLE_LENGTH),
    date: lightFormat(time, 'yyyy-MM-dd'),
  });
  return partName ? `${baseName} (${partName}).pdf` : `${baseName}.pdf`;
}

/** Builds one part of `source`. `onProgress` counts photos, which take far longer than the rest. */
export async function buildDirectoryDocument(
  context: ServiceContext,
  { source, partIndex, options, thumbnails = new Map() }: DirectoryRequest,
  { signal, onProgress }: JobOptions = {},
): Promise<DirectoryDocument> {
  const { title, parts } = source;
  const contacts = await readContacts(context.database, parts[partIndex] ?? [], { signal });
  if (options.fields.includes('photoHash')) {
    await loadThumbnails(context, thumbnails, listPhotoHashes(contacts), { signal, onProgress });
  }
  const time = context.system.getCurrentTime();
  const partName = parts.length > 1 ? i18n.t('print.part.name', { position: partIndex + 1, total: parts.length }) : '';
  const countText = i18n.t('common.contactCount', { count: contacts.length });
  const directory = {
    overline: source.scope.kind === 'group' ? source.book.name : i18n.t('print.document.kind'),
    title,
    subtitle: joinNonEmpty([partName, countText, formatTimestamp(time, 'date')], ' · '),
    entries: await mapWithYield(contacts, (contact) => createDirectoryEntry(contact, options.fields, thumbnails), {
      signal,
    }),
  };
  return {
    html: await buildDirectoryHtml(directory, options, { signal }),
    page: PAGE_BY_PAPER_SIZE[options.paperSize],
    fileName: createFileName(title, partName, time),
  };
}

export async function shareDirectoryPdf(context: ServiceContext, document: DirectoryDocument): Promise<void> {
  const path = createTemporaryPath(context, document.fileName);
  await context.files.writeBytes(path, await context.printer.renderPdf(document));
  await context.documents.shareFile({ path, mimeType: 'application/pdf' });
}
