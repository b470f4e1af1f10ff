// The entries that actions write on a timeline.
import { isBlank, pick } from '../objects.js';
import { fieldsWith, isList } from '../tables/index.js';
import { sameValue } from './revise.js';

const TYPED_FIELDS = fieldsWith('people', 'label');
// Lists merge and lose nothing, and the rest have entries of their own.
const OVERWRITABLE_FIELDS = TYPED_FIELDS.filter(
  (name) =>
    !isList('people', name) &&
    !['notes', 'status', 'deal_value_cents', 'assignee_id'].includes(name),
);

const dealOf = ({ deal_value_cents, deal_currency }) => ({ deal_value_cents, deal_currency });

export const timelineEntry = (person, type, detail, { actor, organisation, now, newId }) => ({
  id: newId(),
  org_id: organisation.id,
  person_id: person.id,
  author_id: actor.id,
  type,
  detail,
  about_id: null,
  created_at: now,
});

/** The timeline's account of a changed status, deal value or assignee between two versions. */
export function pipelineEntries(before, after, context) {
  const entries = [];
  if (before.status !== after.status) {
    const detail = { from: before.status, to: after.status, ...dealOf(after) };
    entries.push(timelineEntry(after, 'status', detail, context));
  }
  if (before.deal_value_cents != null && !sameValue(dealOf(before), dealOf(after))) {
    const detail = { from: dealOf(before), to: dealOf(after) };
    entries.push(timelineEntry(after, 'deal_value', detail, context));
  }
  if (before.assignee_id !== after.assignee_id) {
    const detail = { from: before.assignee_id, to: after.assignee_id };
    entries.push(timelineEntry(after, 'assignment', detail, context));
  }
  return entries;
}

function valuesEntries(person, type, source, names, context) {
  const values = pick(source, names);
  if ('deal_value_cents' in values) values.deal_currency = source.deal_currency;
  return names.length > 0 ? [timelineEntry(person, type, { values }, context)] : [];
}

/** The values that `after` overwrote and that are not among those that its editor had `seen`. */
export function replacedEntries(before, after, seen, context) {
  const isLost = (name) =>
    !isBlank(before[name]) && before[name] !== after[name] && before[name] !== seen[name];
  const names = OVERWRITABLE_FIELDS.filter(isLost);
  const entries = valuesEntries(after, 'replaced', before, names, context);
  if (isLost('notes') && !after.notes.includes(before.notes)) {
    entries.push(timelineEntry(after, 'notes', { notes: before.notes }, context));
  }
  return entries;
}

/** Keeps `values` that were typed for `person` and could not be put on it. */
export function declinedEntries(person, values, context) {
  const names = TYPED_FIELDS.filter((name) => !isBlank(values[name]));
  return valuesEntries(person, 'declined', values, names, context);
}
