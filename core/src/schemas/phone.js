import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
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

const parse = (digits, options) =>
  parsePhoneNumberFromString(digits, { ...options, extract: false });

function place(parts, defaultCountry) {
  const usual = parse(dial(parts), { defaultCountry });
  // A leading 00 may be part of the country's own way to dial abroad, such as Australia's 0011.
  if (startsWithExitCode(parts) && !usual?.isValid()) {
    const asDialledThere = parse(digitsOf(parts.number), { defaultCountry });
    if (asDialledThere?.isValid()) return asDialledThere;
  }
  // The length is checked first, because that is far cheaper and nearly always enough.
  return usual?.isPossible() || usual?.isValid() ? usual : undefined;
}

/** "022 2345 6789/90" lists a second line by its last digits. */
function placeFirstLine(parts, defaultCountry) {
  const number = parts.number.replace(/\/ ?\d{1,4} ?$/, '');
  const first = number === parts.number ? undefined : place({ ...parts, number }, defaultCountry);
  if (!first || OPEN_LENGTH_COUNTRIES.includes(first.country)) return undefined;
  return first.nationalNumber.length >= DIGITS_OF_A_WHOLE_LINE ? first : undefined;
}

/** E.164 as read in `country`, or null. A number that fits no plan keeps its 7 to 15 digits. */
export function normalisePhone(text, country) {
  const parts = splitNumber(text);
  const digits = digitsOf(dial(parts));
  const hasSecondNumber = digitsOf(parts.rest).length >= FEWEST_DIGITS;
  if (digits.length < FEWEST_DIGITS || hasSecondNumber || parts.isMisread) return null;

  const code = country?.toUpperCase();
  const region = code && isSupportedCountry(code) ? code : undefined;
  const placed = placeFirstLine(parts, region) ?? place(parts, region);
  // A comma after a whole number dials an extension. After part of one, it is a slip.
  if (MORE_DIGITS_UNLABELLED.test(parts.rest) && !placed?.isValid()) return null;
  const number = placed?.number ?? `+${digits}`;
  const { length } = digitsOf(number);
  return length >= FEWEST_DIGITS && length <= MOST_DIGITS ? number : null;
}

/** Whether `typed`, dialled inside the country of the E.164 number `target`, reaches it. */
export function reachesAtHome(typed, target) {
  const defaultCallingCode = parse(target)?.countryCallingCode;
  if (!defaultCallingCode) return false;
  return parse(dialledDigits(typed), { defaultCallingCode })?.number === target;
}
