// Who may see a record. The database's row rules say the same, and a test holds the two together.
import { canManage, isOrganiser } from './roles.js';

const PLACES = ['owner_id', 'assignee_id'];
// What a member left behind stays with their managers, and does not return if they join again.
const FORMER_PLACES = ['former_owner_id', 'former_assignee_id'];

/** The members through whom `person` is seen, with null for an empty place. */
export const holdersOf = (person) => [...PLACES, ...FORMER_PLACES].map((place) => person[place]);

export function sightOf(members) {
  const byId = new Map(members.map((member) => [member.id, member]));
  const scopes = new Map(members.map(({ id }) => [id, new Set([id])]));
  for (const { id, manager_id } of members) {
    const above = new Set([byId.get(manager_id)]);
    for (const member of above) {
      if (!member) break;
      if (canManage(member)) scopes.get(member.id).add(id);
      above.add(byId.get(member.manager_id));
    }
  }

  /** 'nothing', 'everything', or the ids of the members whose records this one sees. */
  function scopeOf(memberId) {
    const member = byId.get(memberId);
    if (!member?.active) return 'nothing';
    return isOrganiser(member) ? 'everything' : scopes.get(memberId);
  }

  function canSee(memberId, person) {
    const scope = scopeOf(memberId);
    if (typeof scope === 'string') return scope === 'everything';
    return (
      PLACES.some((place) => scope.has(person[place])) ||
      FORMER_PLACES.some((place) => person[place] !== memberId && scope.has(person[place]))
    );
  }

  return { scopeOf, canSee };
}
