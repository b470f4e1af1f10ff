import { LIMITS } from '../limits.js';
import { cleanLine } from './text.js';

// ISO 4217. Stored amounts depend on these, so they do not come from the platform's Intl data.
const NO_MINOR_UNIT = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';
const SYMBOLS = {
  '€': /EUR/,
  '£': /GBP|EGP|GIP/,
  $: /D$|MXN|ARS|CLP|COP|BRL|UYU/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
  RS: /INR|PKR|LKR|NPR/,
  KR: /SEK|NOK|DKK|ISK/,
  ZŁ: /PLN/,
  FR: /CHF/,
};
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

export function minorDigits(currency = 'EUR') {
  if (NO_MINOR_UNIT.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

const decimalMark = (locale) => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');

function namesCurrency(unit, currency) {
  if (!unit) return true;
  const mark = unit.trim().replace(/\.$/, '').toUpperCase();
  if (currency) return mark === currency || Boolean(SYMBOLS[mark]?.test(currency));
  return /^[A-Z]{3}$/.test(mark) || mark in SYMBOLS;
}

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
export function parseAmount(text, { currency, locale = 'en' } = {}) {
  const line = cleanLine(String(text ?? ''))
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(/(\d)[.,/][-–]/, '$1');
  if (line.length > 40) return null;
  const [, before, number, after] =
    /^([^\d.,]+(?:\. )?|Rs\.)?([.,]?\d(?:[\d.,' ]*[\d.,])?)(\D+)?$/.exec(line) ?? [];
  if (!number || !namesCurrency(before, currency) || !namesCurrency(after, currency)) return null;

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
export const editableAmount = (minorUnits, { currency, locale = 'en' }) =>
  (minorUnits / 10 ** minorDigits(currency))
    .toFixed(minorDigits(currency))
    .replace('.', decimalMark(locale));
