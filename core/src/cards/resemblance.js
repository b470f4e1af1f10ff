import { isMailHost, ownerLabels } from './domains.js';
import { blur, fold, holds, mailboxOf, squash } from './text.js';
import { SHARED_MAILBOXES } from './vocabulary/internet.js';
import { is } from './words.js';

const keyOf = (text) => blur(squash(text));
const withoutUmlauts = (key) => key.replace(/([aou])e/g, '$1').replace(/ss/g, 'b');

function matchOneMailbox(parts, mailbox) {
  const key = withoutUmlauts(keyOf(mailbox.replace(/\d{2,}/g, '')));
  const initials = parts.map((part) => part[0]).join('');
  const found = parts.filter((part) => part.length > 2 && holds(key, part));
  const explained = found.join('').length;
  if (found.length > 1) return 1;
  if (found.length === 1) {
    const leftover = key.replace(found[0], '');
    const otherInitials = parts.filter((part) => part !== found[0]).map((part) => part[0]);
    const isInitialled =
      leftover.length < 4 && otherInitials.some((each) => leftover.includes(each));
    if (isInitialled) return 1;
    if (leftover === '') return 0.8;
    return explained > 3 ? 0.5 : 0.2;
  }
  const outerInitials = initials[0] + initials[initials.length - 1];
  if (parts.length > 1 && (key === initials || key === outerInitials)) return 0.6;
  const isShortened = (part) =>
    part.length > 3 &&
    [0, 1].some((skip) => key.length > 3 + skip && part.startsWith(key.slice(skip, skip + 4)));
  return parts.some(isShortened) ? 0.4 : 0;
}

/** How well a name explains the mailbox of one of the addresses, from 0 to 1. */
export function mailboxMatch(name, emails) {
  const parts = fold(name)
    .split(/[ .,-]+/)
    .map((part) => withoutUmlauts(keyOf(part)))
    .filter(Boolean);
  const mailboxes = emails.map(mailboxOf).filter((mailbox) => !SHARED_MAILBOXES.has(mailbox));
  if (parts.length === 0) return 0;
  return Math.max(0, ...mailboxes.map((mailbox) => matchOneMailbox(parts, mailbox)));
}

/** The names that the card's own domains give to the company. */
export function brandsIn(emails, websites) {
  const addresses = [...emails.filter((email) => !isMailHost(email)), ...websites];
  return [...new Set(addresses.flatMap(ownerLabels).map(keyOf))].filter((key) => key.length > 1);
}

/** Small firms put their name in the mailbox of a mail host. */
export const mailboxBrands = (emails) =>
  emails.filter(isMailHost).map((email) => keyOf(mailboxOf(email).replace(/\d+/g, '')));

function matchOneBrand(words, brand) {
  const named = words.filter((word) => !is(word, 'connector'));
  const keys = named.map((word) => keyOf(word.key));
  const whole = keyOf(words.map((word) => word.key).join(''));
  if (whole === brand || keys[0] === brand) return 1;
  if (brand.length > 3 && holds(whole, brand)) return whole.length > 3 * brand.length ? 0.7 : 1;
  if (whole.length > 3 && holds(brand, whole)) return 0.5 + (0.5 * whole.length) / brand.length;
  const initials = keys.map((key) => key[0]).join('');
  if (initials.length > 1 && initials === brand) return 0.9;
  if (
    initials.length > 2 &&
    brand.length > 2 &&
    (brand.startsWith(initials) || initials.startsWith(brand))
  )
    return 0.8;
  if (keys.includes(brand)) return 0.7;
  const found = keys.filter((key) => key.length > 2 && brand.includes(key));
  const share = Math.min(1, found.join('').length / brand.length);
  const leadsAlike =
    keys[0]?.length > 1 &&
    brand.startsWith(keys[0].slice(0, 5)) &&
    (keys[0].length > 2 || found.length > 0);
  return Math.max(leadsAlike ? 0.6 : 0, share > 0.3 ? 0.8 * share : 0);
}

/** How well some words explain one of the brands, from 0 to 1. */
export const brandMatch = (words, brands) =>
  Math.max(0, ...brands.map((brand) => matchOneBrand(words, brand)));
