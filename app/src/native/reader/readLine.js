import { grown } from './areas.js';
import { decode } from './decode.js';
import { sample } from './sample.js';
import { sum } from './sum.js';

export const LINE_HEIGHT = 48;
// The recogniser takes widths in multiples of this.
const STEP = 8;
const MAX_WIDTH = 1600;
// In heights of the line. The detector often cuts a thin first or last letter short, and leaves room above and below.
const END_MARGIN = 0.25;
const SPARE_HEIGHT = 0.075;

export function drawLine(pixels, area) {
  const strip = grown(area, END_MARGIN * area.h, -SPARE_HEIGHT * area.h);
  const width = Math.min(MAX_WIDTH, (LINE_HEIGHT * strip.w) / strip.h);
  return sample(pixels, strip, Math.ceil(width / STEP) * STEP, LINE_HEIGHT);
}

/** The line's `letters`, and their mean `confidence`. */
export async function readLine(recognise, pixels, area) {
  const letters = decode(await recognise(drawLine(pixels, area)));
  const confidence = sum(letters.map(({ chance }) => chance)) / (letters.length || 1);
  return { letters, confidence, area };
}
