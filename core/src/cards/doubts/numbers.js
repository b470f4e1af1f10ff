import { digitsOf } from '../../schemas/text.js';
import { parsePrinted } from '../countries.js';
import { isInternational } from '../numbers.js';
import { fitsPlan, isMobileIn } from '../phones.js';

const FEWEST_WITH_AREA_CODE = 9;
// Some plans allow shorter numbers, which cards hardly ever print.
const FEWEST_IN_USE = 8;
const LABELLED_DIGITS = /\b(?:tel|phone|ph|mob|mobile|cell?)\b\W{0,4}\d|\+\d\d|\d{7}/i;
// How whole numbers are grouped, for a card that shows no country. Groups are parted by spaces.
const USUAL_GROUPINGS = [
  /^0(?: ?\d){8,11}$/, // with a trunk zero
  /^(?:1 )?[2-9]\d\d ?[2-9]\d\d ?\d{4}$/, // North America
  /^[6-9]\d{4} ?\d{5}$|^[6-9]\d{3} ?\d{3} ?\d{3}$/, // India
  /^\d{3} ?\d{3} ?\d{3}$|^\d\d ?\d{3} ?\d\d ?\d\d$|^\d{3} \d\d \d\d \d\d$/, // Poland, Iberia
  /^\d\d (?:9 ?)?\d{4} \d{4}$/, // Brazil
];

/** Some cards leave out the plus before the country code. */
function isWholeWithPlus(text) {
  const number = parsePrinted(`+${text}`);
  return (
    number?.isValid() && [number.countryCallingCode, digitsOf(text)].includes(text.match(/\d+/)[0])
  );
}

function isValid({ text, kind }, card) {
  if (digitsOf(text).length < FEWEST_IN_USE) return false;
  const groups = text.match(/\d+/g).join(' ');
  // Firms from everywhere print an American number without its country code.
  if (/^\d{3} \d{3} \d{4}$/.test(groups) && parsePrinted(text, 'US')?.isValid()) return true;
  const fits = fitsPlan(text, card);
  // The plans of mobile numbers are known more closely.
  if (fits)
    return (
      kind !== 'mobile' ||
      [...card.countries, card.country].some((country) => isMobileIn(text, country))
    );
  if (isInternational(text)) return false;
  return (
    isWholeWithPlus(text) ||
    (fits === undefined && USUAL_GROUPINGS.some((usual) => usual.test(groups)))
  );
}

export function doubtAboutPhone(phone, card) {
  const { text, line, before, after } = phone;
  const touchesLetter = /^(?!x)[A-Za-z]{1,2}\d/.test(after) || /\d[A-Za-z]{1,2}$/.test(before);
  if (touchesLetter || !digitsOf(line.text).includes(digitsOf(text)))
    return 'A digit was read as a letter.';
  if (isValid(phone, card)) return undefined;
  return !isInternational(text) && digitsOf(text).length < FEWEST_WITH_AREA_CODE
    ? 'The area code or a digit seems to be missing.'
    : 'This does not look like a valid number.';
}

export const hasLostPhone = ({ lines }) => lines.some(({ text }) => LABELLED_DIGITS.test(text));
