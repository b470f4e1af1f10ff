import { gapAfter, gapBelow, lineAbove, lineBelow, nearest } from './layout.js';

const MAX_GAP_BELOW = 1.6;
const MAX_GAP_AFTER = 1.5;

/** Gives each phrase the phrases `above`, `below`, `before` and `after` it, where it has any. */
export function linkNeighbours(phrases, lines) {
  const onLine = (line) => phrases.filter((phrase) => phrase.line === line);
  for (const phrase of phrases) {
    const { line, place } = phrase;
    const siblings = onLine(line);
    const left = nearest(lines, (other) => gapAfter(other, line), MAX_GAP_AFTER);
    const right = nearest(lines, (other) => gapAfter(line, other), MAX_GAP_AFTER);
    phrase.above = onLine(lineAbove(line, lines, MAX_GAP_BELOW)).pop();
    phrase.below = onLine(lineBelow(line, lines, MAX_GAP_BELOW))[0];
    phrase.before = siblings[place - 1] ?? onLine(left).pop();
    phrase.after = siblings[place + 1] ?? onLine(right)[0];
  }
  return phrases;
}

/** Whether `lower` is set as the next line of `upper`. */
export const isTight = (upper, lower) => gapBelow(upper.line, lower.line) < 0.8;

/** The smaller type size over the larger, so 1 for equal sizes. */
export const sizeRatio = ({ line: a }, { line: b }) =>
  Math.min(a.size, b.size) / Math.max(a.size, b.size);
