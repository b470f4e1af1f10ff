// From the letters of a card's lines to their text, with accents.
import { ANSWERS } from './accentNet.js';

// Each language's accented letters, by how many of a thousand letters they are. Rarer ones are 1.
const LANGUAGES = {
  english: {},
  german: { ü: 8, ä: 6, ö: 5, ß: 3, é: 1 },
  french: { é: 25, è: 5, ç: 2, à: 1, â: 1, ê: 1, ë: 1, î: 1, ï: 1, ô: 1, û: 1, ù: 1, œ: 1 },
  spanish: { ó: 8, í: 7, á: 6, é: 6, ñ: 4, ú: 2, ü: 1 },
  portuguese: { ã: 8, ç: 6, é: 5, á: 5, í: 3, ó: 3, ê: 2, õ: 2, â: 1, ô: 1, ú: 1, à: 1 },
  italian: { à: 3, è: 2, ò: 1, ù: 1, ì: 1, é: 1 },
  polish: { ł: 20, ę: 8, ą: 8, ó: 8, ż: 8, ś: 7, ń: 5, ć: 3, ź: 1 },
  turkish: { ı: 40, ü: 20, ş: 18, ç: 12, ğ: 10, ö: 8, İ: 10, â: 1 },
  czech: {
    í: 30,
    á: 25,
    é: 12,
    ě: 12,
    ř: 12,
    ý: 10,
    č: 10,
    š: 10,
    ž: 8,
    ů: 4,
    ň: 2,
    ú: 1,
    ť: 1,
    ď: 1,
    ó: 1,
  },
  croatian: { ć: 12, č: 10, š: 10, ž: 6 },
  hungarian: { é: 30, á: 30, ö: 10, ó: 10, ő: 8, ü: 6, í: 5, ú: 3, ű: 2 },
  swedish: { ä: 18, ö: 14, å: 12, é: 1, ü: 1 },
  danish: { ø: 12, æ: 8, å: 8, é: 1 },
};
// A foreign name can be on any card.
const FOREIGN = 0.03;
// The network learnt from text in which about this many of a thousand letters had each accent.
const IN_TRAINING = 8;
// Most cards have no accents. This is that head start, as a logarithm of the odds.
const FOR_NO_ACCENTS = 3;
// The model reads icons as Chinese, and knows full-width twins of the Latin characters.
const ICON = /\p{Script=Han}/u;
const FULL_WIDTH = /[\uff01-\uff5e]/;
const PLAIN_WORD = /@|www\.|\.com|\d{3}/i;

const PRIORS = Object.values(LANGUAGES).map((rates) =>
  ANSWERS.map((answer) =>
    answer ? (rates[answer] ?? rates[answer.toLowerCase()] ?? FOREIGN) / IN_TRAINING : 1,
  ),
);

const weighed = (letter, prior) => letter.accents.map((chance, at) => chance * prior[at]);
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The language that explains the marks on the whole card best. A lone speck does not make one. */
function likeliestPrior(letters) {
  const fit = (prior) => sum(letters.map((letter) => Math.log(sum(weighed(letter, prior)))));
  const fits = PRIORS.map((prior, at) => fit(prior) + (at === 0 ? FOR_NO_ACCENTS : 0));
  return PRIORS[fits.indexOf(Math.max(...fits))];
}

function withAccent(letter, prior) {
  const odds = weighed(letter, prior);
  const best = Math.max(...odds);
  const text = ANSWERS[odds.indexOf(best)];
  return text ? { ...letter, text, chance: best / sum(odds) } : letter;
}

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

/** The model reads a ligature as two letters, of which the first has just become the ligature. */
const withoutLigatureEnds = (word) =>
  word.filter(({ text }, at) => !/^[æœ][eæœ]$/i.test(word[at - 1]?.text + text));

/** For the `letters` of each line, its `text` and the `confidences` of that text's characters. */
export function spell(lines) {
  const wordLists = lines.map((line) => toWords(line.letters));
  const prior = likeliestPrior(wordLists.flat().filter(takesAccents).flat());
  const accented = (word) =>
    takesAccents(word)
      ? withoutLigatureEnds(word.map((letter) => withAccent(letter, prior)))
      : word;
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
