export const DUPLICATE_SCHEMA = `
-- Contacts that share a dismissal_id were marked "Not duplicates" together: one row per contact, not one per pair.
CREATE TABLE duplicate_dismissals (
  dismissal_id TEXT NOT NULL,
  contact_id TEXT NOT NULL REFERENCES contacts (id) ON DELETE CASCADE,
  PRIMARY KEY (dismissal_id, contact_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX duplicate_dismissals_by_contact ON duplicate_dismissals (contact_id);`;
