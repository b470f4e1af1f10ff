// Invented lines as the recogniser sees them. They take some gigabytes, so they are kept in files.
import fs from 'node:fs';
import path from 'node:path';
import { faker } from '@faker-js/faker';
import { drawLine } from '../../app/src/native/reader/readLine.js';
import { FEATURES, LEVELS, openFeatures } from './features.js';
import { photograph } from './photograph.js';
import { chance } from './random.js';
import { inventLine, inventNeighbours, textOf } from './specimens.js';

const LINES_FOR_SPREAD = 150;
// These are to give no text, which tells the reader which way up a card lies.
const UPSIDE_DOWN = 0.03;

async function* inventExamples(seed, count) {
  faker.seed(seed);
  const featuresOf = await openFeatures();
  for (let made = 0; made < count; made++) {
    const runs = inventLine();
    const { pixels, area } = await photograph(runs, inventNeighbours());
    const isTurned = chance(UPSIDE_DOWN);
    const picture = drawLine(pixels, { ...area, angle: area.angle + (isTurned ? Math.PI : 0) });
    yield { text: isTurned ? '' : textOf(runs), features: await featuresOf(picture) };
  }
}

/** The `means` and `deviations` of the features. */
export async function measureSpread() {
  const [sums, squares] = [0, 1].map(() => new Float64Array(FEATURES));
  let steps = 0;
  for await (const { features } of inventExamples(0, LINES_FOR_SPREAD)) {
    steps += features.length / FEATURES;
    features.forEach((value, at) => {
      sums[at % FEATURES] += value;
      squares[at % FEATURES] += value ** 2;
    });
  }
  const means = Array.from(sums, (sum) => sum / steps);
  const deviationOf = (mean, at) => Math.sqrt(Math.max(0, squares[at] / steps - mean ** 2)) + 1e-4;
  return { means, deviations: means.map(deviationOf) };
}

/** Writes `count` examples to a file in `folder`, and lists them as `{text, file, start, steps}`. */
export async function gather({ folder, seed, count, spread: { means, deviations } }) {
  const file = path.join(folder, `${seed}.bin`);
  const examples = [];
  let start = 0;
  for await (const { text, features } of inventExamples(seed, count)) {
    const bytes = new Uint8ClampedArray(features.length);
    for (let at = 0; at < bytes.length; at++)
      bytes[at] =
        128 + (LEVELS * (features[at] - means[at % FEATURES])) / deviations[at % FEATURES];
    fs.appendFileSync(file, bytes);
    examples.push({ text, file, start, steps: bytes.length / FEATURES });
    start += bytes.length;
  }
  return examples;
}
