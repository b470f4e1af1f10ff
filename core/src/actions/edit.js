import { checkMove, isClosed } from '../leads/status.js';
import { isObject } from '../schemas/fields.js';
import { IDENTITY_FIELDS, readPerson, withoutLeadFields } from '../schemas/person.js';
import { fullName } from '../schemas/text.js';
import { checkAssignment, dealCurrency, withDealCurrency } from './leadRules.js';
import { withLink } from './link.js';
import { editedNames, mergeSetEdit, readId, withSeenRecords } from './payload.js';
import { changesIdentity, revise, sameValue } from './revise.js';
import { pipelineEntries, timelineEntry } from './timeline.js';

const TYPED_FIELDS = [
  ...IDENTITY_FIELDS,
  'event_id',
  'interest',
  'deal_value_cents',
  'next_follow_up',
];

function withLeadRules(rows, lead, values, context) {
  const edited = { ...lead, ...values };
  if (edited.status !== lead.status) {
    checkMove(lead, edited.status, context.actor);
    if (isClosed(lead)) edited.deal_value_cents = null;
  }
  if (edited.assignee_id !== lead.assignee_id) {
    checkAssignment(rows, edited.assignee_id, context.actor);
    edited.former_assignee_id = null;
  }
  if (edited.event_id !== lead.event_id && !rows.liveEvent(edited.event_id)) edited.event_id = null;
  // An amount stays in the currency that it was entered in, unless it is new along with its event.
  const isNewDeal =
    edited.event_id !== lead.event_id && edited.deal_value_cents !== lead.deal_value_cents;
  if (isNewDeal && !values.deal_currency) edited.deal_currency = null;
  return withDealCurrency(rows, edited, context);
}

/** Reads the changes to `named`, the record that the editor had open, as changes to `person`. */
function readChanges(payload, named, person, { organisation }) {
  const { changes } = payload;
  const wasMerged = named !== person;
  // A record sent back whole repeats values that nobody changed. They must not replace kept ones.
  const asOpened = { ...named, merged_into: null, deleted_at: null };
  const names = editedNames('people', payload, asOpened).filter(
    (name) => !wasMerged || !sameValue(changes[name], named[name]),
  );
  // A lead that became part of a contact has no pipeline left. A win is refused, so it is noticed.
  const readsAsLead = named.kind === 'lead' && changes.status !== 'won';
  const current = readsAsLead ? { ...person, kind: 'lead' } : person;
  return readPerson(changes, { current, country: organisation.country, names });
}

/** What an edit of a merged record pushed out of the kept one, or could not put there. */
function lateMergeEntries({ named, person, edited, values }, context) {
  const displaced = {};
  for (const name of TYPED_FIELDS.filter((typed) => typed in values)) {
    const lost = edited[name] === values[name] ? person[name] : values[name];
    if (lost != null && lost !== edited[name]) displaced[name] = lost;
  }
  if ('deal_value_cents' in displaced) {
    displaced.deal_currency =
      person.deal_currency ?? dealCurrency({ ...named, ...values }, null, context.organisation);
  }
  if (Object.keys(displaced).length === 0) return [];
  const detail = { name: fullName(named), kind: named.kind, values: displaced };
  return [timelineEntry(edited, 'merge', detail, context)];
}

/** `payload.base` holds the notes and tags that the editor saw, so that others' work is kept. */
export function edit(rows, payload, context) {
  const id = readId(payload);
  const person = rows.liveTargetOf(id);
  const named = rows.people.get(id);
  const wasMerged = named !== person;
  const values = readChanges(payload, named, person, context);
  const seen = { ...(wasMerged && named), ...(isObject(payload.base) && payload.base) };
  if (values.tags) values.tags = mergeSetEdit(person.tags, seen.tags, values.tags);
  values.distinct_from = withSeenRecords(person, payload);

  const checked =
    person.kind === 'lead'
      ? withLeadRules(rows, person, values, context)
      : withoutLeadFields({ ...person, ...values });
  const [linked, ...linkedLeads] = withLink(rows, checked, payload, context);
  const edited = revise(person, linked, context);

  const entries = pipelineEntries(person, edited, context);
  if (wasMerged) entries.push(...lateMergeEntries({ named, person, edited, values }, context));
  const sawNotes = seen.notes === undefined || seen.notes === person.notes;
  if (!sawNotes && !edited.notes.includes(person.notes)) {
    entries.push(timelineEntry(edited, 'notes', { notes: person.notes }, context));
  }
  return {
    people: edited === person ? linkedLeads : [edited, ...linkedLeads],
    timeline_entries: entries,
    duplicateChecks: changesIdentity(person, edited) ? [edited.id] : [],
  };
}

/** "Not a duplicate". The server raises the flag again if a match that was not seen remains. */
export function dismissDuplicate(rows, payload, context) {
  const person = rows.liveTargetOf(readId(payload));
  const values = { distinct_from: withSeenRecords(person, payload), possible_duplicate: false };
  const [linked, ...linkedLeads] = withLink(rows, { ...person, ...values }, payload, context);
  return {
    people: [revise(person, linked, context), ...linkedLeads],
    duplicateChecks: person.possible_duplicate ? [person.id] : [],
  };
}
