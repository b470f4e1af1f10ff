// Usage: node scripts/accents <folder of fonts>. Rewrites app/assets/accents.bin.
import fs from 'node:fs';
import * as ort from 'onnxruntime-web';
import { READER_FILES } from '../../app/scripts/reader-files.js';
import { openRecogniser } from '../../app/src/native/reader/models.js';
import { createRandom } from '../../tests/simulation/random.js';
import { launchChromium } from '../../tests/support/chromium.js';
import { fail } from '../processes.js';
import { gatherExamples } from './examples.js';
import { fit } from './fit.js';
import { findFonts } from './specimens.js';

const SPECIMENS = 9000;

const [folder] = process.argv.slice(2);
const fonts = folder ? findFonts(folder) : [];
if (fonts.length === 0) fail('Name a folder that holds .ttf or .otf fonts.');

const files = Object.entries(READER_FILES).map(([name, file]) => [
  name,
  new Blob([fs.readFileSync(file)]),
]);
const recogniser = await openRecogniser(ort, Object.fromEntries(files));
const browser = await launchChromium();
const source = {
  page: await browser.newPage(),
  recogniser,
  fonts,
  random: createRandom('accents'),
};
const examples = [];
for await (const example of gatherExamples({ ...source, count: SPECIMENS })) examples.push(example);
await browser.close();

console.log(`Training on ${examples.length} letters.`);
fs.writeFileSync(READER_FILES.accents, fit(examples));
