-- When each edited field was last set, and when each item was applied. After a restored backup
-- phones send their work again in any order, and these put it back in the first one.
ALTER TABLE people ADD field_times json;
ALTER TABLE events ADD field_times json;
ALTER TABLE receipts ADD applied_at timestamptz;
