// The second tier: what a scan or a hurried thumb does to the same person. Each takes two profiles.
import { dialledDigits, reachesAtHome } from '../schemas/phone.js';
import { digitsOf, foldSpelling } from '../schemas/text.js';
import { isOneCompany } from './companies.js';
import { isOneSlipApart } from './misreadings.js';
import { compareNames, differingWords, shareHandle, titlesDiffer, wordsOf } from './names.js';
import { tailOf } from './profile.js';

const LONGEST_DIALLING_PREFIX = 3;
const SHORTEST_MISSPELT_NAME = 5;

const mayBeColleagues = (a, b) =>
  isOneCompany(a.company, b.company) ||
  Boolean(a.address && a.address.domain === b.address?.domain);

const isInAddress = ({ address }, word) => foldSpelling(address?.text).includes(word);

/** One slip inside a long word. A different ending makes another name: Daniel and Daniela. */
function isMisspelt(a, b) {
  const [[word, ...more], [other, ...moreOfOther]] = differingWords(a.name, b.name);
  if (!word || !other || more.length + moreOfOther.length > 0) return false;
  if (Math.min(word.length, other.length) < SHORTEST_MISSPELT_NAME) return false;
  if (word.slice(-1) !== other.slice(-1) || !isOneSlipApart(word, other)) return false;
  // anna.meier@ and anna.meyer@ each confirm their own spelling, so these are two people.
  if (titlesDiffer(a.name, b.name) || (isInAddress(a, word) && isInAddress(b, other))) return false;
  // Karin and Katrin may well share a surname and a company.
  return !mayBeColleagues(a, b) || wordsOf(a.person.last_name).includes(word);
}

const namesAgree = (a, b) => compareNames(a.name, b.name) !== 'different' || isMisspelt(a, b);

const ownsAddress = (profile) =>
  profile.name.words.some((word) => word.length > 1 && isInAddress(profile, word));

/** james.smith2@ is what a mail host gives the next James Smith, so any other value parts them. */
function areNumberedNamesakes(a, b) {
  const [one, other] = [a, b].map(({ address }) => address.text.replace(/\d+@/, '@'));
  if (one !== other) return false;
  const bothHave = (name) => a[name].length > 0 && b[name].length > 0;
  return bothHave('company') ? !isOneCompany(a.company, b.company) : bothHave('dialled');
}

export function hasMisreadAddress(a, b) {
  const [one, other] = [a.address, b.address];
  if (!one || !other) return false;
  const looksSame = one.shape === other.shape;
  const sameLocal = one.local === other.local;
  const sharesPart = sameLocal || one.domain === other.domain;
  if (!looksSame && !(sharesPart && isOneSlipApart(one.text, other.text))) return false;
  if (areNumberedNamesakes(a, b)) return false;
  if (shareHandle(a.name, b.name) && namesAgree(a, b)) return true;

  // A scan may have taken another line for the name, which leaves only the address to go by.
  if (one.isShared || !(looksSame || sameLocal)) return false;
  if (namesAgree(a, b)) return true;
  if (isOneCompany(a.company, b.company) || (ownsAddress(a) && ownsAddress(b))) return false;
  return looksSame || a.company.length === 0 || b.company.length === 0;
}

const typedNumber = ({ person }) => dialledDigits(person.phone ?? person.phone_norm);

/** `short` was typed without the country code, or the area code, that `full` has. */
function isShortFor(short, full) {
  const typed = typedNumber(short);
  if (typed.startsWith('+')) return false;
  const significant = typed.replace(/^0/, '');
  const whole = digitsOf(typedNumber(full)).replace(/^0/, '');
  const lacksPrefix =
    whole.endsWith(significant) && whole.length - significant.length <= LONGEST_DIALLING_PREFIX;
  return lacksPrefix || reachesAtHome(typed, full.numbers().norm);
}

/** One was typed nationally, in a country other than the organisation's. */
export function isSameNumberAbroad(a, b) {
  const [one, other] = [a.numbers().norm, b.numbers().norm];
  if (!one || !other || tailOf(one) !== tailOf(other)) return false;
  return (namesAgree(a, b) || !mayBeColleagues(a, b)) && (isShortFor(a, b) || isShortFor(b, a));
}

export function isNamesakeAtCompany(a, b) {
  if (!isOneCompany(a.company, b.company) || !shareHandle(a.name, b.name)) return false;
  const likeness = compareNames(a.name, b.name);
  // "J. Weiß" or "Jürgen" fits many at a large company, so any other value tells them apart.
  const isContradicted = (a.address && b.address) || (a.dialled.length > 0 && b.dialled.length > 0);
  return likeness === 'same' || (likeness === 'partial' && !isContradicted);
}
