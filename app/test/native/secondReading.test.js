import { reconcile, withFaintAtSign } from '../../src/native/reader/secondReading';

const lettersOf = (text) => [...text].map((letter) => ({ text: letter, chance: 0.9 }));
const shown = ({ text, chance }) => (chance < 0.9 ? `(${text})` : text);

test.each([
  ['a doubled thin letter', 'kichi@ij.example', 'kiichi@iij.example', 'kiichi@iij.example'],
  ['a lost dot', 'www.tarnexample', 'www.tarn.example', 'www.tarn.example'],
  ['a letter that differs', 'a.mwv@tarn.example', 'a.mvv@tarn.example', 'a.m(w)v@tarn.example'],
  ['a wide o', 'rory@tarn.com', 'r0ry@tarn.c0m', 'rory@tarn.com'],
  ['an icon', 'ann@tarn.example', 'lann@tarn.example', 'ann@tarn.example'],
  ['no address at all', 'ann@tarn.example', 'annetarn.example', 'ann@tarn.example'],
])('a second reading with %s', (_, first, wide, expected) => {
  expect(reconcile(lettersOf(first), lettersOf(wide)).map(shown).join('')).toBe(expected);
});

test.each([
  ['makes an address', 'anngtarn.example', 0.1, 'ann(@)tarn.example'],
  ['is too faint', 'anngtarn.example', 0.01, 'anngtarn.example'],
  ['makes no address', 'Managing', 0.1, 'Managing'],
  ['is in a website', 'www.tarn.example', 0.1, 'www.tarn.example'],
])('the trace of an at sign that %s', (_, text, trace, expected) => {
  const letters = lettersOf(text).map((letter, step) => ({ ...letter, step }));
  const chances = letters.map(({ step }) => (step === 3 ? trace : 0));
  const reading = { chances, alphabet: ['@'], steps: letters.length };
  expect(withFaintAtSign(letters, reading).map(shown).join('')).toBe(expected);
});
