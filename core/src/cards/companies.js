import { ranked, weigh } from './evidence.js';
import { isTight, sizeRatio } from './neighbours.js';
import { BUSINESS_TAGS } from './phrases.js';
import { brandMatch } from './resemblance.js';
import { clamp, fold, isLowerCase, squash, trimMarks } from './text.js';
import { namesRole } from './titles.js';
import { endOfLegalForm } from './vocabulary/legalForms.js';
import { count, is } from './words.js';

const MAX_PARTS = 3;

const lastOf = (items) => items[items.length - 1];
const wordsIn = (parts) => parts.flatMap((part) => part.words);
const isLegalWord = ({ key }) =>
  endOfLegalForm(key) > 0 && key.length < 13 && /^(?:[il]|p[vt]|gm|corp)/.test(key);
const isGeneric = (word) =>
  is(word, ...BUSINESS_TAGS, 'connector') ||
  isLegalWord(word) ||
  ['private', 'co', 'p', 'sp', 'z', 'o', 'kg'].includes(word.key);
const isList = (text) => text.split(',').length > 2;
const couldBePart = (phrase) =>
  !phrase.isAddress &&
  !phrase.isSlogan &&
  !namesRole(phrase) &&
  !isList(phrase.text) &&
  !/^\(|\d{3}|:/.test(phrase.text);

/** Whether a company name that has come as far as `parts` runs on into `next`. */
function continues(parts, next, clues) {
  const last = lastOf(parts);
  const words = wordsIn(parts);
  const isBeside = last.after === next;
  if (last.hasLegalForm && !(next.hasLegalForm && next.words.every(isGeneric))) return false;
  if (!couldBePart(last) || !couldBePart(next) || count(next.words, 'unit') > 0) return false;
  if (next.words.some((word) => word.key.length > 2 && words.some(({ key }) => key === word.key)))
    return false;
  if (is(lastOf(words), 'connector') || /^(?:&|and |of |for )/i.test(next.text)) return true;

  const ratio = sizeRatio(last, next);
  const generic = next.words.filter(isGeneric).length;
  const isDescriptor = generic === next.words.length;
  if (isDescriptor && next.hasLegalForm) return true;
  const joined = [...words, ...next.words];
  if (joined.length > 8) return false;
  const isComplete = count(words, 'organisation') > 0;
  if (isDescriptor && count(next.words, 'organisation') > 0 && !isComplete && ratio > 0.35)
    return true;
  if (!isBeside && !isTight(last, next)) return false;

  const brandGain =
    brandMatch(joined, clues.brands) -
    Math.max(brandMatch(words, clues.brands), brandMatch(next.words, clues.brands));
  if (brandGain > 0.05 && joined.length < 6) return true;
  if (2 * generic >= next.words.length && next.words.length < 5 && !next.hasLegalForm) {
    const namesTrade = count(words, 'organisation', 'trade') > 0;
    if (
      ratio > (isComplete ? 0.85 : namesTrade ? 0.7 : 0.45) &&
      (!isComplete || last.line.size > 1.2)
    )
      return true;
  }
  const isDisplayType = Math.min(last.line.size, next.line.size) > 1.2;
  return (isDisplayType || isBeside) && ratio > 0.65 && joined.length < 6 && !next.hasLegalForm;
}

function grow(parts, phrases, clues) {
  const { after, below, line } = lastOf(parts);
  const next = [after, below].find(
    (phrase) =>
      phrases.includes(phrase) &&
      phrase.line !== line &&
      !parts.includes(phrase) &&
      continues(parts, phrase, clues),
  );
  return next && parts.length < MAX_PARTS ? grow([...parts, next], phrases, clues) : parts;
}

/** Whether the logo's word comes back in another line, as it does in the legal name. */
function isEchoed(parts, phrases) {
  const word = wordsIn(parts).find(
    (each) => each.key.length > 2 && !isGeneric(each) && !is(each, 'place'),
  );
  return phrases.some(
    (other) =>
      !parts.includes(other) &&
      !other.isAddress &&
      other.words.some(({ key }) => key === word?.key),
  );
}

function scoreOf({ parts, text }, phrases, clues) {
  const words = wordsIn(parts);
  const [first, last] = [parts[0], lastOf(parts)];
  const size = Math.max(...parts.map((part) => part.line.size));
  const letters = squash(text).replace(/\d/g, '').length;
  const brand = brandMatch(words, clues.brands);
  const hasLegalForm = parts.some((part) => part.hasLegalForm);
  const isOrganisation = count(words, 'organisation') > 0;
  const isAllGeneric = words.every(isGeneric);
  const isProse =
    words.filter((word) => isLowerCase(word.text) && !is(word, 'connector')).length > 1;
  if (letters < 2 && brand < 1) return 0;
  return weigh([
    [0.6, true],
    [6, hasLegalForm],
    [2.5, isOrganisation],
    [1, !isOrganisation && count(words, 'trade', 'function') > 0],
    [5, brand],
    [3, brandMatch(words, clues.mailboxBrands)],
    [1.2, isEchoed(parts, phrases)],
    [2.5, clamp(size - 1, -0.5, 1)],
    [0.3, parts.length - 1],
    [0.7, last.below?.isAddress && (isOrganisation || hasLegalForm)],
    [-0.01, first.line.index],
    [
      -2.5,
      isAllGeneric && brand < 0.85 && !words.some((word) => ['of', 'office'].includes(word.key)),
    ],
    [-7, first.isAddress],
    [-4, first.isSlogan && brand < 0.85],
    [-3, namesRole(first) && !isOrganisation],
    [-3.5, count(words, 'unit') > 0],
    [-2, isProse && !hasLegalForm],
    [-3, isList(text)],
    [-0.7, Math.max(0, words.length - 6)],
    [-1.5, letters < 4 && brand === 0],
    [-2.5, /\d{3}|:/.test(text) && brand < 0.85],
    [
      -5,
      /^\(|\b(?:(?:unit|division|subsidiary|member|part) of|iso ?\d|an? .* company$|formerly|licen[cs])/i.test(
        text,
      ),
    ],
    [
      -2,
      !isOrganisation &&
        !hasLegalForm &&
        brand < 0.5 &&
        is(words[0], 'given') &&
        count(words, 'trade') === 0,
    ],
    [-2, !isOrganisation && !hasLegalForm && first.above?.isAddress],
    [
      -3,
      /^(?:[A-Z][a-z]{0,3}\. ?){2}/.test(text) &&
        count(words, ...BUSINESS_TAGS) === 0 &&
        !hasLegalForm,
    ],
  ]);
}

function tidy(text) {
  const name = text.replace(/^(?:m\/s\.?|company ?:) ?/i, '').replace(/["“”]/g, '');
  const legalEnd = endOfLegalForm(fold(name));
  const hasRemark = legalEnd > 8 && /^ ?[,(-]/.test(name.slice(legalEnd));
  return trimMarks(hasRemark ? name.slice(0, legalEnd) : name);
}

/** The company among the phrases that no other field took, as `{text, phrases, score}`. */
export function findCompany(phrases, clues) {
  const groups = phrases.map((phrase) => grow([phrase], phrases, clues));
  const candidates = groups
    .filter(
      ([first]) =>
        (first.hasLegalForm && !first.words.every(isGeneric)) ||
        !groups.some((parts) => parts.indexOf(first) > 0),
    )
    .map((parts) => ({ parts, text: parts.map((part) => part.text).join(' ') }));
  const [best] = ranked(candidates, (candidate) => scoreOf(candidate, phrases, clues));
  return best && { text: tidy(best.text), phrases: best.parts, score: best.score };
}
