import { planLeaving, profileSchema, readForm } from '@lead-capture/core';
import { deleteAccountRow, endSessionsAsRemoved, renameAccount } from '../db/queries/accounts.js';
import * as team from '../db/queries/team.js';
import { closeOrganisation, NAMELESS } from './leavers.js';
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
  if (planLeaving(leaver, members).isLast) return closeOrganisation(session);
  // This refuses when the organisation would be left without an organiser.
  return retire(session, { ...leaver, ...NAMELESS }, members);
}

/**
 * Also erases the name from organisations that the account was removed from earlier. Gives the ids
 * of all that it was in, for `clearUpAfterLeavers`.
 */
export async function deleteAccount(session) {
  const { id } = session.account;
  // First, so that a join that is under way either ends before the look-up below or fails.
  await endSessionsAsRemoved(session, id, { deleted: true });
  await deleteAccountRow(session, id);
  const orgIds = await team.findMemberships(session, id);
  for (const orgId of orgIds) {
    if (await session.enterOrganisation(orgId)) await leaveOrganisation(session);
  }
  return orgIds;
}
