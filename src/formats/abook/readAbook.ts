import type { BookContent } from '../../domain/book';
import { AppError } from '../../domain/errors';
import { forEachWithYield, type JobOptions } from '../../domain/jobs';
import { assertContactCount } from '../../domain/limits';
import { addGroup } from '../contactValues';
import type { ImportResult, ImportWarning, ReportWarning } from '../importResult';
import { isJsonObject, readList, readText } from './jsonValues';
import { readAbookContact } from './readAbookContact';

type ContactReader = typeof readAbookContact;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's error quotes the document, so it is not attached as the cause.
    throw new AppError('invalidBackup', 'The document is not valid JSON');
  }
}

async function readDocument(text: string, readContact: ContactReader, options?: JobOptions): Promise<ImportResult> {
  const root = parseJson(text);
  if (!isJsonObject(root) || root.format !== 'abook' || root.version !== 1 || !Array.isArray(root.contacts)) {
    throw new AppError('invalidBackup', 'Expected format "abook", version 1 and a contacts array');
  }
  assertContactCount(root.contacts.length);

  const book = isJsonObject(root.book) ? root.book : {};
  const content: BookContent = { name: typeof book.name === 'string' ? book.name : '', groups: [], contacts: [] };
  const warnings: ImportWarning[] = [];

  function createReporter(unit: ImportWarning['unit'], index: number): ReportWarning {
    return (code, value) => warnings.push({ code, unit, position: index + 1, value });
  }

  readList(book.groups).forEach((name, index) => {
    const reportWarning = createReporter('group', index);
    addGroup(content.groups, readText(name, reportWarning), reportWarning);
  });
  await forEachWithYield(
    root.contacts,
    (entry: unknown, index) => {
      const reportWarning = createReporter('contact', index);
      if (isJsonObject(entry)) content.contacts.push(readContact(entry, reportWarning));
      else reportWarning('unreadableContact');
    },
    options,
  );
  return { content, warnings };
}

/** Rejects with `invalidBackup` unless `text` is an abook document of version 1. */
export function readAbook(text: string, options?: JobOptions): Promise<ImportResult> {
  return readDocument(text, readAbookContact, options);
}

const readExternalContact: ContactReader = ({ id, isReminderEnabled, photoHash, ...entry }, reportWarning) => {
  if (photoHash && !entry.photo) reportWarning('unreadablePhoto');
  return readAbookContact(entry, reportWarning);
};

/** `readAbook` for a file from outside the app. It omits the keys that have a meaning only on the phone that wrote them. */
export function readExternalAbook(text: string, options?: JobOptions): Promise<ImportResult> {
  return readDocument(text, readExternalContact, options);
}
