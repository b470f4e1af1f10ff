// How the values of a form become an insert or an update, within the caller's transaction.
import { dealCurrency, fullName, IDENTITY_FIELDS, namesDiffer, pick } from '@lead-capture/core';
import { takeActionTime } from '../store/actionTime.js';
import { removeDraft } from '../store/drafts.js';
import { addImage } from '../store/images.js';
import { mergedRecord } from '../store/merges.js';
import { getTeam } from '../store/meta.js';
import { getPerson } from '../store/people.js';
import { liveRecord } from '../store/syncedRows.js';
import { editableValues, updatePayload, withoutBlanks } from './payloads.js';
import { perform } from './perform.js';

const CARD_FIELDS = [...IDENTITY_FIELDS, 'other_emails', 'other_phones', 'source'];

export const act = (tx, parts, op, payload) => perform(tx, parts, { table: 'people', op, payload });

/** The currency that the user saw beside the amount. The event may be gone by the time it is sent. */
export async function shownCurrency(tx, lead) {
  if (lead.deal_value_cents == null) return null;
  const { organisation } = await getTeam(tx);
  return dealCurrency(lead, await liveRecord(tx, 'events', lead.event_id), organisation);
}

/** Among the records that the Duplicate sheet showed, this person's own of the other kind. */
export async function counterpartId(tx, person, shownIds = []) {
  for (const id of shownIds) {
    const shown = await getPerson(tx, id);
    if (shown && shown.kind !== person.kind && !namesDiffer(person, shown)) return shown.id;
  }
  return null;
}

export async function updateIn(tx, parts, before, values, distinctFrom = []) {
  const { organisation } = await getTeam(tx);
  const payload = updatePayload('people', before, values, organisation);
  if (!payload) return before;
  // A merge may have taken the record off the phone while its form was open.
  payload.id = (await mergedRecord(tx, before.id))?.kept_id ?? before.id;
  const edited = { ...before, ...payload.changes };
  if (payload.changes.deal_value_cents != null) {
    payload.changes.deal_currency = await shownCurrency(tx, edited);
  }
  const link_to = await counterpartId(tx, edited, distinctFrom);
  return act(tx, parts, 'update', {
    ...payload,
    ...withoutBlanks({ distinct_from: distinctFrom, link_to }),
  });
}

async function createIn(tx, parts, values, options) {
  const { clock, newId } = parts;
  const { id, image, backImage, distinctFrom, mergeInto, take } = options;
  const now = clock.now().toISOString();
  const record = await act(
    tx,
    parts,
    'insert',
    withoutBlanks({
      ...editableValues('people', values),
      id,
      kind: values.kind,
      source: values.source,
      contact_id: values.contact_id,
      deal_currency: await shownCurrency(tx, values),
      created_at: (await takeActionTime(tx, clock)).toISOString(),
      distinct_from: distinctFrom,
      link_to: await counterpartId(tx, values, distinctFrom),
      merge_into_id: mergeInto?.id,
      merge_into_status: mergeInto?.status,
      take,
    }),
  );
  const about = { person_id: id, holder_id: record.id, label: fullName(record), created_at: now };
  for (const card of [{ data: image }, { data: backImage, side: 'back' }]) {
    if (card.data) await addImage(tx, { id: newId(), ...about, state: 'queued', ...card });
  }
  await removeDraft(tx, id);
  return record;
}

/** For a customer who is back: gives `contact` its `updates`, or makes `lastLead` a contact. */
async function keepContact(tx, parts, values, { past, distinctFrom }) {
  const { contact, updates, lastLead } = past;
  if (contact) return (await getPerson(tx, contact.id)) && updateIn(tx, parts, contact, updates);
  const card = pick(values, CARD_FIELDS);
  const seen = { id: parts.newId(), distinctFrom: [lastLead.id, ...distinctFrom] };
  return createIn(tx, parts, { ...card, kind: 'contact' }, seen);
}

export async function captureIn(tx, parts, values, options) {
  const contact = options.past && (await keepContact(tx, parts, values, options));
  return createIn(tx, parts, contact ? { ...values, contact_id: contact.id } : values, options);
}
