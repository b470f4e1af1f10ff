import { RECORD_TABLES } from '@lead-capture/core';
import {
  moveHistory,
  saveDepartures,
  saveRecords,
  untagEvents,
  visibleIds,
} from '../db/queries/records.js';
import { publish } from '../db/queries/revisions.js';
import { everyone, watchersOf } from './audience.js';
import { settleFlags } from './duplicateFlags.js';

const holderOf = (person) => person.assignee_id ?? person.former_assignee_id;

function historyMoves(rows, revised) {
  const merges = rows.moves.map(({ from }) => ({ from, to: rows.keptRecord(from).id }));
  // A record that enters someone's scope must bring its whole timeline, however old.
  const arrivals = revised
    .filter(({ after }) => !after.deleted_at)
    .filter(({ before, after }) => before.deleted_at || before.assignee_id !== after.assignee_id)
    .map(({ after }) => ({ from: after.id, to: after.id }));
  return [...merges, ...arrivals];
}

/** Writes what the actions changed, a few statements for the whole batch, and publishes it. */
export async function storeRows(session, rows) {
  const unflagged = await settleFlags(session, rows);
  for (const table of RECORD_TABLES) {
    await saveRecords(session, table, rows.changes(table));
  }

  const people = rows.changes('people');
  const revised = people
    .map((after) => ({ before: rows.stored(after.id), after }))
    .filter(({ before }) => before);
  const handedOn = revised.filter(
    ({ before, after }) => holderOf(before) && holderOf(before) !== holderOf(after),
  );
  const events = rows.changes('events');
  await moveHistory(session, historyMoves(rows, revised));
  await saveDepartures(
    session,
    handedOn.map(({ before }) => ({ person_id: before.id, member_id: holderOf(before) })),
  );
  await untagEvents(
    session,
    events.filter(({ deleted_at }) => deleted_at).map(({ id }) => id),
  );

  const touched = [
    ...people,
    ...unflagged,
    ...revised.map(({ before }) => before),
    ...[...rows.changes('follow_ups'), ...rows.changes('timeline_entries')].map(({ person_id }) =>
      rows.keptRecord(person_id),
    ),
  ];
  const { members } = rows;
  await publish(session, events.length > 0 ? everyone(members) : watchersOf(touched, members));

  const handedOnIds = handedOn.map(({ after }) => after.id);
  const stillVisible = await visibleIds(session, handedOnIds);
  handedOnIds.filter((id) => !stillVisible.has(id)).forEach((id) => rows.hiddenIds.add(id));
}
