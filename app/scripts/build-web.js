// Usage: node app/scripts/build-web.js [outDir]
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { addReaderFiles } = require('./reader-files');
const { APP_DIR, failLoudly, integrityOf, listFiles, runExpo, withScratchDir } = require('./tools');

const INPUTS = [
  'app.json',
  'assets',
  'babel.config.js',
  'index.js',
  'metro.config.js',
  'package.json',
  'public',
  'scripts',
  'src',
  '../core/src',
  '../device/src',
  '../package-lock.json',
].map((input) => path.join(APP_DIR, input));

const MANIFEST = 'build.json';
const SERVICE_WORKER = 'service-worker.js';
// Published last and in this order, so that nothing served names a file that is not there yet.
const ENTRY_FILES = ['index.html', SERVICE_WORKER, MANIFEST];

function hashInputs() {
  const hash = createHash('sha256');
  for (const input of INPUTS.filter((candidate) => fs.existsSync(candidate))) {
    const names = fs.statSync(input).isDirectory() ? listFiles(input) : [''];
    for (const name of names) hash.update(name).update(fs.readFileSync(path.join(input, name)));
  }
  return hash.digest('hex').slice(0, 16);
}

function readManifest(dir) {
  const file = path.join(dir, MANIFEST);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {};
}

const pathsIn = (dir) => listFiles(dir).map((name) => `/${name}`);

/** Tells the service worker what to store: all that is in `dir` but itself and the reader. */
function addServiceWorkerList(dir, id, readerPaths) {
  const paths = pathsIn(dir).filter(
    (file) => file !== `/${SERVICE_WORKER}` && !readerPaths.includes(file),
  );
  const files = Object.fromEntries(
    paths.map((file) => [file, integrityOf(fs.readFileSync(path.join(dir, file)))]),
  );
  const worker = path.join(dir, SERVICE_WORKER);
  fs.writeFileSync(
    worker,
    `const BUILD = ${JSON.stringify({ id, files })};\n${fs.readFileSync(worker, 'utf8')}`,
  );
}

/**
 * Replaces the build file by file: a server may be reading `outDir`, and it may hold other files.
 * The last build's own files stay until the next, since a browser may be halfway through them.
 */
function publish(builtDir, outDir, id) {
  const files = pathsIn(builtDir);
  const last = readManifest(outDir);
  const outdated = (list = []) => list.filter((file) => !files.includes(file));
  fs.writeFileSync(
    path.join(builtDir, MANIFEST),
    JSON.stringify({ id, files, kept: outdated(last.files) }),
  );
  const assets = listFiles(builtDir).filter((name) => !ENTRY_FILES.includes(name));

  for (const name of [...assets, ...ENTRY_FILES]) {
    const target = path.join(outDir, name);
    const partial = `${target}.${process.pid}`;
    fs.cpSync(path.join(builtDir, name), partial);
    fs.renameSync(partial, target);
  }
  for (const file of outdated(last.kept)) fs.rmSync(path.join(outDir, file), { force: true });
}

/** Builds the app for the browser, unless `outDir` already holds the build of these sources. */
async function buildWeb(outDir) {
  const id = hashInputs();
  if (readManifest(outDir).id === id) {
    console.log('The browser app is up to date.');
    return;
  }

  console.log('Building the browser app. The first build takes about a minute.');
  await withScratchDir(async (dir) => {
    await runExpo(['export', '--platform', 'web', '--output-dir', dir], { show: true });
    addServiceWorkerList(dir, id, await addReaderFiles(dir));
    publish(dir, outDir, id);
  });
  console.log(`Built the browser app in ${outDir}`);
}

buildWeb(path.resolve(process.argv[2] ?? path.join(APP_DIR, 'dist'))).catch(failLoudly);
