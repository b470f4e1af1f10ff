// A quick guess at whether the camera sees print, long before the reader could say.
import { findMarks } from './ink';

const MIN_LETTER_SIZE = 5;
const MIN_LETTERS = 8;
// A patterned tablecloth has marks without end, and each is compared with every other.
const MAX_MARKS = 1500;

const sizeOf = (mark) => Math.max(mark.w, mark.h);

/** Letters have a close neighbour of like size. */
function areNeighbours(mark, other) {
  const size = sizeOf(mark);
  const isAlike = other !== mark && sizeOf(other) < 2 * size && size < 2 * sizeOf(other);
  return (
    isAlike && Math.hypot(other.centreX - mark.centreX, other.centreY - mark.centreY) < 1.5 * size
  );
}

export function hasPrint(pixels) {
  const marks = findMarks(pixels)
    .filter(
      (mark) => sizeOf(mark) >= MIN_LETTER_SIZE && sizeOf(mark) < 8 * Math.min(mark.w, mark.h),
    )
    .slice(0, MAX_MARKS);
  return (
    marks.filter((mark) => marks.some((other) => areNeighbours(mark, other))).length >= MIN_LETTERS
  );
}
