ALTER TABLE people
  ADD COLUMN other_emails text[] NOT NULL DEFAULT '{}',
  ADD COLUMN other_phones text[] NOT NULL DEFAULT '{}';
