import { layersOf } from './accentNet.js';

// Inner layers of the recogniser, by their names in its file: whole shapes, the letters that it
// makes of them in context, and fine strokes.
const LAYERS = ['p2o.AveragePool.1', 'swish_17.tmp_0', 'p2o.Add.159'];

/** A short field of a Protocol Buffers message. */
const field = (number, bytes) => [(number << 3) | 2, bytes.length, ...bytes];

/** Messages merge when joined, so this adds to the model's `graph` (7) an `output` (12) by `name` (1). */
function withOutputs(model, names) {
  const added = names.flatMap((name) =>
    field(7, field(12, field(1, new TextEncoder().encode(name)))),
  );
  const joined = new Uint8Array(model.length + added.length);
  joined.set(model);
  joined.set(added, model.length);
  return joined;
}

/** Starts PP-OCR in ONNX Runtime from its files' bytes. Both models take a picture from `sample`. */
export async function openModels(ort, files) {
  const options = { logSeverityLevel: 3 };
  const detector = await ort.InferenceSession.create(files.detector, options);
  const recogniser = await ort.InferenceSession.create(
    withOutputs(files.recogniser, LAYERS),
    options,
  );
  const alphabet = ['', ...(await new Blob([files.alphabet]).text()).split('\n'), ' '];

  async function run(model, { planes, width, height }) {
    const outputs = await model.run({ x: new ort.Tensor(planes, [1, 3, height, width]) });
    return model.outputNames.map((name) => outputs[name]);
  }

  return {
    accents: layersOf(new Float32Array(files.accents.buffer)),
    detect: async (picture) => (await run(detector, picture))[0].data,
    async recognise(picture) {
      const [{ data: chances }, ...layers] = await run(recogniser, picture);
      return { chances, layers, alphabet, steps: chances.length / alphabet.length };
    },
  };
}
