import { fullName } from '../../schemas/text.js';
import { weigh } from '../evidence.js';
import { givenAndFamily } from '../nameParts.js';
import { readName } from '../personName.js';
import { found, squash } from '../text.js';
import { propertiesOf, splitAt } from './properties.js';

const NOT_FOR_CALLS = /fax|faks|pager/i;
const FIRM = / (?:gmbh|ltda?|lda|inc|llc|corp|limited)\b/i;
const NAMES_A_FIRM =
  /^(?:X-ABSHOWAS:COMPANY|(?:X-ADDRESSBOOKSERVER-)?KIND:(?:ORG|GROUP|LOCATION))/i;

const unescape = (text) =>
  text
    .replace(/\\(.)/g, (_, escaped) => (/n/i.test(escaped) ? ' ' : escaped))
    .replace(/\s+/g, ' ')
    .trim();
const partsOf = (value = '') => splitAt(';', value).map(unescape);

function preference({ parameters }) {
  // Version 4 ranks from PREF=1, the most preferred, to 100.
  const [isPreferred, rank = 1] = /pref(?:=([1-9]\d*))?/i.exec(parameters) ?? [];
  return weigh([
    [8, /cell|mobil|iphone|handy/i.test(parameters)],
    [3 + 1 / rank, Boolean(isPreferred)],
    [0.002, /work/i.test(parameters)],
    [-0.002, /home/i.test(parameters)],
  ]);
}

function nameFrom(structured, formatted = '') {
  const [last, first, middle] = partsOf(structured);
  if (first && last)
    return { first_name: [first, middle].filter(Boolean).join(' '), last_name: last };
  const spoken = unescape(formatted) || first || last;
  return spoken ? givenAndFamily(readName(spoken, []) ?? { tokens: spoken.split(' ') }) : {};
}

/** Whether the name is only the firm's, which generators that insist on a name put there. */
function isFirmsName(name, organisation, title) {
  const isOrganisation = [organisation[0], organisation.join('')]
    .map(squash)
    .includes(squash(name));
  return Boolean(squash(name)) && (isOrganisation ? !title : FIRM.test(name));
}

/**
 * Reads a vCard, MECARD or BIZCARD. Gives the `fields`, its further `phones` and `emails`, its postal
 * `address`, and as `spare` what else it says.
 */
export function readContactCode(code) {
  const properties = propertiesOf(code)
    .filter(({ parameters, value }) => value.trim() && !NOT_FOR_CALLS.test(parameters))
    .sort((a, b) => preference(b) - preference(a));
  const raw = (wanted) =>
    properties.filter(({ name }) => name === wanted).map(({ value }) => value);
  const values = (wanted) => raw(wanted).map(unescape);

  const [phone, ...phones] = values('TEL').map(
    (tel) => tel.replace(/^tel:/i, '').replace(/;ext=/i, ' ext. ').split(';')[0],
  );
  const [email, ...emails] = values('EMAIL').map((address) => address.replace(/^mailto:/i, ''));
  const addresses = raw('ADR')
    .map((value) => partsOf(value).filter(Boolean).join(', '))
    .filter(Boolean);
  const organisation = partsOf(raw('ORG')[0]);
  const [job_title, ...roles] = [...values('TITLE'), ...values('ROLE')];
  const [website, ...links] = values('URL');
  const formatted = raw('FN').find((each) => unescape(each) !== organisation[0]);
  const name = nameFrom(raw('N')[0], formatted);
  const isFirm =
    properties.some((each) => NAMES_A_FIRM.test(`${each.name}:${each.value.trim()}`)) ||
    isFirmsName(fullName(name), organisation, job_title);
  return {
    fields: found({
      ...(!isFirm && name),
      company: organisation[0] || (isFirm && (values('FN')[0] ?? fullName(name))),
      job_title,
      email,
      phone,
      website,
    }),
    phones,
    emails,
    address: addresses[0],
    spare: [...organisation.slice(1), ...roles, ...links, ...addresses, ...values('NOTE')].filter(
      Boolean,
    ),
  };
}
