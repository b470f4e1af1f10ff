import { columnList, NEXT_SEQ, THROUGH_ORG } from './columns.js';
import { prepared } from './prepared.js';
import { ROWS_PER_STEP } from './storage.js';

const orgId = (session) => session.organisation.id;

export function insertOrganisation(session, { id, name, country, currency }) {
  return session.system(
    'INSERT INTO organisations (id, name, country, currency) VALUES ($1, $2, $3, $4)',
    [id, name, country, currency],
  );
}

export function saveOrganisation(session, { name, country, currency }) {
  return session.wide(
    'UPDATE organisations SET name = $2, country = $3, currency = $4 WHERE id = $1',
    [orgId(session), name, country, currency],
  );
}

/** Also withdraws the invite code. Gives the ids of those who were active. */
export async function deactivateEveryone(session) {
  const rows = await session.wide(
    `WITH withdrawn AS (DELETE FROM invite_codes WHERE org_id = $1)
     UPDATE members SET active = false WHERE org_id = $1 AND active RETURNING id`,
    [orgId(session)],
  );
  return rows.map(({ id }) => id);
}

export function deleteOrganisation(session) {
  return session.wide('DELETE FROM organisations WHERE id = $1', [orgId(session)]);
}

export function saveInviteCode(session, code) {
  return session.wide(
    `INSERT INTO invite_codes (org_id, code) VALUES ($1, $2)
     ON CONFLICT (org_id) DO UPDATE SET code = excluded.code`,
    [orgId(session), code],
  );
}

/** The row rules show the code to organisers only. */
export async function readInviteCode(session) {
  const [row] = await session.own('SELECT code FROM invite_codes WHERE org_id = $1', [
    orgId(session),
  ]);
  return row?.code;
}

export async function findInvitingOrganisation(session, code) {
  const [row] = await session.system('SELECT org_id FROM invite_codes WHERE code = $1', [code]);
  return row?.org_id;
}

export async function findMemberships(session, accountId) {
  const rows = await session.system('SELECT org_id FROM members WHERE id = $1 ORDER BY org_id', [
    accountId,
  ]);
  return rows.map(({ org_id }) => org_id);
}

export function listMembers(session) {
  return session.wide(
    `SELECT ${columnList('members')}, last_synced_at, unfinished FROM members WHERE org_id = $1
     ORDER BY created_at, id`,
    [orgId(session)],
  );
}

/** Only what the rules need, since every write reads it. */
export function listReportingLines(session) {
  return session.wide(
    prepared('SELECT id, role, manager_id, active FROM members WHERE org_id = $1'),
    [orgId(session)],
  );
}

export function saveUnfinished(session, phones) {
  return session.wide('UPDATE members SET unfinished = $3 WHERE org_id = $1 AND id = $2', [
    orgId(session),
    session.actor.id,
    JSON.stringify(phones),
  ]);
}

/** Makes these members' phones pull afresh, because what they may see has changed. */
export function renewScopes(session, memberIds) {
  return session.wide(
    'UPDATE members SET scope_version = scope_version + 1 WHERE org_id = $1 AND id = ANY ($2::uuid[])',
    [orgId(session), memberIds],
  );
}

export async function findOrganisationsWithLeavers(session) {
  const rows = await session.system('SELECT DISTINCT org_id FROM members WHERE NOT active');
  return rows.map(({ org_id }) => org_id);
}

const someHeldBy = (column) => `org_id = $1 AND id = ANY (ARRAY(
  SELECT id FROM people WHERE ${THROUGH_ORG} AND ${column} = ANY ($2::uuid[])
  ORDER BY seq LIMIT ${ROWS_PER_STEP.records}))`;

/** One step's worth of these members' leads. */
export function releaseAssignedLeads(session, memberIds) {
  return session.wide(
    `UPDATE people SET assignee_id = NULL, former_assignee_id = assignee_id,
       version = version + 1, updated_at = now(), ${NEXT_SEQ}
     WHERE ${someHeldBy('assignee_id')} RETURNING id, former_assignee_id`,
    [orgId(session), memberIds],
  );
}

/** One step's worth of these members' records. */
export function handOverRecords(session, memberIds, heirId) {
  return session.wide(
    `UPDATE people SET owner_id = $3, former_owner_id = coalesce(former_owner_id, owner_id), ${NEXT_SEQ}
     WHERE ${someHeldBy('owner_id')} RETURNING id`,
    [orgId(session), memberIds, heirId],
  );
}
