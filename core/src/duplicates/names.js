// How people's names are compared.
import { foldSpelling, fullName, isEastAsian } from '../schemas/text.js';
import { printedShape } from './misreadings.js';

export const wordSet = (text) => new Set(text.split(/\s+/));

const SEXES = { mr: 'male', herr: 'male', mrs: 'female', ms: 'female', frau: 'female' };
const TITLES = new Set(['dr', 'prof', 'phd', 'dipl', ...Object.keys(SEXES)]);
const HANDLES = { most: 4, length: 4 };

export const wordsOf = (text) =>
  foldSpelling(text)
    .split(/[\s!-&(-/:-@[-`{-~\u2010-\u2027\u30fb]+/)
    .map((word) => word.replace(/'/g, ''))
    .filter(Boolean);

/** Equal whichever part comes first, and wherever a name without spaces was split into two fields. */
function inAnyOrder(name) {
  const characters = [...name];
  return characters
    .map((_, at) => [...characters.slice(at), ...characters.slice(0, at)].join(''))
    .sort()[0];
}

const isInitial = (word) => word.length === 1;

/**
 * A name's `words` without titles, their printed `shapes`, the `sex` that a title gives, and its
 * `handles`: the starts of its words, of which two spellings of one name share at least one.
 */
export function readName(person) {
  const text = fullName(person);
  const unspaced = text.replace(/\s/g, '');
  const all = isEastAsian(unspaced) ? [inAnyOrder(unspaced)] : wordsOf(text);
  const words = all.filter((word) => !TITLES.has(word));
  const shapes = words.map(printedShape);
  const spelt = shapes.every(isInitial)
    ? [shapes.join('')]
    : shapes.filter((one) => !isInitial(one));
  const starts = spelt.map((shape) => shape.slice(0, HANDLES.length));
  const handles = [...new Set(starts)].sort().slice(0, HANDLES.most);
  return {
    words,
    shapes,
    handles,
    sex: SEXES[all.find((word) => TITLES.has(word) && SEXES[word])],
  };
}

export const titlesDiffer = (a, b) => Boolean(a.sex && b.sex) && a.sex !== b.sex;

export const shareHandle = (a, b) => a.handles.some((handle) => b.handles.includes(handle));

const isInitialOf = (initial, word) => isInitial(initial) && word.startsWith(initial);
const shareInitial = (a, b) => isInitialOf(a, b) || isInitialOf(b, a);

/** Takes the words that `isPair` pairs off out of both lists. */
function unpaired([words, otherWords], isPair) {
  const others = [...otherWords];
  const left = words.filter((word) => {
    const at = others.findIndex((other) => isPair(word, other));
    if (at >= 0) others.splice(at, 1);
    return at < 0;
  });
  return [left, others];
}

/**
 * For each of two read names, the words that the other lacks. Jan and Jon, or Mario and Maria, are
 * two people, so only shapes that a scan confuses are forgiven.
 */
export function differingWords(a, b) {
  const shapeOf = (name, word) => name.shapes[name.words.indexOf(word)];
  return unpaired([a.words, b.words], (word, other) => shapeOf(a, word) === shapeOf(b, other));
}

/**
 * How two read names compare: 'same' if one holds two whole words of the other and contradicts
 * none, 'partial' if it is only a single word or the initials of it, and otherwise 'different'.
 */
export function compareNames(a, b) {
  if (titlesDiffer(a, b)) return 'different';
  if (a.shapes.join('') === b.shapes.join('')) return 'same';
  const differing = differingWords(a, b);
  const sharedWords = a.words.length - differing[0].length;
  // "A. Berg" and "B. Adams" fit each other's initials and share no name.
  const spellsOut = (words) => words.length > 1 && !words.every(isInitial);
  if (sharedWords === 0 && differing.every(spellsOut)) return 'different';
  if (unpaired(differing, shareInitial).every((words) => words.length > 0)) return 'different';
  return sharedWords >= 2 ? 'same' : 'partial';
}

/** True unless one person's name is the other's, or a part or the initials of it. */
export const namesDiffer = (a, b) => compareNames(readName(a), readName(b)) === 'different';
