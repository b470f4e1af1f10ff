// What a contact takes from a lead. The server adds copies of its cards and displaced values.
import { workerOf } from '../leads/conversion.js';
import { pick } from '../objects.js';
import { originOf } from '../schemas/followUp.js';
import { fieldsWith, TABLES } from '../tables/index.js';
import { newPerson, revise } from './revise.js';
import { timelineEntry } from './timeline.js';

const COPIED_FIELDS = [
  ...fieldsWith('people', 'read').filter((name) => !TABLES.people.fields[name].leadOnly),
  ...['email_norm', 'phone_norm', 'distinct_from', 'source'],
];

export function contactFrom(lead, id, context) {
  const copied = pick(lead, COPIED_FIELDS);
  return newPerson({ ...copied, id, kind: 'contact', ...workerOf(lead) }, context);
}

/** What the sender's phone writes to the contact that it made goes to the record `keptId`. */
export const forwardedTo = (keptId, contact, { actor, now }) => ({
  ...contact,
  owner_id: actor.id,
  former_owner_id: null,
  merged_into: keptId,
  deleted_at: now,
});

function copiedFollowUps(rows, lead, contactId, { newId }) {
  const known = new Set(rows.followUpsOf(contactId).map(originOf));
  const isNew = (followUp) => !known.has(originOf(followUp)) && known.add(originOf(followUp));
  return rows
    .followUpsOf(lead.id)
    .filter((followUp) => !followUp.deleted_at && isNew(followUp))
    .map((followUp) => ({
      ...followUp,
      id: newId(),
      person_id: contactId,
      copied_from: originOf(followUp),
      found: null,
    }));
}

/** The changes that give `contact` the lead's history. Its own notes stay, if it has any. */
export function inheritedBy(contact, rows, lead, context) {
  const { notes } = lead;
  const follow_ups = copiedFollowUps(rows, lead, contact.id, context);
  if (contact.notes.includes(notes)) return { follow_ups };
  if (!contact.notes) return { follow_ups, people: [revise(contact, { notes }, context)] };
  return { follow_ups, timeline_entries: [timelineEntry(contact, 'notes', { notes }, context)] };
}
