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
