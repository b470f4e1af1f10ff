-- Every change takes its number from this sequence while its organisation's row is locked, so
-- within an organisation the numbers follow the order of commits and a cursor skips nothing.
CREATE SEQUENCE change_seq;

CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  country text NOT NULL,
  currency text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  revision text,
  purged_seq bigint NOT NULL DEFAULT 0
);

-- One row per commit. A phone that names a revision missing here has seen a history that a
-- restored backup lost.
CREATE TABLE revisions (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  revision text NOT NULL,
  PRIMARY KEY (org_id, revision)
);

CREATE TABLE invite_codes (
  org_id uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
  code text NOT NULL UNIQUE
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  org_id uuid REFERENCES organisations ON DELETE SET NULL,
  reset_code_hash text,
  reset_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  used_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);

-- Ended sessions of people who left their team, so that a phone is told however late it asks.
CREATE TABLE removed_sessions (token_hash text PRIMARY KEY);

-- A removed member stays as an inactive row, so their name and their place under a manager hold.
CREATE TABLE members (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  id uuid NOT NULL,
  display_name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('organiser', 'manager', 'staff')),
  manager_id uuid CHECK (manager_id <> id),
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_synced_at timestamptz,
  scope_version int NOT NULL DEFAULT 1,
  seq bigint NOT NULL DEFAULT nextval('change_seq'),
  PRIMARY KEY (org_id, id)
);

CREATE TABLE events (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  venue text,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  cost_cents bigint NOT NULL CHECK (cost_cents >= 0),
  currency text NOT NULL,
  member_ids uuid[] NOT NULL,
  created_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  version int NOT NULL,
  seq bigint NOT NULL DEFAULT nextval('change_seq'),
  PRIMARY KEY (org_id, id)
);

CREATE TABLE people (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  id uuid NOT NULL,
  seq bigint NOT NULL DEFAULT nextval('change_seq'),
  owner_id uuid NOT NULL,
  assignee_id uuid,
  -- Set when the assignee is removed, so that their manager keeps sight of the lead.
  former_assignee_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  kind text NOT NULL CHECK (kind IN ('contact', 'lead')),
  status text CHECK (status IN ('new', 'contacted', 'qualified', 'won', 'lost')),
  interest text CHECK (interest IN ('hot', 'warm', 'cold')),
  event_id uuid,
  next_follow_up date,
  deal_value_cents bigint CHECK (deal_value_cents >= 0),
  deal_currency text,
  first_name text NOT NULL,
  last_name text,
  company text,
  job_title text,
  email text,
  email_norm text COLLATE "C",
  phone text,
  phone_norm text COLLATE "C",
  name_key text COLLATE "C",
  website text,
  notes text NOT NULL,
  tags text[] NOT NULL,
  source text NOT NULL CHECK (source IN ('scan', 'manual')),
  card_image_path text,
  merged_into uuid,
  converted_from uuid,
  converted_at timestamptz,
  contact_id uuid,
  possible_duplicate boolean NOT NULL,
  distinct_from uuid[] NOT NULL,
  version int NOT NULL,
  PRIMARY KEY (id, org_id),
  CONSTRAINT reachable CHECK (email IS NOT NULL OR phone IS NOT NULL),
  CONSTRAINT lead_has_status CHECK (kind = 'contact' OR status IS NOT NULL),
  CONSTRAINT contact_has_no_pipeline
    CHECK (kind = 'lead' OR num_nonnulls(status, assignee_id, interest, deal_value_cents) = 0),
  CONSTRAINT won_has_value CHECK (status <> 'won' OR deal_value_cents IS NOT NULL),
  CONSTRAINT value_has_currency CHECK ((deal_value_cents IS NULL) = (deal_currency IS NULL))
);
-- Until statistics catch up, the planner takes an organisation for small, and would read all of it
-- to find one row. So keys start with the id, and only a query that says `seq > 0` gets this index.
CREATE INDEX people_feed ON people (org_id, seq) WHERE seq > 0;
CREATE INDEX people_by_email ON people (email_norm) WHERE email_norm IS NOT NULL;
CREATE INDEX people_by_phone ON people (phone_norm) WHERE phone_norm IS NOT NULL;
CREATE INDEX people_by_name ON people (name_key) WHERE name_key IS NOT NULL;
CREATE INDEX people_by_event ON people (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX people_by_contact ON people (contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX people_deleted ON people (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE FUNCTION refuse_kind_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = 'the kind of a record never changes';
END $$;

CREATE TRIGGER kind_never_changes BEFORE UPDATE OF kind ON people
  FOR EACH ROW WHEN (OLD.kind <> NEW.kind) EXECUTE FUNCTION refuse_kind_change();

CREATE TABLE follow_ups (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  person_id uuid NOT NULL,
  author_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('call', 'email', 'meeting', 'message', 'note')),
  outcome text NOT NULL,
  done_at timestamptz NOT NULL,
  done_on date NOT NULL,
  next_date date,
  created_at timestamptz NOT NULL,
  seq bigint NOT NULL DEFAULT nextval('change_seq'),
  PRIMARY KEY (id, org_id),
  FOREIGN KEY (person_id, org_id) REFERENCES people ON DELETE CASCADE
);
CREATE INDEX follow_ups_feed ON follow_ups (org_id, seq) WHERE seq > 0;
CREATE INDEX follow_ups_by_person ON follow_ups (person_id);

-- What the app itself writes on a timeline: status changes, reassignments, merges.
CREATE TABLE timeline_entries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  person_id uuid NOT NULL,
  author_id uuid NOT NULL,
  type text NOT NULL,
  detail json NOT NULL,
  created_at timestamptz NOT NULL,
  seq bigint NOT NULL DEFAULT nextval('change_seq'),
  PRIMARY KEY (id, org_id),
  FOREIGN KEY (person_id, org_id) REFERENCES people ON DELETE CASCADE
);
CREATE INDEX timeline_entries_feed ON timeline_entries (org_id, seq) WHERE seq > 0;
CREATE INDEX timeline_entries_by_person ON timeline_entries (person_id);

CREATE TABLE images (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  person_id uuid NOT NULL,
  content_type text NOT NULL,
  sha256 text NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (id, org_id),
  FOREIGN KEY (person_id, org_id) REFERENCES people ON DELETE CASCADE
);
CREATE INDEX images_by_person ON images (person_id);
ALTER TABLE images ALTER bytes SET STORAGE EXTERNAL;

-- A record stopped being this member's. Whoever saw it only through them must drop it.
CREATE TABLE departures (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  seq bigint NOT NULL DEFAULT nextval('change_seq'),
  person_id uuid NOT NULL,
  member_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, seq)
);

-- The outbox items that were applied. They are never purged: a phone may repeat one at any time.
CREATE TABLE receipts (
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  item_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (item_id, member_id, org_id)
);

-- Counters for the rate limits. They are not worth a write to disk, so a crash empties them.
CREATE UNLOGGED TABLE attempts (
  key text COLLATE "C" PRIMARY KEY,
  count int NOT NULL,
  ends_at timestamptz NOT NULL
);

-- Messages between server processes that are too large for a notification. socket.io names it.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
