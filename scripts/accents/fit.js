// Trains the accent network by stochastic gradient descent.
import { INPUTS, WEIGHT_COUNT, judge, layersOf } from '../../app/src/native/reader/accentNet.js';

const ROUNDS = 7;
const FIRST_RATE = 0.002;
// The share of inputs hidden from each lesson, so that no single one is relied on.
const DROPPED = 0.25;
// An example that the network is this sure of teaches nothing.
const KNOWN = 0.995;
const NEGLIGIBLE = 1e-4;

function spreadOfInputs(examples) {
  return Array.from({ length: INPUTS }, (_, at) => {
    const average = (of) =>
      examples.reduce((sum, { inputs }) => sum + of(inputs[at]), 0) / examples.length;
    const mean = average((value) => value);
    return { mean, deviation: Math.sqrt(average((value) => (value - mean) ** 2)) + 1e-3 };
  });
}

function adjust(row, inputs, change) {
  for (let at = 0; at < inputs.length; at++) row[at] -= change * inputs[at];
  row[inputs.length] -= change;
}

function learn([first, second], inputs, answer, rate) {
  const { hidden, chances: errors } = judge([first, second], inputs);
  if (errors[answer] > KNOWN) return;
  errors[answer] -= 1;
  const hiddenErrors = new Float32Array(hidden.length);
  second.forEach((row, unit) => {
    if (Math.abs(errors[unit]) < NEGLIGIBLE) return;
    for (let at = 0; at < hidden.length; at++) hiddenErrors[at] += errors[unit] * row[at];
    adjust(row, hidden, rate * errors[unit]);
  });
  first.forEach((row, unit) => hidden[unit] > 0 && adjust(row, inputs, rate * hiddenErrors[unit]));
}

/** Lets the first layer take inputs as they come, not standardised as in training. */
function absorb(layer, spreads) {
  for (const row of layer) {
    spreads.forEach(({ mean, deviation }, at) => {
      row[at] /= deviation;
      row[INPUTS] -= row[at] * mean;
    });
  }
}

/** The weights for `examples`, which are `{inputs, answer}`. */
export function fit(examples) {
  let state = 1;
  const fraction = () => ((state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 0) / 2 ** 32;
  const weights = new Float32Array(WEIGHT_COUNT).map(() => (fraction() - 0.5) * 0.1);
  const layers = layersOf(weights);
  const spreads = spreadOfInputs(examples);
  const seen = new Float32Array(INPUTS);

  const lessons = ROUNDS * examples.length;
  for (let lesson = 0; lesson < lessons; lesson++) {
    const { inputs, answer } = examples[Math.floor(fraction() * examples.length)];
    for (let at = 0; at < INPUTS; at++) {
      const { mean, deviation } = spreads[at];
      seen[at] = fraction() < DROPPED ? 0 : (inputs[at] - mean) / deviation / (1 - DROPPED);
    }
    learn(layers, seen, answer, FIRST_RATE * (1 - lesson / lessons));
  }
  absorb(layers[0], spreads);
  return weights;
}
