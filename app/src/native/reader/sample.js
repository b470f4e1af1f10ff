import { pointIn } from './areas.js';

/**
 * Draws `area` of the pixels level at `width` by `height`, as the models take it: planes of blue,
 * green and red from -1 to 1. Past the photo's border, its outermost pixels repeat.
 */
export function sample({ data, width: columns, height: rows }, area, width, height) {
  const [stepX, stepY] = [area.w / width, area.h / height];
  // Several looks at each point keep thin strokes when the area shrinks.
  const looks = Math.min(3, Math.ceil(stepY / 1.5));
  const [sin, cos] = [Math.sin(area.angle), Math.cos(area.angle)];
  const corner = pointIn(area, -area.w / 2, -area.h / 2);
  const size = width * height;
  const planes = new Float32Array(3 * size).fill(-1);
  const share = 1 / (127.5 * looks * looks);

  for (let row = 0; row < height * looks; row++) {
    const across = ((row + 0.5) * stepY) / looks;
    const rowStart = Math.floor(row / looks) * width;
    for (let column = 0; column < width * looks; column++) {
      const along = ((column + 0.5) * stepX) / looks;
      const x = Math.min(Math.max(corner.x - 0.5 + along * cos - across * sin, 0), columns - 1.001);
      const y = Math.min(Math.max(corner.y - 0.5 + along * sin + across * cos, 0), rows - 1.001);
      const right = x - (x | 0);
      const down = y - (y | 0);
      const upper = ((y | 0) * columns + (x | 0)) * 4;
      const lower = upper + columns * 4;
      const point = rowStart + ((column / looks) | 0);
      for (let colour = 0; colour < 3; colour++) {
        const top = data[upper + colour] * (1 - right) + data[upper + colour + 4] * right;
        const bottom = data[lower + colour] * (1 - right) + data[lower + colour + 4] * right;
        planes[(2 - colour) * size + point] += (top * (1 - down) + bottom * down) * share;
      }
    }
  }
  return { planes, width, height };
}
