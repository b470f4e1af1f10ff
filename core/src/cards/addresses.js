import { fold } from './text.js';
import { BUSINESS_TAGS, count, is } from './words.js';

const POSTCODES = [
  /\d{5}|\b\d{3} \d{3}\b|\b\d\d ?- ?\d{3}\b/,
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/, // British
  /\b[a-z]\d[a-z] ?\d[a-z]\d\b/, // Canadian
  /^(?:[a-z]{1,2}-)?\d{4} [a-z]/,
  /\b\d{4}-\d{3}\b|\b\d{3}-\d{4}\b/, // Portuguese and Japanese
];
const HOUSE_NUMBER = /^\d+(?:[a-z]|st|nd|rd|th)?$|\d{3}|^(?:suite|plot|flat|no)\d/;
const NUMBERED_STREET = /^\d+[a-z]? \D+ \D|\D{4} \d+[a-z]?(?:\/\d+)?$/i;
const DIRECTIONS = /^(?:opp|near|behind|beside)\b|\b(?:building|block|tower|hall) [a-z\d]$/i;
const AMERICAN_STATE =
  /, ?(?:A[KLRZ]|C[AOT]|FL|GA|I[ADLN]|K[SY]|M[INO]|N[CHJMVY]|O[HKNR]|T[NX]|UT|V[AT]|W[AI])\.?$/;

export function isAddress(text, words) {
  const folded = fold(text);
  if (DIRECTIONS.test(text) || POSTCODES.some((postcode) => postcode.test(folded))) return true;

  const hasComma = text.includes(',');
  const hasNumber = words.some(({ key }) => HOUSE_NUMBER.test(key));
  if (hasNumber && (hasComma || count(words, 'street', 'landmark', 'place') > 0)) return true;

  // "Mill Road Bakery" is a business, and "Lois Lane" a person.
  const isAbbreviation = (word) => word.key.length < 4 && !/[\d.,]/.test(text);
  const hasStreet = words.some(
    (word) => is(word, 'street') && !is(word, 'surname') && !isAbbreviation(word),
  );
  const endsAsBusiness = is(words[words.length - 1], 'organisation', 'trade', 'role');
  if (
    hasStreet &&
    (hasComma || !endsAsBusiness || (count(words, 'street') > 0 && /\bfloor\b/.test(folded)))
  )
    return true;

  if (
    count(words, ...BUSINESS_TAGS) > 0 ||
    /^(?:government|govt|city|county|state)\b.* of /.test(folded)
  )
    return false;
  if (NUMBERED_STREET.test(text) || AMERICAN_STATE.test(text)) return true;
  const isAllGeography = words.every((word) => is(word, 'place', 'everyday', 'landmark'));
  return count(words, 'place') > 0 && (hasComma || isAllGeography);
}
