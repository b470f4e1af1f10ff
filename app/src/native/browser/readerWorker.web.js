import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { findLines } from '../reader/findLines';
import { openDetector, openRecogniser } from '../reader/models';
import { readLine } from '../reader/readLine';
import { loadPixels } from './canvas';

let files;
let recognise;
let detect;
let photo = {};

const scriptUrl = (blob) => URL.createObjectURL(new Blob([blob], { type: 'text/javascript' }));

function pixelsOf(uri) {
  if (photo.uri !== uri) photo = { uri, pixels: loadPixels(uri) };
  return photo.pixels;
}

const JOBS = {
  async start(blobs) {
    files = blobs;
    // Metro cannot bundle ONNX Runtime, which imports its own loader by address.
    self.importScripts(scriptUrl(files.runtime));
    Object.assign(self.ort.env.wasm, {
      wasmBinary: await files.runtimeWasm.arrayBuffer(),
      wasmPaths: { mjs: scriptUrl(files.runtimeLoader) },
      numThreads: 1,
    });
    prepareZXingModule({ overrides: { wasmBinary: await files.codesWasm.arrayBuffer() } });
    recognise = await openRecogniser(self.ort, files);
  },
  async openDetector() {
    detect = await openDetector(self.ort, files);
  },
  async openPhoto(uri) {
    await pixelsOf(uri);
  },
  findLines: async (uri, view, scale) => findLines(detect, await pixelsOf(uri), view, scale),
  readLine: async (uri, area) => readLine(recognise, await pixelsOf(uri), area),
  async readCodes(uri) {
    const codes = await readBarcodes(await pixelsOf(uri), {
      formats: ['QRCode'],
      textMode: 'Plain',
    });
    return codes.map((code) => code.text);
  },
};

self.onmessage = ({ data: { job, args }, ports: [port] }) => {
  JOBS[job](...args).then(
    (result) => port.postMessage({ result }),
    (error) => port.postMessage({ failure: String(error) }),
  );
};
