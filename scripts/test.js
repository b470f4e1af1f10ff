// Usage: npm test [-- <suite>...]. `server` names both of the server's suites.
import os from 'node:os';
import { fail } from './processes.js';
import { buildWebApp, install } from './setup.js';
import { findTestFiles, runJest, runNodeTests } from './test-runners.js';

const CORES = Math.min(os.availableParallelism(), 4);

const SUITES = [
  { name: 'core', folder: 'core/test' },
  { name: 'server:embedded', folder: 'tests/server', engine: 'embedded' },
  { name: 'server:postgres', folder: 'tests/server', engine: 'postgres', cluster: true },
  { name: 'device', folder: 'tests/device' },
  { name: 'simulation', folder: 'tests/simulation', cluster: true },
  { name: 'operations', folder: 'tests/operations', cluster: true },
  // Each file runs a server and a browser, which want a core each.
  { name: 'browser', folder: 'tests/browser', browser: true, concurrency: Math.ceil(CORES / 2) },
  { name: 'app', jest: true },
  { name: 'tooling', folder: 'scripts/test' },
];

function chooseSuites(names) {
  const answersTo = (suite, name) => suite.name === name || suite.name.startsWith(`${name}:`);
  const unknown = names.find((name) => !SUITES.some((suite) => answersTo(suite, name)));
  if (unknown) {
    fail(`There is no suite "${unknown}". Choose from: ${SUITES.map((s) => s.name).join(', ')}.`);
  }
  return SUITES.filter((suite) => !names.length || names.some((name) => answersTo(suite, name)));
}

const skipped = (reason) => ({ passed: 0, failed: 0, skips: [reason] });

async function runSuite({ folder, engine, cluster, browser, jest, concurrency = CORES }) {
  if (jest) return runJest();
  const files = findTestFiles(folder);
  if (files.length === 0) return skipped(`${folder} has no tests`);

  const env = engine ? { TEST_ENGINE: engine } : {};
  if (cluster) {
    const { postgresSkip, postgresClusterUrl } = await import('../tests/support/postgres.js');
    if (!postgresSkip) env.TEST_DATABASE_URL = await postgresClusterUrl();
    else if (engine === 'postgres') return skipped(postgresSkip);
  }
  if (browser) {
    const { chromiumSkip } = await import('../tests/support/chromium.js');
    if (chromiumSkip) return skipped(chromiumSkip);
    await buildWebApp();
  }
  return runNodeTests(files, { env, concurrency });
}

const counts = ({ passed, failed, skips }) =>
  `${passed} passed, ${failed} failed, ${skips.length} skipped`;

const suites = chooseSuites(process.argv.slice(2));
await install({ dev: true });

const total = { passed: 0, failed: 0, skips: [] };
const summary = [];
for (const suite of suites) {
  console.log(`\n=== ${suite.name} ===`);
  const started = Date.now();
  const tally = await runSuite(suite);
  const seconds = Math.round((Date.now() - started) / 1000);

  total.passed += tally.passed;
  total.failed += tally.failed;
  total.skips.push(...tally.skips);
  summary.push(`${suite.name.padEnd(16)} ${counts(tally)} (${seconds} s)`);
  for (const reason of new Set(tally.skips)) summary.push(`${''.padEnd(16)} skipped: ${reason}`);
}

const skippedInCi = Boolean(process.env.CI) && total.skips.length > 0;
if (skippedInCi) summary.push('In CI a skipped test is a failure.');
console.log(`\n${summary.join('\n')}\n\n${counts(total)}`);
process.exitCode = total.failed > 0 || skippedInCi ? 1 : 0;
