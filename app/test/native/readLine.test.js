import { decode } from '../../src/native/reader/readLine';

const alphabet = ['', 'a', 'i', '.', ' '];

/** Each step gives the chances of some characters, and a blank has the rest. */
function read(...steps) {
  const rowOf = (step) => {
    const blank = Object.values(step).reduce((rest, chance) => rest - chance, 1);
    return alphabet.map((character) => (character ? (step[character] ?? 0) : blank));
  };
  const chances = Float64Array.from(steps.flatMap(rowOf));
  return decode({ chances, alphabet, steps: steps.length }).map(
    ({ text, chance, afterSpace }) => `${afterSpace ? ' ' : ''}${text} ${chance.toFixed(1)}`,
  );
}

test('a letter lasts until a blank, and a faint space counts', () => {
  expect(read({ a: 0.6 }, { a: 0.9 }, {}, { a: 1 }, { ' ': 0.1 }, { i: 1 })).toEqual([
    'a 0.9',
    'a 1.0',
    ' i 1.0',
  ]);
});

test('the trace of a letter that was passed over lowers the confidence', () => {
  expect(read({ a: 1 }, { '.': 0.2 }, { i: 1 })).toEqual(['a 0.4', 'i 1.0']);
});

test('the edge of a letter that was read is no trace', () => {
  expect(read({ a: 1 }, { a: 0.3 }, { i: 0.3 }, { i: 1 })).toEqual(['a 1.0', 'i 1.0']);
});
