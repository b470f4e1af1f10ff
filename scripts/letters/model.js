// The trained network as a piece of the recogniser's graph.
import { FRAME_SIZE } from '../../app/src/native/reader/alphabet.js';
import { LEVELS, addFeatures } from './features.js';
import { TO_FLOAT, reshape, startGraph } from './graph.js';
import { LAYERS } from './network.js';

/** A layer as a convolution along the line. Its weights are stored as bytes, with a scale for each unit. */
function addLayer({ node, constant }, input, { inputs, taps, outputs, rows }, weights) {
  const bytes = new Int8Array(outputs * inputs * taps);
  const scales = new Float32Array(outputs).map((_, unit) => {
    const own = Array.from({ length: rows - 1 }, (_, row) => weights[row * outputs + unit]);
    const scale = Math.max(...own.map(Math.abs)) / 127;
    own.forEach((weight, row) => {
      const [tap, source] = [Math.floor(row / inputs), row % inputs];
      bytes[(unit * inputs + source) * taps + tap] = Math.round(weight / scale);
    });
    return scale;
  });
  const kernel = node('Mul', [
    node('Cast', [constant(bytes, [outputs, inputs, taps])], TO_FLOAT),
    constant(scales, [outputs, 1, 1]),
  ]);
  const bias = constant(weights.subarray(-outputs));
  return node('Conv', [input, kernel, bias], { pads: [taps >> 1, taps >> 1] });
}

/** The bytes that, appended to the recogniser's file, give it the output `letters`. */
export function encodeModel(layers, { means, deviations }) {
  const graph = startGraph();
  const { node, constant } = graph;
  const floats = (values) => constant(Float32Array.from(values));
  const standard = node('Div', [
    node('Sub', [addFeatures(graph), floats(means)]),
    floats(deviations),
  ]);
  const asInTraining = node('Max', [
    node('Min', [standard, floats([127 / LEVELS])]),
    floats([-128 / LEVELS]),
  ]);
  let values = node('Unsqueeze', [node('Transpose', [asInTraining])], { axes: [0] });
  for (const [index, layer] of LAYERS.entries()) {
    const sums = addLayer(graph, values, layer, layers[index].weights);
    const gave = layer === LAYERS.at(-1) ? sums : node('Relu', [sums]);
    values = layer.taps > 1 ? node('Add', [values, gave]) : gave;
  }
  const frames = reshape(graph, node('Transpose', [values], { perm: [0, 2, 1] }), [-1, FRAME_SIZE]);
  return graph.encode({ output: node('Softmax', [frames], {}, 'letters') });
}
