// From the letters of a card's lines to their text.
import { likeliestLanguage, plainly, withAccent } from './accents.js';
import { inOneCase } from './letterCase.js';

const PLAIN_WORD = /@|www\.|\.com|\d{3}/i;

function toWords(letters) {
  const words = [];
  for (const letter of letters) {
    if (letter.afterSpace || words.length === 0) words.push([]);
    words.at(-1).push(letter);
  }
  return words.map((word) => inOneCase(word).map(plainly));
}

const textOf = (letters) => letters.map((letter) => letter.text).join('');
const takesAccents = (word) =>
  /\p{L}{2}|\p{L}\.\S/u.test(textOf(word)) && !PLAIN_WORD.test(textOf(word));

/** For the `letters` of each line, its `text` and the `confidences` of that text's characters. */
export function spell(lines) {
  const wordLists = lines.map((line) => toWords(line.letters));
  const words = wordLists.flat();
  const language = likeliestLanguage(
    words.filter(takesAccents).flat(),
    words.map(textOf).join(' ').toLowerCase(),
  );
  const accented = (word) =>
    takesAccents(word) ? word.map((letter) => withAccent(letter, language)) : word;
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
