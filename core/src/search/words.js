// The words of a record as a search reads them, and the words of a search.
import { foldAccents, fullName, plainLine } from '../schemas/text.js';

const MOST_TERMS = 8;
const LONGEST_SEARCH = 500;
const ASCII = /^[ -~]*$/;
const APOSTROPHES = /['`´‘’ʼ]/g;
const SEPARATORS = /(?:[ ,;/()"“”„«»、・·\u2010-\u2015-]|\.(?= |$))+/;
// Hebrew and Arabic vowel marks, the hamza that sits on a letter, and joiners.
const OPTIONAL_MARKS = /[\u0591-\u05c7\u064b-\u065f\u0670]|\u0640|\u200c|\u200d/g;
const SAME_LETTERS = { ς: 'σ', ٱ: 'ا', ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه', ħ: 'h', ə: 'e' };
const KATAKANA = /[\u30a1-\u30f6]/g;
const WITHOUT_SPACES = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const SPELT_OUT = { ä: 'ae', ö: 'oe', ø: 'oe', ü: 'ue', å: 'aa' };
const UMLAUT = /[äöøüå]/;
const DIGRAPH = /[aou]e|aa/;
const ENDS_IN_DIGRAPH = /([aou]e|aa)$/;

const asHiragana = (letter) => String.fromCharCode(letter.charCodeAt(0) - 0x60);

/** Text without the differences that people leave out when they type: case, accents and marks. */
export function foldForSearch(text) {
  const folded = foldAccents(plainLine(text));
  if (ASCII.test(folded)) return folded;
  return folded
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ςٱىیکةħə]/g, (letter) => SAME_LETTERS[letter])
    .normalize('NFC')
    .replace(KATAKANA, asHiragana);
}

const split = (text) =>
  plainLine(text.replace(APOSTROPHES, '')).toLowerCase().split(SEPARATORS).filter(Boolean);

const speltOut = (word) => foldForSearch(word.replace(/[äöøüå]/g, (letter) => SPELT_OUT[letter]));

/** Chinese, Japanese and Korean names are typed in one piece, in either order. */
function joinedNames({ first_name, last_name }) {
  const names = [first_name, last_name];
  if (!WITHOUT_SPACES.test(names.join())) return [];
  return [names.join(''), names.reverse().join('')].map((name) => name.replace(/\s/g, ''));
}

/**
 * A person's words, each between spaces and the name first. A word with an umlaut is there again,
 * spelt out in capitals, which only the patterns of `wordPatterns` that ask for it can match.
 */
export function searchableWords(person) {
  const { company, email, other_emails = [], tags } = person;
  const words = split(
    [fullName(person), company, email, ...other_emails, ...tags, ...joinedNames(person)].join(' '),
  );
  const alternatives = words.filter((word) => UMLAUT.test(word)).map(speltOut);
  return ` ${[foldForSearch(words.join(' ')), ...alternatives.map((word) => word.toUpperCase())].join(' ')} `;
}

function spellingsOf(word) {
  const plain = foldForSearch(word);
  const spellings = [plain];
  if (UMLAUT.test(word)) spellings.push(speltOut(word));
  // "Mueller" finds Müller and "Malmoe" finds Malmö, but "Joe" is not the start of Jörg.
  if (DIGRAPH.test(plain)) {
    spellings.push(plain.toUpperCase() + (ENDS_IN_DIGRAPH.test(plain) ? ' ' : ''));
  }
  return spellings;
}

/** For each typed word, the texts of which a match's `searchableWords` holds one. */
export const wordPatterns = (typed) =>
  split(typed.slice(0, LONGEST_SEARCH)).slice(0, MOST_TERMS).map(spellingsOf);
