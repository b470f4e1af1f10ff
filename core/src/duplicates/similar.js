// The second tier: what a scan or a hurried thumb does to the same person.
import { dialledDigits } from '../schemas/phone.js';
import { digitsOf, foldSpelling, fullName } from '../schemas/text.js';

const LEGAL_FORMS = new Set(
  `ab ag aps as asa bv co company corp corporation ev gbr gmbh inc incorporated kft kg kga limited
   llc llp lp ltd ltda mbh nv ohg oy oyj plc private pt pty pvt sa sarl sas se sl sp spa spzo spzoo
   srl sro ug z oo`.split(/\s+/),
);
const FILLERS = new Set(['and', 'und', 'the', 'et']);
const TITLES = new Set(['dr', 'prof', 'mr', 'mrs', 'ms', 'herr', 'frau']);
const EMAIL_CHARACTERS = 'abcdefghijklmnopqrstuvwxyz0123456789._-';
const LOOK_ALIKES = [
  ['rn', 'm'],
  ['cl', 'd'],
  ['vv', 'w'],
];
const PHONE_TAIL_DIGITS = 7;

const wordsOf = (text) =>
  foldSpelling(text)
    .split(/[\s!-&(-/:-@[-`{-~\u2010-\u2027]+/)
    .map((word) => word.replace(/'/g, ''))
    .filter(Boolean);

const nameWords = (person) => wordsOf(fullName(person)).filter((word) => !TITLES.has(word));

function companyCore(company) {
  const words = wordsOf(company.replace(/[./]/g, '')).filter((word) => !FILLERS.has(word));
  while (words.length > 1 && LEGAL_FORMS.has(words[words.length - 1])) words.pop();
  return words.join('');
}

/** Equal across accents, legal forms, punctuation and swapped names. Every name match shares it. */
export function looseNameKey(person) {
  if (!person.company?.trim() || !fullName(person).trim()) return null;
  return `${nameWords(person).sort().join('')}|${companyCore(person.company)}`;
}

/** Every spelling of one number shares it. */
export const phoneTail = (person) => person.phone_norm?.slice(-PHONE_TAIL_DIGITS) ?? null;

/** Every text that one misread, dropped, added or swapped character turns `text` into. */
export function misreadings(text) {
  const variants = new Set();
  for (let at = 0; at <= text.length; at++) {
    const [before, rest] = [text.slice(0, at), text.slice(at)];
    variants.add(before + rest.slice(1));
    variants.add(before + rest.charAt(1) + rest.charAt(0) + rest.slice(2));
    for (const character of EMAIL_CHARACTERS) {
      variants.add(before + character + rest).add(before + character + rest.slice(1));
    }
    for (const [pair, single] of LOOK_ALIKES) {
      if (rest.startsWith(pair)) variants.add(before + single + rest.slice(2));
      if (rest.startsWith(single)) variants.add(before + pair + rest.slice(1));
    }
  }
  variants.delete(text);
  return variants;
}

// Jan and Jon, or Mario and Maria, are two people. Only shapes that a scan confuses are forgiven.
const printedShape = (word) =>
  word
    .replace(/rn/g, 'm')
    .replace(/cl/g, 'd')
    .replace(/vv/g, 'w')
    .replace(/[1l]/g, 'i')
    .replace(/0/g, 'o');

const isInitialOf = (initial, word) => initial.length === 1 && word.startsWith(initial);

const sameWord = (a, b) =>
  printedShape(a) === printedShape(b) || isInitialOf(a, b) || isInitialOf(b, a);

/** True unless one name is the other, or a part or the initials of it. */
export function namesDiffer(a, b) {
  const [shorter, longer] = [nameWords(a), nameWords(b)].sort((x, y) => x.length - y.length);
  if (shorter.join('') === longer.join('')) return false;
  return !shorter.every((word) => longer.some((other) => sameWord(word, other)));
}

const significantDigits = (person) =>
  digitsOf(dialledDigits(person.phone ?? person.phone_norm)).replace(/^0/, '');

/** One was typed nationally, in a country other than the organisation's. */
export function isSameNumberAbroad(a, b) {
  if (!a.phone_norm || phoneTail(a) !== phoneTail(b)) return false;
  const [shorter, longer] = [a, b].map(significantDigits).sort((x, y) => x.length - y.length);
  return longer.endsWith(shorter) && longer.length - shorter.length <= 3;
}
