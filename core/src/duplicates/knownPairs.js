import { isClosed } from '../leads/status.js';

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

/** The fields that `isKnownPair` reads. */
export const PAIRING_FIELDS = ['status', 'contact_id', 'converted_from', 'distinct_from'];
