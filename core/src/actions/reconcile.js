// How an edit meets a record that others may have changed since the editor saw it.
import * as field from '../schemas/fields.js';
import { isList, readersOf, TABLES } from '../tables/index.js';
import { sameValue } from './revise.js';
import { isSuperseded, timed } from './times.js';

/** Applies to `current` only what the editor added to, or removed from, the list that they saw. */
export function mergeListEdit(current, seen, edited) {
  if (!Array.isArray(seen)) return edited;
  const [before, after] = [new Set(seen), new Set(edited)];
  return field.uniqueIgnoringCase([
    ...current.filter((value) => after.has(value) || !before.has(value)),
    ...edited.filter((value) => !before.has(value)),
  ]);
}

/**
 * Gives the `values` to store on `record`, and the names of those that are `superseded` by a later
 * change. `seen` holds the values that the editor started from.
 */
export function reconcile(table, record, { typed, seen }, context) {
  const { fields } = TABLES[table];
  const names = Object.keys(typed).filter((name) => fields[name].read);
  const lists = names.filter((name) => isList(table, name));
  const singles = names.filter((name) => !lists.includes(name));
  const superseded = singles.filter((name) => isSuperseded(record, name, context));
  const changed = singles.filter((name) => !sameValue(typed[name], seen[name]));

  // A normalised e-mail or phone goes with the one that was typed.
  const notSuperseded = Object.entries(typed).filter(
    ([name]) => !superseded.includes(name.replace(/_norm$/, '')),
  );
  const merged = lists.map((name) => [name, mergeListEdit(record[name], seen[name], typed[name])]);
  const values = {
    ...Object.fromEntries(notSuperseded),
    // Two lists that are within the limit may be over it together.
    ...field.readFields(readersOf(table), Object.fromEntries(merged), { names: lists }),
    ...timed(record, changed, context),
  };
  return { values, superseded };
}
