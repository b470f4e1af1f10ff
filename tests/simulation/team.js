// The team and its sessions are written straight to the database, which is far quicker than the API.
import { createHash, randomUUID } from 'node:crypto';
import { fieldNames } from '@lead-capture/core';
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
  return id;
}

const JOIN = `WITH account AS (UPDATE accounts SET org_id = $2 WHERE id = $1 RETURNING *)
  INSERT INTO members (id, org_id, display_name, email, role, manager_id)
  SELECT id, org_id, display_name, email, $3, $4 FROM account
  RETURNING ${fieldNames('members').join()}`;

/** Gives `{organisation, members, organiserApi}`, with the members by name. */
export async function createSimulatedTeam(server) {
  const token = await openSession(server, await createAccount(server, 'olga'));
  const organiserApi = createServerApi({ serverUrl: server.url, token });
  const { organisation, member } = await organiserApi.createOrganisation({
    name: 'Sample Ltd',
    country: 'GB',
    currency: 'EUR',
  });
  const members = { olga: member };
  for (const [name, { role, manager }] of Object.entries(ROSTER)) {
    const id = await createAccount(server, name);
    [members[name]] = await runSql(server, JOIN, [id, organisation.id, role, members[manager]?.id]);
  }
  return { organisation, members, organiserApi };
}
