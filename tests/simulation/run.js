import { parseArgs } from 'node:util';
import { startSimulationServer } from './server.js';
import { simulate } from './simulate.js';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { trace: { type: 'boolean' } },
});
const [first, last = first] = positionals.map(Number);
if (!Number.isInteger(first) || !Number.isInteger(last) || last < first) {
  console.error('Usage: node tests/simulation/run.js <first seed> [<last seed>] [--trace]');
  process.exit(2);
}

const server = await startSimulationServer();
const tally = {};
const failed = [];
for (let seed = first; seed <= last; seed++) {
  try {
    await simulate(server, seed, { tally, trace: values.trace && console.log });
  } catch (error) {
    failed.push(seed);
    console.error(values.trace ? error : error.message);
  }
  if (seed % 50 === 0) console.log(`Seeds ${first} to ${seed}: ${failed.length} failed`);
}
await server.close();

console.table(Object.fromEntries(Object.entries(tally).sort()));
console.log(`${last - first + 1} seeds, ${failed.length} failed. ${failed.join(' ')}`);
process.exitCode = failed.length > 0 ? 1 : 0;
