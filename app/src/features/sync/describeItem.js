// Puts an outbox item into the words that its author would use.
import { fullName, IDENTITY_FIELDS, isBlank, labelsOf, pick, TABLES } from '@lead-capture/core';
import { fieldText } from '../../utils/fieldText';

const SUMMARIES = {
  'people.update': 'Edit',
  'people.delete': 'Deletion',
  'people.restore': 'Undone deletion',
  'people.merge': 'Merge',
  'people.unmerge': 'Undone merge',
  'people.convert': 'Conversion to a contact',
  'people.refile': 'Move to Contacts',
  'people.dismiss_duplicate': 'Marked as not a duplicate',
  'follow_ups.insert': 'Follow-up',
  'follow_ups.correct': 'Correction of a follow-up',
  'follow_ups.delete': 'Deletion of a follow-up',
  'events.insert': 'New event',
  'events.update': 'Edit of an event',
  'events.delete': 'Deletion of an event',
  'images.insert': 'Card photo',
};

const summaryOf = ({ table, op, payload }) => SUMMARIES[`${table}.${op}`] ?? `New ${payload.kind}`;

function textOf(name, values, { members, events, organisation }) {
  const value = values[name];
  if (isBlank(value)) return '(none)';
  const eventOf = (id) => events.find((event) => event.id === id);
  const event = eventOf(values.event_id ?? values.id);
  return fieldText(name, value, {
    member: (id) => members.find((member) => member.id === id)?.display_name,
    event: (id) => eventOf(id)?.name ?? 'A deleted event',
    currency: values.deal_currency ?? values.currency ?? event?.currency ?? organisation.currency,
  });
}

/** Adds `summary`, and `contents`: everything that was typed, one field to a line. */
export function describeItem(item, names) {
  const typed = item.payload?.changes ?? item.payload ?? {};
  const values = { ...item.form?.before, ...item.payload, ...typed };
  const contents = Object.entries(item.table in TABLES ? labelsOf(item.table) : {})
    .filter(([name]) => name in typed)
    .map(([name, label]) => `${label}: ${textOf(name, values, names)}`)
    .join('\n');
  return { ...item, summary: summaryOf(item), contents };
}

/** An unfinished form, in the shape of a described item. */
export function describeDraft({ id, editOf, values, updated_at }, names) {
  const typed = [...IDENTITY_FIELDS, 'notes', 'tags'].filter((name) => values[name]?.length > 0);
  const payload = pick(values, typed);
  const label = editOf || fullName(values) || 'Unnamed';
  return {
    ...describeItem({ id, table: 'people', label, payload, created_at: updated_at }, names),
    summary: 'Draft',
  };
}
