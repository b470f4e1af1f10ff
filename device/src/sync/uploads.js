import { expireImages } from '../store/expiry.js';
import { markUploaded, nextUpload } from '../store/images.js';
import { getRevisions, noteRevision } from '../store/meta.js';
import { requeueFailed, setState } from '../store/outbox.js';
import { chargeFailure } from './attempts.js';

const FINAL_STATUSES = [403, 413, 415, 422];

// Read together: if a restored server lacks the record, it must say that, and not "no access".
async function nextToSend(tx) {
  const image = await nextUpload(tx);
  return image && { ...image, revisions: await getRevisions(tx) };
}

/** Gives `upload()`, which sends each card whose record has arrived. A failure carries its `attempts`. */
export function createUploads(parts) {
  const { store, api, clock, emit } = parts;

  async function send({ id, person_id, side, data, revisions }, isFree) {
    try {
      const { card_image_path, revision } = await api.uploadImage(person_id, data, revisions, side);
      await store.write(async (tx) => {
        await markUploaded(tx, id, card_image_path);
        await noteRevision(tx, 'images', revision);
        await expireImages(tx, clock.now());
      });
    } catch (error) {
      if (FINAL_STATUSES.includes(error.status)) {
        await store.write((tx) => setState(tx, 'images', [id], 'refused', error.message));
        return;
      }
      await chargeFailure(parts, 'images', [id], error, { isFree });
      throw error;
    }
  }

  return async function upload({ isFree, withFailed, onProgress }) {
    if (withFailed) await store.write((tx) => requeueFailed(tx, 'images'));
    for (let image; (image = await store.read(nextToSend));) {
      await send(image, isFree);
      onProgress();
      emit({ type: 'status' });
    }
  };
}
