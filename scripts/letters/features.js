// What the letter network is given at each step of 8 pixels: three of the recogniser's inner layers.
import fs from 'node:fs';
import ort from 'onnxruntime-node';
import { READER_FILES } from '../../app/scripts/reader-files.js';
import { reshape, startGraph } from './graph.js';

// By their names in the recogniser's file, with the values that each has for a step.
const LAYERS = {
  // Fine strokes: above, beside and below the small letters, in each half of the step.
  'p2o.Add.159': { count: 240 * 3 * 2, rowsPooled: 4 },
  // Whole shapes.
  'p2o.AveragePool.1': { count: 480, rowsPooled: 1 },
  // The letters that the recogniser makes of them in context.
  'swish_17.tmp_0': { count: 120, rowsPooled: 1 },
};
export const FEATURES = Object.values(LAYERS).reduce((sum, { count }) => sum + count, 0);
/** Features are kept as bytes, with this many to a standard deviation. */
export const LEVELS = 20;

export const ONE_THREAD = { intraOpNumThreads: 1, logSeverityLevel: 3 };

/** Adds the features to `graph`, with a row for each step. */
export function addFeatures(graph) {
  const parts = Object.entries(LAYERS).map(([layer, { count, rowsPooled }]) => {
    const cell = [rowsPooled, 1];
    const pooled = graph.node('AveragePool', [layer], { kernel_shape: cell, strides: cell });
    return reshape(graph, graph.node('Transpose', [pooled], { perm: [0, 3, 1, 2] }), [-1, count]);
  });
  return graph.node('Concat', parts, { axis: 1 });
}

/** Gives a function from a drawn line to its features. */
export async function openFeatures() {
  const graph = startGraph();
  const output = addFeatures(graph);
  const bytes = Buffer.concat([fs.readFileSync(READER_FILES.recogniser), graph.encode({ output })]);
  const model = await ort.InferenceSession.create(bytes, ONE_THREAD);
  return async ({ planes, width, height }) =>
    (await model.run({ x: new ort.Tensor(planes, [1, 3, height, width]) }, [output]))[output].data;
}
