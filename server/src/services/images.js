import { randomUUID } from 'node:crypto';
import {
  brokenRule,
  invalidFields,
  isId,
  noAccess,
  Refusal,
  timelineEntry,
  withLateWork,
} from '@lead-capture/core';
import { findImage, imagePath, insertImage, listImages } from '../db/queries/images.js';
import { sha256 } from '../lib/hashes.js';
import { actionContext } from './actionContext.js';
import { loadRows } from './loadRows.js';
import { storeRows } from './storeRows.js';

const IMAGES_PER_RECORD = 20;
const SIDES = ['front', 'back'];
const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };

// The type comes from the bytes and never from the sender, so nothing else is served back.
function contentTypeOf(bytes) {
  const start = Buffer.isBuffer(bytes) ? bytes.toString('hex', 0, 8) : '';
  const type = Object.keys(SIGNATURES).find((name) => start.startsWith(SIGNATURES[name]));
  if (!type) throw new Refusal(415, 'not_an_image', 'Send the card as a JPEG or PNG image.');
  return type;
}

/** The newest card of a record is its thumbnail. Any other, and a back, is on the timeline. */
function attach(person, path, { isMerged, side }, context) {
  if (side === 'back') {
    const detail = { card_image_path: path, side };
    return { timeline_entries: [timelineEntry(person, 'image', detail, context)] };
  }
  const [shown, other] =
    isMerged && person.card_image_path
      ? [person.card_image_path, path]
      : [path, person.card_image_path];
  return {
    people: [{ ...person, card_image_path: shown }],
    timeline_entries: other
      ? [timelineEntry(person, 'image', { card_image_path: other }, context)]
      : [],
  };
}

export async function storeImage(session, { personId, side = 'front' }, bytes) {
  if (!isId(personId)) throw invalidFields({ person_id: 'person_id must be a UUID.' });
  if (!SIDES.includes(side)) throw invalidFields({ side: 'side must be front or back.' });
  const id = personId.toLowerCase();
  const rows = await loadRows(session, [{ table: 'people', payload: { id } }]);
  // A deleted record takes its image too, since Undo may bring it back.
  const person = rows.targetOf(id);
  const image = {
    id: randomUUID(),
    personId: person.id,
    contentType: contentTypeOf(bytes),
    sha256: sha256(bytes),
    bytes,
  };

  const stored = await listImages(session, person.id);
  const same = stored.find((other) => other.sha256 === image.sha256);
  if (same) return imagePath(same.id);
  if (stored.length >= IMAGES_PER_RECORD) {
    throw brokenRule('too_many_images', `A record can have at most ${IMAGES_PER_RECORD} images.`);
  }

  await insertImage(session, image);
  const context = actionContext(session);
  const attachTo = (record) =>
    attach(record, imagePath(image.id), { isMerged: person.id !== id, side }, context);
  rows.apply(
    withLateWork(rows, id, attachTo(person), (named) => attachTo(named).people?.[0], context),
  );
  await storeRows(session, rows, { newImage: image });
  return imagePath(image.id);
}

export async function readImage(session, id) {
  const image = isId(id) && (await findImage(session, id));
  if (!image) throw noAccess();
  return image;
}
