import { weigh } from '../evidence.js';
import { blur, isOneEditApart } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { confidenceIn } from '../confidence.js';

// Shorter words are too often one letter from another word.
const SHORTEST_FOR_ANY_SLIP = 5;

const SURE = 0.97;
const UNSURE = 0.8;

const undoubled = (key) => key.replace(/(.)\1/g, '$1');

/** The stretch of `text` that is `key` but for one slip, unless `key` itself is there. */
export function findSlip(key, text) {
  if (key.length < 3 || text.includes(key)) return undefined;
  const stretches = [0, 1, -1]
    .flatMap((extra) =>
      Array.from({ length: text.length - key.length - extra + 1 }, (_, start) =>
        text.slice(start, start + key.length + extra),
      ),
    )
    .filter((stretch) => /^[a-z0-9]+$/.test(stretch));
  const lookalike = stretches.find((stretch) => blur(stretch) === blur(key));
  // An address may cut a word short, or end it another way.
  const isShortened =
    text.includes(key.slice(0, -1)) &&
    !text
      .split(/[._-]/)
      .some((piece) => piece.length === key.length && piece.startsWith(key.slice(0, -1)));
  if (lookalike || isShortened || key.length < SHORTEST_FOR_ANY_SLIP) return lookalike;
  return stretches
    .filter((stretch) => isOneEditApart(stretch, key))
    .sort((a, b) => (b[0] === key[0]) - (a[0] === key[0]))[0];
}

/** How much speaks for one of two readings, each `{key, lines}`, of the same word. */
function support({ key, lines, mayBeLogo }, rival, cardText) {
  const isLookalike = blur(key) === blur(rival.key);
  const dots = (word) => word.replace(/[^i]/g, '').length;
  const times = (word) => cardText.split(word).length - 1;
  const readings = times(key) - (rival.key.includes(key) ? times(rival.key) : 0);
  const confidence = confidenceIn(key, lines) ?? 1;
  return weigh([
    [2, Math.min(3, readings)],
    // Names have near spellings, such as Stefan and Stephan, so a known one proves little.
    [isLookalike ? 2.5 : 0.8, tagsByWord.has(key)],
    [-4, isLookalike && /\d/.test(key)],
    // Recognition loses the dot of an i, or one of a pair of letters, more often than it adds one.
    [confidence > UNSURE ? 1.2 : 0, isLookalike && dots(key) > dots(rival.key)],
    // In capitals an I is no l.
    [
      4,
      isLookalike &&
        dots(key) > dots(rival.key) &&
        lines.some((line) => line.text.includes(key.toUpperCase())),
    ],
    [1.2, key.length > rival.key.length && undoubled(key) === undoubled(rival.key)],
    [-1.2, mayBeLogo && lines.some((line) => line.size > 1.6)],
    [3, confidence],
  ]);
}

/**
 * Whether a reading is beyond mending: a word of the vocabulary, or an address's letters of which
 * the engine is sure. The two may then really differ, as "Colour" does from "color.com".
 */
function standsFirm({ key, lines, isAddress }, rival) {
  if (blur(key) === blur(rival.key)) return false;
  return isAddress
    ? key.length >= rival.key.length && confidenceIn(key, lines) > SURE
    : tagsByWord.has(key);
}

/** Above zero where `a` is the likelier reading. From 1 it is likely, and from 2 clear. */
export function marginOf(a, b, cardText) {
  const margin = support(a, b, cardText) - support(b, a, cardText);
  return (margin > 0 ? standsFirm(b, a) : standsFirm(a, b)) ? 0 : margin;
}
