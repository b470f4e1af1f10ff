// A Record Form always works on a draft: `{id, kind, values, review}`, with `isScan` and `pictures`
// for a card, `isStacked` for a card of the stack, `contactId` for a contact's new lead, and `before`
// for an edit. A card is stored as soon as it is photographed, and any other draft once touched.
import { activeEvent, fullName, IDENTITY_FIELDS, localDay, pick } from '@lead-capture/core';
import { NO_REVIEW } from '@lead-capture/device';
import { newId } from '../../native/ids';
import { changedNames, formValuesOf, withAllowedChoices } from './formValues';

const LAST_EVENT = 'last event';

/** It rarely changes, and a write would hold up every Save. */
export async function rememberEvent(device, eventId) {
  const lastId = await device.preference(LAST_EVENT);
  if (eventId !== lastId) await device.setPreference(LAST_EVENT, eventId);
}

export async function activeEventId(device) {
  const { me } = await device.team();
  const event = activeEvent(await device.events.list(), {
    memberId: me.id,
    today: localDay(new Date()),
    lastUsedId: await device.preference(LAST_EVENT),
  });
  return event?.id ?? null;
}

/** With no `eventId` the active event is taken; null means none. */
export async function newDraft(device, { kind, eventId, contactId }) {
  const { organisation } = await device.team();
  const contact = contactId && (await device.people.get(contactId));
  const event_id = eventId === undefined ? await activeEventId(device) : eventId;
  const record = { ...(contact && pick(contact, IDENTITY_FIELDS)), kind, event_id };
  const values = formValuesOf(record, organisation);
  return { id: newId(), kind, contactId, values, untouched: values, review: NO_REVIEW };
}

/** An edit is stored as its changes alone, and laid over the record as it is now. */
async function editDraft(device, id) {
  const { me, organisation } = await device.team();
  const [person, stored] = await Promise.all([device.people.get(id), device.drafts.get(id)]);
  if (!person) return stored && { ...stored, isOrphan: true };
  const before = { ...person, ...stored?.seen };
  const untouched = formValuesOf(before, organisation);
  const values = withAllowedChoices({ ...untouched, ...stored?.values }, before, me);
  const isStored = Boolean(stored);
  return { id, kind: person.kind, before, values, untouched, review: NO_REVIEW, isStored };
}

/** A stored capture as its form opens it, with any field that the form has gained since. */
export function reopened(stored, { me, organisation }) {
  const blank = formValuesOf({}, organisation);
  return {
    ...stored,
    values: withAllowedChoices({ ...blank, ...stored.values }, null, me),
    untouched: { ...blank, ...stored.untouched },
    review: { ...NO_REVIEW, ...stored.review },
    isStored: true,
  };
}

async function storedDraft(device, id) {
  const stored = await device.drafts.get(id);
  if (!stored) return null;
  return stored.editOf ? editDraft(device, id) : reopened(stored, await device.team());
}

async function correctionDraft(device, outboxItem) {
  const { me, organisation } = await device.team();
  const { before, values: refused } = outboxItem.form;
  const untouched = formValuesOf(refused, organisation);
  const values = withAllowedChoices(untouched, before, me);
  // A win stays in the form until the user takes it back, or Save would drop its amount unseen.
  if (untouched.status === 'won') values.status = 'won';
  return { kind: refused.kind, before, outboxItem, values, untouched, review: NO_REVIEW };
}

/** The draft that a route's `params` name, or null when it is gone. */
export function openDraft(device, params) {
  if (params.outboxItem) return correctionDraft(device, params.outboxItem);
  if (params.draftId) return storedDraft(device, params.draftId);
  if (params.personId) return editDraft(device, params.personId);
  return newDraft(device, params);
}

export const isWorthKeeping = (draft, values) =>
  Boolean(draft.isScan) || changedNames(values, draft.untouched).length > 0;

/** What to store of `draft` when its form holds `values`. Pictures are stored as they are taken. */
export function toStored(draft, { kind, review, ...values }) {
  const { id, before, contactId, isScan, isStacked, untouched } = draft;
  if (!before) return { id, kind, contactId, isScan, isStacked, untouched, values, review };
  const changed = changedNames(values, untouched);
  // The server needs the notes and tags that the editor saw, to keep what colleagues added since.
  const seen = pick(
    before,
    ['notes', 'tags'].filter((name) => changed.includes(name)),
  );
  return { id, kind, editOf: fullName(before), values: pick(values, changed), seen };
}

export function draftTitle({ editOf, isScan, kind, values }) {
  const known = editOf || fullName(values) || values.company || values.email || values.phone;
  return known || (isScan ? 'Scanned card' : `Unnamed ${kind}`);
}

/** What a card lacks to be saved, in a few words. */
export function gapIn({ first_name, email, phone }) {
  if (!first_name) return 'No name';
  return email || phone ? null : 'No e-mail or phone';
}
