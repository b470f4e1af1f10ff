import { isValidPhoneNumber as isMobileNumber } from 'libphonenumber-js/mobile';
import { dialledDigits } from '../schemas/phone.js';
import { digitsOf } from '../schemas/text.js';
import { confidenceIn } from './confidence.js';
import { parsePrinted } from './countries.js';
import { ranked, weigh } from './evidence.js';
import { distance } from './layout.js';
import { kindsOf } from './numberLabels.js';
import { isInternational, mendDigits, numbersIn } from './numbers.js';
import { count, wordsOf } from './words.js';

const WEIGHT_OF_KIND = { mobile: 8, direct: 6, phone: 4, other: 2.5, fax: -20, reference: -20 };
const FAINT = 0.6;
const UNLABELLED_WEIGHT = 3;
const TOLL_FREE = /^(?:\+?1\W*)?\(?8(?:00|88|77|66|55)\D|^1800/;
// "Cep" labels a postcode in Brazil, and a mobile number in Turkey.
const BRAZILIAN_POSTCODE = /^\d\d\.?\d{3} ?- ?\d{3}$/;
const OTHER_NUMBERS = [
  /^\d{5}-\d{4}$|^\d{4} ?- ?\d{3}$/, // postcode
  /^\d\d\.\d{3}\.\d{3}\/\d{4}/, // Brazilian company number
  /^\d\d?[./-]\d\d?[./-](?:19|20)\d\d$/, // date
  /^(?:19|20)\d\d ?[/-] ?(?:19|20)\d\d$/, // years
  /^\d\d?\.[03]0 ?- ?\d\d?\.[03]0$/, // opening hours
  /^\d\d?-\d\d?-\d{1,4}(?:\/\d+)*$/, // Indian house number
  /^1[35]0 ?(?:9001|14001)/, // ISO, misread
];
const LABEL_AT_END =
  /(?:\b(?:tel\w*|ph|phones?|mob\w*|cell?|celular|cep|fone|tlm|gsm|fax|faks|kom|office|off|direct|no|(?<!\w\.)[a-z](?=[:)]))\b[\s.:/(),-]*){1,3}$/i;

function numbersOnLine(line, lines) {
  const text = mendDigits(line.text);
  const numbers = numbersIn(text).map((number, index, all) => ({
    ...number,
    line,
    before: text.slice(all[index - 1]?.end ?? 0, number.start),
    after: text.slice(number.end, all[index + 1]?.start),
  }));
  if (numbers.length === 0) return [];
  const kinds = kindsOf(numbers, line, lines);
  return numbers.map((number, index) => ({ ...number, kind: kinds[index] }));
}

/** What speaks against a number without a label. */
function doubtAbout({ text, before, after }) {
  const { length } = digitsOf(text);
  const isInAddress = count(wordsOf(`${before} ${after}`), 'street', 'landmark', 'place') > 0;
  return weigh([
    [4, OTHER_NUMBERS.some((shape) => shape.test(text))],
    [2, (length < 9 && isInAddress) || (length < 10 && /\/.*[/-]|-.*\//.test(text))],
    [3, /^\d{3}-\d{4}$/.test(text) && /〒|, ?$|\bjapan\b/i.test(before + after)],
    [1, /[a-z]{3}/i.test(before)],
    [3, /[A-Z]{2}$/.test(before) || /^[A-Z]\d/.test(after)],
  ]);
}

/** How surely a number is a phone number, and how good a one for reaching the person. */
function scoreOf(number) {
  const { text, kind } = number;
  const { length } = digitsOf(text);
  if (length < 7 || length > 15) return 0;
  if (
    BRAZILIAN_POSTCODE.test(text)
      ? kind !== 'phone'
      : length === 8 && /\bcep\W*$/i.test(number.before)
  )
    return 0;
  return weigh([
    [kind ? WEIGHT_OF_KIND[kind] : UNLABELLED_WEIGHT - doubtAbout(number), true],
    [0.5, isInternational(text)],
    [-1.5, length < 9],
    [-1, TOLL_FREE.test(text)],
  ]);
}

const without = (text, { start, end }) =>
  `${text.slice(0, start).replace(LABEL_AT_END, '')} | ${text.slice(end)}`;

/** Finds the phone numbers, and gives the lines back with them, and faxes, cut out. */
export function takePhones(cardLines) {
  const phones = [];
  const lines = cardLines.map((line) => {
    const numbers = numbersOnLine(line, cardLines).filter(
      (number) => number.kind === 'fax' || scoreOf(number) > 0,
    );
    phones.push(...numbers.filter(({ kind }) => kind !== 'fax'));
    return { ...line, text: numbers.reduceRight(without, line.text) };
  });
  return { phones, lines };
}

// The library's mobile metadata accepts mobile numbers only.
export const isMobileIn = (text, country) =>
  isMobileNumber(dialledDigits(text), country ?? undefined);
const looksMobile = ({ text, kind = 'phone' }, country) =>
  kind === 'phone' && isMobileIn(text, country);

/** Whether a number fits the plan of the card's or the organisation's country; undefined if the card names none. */
export function fitsPlan(text, { countries, country }) {
  if (isInternational(text)) return Boolean(parsePrinted(text)?.isValid());
  const isValidIn = (region) => parsePrinted(text, region)?.isValid();
  if (countries.some(isValidIn) || isValidIn(country ?? undefined)) return true;
  return countries.length > 0 ? false : undefined;
}

/** The numbers with the best for reaching the person first: mobile, direct, then switchboard. */
export function rankPhones(phones, nameLine, places) {
  const closeness = ({ line }) => nameLine && 1 / (1 + Math.floor(distance(nameLine, line) / 4));
  // A switchboard that was read whole is of more use than a mobile number that was not.
  const lengthOf = ({ text }) => dialledDigits(text).length;
  const validLengths = phones.filter(({ text }) => fitsPlan(text, places) !== false).map(lengthOf);
  const isLegible = (phone) =>
    !(confidenceIn(phone.text, [phone.line]) < FAINT) && validLengths.includes(lengthOf(phone));
  const preference = (phone) =>
    weigh([
      [1, scoreOf(phone)],
      [1.5, phones.length > 1 && looksMobile(phone, places.countries[0] ?? places.country)],
      [0.4, closeness(phone)],
      [5, isLegible(phone)],
    ]);
  return ranked(phones, preference).map((phone) => ({
    ...phone,
    lines: [phone.line],
    isSure: Boolean(phone.kind) || digitsOf(phone.text).length > 8 || fitsPlan(phone.text, places),
  }));
}
