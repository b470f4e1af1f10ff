import { isInitials, readName } from './personName.js';
import { describe, saysNothing, startsWithConnector } from './phrases.js';
import { brandMatch, mailboxMatch } from './resemblance.js';
import { mendLookalikes, mendSpaces } from './spelling/lookalikes.js';
import { fold, isCapitals, isLowerCase, squash, trimMarks } from './text.js';
import { endOfLegalForm } from './vocabulary/legalForms.js';
import { BUSINESS_TAGS, count, is, isKnownAs, wordsOf } from './words.js';

// Phrases are weighed against each other, so their number bounds the work.
const MAX_PHRASES = 100;
const MAX_PARTS_OF_LINE = 12;
const MAX_WORDS_BEFORE_SEAM = 8;
const MARK = /(?:[,:/(]| -|- ) ?$/;
const STARTS_WITH_LEGAL_FORM = /^(?:[il]nc|ltd|ll[cp]|p\.?c)\b/i;

const hasRole = (words) => count(words, 'role') > 0;

/** A name of unknown words counts only where the caller has other grounds to expect one. */
function looksPersonal(text, clues, isExpected) {
  const name = readName(text, clues.emails);
  if (!name || name.hasNote || name.tokens.length < 2) return false;
  const others = name.words.filter((word) => !is(word, 'given', 'surname', 'particle'));
  if (count(others, ...BUSINESS_TAGS, 'connector') > 0) return false;
  // "Sr." and "Dy." start a title.
  const isDottedInitials = (token) =>
    isInitials(token) && token.includes('.') && !isKnownAs(squash(token), 'rank');
  if (name.hasHonorific || name.tokens.some(isDottedInitials)) return true;
  if (count(name.words, 'given', 'surname') > 0 || mailboxMatch(name.text, clues.emails) > 0.5)
    return true;
  const isUnknown = (word) =>
    word.tags.length === 0 && word.key.length > 2 && !isLowerCase(word.text);
  // A family firm's domain is the surname, so only the first word tells.
  return (
    isExpected && others.every(isUnknown) && brandMatch(name.words.slice(0, 1), clues.brands) < 0.5
  );
}

function looksCorporate(text, clues) {
  const { words, hasLegalForm } = describe(text);
  if (hasRole(words)) return false;
  if (hasLegalForm) return words.length > 1;
  const hasOwnName = words.some(
    (word) => /\D/.test(word.key) && !is(word, ...BUSINESS_TAGS, 'connector'),
  );
  return (hasOwnName && count(words, 'organisation') > 0) || brandMatch(words, clues.brands) > 0.85;
}

/** Before an address, a lone word that is also the domain is more often the town. */
const isNamedFirm = (text, clues) => trimMarks(text).includes(' ') && looksCorporate(text, clues);

/** "Ann Lee CEO", "Ann Lee, Acme Ltd" and "Acme Bakery, 5 Mill Road". */
function endsNameOrCompany(head, tail, clues) {
  const isMarked = MARK.test(head);
  const rest = describe(tail);
  if (hasRole(rest.words) && !rest.hasLegalForm) {
    const startsTitle = isMarked || is(rest.words[0], 'role', 'rank', 'function', 'trade');
    const isSetOff = isMarked || isCapitals(head) !== isCapitals(rest.words[0].text);
    return startsTitle && looksPersonal(head, clues, isSetOff);
  }
  if (!isMarked || STARTS_WITH_LEGAL_FORM.test(tail)) return false;
  if (looksCorporate(tail, clues)) return looksPersonal(head, clues, false);
  return rest.isAddress && !describe(trimMarks(head)).isAddress && isNamedFirm(head, clues);
}

/** "Owner: Ann Lee" and "CEO, Acme Ltd". "Mgr. Jan Novak" is a name with its degree. */
function endsTitle(head, tail, lastWord, clues) {
  const followsRole = is(lastWord, 'role') && !is(lastWord, 'honorific');
  if (
    followsRole &&
    !startsWithConnector(tail) &&
    looksPersonal(tail, clues, /[.:] ?$/.test(head) || isLowerCase(head))
  )
    return true;
  return MARK.test(head) && looksCorporate(tail, clues);
}

/** "Hofmeister" ends in a role and is one name, where "LeeManager" has lost a space. */
const isOneWord = (first, second) =>
  first.end === second.start &&
  (isLowerCase(second.text[0]) || isCapitals(first.text + second.text));

/** The two parts of a text that passes from one field to another. */
function splitOnce(text, clues) {
  const legalEnd = endOfLegalForm(fold(text));
  if (legalEnd > 8 && describe(text.slice(legalEnd)).isAddress) {
    return [text.slice(0, legalEnd), text.slice(legalEnd)];
  }
  const words = wordsOf(text).slice(0, MAX_WORDS_BEFORE_SEAM + 1);
  for (let index = 1; index < words.length; index += 1) {
    const { key, start, end } = words[index];
    const [head, tail] = [text.slice(0, start), text.slice(start)];
    if (isOneWord(words[index - 1], words[index])) continue;
    const isAfterTitle = hasRole(words.slice(0, index));
    if (isAfterTitle && ['at', 'bei', 'chez'].includes(key) && !/^at.law/i.test(tail)) {
      return [head, text.slice(end)];
    }
    const isSeam = isAfterTitle
      ? endsTitle(head, tail, words[index - 1], clues)
      : endsNameOrCompany(head, tail, clues);
    if (isSeam) return [head, /\( ?$/.test(head) ? tail.replace(')', '') : tail];
  }
  return undefined;
}

function splitAtSeams(text, clues, seamsLeft = 2) {
  const parts = seamsLeft > 0 && splitOnce(text, clues);
  return parts ? [trimMarks(parts[0]), ...splitAtSeams(parts[1], clues, seamsLeft - 1)] : [text];
}

/** "Home" is a label in small print, and part of a name in large. */
const isLogoWord = ({ text }, line) =>
  line.size > 1.5 && /^[A-Za-z]{4,}$/.test(text) && text === line.text;

/** Cuts what is left of the lines into phrases, each of which can be one field. */
export function phrasesOf(lines, clues) {
  const phrases = lines.flatMap((line) =>
    mendSpaces(mendLookalikes(line.text))
      .split(/[|•·]|(?<=[a-z]) I (?=[a-z])/, MAX_PARTS_OF_LINE)
      .flatMap((part) => splitAtSeams(part.trim(), clues))
      .map(describe)
      .filter((phrase) => !saysNothing(phrase) || isLogoWord(phrase, line))
      .map((phrase, place) => ({ ...phrase, line, place })),
  );
  return phrases.slice(0, MAX_PHRASES);
}
