import { Gzip, strToU8 } from 'fflate';

const BYTES_AT_A_TIME = 24_000;

/** Gzips `text` into an ArrayBuffer, and awaits `pause()` between pieces so that the screen can move. */
export async function gzip(text, pause) {
  const bytes = strToU8(text);
  const pieces = [];
  const stream = new Gzip({ mem: 8 }, (piece) => pieces.push(piece));
  for (let start = 0; start < bytes.length; start += BYTES_AT_A_TIME) {
    if (start > 0) await pause?.();
    const end = start + BYTES_AT_A_TIME;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }

  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole.buffer;
}
