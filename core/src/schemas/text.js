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

export const fullName = (person) => [person.first_name, person.last_name].filter(Boolean).join(' ');
