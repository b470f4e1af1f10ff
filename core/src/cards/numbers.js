import { digitsOf } from '../schemas/text.js';

const RUN = /(?:\( ?)?(?:\+ ?)?\(?\d(?:[ ().·/_-]{0,4}\d)*/g;
// As in "555 01 08 (3 lines)".
const OPENED_REMARK = / ?\(\d{1,3}$/;
const INTERNATIONAL = /^\(?(?:\+|00)/;
const POSTCODE_BEFORE_NUMBER =
  /^[1-9](?:\d{4}(?:-\d{4})?|\d\d ?\d{3})(?=[ .-]+(?:\(?\d{3}[) .-]+\d{3}[ .-]\d{4}|[6-9]\d{4} ?\d{5}|0\d{2,4}[ -]\d{6,8})$)/;
const DIGIT_FOR_LETTER = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };
const MIN_DIGITS = 6;
const LONGEST_NATIONAL_NUMBER = 14;
const USUAL_LENGTH = 10.5;

const lengthOf = (text) => digitsOf(text).length;
const asDigits = (letters) => letters.replace(/[A-Za-z]/g, (letter) => DIGIT_FOR_LETTER[letter]);

export const isInternational = (number) => INTERNATIONAL.test(number);

/** Reads letters among digits as the digits that they resemble, and ornaments as dots. */
export const mendDigits = (text) =>
  text
    .replace(/\b\d{3} ?[•|] ?\d{3} ?[•|] ?\d{4}\b/g, (number) => number.replace(/[•|]/g, '·'))
    .replace(/(?<![\d*])\*(?=[1-9]\d?\d? ?\d)/g, '+')
    .replace(/(?<=\+)[Il|](?=[ (.-]{0,2}\d{3})/g, '1')
    .replace(/(?<=\(\d{1,4})[jJ\]}](?= ?\d)/g, ')')
    .replace(/(?<![A-Za-z])[\dOo]*\d[\dOo]*(?![A-Za-z:])/g, asDigits)
    .replace(/(?<=\d)(?:[Il](?=[ -]?\d)|[OoSB]+(?=\d))/g, asDigits);

/** Where a mark ends a whole number, unlike the slash in "030 / 231254". */
function endAtMark(run) {
  const wholeLength = isInternational(run) ? 11 : /^\(?0/.test(run) ? 9 : 7;
  const mark = [...run.matchAll(/ ?\/| - |\. |·|(?<=\d{7})[.-](?=\d{7})/g)].find(
    ({ 0: text, index }) =>
      lengthOf(run.slice(0, index)) >= wholeLength &&
      (text.includes('/') || lengthOf(run.slice(index)) >= 7),
  );
  return mark?.index;
}

/** Where a run that is too long for one number parts most evenly. */
function endOfEvenShare(run) {
  const total = lengthOf(run);
  const prefix = isInternational(run) ? 1 : 0;
  if (total <= LONGEST_NATIONAL_NUMBER + prefix) return undefined;
  if (/^(?:[6-9]\d{9}){2}$/.test(run)) return 10;
  const share = total / Math.max(2, Math.round(total / USUAL_LENGTH)) + prefix;
  const miss = (index) => Math.abs(lengthOf(run.slice(0, index)) - share);
  const spaces = [...run.matchAll(/ /g)].map(({ index }) => index);
  return spaces.sort((a, b) => miss(a) - miss(b))[0];
}

function splitRun(run, start) {
  const end = POSTCODE_BEFORE_NUMBER.exec(run)?.[0].length ?? endAtMark(run) ?? endOfEvenShare(run);
  if (!end) return [{ text: run, start, end: start + run.length }];
  const tail = run.slice(end).replace(/^[ ./·-]+/, '');
  return [
    ...splitRun(run.slice(0, end), start),
    ...splitRun(tail, start + run.length - tail.length),
  ];
}

/** "040 23456790-95" is a range of lines, except where a dash sets off the extension. */
function withoutRange(number) {
  const dialsExtension = /^\(?(?:\+|00) ?4[139]/.test(number);
  return dialsExtension ? number : number.replace(/(\d{8})-\d{1,2}$/, '$1');
}

function tidy(number) {
  const isPaired = number.split('(').length === number.split(')').length;
  const strays = isPaired ? /[·_ ]+/g : /[()·_ ]+/g;
  return number.replace(strays, ' ').replace('+ ', '+').trim();
}

/** The stretches of a line that have the digits of one phone number each. */
export function numbersIn(text) {
  return [...text.matchAll(RUN)]
    .flatMap((run) => splitRun(run[0].replace(OPENED_REMARK, ''), run.index))
    .filter((number) => lengthOf(number.text) >= MIN_DIGITS)
    .map((number) => ({ ...number, text: tidy(withoutRange(number.text)) }));
}
