import { isValidPhoneNumber as isMobileNumber } from 'libphonenumber-js/mobile';
import { ranked, weigh } from './evidence.js';
import { distance, gapAfter, lineAbove, nearest } from './layout.js';
import { mendDigits, numbersIn } from './numbers.js';
import { digitsOf, fold } from './text.js';
import { LETTER_LABELS, NUMBER_LABELS } from './vocabulary/labels.js';
import { count, wordsOf } from './words.js';

const WEIGHT_OF_KIND = { mobile: 8, direct: 6, phone: 4, other: 2.5, fax: -20, reference: -20 };
const NOT_A_PHONE =
  /^(?:\d{5}-\d{3,4}|\d{3}-\d{4}-\d{2}-\d{2}|\d\d?[./-]\d\d?[./-](?:19|20)\d\d|(?:19|20)\d\d ?[/-] ?(?:19|20)\d\d|\d\d?\.[03]0 ?- ?\d\d?\.[03]0)$/;

function kindOfLabel(text) {
  const label = fold(text)
    .replace(/[^a-z)]+$/, '')
    .slice(-22)
    .replace(/(?:no|nos|nr|number)\W*$/, ' ');
  // Only the last words count: "Head Office, Hill Road, Fax" is a fax.
  const lastWords = /(?:[a-z0-9]+[^a-z0-9|]*){1,2}$/.exec(label)?.[0] ?? '';
  const letter = /(?:^|[^a-z0-9.']|[a-z0-9]{2}\.)([a-z])\W*$/.exec(label)?.[1];
  const named = (words) => NUMBER_LABELS.find(([, pattern]) => pattern.test(words))?.[0];
  const lastWord = /[a-z0-9]+\W*$/.exec(lastWords)?.[0] ?? '';
  const isPlainlyPhone = named(lastWord) === 'phone' && named(lastWords) === 'reference';
  return (isPlainlyPhone ? 'phone' : named(lastWords)) ?? LETTER_LABELS[letter];
}

const isOnlyLabel = (text) => text.length < 16 && !/\d\d/.test(text) && Boolean(kindOfLabel(text));

/** A label that was read as a line of its own, beside the number or over it. */
function kindFromNeighbour(line, lines) {
  const labels = lines.filter((other) => isOnlyLabel(other.text));
  const label =
    nearest(labels, (other) => gapAfter(other, line), 8) ??
    nearest(labels, (other) => gapAfter(line, other), 2);
  if (label) return kindOfLabel(label.text);
  const above = lineAbove(line, lines, 0.6);
  const isHeading = labels.includes(above) && !nearest(lines, (other) => gapAfter(above, other), 8);
  return isHeading ? kindOfLabel(above.text) : undefined;
}

function phonesOnLine(line, lines) {
  const text = mendDigits(line.text);
  const numbers = numbersIn(text);
  if (numbers.length === 0) return [];
  const before = numbers.map(({ start }, index) => text.slice(numbers[index - 1]?.end ?? 0, start));
  const after = numbers.map(({ end }, index) => text.slice(end, numbers[index + 1]?.start));
  const trailing = after.map((words) => /^[ .-]*\(?[A-Za-z]+\)?/.exec(words)?.[0] ?? '');
  // Some cards put each label after its number: "555 0100 tel 555 0101 fax".
  const labelsFollow =
    !kindOfLabel(before[0]) && isOnlyLabel(after[after.length - 1].split('|')[0]);

  let kind;
  return numbers.map((number, index) => {
    const isBracketed =
      /\(.*\)/.test(trailing[index]) &&
      !/^\s*:/.test(after[index].slice(trailing[index].length)) &&
      index === numbers.length - 1;
    const ownKind =
      ((labelsFollow || isBracketed) && kindOfLabel(trailing[index])) ||
      (!labelsFollow && kindOfLabel(before[index]));
    const continuesList = index > 0 && !/[a-z|]/i.test(before[index]);
    const startsLine = index === 0 && !/[a-z]{2}/i.test(before[0]);
    kind =
      ownKind || (continuesList ? kind : startsLine ? kindFromNeighbour(line, lines) : undefined);
    return {
      ...number,
      line,
      kind,
      isAmongWords: !startsLine && !continuesList && /[a-z]{3}/i.test(before[index]),
      isInAddress: count(wordsOf(before[index] + after[index]), 'street', 'landmark', 'place') > 0,
      isInCode: /[A-Z]{2}$/.test(before[index]) || /^[A-Z]\d/.test(after[index]),
    };
  });
}

/** How surely a number is a phone number, and how good a one for reaching the person. */
function scoreOf({ text, kind, isAmongWords, isInAddress, isInCode }) {
  const { length } = digitsOf(text);
  if (length < 7 || length > 15) return 0;
  const isInternational = /^\(?(?:\+|00)/.test(text);
  return weigh([
    [WEIGHT_OF_KIND[kind] ?? 3, true],
    [0.5, isInternational],
    [-1.5, length < 9],
    [-1, /^(?:\+?1\W*)?\(?8(?:00|88|77|66|55)\D|^1800/.test(text)],
    [-4, !kind && NOT_A_PHONE.test(text)],
    [-2, !kind && length < 10 && (isInAddress || /\/.*[/-]|-.*\//.test(text))],
    [-1, !kind && isAmongWords],
    [-3, !kind && isInCode],
  ]);
}

/** Cuts a number and its label out of a line. */
function without(text, { start, end }) {
  const label =
    /(?:\b(?:tel\w*|ph|phones?|mob\w*|cell|fax|kom|office|off|direct|no|[a-z])\b[\s.:/(),-]*)+$/i;
  return `${text.slice(0, start).replace(label, '')} | ${text.slice(end)}`;
}

/** Finds the phone numbers, and gives the lines back with them, and faxes, cut out. */
export function takePhones(cardLines) {
  const phones = [];
  const lines = cardLines.map((line) => {
    const numbers = phonesOnLine(line, cardLines);
    phones.push(...numbers.filter((number) => scoreOf(number) > 0));
    const taken = numbers.filter((number) => scoreOf(number) > 0 || number.kind === 'fax');
    return { ...line, text: taken.reduceRight(without, line.text) };
  });
  return { phones, lines };
}

// The mobile metadata accepts mobile numbers only. American ones cannot be told from landlines.
const looksMobile = (text, country) => isMobileNumber(text.replace(/^\((\+.*?)\)/, '$1'), country);

/** The numbers with the best for reaching the person first: mobile, direct, then switchboard. */
export function rankPhones(phones, nameLine, country) {
  const closeness = ({ line }) =>
    nameLine ? 1 / (1 + Math.floor(distance(nameLine, line) / 4)) : 0;
  const preference = (phone) =>
    scoreOf(phone) +
    weigh([
      [
        1.5,
        phones.length > 1 &&
          [undefined, 'phone'].includes(phone.kind) &&
          looksMobile(phone.text, country),
      ],
      [0.4, closeness(phone)],
    ]);
  return ranked(phones, preference).map(({ text }) => text);
}
