// Each runner gives `{passed, failed, skips: [reason], output}`.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT, runNode } from './processes.js';

const FILE_TIMEOUT_MS = 20 * 60_000;

// A test's process lives for seconds. Optimising PGlite's WebAssembly as eagerly as V8 does would
// double the cost of its start, and the other cores have tests of their own to run.
const SHORT_LIVED = ['--wasm-tiering-budget=500000000', '--single-threaded-gc'];
// Babel and React make so much garbage that Jest spends a sixth of its time on it otherwise.
const ROOMY_HEAP = ['--min-semi-space-size=64', '--max-semi-space-size=64', '--single-threaded-gc'];
const JEST = 'node_modules/jest/bin/jest.js';

/** Runs a test program that writes a JSON report. A crash counts as a failure, report or not. */
async function collect(run, toTally = (report) => report) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-report-'));
  const [reportFile, outputFile] = ['report.json', 'output'].map((name) => path.join(folder, name));
  const descriptor = fs.openSync(outputFile, 'a');
  const code = await run(reportFile, ['ignore', descriptor, descriptor]);
  fs.closeSync(descriptor);
  const report = fs.existsSync(reportFile) && fs.readFileSync(reportFile, 'utf8');
  const output = fs.readFileSync(outputFile, 'utf8');
  fs.rmSync(folder, { recursive: true });

  const tally = report ? toTally(JSON.parse(report)) : { passed: 0, failed: 1, skips: [] };
  return { ...tally, failed: tally.failed || (code === 0 ? 0 : 1), output };
}

/** The longest first, since they tend to take longest and should not be left to run alone. */
export function findTestFiles(folder) {
  const sizeOf = (file) => fs.statSync(path.resolve(ROOT, file)).size;
  return fs
    .readdirSync(path.resolve(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name))
    .sort((a, b) => sizeOf(b) - sizeOf(a));
}

export function runTestFile(file, env) {
  return collect((reportFile, stdio) =>
    runNode(
      [
        ...SHORT_LIVED,
        '--test',
        `--test-timeout=${FILE_TIMEOUT_MS}`,
        '--test-reporter=spec',
        '--test-reporter-destination=stdout',
        `--test-reporter=${new URL('./tally-reporter.js', import.meta.url)}`,
        `--test-reporter-destination=${reportFile}`,
        file,
      ],
      { env, stdio },
    ),
  );
}

export function runJest(platform, env) {
  const flags = [
    '--config=app/jest.config.js',
    `--selectProjects=${platform}`,
    '--runInBand',
    '--json',
  ];
  return collect(
    (reportFile, stdio) =>
      runNode([...ROOMY_HEAP, JEST, ...flags, `--outputFile=${reportFile}`], { env, stdio }),
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
      skips: Array(report.numPendingTests + report.numTodoTests).fill('marked as skipped'),
    }),
  );
}
