// Where the card lies in a photo. Its outline is often hidden or lost against the table, so this
// takes all that stands out near the writing: logos, codes and the outline alike.
import {
  areaAround,
  commonAngle,
  cornersOf,
  grown,
  intoPicture,
  median,
  overlap,
  wholeOf,
} from './areas.js';

export const THUMBNAIL_SIDE = 160;

// In lines of ordinary print: the most that a card measures, and the margin that is kept.
const CARD_LENGTH = 36;
const CARD_BREADTH = 24;
const LEAST_ROOM = 4;
const MARGIN = 0.8;
// Less tilt is not worth the blur of turning.
const SLIGHT_TILT = 0.02;
// Levels between neighbouring pixels: always part of the table, and never.
const FAINT = 14;
const STRONG = 70;
// Times the table's own grain.
const ABOVE_GRAIN = 3;
// A crumb on the table makes no more pixels than this stand out among those nearby.
const SPECK = 6;
const NEARBY = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

function levelAngle(areas) {
  const angle = commonAngle(areas);
  const square = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
  return Math.abs(angle - square) < SLIGHT_TILT ? square : angle;
}

/** All that the card could cover, since the writing may be in any corner of it. */
function roomAround(writing, line) {
  const across = writing.w > CARD_BREADTH * line ? CARD_BREADTH : CARD_LENGTH;
  const room = (side, lines) => Math.max(lines * line - side, LEAST_ROOM * line);
  return grown(writing, room(writing.w, CARD_LENGTH), room(writing.h, across));
}

/** Each pixel's place in the photo, and its `contrast` with the next ones right and down. */
function contrasts({ data, width, height }, photo) {
  const points = [];
  for (let row = 1; row < height; row++) {
    for (let column = 1; column < width; column++) {
      const first = (row * width + column) * 4;
      let contrast = 0;
      for (let at = first; at < first + 4; at++) {
        contrast = Math.max(
          contrast,
          Math.abs(data[at] - data[at - 4]),
          Math.abs(data[at] - data[at - 4 * width]),
        );
      }
      const atBorder = Math.min(row, column, height - row, width - column) <= 3;
      points.push({
        x: (column * photo.w) / width,
        y: (row * photo.h) / height,
        contrast,
        atBorder,
      });
    }
  }
  return points;
}

function detailsWithin(bounds, thumbnail, photo) {
  const points = contrasts(thumbnail, photo);
  const border = points
    .filter((point) => point.atBorder)
    .map((point) => point.contrast)
    .sort((a, b) => a - b);
  const grain = border[Math.floor(border.length * 0.8)];
  const least = Math.min(Math.max(ABOVE_GRAIN * grain, FAINT), STRONG);
  const standsOut = (at) => points[at]?.contrast > least;
  const rowLength = thumbnail.width - 1;
  function isSpeck(at) {
    let count = 0;
    for (const down of NEARBY)
      for (const right of NEARBY) count += standsOut(at + down * rowLength + right);
    return count <= SPECK;
  }
  return points.filter((point, at) => {
    if (!standsOut(at)) return false;
    const { x, y } = intoPicture(point, bounds);
    return x >= 0 && x <= bounds.w && y >= 0 && y <= bounds.h && !isSpeck(at);
  });
}

/** The card's area in `image`, from its lines' `areas` and a `thumbnail` if there is one. */
export function cardArea(image, areas, thumbnail) {
  const photo = wholeOf(image);
  const angle = levelAngle(areas);
  const line = median(areas.map((area) => area.h));
  const corners = areas.flatMap(cornersOf);
  const bounds = roomAround(areaAround(corners, angle), line);
  const details = thumbnail ? detailsWithin(bounds, thumbnail, photo) : cornersOf(bounds);
  const card = grown(areaAround([...corners, ...details], angle), MARGIN * line);
  return overlap(card, areaAround(cornersOf(photo), angle));
}
