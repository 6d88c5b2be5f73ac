import type { PortableContact } from '../src/domain/book';
import { createContactData } from '../src/domain/contact';
import { getDisplayName } from '../src/domain/names';
import { getBook, markBookLocal } from '../src/database/books';
import type { ServiceContext } from '../src/services/context';
import { createBook } from '../src/services/createBook';
import { readBookContent } from '../src/services/scopeContent';

export type ContactValues = Partial<PortableContact> & { phone?: string; email?: string };

/** `phone` and `email` are shorthands for a list of one entry. */
export function buildContact({ phone, email, ...values }: ContactValues = {}): PortableContact {
  return createContactData({
    phones: phone ? [{ label: 'mobile', value: phone }] : [],
    emails: email ? [{ label: 'home', value: email }] : [],
    ...values,
  });
}

/** Returns contacts named "Person 001", "Person 002" and so on, each with its own phone. */
export function buildContacts(contactCount: number, values: ContactValues = {}) {
  return Array.from({ length: contactCount }, (_, index) =>
    buildContact({
      firstName: 'Person',
      lastName: String(index + 1).padStart(3, '0'),
      phone: `+1202${5550001 + index}`,
      ...values,
    }),
  );
}

export async function listStoredContacts(context: ServiceContext, bookId: string) {
  return (await readBookContent(context, bookId)).contacts;
}

export async function listStoredNames(context: ServiceContext, bookId: string) {
  return (await listStoredContacts(context, bookId)).map(getDisplayName);
}

/** Stores a book, and returns it with its contacts in list order. */
export async function seedBook(
  context: ServiceContext,
  { name = 'Work', contacts = [] as ContactValues[], groups = [] as string[], isLocal = false } = {},
) {
  const { id } = await createBook(context, { name, contacts: contacts.map(buildContact), groups }, 'created');
  if (isLocal) await context.database.runTransaction((transaction) => markBookLocal(transaction, id));
  return { ...(await getBook(context.database, id)), contacts: await listStoredContacts(context, id) };
}
