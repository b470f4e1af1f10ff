// The duplicate check as the Duplicate sheet needs it.
import {
  adviseMerge,
  byCapture,
  cardUpdates,
  CROWD,
  findDuplicates,
  isClosed,
  isOpen,
  namesDiffer,
  newPerson,
  readPerson,
} from '@lead-capture/core';
import { findLookalikes } from '../store/lookalikes.js';
import { getTeam } from '../store/meta.js';
import { liveRecord } from '../store/syncedRows.js';
import { historyOf, linkedLeadsOf } from '../store/timeline.js';
import { editableValues } from './payloads.js';

export function withAdvice(candidate, [kept, other], { me, organisation }) {
  const options = { reason: candidate.reason, actor: me, country: organisation.country };
  return { ...candidate, kept, other, ...adviseMerge(kept, other, options) };
}

function withoutCrowds(person, found) {
  const shown = {};
  return found.filter(
    ({ record, reason }) =>
      !namesDiffer(person, record) || (shown[reason] = (shown[reason] ?? 0) + 1) <= CROWD,
  );
}

/** A contact and its leads are one candidate: the record that `person` would best merge with. */
function onePerCustomer(person, found) {
  const groups = new Map();
  for (const candidate of found) {
    const customerId = candidate.record.contact_id ?? candidate.record.id;
    groups.set(customerId, [...(groups.get(customerId) ?? []), candidate]);
  }
  return [...groups.values()].map((group) => ({
    ...(group.find(({ record }) => person.kind === 'lead' && isOpen(record)) ??
      group.find(({ record }) => record.kind === 'contact') ??
      group[0]),
    recordIds: group.map(({ record }) => record.id),
  }));
}

/** What the team knows of a customer who is back: `{contact, updates, lastLead, lastNote}`. */
async function pastOf(tx, record, person, country) {
  const linked = await liveRecord(tx, 'people', record.contact_id ?? record.id);
  const contact = linked?.kind === 'contact' ? linked : undefined;
  const [lastLead] = contact ? await linkedLeadsOf(tx, contact) : [record];
  const followUp = (await historyOf(tx, contact ?? record)).find(({ isFollowUp }) => isFollowUp);
  return {
    contact,
    updates: contact ? cardUpdates(contact, person, country) : {},
    lastLead,
    lastNote: followUp?.outcome || lastLead?.notes || contact?.notes,
  };
}

export async function candidatesFor(tx, values, before, now) {
  const team = await getTeam(tx);
  const { country } = team.organisation;
  const context = { actor: team.me, organisation: team.organisation, now };
  const current =
    before ?? newPerson({ kind: values.kind, contact_id: values.contact_id }, context);
  const names = before ? Object.keys(editableValues('people', values)) : undefined;
  const person = { ...current, ...readPerson(values, { current, country, names }) };
  if (person.kind === 'lead') person.status ??= 'new';

  const found = findDuplicates(person, await findLookalikes(tx, person), { country });
  const candidates = [];
  for (const candidate of onePerCustomer(person, withoutCrowds(person, found))) {
    const { record } = candidate;
    const isPast = record.kind === 'contact' || isClosed(record);
    if (!before && person.kind === 'lead' && isPast && !namesDiffer(person, record)) {
      candidate.past = await pastOf(tx, record, person, country);
    }
    const pair = before ? byCapture(person, record) : [record, person];
    candidates.push(withAdvice(candidate, pair, team));
  }
  return candidates;
}
