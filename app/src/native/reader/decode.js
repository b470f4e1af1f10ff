// The letter network gives, for each frame of 4 pixels along a line, the chance of every character.
// A character lasts until a blank or another, so many ways through the frames spell one text.
import { ALPHABET, FRAME_SIZE, HOLD, withoutAccent } from './alphabet.js';
import { sum } from './sum.js';

const NEGLIGIBLE = 0.002;
const MOST_SPELLINGS = 16;

// Case and accents are settled later, so that doubt about them is not doubt about the letter.
const KEYS = ALPHABET.map((character) => withoutAccent(character).toLowerCase());

const chanceOf = ({ ended, lasting }) => ended + lasting;

/** The characters that may be in a frame, as `{form, key, chance}`. */
const candidatesIn = (frame) =>
  ALPHABET.map((form, at) => ({ form, key: KEYS[at], chance: frame[at] })).filter(
    ({ chance }) => chance > NEGLIGIBLE,
  );

/** The runs of frames between sure blanks. Each can be spelt without regard to the others. */
function stretchesOf(chances) {
  const stretches = [[]];
  for (let start = 0; start < chances.length; start += FRAME_SIZE) {
    const frame = chances.subarray(start, start + FRAME_SIZE);
    if (frame[0] > 1 - NEGLIGIBLE) stretches.push([]);
    else stretches.at(-1).push({ candidates: candidatesIn(frame), hold: frame[HOLD] });
  }
  return stretches.filter((frames) => frames.length > 0);
}

/** The likeliest spellings after one more frame. Each one's last character has `ended` or is `lasting`. */
function advance(spellings, { candidates, hold }, frame) {
  const next = new Map();
  function add(text, starts, state, chance) {
    if (!next.has(text)) next.set(text, { text, starts, ended: 0, lasting: 0 });
    next.get(text)[state] += chance;
  }
  for (const { text, starts, ended, lasting } of spellings) {
    add(text, starts, 'ended', ended * hold);
    add(text, starts, 'lasting', lasting * hold);
    for (const { key, chance } of candidates) {
      const goesOn = text.endsWith(key) ? lasting : 0;
      if (!key) add(text, starts, 'ended', (ended + lasting) * chance);
      else add(text + key, [...starts, frame], 'lasting', (ended + lasting - goesOn) * chance);
      if (key && goesOn) add(text, starts, 'lasting', goesOn * chance);
    }
  }
  return [...next.values()].sort((a, b) => chanceOf(b) - chanceOf(a)).slice(0, MOST_SPELLINGS);
}

/** The chance of each form of the letter `key`, such as "e", "E" and "é". */
function formsOf(key, frames) {
  const own = frames.flatMap(({ candidates }) => candidates).filter((it) => it.key === key);
  const total = sum(own.map(({ chance }) => chance));
  const forms = {};
  for (const { form, chance } of own) forms[form] = (forms[form] ?? 0) + chance / total;
  return forms;
}

function spellStretch(frames) {
  const spellings = frames.reduce(advance, [{ text: '', starts: [], ended: 1, lasting: 0 }]);
  const [{ text, starts }] = spellings;
  const unspaced = (spelling) => spelling.replaceAll(' ', '');
  const agreeing = spellings.filter((it) => unspaced(it.text) === unspaced(text));
  return {
    chance: sum(agreeing.map(chanceOf)),
    letters: [...text].map((key, at) => formsOf(key, frames.slice(starts[at]))),
  };
}

/** The line's letters as `{forms, chance, afterSpace}`. */
export function decode(chances) {
  const letters = [];
  let afterSpace = false;
  for (const { chance, letters: spelt } of stretchesOf(chances).map(spellStretch)) {
    // A letter may have been passed over here, which is doubt about the one before.
    if (spelt.every((forms) => forms[' ']) && letters.length > 0) letters.at(-1).chance *= chance;
    for (const forms of spelt) {
      if (!forms[' ']) letters.push({ forms, chance, afterSpace });
      afterSpace = ' ' in forms;
    }
  }
  return letters;
}
