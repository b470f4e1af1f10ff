// The first tier: the three exact rules. Phone and server both decide a match here.
import { isClosed } from '../leads/status.js';
import { cleanLine, fullName } from '../schemas/text.js';

export const MATCH_REASONS = ['email', 'phone', 'name'];

export function nameKey(person) {
  const name = cleanLine(fullName(person));
  const company = cleanLine(person.company);
  return name && company ? `${name}|${company}`.toLowerCase() : null;
}

/** Records match when they share a key. A blank key is null and matches nothing. */
export const matchKeys = (person) => ({
  email: person.email_norm,
  phone: person.phone_norm,
  name: nameKey(person),
});

const vouchesFor = (person, other) =>
  person.converted_from === other.id ||
  person.contact_id === other.id ||
  // What was told apart from a lead is also apart from the contact that the lead became.
  Boolean(person.distinct_from?.some((id) => id === other.id || id === other.converted_from));

/** True for pairs that are alike on purpose, or that a user has already told apart. */
export function isKnownPair(a, b) {
  if (a === b || (a.id && a.id === b.id)) return true;
  if ((b.id && vouchesFor(a, b)) || (a.id && vouchesFor(b, a))) return true;
  const returningCustomer = a.contact_id && a.contact_id === b.contact_id;
  return Boolean(returningCustomer) && (isClosed(a) || isClosed(b));
}

/** Answers "does anything here match?" without comparing every pair. Records carry `keys`. */
export function createMatchIndex(records = []) {
  const holders = { email: new Map(), phone: new Map(), name: new Map() };

  function add(record) {
    for (const reason of MATCH_REASONS) {
      const key = record.keys[reason];
      if (!key) continue;
      if (holders[reason].has(key)) holders[reason].get(key).push(record);
      else holders[reason].set(key, [record]);
    }
  }

  const hasMatch = (record) =>
    MATCH_REASONS.some((reason) =>
      holders[reason].get(record.keys[reason])?.some((other) => !isKnownPair(record, other)),
    );

  records.forEach(add);
  return { add, hasMatch };
}
