// Runs after each install. These libraries ship Swift from an older Nitro generator, whose
// `Bool(fromCxx:)` current Xcode rejects. This writes what nitrogen 0.37.2 would.
const fs = require('node:fs');
const path = require('node:path');
const { listFiles, packageDir } = require('./tools');

const LIBRARIES = [
  'react-native-nitro-image',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
  'react-native-vision-camera-ocr-plus',
];
const REJECTED = 'if Bool(fromCxx: cachedCxxPart) {';
const PATCHED = 'if cachedCxxPart.use_count() > 0 { // patched at install';

const swiftFiles = (dir) =>
  listFiles(dir)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => path.join(dir, name));

/** Gives the number of files that hold the patch, and throws when that is none. */
function patchLibrary(dir) {
  const patched = swiftFiles(dir).filter((file) => {
    const swift = fs.readFileSync(file, 'utf8');
    const fixed = swift.replaceAll(REJECTED, PATCHED);
    if (fixed !== swift) fs.writeFileSync(file, fixed);
    if (fixed.includes('fromCxx: cachedCxxPart')) throw new Error(`The patch misses ${file}.`);
    return fixed.includes(PATCHED);
  });
  if (patched.length > 0) return patched.length;
  throw new Error(`${path.basename(dir)} no longer needs the patch. Remove it from ${__filename}.`);
}

if (require.main === module) LIBRARIES.forEach((name) => patchLibrary(packageDir(name)));

module.exports = { patchLibrary, swiftFiles };
