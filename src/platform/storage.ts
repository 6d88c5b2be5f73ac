export type SqlValue = string | number | null;

/** One SQLite connection. Calls that are not awaited have no order; `src/database` serializes them. */
export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  executeStatement(sql: string, parameters: readonly SqlValue[]): Promise<number>;
  queryRows<TRow>(sql: string, parameters: readonly SqlValue[]): Promise<TRow[]>;
}

/** The app's private files. Every `path` is relative, because the absolute location changes across iOS updates. */
export interface FileStore {
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates parent directories. A failed write leaves no partial file at `path`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to an existing file. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the paths of the files and directories directly in `directory`, or none when it is missing. */
  listPaths(directory: string): Promise<string[]>;
  /** Returns the URI under which image views and other native modules can read the file. */
  getUri(path: string): string;
}

/** Small values that can be lost without losing user data. */
export interface FlagStore {
  getFlag(key: string): Promise<string | null>;
  setFlag(key: string, value: string): Promise<void>;
}
