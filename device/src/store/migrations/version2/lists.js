export default `
  ALTER TABLE people ADD COLUMN newly_assigned INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE people ADD COLUMN captor_id TEXT;
  DROP INDEX people_list;
  -- Newest first, so that a search that ranks its matches meets the best ones early. A later
  -- column takes longer to read, and searches are the slowest reads, so theirs come next.
  CREATE INDEX people_list ON people (kind, created_at DESC, id DESC, words, digits, status, interest,
    due, flagged, newly_assigned, owner_id, captor_id, assignee_id, event_id, tags);

  -- The server's row of a follow-up, while a correction in the outbox is laid over it.
  ALTER TABLE history ADD COLUMN confirmed TEXT`;
