// A follow-up's author may correct or delete it. A deleted one stays as a row with no text.
import { nextDateAfterCorrection } from '../leads/nextDate.js';
import { brokenRule } from '../refusal.js';
import { originOf, readFollowUp } from '../schemas/followUp.js';
import { whenDone } from './followUp.js';
import { editedNames, readId } from './payload.js';
import { revise } from './revise.js';
import { timelineEntry } from './timeline.js';

function ownFollowUp(rows, payload, { actor }) {
  const personId = readId(payload, 'person_id');
  const person = rows.targetToAddTo(personId);
  const id = readId(payload);
  const onRecord = [...rows.followUpsOf(person.id), ...rows.followUpsOf(personId)];
  const followUp =
    onRecord.find((one) => one.id === id) ?? onRecord.find((one) => originOf(one) === id);
  if (!followUp) throw brokenRule('deleted', 'This follow-up is no longer on this record.');
  if (followUp.author_id !== actor.id) {
    throw brokenRule('author_only', 'Only its author can change a follow-up.');
  }
  return { person, followUp };
}

/** A lead that only follow-ups made contacted is new again once none of them is left. */
function statusWith(lead, followUps) {
  const wasNeverContacted =
    followUps.every(({ deleted_at }) => deleted_at) &&
    followUps.some(({ found }) => found?.status === 'new');
  return lead.status === 'contacted' && wasNeverContacted ? 'new' : lead.status;
}

function replace(rows, { person, followUp }, values, { base }, context) {
  const corrected = { ...followUp, ...values };
  // The author's other phone may have changed the text meanwhile.
  const isUnread = ![base?.outcome ?? followUp.outcome, corrected.outcome].includes(
    followUp.outcome,
  );
  const changes = {
    follow_ups: [corrected],
    timeline_entries: isUnread
      ? [timelineEntry(person, 'notes', { notes: followUp.outcome }, context)]
      : [],
  };
  if (person.kind === 'contact' || !rows.canSee(person.id)) return changes;

  const others = rows.followUpsOf(person.id).filter(({ id }) => id !== followUp.id);
  const derived = {
    status: statusWith(person, [...others, corrected]),
    next_follow_up: nextDateAfterCorrection(person, others, followUp, corrected),
  };
  return { ...changes, people: [revise(person, derived, context)] };
}

export function correctFollowUp(rows, payload, context) {
  const target = ownFollowUp(rows, payload, context);
  const { followUp } = target;
  // Sent again after a restore, it takes the place in time of its first arrival.
  const edited_at = context.firstAppliedAt ?? context.now;
  if (followUp.deleted_at && !context.firstAppliedAt) {
    throw brokenRule('deleted', 'This follow-up was deleted meanwhile.');
  }
  const names = editedNames('follow_ups', payload, followUp);
  const values = readFollowUp(payload.changes, names);
  if (context.firstAppliedAt && (followUp.deleted_at || followUp.edited_at > edited_at)) {
    const notes = values.outcome ?? followUp.outcome;
    const entry = timelineEntry(target.person, 'notes', { notes }, context);
    return { timeline_entries: notes === followUp.outcome ? [] : [entry] };
  }

  if (names.includes('done_on') || names.includes('done_at')) {
    const done_at =
      values.done_at ?? (values.done_on ? `${values.done_on}T12:00:00.000Z` : followUp.done_at);
    Object.assign(values, whenDone(payload.changes, { ...values, done_at }, context));
  }
  if (names.every((name) => values[name] === followUp[name])) return {};
  return replace(rows, target, { ...values, edited_at }, payload, context);
}

export function deleteFollowUp(rows, payload, context) {
  const target = ownFollowUp(rows, payload, context);
  if (target.followUp.deleted_at) return {};
  const values = { outcome: '', next_date: null, deleted_at: context.now };
  return replace(rows, target, values, payload, context);
}
