import { LETTER, fold, isCapitals } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { isKnownSpelling, spellingIn } from './language.js';

const TOKEN = new RegExp(`[${LETTER}]+`, 'g');
const ACCENTED = /[À-ÖØ-Þà-öø-ɏ]/g;
// The confidence that an accent needs, by what speaks against it.
const IN_KNOWN_WORD = 0.985;
const FOREIGN = 0.8;

/** An ł that is not there was a t, if that makes a word. */
const plainKey = (word) => {
  const withT = fold(word.replace(/ł/gi, 't'));
  return tagsByWord.has(withT) && !tagsByWord.has(fold(word)) ? withT : fold(word);
};

function withoutStrays(word, confidences, languages) {
  if (isKnownSpelling(word.toLowerCase())) return word;
  const key = plainKey(word);
  const spelling = languages
    .map((language) => spellingIn(language, key))
    .find((each) => each?.length === word.length);
  return word.replace(ACCENTED, (letter, index) => {
    const isNative = languages.some(({ alphabet }) => alphabet.includes(letter.toLowerCase()[0]));
    const isMisspelt = spelling
      ? spelling[index] !== letter.toLowerCase()[0]
      : !isNative && tagsByWord.has(key);
    const needed = isMisspelt ? IN_KNOWN_WORD : isNative ? 0 : FOREIGN;
    if (!(confidences[index] < needed)) return letter;
    const meant = (spelling ?? key)[index];
    return isCapitals(letter) ? meant.toUpperCase() : meant;
  });
}

/**
 * Gives a function that drops the accents that were specks: those that the engine is unsure of, and
 * that neither the card's `languages` nor the word have.
 */
export function strayAccentsFor(lines, languages) {
  const mended = new Map();
  for (const { source } of lines.filter((line) => line.source.confidences)) {
    for (const { 0: word, index } of source.text.matchAll(TOKEN)) {
      const plain = withoutStrays(word, source.confidences.slice(index), languages);
      if (plain !== word) mended.set(word.toLowerCase(), plain);
    }
  }
  // A name's case has changed since it was read.
  const inCase = (word, plain) =>
    word.replace(/./g, (letter, index) =>
      isCapitals(letter) ? plain[index].toUpperCase() : plain[index].toLowerCase(),
    );
  return (text) =>
    text.replace(TOKEN, (word) => {
      const plain = mended.get(word.toLowerCase());
      return plain?.length === word.length ? inCase(word, plain) : word;
    });
}
