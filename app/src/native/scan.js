import { fitPhoto, turnImage } from './cardImage';
import { readCodes } from './codes';
import { discardPhoto } from './photoFiles';
import { prepareRecognition, recognise } from './recognise';

export { useReaderStatus } from './readerStatus';

// Clockwise degrees, likeliest first. The camera cannot know which way the card lies.
const TURNS = [0, 90, 270, 180];
// About a name and a phone number: a card read the wrong way up gives less.
const CONVINCING_CHARACTERS = 20;

const characterCount = (lines) => lines.reduce((sum, line) => sum + line.text.length, 0);

async function readUpright(taken) {
  let best = { image: taken, lines: [] };
  for (const degrees of TURNS) {
    const image = degrees === 0 ? taken : await turnImage(taken, degrees);
    const lines = await recognise(image).finally(() => image !== taken && discardPhoto(image.uri));
    if (characterCount(lines) > characterCount(best.lines)) best = { image, lines };
    if (characterCount(lines) >= CONVINCING_CHARACTERS) break;
  }
  return best;
}

/** Loads the recognition engine, so that the first card is read as quickly as the rest. */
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

async function read(base64) {
  const taken = await fitPhoto(`data:image/jpeg;base64,${base64}`);
  const [{ image, lines }, codes] = await Promise.all([
    readUpright(taken).catch(() => ({ image: taken, lines: [] })),
    readCodes(taken).catch(() => []),
  ]);
  discardPhoto(taken.uri);
  return { image: image.base64, width: image.width, height: image.height, lines, codes };
}

let queue = Promise.resolve();

/**
 * Reads a kept photo into `{image, width, height, lines, codes}`, after those asked for earlier.
 * `image` is the upright card as a base64 JPEG, and the lines' boxes are in its pixels. Until
 * `useReaderStatus` is ready, it rejects with the code `reader_not_ready`.
 */
export function scanImage(base64) {
  const reading = queue.then(() => read(base64));
  queue = reading.catch(() => {});
  return reading;
}

export async function scanPhoto(photo, { onImage } = {}) {
  const image = await keepPhoto(photo);
  await onImage?.(image);
  return scanImage(image);
}
