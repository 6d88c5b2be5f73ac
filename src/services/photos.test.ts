import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { getPhotoPath } from './filePaths';
import { storePhoto } from './photos';

test('storing a photo again repairs a file that a power loss truncated', async () => {
  const device = await createFakeDevice();
  const bytes = Uint8Array.of(1, 2, 3);
  const path = getPhotoPath(await storePhoto(device, bytes));
  await device.files.writeBytes(path, new Uint8Array());

  await storePhoto(device, bytes);

  expect(await device.files.readBytes(path)).toEqual(bytes);
});
