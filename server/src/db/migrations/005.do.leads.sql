ALTER TABLE people ADD newly_assigned boolean NOT NULL DEFAULT false;

-- A converted contact holds copies of its lead's follow-ups and cards, which outlive the lead.
ALTER TABLE follow_ups
  ADD copied_from uuid,
  ADD found jsonb,
  ADD edited_at timestamptz,
  ADD deleted_at timestamptz;
CREATE INDEX follow_ups_by_original ON follow_ups (copied_from) WHERE copied_from IS NOT NULL;

ALTER TABLE images ADD copied_from uuid;
