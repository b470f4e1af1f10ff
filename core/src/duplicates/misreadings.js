import { LIMITS } from '../limits.js';

const EMAIL_CHARACTERS = 'abcdefghijklmnopqrstuvwxyz0123456789._-';
const RUN_TOGETHER = { rn: 'm', cl: 'd', vv: 'w' };
const LOOK_ALIKES = { ...RUN_TOGETHER, 1: 'i', l: 'i', 0: 'o', 5: 's', 8: 'b' };
const LOOK_ALIKE = new RegExp(Object.keys(LOOK_ALIKES).reverse().join('|'), 'g');

/** Equal for texts that a scan confuses, such as "Holm" and "H0lrn". */
export const printedShape = (text) =>
  text.replace(/c1/g, 'cl').replace(LOOK_ALIKE, (found) => LOOK_ALIKES[found]);

/** Every text that one misread, dropped, added or swapped character turns `text` into. */
export function misreadings(text) {
  const variants = new Set();
  if (text.length > LIMITS.email) return variants;
  for (let at = 0; at <= text.length; at++) {
    const [before, rest] = [text.slice(0, at), text.slice(at)];
    variants.add(before + rest.slice(1));
    variants.add(before + rest.charAt(1) + rest.charAt(0) + rest.slice(2));
    for (const character of EMAIL_CHARACTERS) {
      variants.add(before + character + rest).add(before + character + rest.slice(1));
    }
    for (const [pair, single] of Object.entries(RUN_TOGETHER)) {
      if (rest.startsWith(pair)) variants.add(before + single + rest.slice(2));
      if (rest.startsWith(single)) variants.add(before + pair + rest.slice(1));
    }
  }
  variants.delete(text);
  return variants;
}
