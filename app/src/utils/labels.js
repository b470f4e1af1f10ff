// What users call the values that records store.
import { foldForSearch, labelsOf } from '@lead-capture/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const capitalised = (value) => value[0].toUpperCase() + value.slice(1);

/** Options for statuses or interests, which are also the names of their tones. */
export const tonedOptions = (values) =>
  values.map((value) => ({ value, label: capitalised(value), tone: value }));

/** Gives each member a `label`: their name, with their address when a colleague shares the name. */
export function withLabels(members) {
  const names = members.map(({ display_name }) => foldForSearch(display_name));
  return members.map((member, index) => {
    const isShared = names.indexOf(names[index]) !== names.lastIndexOf(names[index]);
    const { display_name, email } = member;
    return { ...member, label: isShared && email ? `${display_name} (${email})` : display_name };
  });
}

export const memberOptions = (members) => members.map(({ id, label }) => ({ value: id, label }));

/** An event's name, with its year when another of `events` shares it, or its day within one year. */
export function eventLabel({ id, name, start_date }, events) {
  const folded = foldForSearch(name);
  const namesakes = events.filter(
    (other) => other.id !== id && foldForSearch(other.name) === folded,
  );
  if (namesakes.length === 0) return name;
  const year = start_date.slice(0, 4);
  const sharesYear = namesakes.some((other) => other.start_date.startsWith(year));
  return `${name} ${sharesYear ? format(parseISO(start_date), 'd MMM yyyy') : year}`;
}

export const eventOptions = (events) =>
  events.map((event) => ({ value: event.id, label: eventLabel(event, events) }));

export const PERSON_LABELS = labelsOf('people');
