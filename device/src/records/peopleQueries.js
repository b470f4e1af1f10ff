import {
  adviseMerge,
  byCapture,
  findDuplicates,
  KINDS,
  localDay,
  newPerson,
  readPerson,
} from '@lead-capture/core';
import { listDeleted } from '../store/deleted.js';
import { findLookalikes } from '../store/lookalikes.js';
import { getTeam } from '../store/meta.js';
import {
  countNextUp,
  countPeople,
  listIds,
  listPeople,
  listTags,
  readPage,
  SHOWN,
  shownPeople,
} from '../store/peopleList.js';
import { countLeavingSight } from '../store/sight.js';
import { historyOf, linkedLeadsOf, timelineOf } from '../store/timeline.js';
import { editableValues } from './payloads.js';

/** The live record, following a merge that is still in the outbox. Null when it is not here. */
export async function getPerson(tx, id) {
  const [person] = shownPeople(await tx.all(`SELECT ${SHOWN} FROM people WHERE id = ?`, [id]));
  if (person?.merged_into) return getPerson(tx, person.merged_into);
  return person && !person.deleted_at ? person : null;
}

async function duplicatesOf(tx, values, before, now) {
  const { me, organisation } = await getTeam(tx);
  const { country } = organisation;
  const context = { actor: me, organisation, now };
  const current =
    before ?? newPerson({ kind: values.kind, contact_id: values.contact_id }, context);
  const names = before ? Object.keys(editableValues('people', values)) : undefined;
  const person = { ...current, ...readPerson(values, { current, country, names }) };
  if (person.kind === 'lead') person.status ??= 'new';

  const candidates = findDuplicates(person, await findLookalikes(tx, person), { country });
  return candidates.map((candidate) => {
    const [kept, other] = before ? byCapture(person, candidate.record) : [candidate.record, person];
    const advice = adviseMerge(kept, other, { reason: candidate.reason, actor: me });
    return { ...candidate, kept, other, ...advice };
  });
}

export function peopleQueries({ store, clock, memberId }) {
  const listing = (read) => (filters, page) =>
    store.read(async (tx) => {
      const { country } = (await getTeam(tx)).organisation;
      return read(tx, filters, { memberId, today: localDay(clock.now()), country }, page);
    });
  return {
    /** Each record carries `unsent`: 'pending', 'failed' or null. `filters.kind` is required. */
    list: listing(listPeople),
    /** From an offset: `{rows, nextOffset}`, and with the first page `matching` and `total`. */
    page: listing(readPage),
    count: listing(countPeople),
    /** `{overdue, today, newlyAssigned}` */
    nextUp: listing(countNextUp),
    ids: listing(listIds),
    get: (id) => store.read((tx) => getPerson(tx, id)),
    /** What can be restored, given the people of `api.deletedPeople()` if the server was reached. */
    deleted: (onServer = []) => store.read((tx) => listDeleted(tx, onServer)),
    tags: (kinds = KINDS) => store.read((tx) => listTags(tx, kinds)),
    linkedLeads: (contact) => store.read((tx) => linkedLeadsOf(tx, contact)),

    /** Follow-ups and the app's own entries, newest first, with `at`, `isFollowUp` and `unsent`. */
    timeline: (id) => store.read((tx) => timelineOf(tx, id)),

    /** As `timeline`, and a contact's also has what was said about its leads, as `isOfLead`. */
    history: (person) => store.read((tx) => historyOf(tx, person)),

    /** How many of these leads the user would see no more, were they given to `assignee_id`. */
    countLeavingSight: (ids, assignee_id) =>
      store.read((tx) => countLeavingSight(tx, ids, assignee_id)),

    /**
     * Candidates for form `values`, as a new record or as changes to `before`. Each is
     * `{record, tier, reason, kept, other}` with the merge advice. Refuses invalid values.
     */
    duplicates: (values, before) =>
      store.read((tx) => duplicatesOf(tx, values, before, clock.now().toISOString())),
  };
}
