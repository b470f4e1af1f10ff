import { docsOf } from '../store/sql.js';

export async function removeDraft(tx, id) {
  await tx.run('DELETE FROM drafts WHERE id = ?', [id]);
  await tx.run('DELETE FROM draft_images WHERE id = ?', [id]);
}

/**
 * Unfinished forms, kept on this phone only. A draft is any JSON with the `id` of the record that
 * it will become or change, and goes when that record is saved.
 */
export function drafts({ store, clock, emit }) {
  async function change(work) {
    await store.write(work);
    emit({ type: 'drafts' });
  }

  return {
    /** `image` (base64) is stored apart, so it need only be given once. */
    save: ({ image, ...draft }) =>
      change(async (tx) => {
        const updated_at = clock.now().toISOString();
        await tx.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
          draft.id,
          updated_at,
          JSON.stringify({ ...draft, updated_at }),
        ]);
        if (image)
          await tx.run('INSERT OR REPLACE INTO draft_images VALUES (?, ?)', [draft.id, image]);
      }),

    get: (id) =>
      store.read(async (tx) => {
        const [row] = await tx.all(
          'SELECT doc, data FROM drafts LEFT JOIN draft_images USING (id) WHERE id = ?',
          [id],
        );
        return row ? { ...JSON.parse(row.doc), image: row.data } : null;
      }),

    /** Newest first, without their images. */
    list: async () =>
      docsOf(await store.read((tx) => tx.all('SELECT doc FROM drafts ORDER BY updated_at DESC'))),

    remove: (id) => change((tx) => removeDraft(tx, id)),
  };
}
