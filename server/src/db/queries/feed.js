// One page of the change feed. PostgreSQL writes the JSON, so large pages never become objects here.
import { PAGED_TABLES, TABLES } from '@lead-capture/core';
import { jsonColumnList, THROUGH_ORG } from './columns.js';
import { prepared } from './prepared.js';

/** These page by themselves, each from its own position. The small tables come whole. */
export const PAGED_FEEDS = [...PAGED_TABLES, 'departures'];

const ON_LIVE_PERSON = `EXISTS (
  SELECT FROM people WHERE org_id = $1 AND id = person_id AND deleted_at IS NULL OFFSET 0)`;
const OUT_OF_SIGHT =
  'NOT EXISTS (SELECT FROM people WHERE org_id = $1 AND id = person_id OFFSET 0)';

/** Which rows of a table are sent, and which are reported as removed. */
const SHAPES = {
  versioned: { live: 'deleted_at IS NULL', removed: 'deleted_at IS NOT NULL' },
  history: { live: ON_LIVE_PERSON },
  team: {},
};
const DEPARTURES = { live: 'false', removedId: 'person_id', removed: OUT_OF_SIGHT };

// Planning this query costs more than running it. With its numbers hidden from the planner, one plan
// serves every page.
const hidden = (param) => `(SELECT ${param}::bigint)`;

function feed(table, { live = 'true', removedId = 'id', removed = 'false' }) {
  const position = PAGED_FEEDS.indexOf(table);
  const [since, limit] = position < 0 ? ['$4'] : [`$${5 + position}`, '$3'];
  const record = live === 'false' ? '' : jsonColumnList(table);
  return `
    SELECT '${table}' AS feed, count(*) AS count, max(seq) AS last_seq,
      string_agg((SELECT row_to_json(record)::text FROM (SELECT ${record}) record), ',')
        FILTER (WHERE ${live}) AS records,
      array_agg(${removedId}) FILTER (WHERE seq > $2 AND ${removed}) AS removed
    FROM (SELECT * FROM ${table} WHERE ${THROUGH_ORG} AND seq > ${hidden(since)}
      ORDER BY seq LIMIT ${limit ? hidden(limit) : 'ALL'}) page`;
}

const PAGE = [
  ...Object.entries(TABLES).map(([table, { shape }]) => feed(table, SHAPES[shape])),
  feed('departures', DEPARTURES),
].join(' UNION ALL ');

/** Gives `{count, last_seq, records, removed}` by feed, where `records` is JSON text without brackets. */
export async function readPage(session, { base, head, positions }, limit) {
  const params = [session.organisation.id, base, limit, head, ...positions];
  const rows = await session.own(prepared(PAGE), params);
  return Object.fromEntries(rows.map((row) => [row.feed, row]));
}
