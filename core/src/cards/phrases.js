import { readName } from './personName.js';
import { brandMatch, mailboxMatch } from './resemblance.js';
import { fold, trimMarks } from './text.js';
import { endOfLegalForm } from './vocabulary/legalForms.js';
import { count, is, wordsOf } from './words.js';

const POSTCODE =
  /\b\d{5,6}\b|\b\d{3} \d{3}\b|\b\d\d ?- ?\d{3}\b|[a-z]\d{5}|\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b|\b[a-z]\d[a-z] ?\d[a-z]\d\b|^(?:[a-z]{1,2}-)?\d{4} [a-z]/;
const TITLE_TAGS = ['role', 'rank', 'function'];
export const BUSINESS_TAGS = [...TITLE_TAGS, 'unit', 'organisation', 'trade'];

function isAddress(text, words) {
  const hasNumber = words.some(({ key }) => /^\d+(?:[a-z]|st|nd|rd|th)?$|\d{3}/.test(key));
  const isListed = /,/.test(text);
  const streets = words.filter((word) => is(word, 'street') && !is(word, 'surname'));
  const places = count(words, 'place');
  if (POSTCODE.test(fold(text))) return true;
  if (hasNumber && (count(words, 'street', 'landmark', 'place') > 0 || isListed)) return true;
  if (
    /^\d+[a-z]? \D+ \D|\D{4} \d+[a-z]?(?:\/\d+)?$/i.test(text) &&
    count(words, ...BUSINESS_TAGS) === 0
  )
    return true;
  if (/^(?:opp|near|behind|beside)\b/i.test(text)) return true;
  if (
    streets.length > 0 &&
    (isListed || !is(words[words.length - 1], 'organisation', 'trade', 'role'))
  )
    return true;
  if (count(words, ...BUSINESS_TAGS) > 0) return false;
  if (
    /, ?(?:A[KLRZ]|C[AOT]|FL|GA|I[ADLN]|K[SY]|M[INO]|N[CHJMVY]|O[HKNR]|T[NX]|UT|V[AT]|W[AI])\.?$/.test(
      text,
    )
  )
    return true;
  return (
    places > 0 &&
    (isListed ||
      (count(words, 'given', 'surname') === 0 && words.every((word) => word.tags.length > 0)))
  );
}

function isSlogan(text, words) {
  const patter = words.filter(
    (word) => is(word, 'patter') && word.key.length > 1 && !is(word, 'given', 'connector'),
  ).length;
  return patter > 1 || (patter === 1 && words.length > 2) || /^["“]|!$|\.\.\./.test(text);
}

/** A stretch of text with what can be said of it on its own. */
export function describe(printed) {
  const text = trimMarks(printed);
  const words = wordsOf(text);
  const hasLegalForm = words.length > 0 && endOfLegalForm(fold(text)) > 0;
  const isAddressLine = isAddress(printed, words);
  return {
    text,
    words,
    hasLegalForm: hasLegalForm && !(isAddressLine && /\d{3}/.test(text)),
    isAddress: isAddressLine && !(hasLegalForm && !/\d{3}/.test(text)),
    isSlogan: !hasLegalForm && isSlogan(text, words),
    runsOn: /[,/–-]\s*$/.test(printed),
  };
}

function looksPersonal(text, { emails }) {
  const name = readName(text, emails);
  if (!name || name.hasNote || name.tokens.length < 2) return false;
  if (name.words.some((word) => is(word, ...BUSINESS_TAGS) && !is(word, 'surname'))) return false;
  const hasInitial = name.tokens.some((token) => /^.\.$/.test(token));
  return (
    name.hasHonorific ||
    hasInitial ||
    count(name.words, 'given', 'surname') > 0 ||
    mailboxMatch(name.text, emails) > 0.5
  );
}

function looksCorporate(text, { brands }) {
  const { words, hasLegalForm } = describe(text);
  const isOnlySuffix = words.length < 2 && hasLegalForm;
  if (isOnlySuffix || count(words, 'role') > 0) return false;
  return (
    hasLegalForm ||
    (count(words, 'organisation') > 0 &&
      words.some((word) => !is(word, ...BUSINESS_TAGS, 'connector'))) ||
    brandMatch(words, brands) > 0.85
  );
}

/** Where a line passes from one field to the next, as in "Ann Lee CEO" or "CEO, Acme Ltd". */
function findSeam(text, clues) {
  const words = wordsOf(text);
  const legalEnd = endOfLegalForm(fold(text));
  if (legalEnd > 8 && describe(text.slice(legalEnd)).isAddress) return [legalEnd, legalEnd];

  const hasRole = (some) => count(some, 'role') > 0;
  for (let index = 1; index < Math.min(words.length, 9); index += 1) {
    const word = words[index];
    const [head, tail] = [text.slice(0, word.start), text.slice(word.start)];
    const isMarked = /(?:[,:/(]| -|- ) ?$/.test(head);
    const seam = [word.start, word.start];
    if (!hasRole(words.slice(0, index))) {
      const startsTitle =
        hasRole(words.slice(index)) && (isMarked || is(word, ...TITLE_TAGS, 'trade'));
      if (
        (startsTitle || (isMarked && looksCorporate(tail, clues))) &&
        looksPersonal(head, clues) &&
        !endOfLegalForm(fold(startsTitle ? tail : '')) &&
        !/^(?:[il]nc|ltd|ll[cp]|p\.?c)\b/i.test(tail)
      )
        return seam;
      if (
        isMarked &&
        describe(tail).isAddress &&
        !describe(trimMarks(head)).isAddress &&
        looksCorporate(head, clues)
      )
        return seam;
    } else {
      if (
        is(words[index - 1], 'role') &&
        !is(words[index - 1], 'honorific') &&
        !is(word, 'connector') &&
        looksPersonal(tail, clues)
      )
        return seam;
      if (isMarked && looksCorporate(tail, clues)) return seam;
      if (['at', 'bei', 'chez'].includes(word.key) && index < words.length - 1)
        return [word.start, word.end];
    }
  }
  return undefined;
}

function splitAtSeams(text, clues, seamsLeft = 2) {
  const seam = seamsLeft > 0 && findSeam(text, clues);
  if (!seam) return [text];
  return [
    trimMarks(text.slice(0, seam[0])),
    ...splitAtSeams(text.slice(seam[1]), clues, seamsLeft - 1),
  ];
}

const saysNothing = ({ text, words }) =>
  text.length < 2 ||
  words.every(
    (word) =>
      is(word, 'label') ||
      (word.key.length < 2 && text.length < 3) ||
      (word.key.length < 2 && count(words, 'label') > 0),
  );

/** Cuts what is left of the lines into phrases, each of which can be one field. */
export function phrasesOf(lines, clues) {
  return lines.flatMap((line) =>
    line.text
      .split(/[|•·]/)
      .flatMap((part) => splitAtSeams(part.trim(), clues))
      .map(describe)
      .filter((phrase) => !saysNothing(phrase))
      .map((phrase, place) => ({ ...phrase, line, place })),
  );
}
