import { markUploaded, nextUpload, trimImages } from '../store/images.js';
import { noteLeftovers } from '../store/leftovers.js';
import { getRevisions, noteRevision } from '../store/meta.js';
import { setState } from '../store/outbox.js';
import { chargeFailure } from './attempts.js';

const FINAL_STATUSES = [403, 413, 415, 422];

// Read together: if a restored server lacks the record, it must say that, and not "no access".
async function nextToSend(tx) {
  const image = await nextUpload(tx);
  return image && { ...image, revisions: await getRevisions(tx) };
}

/** Gives `upload()`, which sends each card whose record has arrived. A failure carries its `attempts`. */
export function createUploads(parts) {
  const { store, api, emit } = parts;

  async function send({ id, person_id, side, data, revisions }) {
    try {
      const { card_image_path, revision } = await api.uploadImage(person_id, data, revisions, side);
      await store.write(async (tx) => {
        await markUploaded(tx, id, card_image_path);
        await noteRevision(tx, 'images', revision);
        await trimImages(tx, 'sent');
        const holders = await tx.all(
          'SELECT 1 FROM images JOIN people ON people.id = holder_id WHERE images.id = ?',
          [id],
        );
        if (holders.length === 0) await noteLeftovers(tx);
      });
    } catch (error) {
      if (FINAL_STATUSES.includes(error.status)) {
        await store.write((tx) => setState(tx, 'images', [id], 'refused', error.message));
        return;
      }
      await chargeFailure(parts, 'images', [id], error);
      throw error;
    }
  }

  return async function upload() {
    for (let image; (image = await store.read(nextToSend));) {
      await send(image);
      emit({ type: 'status' });
    }
  };
}
