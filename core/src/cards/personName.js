import { isDegree, isSuffix, stripDegrees, stripHonorifics } from './credentials.js';
import { LETTER, fold, isCapitals, isLowerCase, trimMarks } from './text.js';
import { is, isKnownAs, wordsOf } from './words.js';

const NAME_TOKEN = new RegExp(
  `^[${LETTER}][${LETTER}'’-]*\\.?$|^(?:[${LETTER}]{1,2}\\.)+[${LETTER}]?$`,
);
const NICKNAME = / ["“(][^"”()]+["”)](?= [A-Z])/;
const GENERATION = /^(?:[JS]r\.?|II+|IV)$/i;
const EAST_ASIAN = /^[\u3040-\u9fff\uac00-\ud7af]+$/;
const MAX_TOKENS = 6;

export const isInitials = (token) => /^(?:[^. ]{1,2}\.)+[^. ]?$|^[^. ]$/.test(token);
const isParticle = (token) => isKnownAs(fold(token), 'particle');

/** Drops quotes and stray marks, and reads a digit inside a word as a letter. */
function clean(text) {
  const asLetter = (before, capital, small) => before + (isCapitals(before) ? capital : small);
  return trimMarks(text.replace(NICKNAME, '').replace(/["“”*°^`]|^['‘]|['’]$|^\d | \d$/g, ''))
    .replace(/([A-Za-z])0(?=[A-Za-z]|\b)/g, (_, before) => asLetter(before, 'O', 'o'))
    .replace(/([A-Za-z]{2})1(?=[A-Za-z])/g, (_, before) => asLetter(before, 'I', 'l'));
}

/** "K.V.Rao" becomes "K.V. Rao", and "Rao.K" becomes "Rao K". */
const spaceDots = (name) =>
  name
    .replace(/ \./g, '.')
    .replace(/\.+(?=[^. ]{3})/g, '. ')
    .replace(/([^. ]{3})\.+ ?/g, '$1 ');

function splitsInMailbox(first, last, mailbox) {
  const forms = [`${first}.${last}`, `${last}.${first}`, first[0] + last, `${first[0]}.${last}`];
  return (
    forms.includes(mailbox.replace(/[_-]/, '.')) || (mailbox === first && isKnownAs(first, 'given'))
  );
}

/** Parts a name whose space was lost, by its capitals, the e-mail address or known names. */
function unglue(token, emails) {
  const humped = token.replace(/\b(?!Mac)([A-Z][a-zà-ÿ]{2,})(?=[A-Z].{2})/g, '$1 ');
  const key = fold(token);
  if (humped !== token || isKnownAs(key, 'given', 'surname')) return humped;
  for (let end = key.length - 3; end >= 3; end -= 1) {
    const [first, last] = [key.slice(0, end), key.slice(end)];
    const isSpelt = emails.some((email) => splitsInMailbox(first, last, email.split('@')[0]));
    const isKnown = key.length > 8 && isKnownAs(first, 'given') && isKnownAs(last, 'surname');
    if (isSpelt || isKnown) return `${token.slice(0, end)} ${token.slice(end)}`;
  }
  return token;
}

/** Puts "Smith, John" in the order in which it is spoken. */
function inSpokenOrder(text) {
  const [, surname, given, rest] = /^([^,]+), ?([^,(]+)(.*)$/.exec(text) ?? [];
  if (!given || isSuffix(given)) return undefined;
  const [surnames, givenNames] = [surname.trim().split(' '), stripHonorifics(given).split(' ')];
  const isOneSurname = surnames.filter((token) => !isParticle(token)).length === 1;
  const startsGiven = (tokens) => isKnownAs(fold(tokens[0]), 'given');
  const isPlain = wordsOf(givenNames.join(' ')).every(
    (word) => word.tags.length === 0 || is(word, 'surname'),
  );
  const isInverted = startsGiven(givenNames)
    ? isOneSurname || !startsGiven(surnames)
    : isOneSurname && isPlain && givenNames.length < 3;
  return isInverted ? { text: `${given} ${surname}${rest}`, surnames: surnames.length } : undefined;
}

/** Reads a text as a person's name, without honorifics and degrees, if it has the form of one. */
export function readName(printed, emails) {
  const cleaned = clean(printed);
  const inverted = inSpokenOrder(stripHonorifics(cleaned));
  const text = inverted?.text ?? cleaned;
  const bare = stripHonorifics(text);
  const { name, hasDegree, note } = stripDegrees(bare);
  const spaced = spaceDots(name).trim();
  const wasGlued = !spaced.includes(' ');
  const tokens = (wasGlued ? unglue(spaced, emails) : spaced).split(' ').filter(Boolean);
  const isWellFormed =
    tokens.length <= MAX_TOKENS && tokens.every((token) => NAME_TOKEN.test(token));
  if (
    !isWellFormed ||
    (tokens.every(isInitials) && !EAST_ASIAN.test(tokens.join(''))) ||
    isDegree(name)
  )
    return undefined;
  return {
    tokens,
    text: tokens.join(' '),
    words: wordsOf(
      tokens.filter((token) => !isInitials(token) || /^m[dD]\.$/i.test(token)).join(' '),
    ),
    surnames: inverted?.surnames,
    hasHonorific: bare !== text || stripHonorifics(cleaned) !== cleaned,
    hasDegree,
    hasNote: Boolean(note) || (Boolean(inverted) && !isKnownAs(fold(tokens[0]), 'given')),
    wasGlued: wasGlued && tokens.length > 1,
  };
}

function properCase(token, index, tokens) {
  const capitals = [...token].filter(isCapitals).length;
  const isShouted = capitals > token.length / 2 && !/^(?:Mc|Mac|De|Di)[A-Z][a-z]/.test(token);
  if (!isShouted && !isLowerCase(tokens.join(''))) return token;
  const isUndottedInitials = /^(?:II+|IV|(?!NG|JR|SR|MD)[B-DF-HJ-NP-TV-XZ]{2,3})$/.test(token);
  if (/^(?:.\.)*.?$/.test(token) || isUndottedInitials) return token.toUpperCase();
  if (index > 0 && index < tokens.length - 1 && isParticle(token)) return token.toLowerCase();
  // Turkish has a dotted and a dotless i in both cases, which toLowerCase does not know.
  const isTurkish = /[İĞŞ]/.test(tokens.join(''));
  const lower = (letters) =>
    (isTurkish ? letters.replace(/I/g, 'ı') : letters).replace(/İ/g, 'i').toLowerCase();
  return token
    .replace(/([^'’.-])([^'’.-]*)/g, (_, first, rest) => first.toUpperCase() + lower(rest))
    .replace(/\bMc(.)/, (_, letter) => `Mc${letter.toUpperCase()}`);
}

/** The surname starts after the given names and initials, or at a particle. */
function startOfSurname(tokens) {
  const last = tokens.length - (GENERATION.test(tokens[tokens.length - 1]) ? 2 : 1);
  const isGiven = (token, index) =>
    !isParticle(token) &&
    (isInitials(token) ||
      isKnownAs(fold(token), 'given') ||
      tokens.slice(0, index).every(isInitials));
  let start = 1;
  while (start < last && isGiven(tokens[start], start)) start += 1;
  return start;
}

/** The first and last name, in proper case. In East Asian scripts the surname comes first. */
export function splitName({ tokens: printedTokens, surnames }) {
  const tokens = printedTokens.map(properCase);
  if (tokens.length > 1 && EAST_ASIAN.test(tokens.join(''))) {
    return { first_name: tokens.slice(1).join(''), last_name: tokens[0] };
  }
  const start = surnames ? Math.max(1, tokens.length - surnames) : startOfSurname(tokens);
  return { first_name: tokens.slice(0, start).join(' '), last_name: tokens.slice(start).join(' ') };
}
