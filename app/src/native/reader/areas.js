// An area is a rectangle at any angle: its centre `x` and `y`, its `w` along the writing, its `h`
// across, and the writing's `angle` in radians, clockwise from level.

/** The point that lies `along` and `across` from the area's centre. */
export function pointIn({ x, y, angle }, along, across) {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return { x: x + along * cos - across * sin, y: y + along * sin + across * cos };
}

export const cornersOf = (area) =>
  [-1, 1].flatMap((side) =>
    [-1, 1].map((end) => pointIn(area, (end * area.w) / 2, (side * area.h) / 2)),
  );

export const wholeOf = ({ width, height }) => ({
  x: width / 2,
  y: height / 2,
  w: width,
  h: height,
  angle: 0,
});

/** The smallest area at `angle` that holds the points. */
export function areaAround(points, angle) {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    const [along, across] = [x * cos + y * sin, y * cos - x * sin];
    [left, right] = [Math.min(left, along), Math.max(right, along)];
    [top, bottom] = [Math.min(top, across), Math.max(bottom, across)];
  }
  const centre = pointIn({ x: 0, y: 0, angle }, (left + right) / 2, (top + bottom) / 2);
  return { ...centre, w: right - left, h: bottom - top, angle };
}

export const grown = (area, along, across = along) => ({
  ...area,
  w: area.w + 2 * along,
  h: area.h + 2 * across,
});

/** The part of `area` that lies within `bounds`, which has the same angle. */
export function overlap(area, bounds) {
  const { x, y } = intoPicture(area, bounds);
  const [left, right] = [Math.max(0, x - area.w / 2), Math.min(bounds.w, x + area.w / 2)];
  const [top, bottom] = [Math.max(0, y - area.h / 2), Math.min(bounds.h, y + area.h / 2)];
  const centre = pointIn(bounds, (left + right - bounds.w) / 2, (top + bottom - bounds.h) / 2);
  return { ...centre, w: right - left, h: bottom - top, angle: bounds.angle };
}

/** Where `area` lies in a picture of `view`, drawn level at `scale`. */
export function intoPicture(area, view, scale = 1) {
  const origin = { x: view.w / 2, y: view.h / 2, angle: -view.angle };
  const { x, y } = pointIn(origin, area.x - view.x, area.y - view.y);
  return {
    x: x * scale,
    y: y * scale,
    w: area.w * scale,
    h: area.h * scale,
    angle: area.angle - view.angle,
  };
}

/** The reverse of `intoPicture`. */
export function outOfPicture(area, view, scale = 1) {
  const centre = pointIn(view, area.x / scale - view.w / 2, area.y / scale - view.h / 2);
  return { ...centre, w: area.w / scale, h: area.h / scale, angle: area.angle + view.angle };
}

/** How far `angle` is from `other`, the short way round. */
export const turnBetween = (angle, other) =>
  Math.atan2(Math.sin(angle - other), Math.cos(angle - other));

export const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** The angle of most of the writing: the one nearest to the others, where long lines count most. */
export function commonAngle(areas, distance = turnBetween) {
  const misfit = ({ angle }) =>
    areas.reduce(
      (sum, area) => sum + (area.w / area.h) * Math.min(0.5, Math.abs(distance(area.angle, angle))),
      0,
    );
  return areas.reduce((best, area) => (misfit(area) < misfit(best) ? area : best)).angle;
}
