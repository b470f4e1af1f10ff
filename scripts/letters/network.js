// The letter network. Each layer reads `taps` neighbouring steps of the one before, and a last row of
// its weights is the bias. The last layer gives a frame for each half of a step.
import ort from 'onnxruntime-node';
import { FRAME_SIZE } from '../../app/src/native/reader/alphabet.js';
import { FEATURES, ONE_THREAD } from './features.js';
import { startGraph } from './graph.js';

const HIDDEN = 256;
export const LAYERS = [
  { inputs: FEATURES, taps: 1, outputs: HIDDEN },
  // These add to what they read.
  { inputs: HIDDEN, taps: 3, outputs: HIDDEN },
  { inputs: HIDDEN, taps: 3, outputs: HIDDEN },
  { inputs: HIDDEN, taps: 3, outputs: HIDDEN },
  { inputs: HIDDEN, taps: 1, outputs: 2 * FRAME_SIZE },
].map((layer) => ({ ...layer, rows: layer.taps * layer.inputs + 1 }));

async function openProduct(transposed) {
  const graph = startGraph();
  const output = graph.node('Gemm', ['a', 'b'], transposed);
  const model = await ort.InferenceSession.create(
    graph.encode({ inputs: ['a', 'b'], output, irVersion: 6, opsetImport: [{ version: 11 }] }),
    ONE_THREAD,
  );
  const matrix = (values, width) => new ort.Tensor(values, [values.length / width, width]);
  return async (a, widthOfA, b, widthOfB) =>
    (await model.run({ a: matrix(a, widthOfA), b: matrix(b, widthOfB) }))[output].data;
}

const [times, turnedTimes, timesTurned] = await Promise.all(
  [{}, { transA: 1 }, { transB: 1 }].map(openProduct),
);

/** Calls `visit` with each place in the layer's windows, and the place in its input that is read there. */
function eachTap({ inputs, taps, rows }, lines, visit) {
  for (const { first, steps } of lines)
    for (let step = 0; step < steps; step++)
      for (let tap = 0, read = step - (taps >> 1); tap < taps; tap++, read++)
        if (read >= 0 && read < steps)
          visit((first + step) * rows + tap * inputs, (first + read) * inputs);
}

function windowsOf(layer, lines, values) {
  const windows = new Float32Array((values.length / layer.inputs) * layer.rows);
  eachTap(layer, lines, (to, from) => windows.set(values.subarray(from, from + layer.inputs), to));
  for (let at = layer.rows - 1; at < windows.length; at += layer.rows) windows[at] = 1;
  return windows;
}

/** What each layer read and gave for the `lines`, whose `features` stand in a row. */
export async function forward(weights, lines, features) {
  const passes = [];
  let values = features;
  for (const [index, layer] of LAYERS.entries()) {
    const windows = windowsOf(layer, lines, values);
    const sums = await times(windows, layer.rows, weights[index], layer.outputs);
    passes.push({ windows, sums });
    if (layer === LAYERS.at(-1)) break;
    values = layer.taps > 1 ? values : new Float32Array(sums.length);
    for (let at = 0; at < sums.length; at++) values[at] += Math.max(0, sums[at]);
  }
  return passes;
}

/** The gradients of the weights, once the last layer's `sums` have been turned into their errors. */
export async function backward(weights, lines, passes) {
  const gradients = [];
  const carried = new Float32Array((passes[0].windows.length / LAYERS[0].rows) * HIDDEN);
  for (const [index, layer] of [...LAYERS.entries()].reverse()) {
    const { windows, sums: errors } = passes[index];
    if (layer !== LAYERS.at(-1))
      for (let at = 0; at < errors.length; at++) errors[at] = errors[at] > 0 ? carried[at] : 0;
    gradients[index] = await turnedTimes(windows, layer.rows, errors, layer.outputs);
    if (index === 0) break;
    const blame = await timesTurned(errors, layer.outputs, weights[index], layer.outputs);
    eachTap(layer, lines, (from, to) => {
      for (let unit = 0; unit < HIDDEN; unit++) carried[to + unit] += blame[from + unit];
    });
  }
  return gradients;
}
