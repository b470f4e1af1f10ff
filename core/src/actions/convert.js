import { isOpen } from '../leads/status.js';
import { brokenRule, invalidFields } from '../refusal.js';
import * as field from '../schemas/fields.js';
import { personFields } from '../schemas/person.js';
import { contactFrom, forwardedTo, inheritedBy } from './contactFromLead.js';
import { withDealCurrency } from './leadRules.js';
import { contactOf } from './link.js';
import { readId } from './payload.js';
import { revise } from './revise.js';
import { declinedEntries, pipelineEntries, timelineEntry } from './timeline.js';
import { isSuperseded, timed } from './times.js';

const convertFields = {
  link_to: field.id('The contact to link to'),
  deal_value_cents: personFields.deal_value_cents,
  deal_currency: personFields.deal_currency,
};

function asWon(rows, lead, { deal_value_cents, deal_currency }, context) {
  if (!isOpen(lead) || isSuperseded(lead, 'status', context)) return lead;
  if (deal_value_cents == null) {
    throw invalidFields({ deal_value_cents: 'Enter the deal value. It can be 0.' });
  }
  const won = { ...lead, status: 'won', deal_value_cents, deal_currency };
  return withDealCurrency(rows, { ...won, ...timed(lead, ['status'], context) }, context);
}

/** The entry for a win at the offered value, unless `lead` is won at it. */
function unappliedWin(rows, lead, { deal_value_cents, deal_currency }, context) {
  if (deal_value_cents == null) return [];
  const win = withDealCurrency(rows, { ...lead, deal_value_cents, deal_currency }, context);
  const isApplied =
    lead.status === 'won' &&
    lead.deal_value_cents === deal_value_cents &&
    lead.deal_currency === (deal_currency ?? lead.deal_currency);
  const values = { status: 'won', deal_value_cents, deal_currency: win.deal_currency };
  return isApplied ? [] : declinedEntries(lead, values, context);
}

function existingContact(rows, lead, linkTo) {
  const chosen = rows.findLive(linkTo);
  return contactOf(rows, lead) ?? (chosen?.kind === 'contact' ? chosen : undefined);
}

/** `contact_id` is the id for the new contact. `link_to` names an existing one to use instead. */
export function convert(rows, payload, context) {
  const id = readId(payload);
  const lead = rows.targetToAddTo(id);
  const newContactId = readId(payload, 'contact_id');
  const options = field.readFields(convertFields, payload);
  const isIdFree = !rows.people.has(newContactId);
  if (!rows.canSee(lead.id)) {
    const contact = contactFrom(rows.people.get(id), newContactId, context);
    return {
      people: isIdFree && !options.link_to ? [forwardedTo(lead.id, contact, context)] : [],
      timeline_entries: unappliedWin(rows, lead, options, context),
    };
  }
  if (lead.kind !== 'lead') throw brokenRule('convert', 'This record is already a contact.');

  const existing = existingContact(rows, lead, options.link_to);
  if (!existing && !isIdFree) throw brokenRule('id_taken', 'Another record has this id.');

  const contact = contactFrom(lead, newContactId, context);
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
    // Another phone converted first.
    people.push(forwardedTo(contactId, contact, context));
  }
  const entries = [
    ...pipelineEntries(lead, converted, context),
    ...unappliedWin(rows, converted, options, context),
  ];
  if (isRepeat) return { people, timeline_entries: entries };

  // A colleague's contact that the actor cannot see gains the link, and nothing of the lead.
  const isHidden = existing && !rows.canSee(existing.id);
  const inherited = isHidden ? {} : inheritedBy(existing ?? contact, rows, lead, context);
  return {
    people: [...people, ...(inherited.people ?? [])],
    follow_ups: inherited.follow_ups,
    timeline_entries: [
      ...entries,
      ...(inherited.timeline_entries ?? []),
      timelineEntry(lead, 'conversion', {}, context),
    ],
    duplicateChecks: existing ? [] : [newContactId],
  };
}
