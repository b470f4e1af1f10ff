// Usage: npm test [-- <suite>...]. `server` names both of the server's suites.
import os from 'node:os';
import { fail } from './processes.js';
import { buildWebApp, compileSqlite, install } from './setup.js';
import { findTestFiles, runJest, runTestFile } from './test-runners.js';

const CORES = Math.min(os.availableParallelism(), 8);

const PREPARATIONS = { sqlite: compileSqlite, web: buildWebApp };

// All files share one queue, in this order, so that no core waits for a suite's last file. The
// suites with the longest files come first, since one that starts late is left to run alone.
// With a `cluster`, servers run on PostgreSQL where it is installed, which starts faster.
const SUITES = [
  { name: 'app', platforms: ['android', 'ios'], cluster: true, needs: ['sqlite'] },
  { name: 'simulation', folder: 'tests/simulation', cluster: true, needs: ['sqlite'] },
  { name: 'tooling', folder: 'scripts/test', needs: ['sqlite', 'web'] },
  { name: 'operations', folder: 'tests/operations', cluster: true, needs: ['sqlite'] },
  { name: 'browser', folder: 'tests/browser', cluster: true, needs: ['sqlite', 'web'] },
  { name: 'server:embedded', folder: 'tests/server' },
  { name: 'server:postgres', folder: 'tests/server', cluster: true },
  { name: 'device', folder: 'tests/device', cluster: true, needs: ['sqlite'] },
  { name: 'core', folder: 'core/test' },
];

function chooseSuites(names) {
  const answersTo = (suite, name) => suite.name === name || suite.name.startsWith(`${name}:`);
  const unknown = names.find((name) => !SUITES.some((suite) => answersTo(suite, name)));
  if (unknown) {
    fail(`There is no suite "${unknown}". Choose from: ${SUITES.map((s) => s.name).join(', ')}.`);
  }
  return SUITES.filter((suite) => !names.length || names.some((name) => answersTo(suite, name)));
}

const skipping = (reason) => [
  { title: reason, run: () => ({ passed: 0, failed: 0, skips: [reason], output: '' }) },
];

/** A suite's jobs, each `{title, run}`. */
async function jobsOf({ name, folder, cluster, platforms }) {
  let env = { TEST_ENGINE: 'embedded' };
  if (cluster) {
    const { postgresSkip, postgresClusterUrl } = await import('../tests/support/postgres.js');
    if (!postgresSkip)
      env = { TEST_ENGINE: 'postgres', TEST_DATABASE_URL: await postgresClusterUrl() };
    else if (name === 'server:postgres') return skipping(postgresSkip);
  }
  if (name === 'browser') {
    const { chromiumSkip } = await import('../tests/support/chromium.js');
    if (chromiumSkip) return skipping(chromiumSkip);
  }
  if (platforms) return platforms.map((title) => ({ title, run: () => runJest(title, env) }));
  return findTestFiles(folder).map((file) => ({ title: file, run: () => runTestFile(file, env) }));
}

function counts(results) {
  const total = (count) => results.reduce((sum, result) => sum + count(result), 0);
  const [passed, failed] = [total((one) => one.passed), total((one) => one.failed)];
  return `${passed} passed, ${failed} failed, ${total((one) => one.skips.length)} skipped`;
}

function summarise(name, results) {
  const failures = results.filter(({ failed }) => failed).map(({ title }) => `failed: ${title}`);
  const skips = new Set(results.flatMap((result) => result.skips.map((why) => `skipped: ${why}`)));
  return [`${name.padEnd(16)} ${counts(results)}`, ...failures, ...skips].join('\n  ');
}

const suites = chooseSuites(process.argv.slice(2));
await install({ dev: true });

const needed = new Set(suites.flatMap(({ needs = [] }) => needs));
const preparing = new Map(
  [...needed].map((need) => [need, PREPARATIONS[need]().then(() => preparing.delete(need))]),
);
const isReady = ({ suite }) => !suite.needs?.some((need) => preparing.has(need));

const queue = [];
for (const suite of suites) queue.push(...(await jobsOf(suite)).map((job) => ({ ...job, suite })));

const results = [];
async function work() {
  while (queue.length > 0) {
    if (!queue.some(isReady)) {
      await Promise.race(preparing.values());
      continue;
    }
    const [job] = queue.splice(queue.findIndex(isReady), 1);
    const result = { ...job, ...(await job.run()) };
    console.log(`\n=== ${job.suite.name}: ${job.title} ===\n${result.output}`);
    results.push(result);
  }
}
const workers = (count) => Promise.all(Array.from({ length: count }, work));
// Tests also wait, so more of them run than there are cores, once that holds up no preparation.
await Promise.all([
  workers(CORES),
  Promise.all(preparing.values()).then(() => workers(Math.ceil(CORES / 2))),
]);

const resultsOf = (suite) => results.filter((result) => result.suite === suite);
const summary = suites.map((suite) => summarise(suite.name, resultsOf(suite)));
const skippedInCi = Boolean(process.env.CI) && results.some(({ skips }) => skips.length > 0);
if (skippedInCi) summary.push('In CI a skipped test is a failure.');
console.log(`\n${summary.join('\n')}\n\n${counts(results)}`);
process.exitCode = results.some(({ failed }) => failed) || skippedInCi ? 1 : 0;
