import {
  areaAround,
  commonAngle,
  cornersOf,
  grown,
  median,
  overlap,
  turnBetween,
  wholeOf,
} from './areas.js';
import { findLines } from './findLines.js';
import { readLine } from './readLine.js';
import { spell } from './spell.js';

// The first look only finds the print. The second sees it level and at a size that suits it.
const FIRST_LOOK_SIDE = 512;
const SECOND_LOOK_LINE = 24;
const SECOND_LOOK_PIXELS = 450_000;
// In lines: how far around the print the second look searches for smaller print.
const SURROUNDINGS = 3;
const MAX_LINES = 60;
const CONFIDENT = 0.92;
const LEGIBLE = 0.5;

const upsideDown = (area) => ({ ...area, angle: area.angle + Math.PI });
const eitherWayUp = (angle, other) => turnBetween(2 * angle, 2 * other) / 2;
const alignedWith = (angle) => (area) => ({
  ...area,
  angle: angle + eitherWayUp(area.angle, angle),
});

async function confidenceIn(models, pixels, areas) {
  let sum = 0;
  for (const area of areas) {
    const { confidence } = await readLine(models, pixels, {
      ...area,
      w: Math.min(area.w, 6 * area.h),
    });
    sum += confidence;
  }
  return sum / areas.length;
}

/** Reads the middle of the longest lines, and again turned over unless they are clear. */
async function uprightAngle(models, pixels, areas) {
  const angle = commonAngle(areas, eitherWayUp);
  const trial = areas
    .filter((area) => Math.abs(eitherWayUp(area.angle, angle)) < 0.3)
    .sort((a, b) => b.w - a.w)
    .slice(0, 3)
    .map(alignedWith(angle));
  const asFound = await confidenceIn(models, pixels, trial);
  if (asFound >= CONFIDENT) return angle;
  return asFound >= (await confidenceIn(models, pixels, trial.map(upsideDown)))
    ? angle
    : angle + Math.PI;
}

/** The lines of a photo as `{text, confidence, area}`, whichever way the card lies. */
export async function readCard(models, pixels) {
  const photo = wholeOf(pixels);
  const glimpsed = await findLines(
    models.detect,
    pixels,
    photo,
    FIRST_LOOK_SIDE / Math.max(photo.w, photo.h),
  );
  if (glimpsed.length === 0) return [];

  const angle = await uprightAngle(models, pixels, glimpsed);
  const lineHeight = median(glimpsed.map((area) => area.h));
  const print = grown(areaAround(glimpsed.flatMap(cornersOf), angle), SURROUNDINGS * lineHeight);
  const view = overlap(print, areaAround(cornersOf(photo), angle));
  const scale = Math.min(
    SECOND_LOOK_LINE / lineHeight,
    Math.sqrt(SECOND_LOOK_PIXELS / (view.w * view.h)),
  );
  const areas = (await findLines(models.detect, pixels, view, scale)).map(alignedWith(angle));

  const lines = [];
  for (const area of areas.slice(0, MAX_LINES)) lines.push(await readLine(models, pixels, area));
  return spell(lines.filter((line) => line.confidence >= LEGIBLE)).filter((line) => line.text);
}
