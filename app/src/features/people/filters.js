// A list's filters are the device's. A choice is one `{name, value}` of them that can be on or off.
import { INTERESTS, STATUSES } from '@lead-capture/core';
import { capitalised } from '../../utils/labels';

const DUE_LABELS = { overdue: 'Overdue', today: 'Due today', none: 'No next step' };
const TAKES_MANY = ['statuses', 'interests'];

const LABELS = {
  mine: () => 'Mine',
  flagged: () => 'Possible duplicate',
  due: (when) => DUE_LABELS[when],
  statuses: capitalised,
  interests: capitalised,
  unassigned: () => 'Unassigned',
  assigneeId: (id, { nameOf }) => nameOf(id) ?? 'Former member',
  eventId: (id, { events }) => events.find((event) => event.id === id)?.name ?? 'Deleted event',
  tag: (tag) => tag,
};

const valuesOf = (filters, name) => [filters[name]].flat().filter(Boolean);

const choicesOf = (name, values, known) =>
  values.map((value) => ({
    name,
    value,
    key: `${name} ${value}`,
    label: LABELS[name](value, known),
  }));

/** The filter sheet's sections. `known` is `{members, nameOf, events, tags}`. */
export function filterGroups(kind, known) {
  const choices = (name, values = [true]) => choicesOf(name, values, known);
  const idsOf = (records) => records.map(({ id }) => id);
  const members = known.members.filter(({ active }) => active);

  const show = { title: 'Show only', choices: [...choices('mine'), ...choices('flagged')] };
  const tag = { title: 'Tag', choices: choices('tag', known.tags) };
  const pipeline = [
    { title: 'Next follow-up', choices: choices('due', Object.keys(DUE_LABELS)) },
    { title: 'Status', choices: choices('statuses', STATUSES) },
    { title: 'Interest', choices: choices('interests', INTERESTS) },
    {
      title: 'Assignee',
      choices: [...choices('unassigned'), ...choices('assigneeId', idsOf(members))],
    },
    { title: 'Event', choices: choices('eventId', idsOf(known.events)) },
  ];
  const groups = kind === 'lead' ? [show, ...pipeline, tag] : [tag, show];
  return groups.filter((group) => group.choices.length > 0);
}

export const activeChoices = (filters, known) =>
  Object.keys(LABELS).flatMap((name) => choicesOf(name, valuesOf(filters, name), known));

export const isChosen = (filters, { name, value }) => valuesOf(filters, name).includes(value);

export function toggled(filters, choice) {
  const { name, value } = choice;
  const wasChosen = isChosen(filters, choice);
  if (TAKES_MANY.includes(name)) {
    const others = valuesOf(filters, name).filter((other) => other !== value);
    return { ...filters, [name]: wasChosen ? others : [...others, value] };
  }
  // No lead is both unassigned and somebody's.
  const rival = { unassigned: { assigneeId: null }, assigneeId: { unassigned: null } }[name];
  return { ...filters, ...rival, [name]: wasChosen ? null : value };
}
