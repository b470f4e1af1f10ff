// Prints a line among its neighbours, and photographs it badly.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { between, chance, pick } from './random.js';

// The type's size in pixels while it is drawn. The photo is taken smaller.
const EM = 48;
const BASELINE = 1.85 * EM;

const colour = (level, tint) =>
  `rgb(${[0, 0, 0].map(() => Math.round(level + between(-tint, tint)))})`;

function inventStyle() {
  const dark = between(0, 1) ** 2 * 150;
  const light = chance(0.5) ? between(210, 255) : between(dark + 60, 255);
  const colours = [colour(dark, pick([8, 25, 50])), colour(light, pick([5, 10, 30]))];
  const [ink, paper] = chance(0.3) ? colours.reverse() : colours;
  const spacing = chance(0.25) ? between(-0.04, pick([0.1, 0.3])) : 0;
  // Ink spreads into the paper, and glare eats into the ink.
  return { ink, paper, spacing, spread: chance(0.25) ? between(-0.02, 0.04) : 0 };
}

/** Draws the runs from `x` on. Gives where they `end`, and their `ascent` and `descent` in ems. */
function print(context, runs, { ink, paper, spacing, spread }, x, y) {
  let [ascent, descent] = [0.5, 0];
  for (const { text, font, scale, badge } of runs.filter((run) => run.text)) {
    context.font = `${EM * scale * (badge ? 0.75 : 1)}px "${font.name}"`;
    context.letterSpacing = `${spacing * EM}px`;
    const side = 1.15 * EM * scale;
    const inset = badge ? 0.2 * EM * scale : 0;
    if (badge) {
      context.fillStyle = ink;
      context.beginPath();
      context.roundRect(x, y - 0.75 * side, side, side, badge === 'round' ? side / 2 : side / 8);
      context.fill();
    }
    Object.assign(context, {
      fillStyle: badge ? paper : ink,
      strokeStyle: spread > 0 ? ink : paper,
    });
    context.fillText(text, x + inset, y);
    context.lineWidth = Math.abs(spread) * EM;
    if (spread) context.strokeText(text, x + inset, y);
    const measure = context.measureText(text);
    x += measure.width + 2 * inset;
    ascent = Math.max(ascent, Math.min(0.85, measure.actualBoundingBoxAscent / EM));
    descent = Math.max(descent, measure.actualBoundingBoxDescent / EM);
  }
  return { end: x, ascent, descent };
}

function printSheet(runs, { above, below, before }) {
  const style = inventStyle();
  const { end: length, ...heights } = print(createCanvas(1, 1).getContext('2d'), runs, style, 0, 0);
  const sheet = createCanvas(Math.ceil(length + 3 * EM), 3 * EM);
  const context = sheet.getContext('2d');
  context.fillStyle = style.paper;
  context.fillRect(0, 0, sheet.width, sheet.height);
  if (chance(0.12)) addPattern(context, sheet);
  print(context, runs, style, 1.5 * EM, BASELINE);
  const leading = between(1.05, 1.6) * EM;
  print(context, before, style, between(-0.3, 0.15) * EM, BASELINE);
  [above, below].forEach((line, at) =>
    print(context, line, style, between(-2, 3) * EM, BASELINE + (at ? leading : -leading)),
  );
  context.fillStyle = style.ink;
  if (chance(0.07))
    context.fillRect(0, BASELINE + pick([-1, 0.22]) * between(0.7, 1.6) * EM, sheet.width, EM / 20);
  return { sheet, length, ...heights };
}

function addPattern(context, { width, height }) {
  context.globalAlpha = between(0.05, 0.25);
  for (let count = between(1, 12); count > 0; count--) {
    Object.assign(context, { strokeStyle: colour(128, 127), lineWidth: between(1, 7) ** 2 });
    context.beginPath();
    context.arc(between(0, width), between(-1, 2) * height, between(0.3, 4) * EM, 0, 2 * Math.PI);
    context.stroke();
  }
  context.globalAlpha = 1;
}

function addShadow(context, { width, height }) {
  const shadow = context.createLinearGradient(between(0, width), 0, between(0, width), height);
  for (const end of [0, 1]) shadow.addColorStop(end, `rgba(0,0,0,${between(0, 0.6).toFixed(2)})`);
  context.fillStyle = shadow;
  context.fillRect(0, 0, width, height);
}

function addGrain(context, { width, height }) {
  const pixels = context.getImageData(0, 0, width, height);
  const grain = between(0, 1) ** 3 * 16;
  for (let at = 0, noise = width; at < pixels.data.length; at++) {
    noise = (noise * 48271) % 2147483647;
    if (at % 4 < 3) pixels.data[at] += ((noise % 256) / 128 - 1) * grain;
  }
  context.putImageData(pixels, 0, 0);
}

/** The photo's `pixels`, and the `area` that the detector might find for the line. */
export async function photograph(runs, neighbours) {
  const { sheet, length, ascent, descent } = printSheet(runs, neighbours);
  const size = 12 * 3.6 ** between(0, 1);
  const squeeze = between(0.8, 1.2);
  const [width, height] = [sheet.width * squeeze, sheet.height].map((side) =>
    Math.round((side * size) / EM),
  );
  const photo = createCanvas(width, height);
  const context = photo.getContext('2d');
  const blur = between(0, 1) * (0.6 + size / 24);
  const shake = chance(0.15) ? between(0, 0.05) * size : 0;
  context.drawImage(sheet, 0, 0, width, height);
  Object.assign(context, { imageSmoothingQuality: 'high', filter: `blur(${blur.toFixed(2)}px)` });
  const slant = between(-0.4, 0.4) * between(0, 0.5);
  context.setTransform(1, 0, slant, 1, (-slant * height) / 2, 0);
  context.drawImage(sheet, 0, 0, width, height);
  context.globalAlpha = 0.5;
  if (shake)
    context.drawImage(sheet, between(-2, 2) * shake, between(-2, 2) * shake, width, height);
  context.resetTransform();
  Object.assign(context, { globalAlpha: 1, filter: 'none' });
  if (chance(0.45)) addShadow(context, photo);
  addGrain(context, photo);
  context.drawImage(
    await loadImage(photo.toBuffer('image/jpeg', Math.round(between(45, 95)))),
    0,
    0,
  );

  const lengthInPhoto = (length * squeeze * size) / EM;
  const room = between(0.1, 0.35) + between(0, chance(0.2) ? 0.8 : 0.4);
  const area = {
    x: width / 2 + between(-0.12, 0.12) * size,
    y: (BASELINE / EM + (descent - ascent) / 2 + between(-0.22, 0.18) * room) * size,
    w: lengthInPhoto + between(0, 0.9) * size,
    h: (ascent + descent + room) * size,
    angle: (between(-0.4, 0.4) * room * size) / (lengthInPhoto + 4 * size),
  };
  return { pixels: context.getImageData(0, 0, width, height), area };
}
