import { nextDateAfter } from '../leads/nextDate.js';
import { brokenRule } from '../refusal.js';
import { readFollowUp } from '../schemas/followUp.js';
import { blankRecord } from '../tables/index.js';
import { readId } from './payload.js';
import { revise } from './revise.js';

export function logFollowUp(rows, payload, context) {
  const id = readId(payload);
  const person = rows.liveTargetOf(readId(payload, 'person_id'));
  const stored = rows.follow_ups.get(id);
  if (stored?.person_id === person.id) return {};
  if (stored) throw brokenRule('id_taken', 'Another follow-up has this id.');

  const values = readFollowUp(payload);
  const doneAt = values.done_at ?? context.now;
  const followUp = {
    ...blankRecord('follow_ups'),
    id,
    org_id: person.org_id,
    person_id: person.id,
    author_id: context.actor.id,
    ...values,
    done_at: doneAt,
    done_on: values.done_on ?? (payload.done_at || doneAt).slice(0, 10),
    created_at: context.now,
  };
  if (person.kind === 'contact') return { follow_ups: [followUp] };

  const derived = {
    status: person.status === 'new' ? 'contacted' : person.status,
    next_follow_up: nextDateAfter(person, rows.followUpsOf(person.id), followUp),
  };
  return { follow_ups: [followUp], people: [revise(person, derived, context)] };
}
