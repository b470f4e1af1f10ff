// PP-OCR's detector marks the core of each line of text. This turns its marks into areas.
import { areaAround, grown, outOfPicture } from './areas.js';
import { sample } from './sample.js';
import { sum } from './sum.js';

// The detector takes sides in multiples of this.
const GRID = 32;
const MARKED = 0.3;
const SURE = 0.5;
// A core is its line less a border of about this many times the core's area over its outline.
const BORDER = 1.6;

function* patchesOf(marks, width) {
  const seen = new Uint8Array(marks.length);
  for (let start = 0; start < marks.length; start++) {
    if (seen[start] || marks[start] < MARKED) continue;
    const patch = [start];
    seen[start] = 1;
    for (const point of patch) {
      const column = point % width;
      const beside = [column > 0 ? point - 1 : -1, column < width - 1 ? point + 1 : -1];
      for (const next of [...beside, point - width, point + width]) {
        if (seen[next] || !(marks[next] >= MARKED)) continue;
        seen[next] = 1;
        patch.push(next);
      }
    }
    if (mean(patch.map((point) => marks[point])) >= SURE) yield patch;
  }
}

const mean = (values) => sum(values) / values.length;

/** The direction in which the points spread most. */
function longAxis(points) {
  const [x, y] = [mean(points.map((it) => it.x)), mean(points.map((it) => it.y))];
  const slant = mean(points.map((it) => (it.x - x) * (it.y - y)));
  const spread = mean(points.map((it) => (it.x - x) ** 2 - (it.y - y) ** 2));
  return Math.atan2(2 * slant, spread) / 2;
}

function lineAround(patch, width) {
  const points = patch.map((point) => ({
    x: (point % width) + 0.5,
    y: Math.floor(point / width) + 0.5,
  }));
  const along = areaAround(points, longAxis(points));
  // A letter or two show no direction.
  const core = grown(along.w > 2 * along.h ? along : areaAround(points, 0), 0.5);
  return grown(core, (BORDER * core.w * core.h) / (2 * (core.w + core.h)));
}

/** The lines in `view` of the photo, seen at `scale`. Which way up each is remains open. */
export async function findLines(detect, pixels, view, scale) {
  const [width, height] = [view.w, view.h].map(
    (side) => Math.ceil((side * scale) / GRID - 0.01) * GRID,
  );
  const padded = { ...view, w: width / scale, h: height / scale };
  const marks = await detect(sample(pixels, padded, width, height));
  return [...patchesOf(marks, width)]
    .filter((patch) => patch.length >= 12)
    .map((patch) => outOfPicture(lineAround(patch, width), padded, scale));
}
