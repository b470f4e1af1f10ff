import { holdDeleted } from '../store/deleted.js';
import { removeDraft } from '../store/drafts.js';
import { markNewsRead, releasePictures } from '../store/merges.js';
import { getPerson } from '../store/people.js';
import { followUpActions } from './followUpActions.js';
import { withoutBlanks } from './payloads.js';
import { act, captureIn, counterpartId, shownCurrency, updateIn } from './savePerson.js';

/** Each action is one transaction: the record and its outbox item are stored together or not at all. */
export function peopleActions(parts) {
  const { commit, newId } = parts;
  const commitOne = (op, payload) => commit((tx) => act(tx, parts, op, payload));

  const restore = (deleted) =>
    commit(async (tx) => {
      await holdDeleted(tx, deleted);
      return act(tx, parts, 'restore', { id: deleted.id });
    });

  return {
    /**
     * Captures a lead or a contact, and gives the record that holds it. `id` is the draft's, which
     * makes a second tap on Save harmless. `image` and `backImage` are base64 JPEGs. `distinctFrom` lists the ids
     * that the Duplicate sheet showed; `mergeInto` is the candidate chosen there, and `take` the
     * fields whose new value it takes. A candidate's `past` brings their contact up to date.
     */
    create: (values, { id = newId(), ...options } = {}) =>
      commit(
        async (tx) => (await getPerson(tx, id)) ?? captureIn(tx, parts, values, { id, ...options }),
      ),

    /**
     * `before` is the record as the user saw it. `mergeWith` is an id to merge with afterwards.
     * Only the form that holds a draft gives `draftId`, so a quick change elsewhere leaves it be.
     */
    update: (before, values, { distinctFrom, mergeWith, take, draftId } = {}) =>
      commit(async (tx) => {
        const record = await updateIn(tx, parts, before, values, distinctFrom);
        if (draftId) await removeDraft(tx, draftId);
        return mergeWith
          ? act(tx, parts, 'merge', withoutBlanks({ id: record.id, other_id: mergeWith, take }))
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
          if (record) found.add((await updateIn(tx, parts, record, valuesFor(record))).id);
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
        await act(tx, parts, 'unmerge', { id: keptId, other_id: otherId });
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
          parts,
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
        return act(
          tx,
          parts,
          'convert',
          withoutBlanks({ id, contact_id: newId(), ...deal, link_to }),
        );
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
