// How people's and companies' names are compared.
import { foldSpelling, fullName } from '../schemas/text.js';
import { printedShape } from './misreadings.js';

const wordSet = (text) => new Set(text.split(/\s+/));

const LEGAL_FORMS = wordSet(`ab ag aps as asa berhad bhd bv bvba co company corp corporation cv de
  doo eg ek eurl ev fze fzco gbr gmbh haftungsbeschrankt inc incorporated jsc kft kg kga kk limited
  llc llp lp lda ltd ltda mbh nv ohg oo oy oyj plc private pt pte pty pvt sa sarl sas sdn se sl slu
  sp spa spzo spzoo srl sro sti tbk ug z zrt ооо`);
const LEADING_FORMS = wordSet('ab as oy pt sarl sas sia uab ооо ао');
const EAST_ASIAN_FORMS = /株式会社|有限会社|股份有限公司|有限公司|\(株\)/g;
const FILLERS = wordSet('and und the et');
const MALE_TITLES = wordSet('mr herr');
const FEMALE_TITLES = wordSet('mrs ms frau');
const TITLES = new Set(['dr', 'prof', ...MALE_TITLES, ...FEMALE_TITLES]);

export const wordsOf = (text) =>
  foldSpelling(text)
    .split(/[\s!-&(-/:-@[-`{-~\u2010-\u2027]+/)
    .map((word) => word.replace(/'/g, ''))
    .filter(Boolean);

const nameWords = (person) => wordsOf(fullName(person)).filter((word) => !TITLES.has(word));

/** The company's name without its legal form, or '' when it has none. */
export function companyCore({ company }) {
  // The stops in S.p.A. and A/S join letters. The one in Pvt.Ltd parts words.
  const spelt = foldSpelling(company)
    .replace(EAST_ASIAN_FORMS, ' ')
    .replace(/\b([a-z])[./] ?(?=[a-z]\b)/g, '$1');
  const words = wordsOf(spelt).filter((word) => !FILLERS.has(word));
  while (words.length > 1 && LEGAL_FORMS.has(words[words.length - 1])) words.pop();
  if (words.length > 1 && LEADING_FORMS.has(words[0])) words.shift();
  return words.join('') || spelt.replace(/\s/g, '');
}

/** Equal across accents, legal forms, punctuation and swapped names. Every name match shares it. */
export function looseNameKey(person) {
  if (!person.company?.trim()) return null;
  const name = nameWords(person).sort().join('') || foldSpelling(fullName(person)).trim();
  return name ? `${name}|${companyCore(person)}` : null;
}

const hasTitle = (person, titles) => wordsOf(fullName(person)).some((word) => titles.has(word));
const areMrAndMrs = (a, b) => hasTitle(a, MALE_TITLES) && hasTitle(b, FEMALE_TITLES);

export const titlesDiffer = (a, b) => areMrAndMrs(a, b) || areMrAndMrs(b, a);

// Jan and Jon, or Mario and Maria, are two people. Only shapes that a scan confuses are forgiven.
const looksSame = (a, b) => printedShape(a) === printedShape(b);

const isInitialOf = (initial, word) => initial.length === 1 && word.startsWith(initial);
const shareInitial = (a, b) => isInitialOf(a, b) || isInitialOf(b, a);

/** Takes the words that `isPair` pairs off out of both lists. */
function unpaired([words, otherWords], isPair) {
  const others = [...otherWords];
  const left = words.filter((word) => {
    const at = others.findIndex((other) => isPair(word, other));
    if (at >= 0) others.splice(at, 1);
    return at < 0;
  });
  return [left, others];
}

/** For each of the two, the words of the name that the other's name lacks. */
export const differingWords = (a, b) => unpaired([nameWords(a), nameWords(b)], looksSame);

/** True unless one name is the other, or a part or the initials of it. */
export function namesDiffer(a, b) {
  if (titlesDiffer(a, b)) return true;
  const [wordsOfA, wordsOfB] = [nameWords(a), nameWords(b)];
  if (wordsOfA.join('') === wordsOfB.join('')) return false;
  const differing = differingWords(a, b);
  // "A. Berg" and "B. Adams" fit each other's initials and share no name.
  const sharesNothing = differing[0].length === wordsOfA.length;
  const spellsOut = (words) => words.length > 1 && words.some((word) => word.length > 1);
  if (sharesNothing && differing.every(spellsOut)) return true;
  return unpaired(differing, shareInitial).every((words) => words.length > 0);
}
