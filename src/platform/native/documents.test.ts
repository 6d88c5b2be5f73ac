import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, getInitialURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFakeFileStore } from '../../../dev/fakes/fileStore';
import type { DocumentAdapter, IncomingFile } from '../documents';
import { createNativeDocuments } from './documents';

const mockBytesByUri = new Map<string, Uint8Array>();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///var/app/Documents', join: (...segments: string[]) => segments.join('/') },
  File: function File(uri: string) {
    return {
      name: uri.split('/').at(-1),
      exists: mockBytesByUri.has(uri),
      size: mockBytesByUri.get(uri)?.length ?? null,
      bytes: async () => mockBytesByUri.get(uri),
      delete: () => mockBytesByUri.delete(uri),
    };
  },
}));

const files = createFakeFileStore();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(addEventListener).mockReturnValue({ remove: jest.fn() });
  jest.mocked(getInitialURL).mockResolvedValue(null);
  mockBytesByUri.clear();
  Platform.OS = 'ios';
});

function pickFileAt(uri: string) {
  mockBytesByUri.set(uri, Uint8Array.of(1, 2));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Choir.csv' }] });
  return createNativeDocuments(files).pickFile();
}

async function collectOpenedFiles(documents: DocumentAdapter = createNativeDocuments(files)) {
  const openedFiles: IncomingFile[] = [];
  documents.onFileOpened((file) => openedFiles.push(file));
  await new Promise(setImmediate);
  return openedFiles;
}

async function openUrl(url: string) {
  mockBytesByUri.set(url, Uint8Array.of(1));
  const openedFiles = await collectOpenedFiles();
  jest.mocked(addEventListener).mock.calls[0][1]({ url });
  return openedFiles;
}

test('reads a picked file under the name that the user saw', async () => {
  const file = await pickFileAt('file:///cache/DocumentPicker/1.csv');

  expect(file).toMatchObject({ name: 'Choir.csv', byteCount: 2 });
  expect(await file.readBytes()).toEqual(Uint8Array.of(1, 2));
});

test('resolves null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createNativeDocuments(files).pickFile()).toBeNull();
});

test('deletes the cache copy of a file picked on iOS', async () => {
  (await pickFileAt('file:///cache/DocumentPicker/1.csv')).release();

  expect(mockBytesByUri.size).toBe(0);
});

test('neither copies nor deletes a file picked on Android', async () => {
  Platform.OS = 'android';

  (await pickFileAt('content://downloads/document/1')).release();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect(mockBytesByUri.size).toBe(1);
});

test.each([
  ['file:///private/var/app/Documents/Inbox/Ann.vcf', true],
  ['file:///storage/Download/Inbox/Ann.vcf', false],
  ['content://mail/attachment/1', false],
])('releasing the opened file %s deletes it: %s', async (url, isDeleted) => {
  const [file] = await openUrl(url);

  file.release();

  expect(mockBytesByUri.has(url)).toBe(!isDeleted);
});

test('ignores a link that is not a file', async () => {
  expect(await openUrl('cardshelf://expo-development-client')).toEqual([]);
});

test('on iOS, reports the file that launched the app to the first listener only', async () => {
  jest.mocked(getInitialURL).mockResolvedValue('content://mail/Ann.vcf');
  const documents = createNativeDocuments(files);

  expect(await collectOpenedFiles(documents)).toMatchObject([{ name: 'Ann.vcf' }]);
  expect(await collectOpenedFiles(documents)).toEqual([]);
});

test('on Android, reports the file that launched a second activity in the same process', async () => {
  Platform.OS = 'android';
  const documents = createNativeDocuments(files);
  await collectOpenedFiles(documents);

  jest.mocked(getInitialURL).mockResolvedValue('content://mail/Ann.vcf');

  expect(await collectOpenedFiles(documents)).toMatchObject([{ name: 'Ann.vcf' }]);
});

test('shares a stored file by its URI', async () => {
  await createNativeDocuments(files).shareFile({ path: 'temporary/Work.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith(files.getUri('temporary/Work.csv'), { mimeType: 'text/csv' });
});
