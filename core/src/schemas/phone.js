import { isSupportedCountry } from 'libphonenumber-js';
import { parse, placeAfterExitCode, placeInternational, placeWithoutPlus } from './phonePlacing.js';
import { digitsOf, plainLine } from './text.js';

const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;
const LONGEST_ENTRY = 250;
const DIGITS_OF_A_WHOLE_LINE = 10;
// Their numbers have no fixed length, and a slash may part any two groups of digits.
const OPEN_LENGTH_COUNTRIES = ['DE', 'AT'];
const LABEL = /^[^\d:+]{1,20}\d?:/;
// A lead-in, the number with its separators, and whatever follows: an extension or a remark.
const PARTS = /^(\D*)(\d(?:[\d )[\]./_·•\u2010-\u2015\u2212\u30fc-]|\((?=[\d -]*\)))*)?(.*)$/;
const MORE_DIGITS_UNLABELLED = /^[,;:*~\\] ?\d/;
const MISREAD_DIGIT = /^[oilsb|]+\d/i;
const LAST_LETTER_MISREAD = /\d[oilsb|]$/i;
// Mexico's old 1, Argentina's 9 and Brazil's ninth digit are written by some and left out by others.
const OPTIONAL_MOBILE_DIGIT = /^(\+52)1(?=\d{10}$)|^(\+54)9(?=\d{10}$)|^(\+55\d\d)9(?=[6-9]\d{7}$)/;

export const isCountry = isSupportedCountry;

function splitNumber(text) {
  const line = plainLine(text).slice(0, LONGEST_ENTRY).replace(LABEL, '');
  const [, lead, number = '', rest] = PARTS.exec(line);
  const isMisread = MISREAD_DIGIT.test(rest) || LAST_LETTER_MISREAD.test(line);
  return { hasPlus: lead.includes('+'), number, rest, isMisread };
}

const startsWithExitCode = ({ hasPlus, number }) => !hasPlus && digitsOf(number).startsWith('00');

function dial(parts) {
  const { hasPlus, number } = parts;
  if (!hasPlus && !startsWithExitCode(parts)) return digitsOf(number);
  const digits = digitsOf(number).replace(/^00/, '');
  // Italy's leading zero is part of the number, even in brackets.
  if (digits.startsWith('39')) return `+${digits}`;
  return `+${digitsOf(number.replace(/[([] ?0 ?[)\]]/, '')).replace(/^00/, '')}`;
}

/** The number without its label, extension, bracketed trunk zero and separators. */
export const dialledDigits = (text) => dial(splitNumber(text));

/** The digits that follow the number itself, or ''. */
export const extensionOf = (text) => digitsOf(splitNumber(text).rest);

function place(parts, country) {
  if (parts.hasPlus) return placeInternational(dial(parts));
  return startsWithExitCode(parts)
    ? placeAfterExitCode(parts.number, dial(parts), country)
    : placeWithoutPlus(parts.number, country);
}

/** "022 2345 6789/90" lists a second line by its last digits. */
function placeFirstLine(parts, defaultCountry) {
  const number = parts.number.replace(/\/ ?\d{1,4} ?$/, '');
  const first = number === parts.number ? undefined : place({ ...parts, number }, defaultCountry);
  if (!first || OPEN_LENGTH_COUNTRIES.includes(first.country)) return undefined;
  return first.nationalNumber.length >= DIGITS_OF_A_WHOLE_LINE ? first : undefined;
}

/** `{norm, isPlaced, dialled}`, or null when the text is not one number. */
function readNumber(text, country) {
  const parts = splitNumber(text);
  const dialled = dial(parts);
  const digits = digitsOf(dialled);
  const hasSecondNumber = digitsOf(parts.rest).length >= FEWEST_DIGITS;
  if (digits.length < FEWEST_DIGITS || hasSecondNumber || parts.isMisread) return null;

  const code = country?.toUpperCase();
  const region = code && isSupportedCountry(code) ? code : undefined;
  const placed = placeFirstLine(parts, region) ?? place(parts, region);
  // A comma after a whole number dials an extension. After part of one, it is a slip.
  const isWhole = () => digits.length >= DIGITS_OF_A_WHOLE_LINE || placed?.isValid();
  if (MORE_DIGITS_UNLABELLED.test(parts.rest) && !isWhole()) return null;
  const norm = placed?.number ?? `+${digits}`;
  const { length } = digitsOf(norm);
  if (length < FEWEST_DIGITS || length > MOST_DIGITS) return null;
  return { norm, isPlaced: Boolean(placed), dialled };
}

/** E.164 as read in `country`, or null. A number that fits no plan keeps its 7 to 15 digits. */
export const normalisePhone = (text, country) => readNumber(text, country)?.norm ?? null;

/** What to dial: a number that could not be placed in a country stays as it was typed. */
export function numberToDial(text, country) {
  const number = readNumber(text, country);
  return number?.isPlaced ? number.norm : dialledDigits(text);
}

/** True for a number that is accepted, but has no country code and is not one of `country`. */
export function needsCountryCode(text, country) {
  const number = readNumber(text, country);
  return Boolean(number) && !number.isPlaced && !number.dialled.startsWith('+');
}

/** Equal for the normalised numbers that reach one phone. */
export const lineOf = (norm) => norm.replace(OPTIONAL_MOBILE_DIGIT, '$1$2$3');

/** Whether `typed`, dialled inside the country of the E.164 number `target`, reaches it. */
export function reachesAtHome(typed, target) {
  const defaultCallingCode = parse(target)?.countryCallingCode;
  if (!defaultCallingCode) return false;
  return parse(dialledDigits(typed), { defaultCallingCode })?.number === target;
}
