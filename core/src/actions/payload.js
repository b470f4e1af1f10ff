// Reading what an item asks for.
import { LIMITS } from '../limits.js';
import { brokenRule, invalidFields } from '../refusal.js';
import * as field from '../schemas/fields.js';
import { distinctFrom } from '../schemas/person.js';
import { fieldNames, fieldsWith } from '../tables/index.js';
import { sameValue } from './revise.js';

export function readId(payload, name = 'id') {
  const readers = { [name]: field.required(field.id(name), `${name} is missing.`) };
  return field.readFields(readers, payload)[name];
}

/** `person.distinct_from` with the records that the payload says the user has seen. */
export function withSeenRecords(person, payload) {
  const seen = field.readFields({ distinct_from: distinctFrom }, payload).distinct_from;
  return field.uniqueIgnoringCase([...person.distinct_from, ...seen]).slice(-LIMITS.distinctFrom);
}

/** Gives a check that refuses a new record with a value that would be dropped. */
export function knownFieldsCheck(table, options = []) {
  const known = new Set([...fieldNames(table), ...options]);
  return (payload) => {
    const unknown = Object.keys(payload).find((name) => !known.has(name) && payload[name] != null);
    if (!unknown) return;
    const name = unknown.slice(0, 40);
    throw invalidFields({ [name]: `The server does not know the field ${name}.` });
  };
}

/** The names in an update's `changes`. A field that cannot be edited may only repeat its value. */
export function editedNames(table, { changes }, current) {
  if (!field.isObject(changes)) throw brokenRule('invalid', 'An update needs its changes.');
  const editable = fieldsWith(table, 'read');
  const allowed = [...editable, ...fieldsWith(table, 'derived')];
  const names = Object.keys(changes);
  const fixed = names.find(
    (name) => !allowed.includes(name) && !sameValue(changes[name], current[name]),
  );
  if (fixed)
    throw invalidFields({ [fixed.slice(0, 40)]: `${fixed.slice(0, 40)} cannot be changed.` });
  return names.filter((name) => editable.includes(name));
}

/** The values that an editor started from. With no `base`, their version vouches for `record`. */
export const seenValues = ({ base }, record) => (field.isObject(base) ? base : record);
