// PP-OCR knows almost no accented letters, but its inner layers see the marks. This small network
// reads those layers at a letter and names the accented letter there. scripts/accents trains it.

const SMALL = 'áàâãäåąæçćčďéèêëęěğíìîïıłńňñóòôõöőøœřśšşßťúùûüůűýźżž';
const CAPITAL = 'ÁÀÂÃÄÅĄÆÇĆČĎÉÈÊËĘĚĞÍÎİŁŃŇÑÓÔÕÖŐØŘŚŠŞŤÚÜŮŰÝŹŻŽ';
/** The network's answers. The first stands for no accent. */
export const ANSWERS = ['', ...SMALL, ...CAPITAL];

// Above, beside and below the small letters.
const BANDS = 3;
export const INPUTS = 1320;
const HIDDEN = 128;
export const WEIGHT_COUNT = (INPUTS + 1) * HIDDEN + (HIDDEN + 1) * ANSWERS.length;

/** A layer has a row for each of its units: a weight for each input, then a bias. */
export function layersOf(weights) {
  const split = (INPUTS + 1) * HIDDEN;
  const rows = (count, start, length) =>
    Array.from({ length: count }, (_, row) =>
      weights.subarray(start + row * length, start + (row + 1) * length),
    );
  return [rows(HIDDEN, 0, INPUTS + 1), rows(ANSWERS.length, split, HIDDEN + 1)];
}

// Four sums at once run twice as fast as one. Both layers' inputs come in fours.
function weigh(row, inputs) {
  let [a, b, c, d] = [row[inputs.length], 0, 0, 0];
  for (let at = 0; at < inputs.length; at += 4) {
    a += row[at] * inputs[at];
    b += row[at + 1] * inputs[at + 1];
    c += row[at + 2] * inputs[at + 2];
    d += row[at + 3] * inputs[at + 3];
  }
  return a + b + c + d;
}

/** The `chances` of the answers, and the `hidden` layer that training needs. */
export function judge([first, second], inputs) {
  const hidden = new Float32Array(first.map((row) => Math.max(0, weigh(row, inputs))));
  const scores = second.map((row) => weigh(row, hidden));
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top));
  const total = odds.reduce((sum, value) => sum + value);
  return { hidden, chances: odds.map((value) => value / total) };
}

/** The network's inputs at a step of a reading: each channel's mean in each band of the line. */
export function inputsAt({ layers, steps }, step) {
  const inputs = new Float32Array(INPUTS);
  let next = 0;
  for (const { data, dims } of layers) {
    const [, , rows, columns] = dims;
    const [bandRows, stepColumns] = [Math.ceil(rows / BANDS), columns / steps];
    for (let top = 0; top < data.length / columns; top += bandRows, next++) {
      for (let cell = 0; cell < bandRows * stepColumns; cell++) {
        const column = step * stepColumns + (cell % stepColumns);
        inputs[next] +=
          data[(top + Math.floor(cell / stepColumns)) * columns + column] /
          (bandRows * stepColumns);
      }
    }
  }
  return inputs;
}
