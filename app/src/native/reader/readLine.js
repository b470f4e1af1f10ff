// PP-OCR's recogniser gives, for each step of 8 pixels along a line, the chance of every character.
import { inputsAt, judge } from './accentNet.js';
import { grown } from './areas.js';
import { sample } from './sample.js';

export const LINE_HEIGHT = 48;
const STEP = 8;
const MAX_WIDTH = 1600;
// In heights of the line. The detector often cuts a thin first or last letter short.
const END_MARGIN = 0.25;
const BLANK = 0;
// Trained mostly on Chinese, the model rarely puts a space first. This much of a chance means one.
const SPACE_CHANCE = 0.03;

export function drawLine(pixels, area) {
  const strip = grown(area, END_MARGIN * area.h, 0);
  const width = ((area.stretch ?? 1) * LINE_HEIGHT * strip.w) / strip.h;
  const steps = Math.ceil(Math.min(MAX_WIDTH, width) / STEP);
  return sample(pixels, strip, steps * STEP, LINE_HEIGHT);
}

/** The letters as `{text, chance, step, afterSpace}`. A letter lasts until a blank or another. */
export function decode({ chances, alphabet, steps }) {
  const letters = [];
  const space = alphabet.length - 1;
  let [previous, afterSpace] = [BLANK, false];
  for (let step = 0; step < steps; step++) {
    const row = chances.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    let best = BLANK;
    for (let index = 1; index < row.length; index++) if (row[index] > row[best]) best = index;

    if (best === BLANK || best === space) {
      afterSpace ||= row[space] > SPACE_CHANCE;
    } else if (best === previous) {
      letters.at(-1).chance = Math.max(letters.at(-1).chance, row[best]);
    } else {
      letters.push({ text: alphabet[best], chance: row[best], step, afterSpace });
      afterSpace = false;
    }
    previous = best;
  }
  return letters;
}

/** The line's `letters`, each with the chances of its `accents`, and their mean `confidence`. */
export async function readLine(recogniser, pixels, area) {
  const reading = await recogniser.recognise(drawLine(pixels, area));
  const letters = decode(reading).map((letter) => ({
    ...letter,
    accents: judge(recogniser.accents, inputsAt(reading, letter.step)).chances,
  }));
  const confidence = letters.reduce((sum, { chance }) => sum + chance, 0) / (letters.length || 1);
  return { letters, confidence, area };
}
