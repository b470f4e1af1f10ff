import { fieldNames, pick } from '@lead-capture/core';
import { readInviteCode } from '../db/queries/team.js';

const isoInstant = (text) => new Date(text).toISOString();

export const showOrganisation = ({ id, name, country, currency, created_at }) => ({
  id,
  name,
  country,
  currency,
  created_at: isoInstant(created_at),
});

export const showMember = (member) => ({
  ...pick(member, fieldNames('members')),
  created_at: isoInstant(member.created_at),
});

/** Who is signed in. Until they create or join an organisation, their member has no role. */
export async function showIdentity(session) {
  const { account, actor, organisation } = session;
  if (!actor) {
    const { id, email, display_name } = account;
    const member = {
      id,
      org_id: null,
      display_name,
      email,
      role: null,
      manager_id: null,
      active: true,
    };
    return { member, organisation: null };
  }
  const invite_code = await readInviteCode(session);
  return {
    member: showMember(actor),
    organisation: { ...showOrganisation(organisation), invite_code },
  };
}
