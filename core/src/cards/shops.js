// A shop's name can pass for a person's. These are the signs that tell them apart.
import { isGeneric, isList } from './companyLines.js';
import { weigh } from './evidence.js';
import { isTight, sizeRatio } from './neighbours.js';
import { lastOf } from './text.js';
import { namesRole } from './titles.js';
import { is } from './words.js';

const isCommon = (word) => isGeneric(word) || is(word, 'everyday');

/** How surely the line under a would-be name, such as "Jewellers", makes it a shop's. */
export function headsShopName(phrase) {
  const { below } = phrase;
  if (!below || phrase.line.size < 1.3 || !isTight(phrase, below) || namesRole(below)) return 0;
  if (below.words.length > 2 || !below.words.every(isCommon)) return 0;
  return weigh([
    [1, is(lastOf(below.words), 'organisation')],
    [0.5, is(lastOf(below.words), 'trade')],
  ]);
}

/** Whether it stands within a list of goods or services. */
export function isInList(first, last) {
  const isItem = (phrase) =>
    phrase && !phrase.isAddress && !namesRole(phrase) && sizeRatio(first, phrase) > 0.8;
  return (
    (isItem(first.above) && isItem(last.below)) ||
    (isItem(first.above) && first.above.text.includes(','))
  );
}

const tellsOfWares = ({ text, words, isSlogan }) =>
  isSlogan || isList(text) || 2 * words.filter(isCommon).length > words.length;

/**
 * Whether the `others` on a card read as a shop's: they name no job or legal firm, and tell of wares
 * or say more than a company's name would.
 */
export function readsAsShop(others) {
  const prose = others.filter(({ isAddress, text }) => !isAddress && /[A-Za-z]{3}/.test(text));
  const isStaffed = prose.some(
    (phrase) => phrase.hasLegalForm || (namesRole(phrase) && !phrase.isSlogan),
  );
  return !isStaffed && (prose.length > 2 || prose.some(tellsOfWares));
}
