// The second tier: what a scan or a hurried thumb does to the same person.
import { dialledDigits, reachesAtHome } from '../schemas/phone.js';
import { digitsOf, foldSpelling } from '../schemas/text.js';
import { misreadings, printedShape } from './misreadings.js';
import { companyCore, differingWords, namesDiffer, titlesDiffer, wordsOf } from './names.js';

const PHONE_TAIL_DIGITS = 7;
const LONGEST_DIALLING_PREFIX = 3;
const SHORTEST_MISSPELT_NAME = 5;

const localPart = (person) => person.email_norm.split('@')[0];
const domainOf = (person) => person.email_norm?.split('@')[1];

const atOneCompany = (a, b) => Boolean(companyCore(a)) && companyCore(a) === companyCore(b);

const mayBeColleagues = (a, b) =>
  atOneCompany(a, b) || (Boolean(domainOf(a)) && domainOf(a) === domainOf(b));

/** One slip inside a long word. A different ending makes another name: Daniel and Daniela. */
function isMisspelt(a, b) {
  const [[word, ...more], [other, ...moreOfOther]] = differingWords(a, b);
  if (!word || !other || more.length + moreOfOther.length > 0 || titlesDiffer(a, b)) return false;
  if (Math.min(word.length, other.length) < SHORTEST_MISSPELT_NAME) return false;
  if (word.slice(-1) !== other.slice(-1) || !misreadings(word).has(other)) return false;

  const isInAddress = (person, spelling) => foldSpelling(person.email_norm).includes(spelling);
  // anna.meier@ and anna.meyer@ each confirm their own spelling, so these are two people.
  if (isInAddress(a, word) && isInAddress(b, other)) return false;
  // Karin and Katrin may well share a surname and a company.
  return !mayBeColleagues(a, b) || wordsOf(a.last_name).includes(word);
}

const namesAgree = (a, b) => !namesDiffer(a, b) || isMisspelt(a, b);

/** For two people whose addresses are one character apart. */
export function isSameMailbox(a, b) {
  if (namesAgree(a, b)) return true;
  if (atOneCompany(a, b)) return false;
  if (printedShape(a.email_norm) === printedShape(b.email_norm)) return true;
  // Addresses that differ before the @ belong to colleagues, whatever company was typed.
  return localPart(a) === localPart(b) && !(companyCore(a) && companyCore(b));
}

/** Every spelling of one number shares it. */
export const phoneTail = (person) => person.phone_norm?.slice(-PHONE_TAIL_DIGITS) ?? null;

/** `short` was typed without the country code, or the area code, that `full` has. */
function isShortFor(short, full) {
  const typed = dialledDigits(short.phone ?? short.phone_norm);
  if (typed.startsWith('+')) return false;
  const significant = typed.replace(/^0/, '');
  const whole = digitsOf(dialledDigits(full.phone ?? full.phone_norm)).replace(/^0/, '');
  const lacksPrefix =
    whole.endsWith(significant) && whole.length - significant.length <= LONGEST_DIALLING_PREFIX;
  return lacksPrefix || reachesAtHome(typed, full.phone_norm);
}

/** One was typed nationally, in a country other than the organisation's. */
export function isSameNumberAbroad(a, b) {
  if (!a.phone_norm || phoneTail(a) !== phoneTail(b)) return false;
  if (!isShortFor(a, b) && !isShortFor(b, a)) return false;
  return namesAgree(a, b) || !mayBeColleagues(a, b);
}
