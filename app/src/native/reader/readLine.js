// PP-OCR's recogniser gives, for each step of 8 pixels along a line, the chance of every character.
import { inputsAt, judge } from './accentNet.js';
import { grown } from './areas.js';
import { sample } from './sample.js';
import { holdsAddress, reconcile, widened, withFaintAtSign } from './secondReading.js';

export const LINE_HEIGHT = 48;
const STEP = 8;
const MAX_WIDTH = 1600;
// In heights of the line. The detector often cuts a thin first or last letter short.
const END_MARGIN = 0.25;
const BLANK = 0;
// Trained mostly on Chinese, the model rarely puts a space first. This much of a chance means one.
const SPACE_CHANCE = 0.03;
// A letter that was passed over leaves a trace, which costs the one before this many times its chance.
const TRACE_COST = 3;

export function drawLine(pixels, area) {
  const strip = grown(area, END_MARGIN * area.h, 0);
  const width = ((area.stretch ?? 1) * LINE_HEIGHT * strip.w) / strip.h;
  const steps = Math.ceil(Math.min(MAX_WIDTH, width) / STEP);
  return sample(pixels, strip, steps * STEP, LINE_HEIGHT);
}

/** The likeliest character at each step as `{index, chance, isLetter, isSpace}`, even where a blank wins. */
function likeliest({ chances, alphabet, steps }) {
  const space = alphabet.length - 1;
  return Array.from({ length: steps }, (_, step) => {
    const row = chances.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    let index = BLANK + 1;
    for (let other = index; other < space; other++) if (row[other] > row[index]) index = other;
    const isLetter = row[index] > Math.max(row[BLANK], row[space]);
    return { index, chance: row[index], isLetter, isSpace: row[space] > SPACE_CHANCE };
  });
}

/** The letters as `{text, chance, step, afterSpace}`. A letter lasts until a blank or another. */
export function decode(reading) {
  const steps = likeliest(reading);
  const letters = [];
  let afterSpace = false;
  steps.forEach(({ index, chance, isLetter, isSpace }, step) => {
    const last = letters.at(-1);
    const isAlsoAt = (other) => steps[other]?.isLetter && steps[other].index === index;
    if (!isLetter) {
      afterSpace ||= isSpace;
      const isTrace = last && !afterSpace && !isAlsoAt(step - 1) && !isAlsoAt(step + 1);
      if (isTrace) last.chance = Math.min(last.chance, Math.max(0, 1 - TRACE_COST * chance));
    } else if (isAlsoAt(step - 1)) {
      last.chance = Math.max(last.chance, chance);
    } else {
      letters.push({ text: reading.alphabet[index], chance, step, afterSpace });
      afterSpace = false;
    }
  });
  return letters;
}

/** The line's `letters`, each with the chances of its `accents`, and their mean `confidence`. */
export async function readLine(recogniser, pixels, area) {
  const reading = await recogniser.recognise(drawLine(pixels, area));
  const first = withFaintAtSign(decode(reading), reading);
  const checked =
    holdsAddress(first) && !area.isTrial
      ? reconcile(first, decode(await recogniser.recognise(drawLine(pixels, widened(area)))))
      : first;
  const letters = checked.map((letter) => ({
    ...letter,
    accents: judge(recogniser.accents, inputsAt(reading, letter.step)).chances,
  }));
  const confidence = letters.reduce((sum, { chance }) => sum + chance, 0) / (letters.length || 1);
  return { letters, confidence, area };
}
