import { brokenRule, staleVersion } from '../refusal.js';
import { readEvent } from '../schemas/event.js';
import { blankRecord } from '../tables/index.js';
import { isOrganiser } from '../team/roles.js';
import { editedNames, mergeSetEdit, readId } from './payload.js';
import { revise } from './revise.js';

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
  const values = readEvent(payload.changes, { current: event, names });
  if (values.tags) values.tags = mergeSetEdit(event.tags, payload.base?.tags, values.tags);
  if (values.member_ids) {
    const merged = mergeSetEdit(event.member_ids, payload.base?.member_ids, values.member_ids);
    values.member_ids = activeAmong(rows, merged);
  }
  return { events: [revise(event, values, context)] };
}

export function deleteEvent(rows, payload, context) {
  checkOrganiser(context);
  const event = rows.liveEvent(readId(payload));
  return event ? { events: [revise(event, { deleted_at: context.now }, context)] } : {};
}
