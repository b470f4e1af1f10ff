// A list's filters as SQL. Each gives `[condition, ...params]`.
import { foldForSearch, OPEN_STATUSES } from '@lead-capture/core';
import { searchFor } from './peopleSearch.js';
import { joinSql } from './sql.js';

export const isOneOf = (column, values) => [
  `${column} IN (${values.map(() => '?').join()})`,
  ...values,
];

/** The `tags` column: `[folded, as typed]` pairs, since SQLite folds only ASCII letters. */
export const searchableTags = (tags) =>
  JSON.stringify(tags.map((tag) => [foldForSearch(tag), tag]));

/** The instant at which `day`, or the one `daysLater`, begins on this phone. */
function startOf(day, daysLater = 0) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date + daysLater).toISOString();
}

const DUE = {
  overdue: (today) => ['due < ?', today],
  today: (today) => ['due = ?', today],
  none: () => joinSql([['due IS NULL'], isOneOf('status', OPEN_STATUSES)], 'AND'),
};

const FILTERS = {
  kind: (kind) => ['kind = ?', kind],
  statuses: (statuses) => isOneOf('status', statuses),
  interests: (interests) => isOneOf('interest', interests),
  unrated: () => ['interest IS NULL'],
  assigneeId: (id) => ['assignee_id = ?', id],
  unassigned: () => ['assignee_id IS NULL'],
  eventId: (id) => ['event_id = ?', id],
  mine: (_, { memberId }) => ['coalesce(assignee_id, owner_id) = ?', memberId],
  capturedBy: (id) => ['captor_id = ?', id],
  capturedFrom: (day) => ['created_at >= ?', startOf(day)],
  capturedTo: (day) => ['created_at < ?', startOf(day, 1)],
  due: (whens, { today }) =>
    joinSql(
      [whens].flat().map((when) => DUE[when](today)),
      'OR',
    ),
  newlyAssigned: (_, { memberId }) => ['newly_assigned AND assignee_id = ?', memberId],
  flagged: () => ['flagged'],
  tag: (tag) => ['instr(tags, ?)', `[${JSON.stringify(foldForSearch(tag))},`],
  search: (typed, { country }) => searchFor(typed, country)?.condition ?? ['true'],
};

/** `context` is `{memberId, today, country}`. */
export const conditionOf = (filters, context) =>
  joinSql(
    Object.keys(FILTERS)
      .filter((name) => filters[name] && filters[name].length !== 0)
      .map((name) => FILTERS[name](filters[name], context)),
    'AND',
  );
