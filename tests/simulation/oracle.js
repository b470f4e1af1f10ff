// Who may see what, worked out from the raw rows and the rules as written. It shares no code with
// the server's row rules or its change feed.
import assert from 'node:assert/strict';
import { runSql } from '../support/serverRows.js';
import { isPull, isPush } from '../support/wire.js';

export function visibleTo(memberId, { people, members }) {
  const me = members.find(({ id }) => id === memberId);
  if (!me.active) return [];
  if (me.role === 'organiser') return people;

  function reportsToMe(id) {
    const managerId = members.find((member) => member.id === id)?.manager_id;
    return Boolean(managerId) && (managerId === me.id || reportsToMe(managerId));
  }
  const isReport = (id) => me.role === 'manager' && reportsToMe(id);
  return people.filter(
    ({ owner_id, assignee_id, former_assignee_id, former_owner_id }) =>
      [owner_id, assignee_id].includes(me.id) ||
      [owner_id, assignee_id, former_assignee_id, former_owner_id].some(isReport),
  );
}

/** The ids of the people that a reply tells anything about. */
function peopleIn({ config, data }, images) {
  if (config.url.startsWith('/images/')) {
    return [images.find(({ id }) => config.url.endsWith(id)).person_id];
  }
  if (isPull(config)) {
    const { people, follow_ups, timeline_entries } = JSON.parse(data).changes;
    const history = [...follow_ups, ...timeline_entries];
    return [...people.map(({ id }) => id), ...history.map(({ person_id }) => person_id)];
  }
  if (!isPush(config)) return [];
  return JSON.parse(data).results.flatMap(({ record, person }) => (person ?? record)?.id ?? []);
}

const rowsOf = (table, columns) => `(
  SELECT coalesce(json_agg(picked), '[]') FROM (SELECT ${columns} FROM ${table} WHERE org_id = $1) picked
) AS ${table}`;

const HOLDINGS = `SELECT ${[
  rowsOf('people', 'id, owner_id, assignee_id, former_assignee_id, former_owner_id'),
  rowsOf('members', 'id, role, manager_id, active'),
  rowsOf('images', 'id, person_id'),
  rowsOf('events', 'id'),
].join()}`;

/** Nothing else writes while a request is served, so the rows are those that the reply came from. */
export async function checkReplyIsInScope(world, phone, reply) {
  const isEmptyPage = isPull(reply.config) && !reply.data.includes('"org_id"');
  if (reply.status !== 200 || isEmptyPage) return;
  world.holdings ??= await runSql(world.server, HOLDINGS, [world.team.organisation.id]);
  const [rows] = world.holdings;
  const allowed = [...visibleTo(phone.member.id, rows), ...rows.events].map(({ id }) => id);
  const leaked = peopleIn(reply, rows.images).filter((id) => !allowed.includes(id));
  assert.deepEqual(leaked, [], `${phone.name} received a record outside their scope`);
}
