import { dealCurrency, fullName, IDENTITY_FIELDS, namesDiffer, pick } from '@lead-capture/core';
import { holdDeleted } from '../store/deleted.js';
import { takeActionTime } from '../store/actionTime.js';
import { removeDraft } from '../store/drafts.js';
import { addImage } from '../store/images.js';
import { markNewsRead, mergedRecord, releasePictures } from '../store/merges.js';
import { getTeam } from '../store/meta.js';
import { getPerson } from '../store/people.js';
import { liveRecord } from '../store/syncedRows.js';
import { followUpActions } from './followUpActions.js';
import { editableValues, updatePayload, withoutBlanks } from './payloads.js';
import { perform } from './perform.js';

const CARD_FIELDS = [...IDENTITY_FIELDS, 'other_emails', 'other_phones', 'source'];

/** The currency that the user saw beside the amount. The event may be gone by the time it is sent. */
async function shownCurrency(tx, lead) {
  if (lead.deal_value_cents == null) return null;
  const { organisation } = await getTeam(tx);
  return dealCurrency(lead, await liveRecord(tx, 'events', lead.event_id), organisation);
}

/** Among the records that the Duplicate sheet showed, this person's own of the other kind. */
async function counterpartId(tx, person, shownIds = []) {
  for (const id of shownIds) {
    const shown = await getPerson(tx, id);
    if (shown && shown.kind !== person.kind && !namesDiffer(person, shown)) return shown.id;
  }
  return null;
}

/** Each action is one transaction: the record and its outbox item are stored together or not at all. */
export function peopleActions(parts) {
  const { commit, clock, newId } = parts;
  const act = (tx, op, payload) => perform(tx, parts, { table: 'people', op, payload });
  const commitOne = (op, payload) => commit((tx) => act(tx, op, payload));

  async function updateIn(tx, before, values, distinctFrom = []) {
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
    return act(tx, 'update', {
      ...payload,
      ...withoutBlanks({ distinct_from: distinctFrom, link_to }),
    });
  }

  async function createIn(tx, values, { id, image, backImage, distinctFrom, mergeInto, take }) {
    const now = clock.now().toISOString();
    const record = await act(
      tx,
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
  async function keepContact(tx, values, { past: { contact, updates, lastLead }, distinctFrom }) {
    if (contact) return (await getPerson(tx, contact.id)) && updateIn(tx, contact, updates);
    const card = pick(values, CARD_FIELDS);
    const seen = { id: newId(), distinctFrom: [lastLead.id, ...distinctFrom] };
    return createIn(tx, { ...card, kind: 'contact' }, seen);
  }

  async function captureIn(tx, values, options) {
    const contact = options.past && (await keepContact(tx, values, options));
    return createIn(tx, contact ? { ...values, contact_id: contact.id } : values, options);
  }

  const restore = (deleted) =>
    commit(async (tx) => {
      await holdDeleted(tx, deleted);
      return act(tx, 'restore', { id: deleted.id });
    });

  return {
    /**
     * Captures a lead or a contact, and gives the record that holds it. `id` is the draft's, which
     * makes a second tap on Save harmless. `image` and `backImage` are base64 JPEGs. `distinctFrom` lists the ids
     * that the Duplicate sheet showed; `mergeInto` is the candidate chosen there, and `take` the
     * fields whose new value it takes. A candidate's `past` brings their contact up to date.
     */
    create: (values, { id = newId(), ...options } = {}) =>
      commit(async (tx) => (await getPerson(tx, id)) ?? captureIn(tx, values, { id, ...options })),

    /**
     * `before` is the record as the user saw it. `mergeWith` is an id to merge with afterwards.
     * Only the form that holds a draft gives `draftId`, so a quick change elsewhere leaves it be.
     */
    update: (before, values, { distinctFrom, mergeWith, take, draftId } = {}) =>
      commit(async (tx) => {
        const record = await updateIn(tx, before, values, distinctFrom);
        if (draftId) await removeDraft(tx, draftId);
        return mergeWith
          ? act(tx, 'merge', withoutBlanks({ id: record.id, other_id: mergeWith, take }))
          : record;
      }),

    /**
     * Changes many records or none. `valuesFor(record)` gives each one's new values. Gives how many
     * were still there to change.
     */
    updateMany: (ids, valuesFor) =>
      commit(async (tx) => {
        const found = new Set();
        for (const id of ids) {
          const record = await getPerson(tx, id);
          if (record) found.add((await updateIn(tx, record, valuesFor(record))).id);
        }
        return found.size;
      }),

    ...followUpActions(parts),

    /** Gives the kept record. `take` names the fields for which it takes the newer one's value. */
    merge: (id, otherId, take) =>
      commitOne('merge', withoutBlanks({ id, other_id: otherId, take })),

    /** Gives the record that came back. */
    unmerge: (keptId, otherId) =>
      commit(async (tx) => {
        await act(tx, 'unmerge', { id: keptId, other_id: otherId });
        await releasePictures(tx, [keptId]);
        return getPerson(tx, otherId);
      }),

    markMergeNewsRead: (ids) => commit((tx) => markNewsRead(tx, ids)),

    /** As with Save anyway, a lead and a contact of the same person end up linked. */
    dismissDuplicate: (id, otherIds) =>
      commit(async (tx) => {
        const person = await getPerson(tx, id);
        const link_to = person && (await counterpartId(tx, person, otherIds));
        return act(
          tx,
          'dismiss_duplicate',
          withoutBlanks({ id, distinct_from: otherIds, link_to }),
        );
      }),

    /** Gives the lead, whose `contact_id` is the contact. `link_to` names an existing contact. */
    convert: (id, { deal_value_cents, deal_currency, link_to } = {}) =>
      commit(async (tx) => {
        const lead = { ...(await getPerson(tx, id)), deal_value_cents };
        const deal = {
          deal_value_cents,
          deal_currency: deal_currency ?? (await shownCurrency(tx, lead)),
        };
        return act(tx, 'convert', withoutBlanks({ id, contact_id: newId(), ...deal, link_to }));
      }),

    /** Puts a contact in the place of a lead that was never an opportunity. Gives the contact. */
    refile: (id) => commitOne('refile', { id, contact_id: newId() }),

    /** Gives the function that undoes it. */
    async remove(id) {
      const deleted = await commitOne('delete', { id });
      return () => restore(deleted);
    },

    /** Takes a record from the list of the `deleted`. */
    restore,
  };
}
