// In people and events, `doc` is what the user sees: the server's row with the outbox laid over it.
// While those differ, `confirmed` holds the server's row, or 'null' when it has none yet.
export default `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE people (
    id TEXT PRIMARY KEY,
    kind TEXT, -- null once deleted, which takes the row out of every list
    created_at TEXT NOT NULL,
    status TEXT,
    interest TEXT,
    owner_id TEXT,
    assignee_id TEXT,
    event_id TEXT,
    due TEXT, -- an open lead's next follow-up
    flagged INTEGER NOT NULL,
    tags TEXT NOT NULL,
    words TEXT NOT NULL,
    digits TEXT NOT NULL,
    email_norm TEXT,
    phone_norm TEXT,
    phone_tail TEXT,
    loose_name TEXT,
    contact_id TEXT,
    merged_into TEXT,
    confirmed TEXT,
    doc TEXT NOT NULL
  );
  -- Lists, filters and searches read this index alone, and never the wide rows.
  CREATE INDEX people_list ON people (kind, created_at, id, status, interest, due, flagged,
    owner_id, assignee_id, event_id, tags, words, digits);
  -- Counting a kind reads this, which is a twentieth of the size.
  CREATE INDEX people_by_kind ON people (kind);
  CREATE INDEX people_by_email ON people (email_norm) WHERE email_norm IS NOT NULL;
  CREATE INDEX people_by_phone ON people (phone_tail) WHERE phone_tail IS NOT NULL;
  CREATE INDEX people_by_name ON people (loose_name) WHERE loose_name IS NOT NULL;
  CREATE INDEX people_by_contact ON people (contact_id) WHERE contact_id IS NOT NULL;
  CREATE INDEX people_by_merge ON people (merged_into) WHERE merged_into IS NOT NULL;

  CREATE TABLE events (id TEXT PRIMARY KEY, confirmed TEXT, doc TEXT NOT NULL);

  -- Follow-ups and timeline entries. A local row comes from the outbox.
  CREATE TABLE history (
    id TEXT PRIMARY KEY,
    person_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    is_local INTEGER NOT NULL,
    doc TEXT NOT NULL
  );
  CREATE INDEX history_by_person ON history (person_id);

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    table_name TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    label TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    created_at TEXT NOT NULL
  );
  CREATE INDEX outbox_by_state ON outbox (state);

  CREATE TABLE outbox_subjects (
    position INTEGER NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (position, record_id)
  ) WITHOUT ROWID;
  CREATE INDEX outbox_by_subject ON outbox_subjects (record_id);
  CREATE TRIGGER outbox_drops_subjects AFTER DELETE ON outbox BEGIN
    DELETE FROM outbox_subjects WHERE position = old.position;
  END;

  -- What the answers to pushes said, until a pull has brought those records.
  CREATE TABLE versions_heard (id TEXT PRIMARY KEY, version INTEGER) WITHOUT ROWID;

  -- Card images as base64: the upload queue and the cache. One is uploaded for person_id and shown
  -- on holder_id; they differ when the capture was merged as it was saved.
  CREATE TABLE images (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    person_id TEXT NOT NULL,
    holder_id TEXT NOT NULL,
    path TEXT,
    label TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    created_at TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX images_by_state ON images (state, person_id);
  CREATE INDEX images_by_holder ON images (holder_id);
  CREATE INDEX images_by_path ON images (path);

  CREATE TABLE drafts (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, doc TEXT NOT NULL);
  CREATE TABLE draft_images (id TEXT PRIMARY KEY, data TEXT NOT NULL);`;
