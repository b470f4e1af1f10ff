import { addImage, imageData, trimImages } from '../store/images.js';
import { picturesOf } from '../store/pictures.js';

/** Card images as base64: from the phone when it has them, else fetched once and kept. */
export function cards({ store, api, clock, newId }) {
  const list = (person) => store.read((tx) => picturesOf(tx, person));

  async function download(path, personId) {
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
    list,

    /** One `picture` of the record's list, by default its own card. Null when it has none. */
    async of(person, picture) {
      const wanted = picture ?? (await list(person))[0];
      if (!wanted) return null;
      return (await store.read((tx) => imageData(tx, wanted))) ?? download(wanted.path, person.id);
    },
  };
}
