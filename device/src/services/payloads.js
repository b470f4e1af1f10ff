import {
  eventFields,
  isBlank,
  personFields,
  pick,
  readEvent,
  readPerson,
  sameValue,
} from '@lead-capture/core';

const differ = (a, b) => !(isBlank(a) && isBlank(b)) && !sameValue(a, b);

const TABLES = {
  people: { fields: personFields, read: readPerson },
  events: { fields: eventFields, read: readEvent },
};

/** Blank fields are left out, which halves what a weak link has to carry. */
export const withoutBlanks = (values) =>
  pick(
    values,
    Object.keys(values).filter((name) => !isBlank(values[name])),
  );

export const editableValues = (table, values) =>
  pick(
    values,
    Object.keys(TABLES[table].fields).filter((name) => values[name] !== undefined),
  );

/**
 * An update of only the fields that the user changed from `before`, the record as they saw it, so
 * that a colleague's changes to other fields stand. `base` is what those fields held. Null when nothing changed.
 */
export function updatePayload(table, before, values, { country }) {
  const { read } = TABLES[table];
  const touched = Object.keys(editableValues(table, values)).filter((name) =>
    differ(before[name], values[name]),
  );
  const cleaned = read(values, { current: before, country, names: touched });
  const names = touched.filter((name) => differ(before[name], cleaned[name]));
  if (names.length === 0) return null;
  // A deal value means something only with the status that it was entered for.
  const base = pick(before, names.includes('deal_value_cents') ? [...names, 'status'] : names);
  return { id: before.id, changes: pick(cleaned, names), base };
}
