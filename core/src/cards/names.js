import { ranked, weigh } from './evidence.js';
import { isTight, sizeRatio } from './neighbours.js';
import { isInitials, readName } from './personName.js';
import { BUSINESS_TAGS } from './phrases.js';
import { brandMatch, mailboxMatch } from './resemblance.js';
import { clamp, isCapitals, isLowerCase, setOf, squash } from './text.js';
import { namesFunction, namesRole } from './titles.js';
import { DEGREES } from './vocabulary/people.js';
import { count, is } from './words.js';

const DEGREE_KEYS = setOf(DEGREES);
const NOT_NAME_TAGS = [...BUSINESS_TAGS, 'patter', 'connector', 'street', 'label'];

const isPersonal = (word) => is(word, 'given', 'surname', 'particle');
const listsDegrees = (phrase) =>
  Boolean(phrase) && !phrase.isAddress && DEGREE_KEYS.has(squash(phrase.text.split(/[,( ]/)[0]));
const isOnlyHonorifics = (phrase) =>
  Boolean(phrase) &&
  /^(?:dr|prof|dipl|mgr)\W/i.test(phrase.text) &&
  count(phrase.words, 'given', 'surname') === 0 &&
  /\.$/.test(phrase.text);

/** How the name itself reads. */
function scoreOfWording({
  tokens,
  words,
  text,
  hasHonorific,
  hasDegree,
  hasNote,
  isCompoundToken,
}) {
  const others = words.filter((word) => !isPersonal(word));
  const fullTokens = tokens.filter((token) => !isInitials(token));
  const hasInitials = tokens.some((token) => isInitials(token) && /\.|^[A-Z]$/.test(token));
  return weigh([
    [tokens.length === 1 ? -1.5 : 1.5, true],
    [-1.5, fullTokens.length > 3],
    [-1, isCompoundToken],
    [3, is(words[0], 'given')],
    [1.5, !is(words[0], 'given') && count(words, 'given') > 0],
    [1.5, count(words, 'surname') > 0],
    [1.5, hasInitials],
    [3.5, hasHonorific],
    [2.5, hasDegree],
    [-2, hasNote],
    [-4.5, count(others, ...NOT_NAME_TAGS)],
    [
      -2,
      others.filter(
        (word) => is(word, 'everyday', 'place', 'landmark') && !is(word, ...NOT_NAME_TAGS),
      ).length,
    ],
    [-1.5, fullTokens.some((token, index) => isLowerCase(token) && !is(words[index], 'particle'))],
    [-3, /['’]s\b/i.test(text)],
    [-2, fullTokens.every((token) => token.length < 4) && count(words, 'given', 'surname') === 0],
    [-3, new Set(tokens).size < tokens.length && !hasInitials],
  ]);
}

/** What the rest of the card says of it. */
function scoreOfSetting({ phrases, text, words, tokens }, all, clues) {
  const [first, last] = [phrases[0], phrases[phrases.length - 1]];
  const mailbox = mailboxMatch(text, clues.emails);
  const brand = brandMatch(words, clues.brands);
  const key = squash(text);
  const isInCompanyName = all.some(
    (other) =>
      !phrases.includes(other) &&
      other.words.length > words.length &&
      squash(other.text).includes(key),
  );
  const isLargest = all.every(
    (other) => /\d/.test(other.text) || other.line.size <= first.line.size,
  );
  const titleFollows = namesRole(last.below) || namesRole(last.after);
  return weigh([
    [tokens.length > 1 ? 6 : 4.5, mailbox],
    [mailbox > 0.7 || is(words[0], 'given') ? -1 : -3.5, brand],
    [-2.5, isInCompanyName],
    [3, titleFollows],
    [
      1.5,
      !titleFollows &&
        (namesRole(first.above) || namesRole(first.before) || namesFunction(last.below)),
    ],
    [2.5, listsDegrees(last.below) || listsDegrees(last.after) || isOnlyHonorifics(first.above)],
    [1.5, clamp(first.line.size - 1, -0.6, 0.6)],
    [isCapitals(text) && first.line.size > 1.8 ? -0.5 : 0.6, isLargest],
    [-0.01, first.line.index],
    [-6, first.isAddress],
    [-6, last.hasLegalForm],
    [-2, last.runsOn && (last.below?.isAddress || first.above?.isAddress)],
    [-1.5, first.above?.isAddress && last.below?.isAddress],
  ]);
}

/** A first name and a surname that were set, or read, as two lines. */
function pairsOf(phrase) {
  const isShort = (part) => part.words.length <= 2 && count(part.words, ...NOT_NAME_TAGS) === 0;
  return [phrase.after, phrase.below && isTight(phrase, phrase.below) && phrase.below]
    .filter((next) => next && next.line !== phrase.line && isShort(phrase) && isShort(next))
    .filter(
      (next) =>
        phrase.words.length + next.words.length < 4 &&
        next.words.length === 1 &&
        sizeRatio(phrase, next) > 0.65,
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
    const isPair = name.phrases.length > 1;
    const pairCost = isPair ? (name.phrases[0].words.length > 1 ? 3.5 : 1.5) : 0;
    return scoreOfWording(name) + scoreOfSetting(name, phrases, clues) - pairCost - 0.8;
  });
}
