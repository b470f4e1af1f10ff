import { addImage, imageAt, imageTakenFor, trimImages } from '../store/images.js';

/** Card images as base64: from the phone when it has them, else fetched once and kept. */
export function cards({ store, api, clock, newId }) {
  async function at(path, personId) {
    const stored = await store.read((tx) => imageAt(tx, path));
    if (stored) return stored;
    const data = await api.downloadImage(path);
    await store.write(async (tx) => {
      // The record may have left the phone while its image was on the way.
      const holders = await tx.all('SELECT 1 FROM people WHERE id = ?', [personId]);
      if (holders.length === 0) return;
      const about = {
        person_id: personId,
        holder_id: personId,
        label: '',
        created_at: clock.now().toISOString(),
      };
      await addImage(tx, { id: newId(), ...about, path, state: 'cached', data });
      await trimImages(tx, 'cached');
    });
    return data;
  }

  return {
    /** The record's own card, or null when it has none. */
    async of(person) {
      if (person.card_image_path) return at(person.card_image_path, person.id);
      return (await store.read((tx) => imageTakenFor(tx, person.id))) ?? null;
    },
  };
}
