// Lines of invented text for training, printed in many fonts and photographed badly.
import fs from 'node:fs';
import path from 'node:path';
import { ANSWERS } from '../../app/src/native/reader/accentNet.js';
import { ROLES } from '../../core/src/cards/vocabulary/jobs.js';
import { GIVEN_NAMES, SURNAMES } from '../../core/src/cards/vocabulary/people.js';
import { TRADES } from '../../core/src/cards/vocabulary/trades.js';

const WORDS = [GIVEN_NAMES, SURNAMES, ROLES, TRADES].join(' ').match(/[a-z]{2,}/g);
const NOT_FOR_TEXT = /symbol|D050000L|_[IK]\.|hairline|thin|initials/i;
const STROKED = { ł: 'l', ø: 'o', ı: 'i', ß: 's', æ: 'a', œ: 'o' };

export const baseOf = (letter) =>
  STROKED[letter.toLowerCase()] ?? letter.toLowerCase().normalize('NFD')[0];

// These differ from their plain letters least, so need most examples.
const HARD = 'łłłıııøøßßæąęçşżİİŁØ';
const ACCENTED = [...ANSWERS.slice(1), ...HARD];

/** The font files under `folder`, as a list for each family's folder. */
export function findFonts(folder) {
  const files = fs
    .readdirSync(folder, { recursive: true })
    .sort()
    .filter((name) => /\.[ot]tf$/.test(name) && !NOT_FOR_TEXT.test(name))
    .map((name) => path.join(folder, name))
    .filter((file) => fs.lstatSync(file).isFile());
  return [...new Set(files.map(path.dirname))].map((dir) =>
    files.filter((file) => path.dirname(file) === dir),
  );
}

function inventText(random) {
  const isCapital = (letter) => letter !== letter.toLowerCase();
  const share = random.pick([0, 0.1, 0.25, 0.4]);
  const style = random.weighted({ title: 6, capitals: 3, small: 1 });
  function accent(letter) {
    const twins = ACCENTED.filter(
      (it) => baseOf(it) === baseOf(letter) && isCapital(it) === isCapital(letter),
    );
    return twins.length > 0 && random.chance(share * Math.min(2, twins.length / 4 + 0.3))
      ? random.pick(twins)
      : letter;
  }
  function word() {
    // English has few of the letters that Polish, Czech and Turkish accent most.
    const plain = random
      .pick(WORDS)
      .replace(/[bfhkmpvw]/g, (it) => (random.chance(0.2) ? random.pick('zzzscg') : it));
    const cased = {
      title: plain[0].toUpperCase() + plain.slice(1),
      capitals: plain.toUpperCase(),
      small: plain,
    };
    const end = random.chance(0.2)
      ? random.pick([',', '.', ':', "'s", ' &', ' /', ` ${random.below(9000)}`])
      : '';
    return [...cased[style]].map(accent).join('') + end;
  }
  if (random.chance(0.06)) return `${random.pick(WORDS)}@${random.pick(WORDS)}.com`;
  return Array.from({ length: 1 + random.below(3) }, word).join(' ');
}

export function inventSpecimen(random, fonts) {
  const between = (low, high) => low + ((high - low) * random.below(1000)) / 1000;
  const size = Math.round(12 * 4 ** between(0, 1));
  const colour = (level) => `rgb(${[0, 0, 0].map(() => level + between(-25, 25))})`;
  const dark = between(0, 110);
  const colours = [colour(dark), colour(between(dark + 70, 255))];
  const [ink, paper] = random.chance(0.25) ? colours.reverse() : colours;
  const neighbour = () => (random.chance(0.5) ? inventText(random) : '');
  return {
    text: inventText(random),
    font: random.pick(random.pick(fonts)),
    size,
    ink,
    paper,
    above: neighbour(),
    below: neighbour(),
    leading: between(1.05, 1.5),
    rule: random.chance(0.08) ? random.pick([-1, 0.25]) * between(0.7, 1.3) : 0,
    spacing: random.chance(0.2) ? between(-0.04, 0.25) : 0,
    smallCaps: random.chance(0.04),
    squeeze: between(0.85, 1.15),
    blur: between(0, 1) * (0.5 + size / 40),
    grain: between(0, 1) ** 2 * 24,
    quality: between(0.4, 0.95),
    // How the detector's area may lie around the line, in ems and radians.
    fit: {
      h: between(1.05, 1.7),
      lift: between(0.22, 0.44),
      ends: between(0.1, 0.5),
      angle: between(-0.008, 0.008),
    },
  };
}

/** Runs in the page. Gives the specimen's pixels as base64, and the line's area in them. */
export async function photograph(specimen) {
  const { text, font, size, fit } = specimen;
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
  const type = {
    font: `${size}px "${font}"`,
    letterSpacing: `${specimen.spacing * size}px`,
    fontVariantCaps: specimen.smallCaps ? 'small-caps' : 'normal',
  };
  const length = Object.assign(context, type).measureText(text).width * specimen.squeeze;
  const [width, height] = [Math.ceil(length + 2 * size), 3 * size];
  Object.assign(context.canvas, { width, height });
  Object.assign(context, type, { fillStyle: specimen.paper }).fillRect(0, 0, width, height);

  context.fillStyle = specimen.ink;
  context.setTransform(specimen.squeeze, 0, 0, 1, size, 1.85 * size);
  [specimen.above, text, specimen.below].forEach((line, row) =>
    context.fillText(line, 0, (row - 1) * specimen.leading * size),
  );
  if (specimen.rule) context.fillRect(0, specimen.rule * size, width, size / 16);
  context.resetTransform();
  context.filter = `blur(${specimen.blur}px)`;
  context.drawImage(context.canvas, 0, 0);
  context.filter = 'none';

  const grainy = context.getImageData(0, 0, width, height);
  for (let at = 0, noise = size; at < grainy.data.length; at++) {
    noise = (noise * 48271) % 2147483647;
    if (at % 4 < 3) grainy.data[at] += ((noise % 256) / 128 - 1) * specimen.grain;
  }
  context.putImageData(grainy, 0, 0);
  const jpeg = await context.canvas.convertToBlob({
    type: 'image/jpeg',
    quality: specimen.quality,
  });
  context.drawImage(await createImageBitmap(jpeg), 0, 0);

  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer).toBase64();
  const area = {
    x: size + length / 2,
    y: (1.85 - fit.lift) * size,
    w: length + 2 * fit.ends * size,
    h: fit.h * size,
    angle: fit.angle,
  };
  return { data, width, height, area };
}
