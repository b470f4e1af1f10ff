// The words for core's duplicate reasons and merge advice.
import { fullName, namesDiffer, sameValue } from '@lead-capture/core';
import { fieldText } from '../../utils/fieldText';
import { FIELD_LABELS } from '../../utils/labels';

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
  leaves_event: (id, names) => `The newer lead will no longer count for ${names.event(id)}.`,
  leaves_colleague: (id, names) => `The newer record will leave ${names.member(id)}’s list.`,
};

/** `names` is `{member(id), event(id)}`. */
export const cautionsOf = ({ cautions }, names) =>
  cautions.map(({ code, id }) => CAUTIONS[code](id, names));

export const mergeLabel = ({ linksOnly }, label) => (linksOnly ? 'Link to contact' : label);

/** One person as both a lead and a contact, such as a customer who came back. */
export const isLeadAndContact = ({ kept, other }) =>
  kept.kind !== other.kind && !namesDiffer(kept, other);

/** Save anyway links a lead and a contact that are one person, unless the lead has its contact. */
export function linkNoteOf(candidates) {
  const pair = candidates.find(isLeadAndContact);
  if (!pair || pair.kept.contact_id || pair.other.contact_id) return null;
  return 'Save anyway keeps both, with the lead linked to the contact.';
}

const rowsOf = (values, isShown, names) =>
  Object.keys(FIELD_LABELS)
    .filter((name) => values[name] != null && isShown(name))
    .map((name) => ({
      label: FIELD_LABELS[name],
      value: fieldText(name, values[name], { ...names, currency: values.deal_currency }),
    }));

/** A merge as a `summary`, the values that the kept record `gains`, and those `displaced`. */
export function describeMerge({ kept, plan, linksOnly }, names) {
  if (linksOnly) {
    const summary =
      'A won lead stays in reports, so it is linked to the contact and both are kept.';
    return { summary, gains: [], displaced: [] };
  }
  return {
    summary: `The older ${kept.kind}, ${fullName(kept)}, is kept. Follow-ups and cards move to it.`,
    gains: rowsOf(plan.record, (name) => !sameValue(kept[name], plan.record[name]), names),
    displaced: rowsOf(plan.displaced, () => true, names),
  };
}
