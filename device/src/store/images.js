// An image's states are an outbox item's (queued, failed, refused), then `sent`; or `cached`.
import { noteOrphans } from './orphans.js';
import { insertRows } from './sql.js';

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

const isOnPhone = async (tx, personId) =>
  (await tx.all('SELECT 1 FROM people WHERE id = ?', [personId])).length > 0;

export async function markUploaded(tx, id, path) {
  const [image] = await tx.all(
    `UPDATE images SET state = 'sent', path = ?, attempts = 0, last_error = NULL
     WHERE id = ? RETURNING holder_id`,
    [path, id],
  );
  if (image && !(await isOnPhone(tx, image.holder_id))) await noteOrphans(tx);
}

/** Keeps a downloaded image, unless its record left the phone while it was on the way. */
export async function cacheImage(tx, personId, image) {
  if (!(await isOnPhone(tx, personId))) return;
  const about = { person_id: personId, holder_id: personId, label: '', state: 'cached' };
  await addImage(tx, { ...image, ...about });
}

/** Of one of `picturesOf`, if the phone has it. */
export async function imageData(tx, { id = null, path }) {
  const [image] = await tx.all('SELECT data FROM images WHERE id = ? OR path = ? LIMIT 1', [
    id,
    path,
  ]);
  return image?.data;
}
