// Who can get in after a restore. tests/operations has the command and its files.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { restoreBackup } from '../../server/src/backup/restoreBackup.js';
import { writeBackup } from '../../server/src/backup/writeBackup.js';
import { createTeam, PASSWORD, signUp, startTestServer } from '../support/server.js';
import { anonymous, call, newLead, ok, people, refusal, save, sql } from './calls.js';
import { removeFolder, scratchFolder } from './engines/helpers.js';

const NEW_PASSWORD = 'another long phrase';

let server, folder;
before(async () => ([server, folder] = [await startTestServer(), scratchFolder()]));
after(() => server.close().finally(() => removeFolder(folder)));

/** Gives the function that restores it. */
async function backUp() {
  const file = path.join(folder, String(fs.readdirSync(folder).length));
  await writeBackup(server.db, (bytes) => fs.appendFileSync(file, bytes));
  return (options) => restoreBackup(server.db, file, { force: true, ...options });
}

const signIn = ({ email }, password = PASSWORD) =>
  call(anonymous(server), 'POST /auth/signin', { email, password });
const signedIn = async (account) => ({ ...account, ...(await signIn(account)).body });
const replacePassword = (account) =>
  ok(account, 'POST /account/password', { current_password: PASSWORD, password: NEW_PASSWORD });

test('a restore ends every session, and keeps later removals and passwords', async () => {
  const roster = { sam: {}, tess: {}, uma: {} };
  const { organiser, sam, tess, uma } = await createTeam(server, roster);
  await save(organiser, newLead({ first_name: 'Ada', assignee_id: sam.member.id }));
  await save(uma, newLead({ first_name: 'Ben' }));
  const restore = await backUp();
  await ok(organiser, `DELETE /members/${sam.member.id}`);
  await replacePassword(tess);
  await ok(uma, 'DELETE /account');

  assert.deepEqual((await restore()).kept, { removals: 2, passwords: 1 });
  const whyOut = async (account) => {
    const { code, removed } = (await call(account, 'GET /sync')).body.error;
    return [code, removed];
  };
  assert.deepEqual(await Promise.all([organiser, tess, sam, uma].map(whyOut)), [
    ['signed_out', false],
    ['signed_out', false],
    ['signed_out', true],
    ['signed_out', true],
  ]);

  const outsider = await signedIn(sam);
  assert.equal(outsider.organisation, null);
  const { invite_code } = organiser.organisation;
  assert.deepEqual(await refusal(outsider, 'POST /orgs/join', { invite_code }), [
    422,
    'wrong_code',
  ]);
  assert.equal((await signIn(tess)).status, 401);
  assert.equal((await signIn(tess, NEW_PASSWORD)).status, 200);
  assert.equal((await signIn(uma)).status, 401);

  const leads = await people(await signedIn(organiser));
  assert.deepEqual(leads.map((lead) => [lead.first_name, lead.owner_id, lead.assignee_id]).sort(), [
    ['Ada', organiser.member.id, null],
    ['Ben', organiser.member.id, null],
  ]);
});

test('when the backup’s only organiser has been removed, today’s takes over', async () => {
  const { organiser } = await createTeam(server);
  await save(organiser, newLead());
  const restore = await backUp();
  const heir = await signUp(server, 'Hana');
  await ok(heir, 'POST /orgs/join', { invite_code: organiser.organisation.invite_code });
  await ok(organiser, `PATCH /members/${heir.member.id}`, { role: 'organiser' });
  await ok(heir, `DELETE /members/${organiser.member.id}`);

  await restore({ move: true });
  assert.deepEqual(await refusal(organiser, 'GET /sync'), [401, 'signed_out']);
  assert.equal((await people(await signedIn(heir))).length, 1);
});

test('a backup that is newer than the data brings its own passwords', async () => {
  const sam = await signUp(server, 'Sam');
  const [old] = await sql(server, 'SELECT * FROM accounts WHERE id = $1', [sam.member.id]);
  await replacePassword(sam);
  const restore = await backUp();
  await sql(
    server,
    'UPDATE accounts SET password_hash = $2, password_changed_at = $3 WHERE id = $1',
    [old.id, old.password_hash, old.password_changed_at],
  );

  await restore();
  assert.equal((await signIn(sam, NEW_PASSWORD)).status, 200);
});

test('requests wait for a restore, and none fails', async () => {
  const { organiser } = await createTeam(server);
  const restore = await backUp();
  let isOver = false;
  async function keepSyncing() {
    for (let round = 0; round < 200 && !isOver; round += 1) {
      await save(organiser, newLead());
      await ok(organiser, 'GET /sync?limit=1');
    }
  }
  const restored = restore({ move: true }).finally(() => (isOver = true));
  await Promise.all([restored, keepSyncing(), keepSyncing(), keepSyncing()]);
});
