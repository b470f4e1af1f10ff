import { ranked, weigh } from '../evidence.js';
import { fold, listOf } from '../text.js';
import { keysOf } from '../vocabulary/index.js';
import { LANGUAGES } from '../vocabulary/languages/index.js';

const CLEAR = 2;

const languages = LANGUAGES.map((language) => {
  const { given = '', surname = '', ...others } = language.words;
  const spelt = (lists) =>
    new Map(
      lists
        .flatMap(listOf)
        .flatMap((word) => keysOf(word).map((key) => [key, word.replace(/_/g, ' ')])),
    );
  const alphabet = [...new Set(Object.values(language.words).join(''))].join('');
  return {
    ...language,
    alphabet,
    names: spelt([given, surname]),
    terms: spelt(Object.values(others)),
  };
});

export const spellingIn = ({ names, terms }, key) => terms.get(key) ?? names.get(key);

/** Whether a word in lower case is spelt so in any language. */
export const isKnownSpelling = (word) =>
  languages.some((language) => spellingIn(language, fold(word)) === word);

/** The languages that a card's words and countries clearly show, likeliest first. */
export function languagesOf(phrases, cardCountries) {
  const keys = [...new Set(phrases.flatMap(({ words }) => words.map(({ key }) => key)))];
  const scoreOf = ({ countries, terms }) =>
    weigh([
      [3, listOf(countries).some((country) => cardCountries.includes(country))],
      ...keys
        .filter((key) => terms.has(key))
        .map((key) => [key.length > 8 ? 1.5 : 1, key.length > 1]),
    ]);
  return ranked(languages, scoreOf).filter(
    ({ score }, _, [best]) => score >= Math.max(CLEAR, best.score / 2),
  );
}
