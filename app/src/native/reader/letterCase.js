import { sum } from './sum.js';

// Many letters look alike in both cases, so the rest of the word has a say. "GmbH" needs a clear H.
const ODD_CASE = 0.02;

const isCapital = (form) => form !== form.toLowerCase();
const isLetter = ({ forms }) => /\p{L}/u.test(Object.keys(forms)[0]);
const mapForms = ({ forms }, change) => Object.entries(forms).map((entry) => change(...entry));

/** The word's letters, with less chance for forms in another case than most of it has. */
export function inOneCase(word) {
  const inner = word.filter((letter, at) => at > 0 && isLetter(word[at - 1]) && isLetter(letter));
  const lead = sum(
    inner.flatMap((letter) =>
      mapForms(letter, (form, chance) => (isCapital(form) ? chance : -chance)),
    ),
  );
  const weigh = (form, chance) => [form, isCapital(form) === lead > 0 ? chance : chance * ODD_CASE];
  return word.map((letter) =>
    inner.includes(letter)
      ? { ...letter, forms: Object.fromEntries(mapForms(letter, weigh)) }
      : letter,
  );
}
