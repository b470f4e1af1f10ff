// The detector parts a line at a wide space. The pieces then overlap, and each reads the other's edge.
import { areaAround, cornersOf, intoPicture } from './areas.js';

// As shares of the lower piece's height, and in radians.
const MOST_TALLER = 1.4;
const MOST_OFF_ROW = 0.25;
const MOST_TURNED = 0.1;

function isPieceOf(line, piece) {
  const { x, y, angle } = intoPicture(piece, line);
  const height = Math.min(line.h, piece.h);
  return (
    Math.abs(angle) < MOST_TURNED &&
    Math.max(line.h, piece.h) < MOST_TALLER * height &&
    Math.abs(y - line.h / 2) < MOST_OFF_ROW * height &&
    Math.abs(x - line.w / 2) < (line.w + piece.w) / 2
  );
}

/** The areas, with those that overlap in one row and size made one. */
export function joinPieces(areas) {
  for (const line of areas) {
    const piece = areas.find((it) => it !== line && it.w <= line.w && isPieceOf(line, it));
    if (!piece) continue;
    const whole = areaAround([line, piece].flatMap(cornersOf), line.angle);
    return joinPieces(areas.filter((it) => it !== piece).map((it) => (it === line ? whole : it)));
  }
  return areas;
}
