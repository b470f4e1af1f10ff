-- What counts against the storage limit. Each write adds its size, and the purge measures it anew.
ALTER TABLE organisations ADD stored_bytes bigint NOT NULL DEFAULT 0;
UPDATE organisations SET stored_bytes = cards.size
  FROM (SELECT org_id, sum(octet_length(bytes)) AS size FROM images GROUP BY org_id) cards
  WHERE org_id = id;

-- Tells a restore which of two passwords is the later.
ALTER TABLE accounts ADD password_changed_at timestamptz NOT NULL DEFAULT 'epoch';
