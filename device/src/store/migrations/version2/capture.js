export default `
  ALTER TABLE images ADD COLUMN side TEXT; -- 'back', or null for a front

  -- Every photo taken for a draft. Its bytes are in draft_images, under the picture's id.
  CREATE TABLE draft_pictures (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    draft_id TEXT NOT NULL,
    side TEXT NOT NULL,
    tries INTEGER NOT NULL DEFAULT 0,
    reading TEXT
  );
  CREATE INDEX draft_pictures_by_draft ON draft_pictures (draft_id);

  -- In version 1 a draft has one picture, whose reading is in its values unless it is unread.
  INSERT INTO draft_pictures (id, draft_id, side, reading)
    SELECT id, id, 'front', CASE WHEN json_extract(doc, '$.isUnread') THEN NULL
      ELSE json_object('fields', json(json_extract(doc, '$.review.read'))) END
    FROM drafts JOIN draft_images USING (id) ORDER BY updated_at;
  UPDATE drafts SET doc = json_set(doc, '$.review.applied', json_array(id))
    WHERE id IN (SELECT id FROM draft_pictures WHERE reading IS NOT NULL)`;
