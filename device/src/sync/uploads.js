import { isHistoryLost, isServerFailure, isSignedOut } from '../api/errors.js';
import { forgetImagesOfAbsent, markUploaded, nextUpload, trimImages } from '../store/images.js';
import { getMeta, noteRevision } from '../store/meta.js';
import { countAttempt, setState } from '../store/outbox.js';

const FINAL_STATUSES = [403, 413, 415, 422];

/** Gives `upload()`, which sends each card whose record has arrived. A failure carries its `attempts`. */
export function createUploads({ store, api, emit, isOnline }) {
  async function send({ id, person_id, data }) {
    try {
      const seen = await store.read((tx) => getMeta(tx, 'revision'));
      const { card_image_path, revision } = await api.uploadImage(person_id, data, seen);
      await store.write(async (tx) => {
        await markUploaded(tx, id, card_image_path);
        await noteRevision(tx, revision);
        await trimImages(tx, 'sent');
        if (!(await getMeta(tx, 'hasLeftovers'))) await forgetImagesOfAbsent(tx);
      });
    } catch (error) {
      if (!isServerFailure(error) || isSignedOut(error) || isHistoryLost(error)) throw error;
      if (FINAL_STATUSES.includes(error.status)) {
        await store.write((tx) => setState(tx, 'images', [id], 'refused', error.message));
        return;
      }
      if (isOnline()) {
        error.attempts = await store.write((tx) => countAttempt(tx, 'images', [id], error.message));
      }
      throw error;
    }
  }

  return async function upload() {
    for (let image; (image = await store.read(nextUpload));) {
      await send(image);
      emit({ type: 'status' });
    }
  };
}
