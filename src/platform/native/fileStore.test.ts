import { disk, resetDisk } from '../../../test/nativeModules/expoFileSystem';
import { isDiskFullError } from '../../domain/errors';
import { createNativeFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/nativeModules/expoFileSystem').expoFileSystem);

const PATH = 'temporary/1/Work.vcf';
const BYTES = Uint8Array.of(1, 2, 3);
const files = createNativeFileStore();

beforeEach(resetDisk);

test('writes a file into a missing directory, and leaves no partial file', async () => {
  await files.writeBytes(PATH, BYTES);

  expect(await files.readBytes(PATH)).toEqual(BYTES);
  expect(await files.listPaths('temporary/1')).toEqual([PATH]);
});

test('replaces an existing file', async () => {
  await files.writeBytes(PATH, BYTES);

  await files.writeBytes(PATH, new Uint8Array());

  expect(await files.getByteCount(PATH)).toBe(0);
});

test('appends to the end of a file', async () => {
  await files.writeBytes(PATH, BYTES);

  await files.appendBytes(PATH, Uint8Array.of(4));

  expect(await files.readBytes(PATH)).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test('reports a truncated write as a full disk, and leaves no file at the path', async () => {
  disk.freeByteCount = 1;

  expect(await files.writeBytes(PATH, BYTES).catch(isDiskFullError)).toBe(true);
  expect(await files.getByteCount(PATH)).toBeNull();
});

test('reports a failed append as a full disk, and closes its handle', async () => {
  await files.writeBytes(PATH, BYTES);
  disk.freeByteCount = 0;

  expect(await files.appendBytes(PATH, BYTES).catch(isDiskFullError)).toBe(true);
  expect(disk.openHandleCount).toBe(0);
});

test('deletes a directory with its content', async () => {
  await files.writeBytes(PATH, BYTES);

  await files.deletePath('temporary/1');

  expect(await files.listPaths('temporary')).toEqual([]);
});

test('ignores the deletion of a missing path', async () => {
  await expect(files.deletePath(PATH)).resolves.toBeUndefined();
});

test('lists no paths for a missing directory', async () => {
  expect(await files.listPaths('photos')).toEqual([]);
});
