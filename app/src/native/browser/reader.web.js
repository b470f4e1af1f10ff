// The page's side of the worker that reads cards.
import { withinTime } from './deadline';
import { openReaderFiles } from './readerFiles';

// A card takes a second or two. After this long the worker is taken to be stuck, and replaced.
const PATIENCE_MS = 90_000;

let starting = null;

async function call(worker, job, input) {
  const { port1, port2 } = new MessageChannel();
  const answer = new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) =>
      data.failure ? reject(new Error(data.failure)) : resolve(data.result);
    worker.onerror = () => reject(new Error('The card reader could not be started.'));
  });
  worker.postMessage({ job, input }, [port2]);
  try {
    return await withinTime(PATIENCE_MS, answer);
  } catch (error) {
    // WebAssembly does not recover from a failure, such as running out of memory.
    worker.terminate();
    starting = null;
    throw error;
  } finally {
    port1.close();
  }
}

async function start() {
  const files = await openReaderFiles();
  const worker = new Worker(new URL('./readerWorker', window.location.href));
  await call(worker, 'start', files);
  return worker;
}

export function startReader() {
  starting ??= start().catch((error) => {
    starting = null;
    throw error;
  });
  return starting;
}

export const askReader = async (job, input) => call(await startReader(), job, input);
