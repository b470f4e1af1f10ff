import { isDegree, isSuffix, stripDegrees, stripHonorifics } from './credentials.js';
import { LETTER, fold, isCapitals, isLowerCase, trimMarks } from './text.js';
import { is, isKnownAs, wordsOf } from './words.js';

const NAME_TOKEN = new RegExp(
  `^'t$|^[${LETTER}][${LETTER}'’-]*\\.?$|^(?:[${LETTER}]{1,2}\\.)+[${LETTER}]?$`,
);
const NICKNAME = / ["“(][^"”()]+["”)](?= [A-Za-z])/;
export const EAST_ASIAN = /^[\u3040-\u9fff\uac00-\ud7af]+$/;
export const GENERATION = /^(?:[JS]r\.?|II+|IV)$/i;
const MAX_TOKENS = 6;

export const isInitials = (token) => /^(?:[^. ]{1,2}\.)+[^. ]?$|^[^. ]$/.test(token);
export const isParticle = (token) => isKnownAs(fold(token), 'particle');

/** Drops a nickname, quotes and stray marks. */
function clean(text) {
  return trimMarks(
    text.replace(NICKNAME, '').replace(/["“”*°^`]|^['‘]|['’]$|^\d | \d$|\b_|_\b/g, ''),
  );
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

/** "DUPONT Marie" marks its surname by capitals. */
function withComma(text) {
  const [first, second, ...others] = text.split(' ');
  const isMarked =
    second &&
    others.length === 0 &&
    /^[^.,]{3,}$/.test(first) &&
    isCapitals(first) &&
    !isCapitals(second);
  return isMarked && isKnownAs(fold(second), 'given') && !isKnownAs(fold(first), 'given')
    ? `${first}, ${second}`
    : text;
}

/** Most type without serifs has one shape for I and l, and a name's capitals tell them apart. */
function withIOrL(token, _, tokens) {
  const name = tokens.join('');
  if (isCapitals(name) || isLowerCase(name) || isParticle(token)) return token;
  return token.replace(/^AI$/, 'Al').replace(/^l(?!['’])/, 'I');
}

/** Reads a text as a person's name, without honorifics and degrees, if it has the form of one. */
export function readName(printed, emails) {
  const cleaned = clean(printed);
  const inverted = inSpokenOrder(withComma(stripHonorifics(cleaned)));
  const text = inverted?.text ?? cleaned;
  const bare = stripHonorifics(text);
  const { name, hasDegree, note } = stripDegrees(bare);
  const spaced = spaceDots(name).trim();
  const wasGlued = !spaced.includes(' ');
  const tokens = (wasGlued ? unglue(spaced, emails) : spaced)
    .split(' ')
    .filter(Boolean)
    .map(withIOrL);
  const isWellFormed =
    tokens.filter((token) => !isParticle(token)).length <= MAX_TOKENS &&
    tokens.every((token) => NAME_TOKEN.test(token));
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
      tokens
        .filter((token, index) => index < 2 || !GENERATION.test(token))
        .filter((token) => !isInitials(token) || /^m[dD]\.$/i.test(token))
        .join(' '),
    ),
    surnames: inverted?.surnames,
    hasHonorific: bare !== text || stripHonorifics(cleaned) !== cleaned,
    hasDegree,
    hasNote: Boolean(note) || (Boolean(inverted) && !isKnownAs(fold(tokens[0]), 'given')),
    wasGlued: wasGlued && tokens.length > 1,
  };
}
