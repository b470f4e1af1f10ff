import { reconcile } from '../../src/native/reader/secondReading';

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
