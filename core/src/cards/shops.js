// A shop's name can pass for a person's. These are the signs that tell them apart.
import { isGeneric, isList } from './companyLines.js';
import { weigh } from './evidence.js';
import { soundsPersonal } from './nameWording.js';
import { isTight, sizeRatio } from './neighbours.js';
import { brandMatch } from './resemblance.js';
import { blur, lastOf, squash } from './text.js';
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

/** Whether it spells the domain or the mailbox together with another phrase, as half a logo does. */
export function isHalfOfBrand(name, others, { brands, mailboxBrands }) {
  const spells = (first, second) =>
    [...brands, ...mailboxBrands].includes(blur(squash(first.text + second.text)));
  // A person's whole name may start the firm's, as in "Ann Lee Photography".
  return others.some(
    (other) =>
      (name.tokens.length === 1 && spells(name, other)) ||
      (!soundsPersonal(name) && spells(other, name)),
  );
}

const tellsOfWares = ({ text, words, isSlogan }) =>
  isSlogan || isList(text) || 2 * words.filter(isCommon).length > words.length;

/**
 * Whether the `others` on a card read as a shop's: they name no job and no firm, and tell of wares
 * or say more than a company's name would.
 */
export function readsAsShop(others, { brands }) {
  const prose = others.filter(({ isAddress, text }) => !isAddress && /[A-Za-z]{3}/.test(text));
  const namesJobOrFirm = (phrase) =>
    (namesRole(phrase) && !phrase.isSlogan) ||
    phrase.hasLegalForm ||
    brandMatch(phrase.words, brands) > 0.85;
  return !prose.some(namesJobOrFirm) && (prose.length > 2 || prose.some(tellsOfWares));
}
