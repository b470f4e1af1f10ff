// Invented lines such as cards print. Many words are garbled, so that the network learns to look and not to guess.
import { allFakers, faker } from '@faker-js/faker';
import { ALPHABET, withoutAccent } from '../../app/src/native/reader/alphabet.js';
import { COUNTRY_ENDINGS, MAIL_HOSTS } from '../../core/src/cards/vocabulary/internet.js';
import { LANGUAGES } from '../../core/src/cards/vocabulary/languages/index.js';
import { LEGAL_WORDS } from '../../core/src/cards/vocabulary/legalForms.js';
import { TRADES } from '../../core/src/cards/vocabulary/trades.js';
import { between, chance, pick, weighted } from './random.js';

const LOCALES = 'en en en_GB en_IN en_IN de de fr es pt_BR pl pl tr tr cs_CZ sv da it nl hu vi';
const ACCENTED = ALPHABET.filter((letter) => letter !== withoutAccent(letter));
const SMALL = 'abcdefghijklmnopqrstuvwxyziiljtfrnm';
const LEGAL_FORMS =
  'Pvt. Ltd.|(P) Ltd.|Co., Ltd.|Inc.|LLC|GmbH & Co. KG|Sp. z o.o.|s.r.o.|S.p.A.|S.L.|B.V.|A/S|A.Ş.|Ltd. Şti.|Ltda.';
const wordsIn = (lists) => lists.join(' ').match(/\p{L}{2,}/gu);
const WORDS = [[TRADES, LEGAL_WORDS], ...LANGUAGES.map(({ words }) => Object.values(words))].map(
  wordsIn,
);

const some = (least, most, make, separator = '') =>
  faker.helpers.multiple(make, { count: { min: least, max: most } }).join(separator);
const perhaps = (probability, text) => (chance(probability) ? text : '');
const titled = (word) => word[0].toUpperCase() + word.slice(1);
const digits = (pattern) => faker.helpers.replaceSymbols(pattern);
const labelled = (labels, text) =>
  perhaps(0.55, pick(labels) + pick([': ', ': ', ' ', '. ', '.: ', ' : ', ':', ' - ', ' | '])) +
  text;
const garbled = (text) =>
  text.replace(/[a-z]/g, (letter) => (chance(0.15) ? some(0, 2, () => pick(SMALL)) : letter));
const accented = (text) =>
  text.replace(/[a-z]/gi, (letter) => {
    const twins = ACCENTED.filter((it) => withoutAccent(it) === letter);
    return twins.length > 0 && chance(0.1 + 0.03 * twins.length) ? pick(twins) : letter;
  });

function inAddress(local) {
  const word = pick([local.person.firstName(), local.person.lastName(), local.word.noun()]);
  const plain = [...word.toLowerCase()]
    .map(withoutAccent)
    .join('')
    .replace(/[^a-z]/g, '');
  return chance(0.2) || !plain ? some(1, 4, () => pick(SMALL)) : plain;
}

function domain(local) {
  const ending = pick([...COUNTRY_ENDINGS]);
  const owner = some(1, chance(0.3) ? 2 : 1, () => inAddress(local), pick(['', '', '-', '.']));
  const endings = ['com', 'com', pick(['net', 'org', 'edu']), ending, ending, `co.${ending}`];
  return `${owner}${perhaps(0.05, digits('##'))}.${pick(endings)}`;
}

function email(local) {
  const mailbox =
    perhaps(0.25, pick(SMALL) + pick(['', '', '.'])) +
    some(1, 2, () => inAddress(local), pick(['.', '.', '.', '_', '-', ''])) +
    perhaps(0.2, digits(pick(['#', '##', '####', '_##', '.###'])));
  const host = chance(0.2) ? `${pick(['gmail', 'yahoo', ...MAIL_HOSTS])}.com` : domain(local);
  return labelled(['E', 'e', 'E-mail', 'Email', 'e-mail', 'E-Mail', 'Mail'], `${mailbox}@${host}`);
}

function phone(local) {
  const groups = some(2, 4, () => digits('#'.repeat(between(2, 6))), pick([...'   -./', ' - ']));
  return labelled(
    ['T', 'M', 'F', 't', 'm', 'Tel', 'tel', 'Mob', 'Fax', 'Ph', 'Phone', 'Cell', '(O)', 'Mobile'],
    chance(0.3) ? local.phone.number() : digits(pick(['+## ', '+## (0)', '(0##) ', ''])) + groups,
  );
}

const KINDS = {
  email,
  phone,
  website: (local) =>
    labelled(['W', 'Web'], pick(['www.', 'www.', 'www.', '', 'https://']) + domain(local)) +
    perhaps(0.15, pick(['/', '/', '/~']) + inAddress(local)),
  name: (local) => local.person.fullName(),
  job: (local) => pick([local.person.jobTitle(), local.company.catchPhrase()]),
  company: (local) =>
    chance(0.5)
      ? local.company.name()
      : `${titled(inAddress(local))} ${pick(LEGAL_FORMS.split('|'))}`,
  place: ({ location }) =>
    pick([location.streetAddress(chance(0.3)), `${location.zipCode()} ${location.city()}`]),
  words() {
    const words = pick(WORDS);
    const word = () => pick([titled, titled, titled, titled, String])(pick(words));
    return some(1, 3, word, pick([' ', ' ', ' ', ' ', ', ', ' & ', '. ', ' / ', '-']));
  },
  initials(local) {
    const initials = some(1, 4, () => pick(SMALL.toUpperCase()), pick(['', '', '.', '. ']));
    const word = titled(inAddress(local));
    return pick([initials, `${initials} ${word}`, `${initials}. ${word}`, `${word} (${initials})`]);
  },
  houseNumber: (local) =>
    pick(['No.', 'No. ', '# ', '']) +
    some(1, 4, () => digits(pick(['#', '##', '###', '#?', '?'])), pick('-/')) +
    `${pick([', ', ','])}${local.location.street()},`,
  jumble: () => some(3, 12, () => pick(ALPHABET.slice(0, 72))),
};
const ADDRESSES = { email: 22, website: 5, phone: 14, jumble: 3 };
const PROSE = { name: 14, job: 8, company: 7, place: 9, words: 16, initials: 5, houseNumber: 2 };

/** One item of a line, such as a name or a labelled number. */
export function inventItem() {
  const kind = weighted({ ...ADDRESSES, ...PROSE });
  const local = allFakers[pick(LOCALES.split(' '))];
  local.seed(faker.number.int(2 ** 31));
  const plain = KINDS[kind](local).slice(0, 44);
  const text = chance(0.2) ? garbled(plain) : plain;
  if (kind in ADDRESSES) return chance(0.08) ? text.toUpperCase() : text;
  const cased = chance(0.3) ? text.toLocaleUpperCase(local === allFakers.tr ? 'tr' : 'en') : text;
  return chance(0.15) ? accented(cased) : cased;
}

const SCRIPTS = { jp: 'ja', kr: 'ko', arabic: 'ar', thai: 'th', devanagari: 'ne' };

/** Words in a script that the network is to pass over, and the font `family` that has it. */
export function inventForeign() {
  const script = pick(['jp', 'jp', ...Object.keys(SCRIPTS)]);
  const [first, last] = { jp: [0x4e00, 0x9fa0], devanagari: [0x905, 0x94d] }[script] ?? [];
  const local = allFakers[SCRIPTS[script]];
  local.seed(faker.number.int(2 ** 31));
  const word = () =>
    script === 'devanagari' || (first && chance(0.4))
      ? some(2, 6, () => String.fromCodePoint(Math.floor(between(first, last))))
      : pick([local.person.fullName(), local.location.city()]).replace(/[!-~]/g, '');
  return { text: some(1, 2, word, ' '), family: `noto-sans-${script}` };
}
