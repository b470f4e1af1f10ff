import * as field from '../schemas/fields.js';
import { revise } from './revise.js';

const linkFields = { link_to: field.id('The record to link to') };

/** The lead's contact, unless it was deleted. It may be out of the actor's sight. */
export function contactOf(rows, lead) {
  const contact = rows.keptRecord(lead.contact_id);
  return contact?.kind === 'contact' && !contact.deleted_at ? contact : undefined;
}

/**
 * Save anyway beside the same person's record of the other kind, which `link_to` names, links the
 * lead to the contact. Gives `person` as it then is, followed by the other record if that changed.
 */
export function withLink(rows, person, { link_to }, context) {
  const other = rows.findLive(field.readFields(linkFields, { link_to }).link_to);
  if (!other || other.kind === person.kind) return [person];
  if (contactOf(rows, person.kind === 'lead' ? person : other)) return [person];
  return person.kind === 'lead'
    ? [{ ...person, contact_id: other.id }]
    : [person, revise(other, { contact_id: person.id }, context)];
}
