import { isDeepStrictEqual } from 'node:util';
import {
  brokenRule,
  canManage,
  invalidFields,
  isOrganiser,
  memberChangeSchema,
  possibleManagers,
  readForm,
  reportsMovedUp,
  sightOf,
} from '@lead-capture/core';
import { detachAccount, endSessionsAsRemoved, keepResetCodesFrom } from '../db/queries/accounts.js';
import { saveRecords } from '../db/queries/records.js';
import { publish } from '../db/queries/revisions.js';
import * as team from '../db/queries/team.js';
import { notFound, requireOrganiser } from './access.js';
import { everyone } from './audience.js';
import { issueResetCode } from './auth.js';
import { showMember } from './identity.js';
import { newCode } from './secrets.js';

export const isActiveOrganiser = (member) => member.active && isOrganiser(member);

/** Stores `changed` over `members`, and resets the phones of all whose scope that alters. */
export async function saveMembers(session, members, changed) {
  const before = new Map(members.map((member) => [member.id, member]));
  const after = [...new Map([...before, ...changed.map((member) => [member.id, member])]).values()];
  const organiserIds = after.filter(isActiveOrganiser).map(({ id }) => id);
  if (organiserIds.length === 0) {
    throw brokenRule('sole_organiser', 'Make someone else an organiser first.');
  }
  // A code that a former organiser gave out would still let them into someone else's account.
  if (organiserIds.length < members.filter(isActiveOrganiser).length) {
    await keepResetCodesFrom(session, organiserIds);
  }
  const [old, fresh] = [sightOf(members), sightOf(after)];
  const rescoped = after.filter(({ id }) => !isDeepStrictEqual(old.scopeOf(id), fresh.scopeOf(id)));
  await saveRecords(session, 'members', changed);
  await team.renewScopes(
    session,
    rescoped.map(({ id }) => id),
  );
  await publish(session, everyone(after));
}

async function findForOrganiser(session, memberId) {
  requireOrganiser(session);
  const members = await team.listMembers(session);
  const member = members.find(({ id, active }) => active && id === memberId.toLowerCase());
  if (!member) throw notFound('member');
  return { member, members };
}

export async function changeMember(session, memberId, body) {
  const { member, members } = await findForOrganiser(session, memberId);
  const changes = readForm(memberChangeSchema, body);
  const changed = { ...member, ...changes };
  const managerIds = possibleManagers(member, members).map(({ id }) => id);
  if (changes.manager_id && !managerIds.includes(changes.manager_id)) {
    throw invalidFields({
      manager_id: 'Choose a manager or an organiser who does not report to this member.',
    });
  }
  const orphans = canManage(changed) ? [] : reportsMovedUp(changed, members);
  await saveMembers(session, members, [changed, ...orphans]);
  return showMember(changed);
}

/** Takes `member` out of the team. `clearUpAfterLeavers` then deals with their records. */
export function retire(session, member, members) {
  return saveMembers(session, members, [
    { ...member, active: false },
    ...reportsMovedUp(member, members),
  ]);
}

export async function dismissMember(session, memberId) {
  const { member, members } = await findForOrganiser(session, memberId);
  await retire(session, member, members);
  await team.saveInviteCode(session, newCode());
  await detachAccount(session, member.id);
  await endSessionsAsRemoved(session, member.id);
}

export async function giveResetCode(session, memberId) {
  const { member } = await findForOrganiser(session, memberId);
  return issueResetCode(session, member.id);
}
