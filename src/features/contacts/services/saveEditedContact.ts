import { readContacts } from '../../../database/contactReads';
import type { ContactRecord } from '../../../domain/contact';
import { saveContacts } from '../../../services/contacts';
import type { ServiceContext } from '../../../services/context';

/** Saves only the fields in which `edited` differs from `original`, so that a sync during the edit is not undone. */
export async function saveEditedContact(
  context: ServiceContext,
  bookId: string,
  original: ContactRecord,
  edited: ContactRecord,
): Promise<void> {
  const [current = original] = await readContacts(context.database, [original.id]);
  const changedFields = Object.entries(edited).filter(
    ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(original[fieldName as keyof ContactRecord]),
  );
  await saveContacts(context, bookId, [{ ...current, ...Object.fromEntries(changedFields) }]);
}
