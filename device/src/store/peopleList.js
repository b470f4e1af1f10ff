import { PROBLEMS, UNSENT } from './outbox.js';
import { conditionOf, isOneOf } from './peopleFilters.js';
import { searchFor } from './peopleSearch.js';
import { idsOf, joinSql } from './sql.js';

const PAGE_SIZE = 50;
const NEWEST = 'created_at DESC, id DESC';
const ORDERS = {
  newest: NEWEST,
  next_follow_up: `due IS NULL, due, ${NEWEST}`,
  // A person's words begin with their name.
  name: `words, ${NEWEST}`,
};
const NEXT_UP = {
  overdue: { due: 'overdue' },
  today: { due: 'today' },
  newlyAssigned: { newlyAssigned: true },
};

const hasItemIn = (states) => `EXISTS (
  SELECT 1 FROM outbox_subjects JOIN outbox USING (position) WHERE record_id = people.id AND state IN ${states})`;

/** Selects a person's `doc`, and `unsent`: 'failed', 'pending' or null. */
export const SHOWN = `doc,
  CASE WHEN NOT ${hasItemIn(UNSENT)} THEN NULL WHEN ${hasItemIn(PROBLEMS)} THEN 'failed' ELSE 'pending' END AS unsent`;

export const shownPeople = (rows) =>
  rows.map(({ doc, unsent }) => ({ ...JSON.parse(doc), unsent }));

async function selectPage(tx, [condition, ...params], [order, ...orderParams], { offset, limit }) {
  const rows = await tx.all(
    `SELECT ${SHOWN} FROM people
     WHERE rowid IN (SELECT rowid FROM people WHERE ${condition} ORDER BY ${order} LIMIT ? OFFSET ?)
     ORDER BY ${order}`,
    [...params, ...orderParams, limit, offset, ...orderParams],
  );
  return shownPeople(rows);
}

/** A search shows its best matches first, and the chosen order holds among equals. */
export async function listPeople(tx, filters, context, { offset = 0, limit = PAGE_SIZE } = {}) {
  const page = { offset, limit };
  const condition = conditionOf(filters, context);
  const order = ORDERS[filters.sort ?? 'newest'];
  const search = searchFor(filters.search ?? '', context.country);
  if (!search) return selectPage(tx, condition, [order], page);

  const [rank, ...rankParams] = search.rank;
  // One letter matches nearly everyone, and its best matches fill a page long before all are ranked.
  if (search.isInitials) {
    const isBest = joinSql([condition, [`${rank} = 0`, ...rankParams]], 'AND');
    const best = await selectPage(tx, isBest, [order], page);
    if (best.length === limit) return best;
  }
  return selectPage(tx, condition, [`${rank}, ${order}`, ...rankParams], page);
}

export async function listMatchingIds(tx, filters, context) {
  const [condition, ...params] = conditionOf(filters, context);
  return idsOf(await tx.all(`SELECT id FROM people WHERE ${condition}`, params));
}

export async function countPeople(tx, filters, context) {
  const [condition, ...params] = conditionOf(filters, context);
  const [{ count }] = await tx.all(
    `SELECT count(*) AS count FROM people WHERE ${condition}`,
    params,
  );
  return count;
}

/** How many of the leads that pass `filters` are overdue, due today and newly assigned. */
export async function countNextUp(tx, filters, context) {
  const [condition, ...params] = conditionOf({ ...filters, kind: 'lead' }, context);
  const counts = Object.entries(NEXT_UP).map(([name, filter]) => {
    const [holds, ...ownParams] = conditionOf(filter, context);
    return { column: `count(*) FILTER (WHERE ${holds}) AS ${name}`, ownParams };
  });
  const [row] = await tx.all(
    `SELECT ${counts.map(({ column }) => column).join()} FROM people WHERE ${condition}`,
    [...counts.flatMap(({ ownParams }) => ownParams), ...params],
  );
  return row;
}

/** The counts travel with the first page, so that they never describe another list than it. */
export async function readPage(tx, filters, context, offset = 0) {
  const rows = await listPeople(tx, filters, context, { offset });
  const isFull = rows.length === PAGE_SIZE;
  const page = { rows, nextOffset: isFull ? offset + PAGE_SIZE : null };
  if (offset > 0) return page;
  // A short page took a scan of every record to find, and is its own count.
  const matching = isFull ? await countPeople(tx, filters, context) : rows.length;
  return { ...page, matching, total: await countPeople(tx, { kind: filters.kind }, context) };
}

/** The tags in use, the commonest first, each in its commonest spelling. */
export async function listTags(tx, kinds) {
  const [condition, ...params] = isOneOf('kind', kinds);
  const rows = await tx.all(
    `SELECT spelling, max(uses) FROM (
       SELECT json_extract(value, '$[0]') AS folded, json_extract(value, '$[1]') AS spelling, sum(uses) AS uses
       FROM (SELECT tags, count(*) AS uses FROM people WHERE ${condition} AND tags <> '[]' GROUP BY tags),
         json_each(tags)
       GROUP BY value)
     GROUP BY folded ORDER BY sum(uses) DESC, folded`,
    params,
  );
  return rows.map(({ spelling }) => spelling);
}
