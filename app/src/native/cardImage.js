import { LIMITS } from '@lead-capture/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardPhoto } from './photoFiles';

const MAX_BASE64_LENGTH = Math.floor(LIMITS.imageBytes / 3) * 4;
const QUALITIES = [0.85, 0.7, 0.5, 0.3, 0.1];

/** Lends `work` the pixels of `source` after `edit`. They are native memory, so are freed at once. */
async function withPixels(source, edit, work) {
  const context = ImageManipulator.manipulate(source);
  const pixels = await edit(context).renderAsync();
  try {
    return await work(pixels);
  } finally {
    // Only the browser backs pixels with a file.
    if (pixels.uri) discardPhoto(pixels.uri);
    pixels.release();
    context.release();
  }
}

async function compress(pixels) {
  for (const quality of QUALITIES) {
    const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
    const image = await pixels.saveAsync(options);
    if (image.base64.length <= MAX_BASE64_LENGTH) return image;
    discardPhoto(image.uri);
  }
  throw new Error('This photo could not be made small enough. Take it again.');
}

function shrinkAndCompress(pixels) {
  const { width, height } = pixels;
  if (Math.max(width, height) <= LIMITS.imageSide) return compress(pixels);
  const size = width >= height ? { width: LIMITS.imageSide } : { height: LIMITS.imageSide };
  return withPixels(pixels, (context) => context.resize(size), compress);
}

/**
 * A JPEG `{uri, base64, width, height}` within the limits. Redrawing applies the photo's EXIF
 * orientation and leaves its other tags, such as the location, behind.
 */
export function fitPhoto(uri) {
  return withPixels(uri, (context) => context, shrinkAndCompress);
}

export function turnImage({ uri }, degreesClockwise) {
  return withPixels(uri, (context) => context.rotate(degreesClockwise), compress);
}
