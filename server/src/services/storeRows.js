import { holdersOf, RECORD_TABLES, sameValue, sightOf } from '@lead-capture/core';
import { handBack } from '../db/queries/merges.js';
import { moveHistory, saveDepartures, saveRecords, untagEvents } from '../db/queries/records.js';
import { publish } from '../db/queries/revisions.js';
import { everyone, watchersOf } from './audience.js';
import { settleFlags } from './duplicateFlags.js';
import { passOnToContacts } from './inheritance.js';

const isHeldAnew = (before, after) => !sameValue(holdersOf(before), holdersOf(after));

function historyMoves(rows, revised) {
  const merges = rows.moves.map(({ from }) => ({ from, to: rows.keptRecord(from).id }));
  // A record that enters someone's scope must bring its whole timeline, however old.
  const arrivals = revised
    .filter(({ after }) => !after.deleted_at)
    .filter(({ before, after }) => before.deleted_at || isHeldAnew(before, after))
    .map(({ after }) => ({ from: after.id, to: after.id }));
  return [...merges, ...arrivals];
}

/** Writes what the actions changed, a few statements for the whole batch, and publishes it. */
export async function storeRows(session, rows, { newImage } = {}) {
  const unflagged = await settleFlags(session, rows);
  for (const table of RECORD_TABLES) {
    await saveRecords(session, table, rows.changes(table));
  }

  const people = rows.changes('people');
  const revised = people
    .map((after) => ({ before: rows.stored(after.id), after }))
    .filter(({ before }) => before);
  const handedOn = revised.filter(({ before, after }) => isHeldAnew(before, after));
  const events = rows.changes('events');
  for (const undone of rows.handBacks) await handBack(session, undone);
  await moveHistory(session, historyMoves(rows, revised));
  const heirs = await passOnToContacts(session, rows, newImage);
  await saveDepartures(
    session,
    handedOn.flatMap(({ before, after }) =>
      holdersOf(before)
        .filter((id, place) => id && id !== holdersOf(after)[place])
        .map((member_id) => ({ person_id: before.id, member_id })),
    ),
  );
  await untagEvents(
    session,
    events.filter(({ deleted_at }) => deleted_at).map(({ id }) => id),
  );

  const touched = [
    ...people,
    ...unflagged,
    ...heirs,
    ...revised.map(({ before }) => before),
    ...[...rows.changes('follow_ups'), ...rows.changes('timeline_entries')].map(({ person_id }) =>
      rows.keptRecord(person_id),
    ),
  ];
  const { members } = rows;
  await publish(session, events.length > 0 ? everyone(members) : watchersOf(touched, members));

  const { canSee } = sightOf(members);
  for (const person of people) {
    if (!canSee(session.actor.id, person)) rows.hiddenIds.add(person.id);
  }
}
