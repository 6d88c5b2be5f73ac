/** The ties between the local book and the phone's own contacts. */
export const DEVICE_SYNC_SCHEMA = `
-- contact_id has no foreign key: a link outlives its contact as a pending removal.
-- device_contact_id is not unique, because Android can join the cards of two contacts.
-- photo_hash is only compared, so its file may have been swept.
CREATE TABLE device_links (
  contact_id TEXT PRIMARY KEY,
  device_contact_id TEXT NOT NULL,
  is_dirty INTEGER NOT NULL CHECK (is_dirty IN (0, 1)),
  photo_hash TEXT,
  photo_fingerprint TEXT,
  app_baseline TEXT NOT NULL,
  device_baseline TEXT NOT NULL
) STRICT;
CREATE INDEX device_links_dirty ON device_links (contact_id) WHERE is_dirty = 1;

-- With these triggers, counting pending changes reads only the contacts that were written since the last sync.
-- Every write of a contact's content sets book_id.
CREATE TRIGGER contacts_update_dirties_link AFTER UPDATE OF book_id, deleted_at, is_favorite ON contacts BEGIN
  UPDATE device_links SET is_dirty = 1 WHERE contact_id = new.id AND is_dirty = 0;
END;
CREATE TRIGGER contacts_delete_dirties_link AFTER DELETE ON contacts BEGIN
  UPDATE device_links SET is_dirty = 1 WHERE contact_id = old.id AND is_dirty = 0;
END;

-- A row applies only while its contact has the same deleted_at.
CREATE TABLE contacts_trashed_by_sync (
  contact_id TEXT PRIMARY KEY REFERENCES contacts (id) ON DELETE CASCADE,
  deleted_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- A step is inserted before it runs and deleted once it has succeeded. is_open means that its effect is still unknown.
CREATE TABLE device_write_journal (
  contact_id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('add', 'update', 'remove')),
  target_values TEXT CHECK ((target_values IS NULL) = (kind = 'remove')),
  is_open INTEGER NOT NULL DEFAULT 1 CHECK (is_open IN (0, 1))
) STRICT;`;
