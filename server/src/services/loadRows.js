import { isId, Rows, subjectsOf } from '@lead-capture/core';
import { findEntries } from '../db/queries/merges.js';
import { findEvents, findFollowUps, findPeople, visibleIds } from '../db/queries/records.js';
import { listReportingLines } from '../db/queries/team.js';

const unique = (ids) => [...new Set(ids.filter(isId))];
const merges = ({ op, payload }) =>
  ['merge', 'unmerge'].includes(op) || Boolean(payload?.merge_into_id);
const readsFollowUps = (item) =>
  item.table === 'follow_ups' || item.op === 'convert' || merges(item);

/** The named records, and those that they were merged into or are linked to. */
async function loadPeople(session, ids, { withLinkedLeads }) {
  const people = new Map();
  const asked = new Set();
  for (let wanted = ids; wanted.length > 0;) {
    wanted.forEach((id) => asked.add(id));
    const found = await findPeople(session, 'id', wanted);
    found.forEach((person) => people.set(person.id, person));
    const pointers = found.flatMap((person) => [person.merged_into, person.contact_id]);
    wanted = unique(pointers).filter((id) => !asked.has(id));
  }
  if (withLinkedLeads) {
    const contacts = [...people.values()].filter(({ kind }) => kind === 'contact');
    const leads = await findPeople(
      session,
      'contact_id',
      contacts.map(({ id }) => id),
    );
    leads.forEach((lead) => people.set(lead.id, lead));
  }
  return [...people.values()];
}

/** A merge or its undo reads whole timelines. Other work reads only what it must note for an undo. */
function loadEntries(session, items, people) {
  const idsOf = (records) => records.map(({ id }) => id);
  return items.some(merges)
    ? findEntries(session, 'person_id', idsOf(people))
    : findEntries(session, 'about_id', idsOf(people.filter(({ merged_into }) => merged_into)));
}

/** Everything that `items` read. The row rules say which of the people are hidden from the actor. */
export async function loadRows(session, items) {
  const idsIn = (isWanted, pick) => unique(items.filter(isWanted).flatMap(pick));
  const isEvent = ({ table }) => table === 'events';

  const people = await loadPeople(
    session,
    idsIn((item) => !isEvent(item), subjectsOf),
    {
      withLinkedLeads: items.some(({ op }) => ['merge', 'delete', 'restore'].includes(op)),
    },
  );
  const timeline_entries = await loadEntries(session, items, people);
  const undoable = timeline_entries.filter(({ about_id }) => about_id).map(({ detail }) => detail);
  const loadedIds = new Set(people.map(({ id }) => id));
  const relinkedIds = unique(undoable.flatMap(({ lead_ids }) => lead_ids));
  people.push(
    ...(await findPeople(
      session,
      'id',
      relinkedIds.filter((id) => !loadedIds.has(id)),
    )),
  );
  const personIds = people.map(({ id }) => id);
  const members = await listReportingLines(session);
  const follow_ups = await findFollowUps(session, {
    ids: idsIn(
      ({ table }) => table === 'follow_ups',
      ({ payload }) => payload?.id,
    ),
    personIds: items.some(readsFollowUps) ? personIds : [],
  });
  const events = await findEvents(
    session,
    unique([
      ...idsIn(isEvent, subjectsOf),
      ...items.flatMap(({ payload }) => [payload?.event_id, payload?.changes?.event_id]),
      ...people.map(({ event_id }) => event_id),
      ...undoable.flatMap(({ steps }) => steps.flatMap(({ event_id = [] }) => event_id)),
    ]),
  );
  const visible = await visibleIds(session, personIds);
  const hiddenIds = personIds.filter((id) => !visible.has(id));
  return new Rows({ people, follow_ups, timeline_entries, events, members, hiddenIds });
}
