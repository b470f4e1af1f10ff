import { checkMove, isClosed } from '../leads/status.js';
import { addedTo, mapValues, pick } from '../objects.js';
import { brokenRule } from '../refusal.js';
import { readPerson, withoutLeadFields } from '../schemas/person.js';
import { checkAssignment, dealCurrency, standingEventId, withDealCurrency } from './leadRules.js';
import { withLink } from './link.js';
import { editedNames, readId, seenValues, withSeenRecords } from './payload.js';
import { reconcile } from './reconcile.js';
import { changesIdentity, revise, sameValue } from './revise.js';
import { declinedEntries, pipelineEntries, replacedEntries } from './timeline.js';

function checkDealStands(lead, values, seen) {
  const isNewValue = values.deal_value_cents != null && !('status' in values);
  if (!isNewValue || lead.status === 'won' || lead.status === seen.status) return;
  const message = 'This lead is no longer won, so it takes no deal value.';
  throw brokenRule('not_won', message, 'deal_value_cents');
}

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
  if (edited.event_id !== lead.event_id) {
    edited.event_id = standingEventId(rows, edited.event_id);
  }
  // An amount stays in the currency that it was entered in, unless it is new along with its event.
  const isNewDeal =
    edited.event_id !== lead.event_id && edited.deal_value_cents !== lead.deal_value_cents;
  if (isNewDeal && !values.deal_currency) edited.deal_currency = null;
  return withDealCurrency(rows, edited, context);
}

/** Reads the changes to `named`, the record that the editor had open, as changes to `person`. */
function readChanges(payload, named, person, { organisation }) {
  const { changes } = payload;
  // A record sent back whole repeats values that nobody changed. They must not replace kept ones.
  const asOpened = { ...named, merged_into: null, deleted_at: null };
  const names = editedNames('people', payload, asOpened).filter(
    (name) => !named.merged_into || !sameValue(changes[name], seenValues(payload, named)[name]),
  );
  // A lead that became part of a contact has no pipeline left. A win is refused, so it is noticed.
  const readsAsLead = named.kind === 'lead' && changes.status !== 'won';
  const current = readsAsLead ? { ...person, kind: 'lead' } : person;
  return readPerson(changes, { current, country: organisation.country, names });
}

/** A list's other values were only seen, perhaps on a record that is not this one's to show. */
const ownValue = (seen, typed) =>
  Array.isArray(seen) && Array.isArray(typed) ? addedTo(seen, typed) : typed;

/** The entry for those of the `typed` values that are not on `person`. */
function unappliedEntries(rows, { named, person, typed, seen }, names, context) {
  const values = mapValues(pick(typed, names), (value, name) => ownValue(seen[name], value));
  const event = rows.liveEvent(named.event_id);
  values.deal_currency = dealCurrency({ ...named, ...typed }, event, context.organisation);
  return declinedEntries(person, values, context);
}

export function edit(rows, payload, context) {
  const id = readId(payload);
  const person = rows.targetToAddTo(id);
  const named = rows.people.get(id);
  const isHidden = !rows.canSee(person.id);
  const typed = readChanges(payload, named, isHidden ? named : person, context);
  const seen = seenValues(payload, named);
  const unapplied = (names) =>
    unappliedEntries(rows, { named, person, typed, seen }, names, context);
  if (isHidden) return { timeline_entries: unapplied(Object.keys(typed)) };

  const { values, superseded } = reconcile('people', person, { typed, seen }, context);
  values.distinct_from = withSeenRecords(person, payload);
  if (person.kind === 'lead') checkDealStands(person, values, seen);
  const checked =
    person.kind === 'lead'
      ? withLeadRules(rows, person, values, context)
      : withoutLeadFields({ ...person, ...values });
  const [linked, ...linkedLeads] = withLink(rows, checked, payload, context);
  const edited = revise(person, linked, context);

  const leftOut = Object.keys(typed).filter(
    (name) =>
      !sameValue(edited[name], typed[name]) && (superseded.includes(name) || edited[name] === null),
  );
  return {
    people: edited === person ? linkedLeads : [edited, ...linkedLeads],
    timeline_entries: [
      ...pipelineEntries(person, edited, context),
      ...replacedEntries(person, edited, seen, context),
      ...unapplied(leftOut),
    ],
    duplicateChecks: changesIdentity(person, edited) ? [edited.id] : [],
  };
}

/** "Not a duplicate". The server raises the flag again if a match that was not seen remains. */
export function dismissDuplicate(rows, payload, context) {
  const person = rows.targetToAddTo(readId(payload));
  if (!rows.canSee(person.id)) return {};
  const values = { distinct_from: withSeenRecords(person, payload), possible_duplicate: false };
  const [linked, ...linkedLeads] = withLink(rows, { ...person, ...values }, payload, context);
  return {
    people: [revise(person, linked, context), ...linkedLeads],
    duplicateChecks: person.possible_duplicate ? [person.id] : [],
  };
}
