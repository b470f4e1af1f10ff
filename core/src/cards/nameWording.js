import { weigh } from './evidence.js';
import { isInitials } from './personName.js';
import { isLowerCase, lastOf } from './text.js';
import { BUSINESS_TAGS, count, is } from './words.js';

export const NOT_NAME_TAGS = [...BUSINESS_TAGS, 'patter', 'connector', 'street', 'label'];

const BLESSING =
  /^(?:om|jai) (?:sri|shree|sai|mata|ganesh|hanuman)|\bnama?ha?$|^(?:sri|shree) (?:rama?|ganesh)$/i;

/** Whether anything in the name itself is a person's. */
export const soundsPersonal = ({ text, words, hasHonorific, hasDegree }) =>
  hasHonorific ||
  hasDegree ||
  text.includes('.') ||
  (is(words[0], 'given', 'surname') && !is(words[0], 'particle')) ||
  is(lastOf(words), 'surname');

/** How the name itself reads. */
export function scoreOfWording({
  tokens,
  words,
  text,
  hasHonorific,
  hasDegree,
  hasNote,
  wasGlued,
}) {
  const others = words.filter((word) => !is(word, 'given', 'surname', 'particle'));
  const everyday = others.filter((word) => !is(word, ...NOT_NAME_TAGS));
  const spelt = tokens.filter((token) => !isInitials(token));
  const hasInitials = tokens.some((token) => isInitials(token) && !isLowerCase(token));
  const known = count(words, 'given', 'surname');
  return weigh([
    [tokens.length === 1 ? -2 : 0.4, true],
    [-1.5, spelt.length > 3],
    [-1, wasGlued],
    [is(words[0], 'given') ? 3 : 1.5, count(words, 'given') > 0],
    [1.5, count(words, 'surname') > 0],
    [1.5, hasInitials],
    [3.5, hasHonorific],
    [2.5, hasDegree],
    [-2, hasNote],
    [-4.5, count(others, ...NOT_NAME_TAGS)],
    [-2, count(everyday, 'everyday', 'place', 'landmark')],
    [-1.5, others.some((word) => isLowerCase(word.text))],
    [-1.5, tokens.length === 1 && known === 0 && isLowerCase(text[0])],
    [-3, /['’]s\b/i.test(text)],
    [-2, (known === 0 || tokens.length === 1) && spelt.every((token) => token.length < 4)],
    [-6, BLESSING.test(text)],
    [-3, new Set(spelt).size < spelt.length],
  ]);
}
