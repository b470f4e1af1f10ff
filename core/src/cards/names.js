import { isAddress } from './addresses.js';
import { illegibility } from './confidence.js';
import { opensWithDegree, stripHonorifics } from './credentials.js';
import { ranked, weigh } from './evidence.js';
import { NOT_NAME_TAGS, scoreOfWording, soundsPersonal } from './nameWording.js';
import { isTight, sizeRatio } from './neighbours.js';
import { readName } from './personName.js';
import { brandMatch, mailboxMatch } from './resemblance.js';
import { headsShopName, isHalfOfBrand, isInList, readsAsShop } from './shops.js';
import { clamp, isCapitals, lastOf, squash } from './text.js';
import { namesFunction, namesRole } from './titles.js';
import { count, is } from './words.js';

const listsDegrees = (phrase) => phrase && !phrase.isAddress && opensWithDegree(phrase.text);
const listsHonorifics = (phrase) => phrase && stripHonorifics(`${phrase.text} `).trim() === '';

/** What the rest of the card says of it. */
function scoreOfSetting(name, all, clues) {
  const { phrases, text, words, tokens, hasDegree } = name;
  const [first, last] = [phrases[0], lastOf(phrases)];
  const others = all.filter((phrase) => !phrases.includes(phrase));
  const { size, index } = first.line;
  const titleFollows = namesRole(last.below) || namesRole(last.after);
  const brand = brandMatch(words, clues.brands);
  // A firm's own name can be its mailbox.
  const isFirmsMailbox =
    words.every((word) => is(word, 'organisation', 'trade') && !is(word, 'given', 'surname')) ||
    (tokens.length === 1 &&
      !titleFollows &&
      (brand > 0.85 || (size > 1.5 && !is(words[0], 'given'))));
  const mailbox = isFirmsMailbox ? 0 : mailboxMatch(text, clues.emails);
  const titleIsNear =
    namesRole(first.above) || namesRole(first.before) || namesFunction(last.below);
  const mayOwnDomain =
    mailbox > 0.7 ||
    soundsPersonal(name) ||
    ((titleFollows || namesRole(first.before)) && tokens.length > 1);
  const key = squash(text);
  const isInLongerName = others.some(
    (other) => other.words.length > words.length && squash(other.text).includes(key),
  );
  const endsInLogo = others.some((other) => squash(other.text) === squash(lastOf(tokens)));
  const isLargest = others.every((other) => /\d/.test(other.text) || other.line.size <= size);
  const hasOnlySizeToGoBy =
    isLargest && brand === 0 && !isInLongerName && words.every(({ tags }) => tags.length === 0);
  const inAddress =
    hasDegree && !/\d{4}/.test(first.text) ? isAddress(text, words) : first.isAddress;
  const isShopSign =
    (isLargest || size > 1.5) &&
    mailbox < 0.4 &&
    !soundsPersonal(name) &&
    readsAsShop(others, clues);
  return weigh([
    [tokens.length > 1 ? 6 : 4.5, mailbox],
    [mayOwnDomain ? -1 : -3.5, brand],
    [-5, !titleFollows && isHalfOfBrand(name, others, clues)],
    [-2.5, isInLongerName],
    [-3, tokens.length > 2 && endsInLogo],
    [-2, isInList(first, last)],
    [-4, isShopSign],
    [titleFollows ? 3 : 1.5, titleFollows || titleIsNear],
    [2.5, listsDegrees(last.below) || listsDegrees(last.after) || listsHonorifics(first.above)],
    [1.5, clamp(size - 1, -0.4, 0.6)],
    [isCapitals(text) && size > 1.8 ? 0 : 0.6, isLargest],
    [0.6, hasOnlySizeToGoBy],
    [
      1.5,
      hasOnlySizeToGoBy &&
        tokens.length === 1 &&
        !isCapitals(text) &&
        others.some((other) => other.hasLegalForm),
    ],
    [0.5, index < 2 && !first.above && !isLargest && size < 1.5],
    [-0.01, index],
    [-5, mailbox < 0.7 || brand < 0.5 ? headsShopName(last) : 0],
    [-4, illegibility(first.line)],
    [-6, inAddress],
    [-6, last.hasLegalForm],
    [-2, last.runsOn && (last.below?.isAddress || first.above?.isAddress)],
    [-1.5, first.above?.isAddress && last.below?.isAddress],
  ]);
}

const isGivenOnly = ({ words }) => words.every((word) => is(word, 'given') && !is(word, 'surname'));

/** A first name and a surname that were set, or read, as two lines. */
function pairsOf(phrase) {
  const isPlain = (part, maxWords) =>
    part.words.length <= maxWords && count(part.words, ...NOT_NAME_TAGS) === 0;
  if (!isPlain(phrase, 2)) return [];
  return [phrase.after, phrase.below]
    .filter(
      (next) =>
        next && next.line !== phrase.line && isPlain(next, sizeRatio(phrase, next) > 0.85 ? 2 : 1),
    )
    .filter(
      (next) =>
        !(next.line.text.includes('|') && phrase.line.text.includes('|') && next.line.size < 1.2),
    )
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
    const mayStandAlone = second && !isGivenOnly(first);
    const costOfPairing = weigh([[first.words.length > 1 ? 3.5 : 1, mayStandAlone]]);
    return scoreOfWording(name) + scoreOfSetting(name, phrases, clues) - costOfPairing;
  });
}
