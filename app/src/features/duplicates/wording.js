// The words for core's duplicate reasons and merge advice.
import { fullName, namesDiffer, sameValue } from '@lead-capture/core';
import { fieldText } from '../../utils/fieldText';
import { formatDay, formatMinorUnits } from '../../utils/format';
import { capitalised, PERSON_LABELS } from '../../utils/labels';

export const REASONS = {
  email: 'Same e-mail',
  phone: 'Same phone',
  name: 'Same name and company',
  similar_email: 'Similar e-mail',
  similar_phone: 'Similar phone',
  similar_name: 'Similar name and company',
};

const CAUTIONS = {
  switchboard: () => 'The names differ, so this number may be a switchboard.',
  shared_mailbox: () => 'The names differ, so this address may be a shared mailbox.',
  names_differ: () => 'The names differ.',
  closed_lead: () => 'One lead is closed and the other is open. Keep both if this is a new deal.',
  two_wins: () => 'Both leads are won. After a merge, only one value counts in reports.',
  leaves_pipeline: () => 'The contact is kept, so the lead will leave the pipeline.',
  stays_lead: () => 'The lead is kept, so this person will not be in Contacts.',
  leaves_event: (id, names) => `${names.event(id)} will count one lead fewer.`,
  leaves_colleague: (id, names) => `The newer record will leave ${names.member(id)}’s list.`,
};

/** `names` is `{member(id), event(id)}`. */
export const cautionsOf = ({ cautions }, names) =>
  cautions.map(({ code, id }) => CAUTIONS[code](id, names));

export const mergeLabel = ({ linksOnly }, label) => (linksOnly ? 'Link to contact' : label);

/** One person as both a lead and a contact, such as a customer who came back. */
export const isLeadAndContact = ({ kept, other }) =>
  kept.kind !== other.kind && !namesDiffer(kept, other);

export const statusAndKind = ({ kind, status }) => capitalised(status ? `${status} ${kind}` : kind);

const NAME_FIELDS = ['first_name', 'last_name'];

function textOf(name, record, names) {
  const value = record[name];
  if (name === 'notes') return value.replace(/\s*\n\s*/g, ' · ');
  return fieldText(name, value, { ...names, currency: record.deal_currency });
}

const rowsOf = (values, isShown, names) =>
  Object.keys(PERSON_LABELS)
    .filter((name) => values[name] != null && isShown(name))
    .map((name) => ({ label: PERSON_LABELS[name], value: textOf(name, values, names) }));

/** The `choices` between two values, what the kept record `gains`, and what is `displaced`. */
export function describeMerge({ kept, other, plan }, names) {
  const { record, displaced, conflicts } = plan;
  const choices = conflicts
    .filter((name) => !NAME_FIELDS.includes(name))
    .map((name) => ({
      fields: [name],
      label: PERSON_LABELS[name],
      values: [kept, other].map((one) => textOf(name, one, names)),
    }));
  const offersName = NAME_FIELDS.some((name) => conflicts.includes(name));
  if (offersName)
    choices.unshift({ fields: NAME_FIELDS, label: 'Name', values: [kept, other].map(fullName) });
  const isSettled = (name) => !conflicts.includes(name);
  return {
    choices,
    gains: rowsOf(record, (name) => isSettled(name) && !sameValue(kept[name], record[name]), names),
    displaced: rowsOf(displaced, isSettled, names),
  };
}

/** A lead's fair and how it stands, such as "Spring Fair · Won, £500.00". */
export function outcomeOf(lead, names) {
  const where = lead.event_id ? names.event(lead.event_id) : formatDay(lead.created_at);
  const value =
    lead.status === 'won' && formatMinorUnits(lead.deal_value_cents, lead.deal_currency);
  return `${where} · ${capitalised(lead.status)}${value ? `, ${value}` : ''}`;
}

/** The tick that a returning customer's sheet offers, or null when there is nothing to do. */
export function contactTickOf({ past, record }) {
  if (!past) return null;
  if (!past.contact) {
    // Its contact is a colleague's.
    if (record.contact_id) return null;
    return { title: 'Keep as a contact', subtitle: 'Both leads are linked to it' };
  }
  const labels = Object.keys(past.updates)
    .filter((name) => !name.startsWith('other_') || !(name.slice(6, -1) in past.updates))
    .map((name) => PERSON_LABELS[name]);
  if (labels.length === 0) return null;
  return { title: 'Update the contact from this card', subtitle: labels.join(', ') };
}

/** What Save anyway does besides saving, for its button. */
export function saveHintOf(candidates, { past, record }, isTicked) {
  if (past) {
    return past.contact || isTicked ? `New lead linked to ${record.first_name}` : 'As a new lead';
  }
  const pair = candidates.find(isLeadAndContact);
  const willLink = pair && !pair.kept.contact_id && !pair.other.contact_id;
  return willLink ? 'Links lead and contact' : undefined;
}

export function mergedAwayText([{ name }, ...more]) {
  const subject = more.length > 0 ? `${name} and ${more.length} more were` : `${name} was`;
  return `${subject} merged into a colleague’s record of the same person. Your notes and follow-ups went there too.`;
}
