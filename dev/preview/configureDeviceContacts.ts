import { markBookLocal } from '../../src/database/books';
import { createServiceContext } from '../../src/services/context';
import { createBook } from '../../src/services/createBook';
import { createSamplePhoneContacts } from '../sampleData/sampleBooks';
import type { PreviewDevice } from './previewDevice';

export async function configureDeviceContacts({
  adapters,
  deviceNumber,
  needsSampleData,
}: PreviewDevice): Promise<void> {
  if (!needsSampleData) return;
  const context = await createServiceContext(adapters);
  const book = await createBook(
    context,
    { name: 'Local', contacts: await createSamplePhoneContacts(deviceNumber), groups: [] },
    'imported',
  );
  await context.database.runTransaction((transaction) => markBookLocal(transaction, book.id));
}
