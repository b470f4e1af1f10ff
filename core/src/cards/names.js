import { isAddress } from './addresses.js';
import { isGeneric } from './companyLines.js';
import { opensWithDegree, stripHonorifics } from './credentials.js';
import { ranked, weigh } from './evidence.js';
import { isTight, sizeRatio } from './neighbours.js';
import { isInitials, readName } from './personName.js';
import { brandMatch, mailboxMatch } from './resemblance.js';
import { clamp, isCapitals, isLowerCase, lastOf, squash } from './text.js';
import { namesFunction, namesRole } from './titles.js';
import { BUSINESS_TAGS, count, is } from './words.js';

const NOT_NAME_TAGS = [...BUSINESS_TAGS, 'patter', 'connector', 'street', 'label'];

const listsDegrees = (phrase) => phrase && !phrase.isAddress && opensWithDegree(phrase.text);
const listsHonorifics = (phrase) => phrase && stripHonorifics(`${phrase.text} `).trim() === '';

/** How the name itself reads. */
function scoreOfWording({ tokens, words, text, hasHonorific, hasDegree, hasNote, wasGlued }) {
  const others = words.filter((word) => !is(word, 'given', 'surname', 'particle'));
  const everyday = others.filter((word) => !is(word, ...NOT_NAME_TAGS));
  const spelt = tokens.filter((token) => !isInitials(token));
  const hasInitials = tokens.some((token) => isInitials(token) && !isLowerCase(token));
  const known = count(words, 'given', 'surname');
  return weigh([
    [tokens.length === 1 ? -2.3 : 0.7, true],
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
    [-3, /['’]s\b/i.test(text)],
    [-2, known === 0 && spelt.every((token) => token.length < 4)],
    [-3, new Set(spelt).size < spelt.length],
  ]);
}

/** Whether the line under a would-be name, such as "Jewellers", makes it a shop's. */
function headsShopName(phrase) {
  const { below } = phrase;
  if (!below || phrase.line.size < 1.3 || !isTight(phrase, below) || namesRole(below)) return false;
  return (
    below.words.length < 3 &&
    below.words.every(isGeneric) &&
    is(lastOf(below.words), 'organisation')
  );
}

/** What the rest of the card says of it. */
function scoreOfSetting({ phrases, text, words, tokens, hasDegree }, all, clues) {
  const [first, last] = [phrases[0], lastOf(phrases)];
  const others = all.filter((phrase) => !phrases.includes(phrase));
  const { size, index } = first.line;
  const mailbox = mailboxMatch(text, clues.emails);
  const titleFollows = namesRole(last.below) || namesRole(last.after);
  const titleIsNear =
    namesRole(first.above) || namesRole(first.before) || namesFunction(last.below);
  const mayOwnDomain =
    mailbox > 0.7 || is(words[0], 'given') || (titleFollows && tokens.length > 1);
  const key = squash(text);
  const isInLongerName = others.some(
    (other) => other.words.length > words.length && squash(other.text).includes(key),
  );
  const isLargest = others.every((other) => /\d/.test(other.text) || other.line.size <= size);
  const inAddress = hasDegree ? isAddress(text, words) : first.isAddress;
  return weigh([
    [tokens.length > 1 ? 6 : 4.5, mailbox],
    [mayOwnDomain ? -1 : -3.5, brandMatch(words, clues.brands)],
    [-2.5, isInLongerName],
    [titleFollows ? 3 : 1.5, titleFollows || titleIsNear],
    [2.5, listsDegrees(last.below) || listsDegrees(last.after) || listsHonorifics(first.above)],
    [1.5, clamp(size - 1, -0.4, 0.6)],
    [isCapitals(text) && size > 1.8 ? -0.5 : 0.6, isLargest],
    [-0.01, index],
    [-5, headsShopName(last)],
    [-6, inAddress],
    [-6, last.hasLegalForm],
    [-2, last.runsOn && (last.below?.isAddress || first.above?.isAddress)],
    [-1.5, first.above?.isAddress && last.below?.isAddress],
  ]);
}

/** A first name and a surname that were set, or read, as two lines. */
function pairsOf(phrase) {
  const isPlain = (part, maxWords) =>
    part.words.length <= maxWords && count(part.words, ...NOT_NAME_TAGS) === 0;
  if (!isPlain(phrase, 2)) return [];
  return [phrase.after, phrase.below]
    .filter((next) => next && next.line !== phrase.line && isPlain(next, 1))
    .filter(
      (next) => (next === phrase.after || isTight(phrase, next)) && sizeRatio(phrase, next) > 0.65,
    )
    .map((next) => [phrase, next]);
}

/** The phrases that could be the person's name, best first. */
export function rankNames(phrases, clues) {
  const candidates = phrases
    .flatMap((phrase) => [[phrase], ...pairsOf(phrase)])
    .flatMap((parts) => {
      const name = readName(parts.map((part) => part.text).join(' '), clues.emails);
      return name ? [{ ...name, phrases: parts }] : [];
    });
  return ranked(candidates, (name) => {
    const [first, second] = name.phrases;
    const costOfPairing = weigh([[first.words.length > 1 ? 3.5 : 1.5, Boolean(second)]]);
    return scoreOfWording(name) + scoreOfSetting(name, phrases, clues) - costOfPairing;
  });
}
