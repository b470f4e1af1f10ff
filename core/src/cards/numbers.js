import { digitsOf } from './text.js';

const RUN = /(?:\( ?)?(?:\+ ?)?\(?\d(?:[ ().·/_-]{0,4}\d)*/g;
const MIN_DIGITS = 6;
const LONGEST_USUAL_NUMBER = 14;

const lengthOf = (text) => digitsOf(text).length;

/** Reads letters between digits as the digits that they resemble. */
export const mendDigits = (text) =>
  text
    .replace(
      /(\d[ .()-]{0,2}|[(:+] ?)([Oo]{1,3})(?=[ .)-]?\d\d)|(\d\d)([Oo]{1,3})(?![A-Za-z:.])/g,
      (match) => match.replace(/[Oo]/g, '0'),
    )
    .replace(/\bO(?=\d{2})/g, '0')
    .replace(/(\d)[Il](?=[ -]?\d)/g, (_, digit) => `${digit}1`)
    .replace(/(\d)S(?=\d)/g, (_, digit) => `${digit}5`)
    .replace(/(\d)B(?=\d)/g, (_, digit) => `${digit}8`);

/** Where a slash, dash or full stop ends a whole number, unlike that in "030 / 231254". */
function breakAtMark(run) {
  for (const mark of run.matchAll(/ ?\/ ?| - |\. | ?· ?/g)) {
    const head = run.slice(0, mark.index);
    const tailLength = lengthOf(run.slice(mark.index));
    const wholeLength = /^\(?(?:\+|00)/.test(head) ? 11 : /^\(?0/.test(head) ? 9 : 7;
    const isAlternative = mark[0].includes('/') || tailLength >= 7;
    if (lengthOf(head) >= wholeLength && isAlternative) return mark;
  }
  return undefined;
}

/** The space that parts a run too long for one number most evenly. */
function breakAtSpace(run) {
  const total = lengthOf(run);
  if (total <= LONGEST_USUAL_NUMBER + (/^\(?(?:\+|00)/.test(run) ? 1 : 0)) return undefined;
  const numbers = Math.max(2, Math.round(total / 10.5));
  const usual = total / numbers + (run.includes('+') ? 1 : 0);
  const miss = (space) => Math.abs(lengthOf(run.slice(0, space.index)) - usual);
  return [...run.matchAll(/ /g)].sort((a, b) => miss(a) - miss(b))[0];
}

/** A postcode that ends an address can run into the number after it. */
const breakAfterPostcode = (run) =>
  /^[1-9](?:\d{4}(?:-\d{4})?|\d\d ?\d{3})(?=[ .-]+(?:\(?\d{3}[) .-]+\d{3}[ .-]\d{4}|[6-9]\d{4} ?\d{5})$)/.exec(
    run,
  );

function splitRun(run, start) {
  const postcode = breakAfterPostcode(run);
  const mark = postcode ? undefined : (breakAtMark(run) ?? breakAtSpace(run));
  if (!postcode && !mark) return [{ text: run, start, end: start + run.length }];
  const head = postcode ? postcode[0] : run.slice(0, mark.index);
  const tail = run.slice(head.length).replace(/^[ ./·-]+/, '');
  return [...splitRun(head, start), ...splitRun(tail, start + run.length - tail.length)];
}

/** "4023 4567890-95" is a range of lines, except where a dash sets off the extension. */
function withoutRange(number) {
  const dialsExtension = /^\(?(?:\+|00) ?4[139]/.test(number);
  return dialsExtension ? number : number.replace(/(\d{8})-\d{1,2}$/, '$1');
}

function balanced(number) {
  const isPaired = number.split('(').length === number.split(')').length;
  return isPaired ? number : number.replace(/^\(/, '').replace(/[()]/g, ' ').replace(/ +/g, ' ');
}

/** The stretches of a line that have the digits of one phone number each. */
export function numbersIn(text) {
  return [...text.matchAll(RUN)]
    .flatMap((run) => splitRun(run[0], run.index))
    .filter((number) => lengthOf(number.text) >= MIN_DIGITS)
    .map((number) => ({
      ...number,
      text: balanced(withoutRange(number.text)).replace(/\+ /, '+').replace(/[·_]/g, ' ').trim(),
    }));
}
