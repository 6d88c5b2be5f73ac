export const disk = {
  bytesByUri: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
  freeByteCount: Infinity,
  openHandleCount: 0,
};

export function resetDisk() {
  Object.assign(disk, { bytesByUri: new Map(), directoryUris: new Set(), freeByteCount: Infinity, openHandleCount: 0 });
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function listUris() {
  return [...disk.bytesByUri.keys(), ...disk.directoryUris];
}

class Entry {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return listUris().includes(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
    for (const uri of listUris().filter((otherUri) => `${otherUri}/`.startsWith(`${this.uri}/`))) {
      disk.bytesByUri.delete(uri);
      disk.directoryUris.delete(uri);
    }
  }
}

class Directory extends Entry {
  list() {
    if (!this.exists) throw new Error(`uri ${this.uri} does not exist`);
    return listUris().flatMap((uri) => (getParentUri(uri) === this.uri ? [new Entry(uri)] : []));
  }
}

class File extends Entry {
  get size() {
    return disk.bytesByUri.get(this.uri)?.length ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`uri ${this.uri} already exists`);
    for (let uri = getParentUri(this.uri); uri !== Paths.document; uri = getParentUri(uri)) {
      if (!intermediates && !disk.directoryUris.has(uri)) throw new Error(`uri ${uri} does not exist`);
      disk.directoryUris.add(uri);
    }
    disk.bytesByUri.set(this.uri, new Uint8Array());
  }

  bytesSync() {
    const bytes = disk.bytesByUri.get(this.uri);
    if (!bytes) throw new Error(`uri ${this.uri} does not exist`);
    return bytes;
  }

  async bytes() {
    return this.bytesSync();
  }

  /** As on Android, a full disk truncates the write without an error. */
  write(bytes: Uint8Array) {
    disk.bytesByUri.set(this.uri, bytes.slice(0, disk.freeByteCount));
  }

  open(mode: string) {
    const keptBytes = mode === FileMode.Append ? this.bytesSync() : [];
    disk.openHandleCount += 1;
    return {
      writeBytes: (bytes: Uint8Array) => {
        if (bytes.length > disk.freeByteCount) throw new Error('No space left on device');
        disk.bytesByUri.set(this.uri, Uint8Array.of(...keptBytes, ...bytes));
      },
      close() {
        disk.openHandleCount -= 1;
      },
    };
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`uri ${destination.uri} already exists`);
    disk.bytesByUri.set(destination.uri, this.bytesSync());
    this.delete();
  }
}

const FileMode = { Append: 'wa' };

const Paths = {
  document: 'file:///documents',
  join: (...segments: string[]) => segments.join('/'),
  info: (uri: string) => ({ exists: new Entry(uri).exists, isDirectory: disk.directoryUris.has(uri) }),
};

/** Simulates the part of expo-file-system that the file store uses, on `disk`. */
export const expoFileSystem = { Directory, File, FileMode, Paths };
