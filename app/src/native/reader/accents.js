// Weighs the forms that a letter may have against the card's language, so that a speck is no accent.
import { withoutAccent } from './alphabet.js';
import { LANGUAGES } from './languages.js';
import { sum } from './sum.js';

// The network learnt from text with more accents than most cards have.
const TRUST = 0.5;
// An accent is common from this many of a thousand letters.
const COMMON = 5;
// A foreign name can be on any card.
const FOREIGN = 0.01;
// Logarithms of the odds against a language, on a card that has no sign of it.
const WITHOUT_SIGNS = 7;

const likeliest = (choices) => choices.reduce((best, it) => (it.odds > best.odds ? it : best));

/** The letter's forms as `{text, odds}`, in a language with these `rates` of accents. */
function weighed({ forms }, rates) {
  const weightOf = (form) =>
    TRUST * Math.min(1, (rates[form] ?? rates[form.toLowerCase()] ?? FOREIGN) / COMMON);
  return Object.entries(forms).map(([text, chance]) => ({
    text,
    odds: text === withoutAccent(text) ? chance : chance * weightOf(text),
  }));
}

const totalOf = (choices) => sum(choices.map(({ odds }) => odds));

/** The rates of the language that best explains all the card's `letters` and its `text`. */
export function likeliestLanguage(letters, text) {
  const plain = { signs: /^/, rates: {} };
  const candidates = [plain, ...Object.values(LANGUAGES)].map(({ signs, rates }) => {
    const fit = sum(letters.map((letter) => Math.log(totalOf(weighed(letter, rates)))));
    return { rates, odds: signs.test(text) ? fit : fit - WITHOUT_SIGNS };
  });
  return likeliest(candidates).rates;
}

export const plainly = (letter) => ({
  ...letter,
  text: withoutAccent(likeliest(weighed(letter, {})).text),
});

export function withAccent(letter, rates) {
  const choices = weighed(letter, rates);
  const { text, odds } = likeliest(choices);
  const share = text === withoutAccent(text) ? 1 : odds / totalOf(choices);
  return { ...letter, text, chance: letter.chance * share };
}
