import { fold, listOf } from '../text.js';
import { EVERYDAY } from './everyday.js';
import { FUNCTIONS, RANKS, ROLES, UNITS } from './jobs.js';
import { LABEL_WORDS } from './labels.js';
import { LANGUAGES } from './languages/index.js';
import { LEGAL_WORDS } from './legalForms.js';
import * as people from './people.js';
import { LANDMARKS, PLACES, STREETS } from './places.js';
import { CONNECTORS, ORGANISATIONS, PATTER, TRADES } from './trades.js';

const WORDS_BY_TAG = {
  role: ROLES,
  rank: RANKS,
  function: FUNCTIONS,
  unit: UNITS,
  organisation: ORGANISATIONS,
  trade: TRADES,
  patter: PATTER,
  everyday: EVERYDAY,
  connector: CONNECTORS,
  street: STREETS,
  landmark: LANDMARKS,
  place: PLACES,
  label: LABEL_WORDS,
  legal: LEGAL_WORDS,
  given: people.GIVEN_NAMES,
  surname: people.SURNAMES,
  honorific: people.HONORIFICS,
  particle: people.PARTICLES,
};

/** A word in lower case without accents or spaces, and as it is when ł is read as t and ü as i. */
export function keysOf(word) {
  const misread = word
    .replace(/ł/g, word.length > 4 ? 't' : 'l')
    .replace(/ü/g, word.length > 7 ? 'i' : 'u');
  return (misread === word ? [word] : [word, misread]).map((form) => fold(form).replace(/_/g, ''));
}

/** The tags of every known word, by its keys. */
export const tagsByWord = new Map();

/** The terms of several words, with an underscore between them. */
export const TERMS = new Set();

for (const lists of [WORDS_BY_TAG, ...LANGUAGES.map(({ words }) => words)]) {
  for (const [tag, words] of Object.entries(lists)) {
    for (const word of listOf(words)) {
      if (word.includes('_')) TERMS.add(fold(word));
      for (const key of keysOf(word)) tagsByWord.set(key, [...(tagsByWord.get(key) ?? []), tag]);
    }
  }
}
