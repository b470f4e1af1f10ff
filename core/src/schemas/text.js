const PLAIN_ASCII = /^[ -~]*$/;
// Most lines are single-spaced and in Western letters, which cleaning would leave as they are.
const NEEDS_CLEANING = /[^ -~\u00c0-\u017f]|^ | $| {2}/;
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const WITHOUT_ACCENT = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

// Pasted text brings invisible marks, and PostgreSQL stores neither a NUL nor half an emoji.
function printable(text) {
  if (PLAIN_ASCII.test(text)) return text;
  return text
    .replace(SURROGATES, (found) => (found.length === 2 ? found : ''))
    .replace(INVISIBLE, '')
    .normalize('NFC');
}

export function cleanLine(text) {
  const line = text ?? '';
  return NEEDS_CLEANING.test(line) ? printable(line).replace(/\s+/g, ' ').trim() : line;
}

// Arabic, Persian, Devanagari, Bengali and Thai digits.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const ZEROS = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function asciiDigit(digit) {
  const code = digit.charCodeAt(0);
  return code - ZEROS.find((zero) => zero <= code);
}

/** As `cleanLine`, with full-width characters and other scripts' digits in their ASCII form. */
export function plainLine(text) {
  const line = cleanLine(String(text ?? ''));
  return PLAIN_ASCII.test(line) ? line : line.normalize('NFKC').replace(OTHER_DIGITS, asciiDigit);
}

export const cleanParagraphs = (text) =>
  printable(text ?? '')
    .replace(/\r\n?/g, '\n')
    .trim();

/** Lower case without accents, for comparing and searching. */
export function foldAccents(text) {
  const lower = (text ?? '').toLowerCase();
  if (PLAIN_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøæœłđðþı]/g, (letter) => WITHOUT_ACCENT[letter])
    .replace(/[‘’ʼ]/g, "'");
}

/** As `foldAccents`, and "Mueller" equals "Müller". */
export const foldSpelling = (text) => foldAccents(text).replace(/([aou])e/g, '$1');

export const digitsOf = (text) => (text ?? '').replace(/\D/g, '');

const EAST_ASIAN =
  /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{3134f}]+$/u;
// Katakana alone spells a foreign name, which keeps its own order.
const KATAKANA = /^[\u30a0-\u30ff]+$/;

/** Written in Chinese, Japanese or Korean characters, which need no spaces between names. */
export const isEastAsian = (text) => EAST_ASIAN.test(text);

/** Chinese, Japanese and Korean names put the family name first. */
export function fullName({ first_name, last_name }) {
  if (!first_name || !last_name) return first_name || last_name || '';
  const joined = last_name + first_name;
  return isEastAsian(joined) && !KATAKANA.test(joined) ? joined : `${first_name} ${last_name}`;
}
