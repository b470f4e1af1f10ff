import { fitPhoto, turnImage } from './cardImage';
import { readCodes } from './codes';
import { discardPhoto } from './photoFiles';
import { prepareRecognition, recognise } from './recognise';

// Clockwise degrees, likeliest first. The camera cannot know which way the card lies.
const TURNS = [0, 90, 270, 180];
// About a name and a phone number: a card read the wrong way up gives less.
const CONVINCING_CHARACTERS = 20;

const characterCount = (lines) => lines.reduce((sum, line) => sum + line.text.length, 0);

async function readUpright(taken) {
  let best = { image: taken.base64, lines: [] };
  for (const degrees of TURNS) {
    const image = degrees === 0 ? taken : await turnImage(taken, degrees);
    const lines = await recognise(image).finally(() => image !== taken && discardPhoto(image.uri));
    if (characterCount(lines) > characterCount(best.lines)) best = { image: image.base64, lines };
    if (characterCount(lines) >= CONVINCING_CHARACTERS) break;
  }
  return best;
}

/** Loads the recognition engine, so that the first card is read as quickly as the rest. */
export function prepareScanning() {
  // The scan itself tries again.
  return prepareRecognition().catch(() => {});
}

async function read(taken) {
  const [reading, codes] = await Promise.all([
    readUpright(taken).catch(() => ({ image: taken.base64, lines: [] })),
    readCodes(taken).catch(() => []),
  ]);
  discardPhoto(taken.uri);
  return { ...reading, codes };
}

/**
 * Turns a photo into `{image, lines, codes}` and removes its file. `image` is an upright base64
 * JPEG within the size limits, and is returned even when nothing could be read. `onImage` gets the
 * photo as it was taken, before the slower reading starts.
 */
export async function scanPhoto({ uri }, { onImage } = {}) {
  const taken = await fitPhoto(uri).finally(() => discardPhoto(uri));
  await onImage?.(taken.base64);
  return read(taken);
}

/** As `scanPhoto`, for a base64 image that `onImage` was given earlier. */
export const scanImage = async (image) => read(await fitPhoto(`data:image/jpeg;base64,${image}`));
