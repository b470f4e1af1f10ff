// How an edit meets a record that others may have changed since the editor saw it.
import * as field from '../schemas/fields.js';
import { isList, readersOf, TABLES } from '../tables/index.js';
import { sameValue } from './revise.js';
import { isSuperseded, timed, valueKey } from './times.js';

/** Applies to `current` only what the editor added to, or removed from, the list that they saw. */
export function mergeListEdit(current, seen, edited) {
  const [before, after] = [new Set(seen), new Set(edited)];
  return field.uniqueIgnoringCase([
    ...current.filter((value) => after.has(value) || !before.has(value)),
    ...edited.filter((value) => !before.has(value)),
  ]);
}

/** Gives the `list` after an edit, and the `keys` of the values that the edit added or removed. */
function editList(record, name, { typed, seen }, context) {
  const before = Array.isArray(seen[name]) ? seen[name] : record[name];
  const isOpen = (value) => !isSuperseded(record, valueKey(name, value), context);
  const [from, to] = [before, typed[name]].map((values) => new Set(values.filter(isOpen)));
  const touched = [...from, ...to].filter((value) => from.has(value) !== to.has(value));
  return {
    list: mergeListEdit(record[name], [...from], [...to]),
    keys: touched.map((value) => valueKey(name, value)),
  };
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
  const edits = lists.map((name) => ({
    name,
    ...editList(record, name, { typed, seen }, context),
  }));
  const merged = edits.map(({ name, list }) => [name, list]);
  const values = {
    ...Object.fromEntries(notSuperseded),
    // Two lists that are within the limit may be over it together.
    ...field.readFields(readersOf(table), Object.fromEntries(merged), { names: lists }),
    ...timed(record, [...changed, ...edits.flatMap(({ keys }) => keys)], context),
  };
  return { values, superseded };
}
