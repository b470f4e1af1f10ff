// One page of the change feed.
import { HISTORY_TABLES, PAGED_TABLES, TABLES } from '@lead-capture/core';
import { jsonValues, THROUGH_ORG } from './columns.js';
import { prepared } from './prepared.js';

/** These page by themselves, each from its own position. The small tables come whole. */
export const PAGED_FEEDS = [...PAGED_TABLES, 'departures'];

// Room for 2,000 ordinary leads with their history. A page of long ones ends at the slice that passes it.
const PAGE_CHARACTERS = 3_000_000;
const SLICE_ROWS = 250;
const PAST_THE_END = Number.MAX_SAFE_INTEGER;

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
const isOutOfSight = (table) =>
  `NOT EXISTS (
  SELECT FROM ${table} WHERE org_id = $1 AND id = history_id AND ${ON_LIVE_PERSON} OFFSET 0)`;
// Its records are the follow-ups and entries that an undone merge took out of sight, or to a record
// that has been deleted since.
const DEPARTURES = {
  values: { id: 'history_id' },
  live: ['seq > $2', 'history_id IS NOT NULL', ...HISTORY_TABLES.map(isOutOfSight)].join(' AND '),
  removedId: 'person_id',
  removed: OUT_OF_SIGHT,
};

// Planning this query costs more than running it. With its numbers hidden from the planner, one plan
// serves every page.
const hidden = (param) => `(SELECT ${param}::bigint)`;

function feed(
  table,
  { values = jsonValues(table), live = 'true', removedId = 'id', removed = 'false' },
) {
  const position = PAGED_FEEDS.indexOf(table);
  const [since, limit] = position < 0 ? ['$4'] : [`$${5 + position}`, '$3'];
  // A list for each field takes half the time of an object for each row.
  const columns = Object.entries(values).map(
    ([name, value]) => `json_agg(${value}) FILTER (WHERE is_live) AS ${name}`,
  );
  return `
    SELECT '${table}' AS feed, count(*) AS count, max(seq) AS last_seq,
      (SELECT to_json(lists)::text FROM (SELECT ${columns}) lists WHERE id IS NOT NULL) AS columns,
      array_agg(${removedId}) FILTER (WHERE seq > $2 AND ${removed}) AS removed
    FROM (SELECT *, ${live} AS is_live FROM ${table} WHERE ${THROUGH_ORG} AND seq > ${hidden(since)}
      ORDER BY seq LIMIT ${limit ? hidden(limit) : 'ALL'}) page`;
}

// An app of version 1 crashes on any other entry, and would show a deleted follow-up.
const FIRST_ENTRY_TYPES = "('status', 'assignment', 'merge', 'conversion', 'notes', 'image')";
const FOR_VERSION_1 = {
  timeline_entries: { live: `type IN ${FIRST_ENTRY_TYPES} AND ${ON_LIVE_PERSON}` },
  follow_ups: { live: `deleted_at IS NULL AND ${ON_LIVE_PERSON}` },
};

const sliceWith = (exceptions) =>
  [
    ...Object.entries(TABLES).map(([table, { shape }]) =>
      feed(table, exceptions[table] ?? SHAPES[shape]),
    ),
    feed('departures', DEPARTURES),
  ].join(' UNION ALL ');

const [SLICE, SLICE_FOR_VERSION_1] = [{}, FOR_VERSION_1].map(sliceWith);

/**
 * Reads up to `limit` rows of each feed, and stops early once the page is large. Gives by feed
 * `{columns, removed, last_seq, isCut}`.
 */
export async function readPage(session, from, { limit, protocol }) {
  const query = prepared(protocol === 1 ? SLICE_FOR_VERSION_1 : SLICE);
  const page = {};
  let { head, positions } = from;
  let characters = 0;
  for (let left = limit; left > 0 && characters < PAGE_CHARACTERS; left -= SLICE_ROWS) {
    const wanted = Math.min(left, SLICE_ROWS);
    const params = [session.organisation.id, from.base, wanted, head, ...positions];
    for (const slice of await session.own(query, params)) {
      const feed = (page[slice.feed] ??= { columns: {}, removed: [] });
      for (const [name, values] of Object.entries(JSON.parse(slice.columns) ?? {})) {
        (feed.columns[name] ??= []).push(...values);
      }
      if (slice.removed) feed.removed = feed.removed.concat(slice.removed);
      Object.assign(feed, { last_seq: slice.last_seq, isCut: slice.count === wanted });
      characters += slice.columns?.length ?? 0;
    }
    head = PAST_THE_END;
    positions = PAGED_FEEDS.map((name) => (page[name].isCut ? page[name].last_seq : PAST_THE_END));
    if (positions.every((position) => position === PAST_THE_END)) break;
  }
  return page;
}
