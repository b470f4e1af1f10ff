import { LETTER, fold, isCapitals, isLowerCase, setOf, squash, trimMarks } from './text.js';
import { DEGREES } from './vocabulary/people.js';
import { isKnownAs, wordsOf } from './words.js';

const DEGREE_KEYS = setOf(DEGREES);
const NAME_TOKEN = new RegExp(
  `^[${LETTER}][${LETTER}'’-]*\\.?$|^(?:[${LETTER}]{1,2}\\.)+[${LETTER}]?$`,
);
const LEADING_WORD = /^(dipl\W{1,2}[a-zäöü-]+|[a-zż]+)(\.[ -]*|[ -]+|: ?)/i;

export const isInitials = (token) => /^(?:[^. ]{1,2}\.)+[^. ]?$|^[^. ]$/.test(token);
const isParticle = (token) => isKnownAs(fold(token), 'particle');

function stripHonorifics(text) {
  const match = LEADING_WORD.exec(text);
  const key = match && fold(match[1]);
  if (
    !key ||
    !(
      isKnownAs(key, 'honorific') ||
      /^dipl\W|^name$/.test(key) ||
      (/^(?:CA|Ar\.)/.test(match[0]) && key.length === 2)
    )
  )
    return text;
  return stripHonorifics(text.slice(match[0].length).replace(/^\(FH\) ?/, ''));
}

/** "Ma" and "Do" are surnames where "MA" and "D.O." are degrees. */
function isDegree(token, name) {
  const key = squash(token);
  if (!DEGREE_KEYS.has(key)) return false;
  return key.length > 2 || /\../.test(token) || (isCapitals(token) && !isCapitals(name));
}

function stripDegrees(text) {
  const [name, ...notes] = text.replace(/, ?([JS]r\b\.?|II+)/, ' $1').split(/ ?[,(] ?/);
  const tokens = name.split(' ');
  const firstDegree = tokens.findIndex(
    (token, index) =>
      index > 1 &&
      (isDegree(token, name) ||
        (token.length < 3 && isDegree(`${token}${tokens[index + 1] ?? ''}`, name))),
  );
  const note = notes[0]?.trim() ?? '';
  const isCredential =
    DEGREE_KEYS.has(squash(note.split(/[ /]/)[0])) ||
    /^(?:[A-Z][a-z]?\.){2}|^[A-Z]{3,5}\W*$/.test(note);
  return {
    name: firstDegree < 0 ? name : tokens.slice(0, firstDegree).join(' '),
    hasDegree: firstDegree >= 0 || isCredential,
    note: firstDegree >= 0 || isCredential ? '' : notes.join(' '),
  };
}

/** Parts a name whose space was lost, by its capitals, the e-mail address or a known given name. */
function unglue(token, emails) {
  const humped = token.replace(/([a-zà-ÿ]{3})([A-Z][a-zà-ÿ]{2}|[A-Z]{3})/g, (both, left, right) =>
    /Mac$/.test(left) ? both : `${left} ${right}`,
  );
  if (humped !== token) return humped;
  const key = fold(token);
  if (isKnownAs(key, 'given', 'surname')) return token;
  const mailboxes = emails.map((email) => email.split('@')[0]);
  for (let end = key.length - 3; end >= 3; end -= 1) {
    const [first, last] = [key.slice(0, end), key.slice(end)];
    const isSpelt = mailboxes.some(
      (mailbox) =>
        [`${first}${last}`, `${first[0]}${last}`].includes(mailbox.replace(/[._-]/, '')) &&
        (mailbox.length < key.length || /[._-]/.test(mailbox[end])),
    );
    const isKnown =
      isKnownAs(first, 'given') && (isKnownAs(last, 'surname') || mailboxes.includes(first));
    if (isSpelt || isKnown) return `${token.slice(0, end)} ${token.slice(end)}`;
  }
  return token;
}

/** Reads a text as a person's name, without honorifics and degrees, if it has the form of one. */
export function readName(printed, emails) {
  const text = trimMarks(
    printed.replace(/ ["“(][^"”()]+["”)](?= [A-Z])/, '').replace(/["“”*]|'$/g, ''),
  )
    .replace(
      /([A-Za-z])0(?=[A-Za-z]|\b)/g,
      (_, letter) => letter + (isCapitals(letter) ? 'O' : 'o'),
    )
    .replace(
      /([A-Za-z]{2})1(?=[A-Za-z])/g,
      (_, letters) => letters + (isCapitals(letters) ? 'I' : 'l'),
    );
  const bare = stripHonorifics(text);
  const { name, hasDegree, note } = stripDegrees(bare);
  const spaced = name
    .replace(/\.(?=[^. ]{3})/g, '. ')
    .replace(/([^. ]{3})\.(?=[^. ])/g, '$1 ')
    .replace(/([^. ]{3})\.(?= |$)/g, '$1')
    .replace(/ \./g, '.');
  const tokens = (spaced.includes(' ') ? spaced : unglue(spaced, emails))
    .split(' ')
    .filter(Boolean);
  const isWellFormed = tokens.length <= 6 && tokens.every((token) => NAME_TOKEN.test(token));
  if (!isWellFormed || tokens.every(isInitials)) return undefined;
  return {
    tokens,
    text: tokens.join(' '),
    words: wordsOf(
      tokens
        .filter(
          (token) => !isInitials(token) || (token.length > 2 && isKnownAs(squash(token), 'given')),
        )
        .join(' '),
    ),
    hasHonorific: bare !== text,
    hasDegree,
    hasNote: Boolean(note),
    isCompoundToken: !spaced.includes(' ') && tokens.length > 1,
  };
}

function properCase(token, index, tokens) {
  const capitals = [...token].filter(isCapitals).length;
  const isShouted = capitals > token.length / 2 && !/^(?:Mc|Mac|De|Di)[A-Z][a-z]/.test(token);
  const isWhispered = isLowerCase(tokens.join(''));
  if (!isShouted && !isWhispered) return token;
  if (
    isInitials(token) ||
    (/^(?:II+|IV|[^AEIOUY]{2,3})$/.test(token) && !/^(?:NG|JR|SR|MD)$/.test(token))
  )
    return token.toUpperCase();
  const isInside = index > 0 && index < tokens.length - 1;
  if (isInside && isParticle(token)) return token.toLowerCase();
  return token
    .toLowerCase()
    .replace(
      /(^mc|^|['’-])(.)/g,
      (_, lead, letter) => lead.replace('m', 'M') + letter.toUpperCase(),
    );
}

/** Where the surname starts: after the given names and initials, or at a particle. */
function startOfSurname(tokens) {
  const last = tokens.length - 1;
  let start = 1;
  const isGiven = (token) => isInitials(token) || isKnownAs(fold(token), 'given');
  const isStillGiven = () => isGiven(tokens[start]) || tokens.slice(0, start).every(isInitials);
  while (
    start < last &&
    !isParticle(tokens[start]) &&
    !/^(?:[JS]r\.?|II+)$/i.test(tokens[start + 1]) &&
    isStillGiven()
  )
    start += 1;
  return start;
}

/** The first and last name, in proper case. */
export function splitName(printedTokens) {
  const tokens = printedTokens.map(properCase);
  const start = startOfSurname(tokens);
  return { first_name: tokens.slice(0, start).join(' '), last_name: tokens.slice(start).join(' ') };
}
