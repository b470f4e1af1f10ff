import { createWorker, OEM, PSM } from 'tesseract.js';
import { loadPixels } from './browser/canvas';
import { withinTime } from './browser/deadline';
import { toLines } from './browser/lines';
import { cleanPage } from './browser/print';

// The web build puts the engine here. Left to itself, Tesseract would fetch it from a CDN.
const ENGINE_FILES = {
  workerPath: '/recognition/worker.min.js',
  corePath: '/recognition/tesseract-core-simd-lstm.js',
  langPath: '/recognition',
  workerBlobURL: false,
  cacheMethod: 'none',
};

// The English model has no umlauts. The second is consulted only for words that it doubts.
const LANGUAGES = 'eng+deu';

// The page is already black on white, and a card is scattered lines rather than paragraphs.
const SETTINGS = {
  tessedit_pageseg_mode: PSM.SPARSE_TEXT,
  tessedit_do_invert: '0',
  // The German model sometimes drops the dot of an i, which is hard to spot in the form.
  tessedit_char_blacklist: 'ı',
  user_defined_dpi: '300',
};

// Tesseract never answers if its WebAssembly fails to load, and can labour long over a pattern.
const PATIENCE_MS = 15_000;

let engine = null;

async function startEngine() {
  // createWorker reports a file that fails to load only to its error handler.
  const worker = await new Promise((resolve, reject) => {
    const options = { ...ENGINE_FILES, errorHandler: reject };
    createWorker(LANGUAGES, OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  await worker.setParameters(SETTINGS);
  return worker;
}

export function prepareRecognition() {
  engine ??= startEngine().catch((error) => {
    engine = null;
    throw error;
  });
  return engine;
}

async function readPage(canvas) {
  const worker = await prepareRecognition();
  const { data } = await worker.recognize(canvas.toDataURL(), {}, { blocks: true, text: false });
  return data.blocks ?? [];
}

function stopEngine() {
  engine?.then((worker) => worker.terminate()).catch(() => {});
  engine = null;
}

/** The lines of an image whose text is upright, and none if it lies another way. */
export async function recognise({ uri }) {
  const page = cleanPage(await loadPixels(uri));
  if (!page) return [];
  try {
    return toLines(await withinTime(PATIENCE_MS, readPage(page.canvas)), page);
  } catch (error) {
    stopEngine();
    throw error;
  }
}
