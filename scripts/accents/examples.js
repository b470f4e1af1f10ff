// What the recogniser sees at each letter of the specimens, with the right answer.
import fs from 'node:fs';
import { ANSWERS, inputsAt } from '../../app/src/native/reader/accentNet.js';
import { decode, drawLine } from '../../app/src/native/reader/readLine.js';
import { baseOf, inventSpecimen, photograph } from './specimens.js';

// A line with more of its letters wrong is too blurred to learn from.
const MOST_ERRORS = 0.3;

function mismatch(read, printed) {
  if (baseOf(read) === baseOf(printed)) return 0;
  return ANSWERS.includes(printed) ? 0.4 : 1;
}

/** The cheapest pairing of the letters read with those printed, as `{cost, pairs}`. */
function align(read, printed) {
  const skip = ({ cost, pairs }) => ({ cost: cost + 1, pairs });
  let row = Array.from({ length: printed.length + 1 }, (_, cost) => ({ cost, pairs: [] }));
  for (const letter of read) {
    const next = [skip(row[0])];
    printed.forEach((truth, at) => {
      const paired = {
        cost: row[at].cost + mismatch(letter.text, truth),
        pairs: [...row[at].pairs, [letter, truth]],
      };
      next.push([paired, skip(row[at + 1]), skip(next[at])].sort((a, b) => a.cost - b.cost)[0]);
    });
    row = next;
  }
  return row.at(-1);
}

async function addFont(page, file) {
  await page.evaluate(
    async ([name, bytes]) =>
      document.fonts.add(await new FontFace(name, Uint8Array.fromBase64(bytes)).load()),
    [file, fs.readFileSync(file, 'base64')],
  );
}

/** Yields `{inputs, answer, read}` for the letters of `count` specimens. */
export async function* gatherExamples({ page, recogniser, fonts, random, count }) {
  for (const file of fonts.flat()) await addFont(page, file);
  for (let made = 0; made < count; made++) {
    const specimen = inventSpecimen(random, fonts);
    const { area, ...photo } = await page.evaluate(photograph, specimen);
    const reading = await recogniser.recognise(
      drawLine({ ...photo, data: Buffer.from(photo.data, 'base64') }, area),
    );
    const printed = [...specimen.text.replaceAll(' ', '')];
    const letters = decode(reading);
    const { cost, pairs } = align(letters, printed);
    if (cost > MOST_ERRORS * printed.length) continue;
    for (const [letter, truth] of pairs) {
      yield {
        inputs: inputsAt(reading, letter.step),
        answer: Math.max(0, ANSWERS.indexOf(truth)),
        read: letter.text,
      };
    }
  }
}
