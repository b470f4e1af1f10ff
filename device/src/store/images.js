// An image's states are an outbox item's (queued, failed, refused), then `sent`; or `cached`.
import { insertRows } from './sql.js';

const STORED_IMAGES_KEPT = { cached: 300, sent: 1000 };

/** True for an image whose record has not reached the server yet. */
export const AWAITS_RECORD = `EXISTS (
  SELECT 1 FROM outbox_subjects JOIN outbox USING (position)
  WHERE record_id = images.person_id AND table_name = 'people' AND op = 'insert'
    AND outbox.state NOT IN ('accepted', 'settled') AND json_extract(payload, '$.id') = record_id)`;

export const addImage = (tx, image) => insertRows(tx, 'INSERT INTO images', [image]);

export async function nextUpload(tx) {
  const [image] = await tx.all(
    `SELECT id, person_id, side, data FROM images WHERE position = (
       SELECT position FROM images WHERE state = 'queued' AND NOT ${AWAITS_RECORD}
       ORDER BY attempts, position LIMIT 1)`,
  );
  return image;
}

export const markUploaded = (tx, id, path) =>
  tx.run(
    "UPDATE images SET state = 'sent', path = ?, attempts = 0, last_error = NULL WHERE id = ?",
    [path, id],
  );

/** Of one of `picturesOf`, if the phone has it. */
export async function imageData(tx, { id = null, path }) {
  const [image] = await tx.all('SELECT data FROM images WHERE id = ? OR path = ? LIMIT 1', [
    id,
    path,
  ]);
  return image?.data;
}

export async function trimImages(tx, state) {
  await tx.run(
    `DELETE FROM images WHERE position IN (
       SELECT position FROM images WHERE state = ? ORDER BY position DESC LIMIT -1 OFFSET ?)`,
    [state, STORED_IMAGES_KEPT[state]],
  );
}
