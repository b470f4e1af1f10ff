export default `
  -- Version 1 went without these during a long first pull, which may have been cut off.
  CREATE INDEX IF NOT EXISTS people_by_email ON people (email_norm) WHERE email_norm IS NOT NULL;
  CREATE INDEX IF NOT EXISTS people_by_phone ON people (phone_tail) WHERE phone_tail IS NOT NULL;
  CREATE INDEX IF NOT EXISTS people_by_name ON people (loose_name) WHERE loose_name IS NOT NULL;
  DELETE FROM meta WHERE key = 'deferredIndexes';`;
