import { brokenRule } from '../refusal.js';
import { canManage } from '../team/roles.js';

export const OPEN_STATUSES = ['new', 'contacted', 'qualified'];
export const STATUSES = [...OPEN_STATUSES, 'won', 'lost'];
export const INTERESTS = ['hot', 'warm', 'cold'];

export const isOpen = (person) => OPEN_STATUSES.includes(person.status);
export const isClosed = (person) => person.status === 'won' || person.status === 'lost';

export const isPastDue = (lead, today) =>
  isOpen(lead) && lead.next_follow_up != null && lead.next_follow_up < today;

/** The statuses that `actor` may choose for `lead`. New becomes contacted only by a follow-up. */
export function allowedMoves(lead, actor) {
  if (isClosed(lead)) return canManage(actor) ? ['contacted'] : [];
  return ['qualified', 'won', 'lost'].filter((status) => status !== lead.status);
}

export function checkMove(lead, status, actor) {
  if (allowedMoves(lead, actor).includes(status)) return;
  if (!isClosed(lead)) {
    throw brokenRule(
      'status_move',
      'An open lead can only be marked qualified, won or lost.',
      'status',
    );
  }
  const remedy = canManage(actor) ? 'Reopen it first.' : 'Only a manager can reopen it.';
  throw brokenRule('status_move', `This lead is already ${lead.status}. ${remedy}`, 'status');
}
