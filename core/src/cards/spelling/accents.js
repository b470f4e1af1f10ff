import { LETTER, fold, isCapitals } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { isKnownAs, wordsOf } from '../words.js';
import { languagesOf, spellingIn } from './language.js';
import { strayAccentsFor } from './strayAccents.js';

const TOKEN = new RegExp(`[${LETTER}]+`, 'g');

const hasAccent = (letter) => letter > '~';

/** `printed` with the accents of `spelling`. One of its own yields only if the language lacks it. */
function withAccentsOf(spelling, printed, { alphabet, hasDottedI }) {
  if (spelling.length !== printed.length) return printed;
  const isShouted = isCapitals(printed.replace(/t/g, ''));
  return printed.replace(/./g, (read, index) => {
    const letter = spelling[index];
    const mayStay = !hasAccent(letter) || alphabet.includes(read.toLowerCase()[0]);
    if (hasAccent(read) && mayStay) return read;
    if (letter === 'ß') return isShouted ? read : letter;
    // Ł is read as a small t.
    const isCapital = isShouted || isCapitals(read) || (index === 0 && read + letter === 'tł');
    if (!isCapital) return letter;
    return letter === 'i' && hasDottedI ? 'İ' : letter.toUpperCase();
  });
}

/** An address spells ö as "oe", and so shows the accent that the print lost. */
function spellingInAddress(key, { transcribes = {} }, addresses) {
  const withLetter = (index, letter) => key.slice(0, index) + letter + key.slice(index + 1);
  for (const [letter, transcription] of Object.entries(transcribes)) {
    const readAs = letter === 'ł' ? 't' : fold(letter);
    const index = [...key].findIndex(
      (read, at) => read === readAs && addresses.includes(withLetter(at, transcription)),
    );
    if (index >= 0) return withLetter(index, letter);
  }
  return undefined;
}

/** The spelling of a word by an address or by its shape. A brand follows no rules. */
function spellingOfUnknown(key, language, addresses) {
  const isBrand = addresses.replace(/\S*@/g, '').includes(key);
  if (isBrand || key.length < 4 || (tagsByWord.has(key) && !isKnownAs(key, 'given', 'surname')))
    return key;
  const proven = !addresses.includes(key) && spellingInAddress(key, language, addresses);
  return language.spellings.reduce((word, rule) => word.replace(...rule), proven || key);
}

/** Kramer is a name as Krämer is, and an address would spell the second "kraemer". */
const isDisproved = (key, spelling, { transcribes = {} }, addresses) =>
  addresses.includes(key) && [...spelling].some((letter) => transcribes[letter]?.length > 1);

function restore(text, languages, addresses) {
  const [main] = languages;
  const byShape = text.replace(TOKEN, (printed) => {
    const spelling = spellingOfUnknown(fold(printed), main, addresses);
    return spelling === fold(printed) ? printed : withAccentsOf(spelling, printed, main);
  });
  return wordsOf(byShape).reduce((mended, { key, start, end }) => {
    const language = languages.find((each) => spellingIn(each, key));
    const spelling = language && spellingIn(language, key);
    if (!spelling || isDisproved(key, spelling, language, addresses)) return mended;
    return (
      mended.slice(0, start) +
      withAccentsOf(spelling, mended.slice(start, end), language) +
      mended.slice(end)
    );
  }, byShape);
}

/**
 * Gives a function that sets right the accents in a text of this card. A card on which no accent
 * was read is taken to be printed without, as many for export are.
 */
export function accentsFor({ lines, phrases, countries, addresses }) {
  const languages = languagesOf(phrases, countries);
  const withoutStrays = strayAccentsFor(lines, languages);
  const printsAccents = phrases.some(({ text }) =>
    /[À-ÖØ-öø-ɏ\u1e00-\u1eff]/.test(withoutStrays(text)),
  );
  if (languages.length === 0 || !printsAccents) return withoutStrays;
  return (text) => restore(withoutStrays(text), languages, addresses.join(' '));
}
