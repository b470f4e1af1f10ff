// Each runner gives `{passed, failed, skips: [reason]}`.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT, runNode, runNpm } from './processes.js';

const FILE_TIMEOUT_MS = 10 * 60_000;

/** Runs a test program that writes a JSON report. A crash counts as a failure, report or not. */
async function collect(run, toTally = (report) => report) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-report-'));
  const reportFile = path.join(folder, 'report.json');
  const code = await run(reportFile);
  const report = fs.existsSync(reportFile) && fs.readFileSync(reportFile, 'utf8');
  fs.rmSync(folder, { recursive: true });

  if (!report) return { passed: 0, failed: 1, skips: [] };
  const tally = toTally(JSON.parse(report));
  return { ...tally, failed: tally.failed || (code === 0 ? 0 : 1) };
}

export function findTestFiles(folder) {
  const root = path.resolve(ROOT, folder);
  if (!fs.existsSync(root)) return [];
  return fs
    .readdirSync(root, { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name))
    .sort();
}

export function runNodeTests(files, { env, stdio, concurrency }) {
  return collect((reportFile) =>
    runNode(
      [
        '--test',
        `--test-concurrency=${concurrency}`,
        `--test-timeout=${FILE_TIMEOUT_MS}`,
        '--test-reporter=spec',
        '--test-reporter-destination=stdout',
        `--test-reporter=${new URL('./tally-reporter.js', import.meta.url)}`,
        `--test-reporter-destination=${reportFile}`,
        ...files,
      ],
      { env, stdio },
    ),
  );
}

export function runJest() {
  return collect(
    (reportFile) => runNpm(['test', '-w', 'app', '--', '--json', `--outputFile=${reportFile}`]),
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
      skips: Array(report.numPendingTests + report.numTodoTests).fill('marked as skipped'),
    }),
  );
}
