// A converted contact gets copies of its lead's cards and of the timeline entries that hold typed
// values, since the lead may be reassigned or purged. The action itself copies the follow-ups.
import { randomUUID } from 'node:crypto';
import { timelineEntry } from '@lead-capture/core';
import { copyImages, correctCopies, findEntriesOf, findImagesOf } from '../db/queries/copies.js';
import { imagePath } from '../db/queries/images.js';
import { saveRecords } from '../db/queries/records.js';
import { actionContext } from './actionContext.js';

const TYPES_WITH_VALUES = ['notes', 'merge', 'replaced', 'declined'];

const heldBy = (person, records) => records.filter(({ person_id }) => person_id === person.id);

/** The copy names no picture and no other record, so nothing can be fetched or undone from it. */
function copyOfEntry({ author_id, type, detail, created_at }, contact, context) {
  const { notes, name, kind } = detail;
  const values = detail.values && { ...detail.values, card_image_path: undefined };
  const copy = timelineEntry(contact, type, { notes, name, kind, values }, context);
  return { ...copy, author_id, created_at };
}

function withCards(lead, contact, { images, entries }, context) {
  const owned = heldBy(contact, images).map(({ sha256 }) => sha256);
  const changes = { contact, images: [], entries: [] };
  for (const image of heldBy(lead, images).filter(({ sha256 }) => !owned.includes(sha256))) {
    const copy = { id: randomUUID(), person_id: contact.id, copied_from: image.id };
    changes.images.push(copy);
    images.push({ ...copy, sha256: image.sha256 });
    const card_image_path = imagePath(copy.id);
    if (lead.card_image_path === imagePath(image.id) && !contact.card_image_path) {
      changes.contact = { ...contact, card_image_path };
      continue;
    }
    const shown = entries.find(({ detail }) => detail.card_image_path === imagePath(image.id));
    const detail = { card_image_path, side: shown?.detail.side };
    changes.entries.push(timelineEntry(contact, 'image', detail, context));
  }
  return changes;
}

/** The leads that pass something on, each to a contact that is its own or that the actor chose. */
function donorsIn(rows, newImage) {
  const conversions = rows.changes('timeline_entries').filter(({ type }) => type === 'conversion');
  const ids = newImage ? [newImage.personId] : conversions.map(({ person_id }) => person_id);
  return [...new Set(ids.map((id) => rows.keptRecord(id)))].filter((lead) => {
    const contact = rows.keptRecord(lead.contact_id);
    if (!lead.converted_at || contact?.kind !== 'contact') return false;
    return contact.converted_from === lead.id || (rows.canSee(contact.id) && rows.canSee(lead.id));
  });
}

async function copyFromLeads(session, rows, newImage) {
  const leads = donorsIn(rows, newImage);
  if (leads.length === 0) return [];

  const context = actionContext(session);
  const contactOf = (lead) => rows.keptRecord(lead.contact_id);
  const leadIds = leads.map(({ id }) => id);
  const entries = await findEntriesOf(session, leadIds);
  const images = (
    await findImagesOf(session, [...leadIds, ...leads.map((lead) => contactOf(lead).id)])
  ).filter(
    ({ id, person_id }) => !newImage || id === newImage.id || person_id !== newImage.personId,
  );
  const added = { images: [], timeline_entries: [], contactIds: new Set() };
  for (const lead of leads) {
    const cards = withCards(lead, contactOf(lead), { images, entries }, context);
    const copies = heldBy(lead, newImage ? [] : entries)
      .filter(({ type }) => TYPES_WITH_VALUES.includes(type))
      .map((entry) => copyOfEntry(entry, cards.contact, context));
    rows.apply({ people: [cards.contact] });
    added.contactIds.add(cards.contact.id);
    added.images.push(...cards.images);
    added.timeline_entries.push(...cards.entries, ...copies);
  }
  await copyImages(session, added.images);
  await saveRecords(
    session,
    'people',
    [...added.contactIds].map((id) => rows.people.get(id)),
  );
  await saveRecords(session, 'timeline_entries', added.timeline_entries);
  return [...added.contactIds];
}

/**
 * Runs once the batch is stored, and gives the contacts that gained or changed a copy. A `newImage`
 * is passed on too: a card that was taken offline arrives after the conversion of its lead.
 */
export async function passOnToContacts(session, rows, newImage) {
  const followUps = rows.changes('follow_ups');
  const earlier = ({ id }) => rows.stored(id, 'follow_ups');
  const corrected = followUps
    .filter(({ edited_at, deleted_at }) => edited_at || deleted_at)
    .map((followUp) => ({ id: followUp.id, outcome: earlier(followUp)?.outcome }));
  const newIds = followUps.filter((one) => !earlier(one)).map(({ id }) => id);
  const ids = [
    ...(await copyFromLeads(session, rows, newImage)),
    ...(await correctCopies(session, corrected, newIds)),
  ];
  return ids.flatMap((id) => rows.people.get(id) ?? []);
}
