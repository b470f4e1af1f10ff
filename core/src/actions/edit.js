import { checkMove, isClosed } from '../leads/status.js';
import { personFields, readPerson } from '../schemas/person.js';
import { checkAssignment, withDealCurrency } from './leadRules.js';
import {
  changesIdentity,
  editedNames,
  mergeSetEdit,
  pipelineEntries,
  readId,
  revise,
  timelineEntry,
  withSeenRecords,
} from './records.js';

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
  return withDealCurrency(rows, edited, context);
}

/** `payload.base` holds the notes and tags that the editor saw, so that others' work is kept. */
export function edit(rows, payload, context) {
  const person = rows.reachLive(readId(payload));
  const values = readPerson(payload.changes ?? {}, {
    current: person,
    country: context.organisation.country,
    names: editedNames(payload, person, personFields),
  });
  const seen = payload.base ?? {};
  if (values.tags) values.tags = mergeSetEdit(person.tags, seen.tags, values.tags);
  values.distinct_from = withSeenRecords(person, payload);

  const checked = person.kind === 'lead' ? withLeadRules(rows, person, values, context) : values;
  const edited = revise(person, checked, context);
  if (edited === person) return {};

  const entries = pipelineEntries(person, edited, context);
  const wasRedirected = person.id !== readId(payload);
  const sawNotes = seen.notes === undefined ? !wasRedirected : seen.notes === person.notes;
  if (!sawNotes && !edited.notes.includes(person.notes)) {
    entries.push(timelineEntry(edited, 'notes', { notes: person.notes }, context));
  }
  return {
    people: [edited],
    timeline_entries: entries,
    duplicateChecks: changesIdentity(person, edited) ? [edited.id] : [],
  };
}

/** "Not a duplicate". The server raises the flag again if a match that was not seen remains. */
export function dismissDuplicate(rows, payload, context) {
  const person = rows.reachLive(readId(payload));
  const values = { distinct_from: withSeenRecords(person, payload), possible_duplicate: false };
  return {
    people: [revise(person, values, context)],
    duplicateChecks: person.possible_duplicate ? [person.id] : [],
  };
}
