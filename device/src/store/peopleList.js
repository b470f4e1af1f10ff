import {
  dialledDigits,
  digitsOf,
  foldAccents,
  foldSpelling,
  OPEN_STATUSES,
  plainLine,
} from '@lead-capture/core';
import { PROBLEMS, UNSENT } from './outbox.js';

const PAGE_SIZE = 50;
const MOST_SEARCH_WORDS = 8;
const LOOKS_LIKE_NUMBER = /^[\d\s+()./\u2010-\u2015-]+$/;
const NEWEST = 'created_at DESC, id DESC';
const ORDERS = { newest: NEWEST, next_follow_up: `due IS NULL, due, ${NEWEST}` };

const anyOf = (column, values) => [`${column} IN (${values.map(() => '?').join()})`, ...values];

const hasItemIn = (states) => `EXISTS (
  SELECT 1 FROM outbox_subjects JOIN outbox USING (position) WHERE record_id = people.id AND state IN ${states})`;

/** Selects a person's `doc`, and `unsent`: 'failed', 'pending' or null. */
export const SHOWN = `doc,
  CASE WHEN NOT ${hasItemIn(UNSENT)} THEN NULL WHEN ${hasItemIn(PROBLEMS)} THEN 'failed' ELSE 'pending' END AS unsent`;

export const shownPeople = (rows) =>
  rows.map(({ doc, unsent }) => ({ ...JSON.parse(doc), unsent }));

const withoutApostrophes = (text) => text.replace(/'/g, '');

/** The `words` column. "Eco-Energy" and "EcoEnergy" both hold "energy", so each spelling is kept. */
export function searchableWords({ first_name, last_name, company, email }) {
  const words = withoutApostrophes(foldAccents([first_name, last_name, company, email].join(' ')));
  const folded = foldSpelling(words);
  if (folded === words) return words;
  return [folded, ...words.split(' ').filter((word) => foldSpelling(word) !== word)].join(' ');
}

/** The `tags` column: `[folded, as typed]` pairs, since SQLite folds only ASCII letters. */
export const searchableTags = (tags) => JSON.stringify(tags.map((tag) => [foldAccents(tag), tag]));

// instr has no wildcards, so % and _ are only characters.
function searchFor(typed) {
  const text = plainLine(typed);
  const words = foldSpelling(withoutApostrophes(foldAccents(text)))
    .split(/[ ,\u2010-\u2015-]+/)
    .filter(Boolean)
    .slice(0, MOST_SEARCH_WORDS);
  const number =
    LOOKS_LIKE_NUMBER.test(text) && digitsOf(dialledDigits(text)).replace(/^0(?=\d)/, '');
  const byWords = words.map(() => 'instr(words, ?)').join(' AND ') || 'true';
  return number ? [`(instr(digits, ?) OR ${byWords})`, number, ...words] : [byWords, ...words];
}

const DUE = {
  overdue: (today) => ['due < ?', today],
  today: (today) => ['due = ?', today],
  none: () => [`due IS NULL AND ${anyOf('status', OPEN_STATUSES)[0]}`, ...OPEN_STATUSES],
};

// Each gives `[condition, ...params]`.
const FILTERS = {
  kind: (kind) => ['kind = ?', kind],
  statuses: (statuses) => anyOf('status', statuses),
  interests: (interests) => anyOf('interest', interests),
  assigneeId: (id) => ['assignee_id = ?', id],
  unassigned: () => ['assignee_id IS NULL'],
  eventId: (id) => ['event_id = ?', id],
  mine: (_, { memberId }) => ['coalesce(assignee_id, owner_id) = ?', memberId],
  due: (when, { today }) => DUE[when](today),
  flagged: () => ['flagged'],
  tag: (tag) => ['instr(tags, ?)', `[${JSON.stringify(foldAccents(plainLine(tag)))},`],
  search: searchFor,
};

function where(filters, context) {
  const parts = Object.keys(FILTERS)
    .filter((name) => filters[name] && filters[name].length !== 0)
    .map((name) => FILTERS[name](filters[name], context));
  return {
    condition: parts.map(([condition]) => condition).join(' AND '),
    params: parts.flatMap(([, ...params]) => params),
  };
}

export async function listPeople(tx, filters, context, { offset = 0, limit = PAGE_SIZE } = {}) {
  const { condition, params } = where(filters, context);
  const order = ORDERS[filters.sort ?? 'newest'];
  const rows = await tx.all(
    `SELECT ${SHOWN} FROM people
     WHERE rowid IN (SELECT rowid FROM people WHERE ${condition} ORDER BY ${order} LIMIT ? OFFSET ?)
     ORDER BY ${order}`,
    [...params, limit, offset],
  );
  return shownPeople(rows);
}

export async function listIds(tx, filters, context) {
  const { condition, params } = where(filters, context);
  const rows = await tx.all(`SELECT id FROM people WHERE ${condition}`, params);
  return rows.map(({ id }) => id);
}

export async function countPeople(tx, filters, context) {
  const { condition, params } = where(filters, context);
  const [{ count }] = await tx.all(
    `SELECT count(*) AS count FROM people WHERE ${condition}`,
    params,
  );
  return count;
}

/** The counts travel with the first page, so that they never describe another list than it. */
export async function readPage(tx, filters, context, offset) {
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
  const [condition, ...params] = anyOf('kind', kinds);
  const rows = await tx.all(
    `SELECT spelling, max(uses) FROM (
       SELECT json_extract(value, '$[0]') AS folded, json_extract(value, '$[1]') AS spelling, sum(uses) AS uses
       FROM (SELECT tags, count(*) AS uses FROM people WHERE ${condition} AND tags <> '[]' GROUP BY tags),
         json_each(tags)
       GROUP BY value)
     GROUP BY folded ORDER BY sum(uses) DESC, folded LIMIT 200`,
    params,
  );
  return rows.map(({ spelling }) => spelling);
}
