export const ROLES = ['organiser', 'manager', 'staff'];

export const isOrganiser = (member) => member.role === 'organiser';

/** Managers and organisers assign, reopen and read reports. */
export const canManage = (member) => member.role === 'manager' || isOrganiser(member);

/** `member` and everyone who reports to them, directly or not, removed members included. */
export function teamOf(member, members) {
  const ids = new Set([member.id]);
  for (const id of ids) {
    for (const report of members) if (report.manager_id === id) ids.add(report.id);
  }
  return ids;
}

export function assignableMembers(actor, members) {
  if (!canManage(actor)) return [];
  const team = teamOf(actor, members);
  return members.filter(({ id, active }) => active && (isOrganiser(actor) || team.has(id)));
}

/** Who `member` may report to: anyone who manages, unless that would close a cycle. */
export function possibleManagers(member, members) {
  const team = teamOf(member, members);
  return members.filter((other) => other.active && canManage(other) && !team.has(other.id));
}

/** Who captured a record. It has another owner once they have deleted their account. */
export const captorOf = (person) => person.former_owner_id ?? person.owner_id;

/**
 * What deleting `member`'s account comes to. Their records go to `heir`, the longest-standing other
 * organiser. The last member takes the organisation along, and a sole organiser must hand over first.
 */
export function planLeaving(member, members) {
  const colleagues = members.filter(({ id, active }) => active && id !== member.id);
  const heir = colleagues.find(isOrganiser);
  const isLast = colleagues.length === 0;
  return { heir, isLast, mustHandOver: !heir && !isLast };
}

/** Those who report to `member`, as they will stand once `member` manages nobody. */
export const reportsMovedUp = (member, members) =>
  members
    .filter(({ manager_id }) => manager_id === member.id)
    .map((report) => ({ ...report, manager_id: member.manager_id }));
