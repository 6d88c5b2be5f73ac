import { createServiceContext } from '../../src/services/context';
import { createBook } from '../../src/services/createBook';
import { generateContacts } from '../sampleData/generateContacts';
import { createSampleBooks } from '../sampleData/sampleBooks';
import { installSampleArchive } from './installSampleArchive';
import type { PreviewDevice } from './previewDevice';

export async function installSampleBooks({ adapters, parameters, deviceNumber }: PreviewDevice): Promise<void> {
  const context = await createServiceContext(adapters);
  for (const content of await createSampleBooks(deviceNumber)) await createBook(context, content, 'imported');
  if (deviceNumber === 1) await installSampleArchive(context);

  const contactCount = Number(parameters.get('contacts'));
  if (contactCount > 0) {
    await createBook(
      context,
      { name: 'Directory', contacts: generateContacts(contactCount, 1), groups: [] },
      'imported',
    );
  }
}
