// Weighs what the accent network saw against the card's language, so that a speck is no accent.
import { ANSWERS } from './accentNet.js';
import { LANGUAGES } from './languages.js';

// The network learnt from clean fonts, and is too sure of what it sees on real cards.
const TRUST = 0.5;
// An accent is common from this many of a thousand letters.
const COMMON = 5;
// A foreign name can be on any card.
const FOREIGN = 0.01;
// Logarithms of the odds against a language, on a card that has no sign of it.
const WITHOUT_SIGNS = 7;

const sum = (values) => values.reduce((total, value) => total + value, 0);

function weightsOf(rates) {
  const rateOf = (answer) => rates[answer] ?? rates[answer.toLowerCase()] ?? FOREIGN;
  return ANSWERS.map((answer) => (answer ? TRUST * Math.min(1, rateOf(answer) / COMMON) : 1));
}

const weighed = (letter, weights) => letter.accents.map((chance, at) => chance * weights[at]);

/** The weights of the language that best explains all the card's `letters` and its `text`. */
export function likeliestLanguage(letters, text) {
  const plain = { signs: /^/, rates: {} };
  const candidates = [plain, ...Object.values(LANGUAGES)].map(({ signs, rates }) => {
    const weights = weightsOf(rates);
    const fit = sum(letters.map((letter) => Math.log(sum(weighed(letter, weights)))));
    return { weights, fit: signs.test(text) ? fit : fit - WITHOUT_SIGNS };
  });
  return candidates.reduce((best, candidate) => (candidate.fit > best.fit ? candidate : best))
    .weights;
}

export function withAccent(letter, weights) {
  const odds = weighed(letter, weights);
  const best = Math.max(...odds);
  const text = ANSWERS[odds.indexOf(best)];
  return text ? { ...letter, text, chance: best / sum(odds) } : letter;
}
