import { getMeta, updateTeam } from './meta.js';

/**
 * An outbox sent with someone else's token would credit them, or another team, with its leads. The
 * same address under a new id is the same person, whose account a restored backup did not have.
 */
export async function claimStore(tx, member, organisation) {
  const team = await getMeta(tx, 'team');
  if (team) {
    const owner = team.members.find(({ id }) => id === team.memberId);
    if (owner.email !== member.email || team.organisation.id !== organisation.id) {
      throw new Error('The data on this phone belongs to another account.');
    }
    if (owner.id === member.id) return;
  }
  await updateTeam(tx, { memberId: member.id, organisation, members: [member] });
}
