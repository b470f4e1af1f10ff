// Runs on a fresh clone, so it may import nothing that needs installing.
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, fail, runNode, runNpm } from './processes.js';

// Progress goes to stderr, which leaves stdout to the command itself (`npm pack --json`, say).
const stdio = ['ignore', process.stderr, process.stderr];
const PROGRESS_EVERY_MS = 10_000;
const SQLITE_ADDON = path.join(
  ROOT,
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node',
);

function readPackages(lockfile) {
  const file = path.join(ROOT, lockfile);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')).packages : {};
}

/** Compares the lockfile with the record that npm writes at the end of each finished install. */
export function planInstall({ locked, installed, dev }) {
  // A developer's tools stay, even when this command has no use for them.
  const withDev = dev || Object.values(installed).some((entry) => entry.dev);
  const isMissing = ([location, entry]) =>
    location.includes('node_modules/') &&
    !entry.optional &&
    (dev || !(entry.dev || entry.devOptional)) &&
    (!installed[location] || installed[location].version !== entry.version);

  if (!Object.entries(locked).some(isMissing)) return null;
  // `npm ci` would first delete node_modules from under whatever is running.
  return ['install', '--no-save', withDev ? '--include=dev' : '--omit=dev'];
}

async function runInstaller(command) {
  // The npm that started this script hands its own flags down through the environment.
  const ownFlags = ['--global=false', '--dry-run=false', '--no-audit', '--no-fund'];
  const env = { npm_package_resolved: undefined };
  const code = await runNpm([...command, ...ownFlags, `--prefix=${ROOT}`], { stdio, env });
  if (code !== 0) fail('The install failed. Fix the error above, then run this again.', code);
}

/** Installs what is missing. With `dev`, `compileSqlite` must follow. */
export async function install({ dev = false } = {}) {
  const command = planInstall({
    locked: readPackages('package-lock.json'),
    installed: readPackages('node_modules/.package-lock.json'),
    dev,
  });
  if (!command) return;

  console.error('Installing dependencies. The first time takes a few minutes.');
  const started = Date.now();
  const progress = setInterval(
    () => console.error(`Still installing (${Math.round((Date.now() - started) / 1000)} s)`),
    PROGRESS_EVERY_MS,
  );
  await runInstaller(
    dev && !fs.existsSync(SQLITE_ADDON) ? [...command, '--ignore-scripts'] : command,
  );
  clearInterval(progress);
}

/**
 * Runs the packages' scripts that `install` left out. SQLite takes one core a minute where its
 * binary cannot be downloaded, so it has a step of its own, which other work can overlap.
 */
export async function compileSqlite() {
  if (!fs.existsSync(SQLITE_ADDON)) await runInstaller(['rebuild']);
}

export async function buildWebApp() {
  const code = await runNode(['app/scripts/build-web.js'], { stdio });
  if (code !== 0) fail('The browser app did not build.', code);
}
