import { startReader } from './browser/reader';
import { thumbnailOf } from './pictures';
import { THUMBNAIL_SIDE } from './reader/cardArea';
import { readCard } from './reader/readCard';

export const prepareRecognition = startReader;

async function readLines(workers, uri, areas) {
  // The longest go first, so that the workers finish together.
  const queue = [...areas].sort((a, b) => b.w / b.h - a.w / a.h);
  const lines = [];
  async function work(ask) {
    for (let area; (area = queue.shift());)
      lines[areas.indexOf(area)] = await ask('readLine', uri, area);
  }
  await Promise.all(workers.map(work));
  return lines;
}

/** The photo's lines as `{text, area, confidence, confidences}`, whichever way the card lies. */
export async function recognise(photo) {
  const workers = await startReader();
  // The others decode the photo while the first looks for its lines.
  workers.slice(1).forEach((ask) => ask('openPhoto', photo.uri).catch(() => {}));
  return readCard({
    width: photo.width,
    height: photo.height,
    thumbnail: thumbnailOf(photo, THUMBNAIL_SIDE),
    findLines: (view, scale) => workers[0]('findLines', photo.uri, view, scale),
    readLines: (areas) => readLines(workers, photo.uri, areas),
  });
}
