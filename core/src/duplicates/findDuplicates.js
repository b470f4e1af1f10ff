import { normaliseEmail } from '../schemas/email.js';
import { normalisePhone } from '../schemas/phone.js';
import { digitsOf, plainLine } from '../schemas/text.js';
import { isKnownPair, MATCH_REASONS, matchKeys } from './match.js';
import { misreadings } from './misreadings.js';
import { looseNameKey, namesDiffer, titlesDiffer } from './names.js';
import { isSameMailbox, isSameNumberAbroad } from './similar.js';

const REASONS_BY_STRENGTH = [...MATCH_REASONS, 'similar_email', 'similar_phone', 'similar_name'];

// Every spelling of a number ends alike, so most typed numbers need not be parsed to be ruled out.
const ENDING_DIGITS = 5;

const withNorms = (person, country, readsPhone = true) => ({
  ...person,
  email_norm: person.email === undefined ? person.email_norm || null : normaliseEmail(person.email),
  phone_norm: person.phone_norm || (readsPhone ? normalisePhone(person.phone, country) : null),
});

/** The live `records` that may be `person`, as `{record, tier, reason}`, the strongest first. */
export function findDuplicates(person, records, { country } = {}) {
  const subject = withNorms(person, country);
  const keys = matchKeys(subject);
  const looseName = looseNameKey(subject);
  const phoneEnding = keys.phone?.slice(-ENDING_DIGITS);
  let misreadEmails;

  const mayShareNumber = ({ phone }) =>
    Boolean(phoneEnding) && digitsOf(plainLine(phone)).includes(phoneEnding);

  function isMisreadEmail({ email_norm }) {
    if (!keys.email || !email_norm) return false;
    misreadEmails ??= misreadings(keys.email);
    return misreadEmails.has(email_norm);
  }

  function reasonFor(other) {
    const otherKeys = matchKeys(other);
    const match = MATCH_REASONS.find(
      (reason) => keys[reason] && keys[reason] === otherKeys[reason],
    );
    if (match) return match;
    if (isMisreadEmail(other) && isSameMailbox(subject, other)) return 'similar_email';
    if (isSameNumberAbroad(subject, other)) return 'similar_phone';
    const sharesName = looseName && looseName === looseNameKey(other);
    return sharesName && !titlesDiffer(subject, other) ? 'similar_name' : null;
  }

  const found = [];
  for (const record of records) {
    if (record.deleted_at || record.merged_into || isKnownPair(person, record)) continue;
    const reason = reasonFor(withNorms(record, country, mayShareNumber(record)));
    if (!reason) continue;
    found.push({ record, tier: MATCH_REASONS.includes(reason) ? 'match' : 'similar', reason });
  }

  // On a switchboard's number, the person comes before their colleagues.
  const rank = ({ record, reason }) =>
    2 * REASONS_BY_STRENGTH.indexOf(reason) + Number(namesDiffer(subject, record));
  return found.sort((a, b) => rank(a) - rank(b));
}
