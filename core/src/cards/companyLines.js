import { isTight, sizeRatio } from './neighbours.js';
import { startsWithConnector } from './phrases.js';
import { brandMatch } from './resemblance.js';
import { fold, isCapitals, isLowerCase, lastOf } from './text.js';
import { namesRole } from './titles.js';
import { BUSINESS_TAGS, count, is } from './words.js';

const MAX_LINES = 3;
const MAX_WORDS = 8;
const DISPLAY_SIZE = 1.2;
// These legal forms stand before the name.
const LEADING_FORM = /^(?:cong ?ty|cty)\b/;

export const wordsIn = (parts) => parts.flatMap((part) => part.words);
const keysIn = (parts) => wordsIn(parts).map(({ key }) => key);
export const isGeneric = (word) => is(word, ...BUSINESS_TAGS, 'connector', 'legal');
export const isList = (text) => text.split(/,| - /).length > 2;

/** Whether a phrase, such as "Systems Polska Sp. z o.o.", has no name of its own. */
const isDescriptor = ({ words, hasLegalForm }) =>
  words.every(
    (word) => isGeneric(word) || (hasLegalForm && (is(word, 'place') || word.key.length < 3)),
  );

const couldBePart = (phrase) =>
  !phrase.isAddress &&
  !phrase.isSlogan &&
  !namesRole(phrase) &&
  !isList(phrase.text) &&
  !/^\(|\d{3}|:/.test(phrase.text);

const areDisplayType = (a, b) => Math.min(a.line.size, b.line.size) > DISPLAY_SIZE;
const isSetAlike = (a, b) =>
  isCapitals(a.text) === isCapitals(b.text) && isLowerCase(a.text) === isLowerCase(b.text);

function cannotContinue(parts, next) {
  const last = lastOf(parts);
  const keys = keysIn(parts);
  return (
    !couldBePart(last) ||
    !couldBePart(next) ||
    (last.hasLegalForm &&
      !LEADING_FORM.test(fold(parts[0].text)) &&
      !(next.hasLegalForm && isDescriptor(next))) ||
    count(next.words, 'unit') > 0 ||
    is(parts[0].words[0], 'unit') ||
    next.words.some((word) => keys.includes(word.key) && !is(word, 'connector'))
  );
}

/** The more complete a name already is, the closer in size must words of the trade be to join it. */
function sizeRatioNeeded(words, last) {
  if (count(words, 'organisation') > 0) return last.line.size > DISPLAY_SIZE ? 0.85 : Infinity;
  return count(words, 'trade') > 0 ? 0.7 : 0.45;
}

/** Whether `parts` are the first line of the name that ends, with its legal form, in `next`. */
function startsLegalName(parts, next, brands) {
  const [{ above }, last, words] = [parts[0], lastOf(parts), wordsIn(parts)];
  if (sizeRatio(last, next) < 0.75 || count(words, 'unit') > 0) return false;
  if (brandMatch(words, brands) > 0.5 && brandMatch(next.words, brands) < 0.3)
    return words.length > 1;
  const startsBlock =
    !above ||
    !isTight(above, parts[0]) ||
    above.words.every(({ key }) => keysIn([last, next]).includes(key));
  const isHalf =
    count(words, 'organisation', 'trade') > 0 ||
    is(next.words[0], 'everyday', ...BUSINESS_TAGS) ||
    (areDisplayType(last, next) && isSetAlike(last, next));
  return startsBlock && isHalf;
}

/** Whether a company name that has come as far as `parts` runs on into `next`. */
function continues(parts, next, { brands, mailboxBrands }) {
  if (cannotContinue(parts, next)) return false;
  const last = lastOf(parts);
  const words = wordsIn(parts);
  const joined = [...words, ...next.words];
  const ratio = sizeRatio(last, next);
  if (is(lastOf(words), 'connector') || startsWithConnector(next.text)) return true;
  if (isDescriptor(next) && next.hasLegalForm) return true;
  if (last.runsOn === '-' && isLowerCase(next.text[0])) return true;
  if (LEADING_FORM.test(fold(parts.map(({ text }) => text).join(' '))) && words.every(isGeneric))
    return true;
  if (joined.length - count(joined, 'legal', 'connector') > MAX_WORDS) return false;

  const addsKind = count(next.words, 'organisation') > 0 && count(words, 'organisation') === 0;
  if (isDescriptor(next) && addsKind && ratio > 0.35 && !isLowerCase(next.text)) return true;
  const isBeside = last.after === next;
  if (!isBeside && !isTight(last, next)) return false;

  const spells = (some) => brandMatch(some, [...brands, ...mailboxBrands]);
  if (joined.length < 6 && spells(joined) > Math.max(spells(words), spells(next.words)) + 0.05)
    return true;
  // A line that is the whole brand needs no more than a word or two of description.
  const isWordy = next.words.length > 2;
  const isTagline =
    brandMatch(words, brands) === 1
      ? isWordy || isLowerCase(lastOf(next.words).text)
      : isWordy && !isDescriptor(next) && !isSetAlike(last, next);
  if (next.hasLegalForm) return !isBeside && startsLegalName(parts, next, brands);
  if (isTagline) return false;
  const namesTrade =
    next.words.length < 5 && 2 * next.words.filter(isGeneric).length >= next.words.length;
  if (namesTrade && !isBeside && ratio > sizeRatioNeeded(words, last)) return true;
  return (areDisplayType(last, next) || isBeside) && ratio > 0.6 && joined.length < 6;
}

/** Whether a phrase is the initials of a name that the card also spells out. */
function isMonogram({ text }, phrases) {
  const initialsFrom = (phrase) =>
    wordsIn([phrase, phrase.below ?? []].flat())
      .filter((word) => !is(word, 'connector'))
      .map(({ key }) => key[0])
      .join('');
  const isShort = /^\S{2,3}$/.test(text) && isCapitals(text);
  return isShort && phrases.some((it) => initialsFrom(it).startsWith(fold(text)));
}

function grow(parts, phrases, clues) {
  if (parts.length === MAX_LINES || isMonogram(parts[0], phrases)) return parts;
  const { after, below, line } = lastOf(parts);
  const next = [after, below]
    .filter((phrase) => phrases.includes(phrase) && phrase.line !== line && !parts.includes(phrase))
    .find((phrase) => continues(parts, phrase, clues));
  return next ? grow([...parts, next], phrases, clues) : parts;
}

/** Groups the phrases that make one name together, as a logo set in two lines does. */
export function groupCompanyLines(phrases, clues) {
  const groups = phrases.map((phrase) => grow([phrase], phrases, clues));
  const continuesAnother = (phrase) => groups.some((parts) => parts.indexOf(phrase) > 0);
  return groups.filter(([first]) => !continuesAnother(first));
}
