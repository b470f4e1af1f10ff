-- Set when the owner deletes their account, so that their manager keeps sight of the record.
ALTER TABLE people ADD former_owner_id uuid;

ALTER POLICY own ON people USING (
  org_id = (SELECT my_org()) AND (
    owner_id = ANY ((SELECT my_scope())::uuid[])
    OR assignee_id = ANY ((SELECT my_scope())::uuid[])
    OR former_assignee_id = ANY ((SELECT array_remove(my_scope(), my_id()))::uuid[])
    OR former_owner_id = ANY ((SELECT array_remove(my_scope(), my_id()))::uuid[])
  )
);

-- The drafts and unsent changes that each of a member's phones last reported.
ALTER TABLE members ADD unfinished json NOT NULL DEFAULT '[]';

ALTER TABLE accounts ADD reset_code_giver uuid;

ALTER TABLE removed_sessions ADD account_deleted boolean NOT NULL DEFAULT false;
