import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../storage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** On a full disk, Android's `File.write` can store fewer bytes without throwing. */
function assertByteCount(file: File, expectedByteCount: number): void {
  if (file.size !== expectedByteCount) {
    throw new Error(`ENOSPC: ${file.name} holds ${file.size} bytes, expected ${expectedByteCount}`);
  }
}

export function createNativeFileStore(): FileStore {
  return {
    readBytes: async (path) => getFile(path).bytes(),
    async writeBytes(path, bytes) {
      const partialFile = getFile(`${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      if (bytes.length > 0) partialFile.write(bytes);
      assertByteCount(partialFile, bytes.length);
      partialFile.moveSync(getFile(path), { overwrite: true });
    },
    async appendBytes(path, bytes) {
      // On a full disk a handle throws, whereas `File.write` with `append` raises an uncatchable NSException on iOS.
      const handle = getFile(path).open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
      if (exists) (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
    },
    async listPaths(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map((entry) => `${directoryPath}/${entry.name}`) : [];
    },
    getUri: (path) => getFile(path).uri,
  };
}
