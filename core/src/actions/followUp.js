import { foundBy, nextDateAfter } from '../leads/nextDate.js';
import { brokenRule } from '../refusal.js';
import { readFollowUp } from '../schemas/followUp.js';
import { blankRecord } from '../tables/index.js';
import { knownFieldsCheck, readId, seenValues } from './payload.js';
import { revise } from './revise.js';
import { replacedEntries } from './timeline.js';
import { notAfterNow, timed, wasNextDateEditedSince } from './times.js';

const FURTHEST_ZONE_MS = 14 * 60 * 60 * 1000;

const checkKnown = knownFieldsCheck('follow_ups', ['base']);

/** Never in the future, whatever the author's clock said. */
export function whenDone(payload, values, context) {
  const done_at = notAfterNow(values.done_at, context);
  const claimedDay = values.done_on ?? (payload.done_at || done_at).slice(0, 10);
  const latestDay = new Date(Date.parse(context.now) + FURTHEST_ZONE_MS).toISOString().slice(0, 10);
  return { done_at, done_on: claimedDay <= latestDay ? claimedDay : done_at.slice(0, 10) };
}

export function logFollowUp(rows, payload, context) {
  checkKnown(payload);
  const id = readId(payload);
  const person = rows.targetToAddTo(readId(payload, 'person_id'));
  const stored = rows.follow_ups.get(id);
  if (stored?.person_id === person.id) return {};
  if (stored) throw brokenRule('id_taken', 'Another follow-up has this id.');

  const values = readFollowUp(payload);
  const followUp = {
    ...blankRecord('follow_ups'),
    id,
    org_id: person.org_id,
    person_id: person.id,
    author_id: context.actor.id,
    ...values,
    ...whenDone(payload, values, context),
    created_at: context.now,
  };
  if (person.kind === 'contact' || !rows.canSee(person.id)) return { follow_ups: [followUp] };

  const others = rows.followUpsOf(person.id);
  const derived = {
    status: person.status === 'new' ? 'contacted' : person.status,
    ...(!wasNextDateEditedSince(person, context) && {
      next_follow_up: nextDateAfter(person, others, followUp),
    }),
    ...timed(person, followUp.next_date ? ['next_date'] : [], context),
  };
  const lead = revise(person, derived, context);
  // A date that another follow-up set is on the timeline already.
  const isOnTimeline = others.some(({ next_date }) => next_date === person.next_follow_up);
  const seen = isOnTimeline ? person : seenValues(payload, person);
  return {
    follow_ups: [{ ...followUp, found: foundBy(person, others, followUp) }],
    people: [lead],
    timeline_entries: replacedEntries(person, lead, seen, context),
  };
}
