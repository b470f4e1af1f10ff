import { LETTER, fold, isCapitals } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { isKnownAs, wordsOf } from '../words.js';
import { languagesOf } from './language.js';

const TOKEN = new RegExp(`[${LETTER}]+`, 'g');

const hasAccent = (text) => /[^ -~]/.test(text);

/** `printed` with the accents of `spelling` where it has none. */
function withAccentsOf(spelling, printed, language) {
  if (spelling.length !== printed.length) return printed;
  const upper = (letter) => (letter === 'i' && language.hasDottedI ? 'İ' : letter.toUpperCase());
  const letters = [...printed].map((read, index) => {
    const letter = spelling[index];
    if (hasAccent(read) && language.alphabet.includes(read.toLowerCase()[0])) return read;
    if (letter === 'ß') return isCapitals(printed.replace(read, '')) ? read : letter;
    const isCapital =
      isCapitals(read) ||
      (index === 0 && letter === 'ł' && read === 't') ||
      (isCapitals(printed.replace(read, '')) && letter === 'ł');
    return isCapital ? upper(letter) : letter;
  });
  return letters.join('');
}

/** An address spells ö as "oe", and so shows the accent that the print lost. */
function spellingInAddress(key, { transcribes = {} }, addresses) {
  if (key.length < 4 || addresses.includes(key)) return undefined;
  for (const [letter, transcription] of Object.entries(transcribes)) {
    for (const { index } of key.matchAll(
      new RegExp(`[${fold(letter)}${letter === 'ł' ? 't' : ''}]`, 'g'),
    )) {
      const withLetter = (middle) => key.slice(0, index) + middle + key.slice(index + 1);
      if (addresses.includes(withLetter(transcription))) return withLetter(letter);
    }
  }
  return undefined;
}

function restore(text, languages, addresses) {
  const [main] = languages;
  const byShape = text.replace(TOKEN, (printed) => {
    const key = fold(printed);
    if (tagsByWord.has(key) && !isKnownAs(key, 'given', 'surname')) return printed;
    const proven = spellingInAddress(key, main, addresses) ?? key;
    return withAccentsOf(
      main.spellings.reduce((word, rule) => word.replace(...rule), proven),
      printed,
      main,
    );
  });
  return wordsOf(byShape).reduce((mended, { key, start, end }) => {
    const language = languages.find(({ names, terms }) => names.has(key) || terms.has(key));
    if (!language) return mended;
    const spelling = language.terms.get(key) ?? language.names.get(key);
    return (
      mended.slice(0, start) +
      withAccentsOf(spelling, mended.slice(start, end), language) +
      mended.slice(end)
    );
  }, byShape);
}

/**
 * Gives a function that puts back the accents that recognition dropped from a text of this card.
 * A card on which no accent was read is taken to be printed without, as many for export are.
 */
export function accentsFor({ phrases, countries, addresses }) {
  const languages = languagesOf(phrases, countries);
  const printsAccents = phrases.some(({ text }) => /[À-ÖØ-öø-ɏ\u1e00-\u1eff]/.test(text));
  if (languages.length === 0 || !printsAccents) return (text) => text;
  return (text) => restore(text, languages, addresses.join(' '));
}
