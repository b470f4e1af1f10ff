import { LETTER, blur, fold, isCapitals } from '../text.js';
import { TERMS, tagsByWord } from '../vocabulary/index.js';

const TOKEN = new RegExp(`[${LETTER}0-9]+`, 'g');
const WORD_BEFORE_WORD = new RegExp(`([${LETTER}]+) (?=([${LETTER}]+))`, 'g');
// A word this long is not another word with an i for an l, as "Mall" is beside "Mail".
const UNMISTAKABLE_LENGTH = 8;
const SHORT_FORMS = [
  [/Ś(?=p\. ?z\b)/, 'S'],
  [/\b(sp\W{0,2})z(\W{0,2})[o0](\W{0,2})[o0](?<=0.*)(?![a-z0-9])/i, '$1z$2o$3o'],
  [/(?<=p\. ?z ?)[oO]\. ?[oO]\b/, (letters) => letters.toLowerCase()],
  [/\b([sd]\.[ro0]\.)0/, (_, start) => `${start.replace('0', 'o')}o`],
  [/\b[I1](?=tda?\b)/, 'l'],
  [/\bl(?=n[cg]\b)/, 'I'],
];

const knownByBlur = new Map([...tagsByWord.keys()].map((word) => [blur(word), word]));

/** `letters` in the case in which `word` is printed. */
export function inCaseOf(word, letters) {
  if (isCapitals(word.replace(/l/g, ''))) return letters.toUpperCase();
  // A first letter that has changed was a capital read as an l or a digit.
  const isCapital = (letter, index) =>
    index === 0 ? word[0] !== letter : word[index] === letter.toUpperCase();
  return letters.replace(/./g, (letter, index) =>
    isCapital(letter, index) ? letter.toUpperCase() : letter,
  );
}

function byVocabulary(word) {
  const key = fold(word);
  const known = knownByBlur.get(blur(key));
  if (known?.length !== key.length || key !== word.toLowerCase()) return undefined;
  const isShapeAlone = (index) =>
    /[01]/.test(word[index]) || (word[index] === 'I' && index > 0 && !isCapitals(word));
  const differences = [...key].flatMap((letter, index) => (letter === known[index] ? [] : [index]));
  const isSafe = key.length >= UNMISTAKABLE_LENGTH || differences.every(isShapeAlone);
  return isSafe ? inCaseOf(word, known) : undefined;
}

function byShape(word) {
  const isShouted = /[A-Z].*[A-Z]/.test(word) && isCapitals(word.replace(/l/g, ''));
  if (isShouted) {
    return word.replace(/0/g, 'O').replace(/(?<=[A-Z]{2})1(?=[A-Z])|l(?=[A-Z])/g, 'I');
  }
  return word
    .replace(/^0/, 'O')
    .replace(/0/g, 'o')
    .replace(/(?<=[a-z])1(?=[a-z])/g, 'l')
    .replace(/(?<=[a-z])I(?=[aeiouyl])|(?<=^[A-Z])I(?=[a-z]{2})|(?<=[a-z][aeioul])I$/g, 'l')
    .replace(/^l(?=[bcdghmnñrsvz][a-z])/, 'I');
}

function mendWord(word) {
  const letters = word.replace(/\d/g, '').length;
  const hasNumber = /[2-9]|10|01|1$|1.*1|^1st/.test(word);
  if (letters < 2 || word.length < 3 || hasNumber || tagsByWord.has(fold(word))) return word;
  return byVocabulary(word) ?? (letters > 3 ? byShape(word) : word);
}

/** Closes a space that was read within a long word of the vocabulary. */
export const mendSpaces = (text) =>
  text.replace(WORD_BEFORE_WORD, (spaced, first, second) => {
    const isKnown = (word) => word.length > 2 && tagsByWord.has(fold(word));
    const whole = first + second;
    const isTerm = TERMS.has(fold(`${first}_${second}`));
    const isOneWord = whole.length >= UNMISTAKABLE_LENGTH && isKnown(whole) && !isTerm;
    const isSetAsOne = isCapitals(whole) || !isCapitals(second[0]);
    return isOneWord && isSetAsOne && !(isKnown(first) && isKnown(second)) ? first : spaced;
  });

/** Mends the 0 and O, and the 1, l and I, that only the word around them tells apart. */
export const mendLookalikes = (text) =>
  SHORT_FORMS.reduce((mended, fix) => mended.replace(...fix), text).replace(TOKEN, mendWord);
