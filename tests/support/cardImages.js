// Photographs of invented business cards, drawn by Chromium.
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import qrcode from 'qrcode-generator';

export const CARD_STYLES = {
  plain: 'background: #fdfcf8; color: #1b1b1f',
  dark: 'background: #14161c; color: #f4f4f6',
  gradient: 'background: linear-gradient(135deg, #0b2a6b, #000); color: #fff',
  pale: 'background: #efe9dc; color: #77706a',
  twoTone:
    'background: linear-gradient(90deg, #173f35 48%, #fafafa 48%); color: #fff; --right: #222',
};

const GRAIN = `<svg xmlns='http://www.w3.org/2000/svg' width='300' height='300'>
  <filter id='f'><feTurbulence baseFrequency='0.12' numOctaves='2'/></filter>
  <rect width='300' height='300' filter='url(#f)'/></svg>`;

export const TABLES = {
  carpet: `url("data:image/svg+xml,${encodeURIComponent(GRAIN)}") #ddd`,
  wood: 'repeating-linear-gradient(4deg, #7a5433 0 9px, #845c3a 14px, #6f4b2d 31px, #7a5433 47px)',
  white: 'radial-gradient(circle at 30% 20%, #fff, #c9c9c4)',
  black: 'radial-gradient(circle at 30% 20%, #3a3a3c, #0c0c0d)',
};

// How far the stored pixels are turned clockwise from upright, for each EXIF orientation.
const STORED_TURN = { 1: 0, 3: 180, 6: 270, 8: 90 };

const escapeHtml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
export const toRows = (lines) => lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');

function qrSvg(bytes) {
  const code = qrcode(0, 'M');
  code.addData(bytes.toString('latin1'));
  code.make();
  return code.createSvgTag({ scalable: true });
}

function sceneHtml(cardHtml, options, storedTurn) {
  const { style = 'plain', portrait = false, table = 'wood', fill = 0.9, frame } = options;
  const { rotation = 0, lean = 0, blur = 0, shadow = false } = options;
  const [cardWidth, cardHeight] = portrait ? [550, 850] : [850, 550];
  const sideways = Math.round(rotation / 90) % 2 !== 0;
  const [across, down] = sideways ? [cardHeight, cardWidth] : [cardWidth, cardHeight];
  const scale = fill * Math.min(frame.width / across, frame.height / down);

  return `<style>
    body { margin: 0; overflow: hidden }
    main, article { position: absolute; left: 50%; top: 50%; translate: -50% -50% }
    main { width: ${frame.width}px; height: ${frame.height}px; rotate: ${storedTurn}deg;
      background: ${TABLES[table]}; filter: blur(${blur}px); perspective: 1800px }
    main::after { content: ''; position: absolute; inset: 0;
      background: ${shadow ? 'linear-gradient(110deg, transparent 35%, #0008 60%)' : 'none'} }
    article { width: ${cardWidth}px; height: ${cardHeight}px; box-sizing: border-box;
      transform: rotateX(${lean}deg) rotate(${rotation}deg) scale(${scale});
      white-space: nowrap; box-shadow: 3px 5px 12px #0007; ${CARD_STYLES[style]} }
    p { margin: 0 }
  </style>
  <main><article>${cardHtml}</article></main>`;
}

/** Adds an EXIF segment holding the orientation and a GPS latitude reference. */
function withExif(jpeg, orientation) {
  const tiff = Buffer.from(
    [
      '4d4d002a 00000008', // big-endian, first directory at 8
      `0002 01120003 00000001 000${orientation}0000`, // two tags: the orientation
      '88250004 00000001 00000026 00000000', // and a pointer to the GPS directory
      '0001 00010002 00000002 4e000000 00000000', // which says "N"
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  const header = Buffer.from('\xff\xe1\0\0Exif\0\0', 'latin1');
  header.writeUInt16BE(tiff.length + 8, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, tiff, jpeg.subarray(2)]);
}

// A new page costs more than a picture, so each browser takes them in one, one at a time.
const studios = new WeakMap();

/**
 * A JPEG of a card on a table.
 *
 * The card: `style` (a key of CARD_STYLES), `portrait`.
 * The scene: `table` (a key of TABLES), `fill` (the card's share of the frame's width or height),
 * `rotation` (degrees clockwise), `lean` (degrees away from the camera), `blur` (pixels), `shadow`.
 * The file: `frame` ({width, height}), `quality`, `exifOrientation` (1, 3, 6 or 8).
 */
export async function photograph(browser, cardHtml, options) {
  const { frame = { width: 1600, height: 1200 }, quality = 90, exifOrientation } = options;
  const storedTurn = STORED_TURN[exifOrientation ?? 1];
  const viewport = storedTurn % 180 ? { width: frame.height, height: frame.width } : frame;
  if (!studios.has(browser)) studios.set(browser, await browser.newPage());
  const page = studios.get(browser);
  await page.setViewportSize(viewport);
  await page.setContent(sceneHtml(cardHtml, { ...options, frame }, storedTurn));
  const jpeg = await page.screenshot({ type: 'jpeg', quality });
  return exifOrientation ? withExif(jpeg, exifOrientation) : jpeg;
}

/** A photograph of `lines`, the first printed largest, with a `font`, `rightColumn` or `qr` text. */
export function renderCard(browser, lines, options = {}) {
  const { font = 'sans-serif', rightColumn = [], qr, qrCharset = 'utf8', portrait } = options;
  const html = `<style>
    article { padding: 50px; display: flex; align-items: center; justify-content: space-between;
      font: 26px/44px ${font} }
    .left p:first-child { font-size: ${rightColumn.length || portrait ? 38 : 50}px; font-weight: bold }
    .right { color: var(--right); font-size: 23px }
    svg { width: 260px }
  </style>
  <div class="left">${toRows(lines)}</div>
  <div class="right">${toRows(rightColumn)}${qr ? qrSvg(Buffer.from(qr, qrCharset)) : ''}</div>`;
  return photograph(browser, html, options);
}

/**
 * A camera that shows `jpeg`. Launch Chromium with `args`, and grant a context the camera permission.
 * After `show(otherJpeg)`, the camera shows that picture from the next time it is opened.
 */
export async function createFakeCamera(jpeg) {
  const file = path.join(await mkdtemp(path.join(tmpdir(), 'lead-capture-camera-')), 'card.mjpeg');
  // An open camera has the file mapped into memory, so it is replaced and not rewritten.
  const show = (picture) =>
    writeFile(`${file}.new`, picture).then(() => rename(`${file}.new`, file));
  await show(jpeg);
  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    show,
    remove: () => rm(path.dirname(file), { recursive: true, force: true }),
  };
}
