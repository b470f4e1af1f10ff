import { byCapture, KINDS, localDay } from '@lead-capture/core';
import { listDeleted } from '../store/deleted.js';
import { mergedRecord, mergeNews } from '../store/merges.js';
import { getTeam } from '../store/meta.js';
import { getPerson } from '../store/people.js';
import {
  countNextUp,
  countPeople,
  listMatchingIds,
  listPeople,
  listTags,
  readPage,
} from '../store/peopleList.js';
import { countLeavingSight } from '../store/sight.js';
import { historyOf, linkedLeadsOf, timelineOf } from '../store/timeline.js';
import { candidatesFor, withAdvice } from './candidates.js';

async function previewMerge(tx, id, otherId) {
  const [person, record] = [await getPerson(tx, id), await getPerson(tx, otherId)];
  if (!person || !record || person.id === record.id) return null;
  return withAdvice({ record }, byCapture(person, record), await getTeam(tx));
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
    ids: listing(listMatchingIds),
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
     * `{record, tier, reason, recordIds, kept, other}` with the merge advice, and the `past` of a
     * customer who is back. Refuses invalid values.
     */
    duplicates: (values, before) =>
      store.read((tx) => candidatesFor(tx, values, before, clock.now().toISOString())),

    /** Any two records as such a candidate, or null when they are no longer two. */
    previewMerge: (id, otherId) => store.read((tx) => previewMerge(tx, id, otherId)),
    mergedRecord: (id) => store.read(async (tx) => (await mergedRecord(tx, id)) ?? null),
    mergeNews: () => store.read(mergeNews),
  };
}
