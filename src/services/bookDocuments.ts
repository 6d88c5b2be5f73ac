import type { Transaction } from '../database/database';
import type { BookContent } from '../domain/book';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../domain/jobs';
import { countStoredContacts, readStoredAbook } from '../formats/abook/readStoredAbook';
import { serializeAbook } from '../formats/abook/writeAbook';
import type { ServiceContext } from './context';
import { createDocumentPath } from './filePaths';
import { createTextFileWriter } from './textFileWriter';

export interface StoredDocument {
  path: string;
  byteCount: number;
}

/** Reads the document of a snapshot or a received package. A damaged one rejects with `invalidBackup`. */
export async function readBookDocument(
  context: ServiceContext,
  path: string,
  options?: JobOptions,
): Promise<BookContent> {
  return readStoredAbook(await context.files.readBytes(path), options);
}

/** Writes `content` to a new file, reads it back and counts its contacts. A failure leaves no file. */
export async function writeBookDocument(
  context: ServiceContext,
  content: BookContent,
  options: JobOptions = {},
): Promise<StoredDocument> {
  const path = createDocumentPath(context);
  try {
    const writer = await createTextFileWriter(context.files, path);
    for (const chunk of serializeAbook(content)) {
      throwIfCancelled(options.signal);
      await writer.writeText(chunk);
      await yieldIfDue();
    }
    await writer.endFile('');
    const bytes = await context.files.readBytes(path);
    const contactCount = await countStoredContacts(bytes, options);
    if (contactCount !== content.contacts.length) {
      throw new Error(`${path} holds ${contactCount} contacts, expected ${content.contacts.length}`);
    }
    return { path, byteCount: bytes.length };
  } catch (error) {
    await discardBookDocument(context, path);
    throw error;
  }
}

/**
 * Runs `work`, which inserts the row that refers to the new document at `path`, and discards the document if `work`
 * fails. After a failed COMMIT it is left to the sweep, because SQLite may yet recover the transaction from its log.
 */
export function commitBookDocument(
  context: ServiceContext,
  path: string,
  work: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    try {
      await work(transaction);
    } catch (error) {
      await discardBookDocument(context, path);
      throw error;
    }
  });
}

/** Deletes a document that no row refers to. A failure is ignored, because the next sweep deletes the file. */
export async function discardBookDocument(context: ServiceContext, path: string): Promise<void> {
  await context.files.deletePath(path).catch(() => undefined);
}
