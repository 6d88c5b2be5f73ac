import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { MAX_FILE_BYTE_COUNT } from '../domain/limits';
import { stageIncomingFile } from './stageIncomingFile';

test('refuses a file past the size limit without reading it', async () => {
  const file = { name: 'Huge.vcf', byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes: jest.fn(), release: jest.fn() };

  await expect(stageIncomingFile(await createFakeDevice(), file)).rejects.toMatchObject({ code: 'fileTooLarge' });

  expect(file.readBytes).not.toHaveBeenCalled();
});
