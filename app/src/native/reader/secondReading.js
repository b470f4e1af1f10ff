// Thin letters stand closer than the recogniser's steps, so "iij" can come out as "ij", with full
// confidence. Drawn wider they part, though other letters suffer. In an address every one counts.
const STRETCH = 1.5;
const ADDRESS = /@|www/;
const THIN = /^[ilIjft._-]$/;
const DISPUTED = 0.3;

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
      followed.push({ ...wide[at++], afterSpace: false });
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

/** Reads the lines that hold an e-mail address or a website once more. */
export async function withSecondReadings(photo, lines) {
  const addresses = lines.filter(({ letters }) => anchorOf(letters) >= 0);
  const wide = await photo.readLines(addresses.map(({ area }) => ({ ...area, stretch: STRETCH })));
  return lines.map((line) => {
    const second = wide[addresses.indexOf(line)];
    return second ? { ...line, letters: reconcile(line.letters, second.letters) } : line;
  });
}
