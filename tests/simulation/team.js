// Accounts and sessions are written straight to the database: hashing passwords would take longer
// than the rest of a run.
import { createHash, randomUUID } from 'node:crypto';
import { createServerApi } from '@lead-capture/device';
import { runSql } from '../support/serverRows.js';

const ROSTER = {
  mona: { role: 'manager' },
  max: { role: 'manager', manager: 'mona' },
  sam: { role: 'staff', manager: 'max' },
  tess: { role: 'staff', manager: 'mona' },
};

const hashOf = (token) => createHash('sha256').update(token).digest('hex');

export async function openSession(server, accountId) {
  const token = randomUUID();
  await runSql(
    server,
    "INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, now() + interval '1 day')",
    [hashOf(token), accountId],
  );
  return token;
}

export const expireSession = (server, token) =>
  runSql(
    server,
    "UPDATE sessions SET expires_at = now() - interval '1 hour' WHERE token_hash = $1",
    [hashOf(token)],
  );

async function createAccount(server, name) {
  const id = randomUUID();
  await runSql(
    server,
    "INSERT INTO accounts (id, email, display_name, password_hash) VALUES ($1, $2, $3, '')",
    [id, `${id}@team.example`, name],
  );
  return createServerApi({ serverUrl: server.url, token: await openSession(server, id) });
}

/** Gives `{organisation, members, organiserApi}`, with the members by name. */
export async function createSimulatedTeam(server) {
  const organiserApi = await createAccount(server, 'olga');
  const { organisation, member } = await organiserApi.createOrganisation({
    name: 'Sample Ltd',
    country: 'GB',
    currency: 'EUR',
  });
  const members = { olga: member };
  for (const [name, { role, manager }] of Object.entries(ROSTER)) {
    const api = await createAccount(server, name);
    const joined = await api.joinOrganisation({ invite_code: organisation.invite_code });
    const changes = { role, manager_id: members[manager]?.id };
    members[name] = (await organiserApi.changeMember(joined.member.id, changes)).member;
  }
  return { organisation, members, organiserApi };
}
