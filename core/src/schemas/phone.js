import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { cleanLine, digitsOf } from './text.js';

const EXTENSION =
  /(\d)[\s,;(]*(?:ext(?:ension|n)?|x|#|dw|durchwahl|poste|wew|int)[\s.:=]*\d{1,6}\)?$/i;

export const isCountry = isSupportedCountry;

const hasPhoneLength = (text) => /^\d{7,15}$/.test(digitsOf(text));

/** The number without its label, extension, bracketed trunk zero and separators. */
export function dialledDigits(text) {
  const number = cleanLine(text).normalize('NFKC').replace(EXTENSION, '$1');
  const international = /^[^\d+]*\+/.test(number) || digitsOf(number).startsWith('00');
  if (!international) return digitsOf(number);
  const digits = digitsOf(number).replace(/^00/, '');
  // Italy's leading zero is part of the number, even in brackets.
  if (digits.startsWith('39')) return `+${digits}`;
  return `+${digitsOf(number.replace(/\( ?0 ?\)/, '')).replace(/^00/, '')}`;
}

/** E.164 as read in `country`, or null. A number that fits no plan keeps its 7 to 15 digits. */
export function normalisePhone(text, country) {
  const dialled = dialledDigits(text);
  if (digitsOf(dialled).length < 7) return null;
  const region = country && isSupportedCountry(country) ? country : undefined;
  const parsed = parsePhoneNumberFromString(dialled, { defaultCountry: region, extract: false });
  const number = parsed?.isPossible() ? parsed.number : `+${digitsOf(dialled)}`;
  return hasPhoneLength(number) ? number : null;
}
