import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { THUMBNAIL_SIDE } from '../reader/cardArea';
import { openModels } from '../reader/models';
import { readCard } from '../reader/readCard';
import { loadPixels } from './canvas';

const MAX_THREADS = 4;

let models = null;

const unzip = (blob) =>
  new Response(blob.stream().pipeThrough(new DecompressionStream('gzip'))).blob();
const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const scriptUrl = (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'text/javascript' }));

async function unpack([name, pieces]) {
  return [name, await bytesOf(new Blob(await Promise.all(pieces.map(unzip))))];
}

// ONNX Runtime starts its threads from its own script's address, so it cannot be bundled.
function startRuntime(files) {
  self.importScripts(scriptUrl(files.runtime));
  Object.assign(self.ort.env.wasm, {
    wasmBinary: files.runtimeWasm,
    wasmPaths: { mjs: scriptUrl(files.runtimeThreads) },
    numThreads: self.crossOriginIsolated ? Math.min(MAX_THREADS, navigator.hardwareConcurrency) : 1,
  });
  return self.ort;
}

const JOBS = {
  async start(packed) {
    const files = Object.fromEntries(await Promise.all(Object.entries(packed).map(unpack)));
    prepareZXingModule({ overrides: { wasmBinary: files.codesWasm } });
    models = await openModels(startRuntime(files), files);
  },
  recognise: async (uri) =>
    readCard(models, await loadPixels(uri), await loadPixels(uri, THUMBNAIL_SIDE)),
  async readCodes(uri) {
    const codes = await readBarcodes(await loadPixels(uri), {
      formats: ['QRCode'],
      textMode: 'Plain',
    });
    return codes.map((code) => code.text);
  },
};

self.onmessage = ({ data: { job, input }, ports: [port] }) => {
  JOBS[job](input).then(
    (result) => port.postMessage({ result }),
    (error) => port.postMessage({ failure: String(error) }),
  );
};
