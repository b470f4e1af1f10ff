import { LIMITS } from '@lead-capture/core';
import { discardPhoto } from './photoFiles';
import { openPicture } from './pictures';
import { wholeOf } from './reader/areas';

const MAX_BASE64_LENGTH = Math.floor(LIMITS.imageBytes / 3) * 4;
// A photo that is yet to be read keeps more detail than a person needs.
const FOR_READING = [0.9, 0.8, 0.7, 0.5, 0.3, 0.1];
const FOR_SHOWING = FOR_READING.slice(1);

async function using(opening, work) {
  const picture = await opening;
  try {
    return await work(picture);
  } finally {
    picture.release();
  }
}

async function compress(picture, qualities) {
  for (const quality of qualities) {
    const image = await picture.toJpeg(quality);
    if (image.base64.length <= MAX_BASE64_LENGTH) return image;
    discardPhoto(image.uri);
  }
  throw new Error('This photo could not be made small enough. Take it again.');
}

function redraw(source, area, scale, qualities) {
  const fitting = Math.min(1, scale, LIMITS.imageSide / Math.max(area.w, area.h));
  return using(source.draw(area, fitting), (picture) => compress(picture, qualities));
}

/** The photo as a JPEG `{uri, base64, width, height}` within the limits, and without its tags. */
export const fitPhoto = (uri) =>
  using(openPicture(uri), (source) => redraw(source, wholeOf(source), 1, FOR_READING));

/** An area of an image, drawn level at up to `scale`, as a JPEG of the same kind. */
export const cutOut = ({ uri }, area, scale = 1) =>
  using(openPicture(uri), (source) => redraw(source, area, scale, FOR_SHOWING));
