// The characters that the letter network knows. A change here needs new training: see scripts/letters.
const LETTERS = 'abcdefghijklmnopqrstuvwxyzæœáàâãäåąçćčďéèêëęěğíìîïłńňñóòôõöőøřśšşťúùûüůűýźżž';
const OTHERS = ' ßıİ0123456789!"#$%&\'()*+,-./:;<=>?@[]_|~•';
const STROKED = { ł: 'l', Ł: 'L', ø: 'o', Ø: 'O', ı: 'i', đ: 'd', Đ: 'D' };

/** The first is the blank, which stands wherever no new character does. */
export const ALPHABET = ['', ...OTHERS, ...LETTERS, ...LETTERS.toUpperCase()];
/** A frame's last chance is that it changes nothing: it neither adds a character nor ends one. */
export const HOLD = ALPHABET.length;
export const FRAME_SIZE = HOLD + 1;

export const withoutAccent = (letter) => STROKED[letter] ?? letter.normalize('NFD').slice(0, 1);
