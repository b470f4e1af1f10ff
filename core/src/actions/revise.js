// How actions make a record and its next version.
import { identityOf } from '../duplicates/profile.js';
import { blankRecord } from '../tables/index.js';

const BLANK_PERSON = blankRecord('people');

export const sameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

export const newPerson = (values, { actor, organisation, now }) => ({
  ...BLANK_PERSON,
  org_id: organisation.id,
  owner_id: actor.id,
  created_at: now,
  updated_at: now,
  ...values,
});

/** The next version of `record`, or `record` itself when `values` change nothing. */
export function revise(record, values, { now }) {
  if (Object.keys(values).every((name) => sameValue(record[name], values[name]))) return record;
  return { ...record, ...values, updated_at: now, version: record.version + 1 };
}

/** True for an edit that the duplicate check must look at. */
export const changesIdentity = (before, after) => identityOf(before) !== identityOf(after);
