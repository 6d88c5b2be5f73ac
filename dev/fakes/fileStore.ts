import { createEmitter, type Unsubscribe } from '../../src/domain/emitter';
import type { FileStore } from '../../src/platform/storage';
import { concatBytes } from '../../src/protocol/support/bytes';

export const FAKE_FILE_URI_PREFIX = 'file:///documents/';

export interface FakeFileStore extends FileStore {
  /** Limits how many more bytes can be written. An append past the limit stores the part that fits, and rejects. */
  setFreeByteCount(byteCount: number): void;
  /** Returns undefined when the file does not exist. */
  findBytes(path: string): Uint8Array<ArrayBuffer> | undefined;
  listAllPaths(): string[];
  onChange(listener: (path: string) => void): Unsubscribe;
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

export function createFakeFileStore(): FakeFileStore {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const changes = createEmitter<string>();
  let freeByteCount = Infinity;

  function findBytes(path: string): Uint8Array<ArrayBuffer> | undefined {
    const chunks = chunksByPath.get(path);
    return chunks && concatBytes(chunks);
  }

  function listDescendants(directory: string): string[] {
    return [...chunksByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    findBytes,
    async readBytes(path) {
      const bytes = findBytes(path);
      if (!bytes) throw new Error(`ENOENT: ${path} does not exist`);
      return bytes;
    },
    async writeBytes(path, bytes) {
      if (bytes.length > freeByteCount) throw new Error(`ENOSPC: no space left for ${path}`);
      freeByteCount -= bytes.length;
      chunksByPath.set(path, [new Uint8Array(bytes)]);
      changes.emit(path);
    },
    async appendBytes(path, bytes) {
      const chunks = chunksByPath.get(path);
      if (!chunks) throw new Error(`ENOENT: ${path} does not exist`);
      const storedBytes = new Uint8Array(bytes.subarray(0, freeByteCount));
      freeByteCount -= storedBytes.length;
      chunks.push(storedBytes);
      changes.emit(path);
      if (storedBytes.length < bytes.length) throw new Error(`ENOSPC: no space left for ${path}`);
    },
    async getByteCount(path) {
      const chunks = chunksByPath.get(path);
      return chunks ? countBytes(chunks) : null;
    },
    async deletePath(path) {
      for (const filePath of chunksByPath.has(path) ? [path] : listDescendants(path)) {
        chunksByPath.delete(filePath);
        changes.emit(filePath);
      }
    },
    async listPaths(directory) {
      const segmentCount = directory.split('/').length + 1;
      return [...new Set(listDescendants(directory).map((path) => path.split('/', segmentCount).join('/')))];
    },
    getUri: (path) => FAKE_FILE_URI_PREFIX + path,
    listAllPaths: () => [...chunksByPath.keys()],
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
    onChange: changes.subscribe,
  };
}
