import type { SqlReader } from './database';

export interface FileReference {
  kind: 'photoHash' | 'documentPath';
  value: string;
}

/** Returns every file that a row refers to. It is one statement, so no reference can move between tables unseen. */
export function listFileReferences(reader: SqlReader): Promise<FileReference[]> {
  return reader.queryRows(`
    SELECT 'photoHash' AS kind, photo_hash AS value FROM contacts WHERE photo_hash IS NOT NULL
    UNION SELECT 'photoHash', photo_hash FROM snapshot_photos
    UNION SELECT 'photoHash', photo_hash FROM package_photos
    UNION SELECT 'documentPath', file_path FROM snapshots
    UNION SELECT 'documentPath', payload_path FROM transfer_packages WHERE payload_path IS NOT NULL`);
}
