// The duplicate check. The sheet on the phone and the flag on the server are both decided here.
import { isKnownPair } from './knownPairs.js';
import { compareNames } from './names.js';
import { exactName, profileOf } from './profile.js';
import { hasMisreadAddress, isNamesakeAtCompany, isSameNumberAbroad } from './similar.js';

const MATCHES = ['email', 'phone', 'name'];
const REASONS_BY_STRENGTH = [...MATCHES, 'similar_email', 'similar_phone', 'similar_name'];
const ENDING_DIGITS = 5;

/**
 * Nobody can go through everyone on a switchboard. The sheet shows this many people of other names,
 * and telling that many apart answers for the rest.
 */
export const CROWD = 5;

const overlap = (values, others) => values.some((value) => others.includes(value));
const mailboxes = ({ addresses }) => addresses.map(({ text }) => text);
const isStranger = (a, b) => compareNames(a.name, b.name) === 'different';

// Every spelling of a number ends alike, so most numbers need not be placed to be ruled out.
const mayShareNumber = (a, b) =>
  a
    .numbers()
    .lines.some((line) => b.dialled.some((one) => one.includes(line.slice(-ENDING_DIGITS))));

const hasSameName = (a, b) =>
  a.company.length > 0 &&
  a.name.handles[0] === b.name.handles[0] &&
  exactName(a.person) === exactName(b.person);

function reasonFor(a, b) {
  if (a.address && a.address.text === b.address?.text) return 'email';
  if (overlap(mailboxes(a), mailboxes(b)) && !isStranger(a, b)) return 'email';
  const endsAlike = b.dialled.length > 0 && mayShareNumber(a, b);
  if (endsAlike) {
    const [mine, theirs] = [a.numbers(), b.numbers()];
    if (mine.line && mine.line === theirs.line) return 'phone';
    if (overlap(mine.lines, theirs.lines) && !isStranger(a, b)) return 'phone';
  }
  if (hasSameName(a, b)) return 'name';
  if (hasMisreadAddress(a, b)) return 'similar_email';
  if (endsAlike && isSameNumberAbroad(a, b)) return 'similar_phone';
  return isNamesakeAtCompany(a, b) ? 'similar_name' : null;
}

/** The reasons for which `subject` has been told apart from a crowd of the profiles in `seen`. */
function acceptedCrowds(subject, seen) {
  const reasons = seen
    .filter((one) => isStranger(subject, one))
    .map((one) => reasonFor(subject, one));
  return MATCHES.filter((reason) => reasons.filter((one) => one === reason).length >= CROWD);
}

/** Yields those of the profiles `others` that may be `subject`. `seen` are those it was told from. */
export function* likenesses(subject, others, seen) {
  const crowds = acceptedCrowds(subject, seen);
  for (const other of others) {
    const record = other.person;
    const reason = reasonFor(subject, other);
    if (!reason || isKnownPair(subject.person, record)) continue;
    const namesDiffer = isStranger(subject, other);
    if (namesDiffer && crowds.includes(reason)) continue;
    yield { record, tier: MATCHES.includes(reason) ? 'match' : 'similar', reason, namesDiffer };
  }
}

/** The live `records` that may be `person`, as `{record, tier, reason}`, the strongest first. */
export function findDuplicates(person, records, { country } = {}) {
  const others = records
    .filter((record) => !record.deleted_at && !record.merged_into)
    .map((record) => profileOf(record, country));
  const seen = others.filter((other) => person.distinct_from?.includes(other.person.id));
  // On a switchboard's number or a shared mailbox, the person comes before their colleagues.
  const rank = ({ reason, namesDiffer }) =>
    REASONS_BY_STRENGTH.indexOf(reason) + (namesDiffer ? REASONS_BY_STRENGTH.length : 0);
  return [...likenesses(profileOf(person, country), others, seen)]
    .sort((a, b) => rank(a) - rank(b))
    .map(({ record, tier, reason }) => ({ record, tier, reason }));
}
