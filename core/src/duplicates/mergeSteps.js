// What a merge did to the kept record, as steps of `{field: [before, after]}`, and taking them back.
import { mergeListEdit } from '../actions/reconcile.js';
import { sameValue } from '../actions/revise.js';
import { withNorms } from '../schemas/person.js';
import { fieldsWith, isList } from '../tables/index.js';

const MERGED_FIELDS = [
  ...fieldsWith('people', 'read'),
  ...['card_image_path', 'contact_id', 'converted_at', 'converted_from'],
  ...['distinct_from', 'former_assignee_id'],
];

export const stepBetween = (before, after) =>
  Object.fromEntries(
    MERGED_FIELDS.filter((name) => !sameValue(before[name], after[name])).map((name) => [
      name,
      [before[name], after[name]],
    ]),
  );

/** A value that someone has changed since stays. Lists and notes lose only what the step added. */
function takenBack(name, value, [before, after]) {
  if (sameValue(value, after)) return before;
  if (isList('people', name)) return mergeListEdit(value, after, before);
  if (name !== 'notes' || !after.startsWith(before)) return value;
  return value.replace(after.slice(before.length), '').trim();
}

export function withoutStep(record, step) {
  const values = Object.entries(step).map(([name, change]) => [
    name,
    takenBack(name, record[name], change),
  ]);
  return { ...record, ...Object.fromEntries(values) };
}

/** `edited` as a record that the rules allow, with what it would lack taken from `record`. */
export function madeWhole(record, edited, country) {
  const values = { ...edited };
  if (!values.email && !values.phone) {
    Object.assign(values, { email: record.email, phone: record.phone });
  }
  if (values.status === 'won') values.deal_value_cents ??= record.deal_value_cents;
  values.deal_currency =
    values.deal_value_cents == null ? null : (values.deal_currency ?? record.deal_currency);
  if (values.assignee_id) values.former_assignee_id = null;
  return withNorms(record, values, country);
}
