import { ALPHABET } from '../../src/native/reader/alphabet';
import { decode } from '../../src/native/reader/decode';
import { spell } from '../../src/native/reader/spell';

/** Each frame gives the chances of some characters, or of a `hold`, and a blank has the rest. */
function lettersOf(frames) {
  const rowOf = (frame) => {
    const blank = Object.values(frame).reduce((rest, chance) => rest - chance, 1);
    return [...ALPHABET, 'hold'].map((character) => (character ? (frame[character] ?? 0) : blank));
  };
  return decode(Float32Array.from(frames.flatMap(rowOf)));
}

const clearly = (text) => [...text].flatMap((character) => [{ [character]: 1 }, {}]);
const readCard = (...lines) => spell(lines.map((frames) => ({ letters: lettersOf(frames) })));
const read = (...frames) => readCard(frames)[0];

test('a letter lasts until a blank or another', () => {
  expect(read({ a: 1 }, { a: 1 }, {}, { a: 1 }, { ' ': 1 }, { i: 1 }, { j: 1 })).toMatchObject({
    text: 'aa ij',
    confidences: [1, 1, 1, 1, 1],
  });
});

test('a hold does not double a letter, and doubt about one is doubt about the letter', () => {
  expect(read({ t: 1 }, { hold: 1 }, { t: 0.9 })).toMatchObject({ text: 't', confidences: [1] });
  expect(read({ l: 1 }, { hold: 0.3 }, { l: 1 })).toMatchObject({
    text: 'll',
    confidences: [0.7, 0.7],
  });
});

test('a wide letter that no one frame is sure of is read', () => {
  expect(read({ m: 0.4 }, { m: 0.4 }, { m: 0.4 })).toMatchObject({
    text: 'm',
    confidences: [0.69],
  });
});

test('a letter that may have been passed over lowers the confidence in the one before', () => {
  expect(read({ a: 1 }, {}, { '.': 0.2 }, {}, { i: 1 })).toMatchObject({
    text: 'ai',
    confidences: [0.8, 1],
  });
});

test('doubt about case or a space is no doubt about the letter', () => {
  expect(read({ w: 0.55, W: 0.45 }, { ' ': 0.4 }, { a: 1 })).toMatchObject({
    text: 'wa',
    confidences: [1, 1],
  });
});

test('a letter takes the case of its word, unless it clearly has the other', () => {
  expect(read(...clearly('Kee'), { l: 0.2, L: 0.8 }).text).toBe('Keel');
  expect(read(...clearly('KEE'), { l: 0.8, L: 0.2 }).text).toBe('KEEL');
  expect(read(...clearly('Gmb'), { h: 0.01, H: 0.99 }).text).toBe('GmbH');
  expect(read(...clearly('Ann-'), { s: 0.3, S: 0.7 }, ...clearly('ue')).text).toBe('Ann-Sue');
});

test('a line of blanks has no text', () => {
  expect(read({}, {}, {}).text).toBe('');
});

describe('an unclear accent', () => {
  const name = [...clearly('M'), { u: 0.2, ü: 0.8 }, ...clearly('ller')];

  test.each([
    ['counts on a card of its language', '+49 221 4710', 'Müller'],
    ['is a speck on another', '+44 113 4960', 'Muller'],
  ])('%s', (_, number, expected) => {
    expect(readCard(name, clearly(number))[0].text).toBe(expected);
  });

  test('is left out of an address', () => {
    expect(read(...name, ...clearly('@tarn.de')).text).toBe('Muller@tarn.de');
  });
});
