export const CONTACT_SCHEMA = `
-- A deleted book keeps its row while Trash holds any of its contacts or groups.
CREATE TABLE books (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  is_local INTEGER NOT NULL DEFAULT 0 CHECK (is_local IN (0, 1)),
  source TEXT NOT NULL CHECK (source IN ('created', 'imported', 'received', 'restored')),
  cover_index INTEGER NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0,
  contact_count INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  CHECK (is_local = 0 OR deleted_at IS NULL)
) STRICT;
CREATE UNIQUE INDEX books_single_local ON books (is_local) WHERE is_local = 1;

CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books (id),
  deleted_at INTEGER,
  updated_at INTEGER NOT NULL,
  name_prefix TEXT NOT NULL,
  first_name TEXT NOT NULL,
  middle_name TEXT NOT NULL,
  last_name TEXT NOT NULL,
  name_suffix TEXT NOT NULL,
  nickname TEXT NOT NULL,
  phonetic_first_name TEXT NOT NULL,
  phonetic_middle_name TEXT NOT NULL,
  phonetic_last_name TEXT NOT NULL,
  company TEXT NOT NULL,
  department TEXT NOT NULL,
  job_title TEXT NOT NULL,
  notes TEXT NOT NULL,
  birthday TEXT CHECK (birthday GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]' OR birthday GLOB '--[01][0-9]-[0-3][0-9]'),
  photo_hash TEXT CHECK (length(photo_hash) = 64),
  is_favorite INTEGER NOT NULL CHECK (is_favorite IN (0, 1)),
  is_reminder_enabled INTEGER NOT NULL CHECK (is_reminder_enabled IN (0, 1)),
  -- The remaining columns are derived on write.
  display_name TEXT NOT NULL,
  subtitle TEXT NOT NULL,
  is_company INTEGER NOT NULL,
  section_index INTEGER NOT NULL,
  sort_key TEXT NOT NULL,
  search_key TEXT NOT NULL
) STRICT;
CREATE INDEX contacts_by_book ON contacts (book_id, deleted_at);
-- Covers the quick filter, which scans it in list order without reading the table.
CREATE INDEX contacts_in_list_order ON contacts (book_id, section_index, sort_key, id, is_favorite, search_key)
  WHERE deleted_at IS NULL;
CREATE INDEX contacts_in_trash ON contacts (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX contacts_with_photo ON contacts (photo_hash) WHERE photo_hash IS NOT NULL;
CREATE INDEX contacts_by_month_day ON contacts (substr(birthday, -5), is_reminder_enabled)
  WHERE birthday IS NOT NULL AND deleted_at IS NULL;

-- The value of an address is a JSON object of its parts.
CREATE TABLE contact_fields (
  contact_id TEXT NOT NULL REFERENCES contacts (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('phone', 'email', 'address', 'url', 'date', 'relation', 'messenger', 'custom')),
  label TEXT NOT NULL,
  value TEXT NOT NULL CHECK (value <> ''),
  PRIMARY KEY (contact_id, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE contact_groups (
  id TEXT PRIMARY KEY,
  book_id TEXT NOT NULL REFERENCES books (id),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  name_key TEXT NOT NULL,
  deleted_at INTEGER
) STRICT;
CREATE UNIQUE INDEX contact_groups_unique_name ON contact_groups (book_id, name_key) WHERE deleted_at IS NULL;

CREATE TABLE group_members (
  group_id TEXT NOT NULL REFERENCES contact_groups (id) ON DELETE CASCADE,
  contact_id TEXT NOT NULL REFERENCES contacts (id) ON DELETE CASCADE,
  PRIMARY KEY (group_id, contact_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX group_members_by_contact ON group_members (contact_id);`;
