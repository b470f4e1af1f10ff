// Separates print from whatever it is printed on: light or dark card, gradient, shadow or table.

// The background is sampled on a grid of about this many points along the longer side.
const GRID_POINTS = 100;
// Grid points each way. The window must be wide enough that no letter fills half of it.
const WINDOW_RADIUS = 5;
// Grey levels from the background: where a mark ends, and what it must reach somewhere.
const MARK_EDGE = 22;
const MARK_PEAK = 45;
// On cloth, carpet or wood, a mark must also stand this many times above the grain around it.
const ABOVE_GRAIN = 12;
// Soft print runs together at its faint edges, and falls into letters again at this strength of ink.
const LETTER_EDGE = 150;

function toGrey({ data, width, height }) {
  const grey = new Uint8Array(width * height);
  for (let i = 0; i < grey.length; i++) {
    grey[i] = (data[i * 4] * 77 + data[i * 4 + 1] * 150 + data[i * 4 + 2] * 29) >> 8;
  }
  return grey;
}

/** The median level around each grid point of the row at `y`, from a histogram that slides along. */
function medianRow(levels, width, height, step, y) {
  const reach = WINDOW_RADIUS * step;
  const top = Math.max(y - reach, 0);
  const bottom = Math.min(y + reach, height - 1);
  const counts = new Int32Array(256);
  const row = new Uint8Array(width);
  let [total, median, darker] = [0, 0, 0];

  const countColumn = (x, change) => {
    if (x < 0 || x >= width) return;
    for (let line = top; line <= bottom; line += step) {
      const level = levels[line * width + x];
      counts[level] += change;
      total += change;
      if (level < median) darker += change;
    }
  };

  for (let x = 0; x < reach; x += step) countColumn(x, 1);
  for (let x = 0; x < width; x += step) {
    countColumn(x + reach, 1);
    while (darker > total / 2) darker -= counts[--median];
    while (darker + counts[median] < total / 2) darker += counts[median++];
    row.fill(median, x, x + step);
    countColumn(x - reach, -1);
  }
  return row;
}

/** Gives a function from `y` to that row's local medians. */
function localMedians(levels, width, height) {
  const step = Math.ceil(Math.max(width, height) / GRID_POINTS);
  const rows = [];
  return (y) => {
    const index = Math.floor(y / step);
    return (rows[index] ??= medianRow(levels, width, height, step, index * step));
  };
}

function contrastWithBackground(grey, width, height) {
  const backgroundAt = localMedians(grey, width, height);
  const contrast = new Uint8Array(grey.length);
  for (let y = 0; y < height; y++) {
    const background = backgroundAt(y);
    // The outermost columns stay blank, so that no mark wraps from one row into the next.
    for (let x = 1; x < width - 1; x++) {
      contrast[y * width + x] = Math.abs(grey[y * width + x] - background[x]);
    }
  }
  return contrast;
}

/** Floods the connected pixels from `start`, taking them out of `unvisited`. */
function traceMark(unvisited, width, start, edge) {
  const points = [start];
  const steps = [-1, 1, -width, width];
  let [left, right, last, peak] = [width, 0, start, unvisited[start]];
  unvisited[start] = 0;

  for (const point of points) {
    left = Math.min(left, point % width);
    right = Math.max(right, point % width);
    last = Math.max(last, point);
    for (const step of steps) {
      const level = unvisited[point + step];
      if (level >= edge) {
        peak = Math.max(peak, level);
        unvisited[point + step] = 0;
        points.push(point + step);
      }
    }
  }
  const [top, bottom] = [Math.floor(start / width), Math.floor(last / width)];
  const [w, h] = [right - left + 1, bottom - top + 1];
  return { points, peak, w, h, centreX: left + w / 2, centreY: top + h / 2 };
}

/** The connected patches of `levels` that reach `edge`. */
function* traceMarks(levels, width, edge) {
  const unvisited = levels.slice();
  for (let point = 0; point < unvisited.length; point++) {
    if (unvisited[point] >= edge) yield traceMark(unvisited, width, point, edge);
  }
}

/** The separate marks of ink, whether the print is pale or strong. */
export function findMarks(pixels) {
  const { width, height } = pixels;
  const contrast = contrastWithBackground(toGrey(pixels), width, height);
  const grainAt = localMedians(contrast, width, height);
  // Anything longer is the card's edge or a picture.
  const longest = Math.max(width, height) / 3;

  const ink = new Uint8ClampedArray(contrast.length);
  for (const { points, peak, w, h, centreX, centreY } of traceMarks(contrast, width, MARK_EDGE)) {
    if (peak < MARK_PEAK || Math.max(w, h) > longest) continue;
    if (peak < grainAt(centreY)[Math.floor(centreX)] * ABOVE_GRAIN) continue;
    for (const point of points) ink[point] = (contrast[point] / peak) * 255;
  }
  return [...traceMarks(ink, width, LETTER_EDGE)];
}
