import { createEmitter } from '../../src/domain/emitter';
import type { DocumentAdapter, IncomingFile } from '../../src/platform/documents';
import type { FakeEnvironment } from './environment';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocuments extends DocumentAdapter {
  sharedFiles: NamedBytes[];
  /** Sets the result of the next `pickFile`. Without one, the picker is cancelled. */
  queuePickedFile(file: NamedBytes): void;
  /** Acts as "Open with" in another app. */
  openFile(file: NamedBytes): void;
}

export function createIncomingFile({ name, bytes }: NamedBytes): IncomingFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes, release: () => undefined };
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createFakeDocuments({ files }: FakeEnvironment): FakeDocuments {
  const pickedFiles: IncomingFile[] = [];
  const sharedFiles: NamedBytes[] = [];
  const openedFiles = createEmitter<IncomingFile>();
  return {
    sharedFiles,
    queuePickedFile: (file) => void pickedFiles.push(createIncomingFile(file)),
    pickFile: async () => pickedFiles.shift() ?? null,
    openFile: (file) => openedFiles.emit(createIncomingFile(file)),
    onFileOpened: openedFiles.subscribe,
    async shareFile({ path }) {
      sharedFiles.push({ name: getFileName(path), bytes: await files.readBytes(path) });
    },
  };
}
