import { gapAfter, lineAbove, nearest } from './layout.js';
import { fold, lastOf } from './text.js';
import { LETTER_LABELS, NUMBER_LABELS } from './vocabulary/labels.js';

const LONGEST_LABEL = 22;
const HOUSE_NUMBER_LABEL = /\b[hds]\W{0,2}n[o0]\W{0,4}$/i;
const LAST_LETTER = /(?:^|[^a-z0-9.']|[a-z0-9]{2}\.)([a-z])\W*$/;

const kindNamedBy = (words) => NUMBER_LABELS.find(([, pattern]) => pattern.test(words))?.[0];

/** What the last two words of a text announce: "mobile", "fax", "reference" and so on. */
function kindOfLabel(text) {
  if (HOUSE_NUMBER_LABEL.test(text)) return 'reference';
  const label = fold(text)
    .replace(/[^a-z)]+$/, '')
    .slice(-LONGEST_LABEL)
    .replace(/(?:nos?|nr|number)\W*$/, ' ');
  const words = lastOf(label.split('|')).match(/[a-z0-9]+[^a-z0-9]*/g) ?? [];
  const kind = kindNamedBy(words.slice(-2).join(''));
  // In "Box 12 Tel" the first word belongs to the address.
  if (kind === 'reference') return kindNamedBy(lastOf(words)) ?? kind;
  return kind ?? LETTER_LABELS[LAST_LETTER.exec(label)?.[1]];
}

const isOnlyLabel = (text) => text.length < 16 && !/\d\d/.test(text) && Boolean(kindOfLabel(text));

/** A label that was read as a line of its own, beside the number or over it. */
function kindFromNeighbour(line, lines) {
  const labels = lines.filter((other) => isOnlyLabel(other.text));
  const beside =
    nearest(labels, (other) => gapAfter(other, line), 8) ??
    nearest(labels, (other) => gapAfter(line, other), 2);
  if (beside) return kindOfLabel(beside.text);
  const above = lineAbove(line, lines, 0.6);
  const isHeading = labels.includes(above) && !nearest(lines, (other) => gapAfter(above, other), 8);
  return isHeading ? kindOfLabel(above.text) : undefined;
}

/** The kind of each of a line's numbers, which come with the text `before` and `after` them. */
export function kindsOf(numbers, line, lines) {
  // Some cards put each label after its number: "555 0100 tel 555 0101 fax".
  const closing = lastOf(numbers).after.split('|')[0];
  const labelsFollow = !kindOfLabel(numbers[0].before) && isOnlyLabel(closing);
  const kinds = [];
  for (const { before, after } of numbers) {
    const nextWord = /^[ .-]*\(?[a-z]+\)?/i.exec(after)?.[0] ?? '';
    const closesInBrackets = kinds.length === numbers.length - 1 && /\(.+\)/.test(nextWord);
    const following = (labelsFollow || closesInBrackets) && kindOfLabel(nextWord);
    const own = following || (!labelsFollow && kindOfLabel(before));
    if (own) kinds.push(own);
    else if (/[a-z]{2}|\|/i.test(before)) kinds.push(undefined);
    else kinds.push(kinds.length > 0 ? lastOf(kinds) : kindFromNeighbour(line, lines));
  }
  return kinds;
}
