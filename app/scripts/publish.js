// How a finished browser build takes the place of the one that is being served.
const fs = require('node:fs');
const path = require('node:path');
const { listFiles } = require('./tools');

const MANIFEST = 'build.json';
const SERVICE_WORKER = 'service-worker.js';
// Published last and in this order, so that nothing served names a file that is not there yet.
const ENTRY_FILES = ['index.html', SERVICE_WORKER, MANIFEST];

function readManifest(dir) {
  const file = path.join(dir, MANIFEST);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {};
}

const pathsIn = (dir) => listFiles(dir).map((name) => `/${name}`);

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

module.exports = { SERVICE_WORKER, pathsIn, publish, readManifest };
