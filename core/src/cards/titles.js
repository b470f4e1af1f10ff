import { isDegree } from './credentials.js';
import { ranked, weigh } from './evidence.js';
import { distance } from './layout.js';
import { isTight, sizeRatio } from './neighbours.js';
import { joined, startsWithConnector } from './phrases.js';
import { brandMatch } from './resemblance.js';
import { restoreJobWords } from './spelling/jobWords.js';
import { isLowerCase, lastOf, trimMarks } from './text.js';
import { UNFINISHED } from './vocabulary/jobs.js';
import { BUSINESS_TAGS, count, is } from './words.js';

const ENDS_AS_OCCUPATION = /.{3}(?:er|or|ist|ian|eur|eute|log|ista)$/;

const ROLES_AT_END = ['professional', 'staff'];

const isPlain = (phrase) => !phrase.isAddress && !phrase.hasLegalForm;

/** Whether a phrase names a role, unlike "Master Builder Supplies" or "Mgr. Jan Novak". */
export function namesRole(phrase) {
  if (!phrase || phrase.hasLegalForm) return false;
  const { words } = phrase;
  const roles = words.filter(
    (word, index) =>
      (is(word, 'role') ||
        (index > 0 && word === lastOf(words) && ROLES_AT_END.includes(word.key))) &&
      !(index === 0 && is(word, 'honorific') && count(words, 'given', 'surname') > 0) &&
      !(index === 1 && words.length === 2 && is(words[0], 'given')) &&
      !(word.key === 'head' && /^(?:office|quarter)/.test(words[index + 1]?.key)),
  );
  // A street may be named after a president.
  const leadsAddress = () =>
    count(words, 'street', 'landmark') === 0 &&
    words
      .slice(0, words.indexOf(roles[0]))
      .every((word) => is(word, ...BUSINESS_TAGS) || isDegree(word.text));
  return roles.length > 0 && (!phrase.isAddress || leadsAddress());
}

/** Whether a phrase such as "Sales & Marketing" can stand for a title. */
export function namesFunction(phrase) {
  if (!phrase || !isPlain(phrase) || phrase.isSlogan) return false;
  const { words } = phrase;
  const functions = count(words, 'function');
  const isMostly = 2 * count(words, 'function', 'rank', 'connector') >= words.length;
  return functions > 0 && isMostly && count(words, 'unit', 'organisation') === 0;
}

function closenessToName(phrase, name) {
  if (!name) return 0;
  const [first, last] = [name.phrases[0], lastOf(name.phrases)];
  if (last.below === phrase || last.after === phrase) return 1;
  if (first.above === phrase || first.before === phrase || last.below?.below === phrase) return 0.7;
  return 0.5 / (1 + distance(last.line, phrase.line) / 8);
}

/** An occupation that the vocabulary lacks can be told by its ending and its place under the name. */
function looksLikeOccupation(phrase, name, clues) {
  const nameLine = name && lastOf(name.phrases);
  if (nameLine?.below !== phrase || !isTight(nameLine, phrase) || !isPlain(phrase)) return false;
  const word = lastOf(phrase.words);
  const isUnknown = word.tags.length === 0 && count(phrase.words, 'given') === 0;
  // In a language that the vocabulary lacks, place alone must do, once the company is elsewhere.
  const isForeign =
    clues.hasLegalName &&
    /[^ -~]/.test(phrase.text) &&
    !/[\d\u3040-\ud7af]/.test(phrase.text) &&
    phrase.words.every(({ tags }) => tags.length === 0);
  const fits = isForeign || (isUnknown && ENDS_AS_OCCUPATION.test(word.key));
  return fits && phrase.line.size < nameLine.line.size;
}

function scoreOf(phrase, name, clues) {
  const { words, line } = phrase;
  const closeness = closenessToName(phrase, name);
  const hasRole = namesRole(phrase);
  const isFunction =
    !hasRole && (namesFunction(phrase) || looksLikeOccupation(phrase, name, clues));
  if (!hasRole && !isFunction) return 0;
  return weigh([
    [3, hasRole],
    [-3.2, isFunction],
    [isFunction ? 4 : 5, closeness],
    [-3, !name && count(words, 'role', 'rank', 'function', 'connector') < words.length],
    [-3, !name && isLowerCase(phrase.text)],
    [-3.5, phrase.isSlogan],
    [-3, is(lastOf(words), 'organisation') && !is(lastOf(words), 'role')],
    [-3, brandMatch(words, clues.brands) > 0.85],
    [-2, line.size > 1.5 && line.size > name?.phrases[0].line.size],
    [-2, words.length > 8],
    [
      -4,
      /^(?:authori[sz]ed|specialist|expert|member|leader)\S* (?:in|for|fdic|sipc|finra|of the)\b|^an? /i.test(
        phrase.text,
      ),
    ],
  ]);
}

/** Whether a title runs on from `upper` to `lower`. */
function continues(upper, lower) {
  if (!isPlain(upper) || !isPlain(lower) || !isTight(upper, lower)) return false;
  if (is(lastOf(upper.words), 'connector') && lastOf(upper.words).text !== 'I') return true;
  if (startsWithConnector(lower.text)) return true;
  const onlyQualifies = upper.words.every((word) => is(word, 'rank', 'function'));
  if (onlyQualifies && !namesRole(upper) && namesRole(lower) && lower.words.length < 3) return true;
  if (upper.runsOn === '-' && isLowerCase(lower.text[0])) return true;
  const isOneSetting =
    sizeRatio(upper, lower) > 0.75 && count([...upper.words, ...lower.words], 'organisation') === 0;
  const breaksOff =
    UNFINISHED.has(lastOf(upper.words).key) && count(lower.words, ...BUSINESS_TAGS) > 0;
  const leadsToRole =
    lower.words.length === 1 && namesRole(lower) && !namesRole(upper) && is(upper.words[0], 'rank');
  if (isOneSetting && (breaksOff || leadsToRole)) return true;
  const isDepartment = lower.words.every((word) => is(word, ...BUSINESS_TAGS, 'connector'));
  return upper.runsOn && isDepartment && count(lower.words, 'organisation') === 0;
}

function tidy(text) {
  return trimMarks(
    restoreJobWords(text)
      .replace(/^(?:title|designation|position) ?: ?/i, '')
      .replace(
        /[ ,(-]+(?:nr |ca )?(?:lic|licen[cs]e|licencji|dre|bre|nmls)\b\W*(?:no\W*)?\w*\d.*$/i,
        '',
      )
      .replace(/(?<=[a-z]{3})[ ,(]+(?:[BM]\. ?(?:E|A|Sc|Tech|Com)\b|Ph\.? ?D\b|MBA\b).*$/, '')
      .replace(/([a-z]{3})(?=[A-Z][a-z]{2})/g, '$1 ')
      .replace(/^\((.*)\)$/, '$1'),
  );
}

/** The job title that belongs to the name, as `{text, phrases, score}`. */
export function findTitle(phrases, name, clues) {
  const candidates = phrases.map((phrase) => ({ phrase }));
  const hasLegalName = phrases.some((phrase) => phrase.hasLegalForm);
  const [best] = ranked(candidates, ({ phrase }) =>
    scoreOf(phrase, name, { ...clues, hasLegalName }),
  );
  if (!best) return undefined;
  const { phrase, score } = best;
  const { above, below } = phrase;
  const parts = [
    phrases.includes(above) && continues(above, phrase) && above,
    phrase,
    phrases.includes(below) && continues(phrase, below) && below,
  ].filter(Boolean);
  // "Founder | CEO" is one title, though the bar parts it like two fields.
  const twin = phrase.after?.line === phrase.line && namesRole(phrase.after) && phrase.after;
  if (twin && parts.length === 1) {
    return { text: tidy(`${phrase.text} | ${twin.text}`), phrases: [phrase, twin], score };
  }
  return { text: tidy(joined(parts)), phrases: parts, score };
}
