import { clearUnreadFlag, deletePackageRow } from '../../../database/receivedPackages';
import type { BookContent } from '../../../domain/book';
import { AppError } from '../../../domain/errors';
import { mapWithYield, type JobOptions } from '../../../domain/jobs';
import { normalizeContact } from '../../../domain/normalizeContact';
import type { TransferPackage } from '../../../domain/transferPackage';
import { i18n } from '../../../i18n';
import { discardBookDocument, readBookDocument } from '../../../services/bookDocuments';
import type { ServiceContext } from '../../../services/context';

/** A sender may leave `bookName` empty. */
export function getPackageName({ bookName }: TransferPackage): string {
  return bookName || i18n.t('received.untitled');
}

/** Returns the content with its contacts normalized, as a book would store them. */
export async function readPackageContent(
  context: ServiceContext,
  { id, payloadPath }: TransferPackage,
  options?: JobOptions,
): Promise<BookContent> {
  if (payloadPath === null) throw new AppError('notFound', `packageId ${id} has no payloadPath`);
  const content = await readBookDocument(context, payloadPath, options);
  return { ...content, contacts: await mapWithYield(content.contacts, normalizeContact, options) };
}

export function markPackageRead({ database }: ServiceContext, packageId: string): Promise<void> {
  return database.runTransaction((transaction) => clearUnreadFlag(transaction, packageId));
}

export async function deletePackage(context: ServiceContext, { id, payloadPath }: TransferPackage): Promise<void> {
  await context.database.runTransaction((transaction) => deletePackageRow(transaction, id));
  if (payloadPath !== null) await discardBookDocument(context, payloadPath);
}
