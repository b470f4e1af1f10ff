// Follows who could ever see which record, and checks each reply and each write against that.
import assert from 'node:assert/strict';
import { withRows } from '@lead-capture/core';
import { prepared } from '../../server/src/db/queries/prepared.js';
import { runSql } from '../support/serverRows.js';
import { isPull, isPush, pushedItems } from '../support/wire.js';
import { numbersIn } from './ledger.js';
import { visibleTo } from './oracle.js';

const PRIVATE_FIELDS = [
  'status',
  'deal_value_cents',
  'next_follow_up',
  'job_title',
  'notes',
  'tags',
];

const rowsOf = (table, columns) => `(
  SELECT coalesce(json_agg(picked), '[]') FROM (SELECT ${columns} FROM ${table} WHERE org_id = $1) picked
) AS ${table}`;

const ROWS = `SELECT ${[
  rowsOf('people', '*'),
  rowsOf('members', 'id, role, manager_id, active'),
  rowsOf('images', 'id, person_id'),
  rowsOf('events', 'id'),
].join()}`;

/** The ids of the people that a reply tells anything about. */
function peopleIn({ config, data }, images) {
  if (config.url.startsWith('/images/')) {
    return [images.find(({ id }) => config.url.endsWith(id)).person_id];
  }
  if (config.url === '/people/deleted') return JSON.parse(data).people.map(({ id }) => id);
  if (!isPull(config) && !isPush(config)) return [];
  const answer = JSON.parse(data);
  const { results = [], page } = isPush(config) ? answer : { page: withRows(answer) };
  const { people = [], follow_ups = [], timeline_entries = [] } = page?.changes ?? {};
  return [
    ...people.map(({ id }) => id),
    ...[...follow_ups, ...timeline_entries].map(({ person_id }) => person_id),
    ...timeline_entries.flatMap(({ about_id }) => about_id ?? []),
    ...(page?.merged ?? []).flatMap(({ id, kept_id }) => [id, kept_id ?? id]),
    ...results.flatMap(({ record, person }) => (person ?? record)?.id ?? []),
  ];
}

/** `[from, to]` for each way in which values may pass from one record to another. */
const passagesOf = ({ id, merged_into, converted_from, converted_at, contact_id }) =>
  [
    [id, merged_into],
    [converted_from, id],
    [id, converted_at && contact_id],
  ].filter(([from, to]) => from && to);

/** The rows do not show a merge that the same push undid, or a conversion whose link it moved. */
function passagesInPush({ config, data }, earlier, rows) {
  const { results } = JSON.parse(data);
  const rowOf = ({ people }, id) => people.find((person) => person.id === id);
  const passages = [];
  for (const [index, { op, payload }] of pushedItems(config).entries()) {
    if (results[index].status !== 200) continue;
    if (op === 'unmerge') passages.push([payload.other_id, payload.id]);
    if (op !== 'convert') continue;
    for (let id = payload.id; id; id = rowOf(rows, id)?.merged_into) {
      const contactIds = [payload.contact_id, payload.link_to, rowOf(earlier, id)?.contact_id];
      passages.push(...contactIds.filter(Boolean).map((contactId) => [id, contactId]));
    }
  }
  return passages;
}

export function watchForLeaks({ server, team, ledger }) {
  const everSeen = new Map(Object.values(team.members).map(({ id }) => [id, new Set()]));
  const knownPassages = new Set();
  const allowedPassages = [];
  let rows;

  async function readRows() {
    [rows] = await runSql(server, prepared(ROWS), [team.organisation.id]);
    for (const [memberId, seen] of everSeen) {
      for (const { id } of visibleTo(memberId, rows)) seen.add(id);
    }
  }

  // Only someone who could see a record may pass its values on.
  function notePassages({ member }, reply, earlier) {
    const pushed = isPush(reply.config) ? passagesInPush(reply, earlier, rows) : [];
    allowedPassages.push(...pushed.filter(([from]) => everSeen.get(member.id).has(from)));
    for (const passage of rows.people.flatMap(passagesOf)) {
      if (knownPassages.has(passage.join())) continue;
      knownPassages.add(passage.join());
      if (everSeen.get(member.id).has(passage[0])) allowedPassages.push(passage);
    }
  }

  function checkHiddenAreUnchanged({ name, member }, earlier) {
    const inSight = [earlier, rows].flatMap((each) => visibleTo(member.id, each));
    for (const before of earlier.people.filter(({ id }) => !inSight.some((one) => one.id === id))) {
      const after = rows.people.find(({ id }) => id === before.id);
      const [was, is] = [before, after].map((row) => PRIVATE_FIELDS.map((field) => row[field]));
      assert.deepEqual(is, was, `${name} changed a record that they cannot see`);
    }
  }

  function mayRead(memberId, { recordId, memberId: authorId, corrects }) {
    if (corrects && mayRead(memberId, corrects)) return true;
    const holders = new Set([recordId]);
    for (const id of holders) {
      for (const [from, to] of allowedPassages) if (from === id) holders.add(to);
    }
    return memberId === authorId || [...holders].some((id) => everSeen.get(memberId).has(id));
  }

  function checkReply({ name, member }, reply) {
    const allowed = [...visibleTo(member.id, rows), ...rows.events].map(({ id }) => id);
    const strangers = peopleIn(reply, rows.images).filter((id) => !allowed.includes(id));
    assert.deepEqual(strangers, [], `${name} received a record outside their scope`);

    const values = [...numbersIn(reply.data)].map((number) => ledger.typed.get(number));
    const leaked = values.filter((typed) => !mayRead(member.id, typed)).map(({ value }) => value);
    assert.deepEqual(leaked, [], `${name} received values of a record that they never could see`);
  }

  return {
    /** For when the rows changed other than by a phone's request. */
    forgetRows: () => (rows = null),

    /** Runs `send()`. Nothing else writes meanwhile, so the rows are those that the reply came from. */
    async check(phone, send) {
      if (!rows) await readRows();
      const earlier = rows;
      const reply = await send();
      if (reply.status !== 200) return reply;
      if (reply.config.method === 'post') {
        await readRows();
        notePassages(phone, reply, earlier);
        checkHiddenAreUnchanged(phone, earlier);
      }
      checkReply(phone, reply);
      return reply;
    },
  };
}
