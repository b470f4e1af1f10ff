import { parseArgs } from 'node:util';
import { startSimulationServer } from './server.js';
import { simulate } from './simulate.js';

const LANES = 3;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { trace: { type: 'boolean' } },
});
const [first, last = first] = positionals.map(Number);
if (!Number.isInteger(first) || !Number.isInteger(last) || last < first) {
  console.error('Usage: node tests/simulation/run.js <first seed> [<last seed>] [--trace]');
  process.exit(2);
}

const tally = {};
const failed = [];
let next = first;
let finished = 0;

// A seed mostly waits for the database. Each lane has its own server, since a seed may restart it.
async function runLane() {
  const server = await startSimulationServer();
  while (next <= last) {
    const seed = next++;
    try {
      await simulate(server, seed, { tally, trace: values.trace && console.log });
    } catch (error) {
      failed.push(seed);
      console.error(values.trace ? error : error.message);
    }
    if (++finished % 25 === 0) console.log(`${finished} seeds so far, ${failed.length} failed`);
  }
  await server.close();
}

const lanes = values.trace ? 1 : Math.min(LANES, last - first + 1);
await Promise.all(Array.from({ length: lanes }, runLane));

console.table(Object.fromEntries(Object.entries(tally).sort()));
console.log(`${last - first + 1} seeds, ${failed.length} failed. ${failed.join(' ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
