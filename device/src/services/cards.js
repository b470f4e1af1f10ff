import { expireImages } from '../store/expiry.js';
import { cacheImage, imageData } from '../store/images.js';
import { picturesOf } from '../store/pictures.js';

/** Card images as base64: from the phone when it has them, else fetched once and kept. */
export function cards({ store, api, clock, newId }) {
  const list = (person) => store.read((tx) => picturesOf(tx, person));

  async function download(path, personId) {
    const data = await api.downloadImage(path);
    const now = clock.now();
    await store.write(async (tx) => {
      await cacheImage(tx, personId, { id: newId(), path, data, created_at: now.toISOString() });
      await expireImages(tx, now);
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
