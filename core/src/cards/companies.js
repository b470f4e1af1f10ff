import { groupCompanyLines, isGeneric, isList, wordsIn } from './companyLines.js';
import { illegibility } from './confidence.js';
import { opensWithDegree, stripDegrees } from './credentials.js';
import { ranked, weigh } from './evidence.js';
import { isSlogan, joined } from './phrases.js';
import { brandMatch } from './resemblance.js';
import { blur, clamp, fold, isLowerCase, lastOf, squash, trimMarks } from './text.js';
import { namesRole } from './titles.js';
import { endOfLegalForm } from './vocabulary/legalForms.js';
import { count, is } from './words.js';

const REMARK =
  /^\(|^by |\b(?:(?:unit|division|subsidiary|member|part) of|iso ?\d|an? .* company$|formerly|licen[cs]|hours\b|horario|offnungszeiten|cam ?scanner)/i;
const PUBLIC_BODY = /^(?:government|govt\.?|city|county|state) of |. office$/i;

/** Whether the logo's word comes back in another line, as it does in the legal name. */
function isEchoed(parts, phrases) {
  const own = wordsIn(parts).find(
    (word) => word.key.length > 2 && !isGeneric(word) && !is(word, 'place'),
  );
  const others = phrases.filter((phrase) => !parts.includes(phrase) && !phrase.isAddress);
  return wordsIn(others).some(({ key }) => key === own?.key);
}

/** Whether it only says what the logo above it is, or what the doctor above it does. */
function isDescription(parts, phrases) {
  const [{ above, line }, words] = [parts[0], wordsIn(parts)];
  if (!above || !words.every((word) => isGeneric(word) || is(word, 'everyday'))) return false;
  if (!phrases.includes(above))
    return stripDegrees(above.text).hasDegree && count(words, 'organisation') === 0;
  return !above.isAddress && above.line.size > 1.25 * line.size && !above.words.every(isGeneric);
}

function scoreOf({ parts, text, isPersonsMark }, phrases, clues) {
  const words = wordsIn(parts);
  const [first, last] = [parts[0], lastOf(parts)];
  const size = Math.max(...parts.map((part) => part.line.size));
  const letters = squash(text).replace(/\d/g, '').length;
  const brand = brandMatch(words, clues.brands);
  if ((letters < 2 || isPersonsMark) && brand < 1) return 0;

  const isBrand = brand > 0.85;
  const hasLegalForm = parts.some((part) => part.hasLegalForm);
  const isPublicBody = PUBLIC_BODY.test(text);
  const isOrganisation = count(words, 'organisation') > 0 || isPublicBody;
  const saysWhatItIs = isOrganisation || hasLegalForm;
  const namesTrade = count(words, 'trade', 'function') > 0;
  const hasOwnName = isBrand || isPublicBody || / of /i.test(text) || !words.every(isGeneric);
  const smallWords = words.filter((word) => isLowerCase(word.text) && !is(word, 'connector'));
  return weigh([
    [0.6, true],
    [hasOwnName ? 6 : 3, hasLegalForm],
    [2.5, isOrganisation],
    [1, namesTrade && !isOrganisation],
    [5, brand],
    [3, brandMatch(words, clues.mailboxBrands)],
    [1.2, isEchoed(parts, phrases)],
    [2.5, clamp(size - 1, -0.5, 1)],
    [0.3, parts.length - 1],
    [0.7, saysWhatItIs && last.below?.isAddress],
    [-0.01, first.line.index],
    [-2.5, !hasOwnName],
    [-2.5, !isBrand && !hasLegalForm && isDescription(parts, phrases)],
    [-4, illegibility(first.line)],
    [-7, first.isAddress],
    [-4, !isBrand && !hasLegalForm && isSlogan(text, words)],
    [-3, !is(lastOf(words), 'organisation') && !/ of /i.test(text) && namesRole(first)],
    [-4, !saysWhatItIs && !namesTrade && words.length > 1 && namesRole(last.below)],
    [-3, !saysWhatItIs && first.line.text.includes('|') && count(words, 'label') > 0],
    [
      -3.5,
      (words.length > 1 && is(lastOf(words), 'unit')) ||
        (/^\S+ (?:of|de|für) /i.test(text) && is(words[0], 'unit')),
    ],
    [-2, !hasLegalForm && smallWords.length > 1],
    [-3, isList(text)],
    [-1.5, !saysWhatItIs && !isBrand && last.runsOn === ','],
    [-0.7, Math.max(0, words.length - 6)],
    [-1.5, letters < 4 && brand === 0],
    [-2.5, !isBrand && /\d{3}|:/.test(text)],
    [-5, REMARK.test(fold(text))],
    [-2, !saysWhatItIs && !namesTrade && brand < 0.5 && size < 1.5 && is(words[0], 'given')],
    [-2, !hasLegalForm && !isBrand && first.line.text.split(/[•·]/).length > 2],
    [-2, !saysWhatItIs && size < 1.3 && first.above?.isAddress],
    [-3, !saysWhatItIs && !isBrand && opensWithDegree(text)],
  ]);
}

/** A logo's mark is read as a letter before the name that the domain gives. */
function withoutLogoMark(text, { brands }) {
  const [, mark, name] = /^(\S) (\S{4}.*)$/.exec(text) ?? [];
  const startsBrand = (start) =>
    brands.some((brand) => brand.startsWith(blur(squash(start)).slice(0, 4)));
  return mark && startsBrand(name) && !startsBrand(text) ? name : text;
}

function monogramsOf({ words }) {
  const initials = words.map(({ key }) => key[0]);
  return [initials.join(''), initials.slice(0, 2).join(''), initials[0] + lastOf(initials)];
}

function tidy(text) {
  const name = text.replace(/^(?:m\/s\.?|company ?:) ?/i, '').replace(/["“”]/g, '');
  const legalEnd = endOfLegalForm(fold(name));
  const hasRemark = legalEnd > 8 && /^ ?[,(-]/.test(name.slice(legalEnd));
  return trimMarks(hasRemark ? name.slice(0, legalEnd) : name);
}

/** The company among the phrases that no other field took, as `{text, phrases, score}`. */
export function findCompany(phrases, name, clues) {
  const candidates = groupCompanyLines(phrases, clues).map((parts) => ({
    parts,
    text: withoutLogoMark(joined(parts), clues),
    isPersonsMark: name && monogramsOf(name).includes(fold(joined(parts))),
  }));
  const [best] = ranked(candidates, (candidate) => scoreOf(candidate, phrases, clues));
  return best && { text: tidy(best.text), phrases: best.parts, score: best.score };
}
