// Drafts and unsent changes exist only on their phone. The team is told how many there are.
import { invalidFields, isId, readForm, unfinishedSchema } from '@lead-capture/core';
import { saveUnfinished } from '../db/queries/team.js';

const MOST_PHONES = 10;

export function noteUnfinished(session, phoneId, body) {
  if (!isId(phoneId)) throw invalidFields({ id: 'The phone must be named by a UUID.' });
  const id = phoneId.toLowerCase();
  const { drafts, unsent } = readForm(unfinishedSchema, body);
  const phones = [
    ...session.actor.unfinished.filter((phone) => phone.id !== id),
    ...(drafts + unsent > 0 ? [{ id, drafts, unsent }] : []),
  ];
  return saveUnfinished(session, phones.slice(-MOST_PHONES));
}

export function withUnfinishedTotals({ unfinished: phones, ...member }) {
  const total = (name) => phones.reduce((sum, phone) => sum + phone[name], 0);
  return { ...member, unfinished: { drafts: total('drafts'), unsent: total('unsent') } };
}
