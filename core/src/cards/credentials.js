import { fold, isCapitals, setOf, squash } from './text.js';
import { DEGREES, SPOKEN_HONORIFICS } from './vocabulary/people.js';
import { isKnownAs } from './words.js';

const DEGREE_KEYS = setOf(DEGREES);
const NEEDS_NO_DOT = setOf(SPOKEN_HONORIFICS);
const LEADING_WORD = /^\(?([a-zżçğöş]+)(?:\.\)?[ -]*|\)?[ -]+)/i;
const COMPOUND_HONORIFIC =
  /^(?:(?:(?:Eng|Arq)\.?[oa]?\.?|Lic\.|Av\.|Sra\.) (?=\D+ \D+$)|i\. ?[AV]\. |ppa\. |[Dd]ipl\W{1,2}[A-Za-zäöü-]+\W+|Dott\.ssa |\(FH\) ?|CA\.? |Ar\. ?|Name ?: ?|mgr ?inz\W*|n\. ?(?=med|wet)|med |h\. ?c\. ?|r\. ?pr\. ?)/;
const SHAPE_OF_DEGREE = /^(?:[A-Z][a-z]?\.){2}|^[BM]\. ?[A-Z][a-z]+|^[A-Z]{3,7}\W*$/;

/** The text after any forms of address. "Phil." is a title, and "Phil" a name. */
export function stripHonorifics(text) {
  const compound = COMPOUND_HONORIFIC.exec(text);
  if (compound) return stripHonorifics(text.slice(compound[0].length));
  const [lead, word] = LEADING_WORD.exec(text) ?? [];
  const key = fold(word ?? '');
  const isHonorific = isKnownAs(key, 'honorific') && (lead.includes('.') || NEEDS_NO_DOT.has(key));
  return isHonorific ? stripHonorifics(text.slice(lead.length)) : text;
}

/** Whether a text opens with a degree, as in "M.Tech., Ph.D". */
export function opensWithDegree(text) {
  const [first, second = ''] = text.split(/[ ,(/]+/);
  return isDegree(first) || (/^..?\.$/.test(first) && isDegree(first + second));
}

export const isDegree = (text) => DEGREE_KEYS.has(squash(text));

/** Whether what follows a name's comma is a degree or "Jr.", and so no given name. */
export function isSuffix(text) {
  const isSetAsName = /^ ?[A-Z][a-z]{1,2}$/.test(text) && !/phd|[bm]sc|esq/i.test(text);
  return /^ ?(?:[JS]r\b|II+)/.test(text) || (opensWithDegree(text.trim()) && !isSetAsName);
}

/** "Ma" and "Do" are surnames where "MA" and "D.O." are degrees. */
function startsDegrees(tokens, index) {
  const [name, token] = [tokens.slice(0, index).join(' '), tokens[index]];
  const isWholeName = /[ .]./.test(name) && /[^ .]{3}/.test(name);
  const isLong = squash(token).length > 2;
  if (index === 0 || !opensWithDegree(tokens.slice(index).join(' '))) return false;
  if (!isWholeName) return isLong && token.includes('.');
  return isLong || token.includes('.') || (isCapitals(token) && !isCapitals(name));
}

/** Parts a name from what follows it: degrees, or a `note` of any other kind. */
export function stripDegrees(text) {
  const [lead, ...remarks] = text
    .replace(/, ?([JS]r\b|II+)/, ' $1')
    .replace(/([a-z]{3}\.?|[A-Z]{3}\.)((?:[BMD]\.[A-Z]|Ph\.D|M\.?B\.?B))/, '$1 $2')
    .split(/[ ,(]*[,(] ?/);
  const tokens = lead.split(' ');
  const end = tokens.findIndex((_, index) => startsDegrees(tokens, index));
  if (end > 0) return { name: tokens.slice(0, end).join(' '), hasDegree: true };
  const note = remarks.join(' ');
  const hasDegree = opensWithDegree(note) || SHAPE_OF_DEGREE.test(remarks[0] ?? '');
  return { name: lead, hasDegree, note: hasDegree ? '' : note };
}
