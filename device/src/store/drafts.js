import { docsOf, idsOf } from './sql.js';

export const draftIds = async (tx) => idsOf(await tx.all('SELECT id FROM drafts'));

export const saveDraft = (tx, draft) =>
  tx.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
    draft.id,
    draft.updated_at,
    JSON.stringify(draft),
  ]);

export async function removeDraft(tx, id) {
  await tx.run(
    'DELETE FROM draft_images WHERE id IN (SELECT id FROM draft_pictures WHERE draft_id = ?)',
    [id],
  );
  await tx.run('DELETE FROM draft_pictures WHERE draft_id = ?', [id]);
  await tx.run('DELETE FROM drafts WHERE id = ?', [id]);
}

/** `{draft, pictures}`, newest first. With no `id`, all of them. */
export async function storedDrafts(tx, id = null) {
  const rows = await tx.all(
    'SELECT doc FROM drafts WHERE id = coalesce(?, id) ORDER BY updated_at DESC',
    [id],
  );
  const taken = await tx.all(
    'SELECT * FROM draft_pictures WHERE draft_id = coalesce(?, draft_id) ORDER BY position',
    [id],
  );
  return docsOf(rows).map((draft) => ({
    draft,
    pictures: taken
      .filter(({ draft_id }) => draft_id === draft.id)
      .map((picture) => ({ ...picture, reading: JSON.parse(picture.reading) })),
  }));
}

export async function addPicture(tx, id, pictureId, side, image) {
  const values = [pictureId, id, side];
  await tx.run('INSERT INTO draft_pictures (id, draft_id, side) VALUES (?, ?, ?)', values);
  await tx.run('INSERT INTO draft_images VALUES (?, ?)', [pictureId, image]);
}

export async function imageOf(tx, id, pictureId = null) {
  const [row] = await tx.all(
    'SELECT data FROM draft_pictures JOIN draft_images USING (id) WHERE draft_id = ? AND id = ?',
    [id, pictureId],
  );
  return row?.data ?? null;
}

export const setTries = (tx, id, pictureId, tries) =>
  tx.run('UPDATE draft_pictures SET tries = ? WHERE draft_id = ? AND id = ?', [
    tries,
    id,
    pictureId,
  ]);

export async function saveReading(tx, id, pictureId, reading, image) {
  const values = [JSON.stringify(reading), id, pictureId];
  await tx.run('UPDATE draft_pictures SET reading = ? WHERE draft_id = ? AND id = ?', values);
  if (image) await tx.run('UPDATE draft_images SET data = ? WHERE id = ?', [image, pictureId]);
}

export const forgetFailedReadings = (tx, id) =>
  tx.run(
    `UPDATE draft_pictures SET reading = NULL, tries = 0
     WHERE draft_id = ? AND json_extract(reading, '$.hasFailed')`,
    [id],
  );
