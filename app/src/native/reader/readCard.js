// The detector does best on level, upright print of a certain size. So a glimpse of the whole photo
// finds the card, and a closer look at that finds its lines.
import { areaAround, commonAngle, cornersOf, median, turnBetween, wholeOf } from './areas.js';
import { cardArea } from './cardArea.js';
import { findLines } from './findLines.js';
import { readLine } from './readLine.js';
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

async function glimpse(models, pixels) {
  const photo = wholeOf(pixels);
  let best = [];
  for (const [side, angle] of GLIMPSES) {
    const view = areaAround(cornersOf(photo), angle);
    const areas = await findLines(models.detect, pixels, view, side / Math.max(photo.w, photo.h));
    if (amountOf(areas) > amountOf(best)) best = areas;
    if (amountOf(best) >= ENOUGH_PRINT) break;
  }
  return best;
}

async function confidenceIn(models, pixels, areas) {
  let sum = 0;
  for (const area of areas) {
    const middle = { ...area, w: Math.min(area.w, 6 * area.h) };
    sum += (await readLine(models, pixels, middle)).confidence;
  }
  return sum / areas.length;
}

/** Reads the middle of the longest lines, and again turned over unless they are clear. */
async function rightWayUp(models, pixels, areas) {
  const longest = [...areas].sort((a, b) => b.w - a.w).slice(0, 3);
  const asFound = await confidenceIn(models, pixels, longest);
  const isUpright =
    asFound >= CONFIDENT ||
    asFound >= (await confidenceIn(models, pixels, longest.map(upsideDown)));
  return isUpright ? areas : areas.map(upsideDown);
}

function planLook(pixels, thumbnail, areas) {
  const view = cardArea(pixels, areas, thumbnail);
  const [least, most] = [FEWEST_PIXELS, MOST_PIXELS].map((count) =>
    Math.sqrt(count / (view.w * view.h)),
  );
  const wanted = LINE_PIXELS / median(areas.map((area) => area.h));
  return { view, scale: Math.min(Math.max(wanted, least), most) };
}

async function look(models, pixels, { view, scale }) {
  return (await findLines(models.detect, pixels, view, scale)).map(alignedWith(view.angle));
}

async function locateLines(models, pixels, thumbnail) {
  const glimpsed = await glimpse(models, pixels);
  if (glimpsed.length === 0) return [];
  const first = planLook(
    pixels,
    thumbnail,
    glimpsed.map(alignedWith(eitherWayUp(commonAngle(glimpsed, eitherWayUp), 0))),
  );
  const seen = await look(models, pixels, first);
  if (seen.length === 0) return [];

  const areas = await rightWayUp(models, pixels, seen);
  const second = planLook(pixels, thumbnail, areas);
  const isAskew = Math.abs(turnBetween(second.view.angle, first.view.angle)) > ASKEW;
  return isAskew || second.scale > TOO_SMALL * first.scale ? look(models, pixels, second) : areas;
}

/** The lines of a photo as `{text, area, confidence, confidences}`, whichever way the card lies. */
export async function readCard(models, pixels, thumbnail) {
  const lines = [];
  for (const area of (await locateLines(models, pixels, thumbnail)).slice(0, MAX_LINES)) {
    lines.push(await readLine(models, pixels, area));
  }
  return spell(lines.filter((line) => line.confidence >= LEGIBLE)).filter((line) => line.text);
}
