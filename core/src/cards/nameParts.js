import { EAST_ASIAN, GENERATION, isInitials, isParticle } from './personName.js';
import { fold, isCapitals, isLowerCase } from './text.js';
import { isKnownAs } from './words.js';

/** In a Vietnamese name, which starts with the surname, "Van" is a middle name. */
const isSurnameFirst = ([first]) =>
  isKnownAs(fold(first), 'surname') && !isKnownAs(fold(first), 'given');

function properCase(token, index, tokens) {
  const capitals = [...token].filter(isCapitals).length;
  const isShouted = capitals > token.length / 2 && !/^(?:Mc|Mac|De|Di)[A-Z][a-z]/.test(token);
  if (!isShouted && !isLowerCase(tokens.join(''))) return token;
  const isUndottedInitials = /^(?:II+|IV|(?!NG|JR|SR|MD)[B-DF-HJ-NP-TV-XZ]{2,3})$/.test(token);
  if (/^(?:.\.)*.?$/.test(token) || isUndottedInitials) return token.toUpperCase();
  if (index > 0 && index < tokens.length - 1 && isParticle(token) && !isSurnameFirst(tokens))
    return token.toLowerCase();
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
export function givenAndFamily({ tokens: printedTokens, surnames }) {
  const tokens = printedTokens.map(properCase);
  if (tokens.length > 1 && EAST_ASIAN.test(tokens.join(''))) {
    return { first_name: tokens.slice(1).join(''), last_name: tokens[0] };
  }
  const start = surnames ? Math.max(1, tokens.length - surnames) : startOfSurname(tokens);
  return { first_name: tokens.slice(0, start).join(' '), last_name: tokens.slice(start).join(' ') };
}
