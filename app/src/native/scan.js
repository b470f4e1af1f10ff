import pLimit from 'p-limit';
import { cutOut, fitPhoto } from './cardImage';
import { readCodes } from './codes';
import { discardPhoto } from './photoFiles';
import { thumbnailOf } from './pictures';
import { intoPicture } from './reader/areas';
import { THUMBNAIL_SIDE, cardArea } from './reader/cardArea';
import { prepareRecognition, recognise } from './recognise';

export { useReaderStatus } from './readerStatus';

// Pixels. The stored card has this long side, or more if its smallest line would be lower than this.
const STORED_SIDE = 1200;
const LEGIBLE_LINE = 22;

/** Starts the recognition engine, so that the first card is read as quickly as the rest. */
export function prepareScanning() {
  // The scan itself tries again.
  return prepareRecognition().catch(() => {});
}

/** Turns the camera's file into a base64 JPEG within the size limits, and removes the file. */
export async function keepPhoto({ uri }) {
  const kept = await fitPhoto(uri).finally(() => discardPhoto(uri));
  discardPhoto(kept.uri);
  return kept.base64;
}

function toBox({ x, y, w, h }) {
  const [left, top] = [x - w / 2, y - h / 2];
  return { x: Math.round(left), y: Math.round(top), w: Math.round(w), h: Math.round(h) };
}

/** The upright `image` of the card that bears the lines, and the `lines` with their boxes in it. */
async function cropToCard(photo, lines) {
  const areas = lines.map((line) => line.area);
  const thumbnail = await thumbnailOf(photo, THUMBNAIL_SIDE).catch(() => null);
  const card = cardArea(photo, areas, thumbnail);
  const smallest = Math.min(...areas.map((area) => area.h));
  const image = await cutOut(
    photo,
    card,
    Math.max(STORED_SIDE / Math.max(card.w, card.h), LEGIBLE_LINE / smallest),
  );
  discardPhoto(image.uri);
  const boxOf = (area) => toBox(intoPicture(area, card, image.width / card.w));
  return { image, lines: lines.map(({ area, ...line }) => ({ ...line, box: boxOf(area) })) };
}

async function read(base64) {
  const photo = await fitPhoto(`data:image/jpeg;base64,${base64}`);
  try {
    const [found, codes] = await Promise.all([recognise(photo), readCodes(photo).catch(() => [])]);
    const { image, lines } =
      found.length > 0 ? await cropToCard(photo, found) : { image: photo, lines: [] };
    return { image: image.base64, width: image.width, height: image.height, lines, codes };
  } finally {
    discardPhoto(photo.uri);
  }
}

const inTurn = pLimit(1);

/**
 * Reads a kept photo into `{image, width, height, lines, codes}`, after those asked for earlier.
 * `image` is the upright card as a base64 JPEG, and the lines' boxes are in its pixels. It rejects
 * if the engine fails, and with the code `reader_not_ready` until `useReaderStatus` is ready.
 */
export const scanImage = (base64) => inTurn(read, base64);
