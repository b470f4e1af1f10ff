// How companies' names are compared.
import { foldSpelling } from '../schemas/text.js';
import { printedShape } from './misreadings.js';
import { wordSet, wordsOf } from './names.js';

const LEGAL_FORMS = wordSet(`ab ag aps as asa berhad bhd bv bvba co company corp corporation cv de
  doo eg ek eurl ev fze fzco gbr gmbh haftungsbeschrankt inc incorporated jsc kft kg kga kk limited
  llc llp lp lda ltd ltda mbh nv ohg oo oy oyj plc private pt pte pty pvt sa sarl sas sdn se sl slu
  sp spa spzo spzoo srl sro sti tbk ug z zrt ооо`);
const LEADING_FORMS = wordSet('ab as oy pt sarl sas sia uab ооо ао');
const EAST_ASIAN_FORMS = /株式会社|有限会社|股份有限公司|有限公司|\(株\)/g;
const FILLERS = wordSet('and und the et');

/** The printed shapes of the words of a company's name, without its legal form. */
export function companyWords(company) {
  if (!company?.trim()) return [];
  // The stops in S.p.A. and A/S join letters. The one in Pvt.Ltd parts words.
  const spelt = foldSpelling(company)
    .replace(EAST_ASIAN_FORMS, ' ')
    .replace(/\b([a-z])[./] ?(?=[a-z]\b)/g, '$1');
  const words = wordsOf(spelt).filter((word) => !FILLERS.has(word));
  while (words.length > 1 && LEGAL_FORMS.has(words[words.length - 1])) words.pop();
  if (words.length > 1 && LEADING_FORMS.has(words[0])) words.shift();
  return words.length > 0 ? words.map(printedShape) : [spelt.replace(/\s/g, '') || company.trim()];
}

/** The start of a company's name or of a domain, which every spelling that counts as it shares. */
export const stemOf = (text) => text.slice(0, 3);

const leads = (words, longer) => words.every((word, at) => word === longer[at]);

/** For two `companyWords`. People shorten "Kranbau Nord" to "Kranbau". */
export function isOneCompany(a, b) {
  if (a.length === 0 || b.length === 0) return false;
  const [joined, other] = [a.join(''), b.join('')];
  return joined === other || (stemOf(joined) === stemOf(other) && (leads(a, b) || leads(b, a)));
}
