// The outbox and the upload queue, as their user reviews them.
import { AWAITS_RECORD } from './images.js';
import { PROBLEMS, UNSENT } from './outbox.js';
import { idsOf } from './sql.js';

/** `unsent` is `pending` and `failed` together. A card that waits for its record is part of that capture. */
export async function countUnsent(tx) {
  const [counts] = await tx.all(`SELECT
    (SELECT count(*) FROM outbox WHERE state = 'queued')
      + (SELECT count(*) FROM images WHERE state = 'queued' AND NOT ${AWAITS_RECORD}) AS pending,
    (SELECT count(*) FROM outbox WHERE state IN ${PROBLEMS})
      + (SELECT count(*) FROM images WHERE state IN ${PROBLEMS}) AS failed`);
  return { ...counts, unsent: counts.pending + counts.failed };
}

/** The ids of captures that no pull has brought back yet. */
export const unconfirmedCaptureIds = async (tx) =>
  idsOf(
    await tx.all(
      `SELECT json_extract(payload, '$.id') AS id FROM outbox
       WHERE state IN ('queued', 'failed', 'accepted') AND table_name = 'people' AND op = 'insert'`,
    ),
  );

/** In the shape of outbox items. */
export const unsentImages = (tx) =>
  tx.all(
    `SELECT id, 'images' AS "table", 'insert' AS op, person_id, label, state, attempts, last_error, created_at
     FROM images WHERE state IN ${UNSENT} AND NOT ${AWAITS_RECORD} ORDER BY position`,
  );

export const requeueInPlace = (tx, id, revised) =>
  tx.run(
    "UPDATE outbox SET id = ?, payload = ?, applied_at = ?, state = 'queued', attempts = 0 WHERE id = ?",
    [revised.id, JSON.stringify(revised.payload), revised.applied_at, id],
  );

export const retryImage = (tx, id) =>
  tx.run(`UPDATE images SET state = 'queued', attempts = 0 WHERE id = ? AND state IN ${PROBLEMS}`, [
    id,
  ]);

export const discardImage = (tx, id) =>
  tx.run(`DELETE FROM images WHERE id = ? AND state IN ${PROBLEMS}`, [id]);

export const discardImagesOf = (tx, personId) =>
  tx.run('DELETE FROM images WHERE person_id = ?', [personId]);
