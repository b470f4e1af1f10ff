// PP-OCR's two models in ONNX Runtime, from their files as blobs.
import { LINE_HEIGHT } from './readLine.js';

/** Gives a function from a picture, as `sample` draws it, to the model's last output. */
async function openModel(ort, file, height) {
  const model = await ort.InferenceSession.create(await file.arrayBuffer(), {
    logSeverityLevel: 3,
  });
  const output = model.outputNames.at(-1);
  async function run(picture) {
    const x = new ort.Tensor(picture.planes, [1, 3, picture.height, picture.width]);
    return (await model.run({ x }, [output]))[output].data;
  }
  // Browsers optimise WebAssembly only once it has run, which would slow the first card.
  await run({ planes: new Float32Array(3 * 256 * height), width: 256, height });
  return run;
}

export const openDetector = (ort, files) => openModel(ort, files.detector, 256);

/** ONNX files merge when joined, so the letter network becomes the end of the recogniser. */
export const openRecogniser = (ort, files) =>
  openModel(ort, new Blob([files.recogniser, files.letters]), LINE_HEIGHT);
