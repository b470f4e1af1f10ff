// PP-OCR's two models in ONNX Runtime, from their files as blobs.
import { layersOf } from './accentNet.js';
import { LINE_HEIGHT } from './readLine.js';

// Inner layers of the recogniser, by their names in its file: whole shapes, the letters that it
// makes of them in context, and fine strokes.
const LAYERS = ['p2o.AveragePool.1', 'swish_17.tmp_0', 'p2o.Add.159'];

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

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

/** Gives a function from a picture, as `sample` draws it, to the model's outputs. */
async function openModel(ort, bytes, height) {
  const model = await ort.InferenceSession.create(bytes, { logSeverityLevel: 3 });
  async function run(picture) {
    const outputs = await model.run({
      x: new ort.Tensor(picture.planes, [1, 3, picture.height, picture.width]),
    });
    return model.outputNames.map((name) => outputs[name]);
  }
  // Browsers optimise WebAssembly only once it has run, which would slow the first card.
  await run({ planes: new Float32Array(3 * 256 * height), width: 256, height });
  return run;
}

export async function openDetector(ort, files) {
  const run = await openModel(ort, await bytesOf(files.detector), 256);
  return async (picture) => (await run(picture))[0].data;
}

export async function openRecogniser(ort, files) {
  const run = await openModel(
    ort,
    withOutputs(await bytesOf(files.recogniser), LAYERS),
    LINE_HEIGHT,
  );
  const alphabet = ['', ...(await files.alphabet.text()).split('\n'), ' '];
  return {
    accents: layersOf(new Float32Array(await files.accents.arrayBuffer())),
    async recognise(picture) {
      const [{ data: chances }, ...layers] = await run(picture);
      return { chances, layers, alphabet, steps: chances.length / alphabet.length };
    },
  };
}
