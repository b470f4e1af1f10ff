import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { dialledDigits } from '../schemas/phone.js';
import { hostOf } from './domains.js';
import { isInternational } from './numbers.js';
import { lastOf } from './text.js';

// Endings that firms use wherever they are.
const BORDERLESS = ['AI', 'CC', 'CO', 'FM', 'IO', 'LY', 'ME', 'TV', 'WS'];
const POSTCODES = {
  US: /\b[A-Z]{2}[ ,.]{0,2}\d{5}(?:-\d{4})?\W*$|, ?[A-Z]{2}\.? \d{5}\b|\bUSA\b/,
  CA: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
  GB: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
  IN: /[a-z] ?[-,] ?[1-8]\d\d ?\d{3}\b|\bindia\b/i,
  PL: /(?:^|[ ,])\d\d-\d{3},? ?[A-ZŁŚŻ]/,
  PT: /(?:^|[ ,])\d{4}-\d{3} [A-Z]/,
  BR: /(?:^|[ ,:])\d{5}-\d{3}\b/,
};

/** A printed number as the phone library reads it in `country`. */
export const parsePrinted = (text, country) =>
  parsePhoneNumberFromString(dialledDigits(text), country);

/** The countries that a card's calling codes, domains and postcodes point to. */
export function countriesOf({ phones, addresses, lines }) {
  const dialled = phones.filter(isInternational).flatMap((phone) => {
    const number = parsePrinted(phone);
    return number?.country ?? number?.getPossibleCountries()[0] ?? [];
  });
  const endings = addresses
    .map((address) => lastOf(hostOf(address).split('.')).toUpperCase().replace(/^UK$/, 'GB'))
    .filter((ending) => !BORDERLESS.includes(ending));
  const posted = Object.keys(POSTCODES).filter((country) =>
    lines.some(({ text }) => POSTCODES[country].test(text)),
  );
  return [...new Set([...posted, ...dialled, ...endings])].filter((country) =>
    isSupportedCountry(country),
  );
}
