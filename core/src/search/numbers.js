// The phone numbers of a record as a search reads them, and the ways to read a typed number.
import { AsYouType, getCountryCallingCode } from 'libphonenumber-js';
import { dialledDigits, normalisePhone } from '../schemas/phone.js';
import { digitsOf, plainLine } from '../schemas/text.js';

const LOOKS_LIKE_NUMBER = /^[\d\s+()./\u2010-\u2015-]+$/;
const LONGEST_NUMBER = 40;
// Anything shorter may be the end of a number, where "00" dials nothing.
const DIGITS_OF_A_START = 7;
const DIGITS_OF_AN_AREA = 3;
// What countries dial before a national number, and what stands there in the international form.
const TRUNKS = [
  [/^0(?!0)/, ''],
  [/^06/, '+36'],
  [/^8/, '+7'],
  [/^8/, '+370'],
  [/^80/, '+375'],
];

/** Each of a person's numbers, international and as typed, followed by a space. */
export function searchableDigits({ phone, phone_norm, other_phones = [] }) {
  const typed = digitsOf(plainLine(phone));
  const forms = [
    phone_norm,
    !phone_norm?.endsWith(typed) && typed,
    ...other_phones.map(dialledDigits),
  ];
  return forms.reduce((text, form) => (form ? `${text}${form} ` : text), '');
}

function asDialledIn(country, digits) {
  const reader = new AsYouType(country);
  reader.input(digits);
  return reader.getNationalNumber() ? reader.getNumberValue() : null;
}

/** Further numbers are stored as typed, so one of `country` may lack its code. */
function nationalAtHome(dialled, country) {
  const code = `+${getCountryCallingCode(country)}`;
  const national = dialled.startsWith(code) ? dialled.slice(code.length) : '';
  return national.length >= DIGITS_OF_A_START && national;
}

function readingsOf(text, country) {
  const digits = digitsOf(text);
  const abroad = [dialledDigits(text), normalisePhone(text, country)];
  if (text.includes('+')) return [...abroad, nationalAtHome(dialledDigits(text), country)];
  if (digits.length < DIGITS_OF_A_START) {
    const isArea = digits.length >= DIGITS_OF_AN_AREA && !digits.startsWith('00');
    return [digits, isArea && asDialledIn(country, digits)];
  }
  return [
    digits,
    ...abroad,
    nationalAtHome(dialledDigits(text), country),
    asDialledIn(country, digits),
    ...TRUNKS.map(([trunk, code]) => digits.replace(trunk, code)),
  ];
}

/** The texts of which a match's `searchableDigits` holds one. None when `typed` is no number. */
export function numberPatterns(typed, country) {
  const text = plainLine(typed);
  if (text.length > LONGEST_NUMBER || !LOOKS_LIKE_NUMBER.test(text) || !digitsOf(text)) return [];
  const readings = [...new Set(readingsOf(text, country).filter(Boolean))];
  // Each costs a pass over every record, and one that holds another finds nothing more.
  return readings.filter((one) => !readings.some((other) => other !== one && one.includes(other)));
}
