import { loadPixels } from './browser/canvas';
import { withinTime } from './browser/deadline';

// A code is found in a fraction of this, but jsQR can search a patterned table for a minute.
const PATIENCE_MS = 4000;

/** The text of the QR code in the image. jsQR finds one at most. */
export async function readCodes({ uri }) {
  const worker = new Worker(new URL('./browser/qrWorker', window.location.href));
  const answer = new Promise((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = reject;
  });
  try {
    const pixels = await loadPixels(uri);
    worker.postMessage(pixels, [pixels.data.buffer]);
    const text = await withinTime(PATIENCE_MS, answer);
    return text ? [text] : [];
  } finally {
    worker.terminate();
  }
}
