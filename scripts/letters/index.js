// Rewrites app/assets/letters.bin. docs/reader.md says how to run it.
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Worker, isMainThread, parentPort, workerData } from 'node:worker_threads';
import { READER_FILES } from '../../app/scripts/reader-files.js';
import { gather, measureSpread } from './examples.js';
import { fit, untrained } from './fit.js';
import { encodeModel } from './model.js';

const LINES = 100_000;
const ROUNDS = 7;
const THREADS = 4;
const JOBS = { gather, fit };

/** Runs a job on every thread, each with a seed of its own. */
function inThreads(job, input) {
  const start = (_, index) =>
    new Worker(import.meta.filename, { workerData: { job, ...input, seed: index + 1 } });
  return Promise.all(
    Array.from({ length: THREADS }, start).map(
      async (worker) => (await once(worker, 'message'))[0],
    ),
  );
}

async function train(folder) {
  const spread = await measureSpread();
  console.log(`Inventing ${LINES} lines in ${folder}.`);
  const examples = (await inThreads('gather', { folder, spread, count: LINES / THREADS })).flat();
  const layers = untrained();
  await inThreads('fit', { layers, examples, lines: (ROUNDS * LINES) / THREADS });
  fs.writeFileSync(READER_FILES.letters, encodeModel(layers, spread));
}

if (isMainThread) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-letters-'));
  await train(folder).finally(() => fs.rmSync(folder, { recursive: true }));
} else {
  parentPort.postMessage(await JOBS[workerData.job](workerData));
}
