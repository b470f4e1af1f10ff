// Usage: node app/scripts/build-web.js [outDir]
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { APP_DIR, failLoudly, listFiles, runExpo, withScratchDir } = require('./tools');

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

// Served from /recognition, where recognise.web.js looks for them.
const RECOGNITION_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz',
];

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
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : { files: [] };
}

function addRecognitionFiles(dir) {
  for (const file of RECOGNITION_FILES) {
    fs.cpSync(require.resolve(file), path.join(dir, 'recognition', path.basename(file)));
  }
}

function addManifest(dir, id) {
  const files = listFiles(dir).filter((name) => name !== SERVICE_WORKER);
  const manifest = JSON.stringify({ id, files: files.map((name) => `/${name}`) });
  const worker = path.join(dir, SERVICE_WORKER);
  fs.writeFileSync(worker, `const BUILD = ${manifest};\n${fs.readFileSync(worker, 'utf8')}`);
  fs.writeFileSync(path.join(dir, MANIFEST), manifest);
}

/** Replaces the build file by file: a server may be reading `outDir`, and it may hold other files. */
function publish(builtDir, outDir) {
  const { files } = readManifest(builtDir);
  const stale = readManifest(outDir).files.filter((file) => !files.includes(file));
  const assets = listFiles(builtDir).filter((name) => !ENTRY_FILES.includes(name));

  for (const name of [...assets, ...ENTRY_FILES]) {
    const target = path.join(outDir, name);
    const partial = `${target}.${process.pid}`;
    fs.cpSync(path.join(builtDir, name), partial);
    fs.renameSync(partial, target);
  }
  for (const file of stale) fs.rmSync(path.join(outDir, file), { force: true });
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
    addRecognitionFiles(dir);
    addManifest(dir, id);
    publish(dir, outDir);
  });
  console.log(`Built the browser app in ${outDir}`);
}

buildWeb(path.resolve(process.argv[2] ?? path.join(APP_DIR, 'dist'))).catch(failLoudly);
