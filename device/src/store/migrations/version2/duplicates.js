export default `
  DROP INDEX IF EXISTS people_by_email;
  DROP INDEX IF EXISTS people_by_phone;
  DROP INDEX IF EXISTS people_by_name;
  ALTER TABLE people DROP COLUMN email_norm;
  ALTER TABLE people DROP COLUMN phone_norm;
  UPDATE people SET phone_tail = NULL;
  ALTER TABLE people RENAME COLUMN phone_tail TO match_keys;
  ALTER TABLE people RENAME COLUMN loose_name TO match_terms;

  -- The duplicate check's index: one row for each of a person's match_keys, pointing at its rowid.
  CREATE TABLE person_keys (key INTEGER, person INTEGER, PRIMARY KEY (key, person)) WITHOUT ROWID;
  CREATE TRIGGER people_add_keys AFTER INSERT ON people BEGIN
    INSERT INTO person_keys SELECT value, new.rowid FROM json_each(new.match_keys);
  END;
  CREATE TRIGGER people_drop_keys AFTER DELETE ON people BEGIN
    DELETE FROM person_keys
    WHERE person = old.rowid AND key IN (SELECT value FROM json_each(old.match_keys));
  END;
  -- REPLACE would drop the old row without firing the trigger above.
  CREATE TRIGGER people_replace BEFORE INSERT ON people BEGIN
    DELETE FROM people WHERE id = new.id;
  END;

  -- Records that a merge took off this phone. kept_id is null when the user cannot see that record.
  CREATE TABLE merged_records (
    id TEXT PRIMARY KEY,
    kept_id TEXT,
    name TEXT NOT NULL,
    is_news INTEGER NOT NULL,
    heard_at TEXT NOT NULL
  )`;
