// Turns Tesseract's words into the card's lines.

const MIN_LINE_CONFIDENCE = 45;
// Upside-down print still yields words, but Tesseract is sure of few of them.
const SURE_CONFIDENCE = 75;
const MIN_SURE_SHARE = 0.3;
// A gap wider than this many letter heights lies between two columns.
const COLUMN_GAP = 1.8;

const heightOf = ({ bbox }) => bbox.y1 - bbox.y0;
const lengthOf = (words) => words.reduce((sum, word) => sum + word.text.length, 0);

function splitColumns(words) {
  const columns = [];
  words.forEach((word, index) => {
    const before = words[index - 1];
    const widestSpace = before && COLUMN_GAP * Math.max(heightOf(before), heightOf(word));
    if (before && word.bbox.x0 - before.bbox.x1 <= widestSpace) columns.at(-1).push(word);
    else columns.push([word]);
  });
  return columns;
}

function isLegible(words) {
  const text = words.map((word) => word.text).join('');
  const weighted = words.reduce((sum, word) => sum + word.confidence * word.text.length, 0);
  // Tesseract doubts any word that its dictionary lacks, and so most e-mail addresses.
  const isAddress = /\w@\w.*\.\w\w|www\./.test(text);
  // Specks and logos are read as a few doubtful letters.
  const needed = text.length <= 4 ? SURE_CONFIDENCE : MIN_LINE_CONFIDENCE;
  return isAddress || (/[\p{L}\d]{2}/u.test(text) && weighted / text.length >= needed);
}

function toLine(words, { left, top }) {
  const edges = (side) => words.map((word) => word.bbox[side]);
  const [x, y] = [Math.min(...edges('x0')), Math.min(...edges('y0'))];
  const [w, h] = [Math.max(...edges('x1')) - x, Math.max(...edges('y1')) - y];
  return { text: words.map((word) => word.text).join(' '), box: { x: x + left, y: y + top, w, h } };
}

/** The legible lines in Tesseract's `blocks`, read from a page cut from the photo at `origin`. */
export function toLines(blocks, origin) {
  const rows = blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words);
  const words = rows.flat().filter((word) => word.text.length > 2);
  const sure = words.filter((word) => word.confidence >= SURE_CONFIDENCE);
  if (lengthOf(sure) < lengthOf(words) * MIN_SURE_SHARE) return [];

  return rows
    .flatMap(splitColumns)
    .filter(isLegible)
    .map((line) => toLine(line, origin));
}
