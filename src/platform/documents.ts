import type { Unsubscribe } from '../domain/emitter';

/** A file from outside the app. Check `byteCount` before reading, and call `release` afterwards. */
export interface IncomingFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the system's temporary copy, never the user's file. */
  release(): void;
}

/** A file of the `FileStore` that is handed to another app, which sees the last segment of `path` as its name. */
export interface OutgoingFile {
  path: string;
  mimeType: string;
}

export interface DocumentAdapter {
  /** Resolves null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports each file that another app opens with this one, including the file that launched it. */
  onFileOpened(listener: (file: IncomingFile) => void): Unsubscribe;
  /** Opens the share sheet. It resolves in the same way whether the user shares or cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
}
