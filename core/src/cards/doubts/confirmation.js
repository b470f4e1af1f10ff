import { isEnding } from '../domains.js';
import { LETTER, fold } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { MAIL_HOSTS, SHARED_MAILBOXES } from '../vocabulary/internet.js';

const PART = new RegExp(`[${LETTER}]+|\\d+`, 'g');

/** Whether a word is one that a misreading would hardly give: known, or printed twice. */
export const isConfirmed = (key, { cardText }) =>
  (key.length > 2 && cardText.split(key).length > 2) ||
  (key.length > 4 && tagsByWord.has(key)) ||
  MAIL_HOSTS.has(key) ||
  SHARED_MAILBOXES.has(key) ||
  isEnding(key);

/** The words and numbers of a value that only the engine vouches for. */
export const unconfirmedParts = (text, card) =>
  (fold(text).match(PART) ?? []).filter((key) => /\d/.test(key) || !isConfirmed(key, card));
