import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createServerApi } from '@lead-capture/device';
import { readSettings, startServer } from '@lead-capture/server';
import { newDataFolder } from './dataFolder.js';
import { createPostgresDatabase } from './postgres.js';

export const PASSWORD = 'correct horse battery';

async function createStorage(engine) {
  if (engine === 'postgres') {
    const { url, drop } = await createPostgresDatabase();
    return { env: { DATABASE_URL: url }, drop };
  }
  const folder = await newDataFolder();
  return { env: { DATA_DIR: folder }, drop: () => fs.rmSync(folder, { recursive: true }) };
}

/** The real server on an empty database of the engine that TEST_ENGINE names. */
export async function startTestServer({ engine = process.env.TEST_ENGINE, webFolder, env } = {}) {
  const storage = await createStorage(engine);
  const start = (port) =>
    startServer({
      ...readSettings({
        PORT: String(port),
        LOG_LEVEL: 'error',
        DAILY_BACKUPS: '0',
        ...storage.env,
        ...env,
      }),
      webFolder,
      passwordCost: 4,
    });
  let running = await start(0);
  const { url } = running;

  return {
    url,
    env: storage.env,
    get db() {
      return running.db;
    },
    /** Stops, runs `meanwhile`, and starts again at the same address on the same data. */
    async restart(meanwhile) {
      await running.close();
      await meanwhile?.();
      running = await start(new URL(url).port);
    },
    async close() {
      await running.close();
      await storage.drop();
    },
  };
}

/** An account with no organisation: `{serverUrl, token, member, email, api}`. */
export async function signUp(server, name) {
  const email = `${randomUUID()}@team.example`;
  const serverUrl = server.url;
  const { token, member } = await createServerApi({ serverUrl }).signUp({
    email,
    password: PASSWORD,
    display_name: name,
  });
  return { serverUrl, token, member, email, api: createServerApi({ serverUrl, token }) };
}

/**
 * A new organisation, made through the API. `roster` is like
 * `{mona: {role: 'manager'}, sam: {manager: 'mona'}}`. Gives the accounts by name, with `organiser`.
 */
export async function createTeam(server, roster = {}, { country = 'GB', currency = 'EUR' } = {}) {
  const founder = await signUp(server, 'Olga Organiser');
  const created = await founder.api.createOrganisation({ name: 'Sample Ltd', country, currency });
  const team = { organiser: { ...founder, ...created } };

  for (const [name, { role = 'staff', manager }] of Object.entries(roster)) {
    const account = await signUp(server, name[0].toUpperCase() + name.slice(1));
    const { invite_code } = created.organisation;
    const joined = await account.api.joinOrganisation({ invite_code });
    const changes = { role, manager_id: team[manager]?.member.id };
    const { member } = await founder.api.changeMember(joined.member.id, changes);
    team[name] = { ...account, ...joined, member };
  }
  return team;
}
