// An invented line, set in type. It is a list of runs, each `{text, font, scale, reads}`.
import { ALPHABET, withoutAccent } from '../../app/src/native/reader/alphabet.js';
import { pickFamily, pickFont, pickIcon } from './fonts.js';
import { between, chance, pick } from './random.js';
import { inventForeign, inventItem } from './wording.js';

const READ_AS = { '’': "'", '–': '-', '·': '•' };

/** What the network is to make of a printed character. */
const readingOf = (printed) =>
  [printed, READ_AS[printed], withoutAccent(printed)].find((it) => ALPHABET.includes(it)) ?? '';

function run(wording, font, scale = 1) {
  const hasGlyph = (letter) => font.glyphs.hasGlyphForCodePoint(letter.codePointAt(0));
  const text = [...(font.isCapitals ? wording.toUpperCase() : wording)]
    .map((letter) => [letter, withoutAccent(letter)].find(hasGlyph) ?? '')
    .join('');
  return { text, font, scale, reads: [...text].map(readingOf).join('') };
}

function icon() {
  const badge = chance(0.4) && pick(['round', 'round', 'square']);
  return { ...pickIcon(), badge, scale: between(0.8, 1.25), reads: ' ' };
}

function foreign() {
  const { text, family } = inventForeign();
  return { text, font: pickFont(family), scale: 1, reads: ' ' };
}

function item(family, font) {
  const text = inventItem().replace(/'/g, pick("'’"));
  if (chance(0.04)) {
    const smallCapital = (part) => run(part.toUpperCase(), font, /\p{Ll}/u.test(part) ? 0.8 : 1);
    return text.split(/(\p{Ll}+)/u).map(smallCapital);
  }
  const fontOfFirstWord = chance(0.15) ? pickFont(family) : font;
  const [, first, rest] = /^(\S*)(.*)$/s.exec(text);
  return [run(first, fontOfFirstWord), run(rest, font)];
}

export function inventLine() {
  if (chance(0.025)) return [foreign()];
  const family = pickFamily();
  const font = pickFont(family);
  const gap = () => run(' '.repeat(between(1, 3)), font);
  const lead = () => (chance(0.85) ? icon() : foreign());
  const separator = () =>
    chance(0.25)
      ? [gap(), icon(), gap()]
      : [run(pick([' | ', ' • ', ' · ', ', ', ' – ', '   ']), font)];
  return [
    ...(chance(0.13) ? [lead(), gap()] : []),
    ...item(family, font),
    ...(chance(0.1) ? [...separator(), ...item(family, font)] : []),
  ];
}

/** What stands around a line, and may show at the edges of its area. */
export const inventNeighbours = () => ({
  above: chance(0.5) ? inventLine() : [],
  below: chance(0.5) ? inventLine() : [],
  before: chance(0.15) ? [icon()] : [],
});

export const textOf = (runs) =>
  runs
    .map(({ reads }) => reads)
    .join('')
    .replace(/ +/g, ' ')
    .trim();
