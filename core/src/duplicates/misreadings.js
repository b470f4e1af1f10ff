const RUN_TOGETHER = { rn: 'm', cl: 'd', vv: 'w' };
const LOOK_ALIKES = { ...RUN_TOGETHER, 1: 'i', l: 'i', 0: 'o', 5: 's', 8: 'b' };
const LOOK_ALIKE = new RegExp(Object.keys(LOOK_ALIKES).reverse().join('|'), 'g');

/** Equal for texts that a scan confuses, such as "Holm" and "H0lrn". */
export const printedShape = (text) =>
  text.replace(/c1/g, 'cl').replace(LOOK_ALIKE, (found) => LOOK_ALIKES[found]);

/** True when one misread, dropped, added or swapped character turns `a` into `b`. */
export function isOneSlipApart(a, b) {
  const shorter = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shorter && a[start] === b[start]) start++;
  while (start + end < shorter && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  const [was, is] = [a, b].map((text) => text.slice(start, text.length - end));
  if (was.length > 2 || is.length > 2) return false;
  if (was.length <= 1 && is.length <= 1) return was !== is;
  return is === was[1] + was[0] || RUN_TOGETHER[was] === is || RUN_TOGETHER[is] === was;
}
