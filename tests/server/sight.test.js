import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { sightOf } from '@lead-capture/core';
import { createTeam, startTestServer } from '../support/server.js';
import { readTables, runSql } from '../support/serverRows.js';
import { idsOf, newLead, save } from './calls.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

/** A lead for every owner, with each member in each of the other places. */
async function saveEveryHolding({ organiser }, memberIds) {
  const others = ['assignee_id', 'former_assignee_id', 'former_owner_id'].flatMap((place) =>
    memberIds.map((id) => ({ [place]: id })),
  );
  const holdings = memberIds.flatMap((owner_id) =>
    [{}, ...others].map((other) => ({ id: randomUUID(), owner_id, ...other })),
  );
  await save(organiser, ...holdings.map(({ id }) => newLead({ id, email: `${id}@fair.example` })));
  await runSql(
    server,
    `UPDATE people SET (owner_id, assignee_id, former_assignee_id, former_owner_id) =
       (held.owner_id, held.assignee_id, held.former_assignee_id, held.former_owner_id)
     FROM json_populate_recordset(null::people, $1::json) held WHERE held.id = people.id`,
    [JSON.stringify(holdings)],
  );
  return holdings;
}

test('core and the row rules agree on who sees which record', async () => {
  const team = await createTeam(server, {
    dirk: { role: 'manager' },
    mona: { role: 'manager', manager: 'dirk' },
    sam: { manager: 'mona' },
    tess: { manager: 'organiser' },
    lars: { manager: 'mona' },
  });
  const { lars, ...remaining } = team;
  await team.organiser.api.dismissMember(lars.member.id);
  const { members } = await readTables(server, team.organiser.organisation.id, ['members']);
  const people = await saveEveryHolding(team, idsOf(members));

  const { canSee } = sightOf(members);
  for (const [name, { token, member }] of Object.entries(remaining)) {
    const shown = await server.db.read(token, (session) => session.own('SELECT id FROM people'));
    const expected = people.filter((person) => canSee(member.id, person));
    assert.deepEqual(idsOf(shown).sort(), idsOf(expected).sort(), name);
  }
  assert.ok(people.every((person) => !canSee(lars.member.id, person)));
});
