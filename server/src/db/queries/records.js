import { fieldNames } from '@lead-capture/core';
import { columnList, NEXT_SEQ, THROUGH_ORG } from './columns.js';
import { prepared } from './prepared.js';

const orgId = (session) => session.organisation.id;

/** Reads across the organisation. `visibleIds` says which of these the member may see. */
export async function findPeople(session, column, ids) {
  if (ids.length === 0) return [];
  return session.wide(
    `SELECT ${columnList('people')} FROM people WHERE org_id = $1 AND ${column} = ANY ($2::uuid[])`,
    [orgId(session), ids],
  );
}

export async function visibleIds(session, ids) {
  if (ids.length === 0) return new Set();
  const rows = await session.own(
    'SELECT id FROM people WHERE org_id = $1 AND id = ANY ($2::uuid[])',
    [orgId(session), ids],
  );
  return new Set(rows.map(({ id }) => id));
}

export async function findFollowUps(session, { ids, personIds }) {
  if (ids.length + personIds.length === 0) return [];
  return session.wide(
    `SELECT ${columnList('follow_ups')} FROM follow_ups WHERE org_id = $1 AND id = ANY ($2::uuid[])
     UNION
     SELECT ${columnList('follow_ups')} FROM follow_ups
     WHERE org_id = $1 AND person_id = ANY ($3::uuid[])`,
    [orgId(session), ids, personIds],
  );
}

export async function findEvents(session, ids) {
  if (ids.length === 0) return [];
  return session.own(
    `SELECT ${columnList('events')} FROM events WHERE org_id = $1 AND id = ANY ($2::uuid[])`,
    [orgId(session), ids],
  );
}

/** Inserts or replaces `records` in one statement, giving each a new place in the change feed. */
export async function saveRecords(session, table, records) {
  if (records.length === 0) return;
  const columns = fieldNames(table);
  await session.wide(
    prepared(`INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.join(', ')} FROM json_populate_recordset(null::${table}, $1::json)
     ON CONFLICT (org_id, id) DO UPDATE
     SET ${[...columns, 'seq'].map((name) => `${name} = excluded.${name}`).join(', ')}`),
    [JSON.stringify(records)],
  );
}

/** Hands what hangs on each `from` to its `to`. With `from` equal to `to`, it is only sent again. */
export async function moveHistory(session, moves) {
  if (moves.length === 0) return;
  const hand = (table, alsoSet) => `
    UPDATE ${table} SET person_id = moves.target${alsoSet} FROM moves
    WHERE org_id = $1 AND person_id = moves.source`;
  await session.wide(
    `WITH moves AS (SELECT * FROM unnest($2::uuid[], $3::uuid[]) AS pairs(source, target)),
       moved_follow_ups AS (${hand('follow_ups', `, ${NEXT_SEQ}`)}),
       moved_entries AS (${hand('timeline_entries', `, ${NEXT_SEQ}`)})
     ${hand('images', '')} AND moves.source <> moves.target`,
    [orgId(session), moves.map(({ from }) => from), moves.map(({ to }) => to)],
  );
}

export async function saveDepartures(session, departures) {
  if (departures.length === 0) return;
  await session.wide(
    `INSERT INTO departures (org_id, person_id, member_id)
     SELECT $1, person_id, member_id FROM json_populate_recordset(null::departures, $2::json)`,
    [orgId(session), JSON.stringify(departures)],
  );
}

export async function untagEvents(session, eventIds) {
  if (eventIds.length === 0) return;
  await session.wide(
    `UPDATE people SET event_id = NULL, ${NEXT_SEQ}
     WHERE org_id = $1 AND event_id = ANY ($2::uuid[])`,
    [orgId(session), eventIds],
  );
}

export function findNationalPhones(session) {
  return session.wide(
    `SELECT id, phone, phone_norm FROM people WHERE ${THROUGH_ORG} AND phone NOT LIKE '+%'`,
    [orgId(session)],
  );
}
