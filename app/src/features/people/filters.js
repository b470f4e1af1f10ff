// A list's filters are the device's. A choice is one `{name, value}` of them that can be on or off.
import { INTERESTS, STATUSES } from '@lead-capture/core';
import { formatDay } from '../../utils/format';
import { capitalised, eventLabel } from '../../utils/labels';

const DUE_LABELS = { overdue: 'Overdue', today: 'Due today', none: 'No next step' };
const TAKES_MANY = ['statuses', 'interests', 'due'];
// Choosing one of these ends its rival. No lead is both unassigned and somebody's, and the counts
// of who is next each stand for a list of their own.
const RIVALS = {
  unassigned: 'assigneeId',
  assigneeId: 'unassigned',
  unrated: 'interests',
  interests: 'unrated',
  newlyAssigned: 'due',
  due: 'newlyAssigned',
};

const LABELS = {
  mine: () => 'Mine',
  flagged: () => 'Possible duplicate',
  newlyAssigned: () => 'Newly assigned',
  due: (when) => DUE_LABELS[when],
  statuses: capitalised,
  interests: capitalised,
  unrated: () => 'Not rated',
  unassigned: () => 'Unassigned',
  assigneeId: (id, { nameOf }) => nameOf(id) ?? 'Former member',
  eventId(id, { events }) {
    const event = events.find((other) => other.id === id);
    return event ? eventLabel(event, events) : 'Deleted event';
  },
  capturedBy: (id, { nameOf }) => `By ${nameOf(id) ?? 'a former member'}`,
  capturedFrom: (day) => `From ${formatDay(day)}`,
  capturedTo: (day) => `Up to ${formatDay(day)}`,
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
    { title: 'Interest', choices: [...choices('interests', INTERESTS), ...choices('unrated')] },
    {
      title: 'Assignee',
      choices: [...choices('unassigned'), ...choices('assigneeId', idsOf(members))],
    },
    { title: 'Event', choices: choices('eventId', idsOf(known.events)) },
  ];
  const captor = { title: 'Captured by', choices: choices('capturedBy', idsOf(known.members)) };
  const groups = kind === 'lead' ? [show, ...pipeline, tag, captor] : [tag, show];
  return groups.filter((group) => group.choices.length > 0);
}

export const activeChoices = (filters, known) =>
  Object.keys(LABELS).flatMap((name) => choicesOf(name, valuesOf(filters, name), known));

export const isChosen = (filters, { name, value }) => valuesOf(filters, name).includes(value);

export function toggled(filters, choice) {
  const { name, value } = choice;
  const wasChosen = isChosen(filters, choice);
  const others = valuesOf(filters, name).filter((other) => other !== value);
  const [on, off] = TAKES_MANY.includes(name) ? [[...others, value], others] : [value, null];
  const rival = RIVALS[name] && { [RIVALS[name]]: null };
  return { ...filters, ...rival, [name]: wasChosen ? off : on };
}
