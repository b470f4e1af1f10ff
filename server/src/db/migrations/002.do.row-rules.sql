-- Who sees which rows. The rules read settings that last for one transaction; with none set, no
-- row is visible. They are forced, so they bind the tables' owner and need no extra database role.
--
-- crm.reach is one of:
--   own           the member's own scope, read only
--   organisation  every row of one organisation: organisers, and storing what the rules approved
--   system        accounts, sessions and upkeep

CREATE FUNCTION my_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('crm.member_id', true), '')::uuid;

CREATE FUNCTION my_org() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('crm.org_id', true), '')::uuid;

-- The member and, for a manager, their direct and indirect reports.
CREATE FUNCTION my_scope() RETURNS uuid[] LANGUAGE sql STABLE
  RETURN nullif(current_setting('crm.scope', true), '')::uuid[];

CREATE FUNCTION reach_is(wanted text) RETURNS boolean LANGUAGE sql STABLE
  RETURN coalesce(current_setting('crm.reach', true) = wanted, false);

-- Makes the rest of the transaction run as the member behind a session. A writer first locks the
-- organisation, so its role and scope cannot change under it.
CREATE FUNCTION act_as(session_hash text, writing boolean) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  account record;
  organisation organisations;
  member members;
  scope uuid[];
  locked uuid;
BEGIN
  PERFORM set_config('crm.reach', 'system', true);
  IF writing THEN
    SELECT id INTO locked FROM organisations WHERE id = (
      SELECT org_id FROM accounts JOIN sessions ON account_id = id WHERE token_hash = session_hash
    ) FOR NO KEY UPDATE;
  END IF;

  SELECT id, org_id, email, display_name, used_at < now() - interval '1 minute' AS is_idle
    INTO account FROM accounts JOIN sessions ON account_id = id
    WHERE token_hash = session_hash AND expires_at > now();
  SELECT * INTO member FROM members WHERE org_id = account.org_id AND id = account.id AND active;
  -- The account joined an organisation between the two reads.
  IF writing AND member.id IS NOT NULL AND member.org_id IS DISTINCT FROM locked THEN
    RETURN act_as(session_hash, writing);
  END IF;
  SELECT * INTO organisation FROM organisations WHERE id = member.org_id;

  IF member.role = 'manager' THEN
    WITH RECURSIVE team(id) AS (
      SELECT member.id
      UNION
      SELECT report.id FROM members report JOIN team ON report.manager_id = team.id
        WHERE report.org_id = member.org_id
    ) SELECT array_agg(id) INTO scope FROM team;
  ELSIF member.id IS NOT NULL THEN
    scope := ARRAY[member.id];
  END IF;

  PERFORM set_config('crm.member_id', coalesce(member.id::text, ''), true),
          set_config('crm.org_id', coalesce(member.org_id::text, ''), true),
          set_config('crm.scope', coalesce(scope::text, ''), true),
          set_config('crm.reach',
                     CASE member.role WHEN 'organiser' THEN 'organisation' ELSE 'own' END, true);

  IF account.id IS NULL THEN RETURN NULL; END IF;
  RETURN json_build_object(
    'account', to_json(account),
    'actor', CASE WHEN member.id IS NOT NULL THEN to_json(member) END,
    'organisation', CASE WHEN member.id IS NOT NULL THEN to_json(organisation) END
  );
END $$;

-- Each call below is wrapped in a SELECT, so it runs once per query and not once per row.
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['accounts', 'sessions', 'removed_sessions', 'attempts',
    'organisations', 'revisions', 'invite_codes', 'members', 'events', 'people', 'follow_ups',
    'timeline_entries', 'images', 'departures', 'receipts']
  LOOP
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', name);
    EXECUTE format($policy$CREATE POLICY system ON %I USING ((SELECT reach_is('system')))$policy$, name);
    CONTINUE WHEN name IN ('accounts', 'sessions', 'removed_sessions', 'attempts');
    EXECUTE format(
      $policy$CREATE POLICY whole_organisation ON %I
        USING ((SELECT reach_is('organisation')) AND %I = (SELECT my_org()))$policy$,
      name, CASE name WHEN 'organisations' THEN 'id' ELSE 'org_id' END);
  END LOOP;
END $$;

CREATE POLICY own ON organisations FOR SELECT USING (id = (SELECT my_org()));
CREATE POLICY own ON revisions FOR SELECT USING (org_id = (SELECT my_org()));
CREATE POLICY own ON members FOR SELECT USING (org_id = (SELECT my_org()));
CREATE POLICY own ON events FOR SELECT USING (org_id = (SELECT my_org()));

CREATE POLICY own ON people FOR SELECT USING (
  org_id = (SELECT my_org()) AND (
    owner_id = ANY ((SELECT my_scope())::uuid[])
    OR assignee_id = ANY ((SELECT my_scope())::uuid[])
    OR former_assignee_id = ANY ((SELECT array_remove(my_scope(), my_id()))::uuid[])
  )
);

-- OFFSET 0 keeps each check one index look-up. Without it the planner may hash all of people.
CREATE POLICY own ON follow_ups FOR SELECT USING (EXISTS (
  SELECT FROM people WHERE org_id = follow_ups.org_id AND id = follow_ups.person_id OFFSET 0
));
CREATE POLICY own ON timeline_entries FOR SELECT USING (EXISTS (
  SELECT FROM people WHERE org_id = timeline_entries.org_id AND id = timeline_entries.person_id OFFSET 0
));
CREATE POLICY own ON images FOR SELECT USING (EXISTS (
  SELECT FROM people WHERE org_id = images.org_id AND id = images.person_id OFFSET 0
));

CREATE POLICY own ON departures FOR SELECT
  USING (org_id = (SELECT my_org()) AND member_id = ANY ((SELECT my_scope())::uuid[]));
CREATE POLICY own ON receipts FOR SELECT
  USING (org_id = (SELECT my_org()) AND member_id = (SELECT my_id()));

-- socket.io's adapter works outside the transactions above, each of which sets a reach.
ALTER TABLE socket_io_attachments ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
CREATE POLICY adapter ON socket_io_attachments
  USING (coalesce(current_setting('crm.reach', true), '') = '');
