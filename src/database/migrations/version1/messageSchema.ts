export const MESSAGE_SCHEMA = `
CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  channel TEXT NOT NULL CHECK (channel IN ('sms', 'email', 'wechat')),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  subject TEXT CHECK (subject IS NULL OR channel = 'email'),
  body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 5000),
  updated_at INTEGER NOT NULL
) STRICT;

-- At most one row: the send in progress.
CREATE TABLE bulk_sends (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  channel TEXT NOT NULL CHECK (channel IN ('sms', 'email', 'wechat')),
  mode TEXT NOT NULL CHECK (mode IN ('individual', 'batch')),
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  current_index INTEGER NOT NULL DEFAULT 0 CHECK (current_index >= 0)
) STRICT;

-- recipients is a JSON array, copied at the start so that the send stays as it was previewed.
CREATE TABLE bulk_send_deliveries (
  delivery_index INTEGER PRIMARY KEY,
  bulk_send_id INTEGER NOT NULL DEFAULT 1 REFERENCES bulk_sends (id) ON DELETE CASCADE,
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'opened', 'sent', 'cancelled')),
  recipients TEXT NOT NULL CHECK (json_array_length(recipients) BETWEEN 1 AND 100)
) STRICT;`;
