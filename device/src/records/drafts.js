import { keptPicture, withReadings } from '../drafts/readings.js';
import { docsOf } from '../store/sql.js';

export async function removeDraft(tx, id) {
  await tx.run(
    'DELETE FROM draft_images WHERE id IN (SELECT id FROM draft_pictures WHERE draft_id = ?)',
    [id],
  );
  await tx.run('DELETE FROM draft_pictures WHERE draft_id = ?', [id]);
  await tx.run('DELETE FROM drafts WHERE id = ?', [id]);
}

/** Newest first. With no `id`, all of them. */
async function readDrafts(tx, id = null) {
  const rows = await tx.all(
    'SELECT doc FROM drafts WHERE id = coalesce(?, id) ORDER BY updated_at DESC',
    [id],
  );
  const taken = await tx.all(
    'SELECT * FROM draft_pictures WHERE draft_id = coalesce(?, draft_id) ORDER BY position',
    [id],
  );
  return docsOf(rows).map((draft) => {
    const pictures = taken
      .filter(({ draft_id }) => draft_id === draft.id)
      .map((picture) => ({ ...picture, reading: JSON.parse(picture.reading) }));
    return { ...(draft.isScan ? withReadings(draft, pictures) : draft), pictures };
  });
}

async function imageOf(tx, id, pictureId = null) {
  const [row] = await tx.all(
    'SELECT data FROM draft_pictures JOIN draft_images USING (id) WHERE draft_id = ? AND id = ?',
    [id, pictureId],
  );
  return row?.data ?? null;
}

/**
 * Unfinished forms, kept on this phone only. A draft is any JSON with the `id` of the record that
 * it will become or change, and goes when that record is saved. It is given out with its
 * `pictures`, each `{id, side, tries, reading}`, and with their readings in its values.
 */
export function drafts({ store, clock, emit, newId }) {
  async function change(work, news) {
    await store.write(work);
    emit({ type: 'drafts', ...news });
  }

  async function addPicture(tx, id, side, image) {
    const pictureId = newId();
    const values = [pictureId, id, side];
    await tx.run('INSERT INTO draft_pictures (id, draft_id, side) VALUES (?, ?, ?)', values);
    await tx.run('INSERT INTO draft_images VALUES (?, ?)', [pictureId, image]);
  }

  return {
    /** `image` (base64) becomes its first picture, in the same transaction. */
    save: ({ image, ...draft }) =>
      change(
        async (tx) => {
          const updated_at = clock.now().toISOString();
          await tx.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
            draft.id,
            updated_at,
            JSON.stringify({ ...draft, updated_at }),
          ]);
          if (image) await addPicture(tx, draft.id, 'front', image);
        },
        { hasUnread: Boolean(image) },
      ),

    get: async (id) => (await store.read((tx) => readDrafts(tx, id)))[0] ?? null,
    list: () => store.read(readDrafts),
    remove: (id) => change((tx) => removeDraft(tx, id)),

    addPicture: (id, side, image) =>
      change((tx) => addPicture(tx, id, side, image), { hasUnread: true }),

    imageOf: (id, pictureId) => store.read((tx) => imageOf(tx, id, pictureId)),

    /** The `{image, backImage}` that its record gets. */
    images: (id) =>
      store.read(async (tx) => {
        const [{ pictures = [], review } = {}] = await readDrafts(tx, id);
        const kept = (side) => imageOf(tx, id, keptPicture(pictures, review, side)?.id);
        return { image: await kept('front'), backImage: await kept('back') };
      }),

    setTries: (id, pictureId, tries) =>
      store.write((tx) =>
        tx.run('UPDATE draft_pictures SET tries = ? WHERE draft_id = ? AND id = ?', [
          tries,
          id,
          pictureId,
        ]),
      ),

    /** `reading` is core's, or `{hasFailed}`. Its boxes are in `image`, which replaces the photo. */
    saveReading: (id, pictureId, reading, image) =>
      change(async (tx) => {
        const values = [JSON.stringify(reading), id, pictureId];
        await tx.run('UPDATE draft_pictures SET reading = ? WHERE draft_id = ? AND id = ?', values);
        if (image)
          await tx.run('UPDATE draft_images SET data = ? WHERE id = ?', [image, pictureId]);
      }),

    /** Gives the pictures whose reading failed another go. */
    readAgain: (id) =>
      change(
        (tx) =>
          tx.run(
            `UPDATE draft_pictures SET reading = NULL, tries = 0
             WHERE draft_id = ? AND json_extract(reading, '$.hasFailed')`,
            [id],
          ),
        { hasUnread: true },
      ),
  };
}
