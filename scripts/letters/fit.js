// Trains the network with AdamW. Threads share the weights and change them without waiting for each other.
import fs from 'node:fs';
import { faker } from '@faker-js/faker';
import { FRAME_SIZE, HOLD } from '../../app/src/native/reader/alphabet.js';
import { toErrors } from './ctc.js';
import { FEATURES, LEVELS } from './features.js';
import { LAYERS, backward, forward } from './network.js';
import { between, chance, pick } from './random.js';

const LINES_PER_LESSON = 16;
const TOP_RATE = 0.0015;
const WARM_UP = 0.03;
const DECAY = 0.05;
// The share of features hidden from each lesson, so that no single one is relied on.
const DROPPED = 0.15;

const shared = (length) => new Float32Array(new SharedArrayBuffer(4 * length));

/** For each layer, its `weights` and the running `means` and `squares` of their gradients. */
export function untrained() {
  const layers = LAYERS.map(({ rows, outputs }) => {
    const [weights, means, squares] = [0, 1, 2].map(() => shared(rows * outputs));
    weights.set(weights.map(() => between(-1, 1) / Math.sqrt(rows)));
    return { weights, means, squares };
  });
  // A step's first frame is to hold unless thin letters need it, and its second never. With blanks
  // in both, a wide letter that lies in two steps would be read twice.
  const biases = layers.at(-1).weights.subarray(-2 * FRAME_SIZE);
  [biases[HOLD], biases[FRAME_SIZE + HOLD]] = [8, -1000];
  return layers;
}

function readLesson(examples) {
  let steps = 0;
  const lines = examples.map((line) => ({ ...line, first: (steps += line.steps) - line.steps }));
  const bytes = new Uint8Array(steps * FEATURES);
  for (const line of lines) {
    const file = fs.openSync(line.file);
    fs.readSync(file, bytes, line.first * FEATURES, line.steps * FEATURES, line.start);
    fs.closeSync(file);
  }
  const gains = new Float32Array(FEATURES).map(() => !chance(DROPPED) / (1 - DROPPED) / LEVELS);
  const features = new Float32Array(bytes.length);
  for (let row = 0; row < bytes.length; row += FEATURES)
    for (let at = 0; at < FEATURES; at++) features[row + at] = (bytes[row + at] - 128) * gains[at];
  return { lines, features };
}

function adjust({ weights, means, squares }, gradients, rate) {
  for (let at = 0; at < weights.length; at++) {
    const gradient = gradients[at];
    const mean = (means[at] = 0.8 * means[at] + 0.2 * gradient);
    const square = (squares[at] = 0.99 * squares[at] + 0.01 * gradient * gradient + 1e-12);
    weights[at] -= rate * (mean / Math.sqrt(square) + DECAY * weights[at]);
  }
}

/** Teaches `layers` so many `lines` of the `examples`. */
export async function fit({ layers, examples, lines: count, seed }) {
  faker.seed(seed);
  const lessons = Math.ceil(count / LINES_PER_LESSON);
  let loss = 0;
  for (let lesson = 1; lesson <= lessons; lesson++) {
    const { lines, features } = readLesson(
      Array.from({ length: LINES_PER_LESSON }, () => pick(examples)),
    );
    const weights = layers.map((layer) => layer.weights.slice());
    const passes = await forward(weights, lines, features);
    const { outputs } = LAYERS.at(-1);
    for (const { first, steps, text } of lines)
      loss += toErrors(
        passes.at(-1).sums.subarray(first * outputs, (first + steps) * outputs),
        text,
      );

    const done = lesson / lessons;
    const rate = TOP_RATE * Math.min(done / WARM_UP, 1 - done);
    // The features move together, so the same rate would shake the first layer far more.
    (await backward(weights, lines, passes)).forEach((gradients, at) =>
      adjust(layers[at], gradients, at === 0 ? rate / 3 : rate),
    );
    if (lesson % 500 > 0) continue;
    console.log(
      `${Math.round(100 * done)}%: loss ${(loss / 500 / LINES_PER_LESSON).toFixed(2)} a line`,
    );
    loss = 0;
  }
}
