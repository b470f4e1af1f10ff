import { LETTER, blur, fold, isOneEditApart, listOf } from './text.js';
import { EVERYDAY, EVERYDAY_SHAPE } from './vocabulary/everyday.js';
import { FUNCTIONS, RANKS, ROLES, UNITS } from './vocabulary/jobs.js';
import { LABEL_WORDS } from './vocabulary/labels.js';
import { LEGAL_WORDS } from './vocabulary/legalForms.js';
import * as people from './vocabulary/people.js';
import { LANDMARKS, PLACES, STREETS } from './vocabulary/places.js';
import { CONNECTORS, ORGANISATIONS, PATTER, TRADES } from './vocabulary/trades.js';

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
export const BUSINESS_TAGS = ['role', 'rank', 'function', 'unit', 'organisation', 'trade'];
const LONG_WORD = 8;
const COMPOUND_ENDINGS = listOf(
  'strasse strabe straat gatan vagen gasse platz allee nagar chef sjef arzt buro werk',
);
const WORD = new RegExp(`[${LETTER}0-9]+(?:['’][${LETTER}]+)?|[&+]`, 'g');

const tagsByWord = new Map();
for (const [tag, words] of Object.entries(WORDS_BY_TAG)) {
  for (const word of listOf(words)) tagsByWord.set(word, [...(tagsByWord.get(word) ?? []), tag]);
}
const tagsByBlurredWord = new Map([...tagsByWord].map(([word, tags]) => [blur(word), tags]));

export const is = (word, ...tags) => tags.some((tag) => word?.tags.includes(tag));
export const count = (words, ...tags) => words.filter((word) => is(word, ...tags)).length;
export const isKnownAs = (key, ...tags) => is({ tags: tagsByWord.get(key) ?? [] }, ...tags);

const longBusinessWords = [...tagsByWord.keys()].filter(
  (word) => word.length >= LONG_WORD && isKnownAs(word, ...BUSINESS_TAGS),
);

/** "Opticians" names a trade, where "Optician" names a role. */
function tagsOfPlural(key) {
  const singulars = [key.replace(/s$/, ''), key.replace(/es$/, ''), key.replace(/ies$/, 'y')];
  const isPluralOf = (...tags) =>
    key.length > 4 && singulars.some((each) => isKnownAs(each, ...tags));
  if (isPluralOf('given', 'surname')) return undefined;
  if (isPluralOf('role', 'trade', 'organisation')) return ['trade'];
  return isPluralOf('everyday', 'function') ? ['everyday'] : undefined;
}

function tagsOfUnknownWord(key) {
  if (EVERYDAY_SHAPE.test(key)) return ['everyday'];
  return people.SURNAME_SHAPE.test(key) ? ['surname'] : [];
}

function tagsOfMisreadWord(key) {
  if (key.length < 5) return undefined;
  // The Polish ł is read as t.
  const asPolishName = key.replace(/t(?=[aou]|$)/, 'l');
  if (isKnownAs(asPolishName, 'given')) return ['given'];
  if (tagsByBlurredWord.has(blur(key))) return tagsByBlurredWord.get(blur(key));
  if (key.length < LONG_WORD - 1) return undefined;
  return tagsByWord.get(longBusinessWords.find((word) => isOneEditApart(word, key)));
}

/** Splits "managingdirector" into vocabulary words, if it is made of nothing else. */
function unglue(key, partsLeft = 4) {
  const isPart = (part) =>
    part.length > 3
      ? isKnownAs(part, ...BUSINESS_TAGS, 'everyday', 'place', 'street', 'legal')
      : ['of', 'and', 'sr', 'hr', 'ceo', 'pvt', 'ltd'].includes(part);
  if (isPart(key)) return [key];
  for (let end = key.length - 2; partsLeft > 1 && end >= 2; end -= 1) {
    const rest = isPart(key.slice(0, end)) && unglue(key.slice(end), partsLeft - 1);
    if (rest) return [key.slice(0, end), ...rest];
  }
  return undefined;
}

/** Splits a compound such as "vertriebsleiter" before the word that gives its meaning. */
function splitCompound(key) {
  for (let start = 3; start <= key.length - 4; start += 1) {
    const head = key.slice(start);
    const isTelling = head.length > 5 && isKnownAs(head, ...BUSINESS_TAGS);
    if (isTelling || COMPOUND_ENDINGS.includes(head)) return [key.slice(0, start), head];
  }
  return undefined;
}

function readToken(token, start) {
  const key = fold(token);
  const tags = tagsByWord.get(key) ?? tagsOfPlural(key) ?? tagsOfMisreadWord(key);
  const word = (part, offset, partTags) => ({
    key: part,
    text: token.slice(offset, offset + part.length),
    start: start + offset,
    end: start + offset + part.length,
    tags: partTags,
  });
  if (tags) return [word(key, 0, tags)];

  const humps = token
    .replace(/([a-z])([A-Z][a-z]|[A-Z]{2})/g, '$1 $2')
    .split(' ')
    .map(fold);
  const hasKnownHump = humps.some((hump) => hump.length > 3 && tagsByWord.has(hump));
  const parts = hasKnownHump ? humps : (unglue(key) ?? splitCompound(key));
  if (!parts) return [word(key, 0, tagsOfUnknownWord(key))];
  return parts.map((part, index) =>
    word(part, parts.slice(0, index).join('').length, tagsByWord.get(part) ?? []),
  );
}

/** The words of a text, each with its position and what the vocabulary knows about it. */
export const wordsOf = (text) =>
  [...text.matchAll(WORD)].flatMap((match) => readToken(match[0], match.index));
