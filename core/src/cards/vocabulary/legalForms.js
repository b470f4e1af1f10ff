// Matched against text that is folded to lower case, without accents.
const UNMISTAKABLE = [
  '[li1]td\\W{1,2}sti',
  '[li1]td[a]?',
  '[li]imited',
  'p[vt][tye]\\W{0,2}[li1]td',
  'pvt',
  '[il1]nc',
  'incorporated',
  'corp',
  'corporation',
  'l\\.?l\\.?[cp]',
  'pllc',
  'plc',
  'g?g?mbh',
  '(?:ges|g)\\. ?m\\. ?b\\. ?h',
  'ohg',
  'gbr',
  's\\.?a\\.?r\\.?l',
  'eurl',
  's\\.?r\\.?l',
  's\\.p\\.a',
  's\\.r\\.o',
  'sp\\W{0,2}z\\W{0,2}[o0]\\W{0,2}[o0]',
  'sp\\. ?[jk]',
  'spo[lt]ka',
  'p\\.?[pf]?\\.?h\\.?u',
  'f\\.?h\\.?u',
  'bvba',
  'oyj',
  'aps',
  'kft',
  'tnhh',
  'cong ?ty',
  'joint stock',
  'lda',
  'mbb',
  'partg',
  '^pt(?=\\. ?[a-z]{3})',
  'eireli',
  'unipessoal',
  'limitada',
  'sirketi',
  'spol',
  'opc',
  'srls',
  'sasu',
  's\\.?a\\.? de c\\.?v',
  'sdn\\W{0,2}bhd',
  'fz[ce]o?',
  'san\\W{1,2}(?:ve )?tic',
  '& ?co',
];
// These are also initials, states or degrees, so they count only at the end of a name, or dotted and alone.
const CLOSING = [
  'ag',
  'kg',
  'kgaa',
  'se',
  'ug',
  'e\\.? ?[vk]\\.',
  's[./]? ?a',
  's\\.?l\\.?u',
  'snc',
  'epp',
  'e\\.u',
  'hb',
  's\\.?a\\.?s',
  's\\.? ?l',
  's\\. ?c',
  '[bn]\\.? ?v',
  'ab',
  'a[./]? ?s',
  'asa',
  'oy',
  'co',
  'l\\.?p',
  'p\\.?c',
  'k\\.k',
  'd\\.o\\.o',
  'jsc',
  'gmbh',
];

/** The words that legal forms are made of. */
export const LEGAL_WORDS = `
ag akcyjna co corp cp cywilna eireli gmbh inc incorporated jawna joint jsc kg komandytowa lda
limitada limited llc llp ltd ltda mtv plc private pte pty pvt republic san spolka sti stock tic
tnhh ug unipessoal`;

const LEGAL_FORM = new RegExp(
  `(?:^|[^a-z0-9])(?:${UNMISTAKABLE.join('|')})(?![a-z0-9])\\.?|` +
    `[a-z](?:gmbh|ltd|llc|pvt|(?<!un)limited)(?![a-z])\\.?|` +
    `(?:[a-z)]{3},? |^(?=[a-z]\\.))(?:${CLOSING.join('|')})\\.?(?=$|, \\D*\\d)`,
  'g',
);

/** Where the last legal form in folded text ends, or 0 if there is none. */
export function endOfLegalForm(folded) {
  const last = [...folded.matchAll(LEGAL_FORM)].pop();
  return last ? last.index + last[0].length : 0;
}
