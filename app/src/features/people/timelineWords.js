// How the timeline tells each follow-up and each entry that the app wrote.
import { captorOf } from '@lead-capture/core';
import { fieldText } from '../../utils/fieldText';
import { formatDay, formatInstant, formatMinorUnits } from '../../utils/format';
import { capitalised, PERSON_LABELS } from '../../utils/labels';
import { FOLLOW_UP_LOOKS, joined } from './labels';

const PIPELINE_ENTRIES = ['status', 'assignment', 'conversion', 'deal_value'];

export const STATUS_ICONS = {
  new: 'backup-restore',
  contacted: 'backup-restore',
  qualified: 'check-decagram-outline',
  won: 'trophy-outline',
  lost: 'close-circle-outline',
};

function displacedText(values, { nameOf, eventOf }) {
  const known = {
    member: nameOf,
    event: (id) => eventOf(id)?.label ?? 'a deleted event',
    currency: values.deal_currency,
  };
  return Object.keys(PERSON_LABELS)
    .filter((name) => name in values)
    .map((name) => `${PERSON_LABELS[name]}: ${fieldText(name, values[name], known)}`)
    .join('\n');
}

const dealText = (deal) => formatMinorUnits(deal.deal_value_cents, deal.deal_currency);

const unknownEntry = () => ({ icon: 'update', title: 'Update the app to read this entry' });

const APP_ENTRIES = {
  status: ({ from, to, deal_value_cents, deal_currency }) => ({
    icon: STATUS_ICONS[to],
    tone: to,
    title: from === 'won' || (from === 'lost' && to !== 'won') ? 'Reopened' : `Marked ${to}`,
    text: to === 'won' ? `Deal value: ${formatMinorUnits(deal_value_cents, deal_currency)}` : null,
  }),
  assignment: ({ from, to }, { nameOf }) => ({
    icon: 'account-arrow-right-outline',
    title: to ? `Assigned to ${nameOf(to)}` : 'Left unassigned',
    text: from && `Was with ${nameOf(from)}`,
  }),
  merge: ({ name, kind, values }, known) => ({
    icon: 'call-merge',
    title: `Merged with the ${kind} ${name}`,
    text: displacedText(values, known),
  }),
  unmerge: ({ name, kind }) => ({
    icon: 'call-split',
    title: 'Merge undone',
    text: `The ${kind} ${name} is a record of its own again.`,
  }),
  deal_value: ({ from, to }) => ({
    icon: 'cash-edit',
    title: to.deal_value_cents === null ? 'Deal value removed' : `Deal value now ${dealText(to)}`,
    text: `Was ${dealText(from)}`,
  }),
  replaced: ({ values }, known) => ({
    icon: 'history',
    title: 'Replaced by another change',
    text: displacedText(values, known),
  }),
  declined: ({ values }, known) => ({
    icon: 'tray-remove',
    tone: 'warning',
    title: 'Entered, but not applied',
    text: displacedText(values, known),
  }),
  notes: ({ notes }) => ({ icon: 'note-edit-outline', title: 'Earlier notes', text: notes }),
  conversion: () => ({
    icon: 'account-convert-outline',
    tone: 'success',
    title: 'Converted to a contact',
  }),
  refile: ({ values }, known) => ({
    icon: 'account-switch-outline',
    title: 'Moved from Leads to Contacts',
    text: displacedText(values, known),
  }),
  image: ({ side }) => ({
    icon: 'card-account-details-outline',
    title: side === 'back' ? 'Back of the card added' : 'Another business card added',
  }),
};

function followUpWords(followUp, person) {
  const { label, icon, tone } = FOLLOW_UP_LOOKS[followUp.type];
  const showsNext = person.kind === 'lead' && followUp.next_date;
  return {
    icon,
    tone,
    title: followUp.isOfLead ? `${label} about a lead` : label,
    text: followUp.outcome,
    followUp,
    next: showsNext ? `Next follow-up: ${formatDay(followUp.next_date)}` : null,
  };
}

const creationWords = (person) => ({
  icon: 'plus',
  title: person.converted_from
    ? 'Added from a lead'
    : `Captured ${person.source === 'scan' ? 'from a card' : 'by hand'}`,
});

/** The timeline's items, ending with the record's own start. `known` is `{nameOf, eventOf}`. */
export function timelineItems(person, entries, { nameOf, eventOf }) {
  const known = { eventOf, nameOf: (id) => nameOf(id) ?? 'a former member' };
  const meta = (when, authorId, { edited_at, unsent } = {}) =>
    joined([
      when,
      capitalised(known.nameOf(authorId)),
      edited_at && 'Edited',
      unsent && 'Not sent yet',
    ]);

  // A contact that took in a lead has that lead's history, but no pipeline to show it for.
  const isShown = ({ type }) => person.kind === 'lead' || !PIPELINE_ENTRIES.includes(type);
  const items = entries.filter(isShown).map((entry) => ({
    id: entry.id,
    tone: 'neutral',
    merge: entry.mergedId && entry,
    ...(entry.isFollowUp
      ? followUpWords(entry, person)
      : (APP_ENTRIES[entry.type] ?? unknownEntry)(entry.detail, known)),
    meta: meta(
      entry.isFollowUp ? formatDay(entry.done_on) : formatInstant(entry.at),
      entry.author_id,
      entry,
    ),
  }));
  const start = {
    id: person.id,
    tone: 'neutral',
    ...creationWords(person),
    meta: person.converted_from
      ? formatInstant(person.created_at)
      : meta(formatInstant(person.created_at), captorOf(person)),
  };
  return [...items, start];
}
