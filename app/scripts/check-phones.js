// Checks as much of the Android and iOS builds as can be checked without their SDKs.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const { swiftFiles } = require('./patch-nitro');
const {
  APP_DIR,
  failLoudly,
  listFiles,
  packageDir,
  runExpo,
  runScript,
  withScratchDir,
} = require('./tools');

const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC = 'c61fbc03c103191f';
// Found in a phone's bundle only if it has picked up a browser twin.
const BROWSER_ONLY = ['reader-files', 'getUserMedia'];

function readPackage(name) {
  const dir = packageDir(name);
  return { dir, ...JSON.parse(fs.readFileSync(path.join(dir, 'package.json'), 'utf8')) };
}

const nativePackages = Object.keys(dependencies)
  .map(readPackage)
  .filter(({ dir }) => fs.existsSync(path.join(dir, 'android')));

async function autolinking(command, platform) {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(await runScript(require.resolve('expo/bin/autolinking'), args));
}

async function checkAutolinking(platform) {
  const reactNative = await autolinking('react-native-config', platform);
  const expo = await autolinking('resolve', platform);
  const libraries = Object.values(reactNative.dependencies).filter((it) => it.platforms[platform]);
  const linked = [...libraries.map((it) => it.name), ...expo.modules.map((it) => it.packageName)];
  const missing = nativePackages.map((it) => it.name).filter((name) => !linked.includes(name));

  assert(reactNative.project[platform], `Autolinking does not find the ${platform} project.`);
  assert(missing.length === 0, `Not linked on ${platform}: ${missing.join(', ')}`);
  console.log(`${platform}: all ${nativePackages.length} native libraries are linked.`);
}

async function checkCodegen(platform, dir) {
  const script = path.join(
    readPackage('react-native').dir,
    'scripts/generate-codegen-artifacts.js',
  );
  const log = await runScript(script, ['-p', APP_DIR, '-t', platform, '-o', dir, '-f']);
  const generated = listFiles(dir).join('\n');
  const specs = nativePackages.map((it) => it.codegenConfig?.name).filter(Boolean);
  const missing = specs.filter((spec) => !generated.includes(spec));

  assert(missing.length === 0, `${log}\nNo ${platform} code for: ${missing.join(', ')}`);
  console.log(`${platform}: codegen wrote all ${specs.length} specs.`);
}

function checkSwift() {
  const rejected = nativePackages
    .flatMap(({ dir }) => swiftFiles(dir))
    .filter((file) => fs.readFileSync(file, 'utf8').includes('Bool(fromCxx:'));
  assert(
    rejected.length === 0,
    `Xcode would reject these. See patch-nitro.js.\n${rejected.join('\n')}`,
  );
  console.log('ios: the generated Swift is patched.');
}

function checkBundle(platform, dir) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(dir, 'metadata.json'), 'utf8'));
  const bundle = fs.readFileSync(path.join(dir, fileMetadata[platform].bundle));
  const strays = BROWSER_ONLY.filter((text) => bundle.includes(text));

  assert(bundle.toString('hex', 0, 8) === HERMES_MAGIC, `The ${platform} bundle is not bytecode.`);
  assert(strays.length === 0, `The ${platform} bundle holds browser code: ${strays.join(', ')}`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode.`);
}

async function checkBundles(dir) {
  console.log('Building the Hermes bundles. The first build takes a minute or two.');
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platforms, '--output-dir', dir]);
  PLATFORMS.forEach((platform) => checkBundle(platform, dir));
}

async function checkPhones() {
  checkSwift();
  for (const platform of PLATFORMS) {
    await checkAutolinking(platform);
    await withScratchDir((dir) => checkCodegen(platform, dir));
  }
  await withScratchDir(checkBundles);
}

checkPhones().catch(failLoudly);
