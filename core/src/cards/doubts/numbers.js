import { isInternational } from '../numbers.js';
import { fitsPlan } from '../phones.js';
import { digitsOf } from '../text.js';

const FEWEST_WITH_AREA_CODE = 9;
const MOST_WITHOUT_COUNTRY_CODE = 12;
const LABELLED_DIGITS = /\b(?:tel|phone|ph|mob|mobile|cell?)\b\W{0,4}\d|\+\d\d|\d{7}/i;

export function doubtAboutPhone({ text, line, before, after }, card) {
  if (
    !digitsOf(line.text).includes(digitsOf(text)) ||
    /^[A-Za-z]{1,2}\d/.test(after) ||
    /\d[A-Za-z]{1,2}$/.test(before)
  ) {
    return 'A digit was read as a letter.';
  }
  const { length } = digitsOf(text);
  const hasUsualLength = length >= FEWEST_WITH_AREA_CODE && length <= MOST_WITHOUT_COUNTRY_CODE;
  // Some cards leave out the plus.
  const fits =
    (fitsPlan(text, card) ?? hasUsualLength) || (length > 10 && fitsPlan(`+${text}`, card));
  if (fits) return undefined;
  return !isInternational(text) && length < FEWEST_WITH_AREA_CODE
    ? 'The area code or a digit seems to be missing.'
    : 'This is not a valid number in its country.';
}

export const hasLostPhone = ({ lines }) => lines.some(({ text }) => LABELLED_DIGITS.test(text));
