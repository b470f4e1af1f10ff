const { spawn } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const APP_DIR = path.resolve(__dirname, '..');

/** Runs a script with this Node. Resolves to what it printed, unless `show` sends that to the terminal. */
function runScript(script, args, { show = false } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(process.execPath, [script, ...args], {
      cwd: APP_DIR,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', show ? 'inherit' : 'pipe', 'inherit'],
    });
    let output = '';
    child.stdout?.setEncoding('utf8').on('data', (text) => (output += text));
    child.on('error', reject);
    child.on('close', (code) => {
      if (code === 0) resolve(output);
      else reject(new Error(`${output}\n${path.basename(script)} ${args[0]} failed.`.trim()));
    });
  });
}

const runExpo = (args, options) => runScript(require.resolve('expo/bin/cli'), args, options);

/** Lends `work` a folder of its own inside the project, which is where Expo insists on exporting. */
async function withScratchDir(work) {
  const parent = path.join(APP_DIR, '.expo');
  fs.mkdirSync(parent, { recursive: true });
  const dir = fs.mkdtempSync(path.join(parent, 'export-'));
  try {
    return await work(dir);
  } finally {
    fs.rmSync(dir, { recursive: true, force: true });
  }
}

/** Many packages export none of their files, so `require.resolve` cannot find them. */
function packageDir(name) {
  const dir = module.paths.map((root) => path.join(root, name)).find(fs.existsSync);
  if (!dir) throw new Error(`${name} is not installed.`);
  return dir;
}

/** Every file under `dir`, as sorted relative paths with forward slashes. */
function listFiles(dir) {
  return fs
    .readdirSync(dir, { recursive: true })
    .filter((name) => fs.statSync(path.join(dir, name)).isFile())
    .map((name) => name.split(path.sep).join('/'))
    .sort();
}

/** The hash with which a browser's `fetch` checks that it got these bytes. */
const integrityOf = (bytes) => `sha256-${createHash('sha256').update(bytes).digest('base64')}`;

function failLoudly(error) {
  console.error(error.message);
  process.exitCode = 1;
}

module.exports = {
  APP_DIR,
  failLoudly,
  integrityOf,
  listFiles,
  packageDir,
  runExpo,
  runScript,
  withScratchDir,
};
