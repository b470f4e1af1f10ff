import { isOpen } from '../leads/status.js';
import { brokenRule, invalidFields } from '../refusal.js';
import * as field from '../schemas/fields.js';
import { IDENTITY_FIELDS, personFields } from '../schemas/person.js';
import { withDealCurrency } from './leadRules.js';
import { contactOf } from './link.js';
import { readId } from './payload.js';
import { newPerson, revise } from './revise.js';
import { pipelineEntries, timelineEntry } from './timeline.js';

const COPIED_FIELDS = [...IDENTITY_FIELDS, 'email_norm', 'phone_norm', 'tags', 'distinct_from'];

const convertFields = {
  link_to: field.id('The contact to link to'),
  deal_value_cents: personFields.deal_value_cents,
  deal_currency: personFields.deal_currency,
};

function asWon(rows, lead, { deal_value_cents, deal_currency }, context) {
  if (!isOpen(lead)) return lead;
  if (deal_value_cents == null) {
    throw invalidFields({ deal_value_cents: 'Enter the deal value. It can be 0.' });
  }
  const won = { ...lead, status: 'won', deal_value_cents, deal_currency };
  return withDealCurrency(rows, won, context);
}

function existingContact(rows, lead, linkTo) {
  const chosen = rows.findLive(linkTo);
  return contactOf(rows, lead) ?? (chosen?.kind === 'contact' ? chosen : undefined);
}

/** `contact_id` is the id for the new contact. `link_to` names an existing one to use instead. */
export function convert(rows, payload, context) {
  const lead = rows.liveTargetOf(readId(payload));
  const newContactId = readId(payload, 'contact_id');
  const options = field.readFields(convertFields, payload);
  if (lead.kind !== 'lead') throw brokenRule('convert', 'This record is already a contact.');

  const existing = existingContact(rows, lead, options.link_to);
  const isIdFree = !rows.people.has(newContactId);
  if (!existing && !isIdFree) throw brokenRule('id_taken', 'Another record has this id.');

  const copied = Object.fromEntries(COPIED_FIELDS.map((name) => [name, lead[name]]));
  const contact = newPerson(
    { ...copied, id: newContactId, kind: 'contact', source: lead.source },
    context,
  );
  const contactId = existing?.id ?? newContactId;
  // A lead converts once, so a repeat that arrives late cannot win a lead that was reopened.
  const isRepeat = Boolean(lead.converted_at && contactOf(rows, lead));
  const link = { contact_id: contactId, converted_at: context.now };
  const converted = isRepeat
    ? lead
    : revise(lead, { ...asWon(rows, lead, options, context), ...link }, context);

  const people = [converted];
  if (!existing) {
    people.push({ ...contact, converted_from: lead.id });
  } else if (isIdFree && !options.link_to) {
    // Another phone converted first. What this one writes to its own contact goes to that one.
    people.push({ ...contact, merged_into: contactId, deleted_at: context.now });
  }
  const entries = pipelineEntries(lead, converted, context);
  if (!isRepeat) entries.push(timelineEntry(lead, 'conversion', {}, context));
  return { people, timeline_entries: entries, duplicateChecks: existing ? [] : [newContactId] };
}
