// A backup must not let anyone back in who has since been shut out of the data that it replaces.
import * as accounts from '../db/queries/accounts.js';
import * as access from '../db/queries/access.js';
import { headOf, publish } from '../db/queries/revisions.js';
import { listMembers, saveInviteCode } from '../db/queries/team.js';
import { hasNoAccount } from '../services/leavers.js';
import { isActiveOrganiser, retire, saveMembers } from '../services/members.js';

/** Who can get in now. Only the teams that changed after the backup's `position` are read. */
export async function readAccess(session, position) {
  const teams = [];
  for (const { id, revision, code } of await access.listInviteCodes(session)) {
    if (headOf(revision) <= position) continue;
    await session.enterOrganisation(id);
    teams.push({ id, code, members: await listMembers(session) });
  }
  return {
    teams,
    accounts: await access.listAccounts(session),
    removedSessions: await access.listRemovedSessions(session),
  };
}

/** For a team whose organisers of then have all left. Today's may have joined after the backup. */
async function installOrganisers(session, organisers, allAccounts) {
  for (const { id } of organisers) {
    await accounts.insertAccount(
      session,
      allAccounts.find((account) => account.id === id),
    );
    await accounts.attachAccount(session, id, session.organisation.id);
  }
  const changed = organisers.map((organiser) => ({ ...organiser, manager_id: null }));
  await saveMembers(session, await listMembers(session), changed);
}

async function shutOut(session, leaver, wasActive) {
  const deleted = hasNoAccount(leaver);
  if (!deleted && !wasActive) return;
  await accounts.endSessionsAsRemoved(session, leaver.id, { deleted });
  await (deleted ? accounts.deleteAccountRow : accounts.detachAccount)(session, leaver.id);
}

/** Gives how many of the backup's members have left. */
async function keepRemovals(session, today, allAccounts) {
  const restored = await listMembers(session);
  const inBackup = (id, members = restored) => members.find((member) => member.id === id);
  const leavers = today.members.filter(({ id, active }) => !active && inBackup(id));
  const stays = ({ id }) => !leavers.some((leaver) => leaver.id === id);

  for (const leaver of leavers) await shutOut(session, leaver, inBackup(leaver.id).active);
  if (!restored.filter(isActiveOrganiser).some(stays)) {
    await installOrganisers(session, today.members.filter(isActiveOrganiser), allAccounts);
  }
  for (const { id, display_name, email } of leavers) {
    const members = await listMembers(session);
    await retire(session, { ...inBackup(id, members), display_name, email }, members);
  }
  // Someone who joined and left after the backup knows its code too.
  await saveInviteCode(session, today.code);
  await publish(session, []);
  return leavers.filter(({ id }) => inBackup(id).active).length;
}

/** Lays what `readAccess` found over the restored data. Gives `{removals, passwords}` as counts. */
export async function keepLaterChanges(session, today) {
  const changedIds = await access.keepLaterPasswords(session, today.accounts);
  for (const id of changedIds) await accounts.endSessionsOf(session, id);

  let removals = 0;
  for (const team of today.teams) {
    if (!(await session.enterOrganisation(team.id))) continue;
    removals += await keepRemovals(session, team, today.accounts);
  }
  await access.addRemovedSessions(session, today.removedSessions);
  return { removals, passwords: changedIds.length };
}
