import { isClosed } from '../leads/status.js';
import { attempt, noAccess, staleVersion } from '../refusal.js';
import * as field from '../schemas/fields.js';
import { distinctFrom, KINDS, readPerson } from '../schemas/person.js';
import { checkAssignment, standingEventId, wasRemoved, withDealCurrency } from './leadRules.js';
import { withLink } from './link.js';
import { mergeInto, takenFields } from './merge.js';
import { knownFieldsCheck } from './payload.js';
import { newPerson } from './revise.js';
import { notAfterNow } from './times.js';

const captureFields = {
  id: field.required(field.id('id'), 'id is missing.'),
  kind: field.required(field.oneOf('The kind', KINDS), 'Choose lead or contact.'),
  source: field.oneOf('The source', ['scan', 'manual']),
  created_at: field.instant('The time of capture'),
  contact_id: field.id('The contact'),
  converted_from: field.id('The lead'),
  distinct_from: distinctFrom,
  merge_into_id: field.id('The record to merge into'),
  take: takenFields,
};

const checkKnown = knownFieldsCheck('people', [
  ...Object.keys(captureFields),
  'link_to',
  'merge_into_status',
]);

// A capture outlives whatever it pointed to while it waited in the outbox.
function asLead(rows, person, contactId, context) {
  const assigneeId = wasRemoved(rows, person.assignee_id) ? null : person.assignee_id;
  if (assigneeId) checkAssignment(rows, assigneeId, context.actor);
  const contact = rows.findLive(contactId);
  const lead = {
    ...person,
    status: person.status ?? 'new',
    assignee_id: assigneeId,
    event_id: standingEventId(rows, person.event_id),
    contact_id: contact?.kind === 'contact' ? contact.id : null,
  };
  return withDealCurrency(rows, lead, context);
}

// When the chosen merge no longer holds, the capture stays a record of its own and gets flagged.
function mergeAsChosen(rows, person, { merge_into_id, take }, statusSeen, context) {
  const target = rows.findLive(merge_into_id);
  if (!target || (isClosed(target) && target.status !== statusSeen)) return undefined;
  return attempt(() => mergeInto(rows, [target, person], take, context)).value;
}

export function capture(rows, payload, context) {
  checkKnown(payload);
  const meta = field.readFields(captureFields, payload);
  if (rows.people.has(meta.id)) throw rows.canSee(meta.id) ? staleVersion() : noAccess(meta.id);

  const { kind } = meta;
  const values = readPerson(payload, {
    current: { kind },
    country: context.organisation.country,
    wasAccepted: Boolean(meta.created_at),
  });
  const record = Object.assign(newPerson(values, context), {
    id: meta.id,
    kind,
    source: meta.source ?? 'manual',
    distinct_from: meta.distinct_from,
    created_at: notAfterNow(meta.created_at, context),
  });
  const person = kind === 'lead' ? asLead(rows, record, meta.contact_id, context) : record;
  const merged = mergeAsChosen(rows, person, meta, payload.merge_into_status, context);
  if (merged) return merged;

  const link_to = payload.link_to ?? meta.converted_from;
  const [saved, linkedLead] = withLink(rows, person, { link_to }, context);
  if (!linkedLead) return { people: [saved], duplicateChecks: [saved.id] };
  const converted_from = linkedLead.id === meta.converted_from ? linkedLead.id : null;
  return { people: [{ ...saved, converted_from }, linkedLead], duplicateChecks: [saved.id] };
}
