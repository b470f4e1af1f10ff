// Thin letters stand closer than the recogniser's steps, so "iij" can come out as "ij", with full
// confidence. Drawn wider they part, though other letters suffer. In an address every one counts.
const STRETCH = 1.5;
const ADDRESS = /@|www/;
const THIN = /^[ilIjft._-]$/;
const DISPUTED = 0.3;
// A blurred "@" comes out as "e", "g" or nothing, but seldom with less of a chance than this.
const FAINT_AT_SIGN = 0.02;
const WHOLE_ADDRESS = /\w{3} ?@ ?[\w-]{2,}\.[a-z]{2}/i;

const plain = (letter) => letter?.text.toLowerCase().replace('0', 'o');
const isAlike = (one, other) => plain(one) === plain(other);
const anchorOf = (letters) => letters.map(plain).join('').search(ADDRESS);

/** Follows both readings until they part for good. Thin letters that only `wide` has are added. */
function follow(letters, wide) {
  const followed = [];
  let at = 0;
  for (const [index, letter] of letters.entries()) {
    const isExtra = !isAlike(letter, wide[at]) && THIN.test(wide[at]?.text);
    if (isExtra && isAlike(letter, wide[at + 1]))
      followed.push({ ...wide[at++], step: letter.step, afterSpace: false });
    if (!isAlike(letter, wide[at++])) {
      const disputed = { ...letter, chance: Math.min(letter.chance, DISPUTED) };
      return [...followed, disputed, ...letters.slice(index + 1)];
    }
    followed.push(letter);
  }
  return followed;
}

/** The `letters` of a line, checked against its `wide` reading outwards from the "@" or "www". */
export function reconcile(letters, wide) {
  const [here, there] = [letters, wide].map(anchorOf);
  if (there < 0) return letters;
  const before = follow(letters.slice(0, here).reverse(), wide.slice(0, there).reverse());
  return [...before.reverse(), ...follow(letters.slice(here), wide.slice(there))];
}

/** The `letters` with an "@" where the reading has a faint one, if that makes an address of them. */
export function withFaintAtSign(letters, { chances, alphabet, steps }) {
  if (anchorOf(letters) >= 0) return letters;
  const column = alphabet.indexOf('@');
  const traces = Array.from(
    { length: steps },
    (_, step) => chances[step * alphabet.length + column],
  );
  const chance = Math.max(...traces);
  const step = traces.indexOf(chance);
  const mended = [
    ...letters.filter((letter) => letter.step < step),
    { text: '@', chance, step, afterSpace: false },
    ...letters.filter((letter) => letter.step > step),
  ];
  const text = mended.map((letter) => (letter.afterSpace ? ' ' : '') + letter.text).join('');
  return chance > FAINT_AT_SIGN && WHOLE_ADDRESS.test(text) ? mended : letters;
}

export const holdsAddress = (letters) => anchorOf(letters) >= 0;
export const widened = (area) => ({ ...area, stretch: STRETCH });
