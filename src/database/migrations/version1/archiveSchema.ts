/** Snapshots and transfer packages. Each lists its photos, so that the file sweep need not read the documents. */
export const ARCHIVE_SCHEMA = `
-- book_id has no foreign key, because a snapshot outlives its book.
CREATE TABLE snapshots (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL,
  book_name TEXT NOT NULL,
  book_revision INTEGER NOT NULL,
  reason TEXT NOT NULL
    CHECK (reason IN ('manual', 'daily', 'beforeDelete', 'beforeRestore', 'beforeMerge', 'beforeDeviceWrite')),
  label TEXT NOT NULL,
  contact_count INTEGER NOT NULL CHECK (contact_count >= 0),
  byte_count INTEGER NOT NULL CHECK (byte_count > 0),
  file_path TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE snapshot_photos (
  snapshot_id TEXT NOT NULL REFERENCES snapshots (id) ON DELETE CASCADE,
  photo_hash TEXT NOT NULL,
  PRIMARY KEY (snapshot_id, photo_hash)
) STRICT, WITHOUT ROWID;

CREATE TABLE transfer_packages (
  id TEXT PRIMARY KEY,
  direction TEXT NOT NULL CHECK (direction IN ('sent', 'received')),
  peer_name TEXT NOT NULL,
  book_name TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('pending', 'offered', 'transferring', 'completed', 'rejected', 'failed')),
  item_count INTEGER NOT NULL CHECK (item_count >= 0),
  bytes INTEGER NOT NULL CHECK (bytes >= 0),
  include_photos INTEGER NOT NULL CHECK (include_photos IN (0, 1)),
  payload_path TEXT UNIQUE,
  is_unread INTEGER NOT NULL CHECK (is_unread IN (0, 1)),
  created_at INTEGER NOT NULL,
  CHECK (direction = 'sent' OR (state = 'completed' AND payload_path IS NOT NULL))
) STRICT;

CREATE TABLE package_photos (
  package_id TEXT NOT NULL REFERENCES transfer_packages (id) ON DELETE CASCADE,
  photo_hash TEXT NOT NULL,
  PRIMARY KEY (package_id, photo_hash)
) STRICT, WITHOUT ROWID;`;
