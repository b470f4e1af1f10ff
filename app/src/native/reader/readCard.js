// The detector does best on level, upright print of a certain size. So a glimpse of the whole photo
// finds the card and its turn, and a closer look at the upright card finds its lines.
import { areaAround, commonAngle, cornersOf, median, turnBetween, wholeOf } from './areas.js';
import { cardArea } from './cardArea.js';
import { joinPieces } from './pieces.js';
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
// Lines are tried both ways up, this many line heights of each, until one way leads by so much confidence.
const TRIED_LENGTH = 5;
const MOST_TRIED = 8;
const CLEAR_LEAD = 0.3;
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

/** Reads the middle of the longest lines as they lie and turned over, two at a time. */
async function rightWayUp(photo, areas) {
  const middles = [...areas]
    .sort((a, b) => b.w - a.w)
    .slice(0, MOST_TRIED)
    .map((area) => ({ ...area, w: Math.min(area.w, TRIED_LENGTH * area.h) }));
  let lead = 0;
  while (middles.length > 0 && Math.abs(lead) < CLEAR_LEAD) {
    const bothWays = middles.splice(0, 2).flatMap((area) => [area, upsideDown(area)]);
    const lines = await photo.readLines(bothWays);
    lead += lines.reduce((sum, { confidence }, at) => sum + (at % 2 ? -confidence : confidence), 0);
  }
  return lead >= 0 ? areas : areas.map(upsideDown);
}

async function planLook(photo, areas) {
  const view = cardArea(photo, areas, await photo.thumbnail);
  const [least, most] = [FEWEST_PIXELS, MOST_PIXELS].map((count) =>
    Math.sqrt(count / (view.w * view.h)),
  );
  const wanted = LINE_PIXELS / median(areas.map((area) => area.h));
  return { view, scale: Math.min(Math.max(wanted, least), most) };
}

async function look(photo, { view, scale }) {
  return joinPieces((await photo.findLines(view, scale)).map(alignedWith(view.angle)));
}

async function locateLines(photo) {
  const glimpsed = await glimpse(photo);
  if (glimpsed.length === 0) return [];
  const nearlyLevel = eitherWayUp(commonAngle(glimpsed, eitherWayUp), 0);
  const upright = await rightWayUp(photo, glimpsed.map(alignedWith(nearlyLevel)));
  const first = await planLook(photo, upright);
  const areas = await look(photo, first);
  if (areas.length === 0) return [];

  const second = await planLook(photo, areas);
  const isAskew = Math.abs(turnBetween(second.view.angle, first.view.angle)) > ASKEW;
  if (isAskew) return rightWayUp(photo, await look(photo, second));
  return second.scale > TOO_SMALL * first.scale ? look(photo, second) : areas;
}

/** Lines that run up or down the card have a right way up of their own. */
async function withCrosswiseUpright(photo, areas) {
  if (areas.length === 0) return [];
  const across = commonAngle(areas) + Math.PI / 2;
  const isCrosswise = (area) => Math.abs(eitherWayUp(area.angle, across)) < ASKEW;
  const crosswise = await rightWayUp(photo, areas.filter(isCrosswise).map(alignedWith(across)));
  return [...areas.filter((area) => !isCrosswise(area)), ...crosswise];
}

/**
 * The lines of a photo as `{text, area, confidence, confidences}`, whichever way the card lies.
 * `photo` has its size, a promised `thumbnail`, and the models' `findLines(view, scale)` and `readLines(areas)`.
 */
export async function readCard(photo) {
  const areas = await withCrosswiseUpright(photo, await locateLines(photo));
  const lines = await photo.readLines(areas.slice(0, MAX_LINES));
  return spell(lines.filter((line) => line.confidence >= LEGIBLE)).filter((line) => line.text);
}
