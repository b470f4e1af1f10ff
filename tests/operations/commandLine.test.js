import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  anonymous,
  call,
  newLead,
  ok,
  people,
  refusal,
  save,
  sql,
  upload,
} from '../server/calls.js';
import { postgresSkip } from '../support/postgres.js';
import { createTeam, signUp, startTestServer } from '../support/server.js';
import { atEnd, ENGINES, fails, newFolder, newStorage, serve, succeeds } from './command.js';

test('--help names every command and setting', async () => {
  const help = await succeeds(['--help'], { PORT: 'not checked' });
  const settings = fs.readFileSync(
    new URL('../../server/src/config/settings.js', import.meta.url),
    'utf8',
  );
  const names = [...settings.matchAll(/^ {2}([A-Z_]+):/gm)].map(([, name]) => name);
  assert.ok(names.includes('PORT'));
  for (const word of [
    'start',
    'backup',
    'restore',
    'reset-password',
    'remove-organisation',
    ...names,
  ])
    assert.ok(help.includes(word), word);
});

test('a wrong command or setting gives one line and exit code 2, and touches no data', async (t) => {
  const DATA_DIR = path.join(newFolder(t), 'data');
  const mistakes = [
    [['bakup'], {}, /no command "bakup"/],
    [['backup'], {}, /takes a file/],
    [['restore', 'file', '--yes'], {}, /no such option: --yes/],
    [['restore', 'file', '--force=false'], {}, /--force/],
    [[], { PORT: 'eighty' }, /PORT must be a whole number/],
    [
      [],
      { DATABASE_URL: 'mysql://user:secret@127.0.0.1/crm' },
      /^DATABASE_URL must start with postgres:\/\/\n/,
    ],
    [[], { LOG_LEVEL: 'loud' }, /LOG_LEVEL must be one of/],
    [[], { TRUST_PROXY: 'true' }, /TRUST_PROXY must be/],
    [[], { TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
    [[], { TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' }, /TLS_CERT and TLS_KEY must name/],
  ];
  for (const [args, env, message] of mistakes) await fails(args, { DATA_DIR, ...env }, 2, message);
  await fails(['backup', `${DATA_DIR}.gz`], { DATA_DIR }, 1, /no database in/);
  assert.deepEqual(fs.readdirSync(path.dirname(DATA_DIR)), []);
});

test('a port or a folder in use gives one line and exit code 1', async (t) => {
  const env = await newStorage(t, 'embedded');
  const { port } = await serve(t, env);
  await fails(['--no-app'], env, 1, /folder .* is in use/);
  await fails(['restore', process.execPath, '--force'], env, 1, /Stop the server/);
  await fails(
    ['--no-app'],
    { ...(await newStorage(t, 'embedded')), PORT: port },
    1,
    new RegExp(`Port ${port} is in use`),
  );
});

test(
  'a wrong database address gives one line without its password',
  { skip: postgresSkip },
  async (t) => {
    const { DATABASE_URL } = await newStorage(t, 'postgres');
    const message = /^Cannot open the database at DATABASE_URL: database "\w+" does not exist\n/;
    await fails([], { DATABASE_URL: `${DATABASE_URL}_missing` }, 1, message);
  },
);

for (const [engine, options] of ENGINES) {
  test(
    `reset-password lets an organiser back in while the server runs (${engine})`,
    options,
    async (t) => {
      const env = await newStorage(t, engine);
      const server = await serve(t, env);
      const { email } = (await createTeam(server)).organiser;

      await fails(['reset-password', 'nobody@team.example'], env, 1, /No account/);
      const [, code] = /: (\w{8})\n/.exec(
        await succeeds(['reset-password', ` ${email.toUpperCase()}`], env),
      );
      const form = { email, code, password: 'another long phrase' };
      const { member } = await ok(anonymous(server), 'POST /auth/reset', form);
      assert.equal(member.role, 'organiser');
    },
  );
}

test('an operator lists and removes organisations, and closes the server to new ones', async (t) => {
  const env = {};
  const server = await startTestServer({ engine: 'embedded', env });
  atEnd(t, () => server.close());
  const [{ organiser }, { organiser: stranger }] = [
    await createTeam(server),
    await createTeam(server),
  ];
  await save(organiser, newLead());
  await upload(stranger, (await save(stranger, newLead()))[0].id);
  const { id } = stranger.organisation;

  const listed = await succeeds(['organisations'], server.env);
  assert.match(listed, new RegExp(`${id}.*Sample Ltd.*${stranger.email}`));
  await fails(['remove-organisation', 'nobody', '--force'], server.env, 1, /No organisation/);
  await fails(['remove-organisation', id], server.env, 1, /erases "Sample Ltd".*--force/);
  await succeeds(['remove-organisation', id, '--force'], server.env);
  assert.equal((await call(stranger, 'GET /sync')).body.error.removed, true);
  assert.deepEqual(
    await sql(server, 'SELECT id FROM organisations UNION ALL SELECT id FROM images'),
    [{ id: organiser.organisation.id }],
  );
  assert.equal((await people(organiser)).length, 1);

  await server.restart(() => (env.NEW_ORGANISATIONS = 'closed'));
  const newcomer = await signUp(server, 'Sam');
  const form = { name: 'Another Ltd', country: 'GB', currency: 'GBP' };
  assert.deepEqual(await refusal(newcomer, 'POST /orgs', form), [403, 'closed']);
  await ok(newcomer, 'POST /orgs/join', { invite_code: organiser.organisation.invite_code });
});
