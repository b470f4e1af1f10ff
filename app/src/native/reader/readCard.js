// The detector does best on level, upright print of a certain size. So a glimpse of the whole photo
// finds the card, and a closer look at that finds its lines.
import { areaAround, commonAngle, cornersOf, median, turnBetween, wholeOf } from './areas.js';
import { cardArea } from './cardArea.js';
import { withSecondReadings } from './secondReading.js';
import { spell } from './spell.js';

// The photo's long side in pixels, and its turn. Small or sideways print needs the later ones.
const GLIMPSES = [
  [512, 0],
  [512, Math.PI / 2],
  [960, 0],
  [960, Math.PI / 2],
];
// Lines, as the sum of their lengths over their heights: about a name and a number.
const ENOUGH_PRINT = 14;
// A closer look shows ordinary lines this many pixels high, within so many pixels in all.
const LINE_PIXELS = 26;
const FEWEST_PIXELS = 200_000;
const MOST_PIXELS = 480_000;
// A look is repeated if it proves to have been this much off: in radians, or times too small.
const ASKEW = 0.15;
const TOO_SMALL = 1.3;
const MAX_LINES = 60;
const CONFIDENT = 0.92;
const LEGIBLE = 0.5;

const upsideDown = (area) => ({ ...area, angle: area.angle + Math.PI });
const eitherWayUp = (angle, other) => turnBetween(2 * angle, 2 * other) / 2;
const alignedWith = (angle) => (area) => ({
  ...area,
  angle: angle + eitherWayUp(area.angle, angle),
});
const amountOf = (areas) =>
  areas.map(({ w, h }) => w / h).reduce((sum, length) => sum + (length > 3 ? length : 0.1), 0);

async function glimpse(photo) {
  let best = [];
  for (const [side, angle] of GLIMPSES) {
    const view = areaAround(cornersOf(wholeOf(photo)), angle);
    const areas = await photo.findLines(view, side / Math.max(photo.width, photo.height));
    if (amountOf(areas) > amountOf(best)) best = areas;
    if (amountOf(best) >= ENOUGH_PRINT) break;
  }
  return best;
}

async function confidenceIn(photo, areas) {
  const lines = await photo.readLines(
    areas.map((area) => ({ ...area, w: Math.min(area.w, 6 * area.h) })),
  );
  return lines.reduce((sum, line) => sum + line.confidence, 0) / lines.length;
}

/** Reads the middle of the longest lines, and again turned over unless they are clear. */
async function rightWayUp(photo, areas) {
  const longest = [...areas].sort((a, b) => b.w - a.w).slice(0, 3);
  const asFound = await confidenceIn(photo, longest);
  const isUpright =
    asFound >= CONFIDENT || asFound >= (await confidenceIn(photo, longest.map(upsideDown)));
  return isUpright ? areas : areas.map(upsideDown);
}

function planLook(photo, areas) {
  const view = cardArea(photo, areas, photo.thumbnail);
  const [least, most] = [FEWEST_PIXELS, MOST_PIXELS].map((count) =>
    Math.sqrt(count / (view.w * view.h)),
  );
  const wanted = LINE_PIXELS / median(areas.map((area) => area.h));
  return { view, scale: Math.min(Math.max(wanted, least), most) };
}

async function look(photo, { view, scale }) {
  return (await photo.findLines(view, scale)).map(alignedWith(view.angle));
}

async function locateLines(photo) {
  const glimpsed = await glimpse(photo);
  if (glimpsed.length === 0) return [];
  const nearlyLevel = eitherWayUp(commonAngle(glimpsed, eitherWayUp), 0);
  const first = planLook(photo, glimpsed.map(alignedWith(nearlyLevel)));
  const seen = await look(photo, first);
  if (seen.length === 0) return [];

  const areas = await rightWayUp(photo, seen);
  const second = planLook(photo, areas);
  const isAskew = Math.abs(turnBetween(second.view.angle, first.view.angle)) > ASKEW;
  return isAskew || second.scale > TOO_SMALL * first.scale ? look(photo, second) : areas;
}

/**
 * The lines of a photo as `{text, area, confidence, confidences}`, whichever way the card lies.
 * `photo` has its size, a `thumbnail`, and the models' `findLines(view, scale)` and `readLines(areas)`.
 */
export async function readCard(photo) {
  const lines = await photo.readLines((await locateLines(photo)).slice(0, MAX_LINES));
  const legible = lines.filter((line) => line.confidence >= LEGIBLE);
  return spell(await withSecondReadings(photo, legible)).filter((line) => line.text);
}
