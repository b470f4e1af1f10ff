import { LIMITS } from '../limits.js';
import { minorDigits, namesCurrency } from './currencies.js';
import { plainLine } from './text.js';

const LONGEST_ENTRY = 40;
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
// The stop in "Fr.50" belongs to the unit. The one in "€.50" is a decimal mark.
const UNIT_NUMBER_UNIT = /^([^\d.,]*[a-z]\. ?|[^\d.,]+)?([.,]?\d(?:[\d.,' ]*[\d.,])?)(\D+)?$/i;
const DASH_FOR_NO_CENTS = /(\d)(?:([.,])|[/:])[-–—]{1,2}(?=\D*$)/;

const decimalMark = (locale) =>
  (1.5).toLocaleString(locale?.replace(/_/g, '-') || 'en').includes(',') ? ',' : '.';

const withZeroCents = (_, digit, mark) => (mark ? `${digit}${mark}00` : digit);

function splitAtDecimalMark(number, locale) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (!mark) return [number, ''];
  // In "1.500" only the locale can tell a thousands mark from a decimal one.
  const groupsThousands =
    GROUPED.test(number) && (whole.includes(mark) || mark !== decimalMark(locale));
  if (groupsThousands) return [number, ''];
  return whole.includes(mark) ? [] : [whole || '0', fraction];
}

/** Minor units, or null when the text cannot be read in exactly one way. */
export function parseAmount(text, { currency, locale } = {}) {
  const line = plainLine(text)
    .replace(/[’\u066c]/g, "'")
    .replace(/\u066b/g, decimalMark(locale));
  if (line.length > LONGEST_ENTRY) return null;
  const [, before, number, after] =
    UNIT_NUMBER_UNIT.exec(line.replace(DASH_FOR_NO_CENTS, withZeroCents)) ?? [];
  const units = [before, after].filter(Boolean);
  if (!number || !units.every((unit) => namesCurrency(unit, currency))) return null;

  const digits = minorDigits(currency);
  const [whole, fraction] = splitAtDecimalMark(number, locale);
  if (!whole || !(/^\d+$/.test(whole) || GROUPED.test(whole))) return null;
  if (fraction.length > digits && fraction !== '00') return null;
  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0').slice(0, digits));
  return amount <= LIMITS.amount ? amount : null;
}

export function formatAmount(minorUnits, { currency, locale }) {
  const digits = minorDigits(currency);
  return (minorUnits / 10 ** digits).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

/** The amount as text for an input field, which `parseAmount` reads back. */
export const editableAmount = (minorUnits, { currency, locale }) =>
  (minorUnits / 10 ** minorDigits(currency))
    .toFixed(minorDigits(currency))
    .replace('.', decimalMark(locale));
