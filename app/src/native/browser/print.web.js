// Finds the print in a photo and redraws it level and black on white, as Tesseract needs it.
import { createContext } from './canvas';
import { findInk } from './ink';

const MIN_LETTER_SIZE = 5;
const MIN_LETTERS = 8;
// A patterned tablecloth has marks without end, and each is compared with every other.
const MAX_LETTERS = 1500;
const MAX_TILT_DEGREES = 20;
const PAGE_MARGIN = 40;

const sizeOf = (mark) => Math.max(mark.w, mark.h);
const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** Marks that have a close neighbour of like size, as letters do, with the way to it. */
function findLetters(marks) {
  const candidates = marks
    .filter(
      (mark) => sizeOf(mark) >= MIN_LETTER_SIZE && sizeOf(mark) < 8 * Math.min(mark.w, mark.h),
    )
    .sort((a, b) => b.points.length - a.points.length)
    .slice(0, MAX_LETTERS);

  return candidates.flatMap((mark) => {
    const size = sizeOf(mark);
    let nearest = { distance: 1.5 * size };
    for (const other of candidates) {
      const across = Math.abs(other.centreX - mark.centreX);
      const down = Math.abs(other.centreY - mark.centreY);
      if (other === mark || across > nearest.distance || down > nearest.distance) continue;
      const distance = Math.hypot(across, down);
      const alike = sizeOf(other) < 2 * size && size < 2 * sizeOf(other);
      if (alike && distance < nearest.distance) nearest = { distance, stacked: down > across };
    }
    return 'stacked' in nearest ? [{ ...mark, stacked: nearest.stacked }] : [];
  });
}

function turnPoint({ centreX, centreY }, radians) {
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  return { x: centreX * cos - centreY * sin, y: centreX * sin + centreY * cos };
}

/** The turn, in radians, that gathers the letters into the fewest rows. */
function levellingTurn(letters) {
  const rowHeight = median(letters.map(sizeOf)) / 3;
  let best = { crowding: 0, radians: 0 };
  for (let degrees = -MAX_TILT_DEGREES; degrees <= MAX_TILT_DEGREES; degrees += 0.5) {
    const radians = (degrees * Math.PI) / 180;
    const rows = new Map();
    let crowding = 0;
    for (const letter of letters) {
      const row = Math.round(turnPoint(letter, radians).y / rowHeight);
      const [above, within, below] = [row - 1, row, row + 1].map((key) => rows.get(key) ?? 0);
      crowding += above + 2 * within + below;
      rows.set(row, within + 1);
    }
    if (crowding > best.crowding) best = { crowding, radians };
  }
  // Turning blurs, and Tesseract copes with a slight tilt.
  return Math.abs(best.radians) < 0.02 ? 0 : best.radians;
}

function drawInk({ width, height }, ink) {
  const drawing = new ImageData(width, height);
  // Black, at the ink's opacity.
  for (let point = 0; point < ink.length; point++) drawing.data[point * 4 + 3] = ink[point];
  const context = createContext(width, height);
  context.putImageData(drawing, 0, 0);
  return context.canvas;
}

function drawLevelPage(drawing, letters) {
  const radians = levellingTurn(letters);
  const centres = letters.map((letter) => turnPoint(letter, radians));
  const [xs, ys] = [centres.map(({ x }) => x), centres.map(({ y }) => y)];
  const margin = PAGE_MARGIN + Math.max(...letters.map(sizeOf));
  const left = Math.round(Math.min(...xs) - margin);
  const top = Math.round(Math.min(...ys) - margin);

  const page = createContext(Math.max(...xs) + margin - left, Math.max(...ys) + margin - top);
  page.fillStyle = 'white';
  page.fillRect(0, 0, page.canvas.width, page.canvas.height);
  page.translate(-left, -top);
  page.rotate(radians);
  page.drawImage(drawing, 0, 0);
  return { canvas: page.canvas, left, top };
}

export const hasPrint = (pixels) => findLetters(findInk(pixels).marks).length >= MIN_LETTERS;

/** The print as `{canvas, left, top}`, or null if there is none or it runs up or down the image. */
export function cleanPage(pixels) {
  const { ink, marks } = findInk(pixels);
  const letters = findLetters(marks);
  const inRows = letters.filter((letter) => !letter.stacked);
  if (inRows.length < MIN_LETTERS || inRows.length < letters.length * 0.4) return null;
  return drawLevelPage(drawInk(pixels, ink), inRows);
}
