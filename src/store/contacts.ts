import type { UseQueryResult } from '@tanstack/react-query';
import { findContact } from '../database/contactReads';
import type { Contact } from '../domain/contact';
import { useDatabaseQuery } from './queries';

/** The data is null for a contact that does not exist or is in Trash. */
export function useContact(contactId: string): UseQueryResult<Contact | null> {
  // Without a cache, an editor never starts from the values before an earlier save.
  return useDatabaseQuery(['contact', contactId], ({ database }) => findContact(database, contactId), { gcTime: 0 });
}
