import { blur, clamp, fold, squash } from './text.js';

const CLEAR = 0.9;
const GARBLED = 0.6;

/** From 0 for a line that was read clearly to 1 for one that is probably an ornament or a logo. */
export const illegibility = ({ source: { confidence } }) =>
  Number.isFinite(confidence) ? clamp((CLEAR - confidence) / (CLEAR - GARBLED), 0, 1) : 0;

const sameLengthBlur = (key) => [...key].map(blur).join('');

/**
 * The engine's lowest confidence in the characters of `text`, which stands on `lines`. An engine may
 * give one for each character, one for the line, or none.
 */
export function confidenceIn(text, lines) {
  const characters = lines
    .flatMap(({ source }) =>
      fold(source.text)
        .split('')
        .map((letter, index) => ({
          letter,
          confidence: source.confidences?.[index] ?? source.confidence,
        })),
    )
    .filter(({ letter, confidence }) => Number.isFinite(confidence) && squash(letter));
  if (characters.length === 0) return undefined;
  const key = sameLengthBlur(squash(text));
  const start = sameLengthBlur(characters.map(({ letter }) => letter).join('')).indexOf(key);
  const own = start < 0 ? characters : characters.slice(start, start + key.length);
  return Math.min(1, ...own.map(({ confidence }) => confidence));
}
