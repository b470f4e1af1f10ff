import { LETTER, blur, fold, isOneEditApart, lastOf, listOf } from './text.js';
import { EVERYDAY_SHAPE } from './vocabulary/everyday.js';
import { TERMS, tagsByWord } from './vocabulary/index.js';
import { SURNAME_SHAPE } from './vocabulary/people.js';

export const BUSINESS_TAGS = ['role', 'rank', 'function', 'unit', 'organisation', 'trade'];
const LONG_WORD = 8;
const LONGEST_TERM = 3;
const COMPOUND_ENDINGS = listOf(
  'strasse strabe straat gatan vagen gasse platz allee nagar chef sjef arzt buro werk',
);
const WORD = new RegExp(`[${LETTER}0-9]+(?:['’][${LETTER}]+)?|[&+]`, 'g');

const tagsByBlurredWord = new Map([...tagsByWord].map(([word, tags]) => [blur(word), tags]));

export const is = (word, ...tags) => tags.some((tag) => word?.tags.includes(tag));
export const count = (words, ...tags) => words.filter((word) => is(word, ...tags)).length;
export const isKnownAs = (key, ...tags) => is({ tags: tagsByWord.get(key) ?? [] }, ...tags);

// One slip leaves a long word's start or its end whole, so those find it.
const endsOf = (key) => [`${key.slice(0, 3)}-`, `-${key.slice(-3)}`];
const longBusinessWords = new Map();
for (const word of tagsByWord.keys()) {
  if (word.length < LONG_WORD || !isKnownAs(word, ...BUSINESS_TAGS)) continue;
  for (const end of endsOf(word))
    longBusinessWords.set(end, [...(longBusinessWords.get(end) ?? []), word]);
}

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
  return SURNAME_SHAPE.test(key) ? ['surname'] : [];
}

function tagsOfMisreadWord(key) {
  if (key.length < 5) return undefined;
  if (tagsByBlurredWord.has(blur(key))) return tagsByBlurredWord.get(blur(key));
  if (key.length < LONG_WORD - 1) return undefined;
  const near = endsOf(key)
    .flatMap((end) => longBusinessWords.get(end) ?? [])
    .filter((word) => isOneEditApart(word, key));
  return tagsByWord.get(near.find((word) => !isKnownAs(word, 'role')) ?? near[0]);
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

/** Splits a compound such as "vertriebsleiter" or "cofundador" before the word that gives its meaning. */
function splitCompound(key) {
  for (let start = key.startsWith('co') ? 2 : 3; start <= key.length - 4; start += 1) {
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

/** The term, such as "San Jose", that the first of some tokens start. */
function readTerm(text, tokens) {
  for (let length = tokens.length; length > 1; length -= 1) {
    const [start, last] = [tokens[0].index, tokens[length - 1]];
    const printed = text.slice(start, last.index + last[0].length);
    const term = fold(printed).replace(/[ -]/g, '_');
    if (!TERMS.has(term)) continue;
    const key = term.replace(/_/g, '');
    return { key, text: printed, start, end: start + printed.length, tags: tagsByWord.get(key) };
  }
  return undefined;
}

/** The words of a text, each with its position and what the vocabulary knows about it. */
export function wordsOf(text) {
  const tokens = [...text.matchAll(WORD)];
  const words = [];
  tokens.forEach((token, index) => {
    if (token.index < lastOf(words)?.end) return;
    const term = readTerm(text, tokens.slice(index, index + LONGEST_TERM));
    words.push(...(term ? [term] : readToken(token[0], token.index)));
  });
  return words;
}
