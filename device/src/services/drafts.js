import { keptPicture, withReadings } from '../drafts/readings.js';
import {
  addPicture,
  forgetFailedReadings,
  imageOf,
  removeDraft,
  saveDraft,
  saveReading,
  setTries,
  storedDrafts,
} from '../store/drafts.js';

const readDrafts = async (tx, id) =>
  (await storedDrafts(tx, id)).map(({ draft, pictures }) => ({
    ...(draft.isScan ? withReadings(draft, pictures) : draft),
    pictures,
  }));

/**
 * Unfinished forms, kept on this phone only. A draft is any JSON with the `id` of the record that
 * it will become or change, and goes when that record is saved. It is given out with its
 * `pictures`, each `{id, side, tries, reading}`, and with their readings in its values.
 */
export function drafts({ store, clock, emit, newId }) {
  async function change(work, news) {
    const result = await store.write(work);
    emit({ type: 'drafts', ...news });
    return result;
  }

  async function addNewPicture(tx, id, side, image) {
    const pictureId = newId();
    await addPicture(tx, id, pictureId, side, image);
    return pictureId;
  }

  return {
    /** `image` (base64) becomes its first picture, in the same transaction. Gives that one's id. */
    save: ({ image, ...draft }) =>
      change(
        async (tx) => {
          await saveDraft(tx, { ...draft, updated_at: clock.now().toISOString() });
          return image && addNewPicture(tx, draft.id, 'front', image);
        },
        { hasUnread: Boolean(image) },
      ),

    get: async (id) => (await store.read((tx) => readDrafts(tx, id)))[0] ?? null,
    list: () => store.read(readDrafts),
    remove: (id) => change((tx) => removeDraft(tx, id)),

    addPicture: (id, side, image) =>
      change((tx) => addNewPicture(tx, id, side, image), { hasUnread: true }),

    imageOf: (id, pictureId) => store.read((tx) => imageOf(tx, id, pictureId)),

    /** The `{image, backImage}` that its record gets. */
    images: (id) =>
      store.read(async (tx) => {
        const [{ pictures = [], review } = {}] = await readDrafts(tx, id);
        const kept = (side) => imageOf(tx, id, keptPicture(pictures, review, side)?.id);
        return { image: await kept('front'), backImage: await kept('back') };
      }),

    setTries: (id, pictureId, tries) => store.write((tx) => setTries(tx, id, pictureId, tries)),

    /** `reading` is core's, or `{hasFailed}`. Its boxes are in `image`, which replaces the photo. */
    saveReading: (id, pictureId, reading, image) =>
      change((tx) => saveReading(tx, id, pictureId, reading, image)),

    /** Gives the pictures whose reading failed another go. */
    readAgain: (id) => change((tx) => forgetFailedReadings(tx, id), { hasUnread: true }),
  };
}
