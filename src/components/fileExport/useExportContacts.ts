import type { ContactScope } from '../../domain/book';

/** Returns a function that asks for a format and a destination, and exports the contacts of `scope`. */
export function useExportContacts(): (
  scope: ContactScope,
  options?: { includePhotos: boolean; includeNotes: boolean },
) => Promise<void> {
  return () => Promise.reject(new Error('useExportContacts is not implemented'));
}
