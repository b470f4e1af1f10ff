// Someone leaves in one short transaction. What they leave behind can be large, so it is dealt with
// afterwards, in steps between which others get their turn. The purge finishes what a crash cut off.
import { teamOf, timelineEntry } from '@lead-capture/core';
import { detachAccount, endSessionsAsRemoved } from '../db/queries/accounts.js';
import { saveRecords } from '../db/queries/records.js';
import { publish } from '../db/queries/revisions.js';
import { deleteSomeRows, listOwnedTables } from '../db/queries/storage.js';
import * as team from '../db/queries/team.js';
import { actionContext } from './actionContext.js';
import { everyone } from './audience.js';
import { isActiveOrganiser } from './members.js';

/** What stays of a member who deleted their account. */
export const NAMELESS = { display_name: 'Former member', email: '' };

export const hasNoAccount = ({ email }) => email === NAMELESS.email;

const idsOf = (members) => members.map(({ id }) => id);

/** Shuts everyone out of the session's organisation, which `clearUpAfterLeavers` then erases. */
export async function closeOrganisation(session) {
  for (const id of await team.deactivateEveryone(session)) {
    await detachAccount(session, id);
    await endSessionsAsRemoved(session, id);
  }
}

// The members go with the organisation's own row, since they are what marks it as closed.
async function eraseSome(session) {
  const tables = await listOwnedTables(session);
  for (const table of tables.toReversed().filter((name) => name !== 'members')) {
    if (await deleteSomeRows(session, table)) return true;
  }
  await team.deleteOrganisation(session);
  return false;
}

/** Their leads stay in their manager's sight, unassigned. */
async function releaseSome(session, leavers, authorId) {
  const released = await team.releaseAssignedLeads(session, idsOf(leavers));
  const context = { ...actionContext(session), actor: { id: authorId } };
  const entries = released.map((lead) =>
    timelineEntry(lead, 'assignment', { from: lead.former_assignee_id, to: null }, context),
  );
  await saveRecords(session, 'timeline_entries', entries);
  return released.length > 0;
}

async function handOverSome(session, members, heir) {
  const ownerIds = idsOf(members.filter(hasNoAccount));
  if (ownerIds.length === 0) return false;
  if ((await team.handOverRecords(session, ownerIds, heir.id)).length === 0) return false;
  const seesHeir = (member) => member.role === 'manager' && teamOf(member, members).has(heir.id);
  await team.renewScopes(session, idsOf(members.filter(seesHeir)));
  return true;
}

async function clearUpSome(session, authorId) {
  const members = await team.listMembers(session);
  const heir = members.find(isActiveOrganiser);
  if (!members.some(({ active }) => active)) return eraseSome(session);

  const leavers = members.filter(({ active }) => !active);
  const didSome =
    (await releaseSome(session, leavers, authorId ?? heir.id)) ||
    (await handOverSome(session, members, heir));
  if (didSome) await publish(session, everyone(members));
  return didSome;
}

/**
 * Unassigns former members' leads, gives a deleted account's records to the longest-standing
 * organiser, and erases an organisation that everyone has left. The timeline names `authorId`.
 */
export function clearUpAfterLeavers(db, orgId, authorId) {
  return db.inSteps(orgId, (session) => clearUpSome(session, authorId));
}

export async function clearUpAfterAllLeavers(db) {
  for (const orgId of await db.asSystem(team.findOrganisationsWithLeavers)) {
    await clearUpAfterLeavers(db, orgId);
  }
}
