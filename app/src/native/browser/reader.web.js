// The workers that read cards. Each takes a line at a time on one thread: ONNX Runtime's own threads
// wait for each other at every step, and are slower than one whenever a core is busy.
import { openReaderFiles } from './readerFiles';

const MAX_WORKERS = 4;
// A job takes under a second. After this long its worker is taken to be stuck.
const PATIENCE_MS = 90_000;

let starting = null;

/** Gives a function for each worker, which takes a job's name and arguments. */
function hireWorkers(count, onFailure) {
  const waiting = new Set();
  let failure = null;
  const workers = Array.from(
    { length: count },
    () => new Worker(new URL('./readerWorker', window.location.href)),
  );

  // WebAssembly does not recover from a failure, such as running out of memory.
  function dismissAll(error) {
    if (failure) return;
    failure = error;
    workers.forEach((worker) => worker.terminate());
    waiting.forEach((reject) => reject(error));
    onFailure();
  }

  return workers.map((worker) => {
    worker.onerror = () => dismissAll(new Error('The card reader could not be started.'));
    return (job, ...args) =>
      new Promise((resolve, reject) => {
        if (failure) throw failure;
        const { port1, port2 } = new MessageChannel();
        const timer = setTimeout(dismissAll, PATIENCE_MS, new Error('The card reader is stuck.'));
        const ending = (settle) => (value) => {
          clearTimeout(timer);
          waiting.delete(fail);
          port1.close();
          settle(value);
        };
        const fail = ending(reject);
        waiting.add(fail);
        port1.onmessage = ({ data }) =>
          data.failure ? dismissAll(new Error(data.failure)) : ending(resolve)(data.result);
        worker.postMessage({ job, args }, [port2]);
      });
  });
}

async function start(forget) {
  const files = await openReaderFiles();
  // One for each gigabyte, where the browser tells.
  const count = Math.min(
    MAX_WORKERS,
    navigator.hardwareConcurrency,
    Math.ceil(navigator.deviceMemory ?? MAX_WORKERS),
  );
  const workers = hireWorkers(count, forget);
  const [first, ...others] = workers;
  // Workers share the runtime's compiled code, so the others start quicker once the first has run it.
  await first('start', files);
  await Promise.all([first('openDetector'), ...others.map((ask) => ask('start', files))]);
  return workers;
}

export function startReader() {
  const forget = () => (starting = null);
  starting ??= start(forget).catch((error) => {
    forget();
    throw error;
  });
  return starting;
}
