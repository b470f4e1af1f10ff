const LETTERS_WITHOUT_BASE = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', æ: 'a', œ: 'o', ß: 'b', '’': "'" };

/** A character-class body for letters: Latin, Greek, Cyrillic, Hebrew, Arabic and East Asian. */
export const LETTER =
  'A-Za-zÀ-ÖØ-öø-ɏͰ-ϿЀ-ӿ\\u05d0-\\u05ea\\u0621-\\u064a\\u1e00-\\u1eff\\u3040-\\u9fff\\uac00-\\ud7af';

const NOT_WORDY = new RegExp(`[^${LETTER}0-9]`, 'g');

function foldLetter(letter) {
  // Decomposing would cut a Korean syllable down to its first sound.
  if (letter >= '\u3040') return letter;
  const base = letter.toLowerCase().normalize('NFD')[0];
  return LETTERS_WITHOUT_BASE[base] ?? base;
}

/** Lower case without accents, and as long as the input, so that positions carry over. */
export const fold = (text) => text.replace(/[^ -~]/g, foldLetter).toLowerCase();

/** Folded letters and digits only. */
export const squash = (text) => fold(text).replace(NOT_WORDY, '');

/** Makes equal the characters that recognition confuses. */
export const blur = (key) => key.replace(/[l1]/g, 'i').replace(/0/g, 'o').replace(/rn/g, 'm');

export const listOf = (words) => words.trim().split(/\s+/);
export const setOf = (words) => new Set(listOf(words));
export const lastOf = (items) => items[items.length - 1];
export const mailboxOf = (email) => email.split('@')[0];
export const isCapitals = (text) => text === text.toUpperCase() && text !== text.toLowerCase();
export const isLowerCase = (text) => text === text.toLowerCase() && text !== text.toUpperCase();
export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** Drops the punctuation left at the ends of a value that was cut out of a line. */
export const trimMarks = (text) =>
  text.replace(/^[\s.,:;|/\\_*~=>·•®™©–—)-]+/, '').replace(/[\s,:;|/\\_*~=<·•®™©–—(?-]+$/, '');

/** Whether one insertion, deletion or substitution at most turns `a` into `b`. */
export function isOneEditApart(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same += 1;
  const restOfA = a.slice(a.length >= b.length ? same + 1 : same);
  const restOfB = b.slice(b.length >= a.length ? same + 1 : same);
  return restOfA === restOfB;
}

/** Whether `text` holds `part`, allowing one misread character in a long part. */
export function holds(text, part) {
  if (text.includes(part)) return true;
  if (part.length < 6) return false;
  for (let start = 0; start + part.length - 1 <= text.length; start += 1) {
    if (isOneEditApart(text.slice(start, start + part.length), part)) return true;
  }
  return false;
}

/** The entries of an object that have a value. */
export const found = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
