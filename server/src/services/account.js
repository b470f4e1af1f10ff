import { planLeaving, profileSchema, readForm, teamOf } from '@lead-capture/core';
import { deleteAccountRow, endSessionsAsRemoved, renameAccount } from '../db/queries/accounts.js';
import * as team from '../db/queries/team.js';
import { retire, saveMembers } from './members.js';

export async function changeProfile(session, body) {
  const { display_name } = readForm(profileSchema, body);
  await renameAccount(session, session.account.id, display_name);
  if (!session.actor) return;
  await saveMembers(session, await team.listMembers(session), [{ ...session.actor, display_name }]);
}

async function leaveOrganisation(session) {
  const members = await team.listMembers(session);
  const leaver = members.find(({ id }) => id === session.account.id);
  const { heir, isLast } = planLeaving(leaver, members);
  if (isLast) return team.deleteOrganisation(session);

  if (heir) {
    await team.handOverRecords(session, leaver.id, heir.id);
    const seesHeir = (manager) =>
      manager.role === 'manager' && teamOf(manager, members).has(heir.id);
    await team.renewScopes(
      session,
      members.filter(seesHeir).map(({ id }) => id),
    );
  }
  // With no heir this refuses: the organisation would be left without an organiser.
  return retire(session, { ...leaver, display_name: 'Former member', email: '' }, members);
}

/** Also erases the name from organisations that the account was removed from earlier. */
export async function deleteAccount(session) {
  const { id } = session.account;
  // First, so that a join that is under way either ends before the look-up below or fails.
  await endSessionsAsRemoved(session, id, { deleted: true });
  await deleteAccountRow(session, id);
  for (const orgId of await team.findMemberships(session, id)) {
    if (await session.enterOrganisation(orgId)) await leaveOrganisation(session);
  }
}
