// From the letters of a card's lines to their text.
import { likeliestLanguage, withAccent } from './accents.js';

// The model reads icons as Chinese, and knows full-width twins of the Latin characters.
const ICON = /\p{Script=Han}/u;
const FULL_WIDTH = /[\uff01-\uff5e]/;
const PLAIN_WORD = /@|www\.|\.com|\d{3}/i;

function toWords(letters) {
  const words = [];
  for (const letter of letters) {
    if (letter.afterSpace || words.length === 0) words.push([]);
    const text = letter.text.replace(FULL_WIDTH, (twin) => twin.normalize('NFKC'));
    if (!ICON.test(text)) words.at(-1).push({ ...letter, text });
  }
  return words.filter((word) => word.length > 0);
}

const textOf = (letters) => letters.map((letter) => letter.text).join('');
const takesAccents = (word) =>
  /\p{L}{2}|\p{L}\.\S/u.test(textOf(word)) && !PLAIN_WORD.test(textOf(word));

/** The model reads a ligature as two letters, of which one has just become the ligature. */
function withoutHalves(word) {
  const pairAt = (at) => textOf(word.slice(Math.max(0, at), at + 2));
  return word.filter(
    (_, at) => !/^[æœ][eæœ]$/i.test(pairAt(at - 1)) && !/^[fß]ß$/.test(pairAt(at)),
  );
}

/** For the `letters` of each line, its `text` and the `confidences` of that text's characters. */
export function spell(lines) {
  const wordLists = lines.map((line) => toWords(line.letters));
  const words = wordLists.flat();
  const language = likeliestLanguage(
    words.filter(takesAccents).flat(),
    words.map(textOf).join(' ').toLowerCase(),
  );
  const accented = (word) =>
    takesAccents(word) ? withoutHalves(word.map((letter) => withAccent(letter, language))) : word;
  return lines.map(({ area, confidence }, at) => {
    const letters = wordLists[at]
      .flatMap((word) => [{ text: ' ', chance: 1 }, ...accented(word)])
      .slice(1);
    return {
      text: textOf(letters),
      area,
      confidence,
      confidences: letters.map(({ chance }) => Math.round(chance * 100) / 100),
    };
  });
}
