import { clamp } from './text.js';

// No card holds more; the bounds keep a photo of a newspaper from stalling the parser.
const MAX_LINES = 80;
const MAX_LINE_LENGTH = 200;

const isBox = (box) =>
  Boolean(box) && [box.x, box.y, box.w, box.h].every(Number.isFinite) && box.w > 0 && box.h > 0;
const isTall = ({ text, box }) => text.length > 3 && box.h > 1.5 * box.w;
const median = (values) => [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];

function tidy(text) {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[®™]/g, ' ')
    .replace(/\(?\b(?:s?he|they) ?\/ ?(?:her|him|them)\b\S*/i, '')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\b(?:[A-Za-z] ){3,}[A-Za-z]\b/g, (spacedOut) => spacedOut.replace(/ /g, ''))
    .replace(/\s{3,}|\t/g, ' | ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Lines without usable boxes are taken to stand under each other, all of one size. */
function stacked(lines) {
  return lines.map((line, index) => ({
    ...line,
    box: { x: 0, y: index * 24, w: line.text.length * 10, h: 20 },
  }));
}

/** Turns a card that was read sideways, so that its first line is at the top. */
function upright(lines) {
  if (lines.filter(isTall).length <= lines.length / 2) return lines;
  const readsLeftwards = lines[0].box.x > lines[lines.length - 1].box.x;
  return lines.map(({ box: { x, y, w, h }, ...line }) => ({
    ...line,
    box: readsLeftwards ? { x: y, y: -x - w, w: h, h: w } : { x: -y - h, y: x, w: h, h: w },
  }));
}

/** Height alone misleads, as descenders make small print tall, so letter width counts too. */
function typeSize(line) {
  const { w, h } = line.box;
  const [length, height] = isTall(line) ? [h, w] : [w, h];
  const letterWidth = clamp((2 * length) / line.text.length, 0.7 * height, 1.5 * height);
  return height ** 0.65 * letterWidth ** 0.35;
}

/**
 * Clean lines, each with an upright `box`, a `size` where the card's usual print is 1, and the
 * engine's own line as its `source`.
 */
export function layOut(rawLines) {
  const read = rawLines
    .filter((line) => typeof line?.text === 'string' && line.text.trim())
    .slice(0, MAX_LINES)
    .map((source) => ({ text: tidy(source.text), box: source.box, source }))
    .filter(({ text }) => text);
  const hasLayout =
    read.every(({ box }) => isBox(box)) &&
    read.some(({ box }) => box.x !== read[0].box.x || box.y !== read[0].box.y);
  const lines = hasLayout ? upright(read) : stacked(read);
  const usualSize = median(lines.map(typeSize));
  return lines.map((line, index) => ({ ...line, index, size: typeSize(line) / usualSize }));
}

/** The box around some lines in the picture, if the engine gave boxes. */
export function boxAround(lines) {
  const boxes = lines.map(({ source }) => source.box).filter(isBox);
  if (boxes.length === 0) return undefined;
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const w = Math.max(...boxes.map((box) => box.x + box.w)) - x;
  const h = Math.max(...boxes.map((box) => box.y + box.h)) - y;
  return { x, y, w, h };
}

const overlap = (startA, lengthA, startB, lengthB) =>
  Math.min(startA + lengthA, startB + lengthB) - Math.max(startA, startB);

/** How many line heights lie between `upper` and `lower`; Infinity unless one is over the other. */
export function gapBelow({ box: upper }, { box: lower }) {
  const height = Math.min(upper.h, lower.h);
  const isLower = lower.y + lower.h / 2 - (upper.y + upper.h / 2) > 0.6 * height;
  const sharesColumn = overlap(upper.x, upper.w, lower.x, lower.w) > -0.3 * height;
  if (!isLower || !sharesColumn) return Infinity;
  return Math.max(0, lower.y - upper.y - upper.h) / ((upper.h + lower.h) / 2);
}

/** How many line heights lie between `left` and `right`; Infinity unless they share a row. */
export function gapAfter({ box: left }, { box: right }) {
  const height = Math.min(left.h, right.h);
  const sharesRow = overlap(left.y, left.h, right.y, right.h) > 0.5 * height;
  const gap = (right.x - left.x - left.w) / height;
  return sharesRow && right.x > left.x && gap > -1 ? Math.max(0, gap) : Infinity;
}

/** The distance between the middles of two lines, in heights of the first. */
export function distance({ box: a }, { box: b }) {
  return Math.hypot(a.x + a.w / 2 - b.x - b.w / 2, a.y + a.h / 2 - b.y - b.h / 2) / a.h;
}

/** The line with the smallest gap, if that is within `limit`. */
export function nearest(lines, gapTo, limit) {
  let best;
  let bestGap = limit;
  for (const line of lines) {
    const gap = gapTo(line);
    if (gap < bestGap) [best, bestGap] = [line, gap];
  }
  return best;
}

export const lineBelow = (line, lines, limit) =>
  nearest(lines, (other) => gapBelow(line, other), limit);
export const lineAbove = (line, lines, limit) =>
  nearest(lines, (other) => gapBelow(other, line), limit);
