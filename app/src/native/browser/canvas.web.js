/** A 2D context kept in main memory, where reading pixels back is quick. */
export function createContext(width, height) {
  const canvas = self.document
    ? Object.assign(document.createElement('canvas'), { width, height })
    : new OffscreenCanvas(width, height);
  return canvas.getContext('2d', { willReadFrequently: true });
}

/** Draws an image or a video's current frame, reduced to `maxSide` if it is larger. */
export function drawWithin(source, maxSide) {
  const width = source.videoWidth ?? source.width;
  const height = source.videoHeight ?? source.height;
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const context = createContext(Math.round(width * scale), Math.round(height * scale));
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, context.canvas.width, context.canvas.height);
  return context;
}

export function pixelsOf(context) {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

/** Decodes off the main thread, and applies the photo's EXIF orientation. */
export const decodeImage = async (uri) => createImageBitmap(await (await fetch(uri)).blob());

export async function loadPixels(uri, maxSide = Infinity) {
  const image = await decodeImage(uri);
  const pixels = pixelsOf(drawWithin(image, maxSide));
  image.close();
  return pixels;
}
