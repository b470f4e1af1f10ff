ALTER TABLE people
  ADD COLUMN other_emails text[] NOT NULL DEFAULT '{}',
  ADD COLUMN other_phones text[] NOT NULL DEFAULT '{}';

DROP INDEX people_by_email, people_by_phone;
ALTER TABLE people DROP COLUMN name_key;

-- The duplicate check's index: the keys that core gives each live record. Row rules keep the planner
-- from using an index on an array, hence a table. It has no foreign key, which would slow each push.
CREATE TABLE person_keys (
  key int NOT NULL,
  org_id uuid NOT NULL,
  person_id uuid NOT NULL,
  PRIMARY KEY (key, org_id, person_id)
);
ALTER TABLE person_keys ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
CREATE POLICY system ON person_keys USING ((SELECT reach_is('system')));
CREATE POLICY whole_organisation ON person_keys
  USING ((SELECT reach_is('organisation')) AND org_id = (SELECT my_org()));

CREATE FUNCTION drop_person_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM person_keys WHERE org_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER organisation_drops_keys AFTER DELETE ON organisations
  FOR EACH ROW EXECUTE FUNCTION drop_person_keys();

-- Where this is false, db/refreshKeys.js works the keys out after the migrations.
ALTER TABLE organisations ADD COLUMN has_current_keys boolean NOT NULL DEFAULT false;
ALTER TABLE organisations ALTER has_current_keys SET DEFAULT true;

-- What undoing a merge needs is sent only to those who see the other record too, and goes with it.
ALTER TABLE timeline_entries ADD COLUMN about_id uuid,
  ADD FOREIGN KEY (about_id, org_id) REFERENCES people ON DELETE CASCADE;
CREATE INDEX timeline_entries_by_subject ON timeline_entries (about_id) WHERE about_id IS NOT NULL;
ALTER POLICY own ON timeline_entries USING (
  EXISTS (
    SELECT FROM people WHERE org_id = timeline_entries.org_id AND id = timeline_entries.person_id OFFSET 0
  ) AND (about_id IS NULL OR EXISTS (
    SELECT FROM people WHERE org_id = timeline_entries.org_id AND id = timeline_entries.about_id OFFSET 0
  ))
);

-- A follow-up or an entry left this record when a merge was undone. Whoever sees the record is told.
ALTER TABLE departures ADD COLUMN history_id uuid, ALTER member_id DROP NOT NULL;
CREATE POLICY own_history ON departures FOR SELECT USING (history_id IS NOT NULL AND EXISTS (
  SELECT FROM people WHERE org_id = departures.org_id AND id = departures.person_id OFFSET 0
));
