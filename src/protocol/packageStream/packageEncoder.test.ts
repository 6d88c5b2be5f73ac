import { buildContact } from '../../../test/factories';
import { MAX_FILE_BYTE_COUNT } from '../../domain/limits';
import { encodePackage } from './packageEncoder';

test('refuses photos that exceed the limit together with the inflated document', async () => {
  const content = { name: 'Work', groups: [], contacts: [buildContact({ notes: 'a'.repeat(100_000) })] };
  const photo = { byteCount: MAX_FILE_BYTE_COUNT - 50_000, readBytes: jest.fn() };

  await expect(encodePackage(content, [photo])).rejects.toMatchObject({ code: 'fileTooLarge' });
});
