// SQL with no application filter: whatever holds here is the database's own doing.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { listLastingTables } from '../../server/src/db/queries/backup.js';
import { createTeam, startTestServer } from '../support/server.js';
import { edit, idsOf, newEvent, newFollowUp, newLead, save, sql, upload } from './calls.js';

const PASSING_TABLES = ['attempts', 'socket_io_attachments', 'schemaversion'];
const ROW_RULE_VIOLATION = { code: '42501' };
const CHECK_VIOLATION = { code: '23514' };

// Whose records each member sees.
const SCOPES = {
  sam: ['sam'],
  tess: ['tess'],
  mona: ['mona', 'sam'],
  dirk: ['dirk', 'mona', 'sam'],
  organiser: ['organiser', 'dirk', 'mona', 'sam', 'tess'],
};

let server, team, rival, tables, everything;
after(() => server.close());

const as = (account, text, params) =>
  server.db.write(account.token, (session) => session.own(text, params));
const allOf = (table) => `SELECT to_json(stored) AS row FROM ${table} stored`;
const asTexts = (rows) => rows.map(({ row }) => JSON.stringify(row)).sort();

before(async () => {
  server = await startTestServer();
  team = await createTeam(server, {
    dirk: { role: 'manager' },
    mona: { role: 'manager', manager: 'dirk' },
    sam: { manager: 'mona' },
    tess: {},
  });
  rival = (await createTeam(server)).organiser;
  for (const account of [...Object.values(team), rival]) {
    const [lead] = await save(account, newLead());
    await save(account, edit(lead, { status: 'qualified' }), newFollowUp(lead.id));
    await upload(account, lead.id);
  }
  for (const { member } of Object.values(team)) {
    const [lead] = await save(
      team.organiser,
      newLead({ assignee_id: member.id }),
      newLead({ assignee_id: member.id }),
    );
    await save(team.organiser, edit(lead, { assignee_id: null }));
  }
  for (const organiser of [team.organiser, rival]) await save(organiser, newEvent());
  const former = await createTeam(server, { sam: {} });
  await former.organiser.api.dismissMember(former.sam.member.id);

  const found = await sql(server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  tables = found.map(({ tablename }) => tablename).filter((name) => name !== 'schemaversion');
  everything = {};
  for (const table of tables) everything[table] = await sql(server, allOf(table));
});

function expectedRows(name, table) {
  const { id, org_id, role } = team[name].member;
  const ours = (from) => everything[from].filter(({ row }) => (row.org_id ?? row.id) === org_id);
  if (['accounts', 'sessions', 'removed_sessions', ...PASSING_TABLES].includes(table)) return [];
  if (role === 'organiser') return ours(table);

  const scope = SCOPES[name].map((other) => team[other].member.id);
  const isMine = (person) => scope.includes(person.owner_id) || scope.includes(person.assignee_id);
  const personIds = ours('people')
    .filter(({ row }) => isMine(row))
    .map(({ row }) => row.id);
  const onMyPerson = (row) => personIds.includes(row.person_id);
  const isVisible = {
    people: isMine,
    follow_ups: onMyPerson,
    timeline_entries: onMyPerson,
    images: onMyPerson,
    departures: (row) => scope.includes(row.member_id),
    receipts: (row) => row.member_id === id,
    invite_codes: () => false,
    person_keys: () => false,
  };
  return ours(table).filter(({ row }) => isVisible[table]?.(row) ?? true);
}

test('every table is backed up, and has rows for these tests to hide', async () => {
  const lasting = tables.filter((table) => !PASSING_TABLES.includes(table));
  assert.deepEqual(lasting.sort(), (await server.db.asSystem(listLastingTables)).sort());
  assert.deepEqual(
    lasting.filter((table) => everything[table].length === 0),
    [],
  );
});

for (const name of Object.keys(SCOPES)) {
  test(`SELECT * as ${name} gives only their rows, from every table`, async () => {
    for (const table of tables) {
      assert.deepEqual(
        asTexts(await as(team[name], allOf(table))),
        asTexts(expectedRows(name, table)),
        table,
      );
    }
  });
}

for (const name of ['sam', 'mona']) {
  test(`SQL as ${name} writes to no table`, async () => {
    for (const table of await server.db.asSystem(listLastingTables)) {
      const [{ row }] = everything[table];
      const [column] = Object.keys(row);
      assert.deepEqual(
        await as(team[name], `UPDATE ${table} SET ${column} = ${column} RETURNING 1`),
        [],
      );
      assert.deepEqual(await as(team[name], `DELETE FROM ${table} RETURNING 1`), []);
      const copy = `INSERT INTO ${table} SELECT * FROM json_populate_record(null::${table}, $1)`;
      await assert.rejects(as(team[name], copy, [JSON.stringify(row)]), ROW_RULE_VIOLATION);
    }
  });
}

test('SQL as an organiser stays inside the organisation', async () => {
  const touched = await as(rival, 'UPDATE people SET notes = notes RETURNING id');
  const own = everything.people
    .map(({ row }) => row)
    .filter(({ owner_id }) => owner_id === rival.member.id);
  assert.deepEqual(idsOf(touched), idsOf(own));
  await assert.rejects(
    as(rival, 'UPDATE events SET org_id = $1', [team.organiser.member.org_id]),
    ROW_RULE_VIOLATION,
  );
});

test('the database keeps contacts and leads apart', async () => {
  const [lead, contact] = await save(rival, newLead(), newLead({ kind: 'contact' }));
  const change = ({ id }, values) => sql(server, `UPDATE people SET ${values} WHERE id = $1`, [id]);

  for (const leadField of [
    "status = 'new'",
    "interest = 'hot'",
    'assignee_id = owner_id',
    "deal_value_cents = 1, deal_currency = 'EUR'",
  ]) {
    await assert.rejects(change(contact, leadField), { constraint: 'contact_has_no_pipeline' });
  }
  await assert.rejects(change(lead, 'status = NULL'), { constraint: 'lead_has_status' });
  await assert.rejects(change(lead, "kind = 'contact', status = NULL"), CHECK_VIOLATION);
  await assert.rejects(change(contact, "kind = 'lead', status = 'new'"), CHECK_VIOLATION);
});
