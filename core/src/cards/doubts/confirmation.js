import { foldSpelling } from '../../schemas/text.js';
import { isEnding } from '../domains.js';
import { LETTER, fold } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { MAIL_HOSTS, SHARED_MAILBOXES } from '../vocabulary/internet.js';
import { BUSINESS_TAGS, isKnownAs } from '../words.js';

const PART = new RegExp(`[${LETTER}]+|\\d+`, 'g');

/** Whether a word is one that a misreading would hardly give: known, or printed twice. */
export const isConfirmed = (key, { cardText }) =>
  (key.length > 3 && cardText.split(key).length > 2) ||
  (key.length > 4 && tagsByWord.has(key)) ||
  MAIL_HOSTS.has(key) ||
  SHARED_MAILBOXES.has(key) ||
  isEnding(key);

/** The words and numbers of a value that only the engine vouches for. */
export const unconfirmedParts = (text, card) =>
  (fold(text).match(PART) ?? []).filter((key) => /\d/.test(key) || !isConfirmed(key, card));

/** Whether a mailbox is written as "first.last", and the name leaves much of it unexplained. */
export function isForAnotherName(email, { first_name, last_name }) {
  const [mailbox] = email.split('@');
  if (!first_name || !/[a-z]{2}[._][a-z]{2}/.test(mailbox)) return false;
  const names = foldSpelling(`${first_name.text} ${last_name?.text ?? ''}`).split(/[ .'’-]+/);
  const isExplained = (piece) =>
    isKnownAs(piece, 'place', ...BUSINESS_TAGS) ||
    SHARED_MAILBOXES.has(piece) ||
    names.some((name) => name.startsWith(piece)) ||
    names.reduce((rest, name) => rest.replace(name, ''), piece).length < 3;
  return !foldSpelling(mailbox)
    .split(/[._\d-]+/)
    .every(isExplained);
}
