import type { BookContent, PortableContact } from '../../domain/book';
import { AppError } from '../../domain/errors';
import { forEachWithYield, type JobOptions } from '../../domain/jobs';
import { assertContactCount } from '../../domain/limits';
import { isJsonObject, readAbookContact, readList, readText } from './readAbookContact';

export interface AbookWarning {
  code: 'unreadableContact' | 'unreadablePhoto';
  /** One-based position in the document's `contacts`. */
  position: number;
}

export interface AbookDocument {
  content: BookContent;
  warnings: AbookWarning[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's error quotes the document, so it is not attached as the cause.
    throw new AppError('invalidBackup', 'The document is not valid JSON');
  }
}

/** Rejects with `invalidBackup` unless `text` is an abook document of version 1. */
export async function readAbook(text: string, options?: JobOptions): Promise<AbookDocument> {
  const root = parseJson(text);
  if (!isJsonObject(root) || root.format !== 'abook' || root.version !== 1 || !Array.isArray(root.contacts)) {
    throw new AppError('invalidBackup', 'Expected format "abook", version 1 and a contacts array');
  }
  assertContactCount(root.contacts.length);

  const contacts: PortableContact[] = [];
  const warnings: AbookWarning[] = [];
  const readEntry = (entry: unknown, index: number): void => {
    if (!isJsonObject(entry)) {
      warnings.push({ code: 'unreadableContact', position: index + 1 });
      return;
    }
    const contact = readAbookContact(entry);
    if (entry.photo && !contact.photoBytes) warnings.push({ code: 'unreadablePhoto', position: index + 1 });
    contacts.push(contact);
  };
  await forEachWithYield(root.contacts, readEntry, options);

  const book = isJsonObject(root.book) ? root.book : {};
  return { content: { name: readText(book.name), groups: readList(book.groups).map(readText), contacts }, warnings };
}
