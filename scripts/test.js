// Usage: npm test [-- <suite>...]. `server` names both of the server's suites.
import os from 'node:os';
import { fail } from './processes.js';
import { buildWebApp, install } from './setup.js';
import { findTestFiles, runJest, runTestFile } from './test-runners.js';

const CORES = Math.min(os.availableParallelism(), 8);

// All files share one queue, so that no core waits for a suite's last file. The slow come first.
const SUITES = [
  { name: 'app', platforms: ['android', 'ios'] },
  { name: 'simulation', folder: 'tests/simulation', cluster: true },
  { name: 'browser', folder: 'tests/browser', browser: true, web: true },
  { name: 'operations', folder: 'tests/operations', cluster: true },
  { name: 'tooling', folder: 'scripts/test', web: true },
  { name: 'server:embedded', folder: 'tests/server', engine: 'embedded' },
  { name: 'server:postgres', folder: 'tests/server', engine: 'postgres', cluster: true },
  { name: 'device', folder: 'tests/device' },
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

/** A suite's jobs, each `{title, run}`. `webBuilt` is the promise of the browser app. */
async function jobsOf({ folder, engine, cluster, browser, web, platforms }, webBuilt) {
  if (platforms) return platforms.map((title) => ({ title, run: () => runJest(title) }));

  const env = engine ? { TEST_ENGINE: engine } : {};
  if (cluster) {
    const { postgresSkip, postgresClusterUrl } = await import('../tests/support/postgres.js');
    if (!postgresSkip) env.TEST_DATABASE_URL = await postgresClusterUrl();
    else if (engine === 'postgres') return skipping(postgresSkip);
  }
  if (browser) {
    const { chromiumSkip } = await import('../tests/support/chromium.js');
    if (chromiumSkip) return skipping(chromiumSkip);
  }
  return findTestFiles(folder).map((file) => ({
    title: file,
    async run() {
      if (web) await webBuilt;
      return runTestFile(file, env);
    },
  }));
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

const webBuilt = suites.some(({ web }) => web) && buildWebApp();
const queue = [];
for (const suite of suites) {
  queue.push(...(await jobsOf(suite, webBuilt)).map((job) => ({ ...job, suite })));
}

const results = [];
async function work() {
  for (let job; (job = queue.shift());) {
    const result = { ...job, ...(await job.run()) };
    console.log(`\n=== ${job.suite.name}: ${job.title} ===\n${result.output}`);
    results.push(result);
  }
}
await Promise.all([webBuilt, ...Array.from({ length: CORES }, work)]);

const resultsOf = (suite) => results.filter((result) => result.suite === suite);
const summary = suites.map((suite) => summarise(suite.name, resultsOf(suite)));
const skippedInCi = Boolean(process.env.CI) && results.some(({ skips }) => skips.length > 0);
if (skippedInCi) summary.push('In CI a skipped test is a failure.');
console.log(`\n${summary.join('\n')}\n\n${counts(results)}`);
process.exitCode = results.some(({ failed }) => failed) || skippedInCi ? 1 : 0;
