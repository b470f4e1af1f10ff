import { brokenRule } from '../refusal.js';
import { assignableMembers, canManage } from '../team/roles.js';

export const wasRemoved = (rows, memberId) =>
  rows.members.some(({ id, active }) => id === memberId && !active);

export function checkAssignment(rows, assigneeId, actor) {
  if (!canManage(actor))
    throw brokenRule('assign', 'Only a manager can assign a lead.', 'assignee_id');
  if (assigneeId && !assignableMembers(actor, rows.members).some(({ id }) => id === assigneeId)) {
    throw brokenRule(
      'assign',
      'You can assign a lead only to an active member of your team.',
      'assignee_id',
    );
  }
}

/** The currency of the lead's value: the one it was entered in, its event's or the organisation's. */
export const dealCurrency = (lead, event, organisation) =>
  lead.deal_currency ?? event?.currency ?? organisation.currency;

export function withDealCurrency(rows, lead, { organisation }) {
  const deal_currency =
    lead.deal_value_cents == null
      ? null
      : dealCurrency(lead, rows.liveEvent(lead.event_id), organisation);
  return deal_currency === lead.deal_currency ? lead : { ...lead, deal_currency };
}

/** `eventId`, unless that event was deleted. An unknown one may be yet to arrive, or to come back. */
export const standingEventId = (rows, eventId) =>
  rows.events.get(eventId)?.deleted_at ? null : eventId;
