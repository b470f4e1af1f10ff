// Usage: node app/scripts/build-web.js [outDir]
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { SERVICE_WORKER, pathsIn, publish, readManifest } = require('./publish');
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

function hashInputs() {
  const hash = createHash('sha256');
  for (const input of INPUTS.filter((candidate) => fs.existsSync(candidate))) {
    const names = fs.statSync(input).isDirectory() ? listFiles(input) : [''];
    for (const name of names) hash.update(name).update(fs.readFileSync(path.join(input, name)));
  }
  return hash.digest('hex').slice(0, 16);
}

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
