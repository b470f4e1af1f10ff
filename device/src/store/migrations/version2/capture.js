export default `
  ALTER TABLE images ADD COLUMN side TEXT; -- 'back', or null for a front

  UPDATE events SET
    doc = json_insert(doc, '$.tags', json_array()),
    confirmed = json_insert(confirmed, '$.tags', json_array())`;
