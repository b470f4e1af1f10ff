import { isOpen } from './status.js';

/** A contact that is made from a lead belongs to whoever works it, and is seen as their records are. */
export const workerOf = ({ assignee_id, owner_id, former_owner_id }) =>
  assignee_id ? { owner_id: assignee_id } : { owner_id, former_owner_id };

/**
 * A lead converts once, unless its contact is deleted. One that was only saved against `contact`,
 * which is given if the user sees it, can still be won by converting it.
 */
export const canConvert = (lead, contact) =>
  !lead.contact_id || (!lead.converted_at && (isOpen(lead) || !contact));

/**
 * Whether a contact may take the lead's place. A win counts in reports, so it stays, and a lead
 * whose `contact` the user sees needs no second one.
 */
export const canRefile = (lead, contact) => !contact && lead.status !== 'won' && !lead.converted_at;
