import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { runSql } from '../../support/serverRows.js';
import { createPrograms, newPerson } from './program.js';

test('a migration reads stored numbers again, and what was accepted before stays usable', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { organiser } = await createPrograms(server);
  const values = { phone: '(415) 555-0134', email: 'rory..keane@fen.example' };
  assert.equal((await organiser.send(newPerson(values))).status, 422);
  const queued = await organiser.create({ ...values, created_at: '2026-01-01T00:00:00Z' });
  const { cursor } = await organiser.get('/sync');

  await runSql(server, "UPDATE people SET phone_norm = '+444155550134'");
  await runSql(server, 'DELETE FROM person_keys');
  await runSql(server, 'UPDATE organisations SET has_current_keys = false');
  await server.restart();

  const [pulled] = (await organiser.get(`/sync?since=${encodeURIComponent(cursor)}`)).changes
    .people;
  assert.deepEqual([pulled.id, pulled.phone_norm], [queued.id, '+4155550134']);
  assert.equal((await organiser.create({ phone: '+1 415 555 0134' })).possible_duplicate, true);
  assert.equal((await organiser.update(pulled, { ...pulled, notes: 'Called' })).status, 200);
});
