import { brokenRule, staleVersion } from '../refusal.js';
import { readEvent } from '../schemas/event.js';
import { blankRecord } from '../tables/index.js';
import { isOrganiser } from '../team/roles.js';
import { editedNames, knownFieldsCheck, readId, seenValues } from './payload.js';
import { reconcile } from './reconcile.js';
import { revise } from './revise.js';

const checkKnown = knownFieldsCheck('events');

function checkOrganiser({ actor }) {
  if (!isOrganiser(actor))
    throw brokenRule('organiser_only', 'Only an organiser can change events.');
}

const activeAmong = (rows, ids) =>
  [...new Set(ids)].filter((id) =>
    rows.members.some((member) => member.id === id && member.active),
  );

export function createEvent(rows, payload, context) {
  checkOrganiser(context);
  checkKnown(payload);
  const id = readId(payload);
  if (rows.events.has(id)) throw staleVersion();
  const { actor, organisation, now } = context;
  const values = readEvent({ ...payload, currency: payload.currency ?? organisation.currency });
  const event = {
    ...blankRecord('events'),
    id,
    org_id: organisation.id,
    ...values,
    member_ids: activeAmong(rows, [actor.id, ...values.member_ids]),
    created_by: actor.id,
    updated_at: now,
  };
  return { events: [event] };
}

export function editEvent(rows, payload, context) {
  checkOrganiser(context);
  const event = rows.liveEvent(readId(payload));
  if (!event) throw brokenRule('deleted', 'This event was deleted meanwhile.');
  const names = editedNames('events', payload, event);
  const typed = readEvent(payload.changes, { current: event, names });
  const seen = seenValues(payload, event);
  const { values } = reconcile('events', event, { typed, seen }, context);
  if (values.member_ids) values.member_ids = activeAmong(rows, values.member_ids);
  return { events: [revise(event, values, context)] };
}

export function deleteEvent(rows, payload, context) {
  checkOrganiser(context);
  const event = rows.liveEvent(readId(payload));
  return event ? { events: [revise(event, { deleted_at: context.now }, context)] } : {};
}
